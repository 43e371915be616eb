package team

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/auth"
	"lotside/internal/testutil"
	"lotside/internal/testutil/seed"
)

const inviteeEmail = "invitee@example.com"

func (fixture fixture) tryInvitation(t *testing.T, email string) (api.Invitation, error) {
	request := api.InvitationRequest{Email: email, Role: api.RoleSalesManager}
	return fixture.service.CreateInvitation(t.Context(), fixture.admin, fixture.locationID, request)
}

func (fixture fixture) inviteAddress(t *testing.T, email string) (invitationID uuid.UUID, token string) {
	t.Helper()
	testutil.RunJobs(t, fixture.resources)
	created, err := fixture.tryInvitation(t, email)
	require.NoError(t, err)
	return created.ID, fixture.smtp.WaitForLinkToken(t)
}

func (fixture fixture) tryAcceptance(t *testing.T, token string) error {
	return fixture.service.AcceptInvitation(t.Context(), api.AccountForm{Token: token, DisplayName: "Invitee", Password: "invitee-password"})
}

func (fixture fixture) trySignIn(t *testing.T, email, password string) error {
	_, err := fixture.service.auth.SignInWithPassword(t.Context(), api.PasswordSignInRequest{Email: email, Password: password})
	return err
}

func (fixture fixture) ageInvitationsBySevenDays(t *testing.T) {
	t.Helper()
	require.NoError(t, fixture.resources.DB.Exec("UPDATE invitations SET created_at = created_at - interval '168 hours'").Error)
}

func TestInvitationMailNamesInviterLocationAndRole(t *testing.T) {
	fixture := newFixture(t)
	testutil.RunJobs(t, fixture.resources)

	_, err := fixture.tryInvitation(t, " Invitee@Example.com ")

	require.NoError(t, err)
	message := fixture.smtp.WaitForMessage(t)
	require.Equal(t, []string{"invitee@example.com"}, message.Recipients)
	require.Contains(t, message.Text, "Dealer Admin invited you to Example Motors on Lotside as a sales manager.")
}

func TestAcceptanceCreatesAccountThatCanSignIn(t *testing.T) {
	fixture := newFixture(t)
	_, token := fixture.inviteAddress(t, inviteeEmail)

	require.NoError(t, fixture.tryAcceptance(t, token))

	require.NoError(t, fixture.trySignIn(t, inviteeEmail, "invitee-password"))
}

func TestAcceptanceCompletesAccountWithNoPassword(t *testing.T) {
	fixture := newFixture(t)
	_, token := fixture.inviteAddress(t, inviteeEmail)
	_, err := fixture.service.auth.CreateUser(t.Context(), inviteeEmail, "Invitee", nil)
	require.NoError(t, err)
	passwordToken := fixture.smtp.WaitForLinkToken(t)

	require.NoError(t, fixture.tryAcceptance(t, token))

	require.NoError(t, fixture.trySignIn(t, inviteeEmail, "invitee-password"))
	require.ErrorIs(t, fixture.service.auth.ResetPassword(t.Context(), passwordToken, "other-password"), auth.ErrLinkExpired)
}

func TestExistingUserJoinsOnlyOnAcceptance(t *testing.T) {
	fixture := newFixture(t)
	user, _ := fixture.createAdminOfOtherLocation(t)
	_, token := fixture.inviteAddress(t, seed.GetEmail(user))
	require.NotContains(t, fixture.loadRoles(t, user), fixture.locationID)

	require.NoError(t, fixture.service.AcceptInvitation(t.Context(), api.AccountForm{Token: token}))

	require.Equal(t, api.RoleSalesManager, fixture.loadRoles(t, user)[fixture.locationID])
}

func TestAcceptanceCannotChangeExistingPassword(t *testing.T) {
	fixture := newFixture(t)
	user, _ := fixture.createAdminOfOtherLocation(t)
	_, token := fixture.inviteAddress(t, seed.GetEmail(user))

	require.NoError(t, fixture.tryAcceptance(t, token))

	require.NoError(t, fixture.trySignIn(t, seed.GetEmail(user), seed.Password))
}

func TestDisabledUserCannotAccept(t *testing.T) {
	fixture := newFixture(t)
	user, _ := fixture.createAdminOfOtherLocation(t)
	_, token := fixture.inviteAddress(t, seed.GetEmail(user))

	require.NoError(t, fixture.service.auth.DisableUser(t.Context(), seed.GetEmail(user)))

	require.ErrorIs(t, fixture.tryAcceptance(t, token), auth.ErrAccountDisabled)
}

func TestInvitationLinkWorksOnce(t *testing.T) {
	fixture := newFixture(t)
	_, token := fixture.inviteAddress(t, inviteeEmail)

	failures := testutil.RunConcurrently(8, func(int) error { return fixture.tryAcceptance(t, token) })

	require.Len(t, failures, 7)
	require.ErrorIs(t, failures[0], auth.ErrLinkExpired)
}

func TestInvitationLinkExpiresAfterSevenDays(t *testing.T) {
	fixture := newFixture(t)
	_, token := fixture.inviteAddress(t, inviteeEmail)

	fixture.ageInvitationsBySevenDays(t)

	require.ErrorIs(t, fixture.tryAcceptance(t, token), auth.ErrLinkExpired)
}

