package inventory_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/inventory"
	"lotside/internal/money"
)

func TestListVehiclesSearch(t *testing.T) {
	fixture := newFixture(t)
	_, err := fixture.tryCreate(t, api.NewVehicle{VIN: "1M8GDM9AXKP042788", VehicleFields: api.VehicleFields{
		StockNumber: "T-1", Year: new(2019), Make: new("Ford"), Model: new("F-150"), Trim: new("XLT"),
	}})
	require.NoError(t, err)
	fixture.createDraft(t, api.VehicleFields{StockNumber: "T_2", Make: new("Ford"), Model: new("Escape")})
	fixture.createDraft(t, api.VehicleFields{StockNumber: `T%3\`, Make: new("Citroën")})
	fixture.addLocation(t).createDraft(t, api.VehicleFields{Make: new("Ford")})

	for _, testCase := range []struct {
		name, query string
		expected    []string
	}{
		{"ignores letter case", "FORD", []string{"T_2", "T-1"}},
		{"needs every word in any order", " xlt  2019 ford ", []string{"T-1"}},
		{"finds part of a VIN", "p042788", []string{"T-1"}},
		{"ignores a hyphen in the vehicle", "f150", []string{"T-1"}},
		{"ignores a hyphen in the query", "es-cape", []string{"T_2"}},
		{"finds a non-ASCII letter", "citroën", []string{`T%3\`}},
		{"treats percent as text", "%", []string{`T%3\`}},
		{"treats underscore as text", "_", []string{"T_2"}},
		{"treats backslash as text", `\`, []string{`T%3\`}},
		{"does not match across fields", "fordescape", []string{}},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, listStockNumbers(fixture.listVehicles(t, api.ListVehiclesParams{Q: testCase.query})))
		})
	}
}

func TestListVehiclesFiltersByStatus(t *testing.T) {
	fixture := newFixture(t)
	fixture.createDraft(t, api.VehicleFields{StockNumber: "A1"})
	fixture.createPublished(t, api.VehicleFields{StockNumber: "A2"})

	actual := fixture.listVehicles(t, api.ListVehiclesParams{Status: "published,sold"})

	assert.Equal(t, []string{"A2"}, listStockNumbers(actual))
}

func TestListVehiclesRejectsUnknownStatus(t *testing.T) {
	fixture := newFixture(t)

	_, err := fixture.Inventory.ListVehicles(t.Context(), fixture.admin, fixture.locationID, api.ListVehiclesParams{Status: "leased"})

	assert.Equal(t, map[string]string{"status": "invalid"}, getRefusal(t, err).Fields)
}

func TestListVehiclesPagesThroughEachSortOrder(t *testing.T) {
	fixture := newFixture(t)
	fixture.createDraft(t, api.VehicleFields{StockNumber: "A", StockDate: "2026-01-02", ListPrice: new(money.Cents(200))})
	fixture.createDraft(t, api.VehicleFields{StockNumber: "B", StockDate: "2026-01-03", Mileage: new(5)})
	fixture.createDraft(t, api.VehicleFields{StockNumber: "C", StockDate: "2026-01-02", ListPrice: new(money.Cents(100))})
	fixture.createDraft(t, api.VehicleFields{StockNumber: "D", StockDate: "2026-01-01", Mileage: new(0)})

	for sort, expected := range map[api.VehicleSort][]string{
		api.VehicleSortNewest:  {"B", "C", "A", "D"},
		api.VehicleSortOldest:  {"D", "A", "C", "B"},
		api.VehicleSortPrice:   {"C", "A", "B", "D"},
		api.VehicleSortMileage: {"D", "B", "A", "C"},
	} {
		t.Run(string(sort), func(t *testing.T) {
			page := fixture.listVehicles(t, api.ListVehiclesParams{Sort: &sort, Limit: new(1)})
			actual := listStockNumbers(page)
			for page.NextCursor != nil && len(actual) <= len(expected) {
				page = fixture.listVehicles(t, api.ListVehiclesParams{Sort: &sort, Limit: new(1), Cursor: *page.NextCursor})
				actual = append(actual, listStockNumbers(page)...)
			}

			assert.Equal(t, expected, actual)
		})
	}
}

func TestListVehiclesCursorIsUnaffectedByNewVehicle(t *testing.T) {
	fixture := newFixture(t)
	fixture.createInBatch(t, "A1", "A2")
	firstPage := fixture.listVehicles(t, api.ListVehiclesParams{Limit: new(1)})
	fixture.createDraft(t, api.VehicleFields{})

	actual := fixture.listVehicles(t, api.ListVehiclesParams{Cursor: *firstPage.NextCursor})

	assert.Equal(t, []string{"A1"}, listStockNumbers(actual))
}

func TestListVehiclesReturns50ByDefault(t *testing.T) {
	fixture := newFixture(t)
	fixture.createInBatch(t, make([]string, 51)...)

	assert.Len(t, fixture.listVehicles(t, api.ListVehiclesParams{}).Items, 50)
}

func TestListVehiclesRejectsMalformedCursor(t *testing.T) {
	fixture := newFixture(t)

	for name, cursor := range map[string]string{"not base64": "%%%", "not JSON": "YWJj", "no sort keys": "e30"} {
		t.Run(name, func(t *testing.T) {
			_, err := fixture.Inventory.ListVehicles(t.Context(), fixture.admin, fixture.locationID, api.ListVehiclesParams{Cursor: cursor})

			require.ErrorIs(t, err, apperror.ErrMalformed)
		})
	}
}

func (fixture *fixture) listChanges(t *testing.T, params api.ListVehicleChangesParams) api.VehiclePage {
	t.Helper()
	page, err := fixture.Inventory.ListChanges(t.Context(), fixture.admin, fixture.locationID, params)
	require.NoError(t, err)
	return page
}

func TestListChangesReturnsLaterChangesOfEveryKindInOrder(t *testing.T) {
	fixture := newFixture(t)
	first := fixture.createDraft(t, api.VehicleFields{StockNumber: "A1"})
	second := fixture.createDraft(t, api.VehicleFields{StockNumber: "A2"})
	fixture.createDraft(t, api.VehicleFields{StockNumber: "A3"})
	fixture.AddPhoto(t, fixture.admin, second.ID)
	fixture.ChangeStatus(t, fixture.admin, first.ID, inventory.Archive)

	actual := fixture.listChanges(t, api.ListVehicleChangesParams{AfterSequence: 3})

	assert.Equal(t, []string{"A2", "A1"}, listStockNumbers(actual))
	assert.Equal(t, int64(5), actual.ChangeSequence)
}

func TestListChangesRepeatsVehicleThatChangesBetweenPages(t *testing.T) {
	fixture := newFixture(t)
	fixture.createInBatch(t, "A1", "A2")
	firstPage := fixture.listChanges(t, api.ListVehicleChangesParams{Limit: new(1)})
	fixture.UpdateVehicle(t, fixture.admin, firstPage.Items[0], `{"mileage": 1}`)

	actual := fixture.listChanges(t, api.ListVehicleChangesParams{Cursor: *firstPage.NextCursor})

	assert.Equal(t, []string{"A2", "A1"}, listStockNumbers(actual))
}
