package inventoryfile

import (
	"regexp"
	"slices"
	"strings"

	"github.com/shopspring/decimal"
	"golang.org/x/text/currency"
	"golang.org/x/text/width"

	"lotside/internal/money"
	"lotside/internal/vocabulary"
)

const (
	maxNumberLength = 40
	unitKilometers  = "kilometers"
)

var (
	// quantityPattern captures the text before a number, the number, and the text after it.
	quantityPattern = regexp.MustCompile(`^([^\d.,]*)(\d[\d.,' ]*(?:[eE][+-]?\d\d?)?)(\D*)$`)
	// ambiguousNumberPattern matches 24.920, whose point can mark thousands or decimals.
	ambiguousNumberPattern = regexp.MustCompile(`^[1-9]\d{0,2}\.\d{3}$`)
	dollarUnitPattern      = regexp.MustCompile(`(?i)^(USD?|\$|dollars)*$`)
	currencySignPattern    = regexp.MustCompile(`^[A-Z]*\p{Sc}+([A-Z]{3})?$`)

	maxQuantity       = decimal.New(1, 12)
	kilometersPerMile = decimal.RequireFromString("1.609344")

	noPriceTexts  = []string{"call", "callforprice", "pleasecall", "tbd"}
	distanceUnits = vocabulary.NewSynonyms(map[string][]string{
		"miles":        {"mi", "mile", "SMI"},
		unitKilometers: {"km", "kms", "KMT", "kilometres"}, //nolint:misspell // Canadian files use this spelling.
	})
)

// numberNotations are tried in order, so 24,920 has a thousands comma and not a decimal one.
var numberNotations = []struct {
	pattern    *regexp.Regexp
	normalizer *strings.Replacer
}{
	{regexp.MustCompile(`^\d+(\.\d*)?([eE][+-]?\d+)?$`), strings.NewReplacer()},
	{regexp.MustCompile(`^\d{1,3}([,' ]\d{3})+(\.\d+)?$`), strings.NewReplacer(",", "", "'", "", " ", "")},
	{regexp.MustCompile(`^(\d+|\d{1,3}([. ]\d{3})+)(,\d\d?|,\d\d0{2,})?$`), strings.NewReplacer(".", "", " ", "", ",", ".")},
}

// parseQuantity returns the number in text, and the text around it as its unit.
func parseQuantity(text string) (amount decimal.Decimal, unit string, err *cellError) {
	match := quantityPattern.FindStringSubmatch(width.Fold.String(text))
	if match == nil || len(match[2]) > maxNumberLength {
		return amount, "", newCellError("invalid", text, "isn't a number.")
	}
	digits := strings.TrimSpace(match[2])
	unit = strings.ReplaceAll(match[1]+match[3], " ", "")
	if strings.ContainsAny(match[1], "-−(") {
		return amount, "", newCellError("out_of_range", text, "is negative.")
	}
	if ambiguousNumberPattern.MatchString(digits) {
		return amount, "", newCellError("ambiguous", text, "could mean thousands or decimals. Write thousands with a comma.")
	}
	for _, notation := range numberNotations {
		amount, parseErr := decimal.NewFromString(notation.normalizer.Replace(digits))
		if parseErr != nil || !notation.pattern.MatchString(digits) {
			continue
		}
		if amount.GreaterThan(maxQuantity) {
			return amount, "", newCellError("out_of_range", text, "is too large.")
		}
		return amount, unit, nil
	}
	return amount, "", newCellError("invalid", text, "isn't a number.")
}

// parsePrice returns nil for the ways in which dealer systems write "no price", 0 among them.
func parsePrice(text string) (*money.Cents, *cellError) {
	isAccountingZero := strings.Trim(text, "$- ") == ""
	if isAccountingZero || slices.Contains(noPriceTexts, vocabulary.FoldName(text)) {
		return nil, nil
	}
	amount, unit, err := parseQuantity(text)
	switch {
	case err != nil:
		return nil, err
	case !dollarUnitPattern.MatchString(unit) && isCurrency(unit):
		return nil, newCellError("foreign_currency", text, "isn't in US dollars.")
	case !dollarUnitPattern.MatchString(unit):
		return nil, newCellError("invalid", text, "isn't a dollar amount.")
	case amount.IsZero():
		return nil, nil
	}
	cents, parseErr := money.ParseDollars(amount.String())
	if parseErr != nil {
		return nil, newCellError("too_many_decimals", text, "has a fraction of a cent.")
	}
	return &cents, nil
}

func isCurrency(unit string) bool {
	_, err := currency.ParseISO(unit)
	return err == nil || currencySignPattern.MatchString(unit)
}

// parseMileage returns whole miles.
func parseMileage(text string) (int, *cellError) {
	amount, unit, err := parseQuantity(text)
	if err != nil {
		return 0, err
	}
	if unit != "" && distanceUnits.FindTerm(unit) == "" {
		return 0, newCellError("invalid", text, "isn't a number of miles or kilometers.")
	}
	if distanceUnits.FindTerm(unit) == unitKilometers {
		amount = amount.Div(kilometersPerMile)
	}
	return int(amount.Round(0).IntPart()), nil
}

func isInKilometers(text string) bool {
	_, unit, _ := parseQuantity(text)
	return distanceUnits.FindTerm(unit) == unitKilometers
}

func parseWholeNumber(text string) (int, *cellError) {
	amount, unit, err := parseQuantity(text)
	if err != nil {
		return 0, err
	}
	if unit != "" || !amount.IsInteger() {
		return 0, newCellError("invalid", text, "isn't a whole number.")
	}
	return int(amount.IntPart()), nil
}
