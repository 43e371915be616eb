package auth

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/testutil"
)

func TestPasswordOfMFAUserStartsNoSession(t *testing.T) {
	fixture := newFixture(t)
	fixture.enrollMFA(t)

	result := fixture.signIn(t)

	require.True(t, result.MFARequired)
	require.Empty(t, result.Token)
	require.ErrorIs(t, fixture.tryToken(t, result.ChallengeID.String()), apperror.ErrUnauthorized)
}

func TestCodeWithSpaceCompletesSignIn(t *testing.T) {
	fixture := newFixture(t)
	code := fixture.enrollMFA(t).unusedCode
	request := api.MFAChallengeRequest{ChallengeID: *fixture.signIn(t).ChallengeID, Code: code[:3] + " " + code[3:]}

	result, err := fixture.service.CompleteMFAChallenge(t.Context(), request)

	require.NoError(t, err)
	require.NoError(t, fixture.tryToken(t, result.Token))
}

func TestEnrollmentCodeCannotBeReused(t *testing.T) {
	fixture := newFixture(t)
	enrollment := fixture.enrollMFA(t)

	require.ErrorIs(t, fixture.tryCode(t, fixture.signIn(t).ChallengeID, enrollment.usedCode), ErrBadCredentials)
}

func TestCodeBeyondClockDriftIsRefused(t *testing.T) {
	fixture := newFixture(t)
	code := generateCode(t, fixture.enrollMFA(t).secret, 2*time.Minute)

	require.ErrorIs(t, fixture.tryCode(t, fixture.signIn(t).ChallengeID, code), ErrBadCredentials)
}

func TestOneOf32ConcurrentUsesOfCodeSucceeds(t *testing.T) {
	for name, selectCode := range map[string]func(mfaEnrollment) string{
		"authenticator code": func(enrollment mfaEnrollment) string { return enrollment.unusedCode },
		"recovery code":      func(enrollment mfaEnrollment) string { return enrollment.recoveryCodes[0] },
	} {
		t.Run(name, func(t *testing.T) {
			fixture := newFixture(t)
			code := selectCode(fixture.enrollMFA(t))
			challengeIDs := make([]*uuid.UUID, 32)
			for index := range challengeIDs {
				challengeIDs[index] = fixture.signIn(t).ChallengeID
			}

			failures := testutil.RunConcurrently(32, func(index int) error { return fixture.tryCode(t, challengeIDs[index], code) })

			require.Len(t, failures, 31)
		})
	}
}

func TestChallengeAcceptsOneOfSeveralConcurrentCodes(t *testing.T) {
	fixture := newFixture(t)
	codes := fixture.enrollMFA(t).recoveryCodes
	challengeID := fixture.signIn(t).ChallengeID

	failures := testutil.RunConcurrently(10, func(index int) error { return fixture.tryCode(t, challengeID, codes[index]) })

	require.Len(t, failures, 9)
	require.Equal(t, 9, fixture.countRows(t, "recovery_codes"))
}

func TestChallengeExpiresAfterFiveMinutes(t *testing.T) {
	fixture := newFixture(t)
	enrollment := fixture.enrollMFA(t)
	challengeID := fixture.signIn(t).ChallengeID

	fixture.executeSQL(t, "UPDATE challenges SET expires_at = expires_at - interval '5 minutes'")

	require.ErrorIs(t, fixture.tryCode(t, challengeID, enrollment.unusedCode), ErrChallengeExpired)
}

func TestCodeFailuresAccumulateAcrossChallenges(t *testing.T) {
	fixture := newFixture(t)
	enrollment := fixture.enrollMFA(t)
	challengeID := fixture.signIn(t).ChallengeID

	for range 5 {
		require.ErrorIs(t, fixture.tryCode(t, fixture.signIn(t).ChallengeID, enrollment.usedCode), ErrBadCredentials)
	}

	require.ErrorIs(t, fixture.tryCode(t, challengeID, enrollment.unusedCode), ErrAccountLocked)
}

