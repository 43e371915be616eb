package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/auth/sessiontoken"
	"lotside/internal/database"
)

const (
	sessionIdleTimeout = 14 * 24 * time.Hour
	// lastUseResolution keeps almost every request from writing to its session's row.
	lastUseResolution          = time.Hour
	recentAuthenticationPeriod = 10 * time.Minute
)

// actorQuery returns one row for each membership, or one row with nulls for none.
const actorQuery = `SELECT users.id, users.display_name, sessions.last_used_at, memberships.location_id, memberships.role
FROM sessions JOIN users ON users.id = sessions.user_id LEFT JOIN memberships ON memberships.user_id = users.id
WHERE sessions.id = ? AND sessions.last_used_at > ? AND sessions.created_at > ? AND NOT users.is_disabled`

type session struct {
	ID     uuid.UUID
	UserID uuid.UUID
}

// Authenticate returns the actor of a session token, or apperror.ErrUnauthorized. It reads
// PostgreSQL each time, so a sign-out or a role change applies to the next request.
func (service *Service) Authenticate(ctx context.Context, token string) (access.Actor, error) {
	sessionID, err := service.tokenSigner.VerifyToken(token)
	if err != nil {
		return access.Actor{}, apperror.ErrUnauthorized
	}
	db := service.db.WithContext(ctx)
	actor, lastUsedAt, err := loadActor(db, sessionID)
	if err != nil {
		return access.Actor{}, fmt.Errorf("load session %s: %w", sessionID, err)
	}
	if actor.UserID == uuid.Nil {
		return access.Actor{}, apperror.ErrUnauthorized
	}
	if time.Since(lastUsedAt) > lastUseResolution {
		return actor, updateSessionTimestamp(db, sessionID, "last_used_at")
	}
	return actor, nil
}

// SignOut revokes the actor's session.
func (service *Service) SignOut(ctx context.Context, actor access.Actor) error {
	if err := service.db.WithContext(ctx).Delete(&session{ID: actor.SessionID}).Error; err != nil {
		return fmt.Errorf("delete session %s: %w", actor.SessionID, err)
	}
	service.publishAccessChange(actor.UserID)
	return nil
}

// Reauthenticate confirms the password, which allows changes of second factors for a short time.
func (service *Service) Reauthenticate(ctx context.Context, actor access.Actor, password string) error {
	db := service.db.WithContext(ctx)
	if _, err := service.confirmPassword(db, actor, "password", password); err != nil {
		return err
	}
	return updateSessionTimestamp(db, actor.SessionID, "authenticated_at")
}

func loadActor(db *gorm.DB, sessionID uuid.UUID) (actor access.Actor, lastUsedAt time.Time, err error) {
	now := time.Now()
	rows, err := db.Raw(actorQuery, sessionID, now.Add(-sessionIdleTimeout), now.Add(-sessiontoken.Lifetime)).Rows()
	if err != nil {
		return access.Actor{}, time.Time{}, err
	}
	defer func() { _ = rows.Close() }()

	actor = access.Actor{SessionID: sessionID, Roles: map[uuid.UUID]api.Role{}}
	for rows.Next() {
		var locationID uuid.NullUUID
		var role *api.Role
		if err := rows.Scan(&actor.UserID, &actor.DisplayName, &lastUsedAt, &locationID, &role); err != nil {
			return access.Actor{}, time.Time{}, err
		}
		if locationID.Valid {
			actor.Roles[locationID.UUID] = *role
		}
	}
	return actor, lastUsedAt, rows.Err()
}

// startSession ends every sign-in path. It returns a token, unless the user may not sign in.
func (service *Service) startSession(db *gorm.DB, user User) (string, error) {
	if err := requireActiveAccount(db, user); err != nil {
		return "", err
	}
	sessionID := uuid.New()
	err := writeIfCredentialsUnchanged(db, user, ErrBadCredentials, func(tx *gorm.DB) error {
		return tx.Create(&session{ID: sessionID, UserID: user.ID}).Error
	})
	if err != nil {
		return "", fmt.Errorf("create session for user %s: %w", user.ID, err)
	}
	return service.tokenSigner.SignToken(sessionID)
}

func requireActiveAccount(db *gorm.DB, user User) error {
	if user.IsDisabled {
		return ErrAccountDisabled
	}
	var roles []api.Role
	return database.RequireRow(db.Table("memberships").Where("user_id = ?", user.ID).Pluck("role", &roles), ErrNoMembership)
}

func requireRecentAuthentication(db *gorm.DB, actor access.Actor) error {
	result := db.Find(&session{}, "id = ? AND authenticated_at > ?", actor.SessionID, time.Now().Add(-recentAuthenticationPeriod))
	return database.RequireRow(result, ErrReauthenticationRequired)
}

func updateSessionTimestamp(db *gorm.DB, sessionID uuid.UUID, column string) error {
	if err := db.Model(&session{ID: sessionID}).Update(column, time.Now()).Error; err != nil {
		return fmt.Errorf("update %s of session %s: %w", column, sessionID, err)
	}
	return nil
}

// revokeAccess deletes the user's unfinished sign-ins, their reset link, and every session except
// retainedSessionID, which can be uuid.Nil.
func revokeAccess(tx *gorm.DB, userID, retainedSessionID uuid.UUID) error {
	err := errors.Join(
		tx.Delete(&challenge{}, "user_id = ?", userID).Error,
		tx.Delete(&passwordReset{}, "user_id = ?", userID).Error,
		tx.Delete(&session{}, "user_id = ? AND id <> ?", userID, retainedSessionID).Error,
	)
	if err != nil {
		return fmt.Errorf("revoke access of user %s: %w", userID, err)
	}
	return nil
}
