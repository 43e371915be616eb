package auth

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lotside/internal/database"
)

const (
	challengeLifetime      = 5 * time.Minute
	openChallengeCondition = "id = ? AND purpose = ? AND expires_at > now()"
)

type challengePurpose string

const (
	purposeMFASignIn           challengePurpose = "mfa_sign_in"
	purposeMFAEnrollment       challengePurpose = "mfa_enrollment"
	purposePasskeySignIn       challengePurpose = "passkey_sign_in"
	purposePasskeyRegistration challengePurpose = "passkey_registration"
)

// challenge is the state between the two requests of an exchange.
type challenge struct {
	ID      uuid.UUID
	Purpose challengePurpose
	// UserID is nil for a passkey sign-in, where the second request names the user.
	UserID    *uuid.UUID
	Data      []byte
	ExpiresAt time.Time
}

// saveChallenge replaces a challenge with the same id.
func saveChallenge(db *gorm.DB, pending challenge, lifetime time.Duration) error {
	pending.ExpiresAt = time.Now().Add(lifetime)
	if err := db.Clauses(clause.OnConflict{UpdateAll: true}).Create(&pending).Error; err != nil {
		return fmt.Errorf("save %s challenge: %w", pending.Purpose, err)
	}
	return nil
}

func loadChallenge(db *gorm.DB, challengeID uuid.UUID, purpose challengePurpose) (challenge, error) {
	var pending challenge
	result := db.Find(&pending, openChallengeCondition, challengeID, purpose)
	return pending, database.RequireRow(result, ErrChallengeExpired)
}

// consumeChallenge deletes a challenge and returns it. Of concurrent calls, one succeeds.
func consumeChallenge(db *gorm.DB, challengeID uuid.UUID, purpose challengePurpose) (challenge, error) {
	var pending challenge
	result := db.Clauses(clause.Returning{}).Delete(&pending, openChallengeCondition, challengeID, purpose)
	return pending, database.RequireRow(result, ErrChallengeExpired)
}
