package dealership

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/validation"
)

// maxRateDecimals admits sales tax rates in sixteenths of a percent, such as 8.1875.
const maxRateDecimals = 4

// UpdateFinanceDefaults replaces a location's tax rate and finance settings.
func (service *Service) UpdateFinanceDefaults(ctx context.Context, actor access.Actor, locationID uuid.UUID, defaults api.FinanceDefaults) (api.Location, error) {
	defaults.FinanceSettings = normalizeFinanceSettings(defaults.FinanceSettings)
	err := service.applyChange(ctx, actor, locationID, func(tx *gorm.DB) error {
		if err := validateFinanceDefaults(defaults); err != nil {
			return err
		}
		record := location{ID: locationID, TaxRatePct: defaults.TaxRatePct, FinanceSettings: defaults.FinanceSettings}
		return tx.Select("TaxRatePct", "FinanceSettings").Updates(&record).Error
	})
	if err != nil {
		return api.Location{}, fmt.Errorf("update finance defaults of location %s: %w", locationID, err)
	}
	return LoadLocation(ctx, service.db, locationID)
}

func normalizeFinanceSettings(settings api.FinanceSettings) api.FinanceSettings {
	settings.AllowedTermsMonths = slices.Sorted(slices.Values(settings.AllowedTermsMonths))
	if settings.TradeTaxCredit != api.TradeTaxCreditCapped {
		settings.TradeTaxCreditCap = nil
	}
	return settings
}

// validateFinanceDefaults checks the rules that binding tags cannot express.
func validateFinanceDefaults(defaults api.FinanceDefaults) error {
	settings := defaults.FinanceSettings
	fields := apperror.Fields{}
	if !slices.Contains(settings.AllowedTermsMonths, settings.DefaultTermMonths) {
		fields["defaultTermMonths"] = "invalid"
	}
	if settings.TradeTaxCredit == api.TradeTaxCreditCapped && settings.TradeTaxCreditCap == nil {
		fields["tradeTaxCreditCap"] = "required"
	}
	if hasTooManyDecimals(defaults.TaxRatePct) {
		fields["taxRatePct"] = "too_many_decimals"
	}
	if hasTooManyDecimals(settings.DefaultAPRPct) {
		fields["defaultAprPct"] = "too_many_decimals"
	}
	if len(fields) > 0 {
		return validation.NewFieldsError(fields)
	}
	return nil
}

func hasTooManyDecimals(rate float64) bool {
	return decimal.NewFromFloat(rate).Exponent() < -maxRateDecimals
}
