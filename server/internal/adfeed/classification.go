package adfeed

import (
	"regexp"
	"strings"
)

// Staff and imports describe a vehicle in free text, and the channels take fixed values. In each
// table below, the first rule that matches the lowercase text decides.

type rule[Value any] struct {
	pattern *regexp.Regexp
	value   Value
}

type bodyStyle struct{ google, meta string }

var anyText = regexp.MustCompile(``)

var bodyStyleRules = []rule[bodyStyle]{
	{regexp.MustCompile(`convertible|cabriolet|roadster`), bodyStyle{"convertible", "CONVERTIBLE"}},
	{regexp.MustCompile(`crossover|\bcuv\b`), bodyStyle{"crossover", "CROSSOVER"}},
	{regexp.MustCompile(`mini[- ]?van`), bodyStyle{"minivan", "MINIVAN"}},
	{regexp.MustCompile(`\bvan\b`), bodyStyle{"full size van", "VAN"}},
	{regexp.MustCompile(`pick[- ]?up|truck|cab\b|crew`), bodyStyle{"truck", "TRUCK"}},
	{regexp.MustCompile(`\bsuv\b|sport utility`), bodyStyle{"suv", "SUV"}},
	{regexp.MustCompile(`hatch|liftback`), bodyStyle{"hatchback", "HATCHBACK"}},
	{regexp.MustCompile(`wagon`), bodyStyle{"station wagon", "WAGON"}},
	{regexp.MustCompile(`coup[eé]|2dr car`), bodyStyle{"coupe", "COUPE"}},
	{regexp.MustCompile(`sedan|saloon|4dr car`), bodyStyle{"sedan", "SEDAN"}},
	{anyText, bodyStyle{"", "OTHER"}},
}

var metaTransmissionRules = []rule[string]{
	{regexp.MustCompile(`auto|cvt|variable|dual[- ]clutch|\bdct\b|direct drive|(single|\b1)[- ]speed|\ba/?t\b`), "AUTOMATIC"},
	{regexp.MustCompile(`manual|stick|\bm/?t\b`), "MANUAL"},
}

var metaFuelRules = []rule[string]{
	{regexp.MustCompile(`plug[- ]?in|phev`), "PLUGIN_HYBRID"},
	{regexp.MustCompile(`hybrid|\bhev\b|gas.*electric`), "HYBRID"},
	{regexp.MustCompile(`flex|e85|\bffv\b`), "FLEX"},
	{regexp.MustCompile(`diesel`), "DIESEL"},
	{regexp.MustCompile(`natural gas|petroleum gas|hydrogen|fuel cell`), "OTHER"},
	{regexp.MustCompile(`electric|\bb?ev\b`), "ELECTRIC"},
	{regexp.MustCompile(`gas|petrol|unleaded`), "GASOLINE"},
	{regexp.MustCompile(`.`), "OTHER"},
}

// classifyText returns the zero value if no rule matches.
func classifyText[Value any](field *string, rules []rule[Value]) (value Value) {
	text := strings.ToLower(getText(field))
	for _, rule := range rules {
		if rule.pattern.MatchString(text) {
			return rule.value
		}
	}
	return value
}
