package importer

import (
	"fmt"

	"lotside/internal/api"
	"lotside/internal/photo"
)

// noticeCounts counts the rows whose outcome the admin may not expect.
type noticeCounts struct {
	outOfStock       int
	withoutCondition int
	overPhotoLimit   int
}

func (counts *noticeCounts) addPlan(plan rowPlan) {
	if plan.existing != nil && (plan.existing.Status == api.VehicleStatusSold || plan.existing.Status == api.VehicleStatusArchived) {
		counts.outOfStock++
	}
	if plan.Action == api.ImportActionCreate && plan.source.Fields.Condition == "" {
		counts.withoutCondition++
	}
	if len(plan.source.PhotoURLs) > photo.MaxPhotoCount {
		counts.overPhotoLimit++
	}
}

func (counts *noticeCounts) listNotices() []string {
	var notices []string
	if counts.outOfStock > 0 {
		notices = append(notices, fmt.Sprintf("Vehicles that are sold or archived here (%d) keep that status.", counts.outOfStock))
	}
	if counts.withoutCondition > 0 {
		notices = append(notices, fmt.Sprintf("Vehicles with no condition in the file (%d) are added as Used.", counts.withoutCondition))
	}
	if counts.overPhotoLimit > 0 {
		notices = append(notices, fmt.Sprintf("Vehicles with too many photo links (%d) get the first %d.", counts.overPhotoLimit, photo.MaxPhotoCount))
	}
	return notices
}
