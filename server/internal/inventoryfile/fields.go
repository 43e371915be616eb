package inventoryfile

import (
	"fmt"
	"slices"
	"strings"

	"lotside/internal/api"
	"lotside/internal/calendar"
	"lotside/internal/database"
	"lotside/internal/money"
	"lotside/internal/vocabulary"
)

// cellParser converts the cleaned, non-empty text of a cell.
type cellParser[Value any] func(text string) (Value, *cellError)

// field converts one member of an api.VehicleFields to and from the text of a cell.
type field struct {
	name         string
	exportHeader string
	setFromText  func(text string) *cellError
	// formatValue returns "" for no value.
	formatValue func() string
}

var (
	priceFieldNames = []string{"listPrice", "msrp", "dealerCost", "specialPrice"}
	dateFieldNames  = []string{"stockDate", "specialStart", "specialEnd"}
)

// bindFields returns the fields of vehicle in the order of an export. disclaimers are the location's.
func bindFields(vehicle *api.VehicleFields, disclaimers disclaimerList) []field {
	return []field{
		bindField("stockNumber", "Stock Number", &vehicle.StockNumber, parseShortText, formatText),
		bindField("stockDate", "Stock Date", &vehicle.StockDate, parseDate, formatText[calendar.Date]),
		bindField("condition", "Condition", &vehicle.Condition, parseCondition, formatText[api.Condition]),
		bindOptionalField("year", "Year", &vehicle.Year, parseWholeNumber),
		bindOptionalField("make", "Make", &vehicle.Make, newNameParser(vocabulary.FormatMake)),
		bindOptionalField("model", "Model", &vehicle.Model, newNameParser(vocabulary.RestoreCase)),
		bindOptionalField("trim", "Trim", &vehicle.Trim, newNameParser(vocabulary.RestoreCase)),
		bindOptionalField("body", "Body", &vehicle.Body, newNameParser(vocabulary.Bodies.TranslateName)),
		bindOptionalField("engine", "Engine", &vehicle.Engine, parseShortText),
		bindOptionalField("drivetrain", "Drivetrain", &vehicle.Drivetrain, newNameParser(vocabulary.Drivetrains.TranslateName)),
		bindOptionalField("transmission", "Transmission", &vehicle.Transmission, newNameParser(vocabulary.TranslateTransmission)),
		bindOptionalField("fuel", "Fuel", &vehicle.Fuel, newNameParser(vocabulary.Fuels.TranslateName)),
		bindOptionalField("extColor", "Exterior Color", &vehicle.ExtColor, newNameParser(vocabulary.CapitalizeWords)),
		bindOptionalField("intColor", "Interior Color", &vehicle.IntColor, newNameParser(vocabulary.CapitalizeWords)),
		bindOptionalField("mileage", "Mileage", &vehicle.Mileage, parseMileage),
		bindField("listPrice", "List Price", &vehicle.ListPrice, parsePrice, formatOptional[money.Cents]),
		bindField("msrp", "MSRP", &vehicle.MSRP, parsePrice, formatOptional[money.Cents]),
		bindField("dealerCost", "Dealer Cost", &vehicle.DealerCost, parsePrice, formatOptional[money.Cents]),
		bindField("specialPrice", "Special Price", &vehicle.SpecialPrice, parsePrice, formatOptional[money.Cents]),
		bindOptionalField("specialStart", "Special Start", &vehicle.SpecialStart, parseDate),
		bindOptionalField("specialEnd", "Special End", &vehicle.SpecialEnd, parseDate),
		bindField("disclaimerIds", "Disclaimer Titles", &vehicle.DisclaimerIDs, disclaimers.parseTitles, disclaimers.formatTitles),
		bindOptionalField("disclaimerText", "Disclaimer Text", &vehicle.DisclaimerText, parseLongText),
		bindOptionalField("description", "Description", &vehicle.Description, parseLongText),
		bindOptionalField("internalNote", "Internal Note", &vehicle.InternalNote, parseLongText),
	}
}

func bindField[Value any](name, exportHeader string, target *Value, parse cellParser[Value], format func(Value) string) field {
	return field{
		name:         name,
		exportHeader: exportHeader,
		setFromText: func(text string) *cellError {
			value, err := parse(text)
			if err == nil {
				*target = value
			}
			return err
		},
		formatValue: func() string { return format(*target) },
	}
}

func bindOptionalField[Value any](name, exportHeader string, target **Value, parse cellParser[Value]) field {
	parsePointer := func(text string) (*Value, *cellError) {
		value, err := parse(text)
		return &value, err
	}
	return bindField(name, exportHeader, target, parsePointer, formatOptional[Value])
}

func formatText[Text ~string](text Text) string {
	return string(text)
}

func formatOptional[Value any](value *Value) string {
	if value == nil {
		return ""
	}
	return fmt.Sprint(*value)
}

// disclaimerList converts disclaimer ids to and from their titles, one on each line of a cell.
type disclaimerList []api.Disclaimer

func (disclaimers disclaimerList) parseTitles(text string) (database.UUIDList, *cellError) {
	var ids database.UUIDList
	for title := range strings.Lines(text) {
		index := slices.IndexFunc(disclaimers, func(disclaimer api.Disclaimer) bool {
			return strings.EqualFold(collapseSpaces(disclaimer.Title), collapseSpaces(title)) && !slices.Contains(ids, disclaimer.ID)
		})
		if index < 0 {
			return nil, newCellError("unknown_disclaimer", collapseSpaces(title), "isn't one of this store's disclaimers.")
		}
		ids = append(ids, disclaimers[index].ID)
	}
	return ids, nil
}

func (disclaimers disclaimerList) formatTitles(ids database.UUIDList) string {
	var titles []string
	for _, id := range ids {
		if index := slices.IndexFunc(disclaimers, func(disclaimer api.Disclaimer) bool { return disclaimer.ID == id }); index >= 0 {
			titles = append(titles, collapseSpaces(disclaimers[index].Title))
		}
	}
	return strings.Join(titles, "\n")
}
