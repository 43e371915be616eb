package inventoryfile

import (
	"regexp"
	"slices"
	"strings"

	"lotside/internal/vocabulary"
)

// The fields that a column can supply, apart from those of api.VehicleFields.
const (
	FieldVIN    = "vin"
	FieldPhotos = "photos"

	fieldCertified   = "certified"
	fieldDaysInStock = "daysInStock"
	fieldMileageUnit = "mileageUnit"
	fieldCurrency    = "currency"
)

// headersByField lists each field's headers, the most preferred first.
var headersByField = map[string][]string{
	FieldVIN:         {"VIN", "VIN Number", "VIN No", "Vehicle VIN", "Vehicle Identification Number"},
	"stockNumber":    {"Stock Number", "Stock", "Stock No", "Stock Num", "Stock ID", "Stk", "Stk No"},
	"stockDate":      {"Stock Date", "Inventory Date", "Date In Stock", "In Stock Date", "Date In", "Date Received", "Received Date"},
	fieldDaysInStock: {"Days In Stock", "Age", "Age Days", "Days On Lot", "Days In Inventory", "Days"},
	"condition":      {"New/Used", "State Of Vehicle", "Condition", "N/U", "Stock Type", "Inventory Type", "Type", "Vehicle Type"},
	fieldCertified:   {"Certified", "Is Certified", "CPO", "Certified Pre-Owned"},
	"year":           {"Year", "Model Year", "Yr"},
	"make":           {"Make", "Brand", "Manufacturer"},
	"model":          {"Model", "Model Name"},
	"trim":           {"Trim", "Trim Level", "Series"},
	"body":           {"Body", "Body Style", "Body Type"},
	"engine":         {"Engine Description", "Engine Desc", "Engine"},
	"drivetrain":     {"Drivetrain", "Drivetrain Desc", "Drive Type", "Drive", "Driveline"},
	"transmission":   {"Transmission Description", "Transmission Desc", "Transmission", "Trans"},
	"fuel":           {"Fuel", "Fuel Type"},
	"extColor":       {"Exterior Color", "Ext Color", "Color", "Exterior"},
	"intColor":       {"Interior Color", "Int Color", "Interior"},
	"mileage":        {"Mileage", "Odometer", "Miles", "Mileage Value", "Odometer Reading", "Odo", "Odom", "Kilometers", "Km", "Kms"},
	fieldMileageUnit: {"Mileage Unit", "Mileage Units", "Mileage UOM", "Odometer Unit", "Odometer Units", "Odometer UOM"},
	"listPrice":      {"Internet Price", "Selling Price", "Price", "List Price", "Asking Price", "Sale Price", "Retail Price", "List"},
	"msrp":           {"MSRP", "Vehicle MSRP", "Sticker Price"},
	"dealerCost":     {"Dealer Cost", "Unit Cost", "Cost", "Total Cost", "Invoice", "Invoice Price"},
	fieldCurrency:    {"Currency", "Currency Code", "Price Currency"},
	"specialPrice":   {"Special Price"},
	"specialStart":   {"Special Start"},
	"specialEnd":     {"Special End"},
	"disclaimerIds":  {"Disclaimer Titles"},
	"disclaimerText": {"Disclaimer Text"},
	"description":    {"Description", "Vehicle Description"},
	"internalNote":   {"Internal Note", "Internal Notes"},
	FieldPhotos: {
		"Photo URLs", "Photo URL List", "Photo URL", "Photos", "Photo", "Image List", "Image URLs", "Image URL",
		"Images", "Image", "Image Link", "Additional Image Link",
	},
}

// headerMatch is the field that a header names. Among columns for one field, the lowest rank wins.
type headerMatch struct {
	fieldName string
	rank      int
}

var (
	matchesByHeader = indexHeaders()

	// numberedFieldNames lists the fields that a header still names with "#" after it.
	numberedFieldNames = []string{FieldVIN, "stockNumber", FieldPhotos}

	headerNumberPattern   = regexp.MustCompile(`\d+`)
	headerCurrencyPattern = regexp.MustCompile(`\p{Sc}`)
	// headerUnitPattern splits headers such as "Odometer (km)", "Price $" and "price_usd".
	headerUnitPattern = regexp.MustCompile(`^(.+?)[ _(\[]+([^ _(\[\])]+)[\])]?$`)

	spellingReplacer = strings.NewReplacer("colour", "color", "metres", "meters") //nolint:misspell // Headers use both spellings.
)

func indexHeaders() map[string]headerMatch {
	matches := map[string]headerMatch{}
	for fieldName, headers := range headersByField {
		for rank, header := range headers {
			matches[foldHeader(header)] = headerMatch{fieldName, rank}
		}
	}
	return matches
}

func foldHeader(header string) string {
	return spellingReplacer.Replace(vocabulary.FoldName(header))
}

// matchHeader returns the zero value for an unknown header.
func matchHeader(header string) headerMatch {
	name, _ := splitHeaderUnit(header)
	if match, isKnown := matchesByHeader[foldHeader(name)]; isKnown && !isCodeOrPercentage(name, match.fieldName) {
		return match
	}
	// Photos also come in numbered columns, such as image[0].url.
	if match := matchesByHeader[foldHeader(headerNumberPattern.ReplaceAllString(name, ""))]; match.fieldName == FieldPhotos {
		return match
	}
	return headerMatch{}
}

// isCodeOrPercentage checks the signs that foldHeader drops: "Model #" is not the model, and
// "Invoice #" and "Cost %" are not the cost.
func isCodeOrPercentage(header, fieldName string) bool {
	return strings.Contains(header, "%") || strings.HasSuffix(header, "#") && !slices.Contains(numberedFieldNames, fieldName)
}

// splitHeaderUnit separates a distance unit or a currency from the rest of header.
func splitHeaderUnit(header string) (name, unit string) {
	if distanceUnits.FindTerm(header) == unitKilometers {
		return header, unitKilometers
	}
	match := headerUnitPattern.FindStringSubmatch(header)
	if match != nil && (distanceUnits.FindTerm(match[2]) != "" || isCurrency(match[2])) {
		return match[1], match[2]
	}
	return header, headerCurrencyPattern.FindString(header)
}

// couldBePrice reports whether an unknown header, such as "Price alt.", is a candidate for the price.
func couldBePrice(header string) bool {
	return strings.Contains(foldHeader(header), "price")
}

// newHeaderPredicate recognizes a header row by its VIN column.
func newHeaderPredicate(mapping ColumnMapping) func(cells []string) bool {
	return func(cells []string) bool {
		return slices.ContainsFunc(cells, func(cell string) bool {
			if header := mapping[FieldVIN]; header != nil {
				return foldHeader(cell) == foldHeader(*header)
			}
			return isVINHeader(cell)
		})
	}
}

func isVINHeader(text string) bool {
	return matchesByHeader[foldHeader(text)].fieldName == FieldVIN
}
