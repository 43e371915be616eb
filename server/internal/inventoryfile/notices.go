package inventoryfile

import (
	"fmt"
	"slices"

	"lotside/internal/api"
	"lotside/internal/spreadsheet"
)

// listNotices states each interpretation that the file itself leaves open.
func (parser *rowParser) listNotices(table spreadsheet.Table, columns []api.ImportColumn) []string {
	notices := []string{}
	if table.SheetName != "" {
		notices = append(notices, fmt.Sprintf("Only the sheet “%s” was read.", table.SheetName))
	}
	if source := parser.columnsByField["listPrice"]; source == nil {
		notices = append(notices, "No column is used as the list price.")
	} else if slices.ContainsFunc(columns, isUnusedPriceColumn) {
		notices = append(notices, fmt.Sprintf("Several columns could be the list price. “%s” is used.", source.header))
	}
	if parser.options.PricesIncludeDocFee {
		notices = append(notices, fmt.Sprintf("The $%s doc fee was taken out of list and special prices.", parser.location.FinanceSettings.DocFee))
	}
	if slices.ContainsFunc(table.Rows, func(cells spreadsheet.Row) bool { return isInKilometers(parser.getTextWithUnit(cells, "mileage")) }) {
		notices = append(notices, "Kilometers were converted to miles.")
	}
	if source := parser.columnsByField[fieldDaysInStock]; source != nil {
		notices = append(notices, fmt.Sprintf("Stock dates of new vehicles are counted back from today by the days in “%s”.", source.header))
	}
	return append(notices, parser.listDateNotices(table.Rows)...)
}

func isUnusedPriceColumn(source api.ImportColumn) bool {
	return source.FieldName == nil && source.CandidateFieldName != nil && *source.CandidateFieldName == "listPrice"
}

func (parser *rowParser) listDateNotices(rows []spreadsheet.Row) []string {
	var notices []string
	for _, fieldName := range dateFieldNames {
		source := parser.columnsByField[fieldName]
		if source == nil {
			continue
		}
		if cells, isDayFirst := parser.dayFirstRows[fieldName]; isDayFirst {
			notices = append(notices, fmt.Sprintf(
				"Dates in “%s” can't be month first: row %d has “%.40s”. Write them like 03/31/2027, or ignore that column.",
				source.header, cells.Number, source.getText(cells)))
		} else if _, hasSlashDate := source.findRow(rows, slashDatePattern.MatchString); hasSlashDate {
			notices = append(notices, fmt.Sprintf("Dates in “%s” are read month first, so 6/5 is June 5.", source.header))
		}
	}
	return notices
}
