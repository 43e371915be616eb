package auth

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/testutil"
	"lotside/internal/testutil/seed"
)

func (fixture fixture) requestResetToken(t *testing.T) string {
	t.Helper()
	testutil.RunJobs(t, fixture.resources)
	require.NoError(t, fixture.service.RequestPasswordReset(t.Context(), fixture.email))
	return fixture.smtp.WaitForLinkToken(t)
}

func TestHashPasswordRefusesLengthOutOfRange(t *testing.T) {
	service := &Service{}
	for password, expectedCode := range map[string]string{
		"1234567":               "out_of_range",
		strings.Repeat("p", 73): "too_long",
		strings.Repeat("é", 37): "too_long",
	} {
		_, err := service.HashPassword("password", password)

		testutil.RequireFieldError(t, err, "password", expectedCode)
	}
}

func TestChangePasswordEndsOnlyOtherSessions(t *testing.T) {
	fixture := newFixture(t)
	otherToken := fixture.signIn(t).Token

	request := api.PasswordChangeRequest{CurrentPassword: seed.Password, NewPassword: "new-password"}
	require.NoError(t, fixture.service.ChangePassword(t.Context(), fixture.actor, request))

	require.ErrorIs(t, fixture.tryToken(t, otherToken), apperror.ErrUnauthorized)
	require.NoError(t, fixture.tryToken(t, fixture.token))
}

func TestChangePasswordNeedsCurrentPassword(t *testing.T) {
	fixture := newFixture(t)

	request := api.PasswordChangeRequest{CurrentPassword: "incorrect-password", NewPassword: "new-password"}

	require.ErrorIs(t, fixture.service.ChangePassword(t.Context(), fixture.actor, request), ErrIncorrectPassword)
}

func TestResetReplacesPassword(t *testing.T) {
	fixture := newFixture(t)

	require.NoError(t, fixture.service.ResetPassword(t.Context(), fixture.requestResetToken(t), "new-password"))

	require.NoError(t, fixture.trySignIn(t, fixture.email, "new-password"))
	require.ErrorIs(t, fixture.trySignIn(t, fixture.email, seed.Password), ErrBadCredentials)
}

func TestResetEndsSessions(t *testing.T) {
	fixture := newFixture(t)

	require.NoError(t, fixture.service.ResetPassword(t.Context(), fixture.requestResetToken(t), "new-password"))

	require.ErrorIs(t, fixture.tryToken(t, fixture.token), apperror.ErrUnauthorized)
}

func TestResetKeepsMFA(t *testing.T) {
	fixture := newFixture(t)
	fixture.enrollMFA(t)

	require.NoError(t, fixture.service.ResetPassword(t.Context(), fixture.requestResetToken(t), seed.Password))

	require.True(t, fixture.signIn(t).MFARequired)
}

func TestResetEndsLockout(t *testing.T) {
	fixture := newFixture(t)
	fixture.failSignIns(t, fixture.email, 5)

	require.NoError(t, fixture.service.ResetPassword(t.Context(), fixture.requestResetToken(t), "new-password"))

	require.NoError(t, fixture.trySignIn(t, fixture.email, "new-password"))
}

func TestResetKeepsLockoutOfMFAUser(t *testing.T) {
	fixture := newFixture(t)
	fixture.enrollMFA(t)
	fixture.failSignIns(t, fixture.email, 5)

	require.NoError(t, fixture.service.ResetPassword(t.Context(), fixture.requestResetToken(t), "new-password"))

	require.ErrorIs(t, fixture.trySignIn(t, fixture.email, "new-password"), ErrAccountLocked)
}

func TestResetLinkWorksOnce(t *testing.T) {
	fixture := newFixture(t)
	token := fixture.requestResetToken(t)

	failures := testutil.RunConcurrently(8, func(int) error { return fixture.service.ResetPassword(t.Context(), token, "new-password") })

	require.Len(t, failures, 7)
	require.ErrorIs(t, failures[0], ErrLinkExpired)
}

func TestResetLinkExpiresAfterOneHour(t *testing.T) {
	fixture := newFixture(t)
	token := fixture.requestResetToken(t)

	fixture.executeSQL(t, "UPDATE password_resets SET expires_at = expires_at - interval '1 hour'")

	require.ErrorIs(t, fixture.service.ResetPassword(t.Context(), token, "new-password"), ErrLinkExpired)
}

func TestNewResetLinkReplacesEarlierOne(t *testing.T) {
	fixture := newFixture(t)
	earlierToken := fixture.requestResetToken(t)
	fixture.executeSQL(t, "UPDATE password_resets SET sent_at = sent_at - interval '1 minute'")

	require.NoError(t, fixture.service.sendPasswordLink(t.Context(), fixture.email))

	require.ErrorIs(t, fixture.service.ResetPassword(t.Context(), earlierToken, "new-password"), ErrLinkExpired)
	require.NoError(t, fixture.service.ResetPassword(t.Context(), fixture.smtp.WaitForLinkToken(t), "new-password"))
}

func TestRepeatedResetRequestsSendOneMessage(t *testing.T) {
	fixture := newFixture(t)

	for range 3 {
		require.NoError(t, fixture.service.sendPasswordLink(t.Context(), fixture.email))
	}

	require.Equal(t, 1, fixture.smtp.CountMessages())
}

func TestResetMailIsRetriedAfterSMTPFailure(t *testing.T) {
	fixture := newFixture(t)
	fixture.smtp.RefuseNextRecipient(451)

	token := fixture.requestResetToken(t)

	require.NoError(t, fixture.service.ResetPassword(t.Context(), token, "new-password"))
}

func TestResetMailSkipsUnknownAndDisabledAccounts(t *testing.T) {
	fixture := newFixture(t)
	require.NoError(t, fixture.service.DisableUser(t.Context(), fixture.email))

	require.NoError(t, fixture.service.sendPasswordLink(t.Context(), fixture.email))
	require.NoError(t, fixture.service.sendPasswordLink(t.Context(), "unknown@example.com"))

	require.Zero(t, fixture.smtp.CountMessages())
}
