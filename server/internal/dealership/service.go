// Package dealership manages locations, with their finance settings and disclaimers.
package dealership

import (
	"gorm.io/gorm"

	"lotside/internal/infra"
)

// Service holds this package's operations.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service and registers its jobs.
func NewService(resources *infra.Resources) (*Service, error) {
	return &Service{db: resources.DB}, nil
}
