package auth

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"lotside/internal/database"
	"lotside/internal/mail"
)

const (
	maxFailureCount = 5
	lockoutDuration = 15 * time.Minute
)

// recordAttemptStatement changes no row while the address is locked.
const recordAttemptStatement = `INSERT INTO sign_in_attempts AS stored (attempt_count, email_hash, expires_at) VALUES (?, ?, ?)
ON CONFLICT (email_hash) DO UPDATE SET
	attempt_count = excluded.attempt_count + CASE WHEN stored.expires_at > now() THEN stored.attempt_count ELSE 0 END,
	expires_at = excluded.expires_at
WHERE stored.attempt_count < ? OR stored.expires_at <= now()`

// recordAttempt counts an incorrect password or code, and returns ErrAccountLocked once email has
// too many. Call it after the check and before revealing its result: the row lock then orders
// concurrent guesses, and only the first few learn anything.
func recordAttempt(db *gorm.DB, email string, isCorrect bool) error {
	failureCount := 1
	if isCorrect {
		failureCount = 0
	}
	result := db.Exec(recordAttemptStatement, failureCount, hashEmail(email), time.Now().Add(lockoutDuration), maxFailureCount)
	if err := database.RequireRow(result, ErrAccountLocked); err != nil {
		return fmt.Errorf("record sign-in attempt: %w", err)
	}
	return nil
}

func clearFailedAttempts(db *gorm.DB, email string) error {
	if err := db.Exec("DELETE FROM sign_in_attempts WHERE email_hash = ?", hashEmail(email)).Error; err != nil {
		return fmt.Errorf("clear failed sign-in attempts: %w", err)
	}
	return nil
}

// hashEmail keeps a password that was typed into the email field out of the table.
func hashEmail(email string) []byte {
	return HashToken(mail.NormalizeAddress(email))
}
