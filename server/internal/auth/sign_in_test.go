package auth

import (
	"errors"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"lotside/internal/api"
	"lotside/internal/testutil"
	"lotside/internal/testutil/seed"
)

func TestSignInReturnsTokenOfUser(t *testing.T) {
	fixture := newFixture(t)

	actor, err := fixture.service.Authenticate(t.Context(), fixture.signIn(t).Token)

	require.NoError(t, err)
	require.Equal(t, fixture.actor.UserID, actor.UserID)
}

func TestSignInIgnoresCaseAndSurroundingSpaceOfEmail(t *testing.T) {
	fixture := newFixture(t)

	require.NoError(t, fixture.trySignIn(t, " "+strings.ToUpper(fixture.email)+" ", seed.Password))
}

func TestSignInRefusesPasswordThatDiffersAfter72Bytes(t *testing.T) {
	fixture := newFixture(t)
	password := strings.Repeat("p", 72)
	request := api.PasswordChangeRequest{CurrentPassword: seed.Password, NewPassword: password}
	require.NoError(t, fixture.service.ChangePassword(t.Context(), fixture.actor, request))

	require.ErrorIs(t, fixture.trySignIn(t, fixture.email, password+"x"), ErrBadCredentials)
}

func TestSignInRefusesUserWithNoMembership(t *testing.T) {
	fixture := newFixture(t)
	fixture.executeSQL(t, "DELETE FROM memberships")

	require.ErrorIs(t, fixture.trySignIn(t, fixture.email, seed.Password), ErrNoMembership)
}

func TestIncorrectPasswordDoesNotRevealDisabledAccount(t *testing.T) {
	fixture := newFixture(t)
	require.NoError(t, fixture.service.DisableUser(t.Context(), fixture.email))

	require.ErrorIs(t, fixture.trySignIn(t, fixture.email, "incorrect-password"), ErrBadCredentials)
}

func TestDummyHashCostsFullComparison(t *testing.T) {
	hash := []byte(buildDummyHash(5))

	cost, err := bcrypt.Cost(hash)

	require.NoError(t, err)
	require.Equal(t, 5, cost)
	require.ErrorIs(t, bcrypt.CompareHashAndPassword(hash, []byte("password")), bcrypt.ErrMismatchedHashAndPassword)
}

func TestFiveFailuresLockOutCorrectPassword(t *testing.T) {
	fixture := newFixture(t)

	fixture.failSignIns(t, strings.ToUpper(fixture.email), 5)

	require.ErrorIs(t, fixture.trySignIn(t, fixture.email, seed.Password), ErrAccountLocked)
}

func TestFiveFailuresLockUnknownEmail(t *testing.T) {
	fixture := newFixture(t)

	fixture.failSignIns(t, "unknown@example.com", 5)

	require.ErrorIs(t, fixture.trySignIn(t, "unknown@example.com", seed.Password), ErrAccountLocked)
}

func TestLockoutLasts15Minutes(t *testing.T) {
	fixture := newFixture(t)
	fixture.failSignIns(t, fixture.email, 5)

	fixture.executeSQL(t, "UPDATE sign_in_attempts SET expires_at = expires_at - interval '14 minutes'")
	require.ErrorIs(t, fixture.trySignIn(t, fixture.email, "incorrect-password"), ErrAccountLocked)

	fixture.executeSQL(t, "UPDATE sign_in_attempts SET expires_at = expires_at - interval '1 minute'")
	require.NoError(t, fixture.trySignIn(t, fixture.email, seed.Password))
}

func TestSignInResetsFailureCount(t *testing.T) {
	fixture := newFixture(t)
	fixture.failSignIns(t, fixture.email, 4)

	fixture.signIn(t)

	fixture.failSignIns(t, fixture.email, 4)
	require.NoError(t, fixture.trySignIn(t, fixture.email, seed.Password))
}

func TestConcurrentGuessesGetFiveAnswers(t *testing.T) {
	fixture := newFixture(t)

	failures := testutil.RunConcurrently(32, func(int) error { return fixture.trySignIn(t, fixture.email, "incorrect-password") })

	answers := slices.DeleteFunc(failures, func(err error) bool { return errors.Is(err, ErrAccountLocked) })
	require.Equal(t, slices.Repeat([]error{ErrBadCredentials}, 5), answers)
}

func TestConcurrentCorrectSignInsAllSucceed(t *testing.T) {
	fixture := newFixture(t)

	failures := testutil.RunConcurrently(32, func(int) error { return fixture.trySignIn(t, fixture.email, seed.Password) })

	require.Empty(t, failures)
}
