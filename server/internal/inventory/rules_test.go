package inventory_test

import (
	"encoding/json"
	"math"
	"os"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"lotside/internal/api"
	"lotside/internal/calendar"
	"lotside/internal/database"
	"lotside/internal/inventory"
	"lotside/internal/money"
	"lotside/internal/testutil"
)

// ruleCases is the part of the file, shared with the app's tests, that this package implements.
type ruleCases struct {
	VINValidation []struct {
		Name, VIN     string
		ExpectedError string
	}
	PricingValidation []struct {
		Name           string
		Fields         api.VehicleFields
		ExpectedErrors map[string]string
	}
}

func loadRuleCases(t *testing.T) ruleCases {
	t.Helper()
	content, err := os.ReadFile("../../testdata/rule_cases.json")
	require.NoError(t, err)
	var cases ruleCases
	require.NoError(t, json.Unmarshal(content, &cases))
	require.NotEmpty(t, cases.VINValidation)
	require.NotEmpty(t, cases.PricingValidation)
	return cases
}

func getFieldErrors(t require.TestingT, err error) map[string]string {
	if err == nil {
		return map[string]string{}
	}
	return getRefusal(t, err).Fields
}

func TestValidateVINAgreesWithSharedCases(t *testing.T) {
	for _, testCase := range loadRuleCases(t).VINValidation {
		t.Run(testCase.Name, func(t *testing.T) {
			assert.Equal(t, testCase.ExpectedError, getFieldErrors(t, inventory.ValidateVIN(testCase.VIN, false))["vin"])
		})
	}
}

func TestCheckDigitOverrideDoesNotAdmitMalformedVIN(t *testing.T) {
	assert.Equal(t, map[string]string{"vin": "invalid"}, getFieldErrors(t, inventory.ValidateVIN("1HGCM82633A", true)))
}

func TestValidateFieldsAgreesWithSharedCases(t *testing.T) {
	for _, testCase := range loadRuleCases(t).PricingValidation {
		t.Run(testCase.Name, func(t *testing.T) {
			assert.Equal(t, testCase.ExpectedErrors, getFieldErrors(t, inventory.ValidateFields(testCase.Fields, api.VehicleStatusDraft)))
		})
	}
}

func TestNormalizeFieldsDropsRepeatedDisclaimerInOrder(t *testing.T) {
	first, second := uuid.New(), uuid.New()

	actual := inventory.NormalizeFields(api.VehicleFields{DisclaimerIDs: database.UUIDList{first, second, first}})

	assert.Equal(t, database.UUIDList{first, second}, actual.DisclaimerIDs)
}

const maxPriceCents = 10_000_000_00

func drawPrice(t *rapid.T, label string, minimum, maximum money.Cents) *money.Cents {
	return new(money.Cents(rapid.Int64Range(int64(minimum), int64(maximum)).Draw(t, label)))
}

// drawValidSpecial returns a special that lasts at least two days.
func drawValidSpecial(t *rapid.T) api.VehicleFields {
	listPrice := drawPrice(t, "listPrice", 1, maxPriceCents)
	start := time.Date(2020, time.January, rapid.IntRange(1, 5000).Draw(t, "startDay"), 0, 0, 0, 0, time.UTC)
	return api.VehicleFields{
		ListPrice:      listPrice,
		MSRP:           drawPrice(t, "msrp", 0, maxPriceCents),
		DealerCost:     drawPrice(t, "dealerCost", 0, maxPriceCents),
		SpecialPrice:   drawPrice(t, "specialPrice", 0, *listPrice-1),
		SpecialStart:   new(calendar.FromTime(start)),
		SpecialEnd:     new(calendar.FromTime(start.AddDate(0, 0, rapid.IntRange(1, 400).Draw(t, "dayCount")))),
		DisclaimerText: new("Plus tax."),
	}
}

func TestPricingProperties(t *testing.T) {
	for _, property := range []struct {
		name           string
		modifyFields   func(t *rapid.T, fields *api.VehicleFields)
		expectedErrors map[string]string
	}{
		{"every valid special is accepted", func(*rapid.T, *api.VehicleFields) {}, map[string]string{}},
		{
			"every specialPrice from listPrice up is rejected",
			func(t *rapid.T, fields *api.VehicleFields) {
				fields.SpecialPrice = drawPrice(t, "raisedPrice", *fields.ListPrice, maxPriceCents)
			},
			map[string]string{"specialPrice": "not_below_list_price"},
		},
		{
			"every listPrice above the maximum is rejected",
			func(t *rapid.T, fields *api.VehicleFields) {
				fields.ListPrice = drawPrice(t, "raisedPrice", maxPriceCents+1, math.MaxInt64)
			},
			map[string]string{"listPrice": "out_of_range"},
		},
		{
			"every reversed date range is rejected",
			func(_ *rapid.T, fields *api.VehicleFields) {
				fields.SpecialStart, fields.SpecialEnd = fields.SpecialEnd, fields.SpecialStart
			},
			map[string]string{"specialEnd": "before_start"},
		},
		{
			"every blank disclaimerText is rejected",
			func(t *rapid.T, fields *api.VehicleFields) {
				fields.DisclaimerText = new(rapid.StringMatching(`[\s\x{A0}]*`).Draw(t, "blankText"))
			},
			map[string]string{"disclaimerIds": "required_for_special"},
		},
	} {
		t.Run(property.name, func(t *testing.T) {
			testutil.CheckProperty(t, func(t *rapid.T) {
				fields := drawValidSpecial(t)
				property.modifyFields(t, &fields)

				require.Equal(t, property.expectedErrors, getFieldErrors(t, inventory.ValidateFields(fields, api.VehicleStatusDraft)))
			})
		})
	}
}
