package inventoryfile

import (
	"strings"

	"lotside/internal/api"
	"lotside/internal/csvcell"
)

// MergeFields returns base with each value that imported has, so an empty cell erases nothing. A
// value that is only another spelling of base's is no change.
func MergeFields(base, imported api.VehicleFields, disclaimers []api.Disclaimer) api.VehicleFields {
	merged, reimported := base, base
	mergedFields := bindFields(&merged, disclaimers)
	reimportedFields := bindFields(&reimported, disclaimers)
	for index, importedField := range bindFields(&imported, disclaimers) {
		text := importedField.formatValue()
		if text != "" && !isSameValue(importedField.name, text, reimportValue(reimportedFields[index])) {
			// The text of a parsed value always parses.
			_ = mergedFields[index].setFromText(text)
		}
	}
	return merged
}

// reimportValue overwrites stored with what exporting and importing it gives, and returns its text.
func reimportValue(stored field) string {
	text := cleanCell(csvcell.EscapeFormula(stored.formatValue()))
	if text == "" || stored.setFromText(text) != nil {
		return ""
	}
	return stored.formatValue()
}

// isSameValue ignores letter case, and the leading zeros that a spreadsheet drops from a stock number.
func isSameValue(fieldName, importedText, storedText string) bool {
	return strings.EqualFold(importedText, storedText) ||
		fieldName == "stockNumber" && importedText == strings.TrimLeft(storedText, "0")
}
