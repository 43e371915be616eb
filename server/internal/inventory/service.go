// Package inventory holds vehicles, their rules and their history.
package inventory

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lotside/internal/api"
	"lotside/internal/infra"
)

// Service holds this package's operations.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service and registers its jobs.
func NewService(resources *infra.Resources, _ Decoder, _ ListingObserver) (*Service, error) {
	return &Service{db: resources.DB}, nil
}

// Decoder describes a vehicle by its VIN.
type Decoder interface {
	Decode(ctx context.Context, vin string, locationID *uuid.UUID) (api.DecodedVIN, error)
}

// ListingObserver is called inside the transaction of each change that the public can see.
type ListingObserver interface {
	RecordListingChange(tx *gorm.DB, locationID, vehicleID uuid.UUID, changeSequence int64) error
}
