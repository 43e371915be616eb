package auth

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lotside/internal/api"
)

// SignInWithPassword returns a session token, or a challenge if the user has MFA.
func (service *Service) SignInWithPassword(ctx context.Context, request api.PasswordSignInRequest) (api.SignInResult, error) {
	db := service.db.WithContext(ctx)
	user, err := FindUser(db, request.Email)
	if err != nil {
		return api.SignInResult{}, err
	}
	isCorrect := service.isCorrectPassword(user, request.Password)
	if err := recordAttempt(db, request.Email, isCorrect); err != nil {
		return api.SignInResult{}, err
	}
	if !isCorrect {
		return api.SignInResult{}, ErrBadCredentials
	}
	if user.HasMFA() {
		return startMFAChallenge(db, user)
	}
	token, err := service.completePasswordSignIn(db, user)
	return api.SignInResult{Token: token}, err
}

// CompleteMFAChallenge finishes a password sign-in with an authenticator code or a recovery code.
// An incorrect code leaves the challenge open, and counts toward the lockout.
func (service *Service) CompleteMFAChallenge(ctx context.Context, request api.MFAChallengeRequest) (api.SessionToken, error) {
	var token string
	err := service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		pending, err := loadChallenge(tx, request.ChallengeID, purposeMFASignIn)
		if err != nil {
			return err
		}
		user, err := lockUser(tx, *pending.UserID)
		if err != nil {
			return err
		}
		isCorrect, err := service.consumeSignInCode(tx, user, request.Code)
		if err != nil {
			return err
		}
		// An incorrect code must commit, so that it is counted.
		if err := recordAttempt(tx, user.Email, isCorrect); err != nil || !isCorrect {
			return err
		}
		if _, err := consumeChallenge(tx, pending.ID, purposeMFASignIn); err != nil {
			return err
		}
		token, err = service.completePasswordSignIn(tx, user)
		return err
	})
	if err != nil {
		return api.SessionToken{}, err
	}
	if token == "" {
		return api.SessionToken{}, errBadSignInCode
	}
	return api.SessionToken{Token: token}, nil
}

// startMFAChallenge keeps the failure count, so that knowing the password earns no more guesses
// at the code.
func startMFAChallenge(db *gorm.DB, user User) (api.SignInResult, error) {
	if err := requireActiveAccount(db, user); err != nil {
		return api.SignInResult{}, err
	}
	pending := challenge{ID: uuid.New(), Purpose: purposeMFASignIn, UserID: &user.ID}
	err := writeIfCredentialsUnchanged(db, user, ErrBadCredentials, func(tx *gorm.DB) error {
		return saveChallenge(tx, pending, challengeLifetime)
	})
	return api.SignInResult{MFARequired: true, ChallengeID: &pending.ID}, err
}

func (service *Service) completePasswordSignIn(db *gorm.DB, user User) (string, error) {
	if err := clearFailedAttempts(db, user.Email); err != nil {
		return "", err
	}
	return service.startSession(db, user)
}
