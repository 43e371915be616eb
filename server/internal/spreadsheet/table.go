// Package spreadsheet reads a table out of a CSV, TSV or xlsx file, within fixed limits.
package spreadsheet

import (
	"bytes"
	"errors"
	"regexp"
	"slices"
	"strings"

	"lotside/internal/apperror"
)

// MaxFileBytes and MaxRowCount bound a file. Empty rows and the header do not count as rows.
const (
	MaxFileBytes = 50 << 20
	MaxRowCount  = 20_000
)

const (
	maxColumnCount     = 1000
	maxCellCount       = 4_000_000
	maxHeaderRowNumber = 50
	// maxRowNumber is Excel's own limit, which a file of empty rows can reach.
	maxRowNumber = 1 << 20
)

// ErrNoHeader means that none of a file's first rows is a header.
var ErrNoHeader = errors.New("no header row found")

var (
	errTooManyRows    = apperror.TooLarge("This file has more than 20,000 rows. Split it into smaller files.")
	errTooMuchContent = apperror.TooLarge("This file holds too much data. Remove the columns and sheets you don't need, or split it.")
	errLegacyWorkbook = apperror.UnsupportedMedia(
		"This is an older or password-protected Excel file. Save it as .xlsx or CSV with no password.")

	vinCellPattern = regexp.MustCompile(`^[\s"]*[0-9A-Za-z]{13}\d{4}[\s"]*$`)

	zipSignature            = []byte("PK\x03\x04")
	legacyWorkbookSignature = []byte("\xD0\xCF\x11\xE0")
)

// Row is one row without its trailing empty cells. Number is the one that a spreadsheet shows.
type Row struct {
	Number int
	Cells  []string
	// HasExtraCells means that a stray separator may have moved cells to the right.
	HasExtraCells bool
}

// GetCell returns "" for an index past the row's end.
func (row Row) GetCell(index int) string {
	if index >= len(row.Cells) {
		return ""
	}
	return row.Cells[index]
}

// Table is a header and the rows below it, less empty rows and repetitions of the header.
type Table struct {
	Header []string
	Rows   []Row
	// SheetName is set when the table comes from a workbook that has several sheets.
	SheetName string
}

// HeaderPredicate reports whether cells are the header of the table to read.
type HeaderPredicate func(cells []string) bool

// ReadTable returns the table below the row that satisfies isHeader. Apart from
// ErrNoHeader, its errors are refusals to show to the user.
func ReadTable(content []byte, isHeader HeaderPredicate) (Table, error) {
	switch {
	case bytes.HasPrefix(content, zipSignature):
		return readWorkbook(content, isHeader)
	case bytes.HasPrefix(content, legacyWorkbookSignature):
		return Table{}, errLegacyWorkbook
	default:
		return readDelimitedText(content, isHeader)
	}
}

// tableBuilder collects rows in order, and stops at the first one that passes a limit.
type tableBuilder struct {
	isHeader HeaderPredicate
	table    Table
	// headerWidth and rowWidths count trailing empty cells too.
	headerWidth int
	rowWidths   []int
	cellCount   int
	byteCount   int
}

func (builder *tableBuilder) addRow(number int, cells []string) error {
	width := len(cells)
	for len(cells) > 0 && strings.TrimSpace(cells[len(cells)-1]) == "" {
		cells = cells[:len(cells)-1]
	}
	builder.cellCount += len(cells)
	for _, cell := range cells {
		builder.byteCount += len(cell)
	}
	table := &builder.table
	switch {
	case len(cells) > maxColumnCount || builder.cellCount > maxCellCount || builder.byteCount > MaxFileBytes:
		return errTooMuchContent
	case number > maxRowNumber:
		return errTooManyRows
	case table.Header == nil && number > maxHeaderRowNumber:
		return ErrNoHeader
	case number <= maxHeaderRowNumber && builder.isBetterHeader(cells):
		table.Header, builder.headerWidth = slices.Clone(cells), width
		table.Rows, builder.rowWidths = nil, nil
	case table.Header != nil && len(cells) > 0 && !slices.Equal(cells, table.Header):
		table.Rows = append(table.Rows, Row{Number: number, Cells: slices.Clone(cells)})
		builder.rowWidths = append(builder.rowWidths, width)
	}
	if len(table.Rows) > MaxRowCount {
		return errTooManyRows
	}
	return nil
}

// isBetterHeader lets a wider row replace a title that only resembles a header, such as
// "Sorted by, VIN", as long as that discards no vehicle.
func (builder *tableBuilder) isBetterHeader(cells []string) bool {
	return len(cells) > len(builder.table.Header) && builder.isHeader(cells) &&
		!slices.ContainsFunc(builder.table.Rows, func(row Row) bool { return containsVIN(row.Cells) })
}

func containsVIN(cells []string) bool {
	return slices.ContainsFunc(cells, vinCellPattern.MatchString)
}

func (builder *tableBuilder) getTable() (Table, error) {
	if builder.table.Header == nil {
		return Table{}, ErrNoHeader
	}
	return builder.table, nil
}
