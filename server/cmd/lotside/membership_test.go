package main

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/testutil/seed"
)

func TestMembershipAddPutsUserOnTeam(t *testing.T) {
	app := newApplication(t)
	locationID := seed.CreateLocation(t, app.DB)
	runCommand(t, "user", "create", "--email=user@example.com", "--display-name=User")

	runCommand(t, "membership", "add", "--email=User@Example.com", "--location-id="+locationID.String(), "--role=sales_manager")

	team, err := app.Team.GetTeam(t.Context(), access.NewOperator(locationID), locationID)
	require.NoError(t, err)
	require.Equal(t, api.RoleSalesManager, team.Members[0].Role)
}

func TestMembershipAddNamesValidRoles(t *testing.T) {
	newApplication(t)

	_, err := tryCommand(t, "", "membership", "add", "--email=user@example.com", "--location-id="+uuid.NewString(), "--role=owner")

	require.EqualError(t, err, `role "owner" is not inventory, sales_manager or admin`)
}

func TestMembershipAddNamesMalformedLocationID(t *testing.T) {
	_, err := tryCommand(t, "", "membership", "add", "--email=user@example.com", "--location-id=Austin", "--role=admin")

	require.ErrorContains(t, err, `invalid argument "Austin" for "--location-id" flag`)
}
