package inventory

import (
	"errors"
	"maps"
	"net/http"
	"strings"

	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/validation"
	"lotside/internal/vin"
)

// publishRequirement is something that a listing needs, with the words that name it to a user.
type publishRequirement struct {
	fieldName string
	label     string
	isMet     bool
}

// ValidateFields checks the rules that need no query, for a vehicle of the given status. Its 422
// names every invalid field.
func ValidateFields(fields api.VehicleFields, status api.VehicleStatus) error {
	fieldErrors := findPricingErrors(fields)
	if err := validation.ValidateStruct(fields); err != nil {
		refusal, isRefusal := errors.AsType[*apperror.Error](err)
		if !isRefusal {
			return err
		}
		maps.Copy(fieldErrors, refusal.Body.Fields)
	}
	if len(fieldErrors) > 0 {
		return validation.NewFieldsError(fieldErrors)
	}
	if status == api.VehicleStatusPublished {
		return checkStaysPublishable(fields, true)
	}
	return nil
}

// ValidateVIN checks a normalized VIN. A user may override the check digit, which vehicles from
// before 1981 or from abroad can lack.
func ValidateVIN(normalizedVIN string, checkDigitOverride bool) error {
	switch {
	case normalizedVIN == "":
		return apperror.Invalid("Enter the VIN.", apperror.Fields{"vin": "required"})
	case vin.Validate(normalizedVIN) != nil:
		return vin.ErrInvalid
	case !checkDigitOverride && !vin.HasValidCheckDigit(normalizedVIN):
		return apperror.Invalid("The VIN's check digit doesn't match. Look for a typo.", apperror.Fields{"vin": "check_digit"})
	default:
		return nil
	}
}

func findPricingErrors(fields api.VehicleFields) apperror.Fields {
	fieldErrors := apperror.Fields{}
	if fields.SpecialStart != nil && fields.SpecialEnd != nil && *fields.SpecialEnd < *fields.SpecialStart {
		fieldErrors["specialEnd"] = "before_start"
	}
	if fields.SpecialPrice == nil {
		return fieldErrors
	}
	if fields.ListPrice == nil {
		fieldErrors["listPrice"] = "required_for_special"
	} else if *fields.SpecialPrice >= *fields.ListPrice {
		fieldErrors["specialPrice"] = "not_below_list_price"
	}
	if len(fields.DisclaimerIDs) == 0 && trimText(fields.DisclaimerText) == nil {
		fieldErrors["disclaimerIds"] = "required_for_special"
	}
	return fieldErrors
}

// checkStockFields refuses to clear a field that every stored vehicle has.
func checkStockFields(fields api.VehicleFields) error {
	fieldErrors := apperror.Fields{}
	if fields.StockNumber == "" {
		fieldErrors["stockNumber"] = "required"
	}
	if fields.StockDate == "" {
		fieldErrors["stockDate"] = "required"
	}
	if fields.Condition == "" {
		fieldErrors["condition"] = "required"
	}
	if len(fieldErrors) > 0 {
		return validation.NewFieldsError(fieldErrors)
	}
	return nil
}

func checkPublishable(fields api.VehicleFields, hasPhoto bool) error {
	missingFields, labels := findMissingPublishFields(fields, hasPhoto)
	if len(missingFields) == 0 {
		return nil
	}
	message := "Add " + joinLabels(labels) + " before publishing."
	return apperror.New(http.StatusUnprocessableEntity, "not_publishable", message).WithFields(missingFields)
}

func checkStaysPublishable(fields api.VehicleFields, hasPhoto bool) error {
	missingFields, labels := findMissingPublishFields(fields, hasPhoto)
	if len(missingFields) == 0 {
		return nil
	}
	message := "A published vehicle needs " + joinLabels(labels) + ". Unpublish it first."
	return apperror.New(http.StatusUnprocessableEntity, "must_stay_publishable", message).WithFields(missingFields)
}

func findMissingPublishFields(fields api.VehicleFields, hasPhoto bool) (missingFields apperror.Fields, labels []string) {
	missingFields = apperror.Fields{}
	for _, requirement := range []publishRequirement{
		{"year", "the year", fields.Year != nil},
		{"make", "the make", fields.Make != nil},
		{"model", "the model", fields.Model != nil},
		{"mileage", "the mileage", fields.Mileage != nil},
		{"listPrice", "a list price", fields.ListPrice != nil},
		{"photos", "a photo", hasPhoto},
	} {
		if !requirement.isMet {
			missingFields[requirement.fieldName] = "required"
			labels = append(labels, requirement.label)
		}
	}
	return missingFields, labels
}

func joinLabels(labels []string) string {
	lastIndex := len(labels) - 1
	if lastIndex == 0 {
		return labels[0]
	}
	return strings.Join(labels[:lastIndex], ", ") + " and " + labels[lastIndex]
}
