package inventoryfile

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lotside/internal/api"
	"lotside/internal/calendar"
	"lotside/internal/money"
)

func assertValues[Value any](t *testing.T, parse cellParser[Value], expectedByCell map[string]Value) {
	t.Helper()
	for cell, expected := range expectedByCell {
		actual, err := parse(cleanCell(cell))
		assert.Nil(t, err, cell)
		assert.Equal(t, expected, actual, cell)
	}
}

func assertErrorCodes[Value any](t *testing.T, parse cellParser[Value], expectedByCell map[string]string) {
	t.Helper()
	for cell, expected := range expectedByCell {
		if _, err := parse(cleanCell(cell)); assert.NotNil(t, err, cell) {
			assert.Equal(t, expected, err.code, cell)
		}
	}
}

func TestCleanCellRemovesExportArtifacts(t *testing.T) {
	for cell, expected := range map[string]string{
		" Shadow\u00A0Black\x00": "Shadow Black",
		"NULL":                   "",
		"n/a":                    "",
		`="00710"`:               "00710",
		"'=SUM(A1)":              "=SUM(A1)",
		"'69 tribute":            "'69 tribute",
		"Cafe\u0301":             "Café",
		"one\r\ntwo":             "one\ntwo",
	} {
		assert.Equal(t, expected, cleanCell(cell))
	}
}

func TestParsePriceReadsEachNotation(t *testing.T) {
	expected := new(money.Cents(2492050))
	assertValues(t, parsePrice, map[string]*money.Cents{
		"24920.5": expected, "$24,920.50 ": expected, "24920.5000": expected, "24920.50 USD": expected,
		"US$ 24,920.50": expected, "24.920,50": expected, "24\u202F920,5": expected, "24920,5000": expected,
		"2.49205E+04": expected, "２４９２０.５": expected,
	})
}

func TestParsePriceReadsNoPrice(t *testing.T) {
	assertValues(t, parsePrice, map[string]*money.Cents{"0": nil, "$0.00": nil, " $ -   ": nil, "Call for price": nil})
}

func TestParsePriceRefusesWhatItCouldMisread(t *testing.T) {
	assertErrorCodes(t, parsePrice, map[string]string{
		"24920 CAD": "foreign_currency", "€24,920": "foreign_currency", "C$24,920": "foreign_currency",
		"24.920": "ambiguous", "24920.505": "too_many_decimals",
		"-500": "out_of_range", "($500)": "out_of_range", "1e99": "out_of_range",
		"25k": "invalid", "$299/mo": "invalid", "24,92,0": "invalid", "20000-22000": "invalid", "500-": "invalid",
		"24920,505": "invalid", "#REF!": "invalid", strings.Repeat("9", 1000): "invalid",
	})
}

func TestParseMileageReadsMiles(t *testing.T) {
	assertValues(t, parseMileage, map[string]int{"36,613": 36613, "73405.0000": 73405, "2333 Miles": 2333, "12 mi.": 12, "0": 0})
}

func TestParseMileageConvertsKilometers(t *testing.T) {
	assertValues(t, parseMileage, map[string]int{"7560 km": 4698, "100,000KM": 62137})
}

func TestParseMileageRefusesUnknownUnit(t *testing.T) {
	assertErrorCodes(t, parseMileage, map[string]string{"36k": "invalid", "1200 hours": "invalid", "about 500": "invalid"})
}

func TestParseDateReadsEachSpelling(t *testing.T) {
	for _, cell := range []string{
		"2025-06-05", "06/05/2025", "6/5/25", "6-5-2025", "2025/06/05", "20250605", "Jun 5, 2025", "JUNE 5 2025",
		"5-Jun-25", "Thursday, June 5, 2025", "2025-06-05T23:30:00-05:00", "6/5/2025 12:00:00 AM", "45813",
	} {
		assertValues(t, parseDate, map[string]calendar.Date{cell: "2025-06-05"})
	}
}

func TestParseDateRefusesWhatItCouldMisread(t *testing.T) {
	assertErrorCodes(t, parseDate, map[string]string{"05.06.2025": "invalid", "2/30/2025": "invalid", "6/5": "invalid", "2025": "invalid"})
}

func TestParsePhotoURLsSplitsOnlyBetweenURLs(t *testing.T) {
	expected := []string{"https://example.com/w_800,h_600/1.jpg", "https://example.com/2.jpg"}
	for _, separator := range []string{"|", ",", ", ", ";", "\n", " "} {
		assertValues(t, parsePhotoURLs, map[string][]string{strings.Join(expected, separator) + separator: expected})
	}
}

// MergeFields relies on this property.
func FuzzParsedValueParsesAgainUnchanged(f *testing.F) {
	for _, cell := range []string{"$24,920 ", "7560 km", "1.234,5", "6/5/25", "45813", "CPO", "4D Sport Utility", "1e12", "3-SEP", "1500.0", "8 spd auto", "BIG HORN 4X4"} {
		f.Add(cell)
	}
	f.Fuzz(func(t *testing.T, cell string) {
		for _, target := range bindFields(&api.VehicleFields{}, nil) {
			if target.setFromText(cleanCell(cell)) != nil || target.formatValue() == "" {
				continue
			}
			expected := target.formatValue()

			require.Nil(t, target.setFromText(expected), target.name)
			require.Equal(t, expected, target.formatValue(), target.name)
		}
	})
}
