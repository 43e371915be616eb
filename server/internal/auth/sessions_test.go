package auth

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/events"
	"lotside/internal/testutil"
	"lotside/internal/testutil/seed"
)

func TestAuthenticateLoadsRoleAtEachLocation(t *testing.T) {
	fixture := newFixture(t)
	otherLocationID := seed.CreateLocation(t, fixture.resources.DB)
	seed.AddMembership(t, fixture.resources.DB, fixture.actor, otherLocationID, api.RoleInventory)

	actor, err := fixture.service.Authenticate(t.Context(), fixture.token)

	require.NoError(t, err)
	require.Equal(t, map[uuid.UUID]api.Role{fixture.locationID: "admin", otherLocationID: "inventory"}, actor.Roles)
}

func TestAuthenticateReturnsNoRolesAfterLastMembershipEnds(t *testing.T) {
	fixture := newFixture(t)
	fixture.executeSQL(t, "DELETE FROM memberships")

	actor, err := fixture.service.Authenticate(t.Context(), fixture.token)

	require.NoError(t, err)
	require.Empty(t, actor.Roles)
}

func TestSessionExpiresAfter14IdleDays(t *testing.T) {
	fixture := newFixture(t)

	fixture.executeSQL(t, "UPDATE sessions SET last_used_at = now() - interval '14 days 2 hours'")

	require.ErrorIs(t, fixture.tryToken(t, fixture.token), apperror.ErrUnauthorized)
}

func TestSessionInUseExpiresAfter90Days(t *testing.T) {
	fixture := newFixture(t)

	fixture.executeSQL(t, "UPDATE sessions SET created_at = now() - interval '90 days 2 hours'")

	require.ErrorIs(t, fixture.tryToken(t, fixture.token), apperror.ErrUnauthorized)
}

func TestUseRestartsIdleTimeout(t *testing.T) {
	fixture := newFixture(t)

	for range 2 {
		fixture.executeSQL(t, "UPDATE sessions SET last_used_at = last_used_at - interval '13 days'")

		require.NoError(t, fixture.tryToken(t, fixture.token))
	}
}

func TestSignOutRevokesOnlyItsOwnSession(t *testing.T) {
	fixture := newFixture(t)
	otherToken := fixture.signIn(t).Token

	require.NoError(t, fixture.service.SignOut(t.Context(), fixture.actor))

	require.ErrorIs(t, fixture.tryToken(t, fixture.token), apperror.ErrUnauthorized)
	require.NoError(t, fixture.tryToken(t, otherToken))
}

func TestSignOutPublishesAccessChanged(t *testing.T) {
	fixture := newFixture(t)
	listEvents := testutil.RecordEvents(fixture.resources.Events)

	require.NoError(t, fixture.service.SignOut(t.Context(), fixture.actor))

	require.Equal(t, []events.Event{{Type: events.AccessChanged, UserID: fixture.actor.UserID}}, listEvents())
}

func TestFactorChangesNeedRecentAuthentication(t *testing.T) {
	fixture := newFixture(t)
	fixture.expireRecentAuthentication(t)

	_, enrollmentErr := fixture.service.StartMFAEnrollment(t.Context(), fixture.actor)
	_, registrationErr := fixture.service.StartPasskeyRegistration(t.Context(), fixture.actor)

	require.ErrorIs(t, enrollmentErr, ErrReauthenticationRequired)
	require.ErrorIs(t, registrationErr, ErrReauthenticationRequired)
	require.ErrorIs(t, fixture.service.RemoveMFA(t.Context(), fixture.actor), ErrReauthenticationRequired)
	require.ErrorIs(t, fixture.service.DeletePasskey(t.Context(), fixture.actor, uuid.New()), ErrReauthenticationRequired)
}

func TestReauthenticateAllowsFactorChange(t *testing.T) {
	fixture := newFixture(t)
	fixture.expireRecentAuthentication(t)

	require.NoError(t, fixture.service.Reauthenticate(t.Context(), fixture.actor, seed.Password))

	require.NoError(t, fixture.service.RemoveMFA(t.Context(), fixture.actor))
}

func TestReauthenticateFailuresCountTowardLockout(t *testing.T) {
	fixture := newFixture(t)

	for range 5 {
		require.ErrorIs(t, fixture.service.Reauthenticate(t.Context(), fixture.actor, "incorrect-password"), ErrIncorrectPassword)
	}

	require.ErrorIs(t, fixture.service.Reauthenticate(t.Context(), fixture.actor, seed.Password), ErrAccountLocked)
}

func TestDeleteExpiredRecordsKeepsOnlyCurrentRows(t *testing.T) {
	fixture := newFixture(t)
	seed.CreateMember(t, fixture.resources.DB, fixture.locationID, api.RoleInventory)
	fixture.executeSQL(t, `CREATE VIEW expiries AS SELECT id, id::text::bytea AS hash,
		now() + CASE display_name WHEN 'Dealer Admin' THEN interval '1 hour' ELSE interval '-15 days' END AS expires_at FROM users`)
	fixture.executeSQL(t, "UPDATE sessions SET last_used_at = expires_at FROM expiries WHERE user_id = expiries.id")
	fixture.executeSQL(t, "INSERT INTO challenges SELECT id, 'mfa_sign_in', id, NULL, expires_at FROM expiries")
	fixture.executeSQL(t, "INSERT INTO password_resets SELECT id, hash, expires_at, now() FROM expiries")
	fixture.executeSQL(t, "INSERT INTO sign_in_attempts SELECT hash, 1, expires_at FROM expiries")

	require.NoError(t, fixture.service.DeleteExpiredRecords(t.Context()))

	require.NoError(t, fixture.tryToken(t, fixture.token))
	for _, table := range []string{"sessions", "challenges", "password_resets", "sign_in_attempts"} {
		require.Equal(t, 1, fixture.countRows(t, table), table)
	}
}
