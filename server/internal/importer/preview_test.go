package importer

import (
	"testing"

	"github.com/stretchr/testify/require"

	"lotside/internal/api"
	"lotside/internal/money"
	"lotside/internal/testutil/vindata"
)

func listActions(preview api.ImportPreview) []api.ImportAction {
	var actions []api.ImportAction
	for _, row := range preview.Rows {
		actions = append(actions, row.Action)
	}
	return actions
}

func TestPreviewGivesEachRowsActionInFileOrder(t *testing.T) {
	fixture := newFixture(t)
	fixture.importLines(t, "VIN,Miles", firstVIN+",10", secondVIN+",20")

	actual := fixture.previewLines(t, "VIN,Miles,Stock", firstVIN+",10", secondVIN+",21", vindata.TouringVIN+",30,A1", "TOTAL,61")

	require.Equal(t, []api.ImportAction{"unchanged", "update", "create", "error"}, listActions(actual))
}

func TestPreviewStoresNothing(t *testing.T) {
	fixture := newFixture(t)

	fixture.previewLines(t, "VIN", firstVIN)

	require.Empty(t, fixture.listVehicles(t))
}

func TestPreviewNamesChangedFields(t *testing.T) {
	fixture := newFixture(t)
	fixture.importLines(t, "VIN,Miles,Price", firstVIN+",10,5000")

	actual := fixture.previewLines(t, "VIN,Miles,Price", firstVIN+",10,4500")

	require.Equal(t, []string{"listPrice"}, actual.Rows[0].ChangedFieldNames)
}

func TestPreviewNamesRowAndColumnOfBrokenRule(t *testing.T) {
	actual := newFixture(t).previewLines(t, "VIN,Model Year", firstVIN+",21")

	require.Equal(t, []api.ImportError{
		{RowNumber: 2, Column: new("Model Year"), Code: "out_of_range", Message: "This value is too small or too large."},
	}, actual.Rows[0].Errors)
}

func TestPreviewChecksPriceAgainstStoredSpecial(t *testing.T) {
	fixture := newFixture(t)
	vehicle := fixture.CreateDraft(t, fixture.admin, fixture.locationID, api.VehicleFields{
		ListPrice: new(money.Cents(25000_00)), SpecialPrice: new(money.Cents(24000_00)), DisclaimerText: new("Plus tax."),
	})

	actual := fixture.previewLines(t, "VIN,Price", vehicle.VIN+",23000")

	require.Equal(t, "not_below_list_price", actual.Rows[0].Errors[0].Code)
}

func TestPreviewPredictsStockNumberConflicts(t *testing.T) {
	fixture := newFixture(t)
	fixture.importLines(t, "VIN,Stock", firstVIN+",A1")
	for _, testCase := range []struct {
		name, rows string
		expected   []api.ImportAction
	}{
		{"a stored vehicle's number", secondVIN + ",a1", []api.ImportAction{"error"}},
		{"an earlier row's number", secondVIN + ",B1\n" + vindata.TouringVIN + ",b1", []api.ImportAction{"create", "error"}},
		{"a number that an earlier row releases", firstVIN + ",B1\n" + secondVIN + ",A1", []api.ImportAction{"update", "create"}},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			require.Equal(t, testCase.expected, listActions(fixture.previewLines(t, "VIN,Stock", testCase.rows)))
		})
	}
}

func TestPreviewSaysThatMissingConditionIsUsed(t *testing.T) {
	actual := newFixture(t).previewLines(t, "VIN,Price", firstVIN+",5000")

	require.Equal(t, []string{"Vehicles with no condition in the file (1) are added as Used."}, actual.Notices)
}

func TestRemoveModelWordsDropsRepeatedWeightClass(t *testing.T) {
	require.Equal(t, new("LT"), removeModelWords(new("2500 LT"), new("Silverado 2500HD")))
}
