package vin

import (
	"regexp"
	"slices"
	"strings"

	"lotside/internal/vin/vpic"
)

var (
	parenthesesPattern = regexp.MustCompile(`\s*\([^)]*\)`)
	// trimPattern matches up to a comma or a slash. The slash after a lone letter is part of the
	// name, as in "R/T" and "w/Navigation".
	trimPattern = regexp.MustCompile(`(?:\b[A-Z]/[A-Z]\b|\b[Ww]/|[^,;/])+`)
	// factoryTermPattern matches vPIC trims that are none to a dealer, such as "Middle-low level".
	factoryTermPattern = regexp.MustCompile(`(?i)\b(grade|level|styleside|flareside|supercrew|supercab)\b`)
	weightClassPattern = regexp.MustCompile(`^[1-5]500?\b`)
)

// describeTrim returns the trim when vPIC names one, and the choices when it names several.
func describeTrim(record vpic.Record) (trim string, trimOptions []string) {
	weightClass := findWeightClass(record)
	trimOptions = []string{}
	for _, name := range trimPattern.FindAllString(parenthesesPattern.ReplaceAllString(record.Trim, ""), -1) {
		name = strings.TrimSpace(name)
		option := strings.TrimSpace(weightClass + " " + name)
		if name != "" && !factoryTermPattern.MatchString(name) && !slices.Contains(trimOptions, option) {
			trimOptions = append(trimOptions, option)
		}
	}
	switch len(trimOptions) {
	case 0:
		return weightClass, trimOptions
	case 1:
		return trimOptions[0], []string{}
	default:
		return "", trimOptions
	}
}

// findWeightClass returns the "1500" of a Silverado 1500, which vPIC keeps in the series. Other
// series are mostly chassis codes, and dealers leave the class out of an SUV's name.
func findWeightClass(record vpic.Record) string {
	weightClass := weightClassPattern.FindString(record.Series)
	if describeBody(record) == "SUV" || strings.Contains(record.Model+" "+record.Trim, weightClass) {
		return ""
	}
	return weightClass
}
