package inventoryfile

import (
	"fmt"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
	"golang.org/x/text/width"

	"lotside/internal/api"
	"lotside/internal/calendar"
	"lotside/internal/csvcell"
	"lotside/internal/vocabulary"
)

const maxURLLength = 2000

var (
	emptyMarkers            = []string{"NULL", "N/A", "#N/A", "NaN", "-", "--"}
	spreadsheetErrorPattern = regexp.MustCompile(`^#(REF!|VALUE!|DIV/0!|NAME\?|NUM!|NULL!|#+)$`)
	// convertedTextPattern matches what a spreadsheet makes of the stock number 12E34 or a Saab 9-3.
	convertedTextPattern = regexp.MustCompile(`(?i)^\d(\.\d+)?E\+\d+$|^\d\d?-(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)$`)
	// zeroDatePattern matches the epochs that databases export in place of a missing date.
	zeroDatePattern = regexp.MustCompile(`^(0?1/0?1/(0001|1900|1970)|(0001|1900|1970)-01-01|0000-00-00)([T ][\d:.]+( AM|Z)?)?$`)
	// zeroFractionPattern matches the model 1500 written as 1500.0, and not the trim 2.0.
	zeroFractionPattern = regexp.MustCompile(`^(\d{2,})\.0+$`)
	urlStartPattern     = regexp.MustCompile(`(?i)(?:^|[\s|,;])https?://`)

	conditions = vocabulary.NewSynonyms(map[string][]string{
		string(api.ConditionNew):       {"N"},
		string(api.ConditionUsed):      {"U", "Pre-Owned"},
		string(api.ConditionCertified): {"C", "CPO", "Certified Pre-Owned", "Certified Used"},
	})
	booleans = vocabulary.NewSynonyms(map[string][]string{
		"true":  {"T", "Yes", "Y", "1", "X", "Certified", "CPO"},
		"false": {"F", "No", "N", "0"},
	})
)

// cellError says, in the user's words, why a cell cannot be read.
type cellError struct {
	code    string
	message string
}

func newCellError(code, text, problem string) *cellError {
	return &cellError{code: code, message: fmt.Sprintf("“%.40s” %s", text, problem)}
}

func newConvertedTextError(text string) *cellError {
	return newCellError("invalid", text, "was turned into a number or a date by a spreadsheet. Format the column as Text and retype it.")
}

// cleanCell returns a cell's text without what exports add around it, or "" for no value.
func cleanCell(cell string) string {
	text := strings.Map(func(character rune) rune {
		switch {
		case character == '\n' || character == '\t':
			return character
		case character == '\r':
			return '\n'
		case unicode.IsSpace(character):
			return ' '
		case unicode.IsControl(character) || character == '\uFEFF' || character == '\u200B':
			return -1
		default:
			return character
		}
	}, strings.ReplaceAll(cell, "\r\n", "\n"))
	text = strings.TrimSpace(text)
	// Exports write ="00710" to make Excel keep the zeros.
	if quoted, isFormula := strings.CutPrefix(text, `="`); isFormula && strings.HasSuffix(quoted, `"`) {
		text = strings.TrimSuffix(quoted, `"`)
	}
	text = csvcell.UnescapeFormula(text)
	if zeroDatePattern.MatchString(text) || slices.ContainsFunc(emptyMarkers, func(marker string) bool { return strings.EqualFold(marker, text) }) {
		return ""
	}
	return norm.NFC.String(text)
}

func collapseSpaces(text string) string {
	return strings.Join(strings.Fields(text), " ")
}

func parseLongText(text string) (string, *cellError) {
	if strings.ContainsRune(text, unicode.ReplacementChar) {
		return "", newCellError("invalid", text, "has a character that can't be read. Save the file as CSV UTF-8 or .xlsx.")
	}
	if spreadsheetErrorPattern.MatchString(text) {
		return "", newCellError("invalid", text, "is a spreadsheet error, not a value.")
	}
	return text, nil
}

func parseShortText(text string) (string, *cellError) {
	text = collapseSpaces(width.Fold.String(text))
	if convertedTextPattern.MatchString(text) {
		return "", newConvertedTextError(text)
	}
	return parseLongText(zeroFractionPattern.ReplaceAllString(text, "$1"))
}

// newNameParser returns a parser of short text that spells it with format.
func newNameParser(format func(name string) string) cellParser[string] {
	return func(text string) (string, *cellError) {
		// A workbook's cell that shows 3-Sep arrives as a whole date.
		if calendar.Date(text).IsValid() {
			return "", newConvertedTextError(text)
		}
		name, err := parseShortText(text)
		return format(name), err
	}
}

func parseCondition(text string) (api.Condition, *cellError) {
	if term := conditions.FindTerm(text); term != "" {
		return api.Condition(term), nil
	}
	return "", newCellError("invalid", text, "isn't New, Used or Certified.")
}

func parseBoolean(text string) (bool, *cellError) {
	if term := booleans.FindTerm(text); term != "" {
		return term == "true", nil
	}
	return false, newCellError("invalid", text, "isn't Yes or No.")
}

// parsePhotoURLs splits only before "http", because a URL can itself contain a comma.
func parsePhotoURLs(text string) ([]string, *cellError) {
	starts := urlStartPattern.FindAllStringIndex(text, -1)
	if len(starts) == 0 {
		return nil, newCellError("invalid", text, "isn't a photo link. A link starts with https://.")
	}
	urls := make([]string, len(starts))
	for index, start := range slices.Backward(starts) {
		urls[index], text = strings.Trim(text[start[0]:], " \t\n|,;"), text[:start[0]]
		if len(urls[index]) > maxURLLength {
			return nil, newCellError("too_long", urls[index], "starts a link of more than 2,000 characters.")
		}
	}
	return urls, nil
}
