package inventoryfile

import (
	"cmp"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"lotside/internal/api"
	"lotside/internal/calendar"
	"lotside/internal/money"
	"lotside/internal/spreadsheet"
	"lotside/internal/vin"
)

var (
	errMissingVIN = &cellError{code: "required", message: "This row has no VIN."}
	errExtraCells = &cellError{
		code:    "invalid",
		message: "This row has more cells than there are columns. Check for a comma in a value that has no quotes around it.",
	}

	// unitlessNumberPattern allows a dollar sign, which does not say whose dollars are meant.
	unitlessNumberPattern = regexp.MustCompile(`\d[. $]*$`)
)

// rowParser holds what is the same for each row of one file.
type rowParser struct {
	options        Options
	location       api.Location
	today          calendar.Date
	columnsByField map[string]*column
	photoColumns   []*column
	// dayFirstRows holds, for each date field that cannot be month first, a row that shows it.
	dayFirstRows map[string]spreadsheet.Row
}

func newRowParser(table spreadsheet.Table, columns []*column, options Options, location api.Location, today calendar.Date) *rowParser {
	parser := &rowParser{
		options:        options,
		location:       location,
		today:          today,
		columnsByField: map[string]*column{},
		photoColumns:   listPhotoColumns(columns),
		dayFirstRows:   map[string]spreadsheet.Row{},
	}
	for _, source := range columns {
		parser.columnsByField[source.fieldName] = source
		if !slices.Contains(dateFieldNames, source.fieldName) {
			continue
		}
		if cells, isDayFirst := source.findRow(table.Rows, isDayFirstDate); isDayFirst {
			parser.dayFirstRows[source.fieldName] = cells
		}
	}
	return parser
}

func (parser *rowParser) parseRow(cells spreadsheet.Row) Row {
	row := Row{Number: cells.Number, VIN: fmt.Sprintf("%.40s", vin.Normalize(parser.getText(cells, FieldVIN)))}
	if cells.HasExtraCells {
		row.addError(nil, errExtraCells)
		return row
	}
	row.addError(parser.columnsByField[FieldVIN], checkVIN(row.VIN))
	for _, target := range bindFields(&row.Fields, parser.location.Disclaimers) {
		row.addError(parser.columnsByField[target.name], parser.setField(target, cells))
	}
	if text := parser.getText(cells, fieldCertified); text != "" {
		isCertified, err := parseBoolean(text)
		row.addError(parser.columnsByField[fieldCertified], err)
		if isCertified && row.Fields.Condition != api.ConditionNew {
			row.Fields.Condition = api.ConditionCertified
		}
	}
	if text := parser.getText(cells, fieldDaysInStock); text != "" {
		stockDate, err := parseAge(text, parser.today)
		row.addError(parser.columnsByField[fieldDaysInStock], err)
		row.EstimatedStockDate = stockDate
	}
	if parser.options.PricesIncludeDocFee {
		row.addError(parser.columnsByField["listPrice"], parser.subtractDocFee(row.Fields.ListPrice))
		row.addError(parser.columnsByField["specialPrice"], parser.subtractDocFee(row.Fields.SpecialPrice))
	}
	for _, source := range parser.photoColumns {
		if text := source.getText(cells); text != "" {
			urls, err := parsePhotoURLs(text)
			row.addError(source, err)
			row.PhotoURLs = append(row.PhotoURLs, urls...)
		}
	}
	return row
}

func checkVIN(text string) *cellError {
	switch {
	case text == "":
		return errMissingVIN
	case vin.Validate(text) != nil:
		return newCellError("invalid", text, "isn't a VIN, which has 17 letters and digits with no I, O or Q.")
	default:
		return nil
	}
}

func (parser *rowParser) setField(target field, cells spreadsheet.Row) *cellError {
	text := parser.getTextWithUnit(cells, target.name)
	if text == "" {
		return nil
	}
	if _, isDayFirst := parser.dayFirstRows[target.name]; isDayFirst && slashDatePattern.MatchString(text) {
		return newCellError("day_first_date", text, "is in a column whose dates aren't month first.")
	}
	return target.setFromText(text)
}

func (parser *rowParser) subtractDocFee(price *money.Cents) *cellError {
	docFee := parser.location.FinanceSettings.DocFee
	if price == nil {
		return nil
	}
	if *price <= docFee {
		return newCellError("out_of_range", price.String(), "is too low to include the doc fee.")
	}
	*price -= docFee
	return nil
}

// getText returns "" if no column supplies fieldName.
func (parser *rowParser) getText(cells spreadsheet.Row, fieldName string) string {
	source := parser.columnsByField[fieldName]
	if source == nil {
		return ""
	}
	return source.getText(cells)
}

// getTextWithUnit appends, to a mileage or price that names no unit, the one in the row's unit
// column or in the header.
func (parser *rowParser) getTextWithUnit(cells spreadsheet.Row, fieldName string) string {
	text := parser.getText(cells, fieldName)
	var unitFieldName string
	switch {
	case !unitlessNumberPattern.MatchString(text):
		return text
	case fieldName == "mileage":
		unitFieldName = fieldMileageUnit
	case slices.Contains(priceFieldNames, fieldName):
		unitFieldName = fieldCurrency
	default:
		return text
	}
	unit := cmp.Or(parser.getText(cells, unitFieldName), parser.columnsByField[fieldName].unit)
	return strings.TrimSpace(text + " " + unit)
}
