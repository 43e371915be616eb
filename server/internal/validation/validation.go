// Package validation decodes JSON input and checks the binding tags that openapi.yaml declares.
package validation

import (
	"errors"
	"maps"
	"reflect"
	"slices"
	"strings"

	"github.com/go-playground/validator/v10"
	"github.com/go-playground/validator/v10/non-standard/validators"

	"lotside/internal/apperror"
	"lotside/internal/calendar"
)

var structValidator = newStructValidator()

// ValidateStruct returns a 422 that names each field of value that breaks its binding tag.
func ValidateStruct(value any) error {
	err := structValidator.Struct(value)
	failures, ok := errors.AsType[validator.ValidationErrors](err)
	if !ok {
		return err
	}
	fields := apperror.Fields{}
	for _, failure := range failures {
		fieldName, _, _ := strings.Cut(failure.Field(), "[")
		fields[fieldName] = getErrorCode(failure)
	}
	return NewFieldsError(fields)
}

// NewFieldsError returns a 422 whose message lists the names of fields.
func NewFieldsError(fields apperror.Fields) error {
	fieldNames := slices.Sorted(maps.Keys(fields))
	return apperror.Invalid("Check these fields: "+strings.Join(fieldNames, ", ")+".", fields)
}

func getErrorCode(failure validator.FieldError) string {
	switch tag := failure.Tag(); {
	case tag == "required" || tag == "notblank":
		return "required"
	case tag == "max" && failure.Kind() == reflect.String:
		return "too_long"
	case tag == "min" || tag == "max":
		return "out_of_range"
	case tag == "unique":
		return "duplicate"
	default:
		return "invalid"
	}
}

func newStructValidator() *validator.Validate {
	instance := validator.New(validator.WithRequiredStructEnabled())
	instance.SetTagName("binding")
	instance.RegisterTagNameFunc(GetJSONName)
	err := errors.Join(
		instance.RegisterValidation("notblank", validators.NotBlank),
		instance.RegisterValidation("enum", isEnumMember),
		instance.RegisterValidation("date", isValidDate),
	)
	if err != nil {
		panic(err)
	}
	return instance
}

// GetJSONName returns the name in field's json tag.
func GetJSONName(field reflect.StructField) string {
	name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
	return name
}

// isEnumMember calls the Valid method that oapi-codegen generates for each enum.
func isEnumMember(level validator.FieldLevel) bool {
	enum, ok := reflect.TypeAssert[interface{ Valid() bool }](level.Field())
	return ok && enum.Valid()
}

func isValidDate(level validator.FieldLevel) bool {
	return calendar.Date(level.Field().String()).IsValid()
}
