package dealership

import (
	"testing"

	"github.com/stretchr/testify/require"

	"lotside/internal/api"
	"lotside/internal/money"
	"lotside/internal/testutil"
)

func buildFinanceDefaults() api.FinanceDefaults {
	return api.FinanceDefaults{TaxRatePct: 8.1875, FinanceSettings: api.FinanceSettings{
		AllowedTermsMonths: []int{48, 84}, DefaultTermMonths: 84, DefaultAPRPct: 6.99, DocFee: 227_50,
		TaxOnFees: true, RoundTo: "dollar", TradeTaxCredit: "capped", TradeTaxCreditCap: new(money.Cents(131_072_01)),
	}}
}

func (fixture fixture) updateFinanceDefaults(t *testing.T, defaults api.FinanceDefaults) api.FinanceDefaults {
	t.Helper()
	updated, err := fixture.service.UpdateFinanceDefaults(t.Context(), fixture.admin, fixture.locationID, defaults)
	require.NoError(t, err)
	return updated.FinanceDefaults
}

func TestFinanceDefaultsAreStoredExactly(t *testing.T) {
	require.Equal(t, buildFinanceDefaults(), newFixture(t).updateFinanceDefaults(t, buildFinanceDefaults()))
}

func TestTaxRateCanReturnToZero(t *testing.T) {
	fixture := newFixture(t)
	defaults := fixture.updateFinanceDefaults(t, buildFinanceDefaults())

	defaults.TaxRatePct = 0

	require.Zero(t, fixture.updateFinanceDefaults(t, defaults).TaxRatePct)
}

func TestNormalizeFinanceSettingsSortsTerms(t *testing.T) {
	actual := normalizeFinanceSettings(api.FinanceSettings{AllowedTermsMonths: []int{72, 36, 60}})

	require.Equal(t, []int{36, 60, 72}, actual.AllowedTermsMonths)
}

func TestValidateFinanceDefaultsNamesInvalidField(t *testing.T) {
	for expected, changeDefaults := range map[struct{ fieldName, code string }]func(*api.FinanceDefaults){
		{"defaultTermMonths", "invalid"}:       func(defaults *api.FinanceDefaults) { defaults.FinanceSettings.DefaultTermMonths = 60 },
		{"tradeTaxCreditCap", "required"}:      func(defaults *api.FinanceDefaults) { defaults.FinanceSettings.TradeTaxCreditCap = nil },
		{"defaultAprPct", "too_many_decimals"}: func(defaults *api.FinanceDefaults) { defaults.FinanceSettings.DefaultAPRPct = 6.99999 },
		{"taxRatePct", "too_many_decimals"}:    func(defaults *api.FinanceDefaults) { defaults.TaxRatePct = 8.18755 },
	} {
		defaults := buildFinanceDefaults()
		changeDefaults(&defaults)

		testutil.RequireFieldError(t, validateFinanceDefaults(defaults), expected.fieldName, expected.code)
	}
}
