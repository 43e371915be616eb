package vocabulary

import (
	"cmp"
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/cases"
	"golang.org/x/text/language"
)

// maxInitialismLength covers BMW, GMC and BYD.
const maxInitialismLength = 3

var (
	wordPattern = regexp.MustCompile(`[\pL\d]+`)
	// upperCaseWordPattern leaves out short words, which are mostly initials such as SEL and XLT.
	upperCaseWordPattern = regexp.MustCompile(`^\p{Lu}{4,}$`)
)

// irregularWords are the common words of models and trims that upperCaseWordPattern misjudges.
var irregularWords = NewSpellings(
	"4Runner", "4x2", "4x4", "4xe", "Am", "and", "Bed", "Big", "Box", "Cab", "Car", "DeVille", "e-tron", "EcoBoost", "EcoSport",
	"Fe", "Fit", "LaCrosse", "LeSabre", "Lux", "NISMO", "Off", "PHEV", "ProMaster", "RAV4", "Rio", "Si", "SuperCab",
	"SuperCrew", "TFSI", "Van", "with",
)

// irregularMakes are the makes that the rule of FormatMake would spell wrongly.
var irregularMakes = NewSpellings(
	"AM General", "BrightDrop", "DeLorean", "Geo", "INEOS", "Kia", "McLaren", "MINI", "Ram", "smart", "VinFast",
)

// FormatMake returns name as its manufacturer capitalizes it. It trusts a name in mixed case.
func FormatMake(name string) string {
	if spelling := irregularMakes.FindTerm(name); spelling != "" {
		return spelling
	}
	if len(name) <= maxInitialismLength {
		return strings.ToUpper(name)
	}
	return CapitalizeWords(name)
}

// CapitalizeWords returns name in title case. It trusts a name in mixed case.
func CapitalizeWords(name string) string {
	if hasMixedCase(name) {
		return name
	}
	return cases.Title(language.AmericanEnglish).String(name)
}

// FormatModelName capitalizes the upper-case words of a model or trim, as in "Elantra Hybrid SEL".
func FormatModelName(name string) string {
	return wordPattern.ReplaceAllStringFunc(name, func(word string) string {
		if upperCaseWordPattern.MatchString(word) {
			word = CapitalizeWords(word)
		}
		return cmp.Or(irregularWords.FindTerm(word), word)
	})
}

// RestoreCase applies FormatModelName to a name that is all in upper case or all in lower case.
func RestoreCase(name string) string {
	if hasMixedCase(name) {
		return name
	}
	if spelling := irregularWords.FindTerm(name); strings.EqualFold(spelling, name) {
		return spelling
	}
	return FormatModelName(wordPattern.ReplaceAllStringFunc(name, func(word string) string {
		// Lower case is right in many words that have a digit, such as 330i.
		if strings.ContainsFunc(word, unicode.IsDigit) {
			return word
		}
		return strings.ToUpper(word)
	}))
}

func hasMixedCase(text string) bool {
	return text != strings.ToUpper(text) && text != strings.ToLower(text)
}
