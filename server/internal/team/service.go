// Package team manages a location's memberships and invitations.
package team

import (
	"gorm.io/gorm"

	"lotside/internal/auth"
	"lotside/internal/infra"
	"lotside/internal/mail"
)

// Service holds this package's operations.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service and registers its jobs.
func NewService(resources *infra.Resources, _ *auth.Service, _ *mail.Sender) (*Service, error) {
	return &Service{db: resources.DB}, nil
}
