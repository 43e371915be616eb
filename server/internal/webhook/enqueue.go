package webhook

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lotside/internal/jobs"
)

const (
	// maxRetryCount lasts about 24 hours.
	maxRetryCount = 150
	// backlogThreshold is how many of a location's deliveries can wait for the workers that also send
	// mail and other locations' deliveries. The rest go to the bulk workers.
	backlogThreshold = 8
)

var (
	deliveryJob        = jobs.Type[change]{Name: "webhook.deliver", MaxRetryCount: maxRetryCount}
	backlogDeliveryJob = jobs.Type[change]{Name: "webhook.deliver_backlog", MaxRetryCount: maxRetryCount, IsBulk: true}
)

// RecordListingChange queues a delivery in tx if the location has a webhook.
func (service *Service) RecordListingChange(tx *gorm.DB, locationID, vehicleID uuid.UUID, changeSequence int64) error {
	return enqueueDelivery(tx, newChange(locationID, vehicleID, changeSequence))
}

func enqueueDelivery(tx *gorm.DB, change change) error {
	var pendingCount int
	result := tx.Model(&webhook{}).Where("location_id = ?", change.LocationID).
		Select("(SELECT count(*) FROM pending_jobs WHERE type = ? AND payload ->> 'locationId' = location_id::text)", deliveryJob.Name).
		Find(&pendingCount)
	switch {
	case result.Error != nil:
		return fmt.Errorf("count pending deliveries of location %s: %w", change.LocationID, result.Error)
	case result.RowsAffected == 0: // The location has no webhook.
		return nil
	case pendingCount < backlogThreshold:
		return deliveryJob.Enqueue(tx, change)
	default:
		return backlogDeliveryJob.Enqueue(tx, change)
	}
}
