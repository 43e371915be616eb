package importer

import (
	"testing"

	"github.com/stretchr/testify/require"

	"lotside/internal/api"
	"lotside/internal/database"
	"lotside/internal/money"
	"lotside/internal/testutil/seed"
)

func (fixture fixture) exportAs(t *testing.T, role api.Role) string {
	t.Helper()
	member := seed.CreateMember(t, fixture.resources.DB, fixture.locationID, role)
	content, err := fixture.service.ExportVehicles(t.Context(), member, fixture.locationID)
	require.NoError(t, err)
	return string(content)
}

func TestExportImportsBackUnchanged(t *testing.T) {
	fixture := newFixture(t)
	disclaimerID := seed.CreateDisclaimer(t, fixture.resources.DB, fixture.locationID, "Financing, tier 1", "With approved credit.")
	fixture.CreatePublished(t, fixture.admin, fixture.locationID, api.VehicleFields{
		StockNumber: "007", Make: new("TOYOTA"), Trim: new(`="XLE"`), Drivetrain: new("Four  Wheel Drive"), ExtColor: new("N/A"),
		ListPrice: new(money.Cents(24999_50)), MSRP: new(money.Cents(0)), SpecialPrice: new(money.Cents(24000_00)),
		DisclaimerIDs: database.UUIDList{disclaimerID}, Description: new("- 18\" wheels\r\n- Café\u00A0seats; \"mint\""),
	})

	actual := fixture.importLines(t, fixture.exportAs(t, api.RoleAdmin))

	require.Equal(t, 1, actual.UnchangedCount)
	require.Zero(t, actual.PhotoCount)
}

func TestExportHasCostForSalesManager(t *testing.T) {
	fixture := newFixture(t)
	fixture.importLines(t, "VIN,Cost", firstVIN+",18200")

	require.Contains(t, fixture.exportAs(t, api.RoleSalesManager), "18200.00")
}

func TestExportHasNoTraceOfCostForInventoryRole(t *testing.T) {
	fixture := newFixture(t)
	fixture.importLines(t, "VIN,Cost", firstVIN+",18200")

	actual := fixture.exportAs(t, api.RoleInventory)

	require.Contains(t, actual, firstVIN)
	require.NotRegexp(t, "18200|Cost", actual)
}
