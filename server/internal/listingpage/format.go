package listingpage

import (
	"html/template"
	"net/url"
	"regexp"
	"strings"
	"time"

	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"lotside/internal/api"
	"lotside/internal/calendar"
	"lotside/internal/money"
)

var templateFunctions = template.FuncMap{
	"addOne":              func(index int) int { return index + 1 },
	"buildStructuredData": buildStructuredData,
	"formatCondition":     func(condition api.Condition) string { return conditionLabels[condition] },
	"formatDate":          formatDate,
	"formatDollars":       formatDollars,
	"formatInteger":       formatInteger,
	"getDialString":       getDialString,
	"getLocationPath":     GetLocationPath,
	"getSavings":          func(listing api.Listing) money.Cents { return listing.ListPrice - listing.Price },
	"getURLPath":          getURLPath,
	"getVehiclePath":      GetVehiclePath,
}

var conditionLabels = map[api.Condition]string{
	api.ConditionNew:       "New",
	api.ConditionUsed:      "Used",
	api.ConditionCertified: "Certified pre-owned",
}

// notDialedPattern matches an extension, such as "ext. 2" or "x2", and punctuation.
var notDialedPattern = regexp.MustCompile(`(?i)(ext\.?|x|#)\s*\d+\s*$|[^\w+]`)

func formatInteger(value int) string {
	return message.NewPrinter(language.AmericanEnglish).Sprint(value)
}

// formatDollars omits the cents of a whole amount: "$27,450" and "$227.50".
func formatDollars(amount money.Cents) string {
	_, cents, _ := strings.Cut(amount.String(), ".")
	return strings.TrimSuffix("$"+formatInteger(int(amount/100))+"."+cents, ".00")
}

func formatDate(date calendar.Date) (string, error) {
	midnight, err := time.Parse(time.DateOnly, string(date))
	return midnight.Format("January 2, 2006"), err
}

func getDialString(phone string) string {
	return notDialedPattern.ReplaceAllString(phone, "")
}

// getURLPath keeps an image on the page's own origin, which can be an alias of PUBLIC_URL's.
func getURLPath(absoluteURL string) (string, error) {
	parsed, err := url.Parse(absoluteURL)
	if err != nil {
		return "", err
	}
	return parsed.Path, nil
}
