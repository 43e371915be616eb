package spreadsheet

import (
	"bufio"
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"lotside/internal/apperror"
)

const (
	separators     = ",\t;|"
	maxRecordBytes = 256 << 10
)

func readDelimitedText(content []byte, isHeader HeaderPredicate) (Table, error) {
	reader := newRecordReader(content, findSeparator(content, isHeader))
	builder := tableBuilder{isHeader: isHeader}
	for {
		row, err := reader.readRow()
		if errors.Is(err, io.EOF) {
			markExtraCells(builder.table.Rows, builder.rowWidths, builder.headerWidth)
			return builder.getTable()
		}
		if err != nil {
			return Table{}, err
		}
		if containsOtherRows(row, reader.records.Comma, len(builder.table.Header)) {
			return Table{}, newRowError(row.Number, `has a quotation mark (") that is never closed`)
		}
		if err := builder.addRow(row.Number, row.Cells); err != nil {
			return Table{}, err
		}
	}
}

// markExtraCells marks the rows that are wider than the header, except by empty cells that every
// row has: some systems end each row with a separator.
func markExtraCells(rows []Row, rowWidths []int, headerWidth int) {
	if len(rows) == 0 {
		return
	}
	expectedWidth := max(headerWidth, slices.Min(rowWidths))
	for index, row := range rows {
		rows[index].HasExtraCells = len(row.Cells) > headerWidth || rowWidths[index] > expectedWidth
	}
}

// findSeparator returns the separator that gives the widest header.
func findSeparator(content []byte, isHeader HeaderPredicate) rune {
	bestSeparator, bestColumnCount := ',', 0
	for _, separator := range separators {
		reader := newRecordReader(content, separator)
		for range maxHeaderRowNumber {
			row, err := reader.readRow()
			if err != nil {
				break
			}
			if len(row.Cells) > bestColumnCount && isHeader(row.Cells) {
				bestSeparator, bestColumnCount = separator, len(row.Cells)
			}
		}
	}
	return bestSeparator
}

// lineFeedReader turns each lone carriage return, which encoding/csv does not take for a line end,
// into a line feed.
type lineFeedReader struct {
	source *bufio.Reader
}

func (reader lineFeedReader) Read(buffer []byte) (int, error) {
	for index := range buffer {
		character, err := reader.source.ReadByte()
		if err != nil {
			return index, err
		}
		if character == '\r' {
			if next, _ := reader.source.Peek(1); string(next) != "\n" {
				character = '\n'
			}
		}
		buffer[index] = character
	}
	return len(buffer), nil
}

type recordReader struct {
	// source bounds one record, since encoding/csv allocates 40 bytes for each separator in it.
	source  *io.LimitedReader
	records *csv.Reader
	// quotedLineCount counts line breaks inside cells, which start no new row in a spreadsheet.
	quotedLineCount int
}

func newRecordReader(content []byte, separator rune) *recordReader {
	text := transform.NewReader(bytes.NewReader(content), unicode.BOMOverride(unicode.UTF8.NewDecoder()))
	source := &io.LimitedReader{R: lineFeedReader{bufio.NewReader(text)}}
	records := csv.NewReader(source)
	records.Comma = separator
	records.FieldsPerRecord = -1
	records.ReuseRecord = true
	// Many systems write inch marks, as in 18" wheels, without quoting the cell.
	records.LazyQuotes = true
	records.TrimLeadingSpace = separator != '\t'
	return &recordReader{source: source, records: records}
}

// readRow returns a row whose Cells are valid until the next call.
func (reader *recordReader) readRow() (Row, error) {
	reader.source.N = maxRecordBytes
	cells, err := reader.records.Read()
	if err != nil {
		return Row{}, err
	}
	lineNumber, _ := reader.records.FieldPos(0)
	row := Row{Number: lineNumber - reader.quotedLineCount, Cells: cells}
	if reader.source.N == 0 {
		return Row{}, newRowError(row.Number, `is too long, or has a quotation mark (") that is never closed`)
	}
	for _, cell := range cells {
		reader.quotedLineCount += strings.Count(cell, "\n")
	}
	return row, nil
}

// containsOtherRows reports whether a cell continues with a line that has every column and a VIN.
// LazyQuotes reads the rows after an unclosed quotation mark as part of that cell.
func containsOtherRows(row Row, separator rune, columnCount int) bool {
	for _, cell := range row.Cells {
		_, continuation, _ := strings.Cut(cell, "\n")
		for line := range strings.Lines(continuation) {
			fields := strings.Split(line, string(separator))
			if len(fields) >= columnCount && containsVIN(fields) {
				return true
			}
		}
	}
	return false
}

func newRowError(rowNumber int, problem string) error {
	return apperror.Invalid(fmt.Sprintf("Row %d %s.", rowNumber, problem), apperror.Fields{"file": "invalid"})
}
