package dealership

import (
	"net/url"
	"strings"

	"lotside/internal/api"
)

// ExpandURLTemplate returns the address of vehicle on the dealer's own website.
func ExpandURLTemplate(template string, vehicle api.Vehicle) string {
	return strings.NewReplacer(
		"{id}", vehicle.ID.String(),
		"{vin}", vehicle.VIN,
		// A placeholder can be in the path, where "+" is not a space.
		"{stockNumber}", strings.ReplaceAll(url.QueryEscape(vehicle.StockNumber), "+", "%20"),
	).Replace(template)
}

func isValidURLTemplate(template string) bool {
	expanded := ExpandURLTemplate(template, api.Vehicle{})
	if expanded == template || strings.ContainsAny(expanded, "{} ") {
		return false
	}
	parsed, err := url.Parse(expanded)
	return err == nil && parsed.Hostname() != "" && (parsed.Scheme == "https" || parsed.Scheme == "http")
}
