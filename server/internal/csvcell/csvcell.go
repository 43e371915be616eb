// Package csvcell keeps a spreadsheet from evaluating a CSV cell as a formula.
package csvcell

import (
	"strings"
	"unicode/utf8"
)

const (
	escapePrefix = "'"
	// Spreadsheets in some locales accept the full-width forms too.
	formulaCharacters = "=+-@＝＋－＠"
	// A spreadsheet can skip white space before a formula. Skipping escapePrefix too makes the
	// escape reversible for text that starts with it.
	skippedCharacters = escapePrefix + " \t\r\n"
)

// EscapeFormula puts an apostrophe before text that a spreadsheet would evaluate. Do not pass it a
// number that the server formatted, because a negative one would become text.
func EscapeFormula(text string) string {
	if isFormula(text) {
		return escapePrefix + text
	}
	return text
}

// UnescapeFormula reverses EscapeFormula, and leaves any other cell unchanged.
func UnescapeFormula(cell string) string {
	if isFormula(cell) {
		return strings.TrimPrefix(cell, escapePrefix)
	}
	return cell
}

func isFormula(text string) bool {
	firstCharacter, _ := utf8.DecodeRuneInString(strings.TrimLeft(text, skippedCharacters))
	return strings.ContainsRune(formulaCharacters, firstCharacter)
}
