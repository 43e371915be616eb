package vin

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/require"
)

type ruleCases struct {
	VINNormalization []struct{ Name, Text, ExpectedVIN string }
	VINValidation    []struct{ Name, VIN, ExpectedError string }
}

func loadRuleCases(t *testing.T) ruleCases {
	t.Helper()
	content, err := os.ReadFile("../../testdata/rule_cases.json")
	require.NoError(t, err)
	var cases ruleCases
	require.NoError(t, json.Unmarshal(content, &cases))
	require.NotEmpty(t, cases.VINNormalization)
	require.NotEmpty(t, cases.VINValidation)
	return cases
}

func TestNormalizeMatchesSharedCases(t *testing.T) {
	for _, testCase := range loadRuleCases(t).VINNormalization {
		t.Run(testCase.Name, func(t *testing.T) {
			require.Equal(t, testCase.ExpectedVIN, Normalize(testCase.Text))
		})
	}
}

func TestValidateMatchesSharedCases(t *testing.T) {
	for _, testCase := range loadRuleCases(t).VINValidation {
		t.Run(testCase.Name, func(t *testing.T) {
			expected := map[string]error{"required": ErrInvalid, "invalid": ErrInvalid}[testCase.ExpectedError]

			require.ErrorIs(t, Validate(testCase.VIN), expected)
		})
	}
}

func TestHasValidCheckDigitMatchesSharedCases(t *testing.T) {
	for _, testCase := range loadRuleCases(t).VINValidation {
		t.Run(testCase.Name, func(t *testing.T) {
			require.Equal(t, testCase.ExpectedError == "", HasValidCheckDigit(testCase.VIN))
		})
	}
}
