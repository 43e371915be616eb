// Package importer imports and exports inventory files.
package importer

import (
	"gorm.io/gorm"

	"lotside/internal/infra"
	"lotside/internal/inventory"
	"lotside/internal/photo"
	"lotside/internal/vin"
)

// Service holds this package's operations.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service and registers its jobs.
func NewService(resources *infra.Resources, _ *inventory.Service, _ *photo.Service, _ *vin.Decoder) (*Service, error) {
	return &Service{db: resources.DB}, nil
}
