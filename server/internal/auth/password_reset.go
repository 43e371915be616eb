package auth

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lotside/internal/database"
	"lotside/internal/jobs"
	"lotside/internal/mail"
)

const (
	// InvitationLifetime is how long the link in an invitation works.
	InvitationLifetime = 7 * 24 * time.Hour
	resetLinkLifetime  = time.Hour
	// minResetMailInterval keeps repeated requests from flooding a mailbox.
	minResetMailInterval = time.Minute
)

// passwordLinkJob mails a link to choose a password. Its payload is an email address.
var passwordLinkJob = jobs.Type[string]{Name: "mail.password_link", MaxRetryCount: mail.MaxRetryCount}

type passwordReset struct {
	UserID    uuid.UUID `gorm:"primaryKey"`
	TokenHash []byte
	ExpiresAt time.Time
	SentAt    time.Time
}

// HashToken returns the stored form of a random token.
func HashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}

// RequestPasswordReset mails a reset link if email has an account. The job does the lookup, so
// the response and its timing are the same for every address.
func (service *Service) RequestPasswordReset(ctx context.Context, email string) error {
	address, err := mail.ParseAddress(email)
	if err != nil {
		return err
	}
	return passwordLinkJob.Enqueue(service.db.WithContext(ctx), address)
}

// LoadResetLinkUser returns the user whose password the link's token can set, or ErrLinkExpired.
func (service *Service) LoadResetLinkUser(ctx context.Context, token string) (User, error) {
	var user User
	result := service.db.WithContext(ctx).Joins("JOIN password_resets ON password_resets.user_id = users.id").
		Find(&user, "token_hash = ? AND expires_at > now()", HashToken(token))
	return user, database.RequireRow(result, ErrLinkExpired)
}

// ResetPassword sets a password with a link's token, and ends all of the user's sessions. It
// starts none, so the next sign-in still needs the second factor.
func (service *Service) ResetPassword(ctx context.Context, token, password string) error {
	user, err := service.LoadResetLinkUser(ctx, token)
	if err != nil {
		return err
	}
	passwordHash, err := service.HashPassword("password", password)
	if err != nil {
		return err
	}
	// Of concurrent uses of one link, all but the first find a changed password.
	err = writeIfCredentialsUnchanged(service.db.WithContext(ctx), user, ErrLinkExpired, func(tx *gorm.DB) error {
		if err := replacePassword(tx, user.ID, passwordHash, uuid.Nil); err != nil {
			return err
		}
		// Access to the mailbox must not earn more guesses at an MFA code.
		if user.HasMFA() {
			return nil
		}
		return clearFailedAttempts(tx, user.Email)
	})
	if err != nil {
		return fmt.Errorf("reset password of user %s: %w", user.ID, err)
	}
	service.publishAccessChange(user.ID)
	return nil
}

func (service *Service) sendPasswordLink(ctx context.Context, email string) error {
	db := service.db.WithContext(ctx)
	user, err := FindUser(db, email)
	if err != nil || user.ID == uuid.Nil || user.IsDisabled {
		return err
	}
	token := rand.Text()
	message, lifetime := buildPasswordLinkMessage(user)
	message.To = user.Email
	message.ActionURL = service.settings.PublicURL + "/account/reset-password?token=" + token

	now := time.Now()
	reset := passwordReset{UserID: user.ID, TokenHash: HashToken(token), ExpiresAt: now.Add(lifetime), SentAt: now}
	isReplaceable := gorm.Expr("password_resets.sent_at < ?", now.Add(-minResetMailInterval))
	result := db.Clauses(clause.OnConflict{UpdateAll: true, Where: clause.Where{Exprs: []clause.Expression{isReplaceable}}}).Create(&reset)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	if err := service.mailSender.SendMessage(ctx, message); err != nil {
		// The row of an unsent link would make the retry look like a repeated request.
		cleanupDB := db.WithContext(context.WithoutCancel(ctx))
		return errors.Join(err, cleanupDB.Delete(&reset, "token_hash = ?", reset.TokenHash).Error)
	}
	return nil
}

func buildPasswordLinkMessage(user User) (message mail.Message, linkLifetime time.Duration) {
	if !user.HasPassword() {
		return mail.Message{
			Subject:     "You're invited to Lotside",
			Body:        "Your Lotside account is ready. Choose a password, then sign in to the app as " + user.Email + ".",
			ActionLabel: "Choose a password",
			Footnote:    "The link works once and expires in 7 days.",
		}, InvitationLifetime
	}
	return mail.Message{
		Subject:     "Reset your Lotside password",
		Body:        "Someone asked to reset the Lotside password for " + user.Email + ".",
		ActionLabel: "Choose a new password",
		Footnote:    "The link works once and expires in 1 hour. If you didn't ask for it, ignore this email and your password stays the same.",
	}, resetLinkLifetime
}
