package validation

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/calendar"
)

func getFields(t *testing.T, err error) apperror.Fields {
	t.Helper()
	var refusal *apperror.Error
	require.ErrorAs(t, err, &refusal)
	return refusal.Body.Fields
}

func TestValidateStructGivesCodeOfEachField(t *testing.T) {
	err := ValidateStruct(api.VehicleFields{
		Mileage: new(-5), Make: new(strings.Repeat("x", 201)), Condition: "mint", SpecialEnd: new(calendar.Date("2027-02-30")),
	})

	expected := apperror.Fields{"mileage": "out_of_range", "make": "too_long", "condition": "invalid", "specialEnd": "invalid"}
	require.Equal(t, expected, getFields(t, err))
}

func TestValidateStructTreatsBlankTextAsMissing(t *testing.T) {
	err := ValidateStruct(api.DisclaimerRequest{Title: "  ", Text: "Plus tax."})

	require.Equal(t, apperror.Fields{"title": "required"}, getFields(t, err))
}

func TestDecodeJSONNamesPriceWithThreeDecimals(t *testing.T) {
	err := DecodeJSON([]byte(`{"listPrice":19.999}`), &api.NewVehicle{})

	require.Equal(t, apperror.Fields{"listPrice": "too_many_decimals"}, getFields(t, err))
}

func TestDecodeJSONRejectsMalformedBody(t *testing.T) {
	for name, body := range map[string]string{
		"unknown field": `{"color":"red"}`,
		"NUL":           `{"make":"a\u0000"}`,
		"invalid UTF-8": "{\"make\":\"\xff\"}",
		"wrong type":    `{"mileage":"low"}`,
		"trailing data": `{} {}`,
		"truncated":     `{"make":`,
		"array":         `[]`,
	} {
		t.Run(name, func(t *testing.T) {
			require.ErrorIs(t, DecodeJSON([]byte(body), &api.VehicleFields{}), apperror.ErrMalformed)
		})
	}
}

func TestDecodeJSONKeepsTextThatSpellsNULEscape(t *testing.T) {
	var actual api.VehicleFields

	require.NoError(t, DecodeJSON([]byte(`{"make":"\\u0000"}`), &actual))

	require.Equal(t, `\u0000`, *actual.Make)
}
