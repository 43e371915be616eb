// Package photo stores and orders a vehicle's photos.
package photo

import (
	"gorm.io/gorm"

	"lotside/internal/infra"
	"lotside/internal/inventory"
)

// Service holds this package's operations.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service and registers its jobs.
func NewService(resources *infra.Resources, _ *inventory.Service) (*Service, error) {
	return &Service{db: resources.DB}, nil
}
