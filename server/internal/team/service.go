// Package team manages a location's memberships and invitations.
package team

import (
	"gorm.io/gorm"

	"lotside/internal/auth"
	"lotside/internal/events"
	"lotside/internal/infra"
	"lotside/internal/mail"
)

// Service changes who works at a location.
type Service struct {
	db         *gorm.DB
	events     *events.Bus
	auth       *auth.Service
	mailSender *mail.Sender
	publicURL  string
}

// NewService returns a Service and registers its jobs.
func NewService(resources *infra.Resources, authService *auth.Service, mailSender *mail.Sender) (*Service, error) {
	service := &Service{
		db:         resources.DB,
		events:     resources.Events,
		auth:       authService,
		mailSender: mailSender,
		publicURL:  resources.Config.PublicURL,
	}
	invitationJob.Handle(resources.Jobs, service.sendInvitation)
	return service, resources.Jobs.Schedule("team.cleanup", "19 * * * *", service.DeleteExpiredTokens)
}
