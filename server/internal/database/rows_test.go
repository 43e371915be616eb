package database_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"lotside/internal/api"
	"lotside/internal/database"
	"lotside/internal/testutil"
	"lotside/internal/testutil/seed"
	"lotside/internal/testutil/stock"
)

func TestFindRowsReturnsSameVehiclesAsFind(t *testing.T) {
	resources := testutil.NewResources(t)
	locationID := seed.CreateLocation(t, resources.DB)
	admin := seed.CreateMember(t, resources.DB, locationID, api.RoleAdmin)
	fixture := stock.NewFixture(t, resources)
	fixture.CreatePublished(t, admin, locationID, api.VehicleFields{})
	fixture.CreateDraft(t, admin, locationID, api.VehicleFields{Make: new("Ford"), Mileage: new(0)})
	var expected []api.Vehicle
	require.NoError(t, resources.DB.Order("created_at").Find(&expected).Error)

	actual, err := database.FindRows[api.Vehicle](resources.DB.Order("created_at"), 10)

	require.NoError(t, err)
	require.Len(t, actual, 2)
	require.Equal(t, expected, actual)
}
