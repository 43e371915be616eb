package importer

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lotside/internal/api"
	"lotside/internal/photo"
)

type vehicleURL struct {
	vehicleID uuid.UUID
	url       string
}

// photoHistory holds the status of each URL that a vehicle has, or that an import tried for it.
type photoHistory map[vehicleURL]downloadStatus

func loadPhotoHistory(db *gorm.DB, vehicles []api.Vehicle, publicURL string) (photoHistory, error) {
	history := photoHistory{}
	if len(vehicles) == 0 {
		return history, nil
	}
	var downloads []photoDownload
	if err := db.Select("vehicle_id", "url", "status").Where("vehicle_id IN ?", listIDs(vehicles)).Find(&downloads).Error; err != nil {
		return nil, fmt.Errorf("load photo downloads of %d vehicles: %w", len(vehicles), err)
	}
	for _, download := range downloads {
		if key := (vehicleURL{download.VehicleID, download.URL}); history[key].needsDownload() {
			history[key] = download.Status
		}
	}
	// An export links to the photos themselves.
	urlsByVehicle, err := loadPhotoURLs(db, vehicles, publicURL)
	for vehicleID, urls := range urlsByVehicle {
		for _, url := range urls {
			history[vehicleURL{vehicleID, url}] = downloadDone
		}
	}
	return history, err
}

// planPhotos selects the row's URLs to download. Retrying a failed one is not an update.
func (history photoHistory) planPhotos(plan *rowPlan) {
	var vehicleID uuid.UUID
	if plan.existing != nil {
		vehicleID = plan.existing.ID
	}
	urls := plan.source.PhotoURLs
	for _, url := range urls[:min(len(urls), photo.MaxPhotoCount)] {
		status, wasTried := history[vehicleURL{vehicleID, url}]
		if status.needsDownload() && !slices.Contains(plan.photoURLs, url) {
			plan.photoURLs = append(plan.photoURLs, url)
		}
		if !wasTried && plan.Action == api.ImportActionUnchanged {
			plan.Action = api.ImportActionUpdate
		}
	}
	plan.NewPhotoCount = len(plan.photoURLs)
}

// loadPhotoURLs returns the absolute URLs of each vehicle's photos, in order.
func loadPhotoURLs(db *gorm.DB, vehicles []api.Vehicle, publicURL string) (map[uuid.UUID][]string, error) {
	var photos []photo.Photo
	err := db.Select("vehicle_id", "storage_key").Where("vehicle_id IN ?", listIDs(vehicles)).Order("position").Find(&photos).Error
	if err != nil {
		return nil, fmt.Errorf("load photos of %d vehicles: %w", len(vehicles), err)
	}
	urlsByVehicle := map[uuid.UUID][]string{}
	for _, stored := range photos {
		urlsByVehicle[stored.VehicleID] = append(urlsByVehicle[stored.VehicleID], publicURL+stored.ToAPI().URL)
	}
	return urlsByVehicle, nil
}

func listIDs(vehicles []api.Vehicle) []uuid.UUID {
	ids := make([]uuid.UUID, len(vehicles))
	for index, vehicle := range vehicles {
		ids[index] = vehicle.ID
	}
	return ids
}
