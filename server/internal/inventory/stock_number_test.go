package inventory_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lotside/internal/api"
	"lotside/internal/testutil/stock"
)

func (fixture *fixture) suggestStockNumber(t *testing.T, condition api.Condition) string {
	t.Helper()
	suggestion, err := fixture.Inventory.SuggestStockNumber(t.Context(), fixture.specialist, fixture.locationID, condition)
	require.NoError(t, err)
	return suggestion.StockNumber
}

func TestSuggestStockNumberContinuesLocationNumbering(t *testing.T) {
	shared := newFixture(t)

	for _, testCase := range []struct {
		name     string
		existing []string
		expected string
	}{
		{"starts at 1001", nil, "1001"},
		{"keeps the prefix", []string{"P4711"}, "P4712"},
		{"keeps leading zeros", []string{"0099"}, "0100"},
		{"adds a digit on overflow", []string{"A99"}, "A100"},
		{"increments the last number", []string{"26-0007"}, "26-0008"},
		{"follows the highest counter of the series", []string{"p20", "P3"}, "P21"},
		{"follows the newest series", []string{"A900", "B1"}, "B2"},
		{"ignores a longer prefix", []string{"AB900", "A1"}, "A2"},
		{"drops a trade-in suffix", []string{"P100", "P100A"}, "P101"},
		{"skips a stock number with no digit", []string{"P100", "LOANER"}, "P101"},
		{"skips a counter above int64", []string{"P100", "P99999999999999999999"}, "P101"},
		{"treats punctuation in the prefix as text", []string{"Ax(9", `A.(\5`}, `A.(\6`},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			fixture := shared.addLocation(t)
			for _, stockNumber := range testCase.existing {
				fixture.createDraft(t, api.VehicleFields{StockNumber: stockNumber})
			}

			assert.Equal(t, testCase.expected, fixture.suggestStockNumber(t, ""))
		})
	}
}

func TestSuggestStockNumberNumbersCertifiedWithUsed(t *testing.T) {
	fixture := newFixture(t)
	fixture.createDraft(t, api.VehicleFields{StockNumber: "U500", Condition: api.ConditionUsed})
	fixture.createDraft(t, api.VehicleFields{StockNumber: "N100", Condition: api.ConditionNew})

	assert.Equal(t, "U501", fixture.suggestStockNumber(t, api.ConditionCertified))
}

func TestSuggestStockNumberForFirstNewVehicleContinuesUsedSeries(t *testing.T) {
	fixture := newFixture(t)
	fixture.createDraft(t, api.VehicleFields{StockNumber: "S500", Condition: api.ConditionUsed})

	assert.Equal(t, "S501", fixture.suggestStockNumber(t, api.ConditionNew))
}

func TestConcurrentCreatesGetConsecutiveStockNumbers(t *testing.T) {
	fixture := newFixture(t)

	outcomes := stock.CountConcurrentOutcomes(32, func(int) error {
		_, err := fixture.tryCreate(t, api.NewVehicle{VIN: stock.GenerateVIN()})
		return err
	})

	require.Equal(t, map[string]int{"ok": 32}, outcomes)
	assert.Equal(t, "1033", fixture.suggestStockNumber(t, ""))
}

func TestSuggestStockNumberIgnoresVehicleWithFutureStockDate(t *testing.T) {
	fixture := newFixture(t)
	fixture.createDraft(t, api.VehicleFields{StockNumber: "LOANER1", StockDate: "2199-12-20"})
	fixture.createDraft(t, api.VehicleFields{StockNumber: "U502"})

	assert.Equal(t, "U503", fixture.suggestStockNumber(t, ""))
}
