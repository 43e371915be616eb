// Package auth signs users in, and manages their sessions, passwords and second factors.
package auth

import (
	"github.com/go-webauthn/webauthn/webauthn"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"lotside/internal/auth/sessiontoken"
	"lotside/internal/config"
	"lotside/internal/events"
	"lotside/internal/infra"
	"lotside/internal/mail"
	"lotside/internal/secret"
)

// Service manages accounts and their credentials.
type Service struct {
	db          *gorm.DB
	settings    config.Config
	events      *events.Bus
	mailSender  *mail.Sender
	tokenSigner *sessiontoken.Signer
	mfaCipher   *secret.Cipher
	// relyingParty is nil when the server has no domain name, which passkeys need.
	relyingParty        *webauthn.WebAuthn
	androidFingerprints [][]byte
}

// NewService returns a Service and registers its jobs.
func NewService(resources *infra.Resources, mailSender *mail.Sender) (*Service, error) {
	service := &Service{db: resources.DB, settings: resources.Config, events: resources.Events, mailSender: mailSender}
	var err error
	if service.tokenSigner, err = sessiontoken.NewSigner(service.settings.SecretKey); err != nil {
		return nil, err
	}
	if service.mfaCipher, err = secret.NewCipher(service.settings.SecretKey, "MFA secret"); err != nil {
		return nil, err
	}
	if service.androidFingerprints, err = parseAndroidFingerprints(service.settings); err != nil {
		return nil, err
	}
	if service.relyingParty, err = newRelyingParty(service.settings, service.androidFingerprints); err != nil {
		return nil, err
	}
	passwordLinkJob.Handle(resources.Jobs, service.sendPasswordLink)
	return service, resources.Jobs.Schedule("auth.cleanup", "17 * * * *", service.DeleteExpiredRecords)
}

// publishAccessChange makes the user's open sockets check their session again.
func (service *Service) publishAccessChange(userID uuid.UUID) {
	service.events.Publish(events.Event{Type: events.AccessChanged, UserID: userID})
}
