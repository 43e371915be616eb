package auth

import (
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/mail"
	"lotside/internal/validation"
)

// User is a row of the users table.
type User struct {
	ID                     uuid.UUID
	Email                  string
	DisplayName            string
	PasswordHash           string
	EncryptedMFASecret     []byte
	PasskeyPromptDismissed bool
	ThemePref              api.ThemePreference
	IsDisabled             bool
}

// HasPassword is false for a user who has not yet opened their first mailed link.
func (user User) HasPassword() bool {
	return user.PasswordHash != ""
}

// HasMFA reports whether a password sign-in needs a code.
func (user User) HasMFA() bool {
	return len(user.EncryptedMFASecret) > 0
}

// FindUser returns the user with email, or the zero User if there is none.
func FindUser(db *gorm.DB, email string) (User, error) {
	var user User
	if err := db.Find(&user, "email = ?", mail.NormalizeAddress(email)).Error; err != nil {
		return User{}, fmt.Errorf("find user by email: %w", err)
	}
	return user, nil
}

// RequireUser is FindUser for an operator, to whom an unknown email is an error.
func RequireUser(db *gorm.DB, email string) (User, error) {
	user, err := FindUser(db, email)
	if err == nil && user.ID == uuid.Nil {
		return User{}, fmt.Errorf("no user has the email %q", email)
	}
	return user, err
}

func loadUser(db *gorm.DB, userID uuid.UUID) (User, error) {
	var user User
	if err := db.Take(&user, "id = ?", userID).Error; err != nil {
		return User{}, fmt.Errorf("load user %s: %w", userID, err)
	}
	return user, nil
}

func lockUser(tx *gorm.DB, userID uuid.UUID) (User, error) {
	return loadUser(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), userID)
}

// writeIfCredentialsUnchanged runs write in a transaction, or returns refusal if the stored
// credentials are no longer those of user. A bcrypt comparison is slow enough for a password reset
// to commit during it.
func writeIfCredentialsUnchanged(db *gorm.DB, user User, refusal error, write func(tx *gorm.DB) error) error {
	return db.Transaction(func(tx *gorm.DB) error {
		stored, err := lockUser(tx, user.ID)
		if err != nil {
			return err
		}
		if stored.IsDisabled || stored.PasswordHash != user.PasswordHash || stored.HasMFA() != user.HasMFA() {
			return refusal
		}
		return write(tx)
	})
}

// NewUser validates email and displayName, and returns an unsaved user with no password.
func NewUser(email, displayName string) (User, error) {
	address, err := mail.ParseAddress(email)
	if err != nil {
		return User{}, err
	}
	if validation.ValidateStruct(api.ProfilePatch{DisplayName: &displayName}) != nil {
		return User{}, apperror.Invalid("Enter a name of up to 200 characters.", apperror.Fields{"displayName": "invalid"})
	}
	return User{
		ID:          uuid.New(),
		Email:       address,
		DisplayName: strings.TrimSpace(displayName),
		ThemePref:   api.ThemePreferenceSystem,
	}, nil
}

// SaveInvitedUser stores user, or completes an account with the same email that has no password
// yet. It leaves an account that has a password unchanged.
func SaveInvitedUser(tx *gorm.DB, user User) error {
	result := tx.Clauses(clause.Returning{}, clause.OnConflict{
		Columns:   []clause.Column{{Name: "email"}},
		DoUpdates: clause.AssignmentColumns([]string{"display_name", "password_hash"}),
		Where:     clause.Where{Exprs: []clause.Expression{gorm.Expr("users.password_hash = ''")}},
	}).Create(&user)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	// An earlier link to choose the first password must not be able to replace this one.
	return revokeAccess(tx, user.ID, uuid.Nil)
}

func updateUser(db *gorm.DB, userID uuid.UUID, columns map[string]any) error {
	if err := db.Table("users").Where("id = ?", userID).Updates(columns).Error; err != nil {
		return fmt.Errorf("update user %s: %w", userID, err)
	}
	return nil
}