func TestGetTeamMarksExpiredInvitationUntilItIsResent(t *testing.T) {
	fixture := newFixture(t)
	invitationID, _ := fixture.inviteAddress(t, inviteeEmail)
	fixture.ageInvitationsBySevenDays(t)
	require.True(t, fixture.getTeam(t).Invitations[0].IsExpired)

	require.NoError(t, fixture.service.ResendInvitation(t.Context(), fixture.admin, fixture.locationID, invitationID))

	require.False(t, fixture.getTeam(t).Invitations[0].IsExpired)
}

func TestAdminCanResendInvitationOfRemovedAdmin(t *testing.T) {
	fixture := newFixture(t)
	invitationID, _ := fixture.inviteAddress(t, inviteeEmail)
	otherAdmin := fixture.createMember(t, api.RoleAdmin)
	require.NoError(t, fixture.service.RemoveMember(t.Context(), otherAdmin, fixture.locationID, fixture.admin.UserID))

	require.NoError(t, fixture.service.ResendInvitation(t.Context(), otherAdmin, fixture.locationID, invitationID))

	require.NoError(t, fixture.tryAcceptance(t, fixture.smtp.WaitForLinkToken(t)))
}

func TestDeleteExpiredTokensClearsTokenOfExpiredLink(t *testing.T) {
	fixture := newFixture(t)
	fixture.inviteAddress(t, inviteeEmail)
	fixture.ageInvitationsBySevenDays(t)

	require.NoError(t, fixture.service.DeleteExpiredTokens(t.Context()))

	require.NoError(t, fixture.resources.DB.Take(&invitation{}, "token_hash IS NULL").Error)
}

func TestDeleteExpiredTokensKeepsCurrentLink(t *testing.T) {
	fixture := newFixture(t)
	_, token := fixture.inviteAddress(t, inviteeEmail)

	require.NoError(t, fixture.service.DeleteExpiredTokens(t.Context()))

	require.NoError(t, fixture.tryAcceptance(t, token))
}

func TestResendReplacesLink(t *testing.T) {
	fixture := newFixture(t)
	invitationID, earlierToken := fixture.inviteAddress(t, inviteeEmail)

	require.NoError(t, fixture.service.ResendInvitation(t.Context(), fixture.admin, fixture.locationID, invitationID))

	newToken := fixture.smtp.WaitForLinkToken(t)
	require.ErrorIs(t, fixture.tryAcceptance(t, earlierToken), auth.ErrLinkExpired)
	require.NoError(t, fixture.tryAcceptance(t, newToken))
}

func TestWithdrawnInvitationCannotBeAccepted(t *testing.T) {
	fixture := newFixture(t)
	invitationID, token := fixture.inviteAddress(t, inviteeEmail)

	require.NoError(t, fixture.service.DeleteInvitation(t.Context(), fixture.admin, fixture.locationID, invitationID))

	require.ErrorIs(t, fixture.tryAcceptance(t, token), auth.ErrLinkExpired)
}

func TestAdminCannotReachInvitationThroughOwnLocation(t *testing.T) {
	fixture := newFixture(t)
	invitationID, _ := fixture.inviteAddress(t, inviteeEmail)
	otherAdmin, otherLocationID := fixture.createAdminOfOtherLocation(t)

	require.ErrorIs(t, fixture.service.ResendInvitation(t.Context(), otherAdmin, otherLocationID, invitationID), apperror.ErrNotFound)
	require.ErrorIs(t, fixture.service.DeleteInvitation(t.Context(), otherAdmin, otherLocationID, invitationID), apperror.ErrNotFound)
}

func TestMemberCannotBeInvited(t *testing.T) {
	fixture := newFixture(t)

	_, err := fixture.tryInvitation(t, seed.GetEmail(fixture.admin))

	require.ErrorIs(t, err, ErrAlreadyMember)
}

func TestAddressCannotBeInvitedTwice(t *testing.T) {
	fixture := newFixture(t)
	fixture.inviteAddress(t, inviteeEmail)

	_, err := fixture.tryInvitation(t, "INVITEE@example.com")

	require.ErrorIs(t, err, ErrAlreadyInvited)
}

func TestInvitationExpiresWhenInviterIsNoLongerAdmin(t *testing.T) {
	for name, statement := range map[string]string{
		"removed":  "DELETE FROM memberships",
		"demoted":  "UPDATE memberships SET role = 'sales_manager'",
		"disabled": "UPDATE users SET is_disabled = true",
	} {
		t.Run(name, func(t *testing.T) {
			fixture := newFixture(t)
			_, token := fixture.inviteAddress(t, inviteeEmail)

			require.NoError(t, fixture.resources.DB.Exec(statement).Error)

			require.ErrorIs(t, fixture.tryAcceptance(t, token), auth.ErrLinkExpired)
		})
	}
}

func TestRemovedMemberCannotRejoinWithUnusedInvitation(t *testing.T) {
	fixture := newFixture(t)
	user, _ := fixture.createAdminOfOtherLocation(t)
	_, token := fixture.inviteAddress(t, seed.GetEmail(user))
	require.NoError(t, fixture.service.AddMembership(t.Context(), seed.GetEmail(user), fixture.locationID, api.RoleInventory))

	require.NoError(t, fixture.service.RemoveMember(t.Context(), fixture.admin, fixture.locationID, user.UserID))

	require.ErrorIs(t, fixture.tryAcceptance(t, token), auth.ErrLinkExpired)
}
