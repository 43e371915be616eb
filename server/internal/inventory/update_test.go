package inventory_test

import (
	"encoding/json"
	"fmt"
	"math"
	"strconv"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/inventory"
	"lotside/internal/testutil/seed"
	"lotside/internal/testutil/stock"
)

func TestUpdateVehicleStoresEveryField(t *testing.T) {
	fixture := newFixture(t)
	disclaimerID := seed.CreateDisclaimer(t, fixture.DB, fixture.locationID, "Fees", "Plus tax.")
	expected := fmt.Sprintf(`{
		"stockNumber": "P7", "stockDate": "2026-01-02", "condition": "certified", "year": 2020,
		"make": "Ford", "model": "F-150", "trim": "XLT", "body": "Truck", "engine": "V8",
		"drivetrain": "4WD", "transmission": "Automatic", "fuel": "Gasoline", "extColor": "Red",
		"intColor": "Gray", "mileage": 0, "listPrice": 30000, "msrp": 41000.5, "dealerCost": 26000,
		"specialPrice": 29000, "specialStart": "2026-02-01", "specialEnd": "2026-02-28",
		"disclaimerIds": [%q], "disclaimerText": "Ends soon.", "description": "One owner? $1 @lot",
		"internalNote": "Key 12"}`, disclaimerID)

	vehicle := fixture.UpdateVehicle(t, fixture.admin, fixture.createDraft(t, api.VehicleFields{}), expected)

	actual, err := json.Marshal(fixture.reloadVehicle(t, vehicle).VehicleFields)
	require.NoError(t, err)
	assert.JSONEq(t, expected, string(actual))
}

func TestUpdateVehicleKeepsOmittedFields(t *testing.T) {
	fixture := newFixture(t)
	vehicle := fixture.createDraft(t, api.VehicleFields{Make: new("Honda")})

	fixture.UpdateVehicle(t, fixture.admin, vehicle, `{"mileage": 1200}`)

	assert.Equal(t, new("Honda"), fixture.reloadVehicle(t, vehicle).Make)
}

func TestUpdateVehicleClearsFieldSetToNull(t *testing.T) {
	fixture := newFixture(t)
	vehicle := fixture.createDraft(t, api.VehicleFields{Mileage: new(1200)})

	fixture.UpdateVehicle(t, fixture.admin, vehicle, `{"mileage": null}`)

	assert.Nil(t, fixture.reloadVehicle(t, vehicle).Mileage)
}

func TestUpdateVehicleStampsNextVersion(t *testing.T) {
	fixture := newFixture(t)

	updated := fixture.UpdateVehicle(t, fixture.specialist, fixture.createDraft(t, api.VehicleFields{}), `{"mileage": 1}`)

	actual := fixture.reloadVehicle(t, updated)
	assert.Equal(t, 2, actual.Version)
	assert.Equal(t, int64(2), actual.ChangeSequence)
	assert.Equal(t, "Inventory Specialist", actual.UpdatedBy)
}

func TestUpdateVehicleWithEqualValuesChangesNothing(t *testing.T) {
	fixture := newFixture(t)
	vehicle := fixture.createDraft(t, api.VehicleFields{Make: new("Honda")})

	fixture.UpdateVehicle(t, fixture.specialist, vehicle, `{"make": " Honda ", "trim": "", "disclaimerIds": []}`)

	assertSameVehicle(t, vehicle, fixture.reloadVehicle(t, vehicle))
}

func TestUpdateVehicleRejectsInvalidValue(t *testing.T) {
	fixture := newFixture(t)
	vehicle := fixture.createDraft(t, api.VehicleFields{})

	for _, testCase := range []struct{ fieldName, valueJSON, expectedCode string }{
		{"mileage", `-5`, "out_of_range"},
		{"mileage", `1.5`, "invalid"},
		{"year", `1885`, "out_of_range"},
		{"listPrice", `10.001`, "too_many_decimals"},
		{"make", strconv.Quote(strings.Repeat("a", 201)), "too_long"},
		{"description", strconv.Quote(strings.Repeat("a", 10_001)), "too_long"},
		{"condition", `"mint"`, "invalid"},
		{"condition", `null`, "required"},
		{"stockNumber", `" "`, "required"},
		{"stockDate", `null`, "required"},
		{"specialEnd", `"2027-02-30"`, "invalid"},
	} {
		t.Run(testCase.fieldName+" "+testCase.expectedCode, func(t *testing.T) {
			err := fixture.tryUpdate(t, fixture.admin, vehicle, fmt.Sprintf(`{%q: %s}`, testCase.fieldName, testCase.valueJSON))

			assert.Equal(t, map[string]string{testCase.fieldName: testCase.expectedCode}, getRefusal(t, err).Fields)
		})
	}
}

func TestUpdateVehicleRejectsFieldThatIsNotEditable(t *testing.T) {
	fixture := newFixture(t)

	err := fixture.tryUpdate(t, fixture.admin, fixture.createDraft(t, api.VehicleFields{}), `{"status": "published"}`)

	require.ErrorIs(t, err, apperror.ErrMalformed)
}

