// Package inventoryfile converts between vehicles and the inventory files of dealer systems. It
// has no access to the database.
package inventoryfile

import (
	"bytes"
	"errors"
	"fmt"

	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/calendar"
	"lotside/internal/spreadsheet"
)

var (
	errEmptyFile   = apperror.Invalid("This file has no vehicles in it.", apperror.Fields{"file": "required"})
	errNoVINColumn = apperror.Invalid(
		"No VIN column was found. Use a CSV, TSV or .xlsx file that has a row of column names, one of them “VIN”.",
		apperror.Fields{"vin": "required"})
)

// Options are the admin's choices for one file.
type Options struct {
	ColumnMapping       ColumnMapping
	PricesIncludeDocFee bool
}

// Row is the vehicle that one row of a file describes. Its JSON is stored until it is imported.
type Row struct {
	Number int    `json:"number"`
	VIN    string `json:"vin"`
	// Fields has the zero value for each empty cell.
	Fields api.VehicleFields `json:"fields"`
	// EstimatedStockDate comes from an age in days, so it differs from one day's run to the next.
	EstimatedStockDate calendar.Date     `json:"estimatedStockDate"`
	PhotoURLs          []string          `json:"photoUrls"`
	Errors             []api.ImportError `json:"errors"`
}

// File is an inventory file as it was understood.
type File struct {
	Columns []api.ImportColumn
	// Notices tell the user how values were interpreted.
	Notices []string
	Rows    []Row
}

// Parse reads a file for location, whose date is today. A fault of the whole file is an
// apperror.Error, and a fault of one row is in that Row.
func Parse(content []byte, options Options, location api.Location, today calendar.Date) (File, error) {
	if len(bytes.TrimSpace(content)) == 0 {
		return File{}, errEmptyFile
	}
	table, err := spreadsheet.ReadTable(content, newHeaderPredicate(options.ColumnMapping))
	if errors.Is(err, spreadsheet.ErrNoHeader) {
		return File{}, errNoVINColumn
	}
	if err != nil {
		return File{}, err
	}
	if len(table.Rows) == 0 {
		return File{}, errEmptyFile
	}
	columns, err := mapColumns(table, options.ColumnMapping)
	if err != nil {
		return File{}, err
	}
	parser := newRowParser(table, columns, options, location, today)
	vinColumn := parser.columnsByField[FieldVIN]
	if err := checkVINColumn(vinColumn, table.Rows); err != nil {
		return File{}, err
	}

	file := File{Rows: make([]Row, len(table.Rows))}
	for _, source := range columns {
		file.Columns = append(file.Columns, source.toAPI())
	}
	for index, cells := range table.Rows {
		file.Rows[index] = parser.parseRow(cells)
	}
	markRepeatedVINs(file.Rows, vinColumn)
	file.Notices = parser.listNotices(table, file.Columns)
	return file, nil
}

// checkVINColumn also refuses a second table, whose cells would be read under the first's headers.
func checkVINColumn(vinColumn *column, rows []spreadsheet.Row) error {
	if vinColumn == nil {
		return errNoVINColumn
	}
	if row, hasSecondHeader := vinColumn.findRow(rows, isVINHeader); hasSecondHeader {
		message := fmt.Sprintf("Row %d starts a second table with other columns. Import each table from its own file.", row.Number)
		return apperror.Invalid(message, apperror.Fields{"file": "invalid"})
	}
	return nil
}

func markRepeatedVINs(rows []Row, vinColumn *column) {
	rowNumbersByVIN := map[string]int{}
	for index, row := range rows {
		if firstNumber, isRepeated := rowNumbersByVIN[row.VIN]; isRepeated {
			rows[index].addError(vinColumn, newCellError("duplicate", row.VIN, fmt.Sprintf("is also in row %d.", firstNumber)))
		} else if row.VIN != "" {
			rowNumbersByVIN[row.VIN] = row.Number
		}
	}
}

// addError does nothing if err is nil. source is nil for a fault of the whole row.
func (row *Row) addError(source *column, err *cellError) {
	if err == nil {
		return
	}
	importError := api.ImportError{RowNumber: row.Number, Code: err.code, Message: err.message}
	if source != nil {
		importError.Column = &source.header
	}
	row.Errors = append(row.Errors, importError)
}
