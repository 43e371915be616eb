package inventoryfile

import (
	"cmp"
	"fmt"
	"maps"
	"slices"
	"strconv"
	"strings"

	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/spreadsheet"
	"lotside/internal/validation"
	"lotside/internal/vocabulary"
)

// ColumnMapping overrides the header that supplies a field. nil leaves the field out.
type ColumnMapping map[string]*string

// ParseColumnMapping decodes JSON such as {"listPrice": "Internet Price"}. text may be empty.
func ParseColumnMapping(text string) (ColumnMapping, error) {
	var mapping ColumnMapping
	if text != "" && validation.DecodeJSON([]byte(text), &mapping) != nil {
		return nil, newMappingError(`The column mapping must be JSON such as {"listPrice": "Internet Price"}.`)
	}
	return mapping, nil
}

func newMappingError(format string, values ...any) error {
	return apperror.Invalid(fmt.Sprintf(format, values...), apperror.Fields{"columnMapping": "invalid"})
}

type column struct {
	index int
	// header is unique within a file.
	header    string
	unit      string
	candidate headerMatch
	// sampleValue is the start of the first value other than zero, or "" if there is none.
	sampleValue string
	// fieldName is empty for an ignored column.
	fieldName string
}

func (source *column) hasValues() bool {
	return source.sampleValue != ""
}

func (source *column) getText(row spreadsheet.Row) string {
	return cleanCell(row.GetCell(source.index))
}

// findRow returns the first of rows whose text in this column satisfies predicate.
func (source *column) findRow(rows []spreadsheet.Row, predicate func(text string) bool) (spreadsheet.Row, bool) {
	for _, row := range rows {
		if predicate(source.getText(row)) {
			return row, true
		}
	}
	return spreadsheet.Row{}, false
}

func (source *column) containsText(rows []spreadsheet.Row, predicate func(text string) bool) bool {
	_, isFound := source.findRow(rows, predicate)
	return isFound
}

// mapColumns decides which field each named column of table supplies.
func mapColumns(table spreadsheet.Table, mapping ColumnMapping) ([]*column, error) {
	columns := listColumns(table)
	if err := applyMapping(columns, mapping); err != nil {
		return nil, err
	}
	for fieldName := range headersByField {
		if _, isOverridden := mapping[fieldName]; !isOverridden {
			assignBestColumns(columns, fieldName)
		}
	}
	// An age counts from the day of the export, which is unknown, so a date is always better.
	hasDates := slices.ContainsFunc(columns, func(source *column) bool { return source.fieldName == "stockDate" && source.hasValues() })
	for _, source := range columns {
		if hasDates && source.fieldName == fieldDaysInStock {
			source.fieldName = ""
		}
	}
	return columns, nil
}

func listColumns(table spreadsheet.Table) []*column {
	var columns []*column
	countsByHeader := map[string]int{}
	for index, cell := range table.Header {
		header := collapseSpaces(cleanCell(cell))
		if header == "" {
			continue
		}
		source := &column{index: index, header: header}
		_, source.unit = splitHeaderUnit(header)
		sampleRow, _ := source.findRow(table.Rows, func(text string) bool { return strings.Trim(text, "$0., ") != "" })
		source.sampleValue = fmt.Sprintf("%.40s", collapseSpaces(source.getText(sampleRow)))
		source.candidate = findCandidate(source, table.Rows)
		if countsByHeader[header]++; countsByHeader[header] > 1 {
			source.header = fmt.Sprintf("%s (%d)", header, countsByHeader[header])
		}
		columns = append(columns, source)
	}
	return columns
}

// findCandidate checks the values under the headers that systems use in different senses: "Type"
// can be the body, "Condition" can be "good" or "fair", and "Photos" can be a count.
func findCandidate(source *column, rows []spreadsheet.Row) headerMatch {
	match := matchHeader(source.header)
	switch match.fieldName {
	case "condition":
		if source.containsText(rows, isUnambiguousCondition) || !source.hasValues() {
			return match
		}
		if source.containsText(rows, func(text string) bool { return vocabulary.Bodies.FindTerm(text) != "" }) {
			return headerMatch{fieldName: "body", rank: len(headersByField["body"]) + match.rank}
		}
		return headerMatch{}
	case FieldPhotos:
		if !source.containsText(rows, urlStartPattern.MatchString) {
			return headerMatch{}
		}
	}
	return match
}

// isUnambiguousCondition leaves out "C", which is also a grade, and a car as opposed to a truck.
func isUnambiguousCondition(text string) bool {
	return conditions.FindTerm(text) != "" && vocabulary.FoldName(text) != "c"
}

func applyMapping(columns []*column, mapping ColumnMapping) error {
	for _, fieldName := range slices.Sorted(maps.Keys(mapping)) {
		header := mapping[fieldName]
		if headersByField[fieldName] == nil {
			return newMappingError("There is no field named “%.40s”.", fieldName)
		}
		if header == nil {
			continue
		}
		index := slices.IndexFunc(columns, func(source *column) bool { return source.header == *header })
		if index < 0 {
			index = slices.IndexFunc(columns, func(source *column) bool { return foldHeader(source.header) == foldHeader(*header) })
		}
		if index < 0 {
			return newMappingError("This file has no column named “%.40s”.", *header)
		}
		if columns[index].fieldName != "" {
			return newMappingError("The column “%.40s” is chosen for two fields.", *header)
		}
		columns[index].fieldName = fieldName
	}
	return nil
}

// assignBestColumns gives fieldName its best-ranked column that has values. Photos take them all.
func assignBestColumns(columns []*column, fieldName string) {
	var best *column
	for _, source := range columns {
		if source.fieldName != "" || source.candidate.fieldName != fieldName {
			continue
		}
		if fieldName == FieldPhotos {
			source.fieldName = fieldName
		}
		if best == nil || source.hasValues() && (!best.hasValues() || source.candidate.rank < best.candidate.rank) {
			best = source
		}
	}
	if best != nil {
		best.fieldName = fieldName
	}
}

// listPhotoColumns returns the main photo's column first, and numbered columns by their number.
func listPhotoColumns(columns []*column) []*column {
	getNumber := func(source *column) int {
		number, _ := strconv.Atoi(headerNumberPattern.FindString(source.header))
		return number
	}
	photoColumns := slices.DeleteFunc(slices.Clone(columns), func(source *column) bool { return source.fieldName != FieldPhotos })
	slices.SortStableFunc(photoColumns, func(first, second *column) int {
		return cmp.Or(getNumber(first)-getNumber(second), first.candidate.rank-second.candidate.rank)
	})
	return photoColumns
}

func (source *column) toAPI() api.ImportColumn {
	described := api.ImportColumn{Header: source.header, SampleValue: source.sampleValue}
	if source.fieldName != "" {
		described.FieldName = &source.fieldName
	}
	if source.candidate.fieldName != "" {
		described.CandidateFieldName = &source.candidate.fieldName
	} else if couldBePrice(source.header) {
		described.CandidateFieldName = new("listPrice")
	}
	return described
}
