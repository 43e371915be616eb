package vocabulary

import (
	"regexp"
	"strings"

	"golang.org/x/text/cases"
	"golang.org/x/text/language"
)

// maxInitialismLength covers BMW, GMC and BYD.
const maxInitialismLength = 3

// upperCaseWordPattern leaves out short words, which are mostly initials such as SEL and XLT.
var upperCaseWordPattern = regexp.MustCompile(`\b[A-Z]{4,}\b`)

// irregularMakes are the makes that the rule of FormatMake would spell wrongly.
var irregularMakes = NewSynonyms(map[string][]string{
	"AM General": {}, "BrightDrop": {}, "DeLorean": {}, "Geo": {}, "INEOS": {}, "Kia": {},
	"McLaren": {}, "MINI": {}, "Ram": {}, "smart": {}, "VinFast": {},
})

// FormatMake returns name as its manufacturer capitalizes it. It trusts a name in mixed case.
func FormatMake(name string) string {
	if spelling := irregularMakes.FindTerm(name); spelling != "" {
		return spelling
	}
	if len(name) <= maxInitialismLength {
		return strings.ToUpper(name)
	}
	if HasMixedCase(name) {
		return name
	}
	return cases.Title(language.AmericanEnglish).String(name)
}

// FormatModelName capitalizes the upper-case words of a model or trim, as in "Elantra Hybrid SEL".
func FormatModelName(name string) string {
	return upperCaseWordPattern.ReplaceAllStringFunc(name, func(word string) string {
		return word[:1] + strings.ToLower(word[1:])
	})
}

// HasMixedCase reports whether text has both upper-case and lower-case letters.
func HasMixedCase(text string) bool {
	return text != strings.ToUpper(text) && text != strings.ToLower(text)
}
