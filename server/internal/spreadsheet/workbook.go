package spreadsheet

import (
	"archive/zip"
	"bytes"
	"errors"
	"regexp"
	"strconv"
	"time"

	"github.com/xuri/excelize/v2"

	"lotside/internal/apperror"
)

const (
	maxUnzippedBytes = 100 << 20
	// maxBufferedPartBytes bounds the XML that excelize parses whole. It streams larger sheets and
	// shared strings from temporary files.
	maxBufferedPartBytes = 4 << 20
	// Real sheets compress about tenfold. The ratio of a small part does not matter.
	maxCompressionRatio = 100
	smallPartBytes      = 64 << 10
	// significantDigitCount is the precision of Excel's numbers. Later digits are binary noise.
	significantDigitCount = 15
)

var (
	errDamagedWorkbook = apperror.UnsupportedMedia("This isn't a readable Excel workbook. Save it again as .xlsx or CSV.")

	unboundedPartPattern = regexp.MustCompile(`(?i)^xl/(worksheets/sheet|sharedStrings\.xml$|media/)`)
	shownDatePattern     = regexp.MustCompile(`(?i)^\d{1,4}[-/]\d{1,2}\b|^\d\d?\.\d\d?\.\d\d|\b(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)`)
	shownAmountPattern   = regexp.MustCompile(`^[\s$(-]*[1-9][\d,.]*(E\+\d+)?[\s)]*$`)
)

// readWorkbook reads the first visible sheet that has a header.
func readWorkbook(content []byte, isHeader HeaderPredicate) (Table, error) {
	if err := checkUnzippedSize(content); err != nil {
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

// checkUnzippedSize reads only the declared sizes, which archive/zip enforces when it decompresses.
func checkUnzippedSize(content []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return errDamagedWorkbook
	}
	remainingBytes := uint64(maxUnzippedBytes)
	for _, part := range archive.File {
		size := part.UncompressedSize64
		isOvercompressed := size > smallPartBytes && size/maxCompressionRatio > part.CompressedSize64
		isTooLargeToParse := size > maxBufferedPartBytes && !unboundedPartPattern.MatchString(part.Name)
		if size > remainingBytes || isOvercompressed || isTooLargeToParse {
			return errTooMuchContent
		}
		remainingBytes -= size
	}
	return nil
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
	for rowNumber := 1; shownRows.Next() && storedRows.Next(); rowNumber++ {
		shownCells, shownErr := shownRows.Columns()
		cells, storedErr := storedRows.Columns(excelize.Options{RawCellValue: true})
		if errors.Join(shownErr, storedErr) != nil {
			return Table{}, errDamagedWorkbook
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
