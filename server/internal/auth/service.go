// Package auth signs users in, and manages their sessions, passwords and second factors.
package auth

import (
	"context"

	"gorm.io/gorm"

	"lotside/internal/access"
	"lotside/internal/apperror"
	"lotside/internal/infra"
	"lotside/internal/mail"
)

// Service holds this package's operations.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service and registers its jobs.
func NewService(resources *infra.Resources, _ *mail.Sender) (*Service, error) {
	return &Service{db: resources.DB}, nil
}

// Authenticate returns the actor of a session token, or apperror.ErrUnauthorized.
func (service *Service) Authenticate(_ context.Context, _ string) (access.Actor, error) {
	return access.Actor{}, apperror.ErrUnauthorized
}
