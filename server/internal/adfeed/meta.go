package adfeed

import (
	"encoding/json"
	"fmt"
	"strconv"

	"lotside/internal/api"
)

const metaImageColumnCount = 20

var metaConditions = map[api.Condition]string{
	api.ConditionNew:       "NEW",
	api.ConditionUsed:      "USED",
	api.ConditionCertified: "CPO",
}

// Meta is the format of Meta's automotive inventory catalog.
var Meta = Format{
	Channel: api.ChannelMeta,
	checkLocationFields: func(location api.Location) map[string]bool {
		return map[string]bool{
			"streetAddress": hasText(location.StreetAddress),
			"region":        hasText(location.Region),
			"postalCode":    hasText(location.PostalCode),
			"latitude":      location.Latitude != nil,
			"longitude":     location.Longitude != nil,
		}
	},
	columns: append([]column{
		{"vehicle_id", func(r row) string { return r.ID.String() }},
		{"stock_number", func(r row) string { return r.StockNumber }},
		{"vin", func(r row) string { return r.VIN }},
		{"title", getTitle},
		{"description", getDescription},
		{"url", func(r row) string { return r.URL }},
		{"make", func(r row) string { return r.Make }},
		{"model", func(r row) string { return r.Model }},
		{"year", func(r row) string { return strconv.Itoa(r.Year) }},
		{"mileage.value", func(r row) string { return strconv.Itoa(r.Mileage) }},
		{"mileage.unit", func(row) string { return "MI" }},
		{"price", func(r row) string { return formatPrice(&r.TotalPrice) }},
		{"state_of_vehicle", func(r row) string { return metaConditions[r.Condition] }},
		{"availability", func(row) string { return "AVAILABLE" }},
		{"exterior_color", func(r row) string { return getText(r.ExtColor) }},
		{"body_style", func(r row) string { return classifyText(r.Body, bodyStyleRules).meta }},
		{"transmission", func(r row) string { return classifyText(r.Transmission, metaTransmissionRules) }},
		{"fuel_type", func(r row) string { return classifyText(r.Fuel, metaFuelRules) }},
		{"dealer_name", func(r row) string { return r.location.Name }},
		{"address", encodeAddress},
		{"latitude", func(r row) string { return strconv.FormatFloat(*r.location.Latitude, 'f', -1, 64) }},
		{"longitude", func(r row) string { return strconv.FormatFloat(*r.location.Longitude, 'f', -1, 64) }},
	}, buildImageColumns()...),
}

func encodeAddress(source row) string {
	// Encoding a map of strings cannot fail.
	encoded, _ := json.Marshal(map[string]string{
		"addr1":       getText(source.location.StreetAddress),
		"city":        source.location.City,
		"region":      getText(source.location.Region),
		"postal_code": getText(source.location.PostalCode),
		"country":     "US",
	})
	return string(encoded)
}

func buildImageColumns() []column {
	columns := make([]column, metaImageColumnCount)
	for index := range columns {
		columns[index] = column{fmt.Sprintf("image[%d].url", index), func(source row) string {
			if index >= len(source.Photos) {
				return ""
			}
			return source.Photos[index].URL
		}}
	}
	return columns
}
