// Package dealership manages locations, with their finance settings and disclaimers.
package dealership

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lotside/internal/access"
	"lotside/internal/events"
	"lotside/internal/infra"
	"lotside/internal/jobs"
)

// LocationChangedJob follows each change of a location's details, finance settings or
// disclaimers. Its payload is the location's id. The webhook package handles it.
var LocationChangedJob = jobs.Type[uuid.UUID]{Name: "location.changed", MaxRetryCount: 10}

// Service changes locations.
type Service struct {
	db     *gorm.DB
	events *events.Bus
}

// NewService returns a Service.
func NewService(resources *infra.Resources) (*Service, error) {
	return &Service{db: resources.DB, events: resources.Events}, nil
}

// applyChange runs an admin's change in a transaction, and tells phones and the website about it.
func (service *Service) applyChange(ctx context.Context, actor access.Actor, locationID uuid.UUID, change func(tx *gorm.DB) error) error {
	if err := actor.RequireAdmin(locationID); err != nil {
		return err
	}
	err := service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := change(tx); err != nil {
			return err
		}
		return LocationChangedJob.Enqueue(tx, locationID)
	})
	if err != nil {
		return err
	}
	service.events.Publish(events.Event{Type: events.LocationUpdated, LocationID: locationID})
	return nil
}
