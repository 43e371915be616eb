package inventory

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/events"
)

// Batch changes many vehicles of one location in one transaction, under the rules of single
// changes. A method that returns an apperror.Error has written nothing, so the batch can go on.
type Batch struct {
	// Tx is for the caller's own reads and writes.
	Tx     *gorm.DB
	locked *transaction
}

// RunBatch commits what apply does unless it returns an error, and announces it with one event.
// It is for admins. The location's other writers wait meanwhile, so a batch should be short.
func (service *Service) RunBatch(ctx context.Context, actor access.Actor, locationID uuid.UUID, apply func(*Batch) error) error {
	if err := actor.RequireAdmin(locationID); err != nil {
		return err
	}
	var locked *transaction
	err := service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if locked, err = service.lockLocation(tx, actor, locationID); err != nil {
			return err
		}
		return apply(&Batch{Tx: tx, locked: locked})
	})
	if err == nil && locked.hasChanges {
		service.events.Publish(events.Event{
			Type:           events.VehiclesImported,
			LocationID:     locationID,
			ChangeSequence: locked.changeSequence,
			AffectsListing: locked.affectsListing,
		})
	}
	return err
}

// CreateVehicle stores a draft at the batch's location. It does not decode the VIN.
func (batch *Batch) CreateVehicle(input api.NewVehicle) (api.Vehicle, error) {
	input, err := normalizeNewVehicle(input, batch.locked.role)
	if err != nil {
		return api.Vehicle{}, err
	}
	var pending change
	if err := batch.locked.prepareDraft(&pending, input); err != nil {
		return api.Vehicle{}, err
	}
	err = batch.locked.saveChange(&pending)
	return pending.after, err
}

// UpdateVehicle replaces the fields of existing, which the caller has read through Tx.
func (batch *Batch) UpdateVehicle(existing api.Vehicle, fields api.VehicleFields) (api.Vehicle, error) {
	pending := change{before: existing, after: existing}
	if err := batch.locked.prepareEdit(&pending, fields); err != nil {
		return api.Vehicle{}, err
	}
	err := batch.locked.saveChange(&pending)
	return pending.after, err
}
