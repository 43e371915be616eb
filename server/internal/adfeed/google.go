package adfeed

import (
	"strconv"
	"strings"

	"lotside/internal/api"
)

const (
	maxAdditionalImageCount = 10
	// googleProductCategory is "Cars, Trucks & Vans" in Google's product taxonomy.
	googleProductCategory = "916"
)

var googleConditions = map[api.Condition]struct{ condition, isCertified string }{
	api.ConditionNew:       {"New", "no"},
	api.ConditionUsed:      {"Used", "no"},
	api.ConditionCertified: {"Used", "yes"},
}

// Google is the format of Google Vehicle Ads.
var Google = Format{
	Channel: api.ChannelGoogle,
	checkLocationFields: func(location api.Location) map[string]bool {
		return map[string]bool{"storeCode": hasText(location.StoreCode)}
	},
	columns: []column{
		{"id", func(r row) string { return r.ID.String() }},
		{"VIN", func(r row) string { return r.VIN }},
		{"store_code", func(r row) string { return getText(r.location.StoreCode) }},
		{"title", getTitle},
		{"description", getDescription},
		{"link", func(r row) string { return r.URL }},
		{"link_template", buildLinkTemplate},
		{"image_link", func(r row) string { return r.Photos[0].URL }},
		{"additional_image_link", joinAdditionalImageURLs},
		{"price", func(r row) string { return formatPrice(&r.TotalPrice) }},
		{"vehicle_msrp", func(r row) string { return formatPrice(r.MSRP) }},
		{"condition", func(r row) string { return googleConditions[r.Condition].condition }},
		{"certified_pre-owned", func(r row) string { return googleConditions[r.Condition].isCertified }},
		{"brand", func(r row) string { return r.Make }},
		{"model", func(r row) string { return r.Model }},
		{"year", func(r row) string { return strconv.Itoa(r.Year) }},
		{"trim", func(r row) string { return getText(r.Trim) }},
		{"mileage", func(r row) string { return strconv.Itoa(r.Mileage) + " Miles" }},
		{"color", func(r row) string { return getText(r.ExtColor) }},
		{"body_style", func(r row) string { return classifyText(r.Body, bodyStyleRules).google }},
		{"vehicle_fulfillment(option:store_code)", func(r row) string { return "in_store:" + getText(r.location.StoreCode) }},
		{"google_product_category", func(row) string { return googleProductCategory }},
	},
}

// buildLinkTemplate joins strings, because net/url would encode the braces that Google replaces.
func buildLinkTemplate(source row) string {
	address, fragment, hasFragment := strings.Cut(source.URL, "#")
	if strings.Contains(address, "?") {
		address += "&store={store_code}"
	} else {
		address += "?store={store_code}"
	}
	if hasFragment {
		address += "#" + fragment
	}
	return address
}

func joinAdditionalImageURLs(source row) string {
	var urls []string
	for _, photo := range source.Photos[1:min(len(source.Photos), 1+maxAdditionalImageCount)] {
		urls = append(urls, photo.URL)
	}
	return strings.Join(urls, ",")
}
