package spreadsheet

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
)

// newWorkbook returns a workbook with a VIN header in A1 and value in A2.
func newWorkbook(t *testing.T, value any, numberFormat string) *excelize.File {
	t.Helper()
	workbook := excelize.NewFile()
	styleID, err := workbook.NewStyle(&excelize.Style{CustomNumFmt: &numberFormat})
	require.NoError(t, err)
	require.NoError(t, workbook.SetSheetCol("Sheet1", "A1", &[]any{"VIN", value}))
	require.NoError(t, workbook.SetCellStyle("Sheet1", "A2", "A2", styleID))
	return workbook
}

func encodeWorkbook(t *testing.T, workbook *excelize.File) []byte {
	t.Helper()
	buffer, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return buffer.Bytes()
}

func TestReadTableReadsFormattedCells(t *testing.T) {
	for _, testCase := range []struct {
		name                   string
		value                  any
		numberFormat, expected string
	}{
		{"a day-first date is unambiguous", 45813, "dd/mm/yyyy", "2025-06-05"},
		{"a date shown without its year keeps it", 45813, "d-mmm", "2025-06-05"},
		{"an amount keeps the cents that its format hides", 24999.49, `"$"#,##0`, "24999.49"},
		{"an amount loses binary noise", 17592.120000000003, "General", "17592.12"},
		{"a stock number keeps its zeros", 710, "00000", "00710"},
		{"a unit in the format is kept", 7560, `0 "km"`, "7560 km"},
		{"a foreign currency sign is kept", 9500, `"€"0`, "€9500"},
		{"a boolean is a word", true, "General", "TRUE"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			content := encodeWorkbook(t, newWorkbook(t, testCase.value, testCase.numberFormat))

			require.Equal(t, []Row{{Number: 2, Cells: []string{testCase.expected}}}, readRows(t, content))
		})
	}
}

func TestReadTableHonors1904DateSystem(t *testing.T) {
	workbook := newWorkbook(t, 44351, "m/d/yy")
	require.NoError(t, workbook.SetWorkbookProps(&excelize.WorkbookPropsOptions{Date1904: new(true)}))

	require.Equal(t, []string{"2025-06-05"}, readRows(t, encodeWorkbook(t, workbook))[0].Cells)
}

func TestReadTableSkipsSheetWithoutHeader(t *testing.T) {
	workbook := excelize.NewFile()
	_, err := workbook.NewSheet("Stock")
	require.NoError(t, err)
	require.NoError(t, workbook.SetSheetCol("Stock", "A3", &[]any{"VIN", nil, "A"}))

	actual, err := ReadTable(encodeWorkbook(t, workbook), hasVINCell)

	require.NoError(t, err)
	require.Equal(t, Table{Header: []string{"VIN"}, Rows: []Row{{Number: 5, Cells: []string{"A"}}}, SheetName: "Stock"}, actual)
}

func TestReadTableRefusesTruncatedWorkbook(t *testing.T) {
	content := encodeWorkbook(t, newWorkbook(t, "A", "General"))

	_, err := ReadTable(content[:len(content)/2], hasVINCell)

	require.Equal(t, errDamagedWorkbook, err)
}

func TestReadTableRefusesLegacyWorkbook(t *testing.T) {
	_, err := ReadTable([]byte("\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1"), hasVINCell)

	require.Equal(t, errLegacyWorkbook, err)
}

func TestReadTableRefusesSheetPaddedToLastColumn(t *testing.T) {
	workbook := excelize.NewFile()
	writer, err := workbook.NewStreamWriter("Sheet1")
	require.NoError(t, err)
	require.NoError(t, writer.SetRow("A1", []any{"VIN"}))
	for rowNumber := 2; rowNumber < 300; rowNumber++ {
		require.NoError(t, writer.SetRow(fmt.Sprint("XFD", rowNumber), []any{" "}))
	}
	require.NoError(t, writer.Flush())

	_, err = ReadTable(encodeWorkbook(t, workbook), hasVINCell)

	require.Equal(t, errTooMuchContent, err)
}
