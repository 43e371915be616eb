package auth

import (
	"cmp"
	"context"
	"fmt"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/apperror"
)

const (
	minPasswordLength = 8
	// maxPasswordBytes is bcrypt's limit. Its comparison ignores the bytes past it.
	maxPasswordBytes = 72
	// bcryptPayloadLength is the length of the encoded salt and digest in a bcrypt hash.
	bcryptPayloadLength = 53
)

// HashPassword checks the length of a new password and hashes it. An error names fieldName.
func (service *Service) HashPassword(fieldName, password string) (string, error) {
	if utf8.RuneCountInString(password) < minPasswordLength {
		return "", apperror.Invalid(fmt.Sprintf("Use a password of at least %d characters.", minPasswordLength),
			apperror.Fields{fieldName: "out_of_range"})
	}
	if len(password) > maxPasswordBytes {
		return "", apperror.Invalid(fmt.Sprintf("Use a shorter password. The limit is %d plain characters.", maxPasswordBytes),
			apperror.Fields{fieldName: "too_long"})
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), service.settings.PasswordHashCost)
	return string(hash), err
}

// ChangePassword replaces the actor's password and ends their other sessions.
func (service *Service) ChangePassword(ctx context.Context, actor access.Actor, request api.PasswordChangeRequest) error {
	db := service.db.WithContext(ctx)
	user, err := service.confirmPassword(db, actor, "currentPassword", request.CurrentPassword)
	if err != nil {
		return err
	}
	passwordHash, err := service.HashPassword("newPassword", request.NewPassword)
	if err != nil {
		return err
	}
	err = writeIfCredentialsUnchanged(db, user, ErrIncorrectPassword, func(tx *gorm.DB) error {
		return replacePassword(tx, user.ID, passwordHash, actor.SessionID)
	})
	if err != nil {
		return err
	}
	service.publishAccessChange(actor.UserID)
	return nil
}

func replacePassword(tx *gorm.DB, userID uuid.UUID, passwordHash string, retainedSessionID uuid.UUID) error {
	if err := updateUser(tx, userID, map[string]any{"password_hash": passwordHash}); err != nil {
		return err
	}
	return revokeAccess(tx, userID, retainedSessionID)
}

// confirmPassword returns the signed-in user if password is theirs. Failures count toward the
// lockout, so an unlocked phone cannot be used to guess it.
func (service *Service) confirmPassword(db *gorm.DB, actor access.Actor, fieldName, password string) (User, error) {
	user, err := loadUser(db, actor.UserID)
	if err != nil {
		return User{}, err
	}
	isCorrect := service.isCorrectPassword(user, password)
	if err := recordAttempt(db, user.Email, isCorrect); err != nil {
		return User{}, err
	}
	if !isCorrect {
		return User{}, ErrIncorrectPassword.WithFields(apperror.Fields{fieldName: "invalid"})
	}
	return user, nil
}

// isCorrectPassword takes equally long for the zero User, so the response time does not reveal
// whether an address has an account.
func (service *Service) isCorrectPassword(user User, password string) bool {
	hash := cmp.Or(user.PasswordHash, buildDummyHash(service.settings.PasswordHashCost))
	return len(password) <= maxPasswordBytes && bcrypt.CompareHashAndPassword([]byte(hash), []byte(password)) == nil
}

// buildDummyHash returns a well-formed hash whose digest is all zeros, which no password has.
func buildDummyHash(cost int) string {
	return fmt.Sprintf("$2a$%02d$%s", cost, strings.Repeat(".", bcryptPayloadLength))
}
