package auth

import (
	"net/http"

	"lotside/internal/apperror"
)

// Refusals of a sign-in.
var (
	ErrBadCredentials  = apperror.New(http.StatusUnauthorized, "bad_credentials", "Incorrect email or password.")
	ErrAccountLocked   = apperror.New(http.StatusTooManyRequests, "account_locked", "Your account is locked after too many attempts. Try again in 15 minutes.")
	ErrAccountDisabled = apperror.New(http.StatusForbidden, "account_locked", "Your account has been disabled. Contact your dealer admin.")
	ErrNoMembership    = apperror.New(http.StatusForbidden, "no_membership", "Your account isn't linked to a dealership.")

	errBadSignInCode = apperror.New(http.StatusUnauthorized, "bad_credentials", "That code is incorrect or was already used.")
	errBadPasskey    = apperror.New(http.StatusUnauthorized, "bad_credentials", "That passkey isn't recognized. Sign in with your password.")
)

// Refusals that a signed-in user can get. None is a 401, which would sign them out.
var (
	ErrReauthenticationRequired = apperror.New(http.StatusForbidden, "reauthentication_required", "Confirm your password to continue.")
	ErrIncorrectPassword        = apperror.New(http.StatusForbidden, "incorrect_password", "That password is incorrect.")
	ErrChallengeExpired         = apperror.New(http.StatusUnprocessableEntity, "challenge_expired", "That took too long. Start again.")
	ErrIncorrectCode            = apperror.New(http.StatusUnprocessableEntity, "incorrect_code", "That code is incorrect. Enter the one that your authenticator app shows now.")
	ErrMFAAlreadyEnrolled       = apperror.New(http.StatusConflict, "mfa_already_enrolled", "Two-step verification is already on.")
	ErrPasskeyRejected          = apperror.New(http.StatusUnprocessableEntity, "passkey_rejected", "The passkey couldn't be verified. Try again.")
	ErrPasskeysUnavailable      = apperror.New(http.StatusUnprocessableEntity, "passkeys_unavailable", "Passkeys aren't set up on this server.")
)

// ErrLinkExpired refuses a mailed link that is unknown, used or too old.
var ErrLinkExpired = apperror.New(http.StatusGone, "link_expired", "This link has expired or was already used.")
