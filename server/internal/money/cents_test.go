package money

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestParseDollarsIsExact(t *testing.T) {
	for text, expected := range map[string]Cents{"131072.01": 13107201, "0": 0, "19.900": 1990, "2.5e4": 2500000, "-0.07": -7} {
		t.Run(text, func(t *testing.T) {
			actual, err := ParseDollars(text)

			require.NoError(t, err)
			require.Equal(t, expected, actual)
		})
	}
}

func TestParseDollarsRejectsInvalidText(t *testing.T) {
	for text, expected := range map[string]error{
		"19.999": ErrTooManyDecimals, "1e999999999": ErrInvalid, "1e-99": ErrOutOfRange,
		"1e30": ErrOutOfRange, `"12"`: ErrInvalid,
	} {
		t.Run(text, func(t *testing.T) {
			_, err := ParseDollars(text)

			require.ErrorIs(t, err, expected)
		})
	}
}

func TestCentsEncodeAsDollars(t *testing.T) {
	actual, err := json.Marshal([]Cents{2500000, 13107201, 1990, 5, -7, 0, 999999999})

	require.NoError(t, err)
	require.Equal(t, "[25000,131072.01,19.9,0.05,-0.07,0,9999999.99]", string(actual))
}
