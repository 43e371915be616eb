package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/pquerna/otp/totp"
	"gorm.io/gorm"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/database"
)

const (
	productName = "Lotside"
	// mfaEnrollmentLifetime leaves time to install an authenticator app.
	mfaEnrollmentLifetime = 30 * time.Minute
)

// StartMFAEnrollment returns a new authenticator secret. It takes effect when the same session
// confirms it with a code.
func (service *Service) StartMFAEnrollment(ctx context.Context, actor access.Actor) (api.MFAEnrollment, error) {
	db := service.db.WithContext(ctx)
	if err := requireRecentAuthentication(db, actor); err != nil {
		return api.MFAEnrollment{}, err
	}
	user, err := loadUser(db, actor.UserID)
	if err != nil {
		return api.MFAEnrollment{}, err
	}
	if user.HasMFA() {
		return api.MFAEnrollment{}, ErrMFAAlreadyEnrolled
	}
	key, err := totp.Generate(totp.GenerateOpts{Issuer: productName, AccountName: user.Email, Period: codePeriodSeconds})
	if err != nil {
		return api.MFAEnrollment{}, fmt.Errorf("generate MFA secret: %w", err)
	}
	pending := challenge{
		ID:      actor.SessionID,
		Purpose: purposeMFAEnrollment,
		UserID:  &user.ID,
		Data:    service.mfaCipher.Encrypt(key.Secret()),
	}
	return api.MFAEnrollment{Secret: key.Secret(), OtpauthURL: key.URL()}, saveChallenge(db, pending, mfaEnrollmentLifetime)
}

// CompleteMFAEnrollment turns MFA on, and returns the recovery codes for the only time.
func (service *Service) CompleteMFAEnrollment(ctx context.Context, actor access.Actor, code string) (api.RecoveryCodes, error) {
	var recoveryCodes []string
	// An incorrect code rolls back, which keeps the challenge open for another try.
	err := service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		pending, err := consumeChallenge(tx, actor.SessionID, purposeMFAEnrollment)
		if err != nil {
			return err
		}
		mfaSecret, err := service.mfaCipher.Decrypt(pending.Data)
		if err != nil {
			return err
		}
		timeStep, isMatch := findTimeStep(mfaSecret, normalizeCode(code))
		if !isMatch {
			return ErrIncorrectCode.WithFields(apperror.Fields{"code": "invalid"})
		}
		result := tx.Table("users").Where("id = ? AND encrypted_mfa_secret IS NULL", actor.UserID).
			Updates(map[string]any{"encrypted_mfa_secret": pending.Data, "last_mfa_step": timeStep})
		if err := database.RequireRow(result, ErrMFAAlreadyEnrolled); err != nil {
			return err
		}
		recoveryCodes, err = createRecoveryCodes(tx, actor.UserID)
		return err
	})
	if err != nil {
		return api.RecoveryCodes{}, fmt.Errorf("enroll user %s in MFA: %w", actor.UserID, err)
	}
	return api.RecoveryCodes{RecoveryCodes: recoveryCodes}, nil
}

// RemoveMFA turns MFA off.
func (service *Service) RemoveMFA(ctx context.Context, actor access.Actor) error {
	return service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := requireRecentAuthentication(tx, actor); err != nil {
			return err
		}
		return deleteMFA(tx, actor.UserID)
	})
}

func deleteMFA(tx *gorm.DB, userID uuid.UUID) error {
	if err := updateUser(tx, userID, map[string]any{"encrypted_mfa_secret": nil}); err != nil {
		return err
	}
	if err := tx.Delete(&recoveryCode{}, "user_id = ?", userID).Error; err != nil {
		return fmt.Errorf("delete recovery codes of user %s: %w", userID, err)
	}
	return nil
}
