// Package inventory holds vehicles, their rules and their history. api.Vehicle is the GORM model
// of the vehicles table.
package inventory

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lotside/internal/api"
	"lotside/internal/events"
	"lotside/internal/infra"
)

// Decoder describes a vehicle by its VIN.
type Decoder interface {
	Decode(ctx context.Context, vin string, locationID *uuid.UUID) (api.DecodedVIN, error)
}

// ListingObserver is called inside the transaction of each change that the public can see.
type ListingObserver interface {
	RecordListingChange(tx *gorm.DB, locationID, vehicleID uuid.UUID, changeSequence int64) error
}

// Service reads and changes vehicles on behalf of an actor.
type Service struct {
	db              *gorm.DB
	events          *events.Bus
	decoder         Decoder
	listingObserver ListingObserver
}

// NewService returns a Service and registers its jobs.
func NewService(resources *infra.Resources, decoder Decoder, listingObserver ListingObserver) (*Service, error) {
	service := &Service{db: resources.DB, events: resources.Events, decoder: decoder, listingObserver: listingObserver}
	err := resources.Jobs.Schedule("inventory:delete-expired-keys", "20 8 * * *", service.DeleteExpiredIdempotencyKeys)
	return service, err
}