func TestUpdateVehicleValidatesPatchTogetherWithStoredFields(t *testing.T) {
	fixture := newFixture(t)
	vehicle := fixture.UpdateVehicle(t, fixture.admin, fixture.createDraft(t, api.VehicleFields{}),
		`{"listPrice": 25000, "specialPrice": 24000, "disclaimerText": "Plus tax."}`)

	err := fixture.tryUpdate(t, fixture.admin, vehicle, `{"listPrice": 23000}`)

	assert.Equal(t, map[string]string{"specialPrice": "not_below_list_price"}, getRefusal(t, err).Fields)
}

func TestUpdateVehicleRejectsDisclaimerOfOtherLocation(t *testing.T) {
	fixture := newFixture(t)
	foreignID := seed.CreateDisclaimer(t, fixture.DB, fixture.addLocation(t).locationID, "Fees", "Plus tax.")

	err := fixture.tryUpdate(t, fixture.admin, fixture.createDraft(t, api.VehicleFields{}), fmt.Sprintf(`{"disclaimerIds": [%q]}`, foreignID))

	assert.Equal(t, map[string]string{"disclaimerIds": "unknown_disclaimer"}, getRefusal(t, err).Fields)
}

func TestUpdateVehicleRemovesLastDisclaimer(t *testing.T) {
	fixture := newFixture(t)
	disclaimerID := seed.CreateDisclaimer(t, fixture.DB, fixture.locationID, "Fees", "Plus tax.")
	vehicle := fixture.createDraft(t, api.VehicleFields{DisclaimerIDs: []uuid.UUID{disclaimerID}})

	fixture.UpdateVehicle(t, fixture.admin, vehicle, `{"disclaimerIds": []}`)

	assert.Empty(t, fixture.reloadVehicle(t, vehicle).DisclaimerIDs)
}

func TestUpdateVehicleRejectsStockNumberOfOtherVehicle(t *testing.T) {
	fixture := newFixture(t)
	fixture.createDraft(t, api.VehicleFields{StockNumber: "P100"})

	err := fixture.tryUpdate(t, fixture.admin, fixture.createDraft(t, api.VehicleFields{}), `{"stockNumber": "p100"}`)

	require.ErrorIs(t, err, inventory.ErrDuplicateStockNumber)
}

func TestUpdateVehicleChangesLetterCaseOfOwnStockNumber(t *testing.T) {
	fixture := newFixture(t)
	vehicle := fixture.createDraft(t, api.VehicleFields{StockNumber: "p100"})

	assert.Equal(t, "P100", fixture.UpdateVehicle(t, fixture.admin, vehicle, `{"stockNumber": "P100"}`).StockNumber)
}

func TestUpdateVehicleKeepsPublishedVehiclePublishable(t *testing.T) {
	fixture := newFixture(t)

	err := fixture.tryUpdate(t, fixture.admin, fixture.createPublished(t, api.VehicleFields{}), `{"make": " ", "listPrice": null}`)

	assert.Equal(t, api.Error{
		Code:    "must_stay_publishable",
		Message: "A published vehicle needs the make and a list price. Unpublish it first.",
		Fields:  map[string]string{"make": "required", "listPrice": "required"},
	}, getRefusal(t, err))
}

func TestVersionConflictNamesLastEditorOfEachFieldChangedSinceBaseVersion(t *testing.T) {
	fixture := newFixture(t)
	base := fixture.UpdateVehicle(t, fixture.admin, fixture.createDraft(t, api.VehicleFields{}), `{"year": 2020}`)
	newer := fixture.UpdateVehicle(t, fixture.admin, base, `{"make": "Ford", "mileage": 1}`)
	fixture.UpdateVehicle(t, fixture.specialist, newer, `{"mileage": 2}`)

	err := fixture.tryUpdate(t, fixture.admin, base, `{"mileage": 3}`)

	assert.Equal(t, &[]api.ChangedField{
		{FieldName: "make", UpdatedBy: "Dealer Admin"},
		{FieldName: "mileage", UpdatedBy: "Inventory Specialist"},
	}, getRefusal(t, err).ChangedFields)
}

func TestVersionConflictAfterStatusChangeHasNoChangedFields(t *testing.T) {
	fixture := newFixture(t)
	base := fixture.createPublished(t, api.VehicleFields{})
	fixture.ChangeStatus(t, fixture.specialist, base.ID, inventory.Unpublish)

	err := fixture.tryUpdate(t, fixture.admin, base, `{"mileage": 3}`)

	assert.Equal(t, &[]api.ChangedField{}, getRefusal(t, err).ChangedFields)
}

func TestUpdateVehicleRejectsBaseVersionAboveStoredVersion(t *testing.T) {
	fixture := newFixture(t)
	vehicle := fixture.createDraft(t, api.VehicleFields{})
	vehicle.Version = math.MaxInt

	require.ErrorIs(t, fixture.tryUpdate(t, fixture.admin, vehicle, `{"mileage": 3}`), inventory.ErrVersionConflict)
}

func TestConcurrentEditsOfOneVersionHaveOneWinner(t *testing.T) {
	fixture := newFixture(t)
	vehicle := fixture.createDraft(t, api.VehicleFields{})

	actual := stock.CountConcurrentOutcomes(32, func(index int) error {
		return fixture.tryUpdate(t, fixture.admin, vehicle, fmt.Sprintf(`{"mileage": %d}`, index))
	})

	assert.Equal(t, map[string]int{"ok": 1, "version_conflict": 31}, actual)
}
