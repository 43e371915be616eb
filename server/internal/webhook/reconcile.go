package webhook

import (
	"context"
	"errors"
	"fmt"
	"reflect"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lotside/internal/calendar"
	"lotside/internal/database"
	"lotside/internal/dealership"
	"lotside/internal/inventory"
	"lotside/internal/listing"
)

// EnqueueDateChanges queues a reconciliation for each location whose date differs from its
// snapshot's. It compares dates and not clock times, so a run after an outage catches up.
func (service *Service) EnqueueDateChanges(ctx context.Context) error {
	var snapshots []struct {
		LocationID uuid.UUID
		Timezone   string
		LocalDate  calendar.Date
	}
	err := service.db.WithContext(ctx).Model(&webhook{}).
		Select("location_id, snapshot #>> '{location,timezone}' AS timezone, (snapshot ->> 'localDate')::date AS local_date").
		Scan(&snapshots).Error
	if err != nil {
		return fmt.Errorf("load dates of webhook snapshots: %w", err)
	}
	for _, snapshot := range snapshots {
		today, err := calendar.GetToday(snapshot.Timezone)
		if err != nil {
			return err
		}
		if today == snapshot.LocalDate {
			continue
		}
		if err := dealership.LocationChangedJob.Enqueue(service.db.WithContext(ctx), snapshot.LocationID); err != nil {
			return err
		}
	}
	return nil
}

// reconcileLocation queues a delivery for each listing that has changed with no edit of its
// vehicle, such as by the start or end of a special, or by a new doc fee or disclaimer text.
func (service *Service) reconcileLocation(ctx context.Context, locationID uuid.UUID) error {
	record, err := service.loadWebhook(ctx, locationID)
	if errors.Is(err, errNoWebhook) {
		return nil
	}
	if err != nil {
		return err
	}
	current, err := service.listings.LoadSnapshot(ctx, locationID)
	if err != nil {
		return err
	}
	changes, err := service.createChanges(ctx, record.Snapshot, current)
	if err != nil {
		return err
	}
	return service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		for _, change := range changes {
			if err := enqueueDelivery(tx, change); err != nil {
				return err
			}
		}
		return replaceSnapshot(tx, record, current)
	})
}

// createChanges gives the differences between two snapshots a new change sequence, so that a
// receiver orders them after every earlier event. It raises the sequence outside a transaction,
// because edits wait for that row's lock.
func (service *Service) createChanges(ctx context.Context, previous, current listing.Snapshot) ([]change, error) {
	vehicleIDs, err := service.listings.ListChangedVehicleIDs(ctx, previous, current)
	if err != nil {
		return nil, err
	}
	hasLocationChanged := !reflect.DeepEqual(previous.BuildPublicLocation(), current.BuildPublicLocation())
	if len(vehicleIDs) == 0 && !hasLocationChanged {
		return nil, nil
	}
	changeSequence, err := inventory.RaiseChangeSequence(service.db.WithContext(ctx), current.Location.ID)
	if err != nil {
		return nil, err
	}
	var changes []change
	if hasLocationChanged {
		changes = append(changes, newChange(current.Location.ID, uuid.Nil, changeSequence))
	}
	for _, vehicleID := range vehicleIDs {
		changes = append(changes, newChange(current.Location.ID, vehicleID, changeSequence))
	}
	return changes, nil
}

// replaceSnapshot fails if another reconciliation has finished first. The retry starts from its snapshot.
func replaceSnapshot(tx *gorm.DB, record webhook, snapshot listing.Snapshot) error {
	result := tx.Where("location_id = ? AND snapshot_version = ?", record.LocationID, record.SnapshotVersion).
		Select("snapshot", "snapshot_version").Updates(&webhook{Snapshot: snapshot, SnapshotVersion: record.SnapshotVersion + 1})
	return database.RequireRow(result, fmt.Errorf("snapshot version %d of location %s is stale", record.SnapshotVersion, record.LocationID))
}
