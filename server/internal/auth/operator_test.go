package auth

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"lotside/internal/apperror"
	"lotside/internal/testutil"
	"lotside/internal/testutil/seed"
)

func TestCreateUserWithoutPasswordMailsInvitation(t *testing.T) {
	fixture := newFixture(t)
	testutil.RunJobs(t, fixture.resources)

	_, err := fixture.service.CreateUser(t.Context(), "New@Example.com", "New User", nil)

	require.NoError(t, err)
	message := fixture.smtp.WaitForMessage(t)
	require.Equal(t, []string{"new@example.com"}, message.Recipients)
	require.Equal(t, "You're invited to Lotside", message.Subject)
}

func TestCreateUserRefusesEmailThatDiffersOnlyInCase(t *testing.T) {
	fixture := newFixture(t)

	_, err := fixture.service.CreateUser(t.Context(), strings.ToUpper(fixture.email), "New User", nil)

	require.ErrorContains(t, err, "already exists")
}

func TestDisableUserRefusesSignIn(t *testing.T) {
	fixture := newFixture(t)

	require.NoError(t, fixture.service.DisableUser(t.Context(), fixture.email))

	require.Same(t, ErrAccountDisabled, fixture.trySignIn(t, fixture.email, seed.Password))
}

func TestEnableUserAllowsSignInButRestoresNoSession(t *testing.T) {
	fixture := newFixture(t)
	require.NoError(t, fixture.service.DisableUser(t.Context(), fixture.email))

	require.NoError(t, fixture.service.EnableUser(t.Context(), fixture.email))

	require.NoError(t, fixture.trySignIn(t, fixture.email, seed.Password))
	require.ErrorIs(t, fixture.tryToken(t, fixture.token), apperror.ErrUnauthorized)
}

func TestResetMFARemovesEverythingOnLostPhone(t *testing.T) {
	fixture := newFixture(t)
	fixture.enrollMFA(t)
	fixture.registerPasskey(t)

	require.NoError(t, fixture.service.ResetMFA(t.Context(), fixture.email))

	require.False(t, fixture.signIn(t).MFARequired)
	require.Zero(t, fixture.countRows(t, "passkeys"))
	require.ErrorIs(t, fixture.tryToken(t, fixture.token), apperror.ErrUnauthorized)
}

func TestOperatorChangeNamesUnknownEmail(t *testing.T) {
	fixture := newFixture(t)

	require.EqualError(t, fixture.service.DisableUser(t.Context(), "unknown@example.com"), `no user has the email "unknown@example.com"`)
}
