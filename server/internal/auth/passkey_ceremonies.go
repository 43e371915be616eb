package auth

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/go-webauthn/webauthn/webauthn"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/database"
)

// StartPasskeyRegistration returns the options with which the phone creates a passkey.
func (service *Service) StartPasskeyRegistration(ctx context.Context, actor access.Actor) (api.PasskeyChallenge, error) {
	if service.relyingParty == nil {
		return api.PasskeyChallenge{}, ErrPasskeysUnavailable
	}
	db := service.db.WithContext(ctx)
	if err := requireRecentAuthentication(db, actor); err != nil {
		return api.PasskeyChallenge{}, err
	}
	owner, err := loadPasskeyOwner(db, actor.UserID)
	if err != nil {
		return api.PasskeyChallenge{}, err
	}
	exclusions := webauthn.Credentials(owner.WebAuthnCredentials()).CredentialDescriptors()
	creation, state, err := service.relyingParty.BeginRegistration(owner, webauthn.WithExclusions(exclusions))
	if err != nil {
		return api.PasskeyChallenge{}, fmt.Errorf("begin passkey registration: %w", err)
	}
	return saveCeremony(db, challenge{Purpose: purposePasskeyRegistration, UserID: &owner.ID}, state, creation.Response)
}

// CompletePasskeyRegistration verifies and stores a new passkey.
func (service *Service) CompletePasskeyRegistration(ctx context.Context, actor access.Actor, response api.PasskeyResponse) (api.Passkey, error) {
	db := service.db.WithContext(ctx)
	state, err := service.consumeCeremony(db, response.ChallengeID, purposePasskeyRegistration)
	if err != nil {
		return api.Passkey{}, err
	}
	owner, err := loadPasskeyOwner(db, actor.UserID)
	if err != nil {
		return api.Passkey{}, err
	}
	attestation, err := protocol.ParseCredentialCreationResponseBytes(response.Credential)
	if err != nil {
		return api.Passkey{}, refuseCeremony(ctx, ErrPasskeyRejected, err)
	}
	credential, err := service.relyingParty.CreateCredential(owner, state, attestation)
	if err != nil {
		return api.Passkey{}, refuseCeremony(ctx, ErrPasskeyRejected, err)
	}
	record := newPasskey(owner.ID, *credential)
	err = db.Create(&record).Error
	if database.IsUniqueViolation(err, "passkeys_credential_id_key") {
		return api.Passkey{}, refuseCeremony(ctx, ErrPasskeyRejected, err)
	}
	if err != nil {
		return api.Passkey{}, fmt.Errorf("store passkey of user %s: %w", owner.ID, err)
	}
	return record.Passkey, nil
}

// StartPasskeySignIn returns the options with which the phone offers its passkeys.
func (service *Service) StartPasskeySignIn(ctx context.Context) (api.PasskeyChallenge, error) {
	if service.relyingParty == nil {
		return api.PasskeyChallenge{}, ErrPasskeysUnavailable
	}
	assertion, state, err := service.relyingParty.BeginDiscoverableLogin()
	if err != nil {
		return api.PasskeyChallenge{}, fmt.Errorf("begin passkey sign-in: %w", err)
	}
	return saveCeremony(service.db.WithContext(ctx), challenge{Purpose: purposePasskeySignIn}, state, assertion.Response)
}

// CompletePasskeySignIn starts a session with no MFA step. It ignores the lockout: a passkey
// cannot be guessed, and its owner must not be shut out by someone else's guesses.
func (service *Service) CompletePasskeySignIn(ctx context.Context, response api.PasskeyResponse) (api.SessionToken, error) {
	db := service.db.WithContext(ctx)
	state, err := service.consumeCeremony(db, response.ChallengeID, purposePasskeySignIn)
	if err != nil {
		return api.SessionToken{}, err
	}
	user, err := service.verifyAssertion(ctx, state, response.Credential)
	if err != nil {
		return api.SessionToken{}, err
	}
	token, err := service.startSession(db, user)
	return api.SessionToken{Token: token}, err
}

// verifyAssertion returns the user whose passkey signed encodedAssertion, and records the use.
func (service *Service) verifyAssertion(ctx context.Context, state webauthn.SessionData, encodedAssertion []byte) (User, error) {
	assertion, err := protocol.ParseCredentialRequestResponseBytes(encodedAssertion)
	if err != nil {
		return User{}, refuseCeremony(ctx, errBadPasskey, err)
	}
	db := service.db.WithContext(ctx)
	var record passkey
	if err := database.RequireRow(db.Find(&record, "credential_id = ?", assertion.RawID), errBadPasskey); err != nil {
		return User{}, err
	}
	owner, err := loadPasskeyOwner(db, record.UserID)
	if err != nil {
		return User{}, err
	}
	getOwner := func(_, _ []byte) (webauthn.User, error) { return owner, nil }
	credential, err := service.relyingParty.ValidateDiscoverableLogin(getOwner, state, assertion)
	if err != nil {
		return User{}, refuseCeremony(ctx, errBadPasskey, err)
	}
	if credential.Authenticator.CloneWarning {
		return User{}, refuseCeremony(ctx, errBadPasskey, errors.New("signature counter did not increase"))
	}
	record.Credential, record.LastUsedAt = *credential, new(time.Now())
	return owner.User, database.RequireRow(db.Select("Credential", "LastUsedAt").Updates(&record), errBadPasskey)
}

func saveCeremony(db *gorm.DB, pending challenge, state *webauthn.SessionData, options any) (api.PasskeyChallenge, error) {
	encodedState, stateErr := json.Marshal(state)
	encodedOptions, optionsErr := json.Marshal(options)
	if err := errors.Join(stateErr, optionsErr); err != nil {
		return api.PasskeyChallenge{}, fmt.Errorf("encode WebAuthn ceremony: %w", err)
	}
	pending.ID, pending.Data = uuid.New(), encodedState
	return api.PasskeyChallenge{ChallengeID: pending.ID, Options: encodedOptions}, saveChallenge(db, pending, challengeLifetime)
}

func (service *Service) consumeCeremony(db *gorm.DB, challengeID uuid.UUID, purpose challengePurpose) (webauthn.SessionData, error) {
	var state webauthn.SessionData
	if service.relyingParty == nil {
		return state, ErrPasskeysUnavailable
	}
	pending, err := consumeChallenge(db, challengeID, purpose)
	if err == nil {
		err = json.Unmarshal(pending.Data, &state)
	}
	return state, err
}

// refuseCeremony logs cause, which shows an operator a wrong domain or fingerprint, and returns
// refusal.
func refuseCeremony(ctx context.Context, refusal, cause error) error {
	slog.InfoContext(ctx, "refuse WebAuthn ceremony", "error", cause)
	return refusal
}
