package inventory

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/events"
)

// ChangeRequest says who changes which vehicle.
type ChangeRequest struct {
	Actor     access.Actor
	VehicleID uuid.UUID
	// IdempotencyKey is optional. A request that repeats one succeeds and changes nothing.
	IdempotencyKey string
	// fingerprint tells an edit or a status change from another request with the same key.
	fingerprint string
}

// changeResult is what a client may see of a committed change.
type changeResult struct {
	vehicle    api.SavedVehicle
	addedPhoto *api.Photo
}

// changeVehicle locks and loads a vehicle, lets apply edit pending.after, and commits the result.
func (service *Service) changeVehicle(ctx context.Context, request ChangeRequest, apply func(locked *transaction, pending *change) error) (changeResult, error) {
	return service.commitChange(ctx, request, func(tx *gorm.DB, pending *change) (*transaction, error) {
		locked, vehicle, err := service.lockVehicle(tx, request.Actor, request.VehicleID)
		if err != nil {
			return nil, err
		}
		pending.before, pending.after = vehicle, vehicle
		return locked, apply(locked, pending)
	})
}

// commitChange saves the change that prepare describes, and announces it after the commit.
func (service *Service) commitChange(ctx context.Context, request ChangeRequest, prepare func(tx *gorm.DB, pending *change) (*transaction, error)) (changeResult, error) {
	var locked *transaction
	pending := change{request: request}
	err := service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if locked, err = prepare(tx, &pending); err != nil {
			return err
		}
		return locked.saveChange(&pending)
	})
	if err != nil {
		return service.replayIfRepeated(ctx, request, err)
	}
	if locked.hasChanges {
		service.events.Publish(buildEvent(pending, locked.affectsListing))
	}
	return changeResult{
		vehicle:    api.SavedVehicle{Vehicle: redactVehicle(pending.after, locked.role), AppliedVersion: pending.after.Version},
		addedPhoto: pending.getAddedPhoto(),
	}, nil
}

func buildEvent(committed change, affectsListing bool) events.Event {
	event := events.Event{
		Type:           events.VehicleUpdated,
		LocationID:     committed.after.LocationID,
		ChangeSequence: committed.after.ChangeSequence,
		Vehicle:        &committed.after,
		AffectsListing: affectsListing,
	}
	if committed.photos != nil {
		event.Type = events.PhotoUpdated
		event.Photos = committed.photos.Photos
	}
	return event
}