func TestCodeStepRefusesUserWhoLostMembership(t *testing.T) {
	fixture := newFixture(t)
	enrollment := fixture.enrollMFA(t)
	challengeID := fixture.signIn(t).ChallengeID

	fixture.executeSQL(t, "DELETE FROM memberships")

	require.ErrorIs(t, fixture.tryCode(t, challengeID, enrollment.unusedCode), ErrNoMembership)
}

func TestDisablingUserEndsOpenChallenge(t *testing.T) {
	fixture := newFixture(t)
	enrollment := fixture.enrollMFA(t)
	challengeID := fixture.signIn(t).ChallengeID

	require.NoError(t, fixture.service.DisableUser(t.Context(), fixture.email))

	require.ErrorIs(t, fixture.tryCode(t, challengeID, enrollment.unusedCode), ErrChallengeExpired)
}

func TestRecoveryCodeIgnoresCaseAndSeparators(t *testing.T) {
	fixture := newFixture(t)
	typedCode := strings.ToLower(strings.ReplaceAll(fixture.enrollMFA(t).recoveryCodes[0], "-", " "))

	require.NoError(t, fixture.tryCode(t, fixture.signIn(t).ChallengeID, typedCode))
}

func TestRecoveryCodeAcceptsDigitsThatResembleItsLetters(t *testing.T) {
	require.Equal(t, hashRecoveryCode("W6OO-YJIV-KEBN-AQE7"), hashRecoveryCode("W600-YJ1V-KE8N-AQE7"))
}

func TestRecoveryCodeEnteredDuringLockoutStaysUnused(t *testing.T) {
	fixture := newFixture(t)
	enrollment := fixture.enrollMFA(t)
	challengeID := fixture.signIn(t).ChallengeID
	fixture.failSignIns(t, fixture.email, 5)

	require.ErrorIs(t, fixture.tryCode(t, challengeID, enrollment.recoveryCodes[0]), ErrAccountLocked)

	require.Equal(t, 10, fixture.countRows(t, "recovery_codes"))
}

func TestUnconfirmedEnrollmentDoesNotAffectSignIn(t *testing.T) {
	fixture := newFixture(t)

	_, err := fixture.service.StartMFAEnrollment(t.Context(), fixture.actor)

	require.NoError(t, err)
	require.False(t, fixture.signIn(t).MFARequired)
}

func TestEnrollmentAllowsRetryAfterIncorrectCode(t *testing.T) {
	fixture := newFixture(t)
	started, err := fixture.service.StartMFAEnrollment(t.Context(), fixture.actor)
	require.NoError(t, err)
	_, err = fixture.service.CompleteMFAEnrollment(t.Context(), fixture.actor, generateCode(t, started.Secret, time.Hour))
	require.ErrorIs(t, err, ErrIncorrectCode)

	completed, err := fixture.service.CompleteMFAEnrollment(t.Context(), fixture.actor, generateCode(t, started.Secret, 0))

	require.NoError(t, err)
	require.Len(t, completed.RecoveryCodes, 10)
}

func TestEnrollmentCannotReplaceExistingSecret(t *testing.T) {
	fixture := newFixture(t)
	fixture.enrollMFA(t)

	_, err := fixture.service.StartMFAEnrollment(t.Context(), fixture.actor)

	require.ErrorIs(t, err, ErrMFAAlreadyEnrolled)
}

func TestMFASecretIsEncryptedAtRest(t *testing.T) {
	fixture := newFixture(t)
	enrollment := fixture.enrollMFA(t)

	user, err := FindUser(fixture.resources.DB, fixture.email)

	require.NoError(t, err)
	require.NotEmpty(t, user.EncryptedMFASecret)
	require.NotContains(t, string(user.EncryptedMFASecret), enrollment.secret)
}

func TestRemoveMFAEndsCodeStepAndRecoveryCodes(t *testing.T) {
	fixture := newFixture(t)
	fixture.enrollMFA(t)

	require.NoError(t, fixture.service.RemoveMFA(t.Context(), fixture.actor))

	require.False(t, fixture.signIn(t).MFARequired)
	require.Zero(t, fixture.countRows(t, "recovery_codes"))
}
