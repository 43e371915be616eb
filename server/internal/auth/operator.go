package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lotside/internal/database"
)

// CreateUser adds a user and returns their id. If password is nil, the user is mailed a link to
// choose one.
func (service *Service) CreateUser(ctx context.Context, email, displayName string, password *string) (uuid.UUID, error) {
	user, err := NewUser(email, displayName)
	if err != nil {
		return uuid.Nil, err
	}
	if password != nil {
		if user.PasswordHash, err = service.HashPassword("password", *password); err != nil {
			return uuid.Nil, err
		}
	}
	err = service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&user).Error; err != nil || user.HasPassword() {
			return err
		}
		return passwordLinkJob.Enqueue(tx, user.Email)
	})
	if database.IsUniqueViolation(err, "users_email_key") {
		return uuid.Nil, fmt.Errorf("a user with the email %q already exists", user.Email)
	}
	if err != nil {
		return uuid.Nil, fmt.Errorf("create user %q: %w", user.Email, err)
	}
	return user.ID, nil
}

// ListUsers returns every user, ordered by email.
func (service *Service) ListUsers(ctx context.Context) ([]User, error) {
	var users []User
	if err := service.db.WithContext(ctx).Order("email").Find(&users).Error; err != nil {
		return nil, fmt.Errorf("list users: %w", err)
	}
	return users, nil
}

// DisableUser ends a user's sessions and refuses every later sign-in.
func (service *Service) DisableUser(ctx context.Context, email string) error {
	return service.applyOperatorChange(ctx, email, func(tx *gorm.DB, user User) error {
		if err := updateUser(tx, user.ID, map[string]any{"is_disabled": true}); err != nil {
			return err
		}
		return revokeAccess(tx, user.ID, uuid.Nil)
	})
}

// EnableUser reverses DisableUser, and ends a lockout.
func (service *Service) EnableUser(ctx context.Context, email string) error {
	return service.applyOperatorChange(ctx, email, func(tx *gorm.DB, user User) error {
		if err := updateUser(tx, user.ID, map[string]any{"is_disabled": false}); err != nil {
			return err
		}
		return clearFailedAttempts(tx, user.Email)
	})
}

// ResetMFA removes the second factors of a user who has lost their phone: the authenticator
// secret, recovery codes and passkeys. It also ends their sessions.
func (service *Service) ResetMFA(ctx context.Context, email string) error {
	return service.applyOperatorChange(ctx, email, func(tx *gorm.DB, user User) error {
		if err := deleteMFA(tx, user.ID); err != nil {
			return err
		}
		if err := tx.Delete(&passkey{}, "user_id = ?", user.ID).Error; err != nil {
			return fmt.Errorf("delete passkeys of user %s: %w", user.ID, err)
		}
		return revokeAccess(tx, user.ID, uuid.Nil)
	})
}

func (service *Service) applyOperatorChange(ctx context.Context, email string, change func(*gorm.DB, User) error) error {
	db := service.db.WithContext(ctx)
	user, err := RequireUser(db, email)
	if err != nil {
		return err
	}
	if err := db.Transaction(func(tx *gorm.DB) error { return change(tx, user) }); err != nil {
		return err
	}
	service.publishAccessChange(user.ID)
	return nil
}
