package team

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/events"
	"lotside/internal/testutil"
	"lotside/internal/testutil/seed"
)

func TestGetTeamListsOnlyMembersOfLocation(t *testing.T) {
	fixture := newFixture(t)
	fixture.createAdminOfOtherLocation(t)

	expected := api.Team{
		Members:     []api.Member{{UserID: fixture.admin.UserID, Email: seed.GetEmail(fixture.admin), DisplayName: "Dealer Admin", Role: "admin"}},
		Invitations: []api.Invitation{},
	}
	require.Equal(t, expected, fixture.getTeam(t))
}

func TestChangeRoleAffectsOnlyOneLocation(t *testing.T) {
	fixture := newFixture(t)
	member, otherLocationID := fixture.createAdminOfOtherLocation(t)
	seed.AddMembership(t, fixture.resources.DB, member, fixture.locationID, api.RoleInventory)

	require.NoError(t, fixture.service.ChangeRole(t.Context(), fixture.admin, fixture.locationID, member.UserID, api.RoleSalesManager))

	require.Equal(t, map[uuid.UUID]api.Role{fixture.locationID: "sales_manager", otherLocationID: "admin"}, fixture.loadRoles(t, member))
}

func TestRemoveMemberAffectsOnlyOneLocation(t *testing.T) {
	fixture := newFixture(t)
	member, otherLocationID := fixture.createAdminOfOtherLocation(t)
	seed.AddMembership(t, fixture.resources.DB, member, fixture.locationID, api.RoleInventory)

	require.NoError(t, fixture.service.RemoveMember(t.Context(), fixture.admin, fixture.locationID, member.UserID))

	require.Equal(t, map[uuid.UUID]api.Role{otherLocationID: "admin"}, fixture.loadRoles(t, member))
}

func TestChangeRoleCannotAddUserOfOtherLocation(t *testing.T) {
	fixture := newFixture(t)
	nonMember, _ := fixture.createAdminOfOtherLocation(t)

	err := fixture.service.ChangeRole(t.Context(), fixture.admin, fixture.locationID, nonMember.UserID, api.RoleInventory)

	require.ErrorIs(t, err, apperror.ErrNotFound)
}

func TestLastAdminCannotBeDemoted(t *testing.T) {
	fixture := newFixture(t)

	err := fixture.service.ChangeRole(t.Context(), fixture.admin, fixture.locationID, fixture.admin.UserID, api.RoleSalesManager)

	require.ErrorIs(t, err, ErrLastAdmin)
}

func TestLastEnabledAdminCannotBeRemoved(t *testing.T) {
	fixture := newFixture(t)
	require.NoError(t, fixture.service.auth.DisableUser(t.Context(), seed.GetEmail(fixture.createMember(t, api.RoleAdmin))))

	err := fixture.service.RemoveMember(t.Context(), fixture.admin, fixture.locationID, fixture.admin.UserID)

	require.ErrorIs(t, err, ErrLastAdmin)
}

func TestConcurrentRemovalsLeaveOneAdmin(t *testing.T) {
	fixture := newFixture(t)
	admins := []access.Actor{fixture.admin}
	for range 7 {
		admins = append(admins, fixture.createMember(t, api.RoleAdmin))
	}

	testutil.RunConcurrently(len(admins), func(index int) error {
		return fixture.service.RemoveMember(t.Context(), admins[index], fixture.locationID, admins[index].UserID)
	})

	require.Len(t, fixture.getTeam(t).Members, 1)
}

func TestAddMembershipNotifiesUserAtEachOfTheirLocations(t *testing.T) {
	fixture := newFixture(t)
	user, otherLocationID := fixture.createAdminOfOtherLocation(t)
	listEvents := testutil.RecordEvents(fixture.resources.Events)

	require.NoError(t, fixture.service.AddMembership(t.Context(), seed.GetEmail(user), fixture.locationID, api.RoleInventory))

	expected := []events.Event{
		{Type: events.AccessChanged, UserID: user.UserID},
		{Type: events.LocationUpdated, LocationID: otherLocationID},
		{Type: events.LocationUpdated, LocationID: fixture.locationID},
	}
	require.Equal(t, expected, listEvents())
}

func TestAddMembershipReplacesExistingRole(t *testing.T) {
	fixture := newFixture(t)
	member := fixture.createMember(t, api.RoleInventory)

	require.NoError(t, fixture.service.AddMembership(t.Context(), seed.GetEmail(member), fixture.locationID, api.RoleAdmin))

	require.Equal(t, api.RoleAdmin, fixture.loadRoles(t, member)[fixture.locationID])
}

func TestAddMembershipRefusesUnknownLocation(t *testing.T) {
	fixture := newFixture(t)

	err := fixture.service.AddMembership(t.Context(), seed.GetEmail(fixture.admin), uuid.New(), api.RoleAdmin)

	require.ErrorIs(t, err, apperror.ErrNotFound)
}
