package spreadsheet

import (
	"bytes"
	"errors"
	"regexp"
	"strconv"
	"time"

	"github.com/xuri/excelize/v2"

	"lotside/internal/apperror"
)

// significantDigitCount is the precision of Excel's numbers. Later digits are binary noise.
const significantDigitCount = 15

var (
	errDamagedWorkbook = apperror.UnsupportedMedia("This isn't a readable Excel workbook. Save it again as .xlsx or CSV.")

	shownDatePattern   = regexp.MustCompile(`(?i)^\d{1,4}[-/]\d{1,2}\b|^\d\d?\.\d\d?\.\d\d|\b(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)`)
	shownAmountPattern = regexp.MustCompile(`^[\s$(-]*[1-9][\d,.]*(E\+\d+)?[\s)]*$`)
)

// readWorkbook reads the first visible sheet that has a header.
func readWorkbook(content []byte, isHeader HeaderPredicate) (Table, error) {
	if err := checkArchive(content); err != nil {
		return Table{}, err
	}
	workbook, err := excelize.OpenReader(bytes.NewReader(content),
		excelize.Options{UnzipSizeLimit: maxUnzippedBytes, UnzipXMLSizeLimit: maxBufferedPartBytes})
	if workbook != nil {
		defer func() { _ = workbook.Close() }()
	}
	if err != nil || len(workbook.GetSheetList()) == 0 {
		return Table{}, errDamagedWorkbook
	}
	sheetNames := workbook.GetSheetList()
	for _, sheetName := range sheetNames {
		if isVisible, _ := workbook.GetSheetVisible(sheetName); !isVisible {
			continue
		}
		table, err := readSheet(workbook, sheetName, isHeader)
		if len(sheetNames) > 1 {
			table.SheetName = sheetName
		}
		if !errors.Is(err, ErrNoHeader) {
			return table, err
		}
	}
	return Table{}, ErrNoHeader
}

// readSheet iterates the sheet twice in step, for each cell's shown text and its stored value.
func readSheet(workbook *excelize.File, sheetName string, isHeader HeaderPredicate) (Table, error) {
	properties, propertiesErr := workbook.GetWorkbookProps()
	shownRows, shownErr := workbook.Rows(sheetName)
	storedRows, storedErr := workbook.Rows(sheetName)
	if errors.Join(propertiesErr, shownErr, storedErr) != nil {
		return Table{}, errDamagedWorkbook
	}
	defer func() { _, _ = shownRows.Close(), storedRows.Close() }()
	uses1904Dates := properties.Date1904 != nil && *properties.Date1904

	builder := tableBuilder{isHeader: isHeader}
	paddedCellCount := 0
	for rowNumber := 1; shownRows.Next() && storedRows.Next(); rowNumber++ {
		shownCells, shownErr := shownRows.Columns()
		cells, storedErr := storedRows.Columns(excelize.Options{RawCellValue: true})
		if errors.Join(shownErr, storedErr) != nil {
			return Table{}, errDamagedWorkbook
		}
		// excelize pads a row up to its last value, so a blank far to the right costs time too.
		if paddedCellCount += len(cells); paddedCellCount > maxCellCount {
			return Table{}, errTooMuchContent
		}
		for index := range min(len(cells), len(shownCells)) {
			cells[index] = chooseCellText(shownCells[index], cells[index], uses1904Dates)
		}
		if err := builder.addRow(rowNumber, cells); err != nil {
			return Table{}, err
		}
	}
	if shownRows.Error() != nil {
		return Table{}, errDamagedWorkbook
	}
	return builder.getTable()
}

// chooseCellText returns the shown text, which keeps leading zeros, units and currency signs.
// Dates and plain amounts come from the stored number, because their format can reorder or round.
func chooseCellText(shown, stored string, uses1904Dates bool) string {
	number, err := strconv.ParseFloat(stored, 64)
	if shown == stored || err != nil {
		return shown
	}
	if date, err := excelize.ExcelDateToTime(number, uses1904Dates); err == nil && shownDatePattern.MatchString(shown) {
		return date.Format(time.DateOnly)
	}
	if shownAmountPattern.MatchString(shown) {
		return strconv.FormatFloat(number, 'g', significantDigitCount, 64)
	}
	return shown
}
