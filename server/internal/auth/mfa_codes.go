package auth

import (
	"crypto/rand"
	"fmt"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"github.com/pquerna/otp/hotp"
	"gorm.io/gorm"
)

const (
	codePeriodSeconds = 30
	codeDigitCount    = 6
	recoveryCodeCount = 10
)

type recoveryCode struct {
	UserID   uuid.UUID
	CodeHash []byte
}

// consumeSignInCode reports whether code is one of the user's unused codes, and marks it as used.
func (service *Service) consumeSignInCode(tx *gorm.DB, user User, code string) (bool, error) {
	if !user.HasMFA() {
		return false, ErrChallengeExpired
	}
	code = normalizeCode(code)
	if len(code) != codeDigitCount {
		result := tx.Delete(&recoveryCode{}, "user_id = ? AND code_hash = ?", user.ID, hashRecoveryCode(code))
		return result.RowsAffected == 1, result.Error
	}
	mfaSecret, err := service.mfaCipher.Decrypt(user.EncryptedMFASecret)
	if err != nil {
		return false, err
	}
	timeStep, isMatch := findTimeStep(mfaSecret, code)
	if !isMatch {
		return false, nil
	}
	result := tx.Table("users").Where("id = ? AND last_mfa_step < ?", user.ID, timeStep).Update("last_mfa_step", timeStep)
	return result.RowsAffected == 1, result.Error
}

// findTimeStep returns the TOTP time step of code, allowing one step of clock drift. It uses hotp
// because totp.Validate does not say which step matched.
func findTimeStep(mfaSecret, code string) (timeStep int64, isMatch bool) {
	currentStep := time.Now().Unix() / codePeriodSeconds
	for timeStep := currentStep + 1; timeStep >= currentStep-1; timeStep-- {
		if hotp.Validate(code, uint64(timeStep), mfaSecret) {
			return timeStep, true
		}
	}
	return 0, false
}

// createRecoveryCodes returns codes of 80 random bits, which is enough for an unsalted hash.
func createRecoveryCodes(tx *gorm.DB, userID uuid.UUID) ([]string, error) {
	codes := make([]string, recoveryCodeCount)
	records := make([]recoveryCode, recoveryCodeCount)
	for index := range codes {
		text := rand.Text()
		codes[index] = strings.Join([]string{text[0:4], text[4:8], text[8:12], text[12:16]}, "-")
		records[index] = recoveryCode{UserID: userID, CodeHash: hashRecoveryCode(codes[index])}
	}
	if err := tx.Create(records).Error; err != nil {
		return nil, fmt.Errorf("store recovery codes: %w", err)
	}
	return codes, nil
}

// hashRecoveryCode takes 0, 1 and 8, which base32 lacks, as the letters that they resemble on paper.
func hashRecoveryCode(code string) []byte {
	return HashToken(strings.NewReplacer("0", "O", "1", "I", "8", "B").Replace(normalizeCode(code)))
}

// normalizeCode removes the differences of a typed or pasted code: case, spaces and dashes.
func normalizeCode(code string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToUpper(character)
		}
		return -1
	}, code)
}
