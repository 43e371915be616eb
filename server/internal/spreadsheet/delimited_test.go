package spreadsheet

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"
)

func hasVINCell(cells []string) bool {
	return slices.Contains(cells, "VIN")
}

func readRows[Content string | []byte](t *testing.T, content Content) []Row {
	t.Helper()
	table, err := ReadTable([]byte(content), hasVINCell)
	require.NoError(t, err)
	return table.Rows
}

func TestReadTableGivesSameCellsForEachSavedForm(t *testing.T) {
	utf16Text, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String("VIN\tTrim\tColor\r\nA\t\tCafé, dark")
	require.NoError(t, err)
	for name, content := range map[string]string{
		"commas":                  "VIN,Trim,Color\nA,,\"Café, dark\"\n",
		"semicolons":              "VIN;Trim;Color\nA;;Café, dark",
		"tabs":                    "VIN\tTrim\tColor\nA\t\tCafé, dark",
		"pipes":                   "VIN|Trim|Color\nA||Café, dark",
		"byte order mark":         "\uFEFF\"VIN\";Trim;Color\nA;;Café, dark",
		"Excel's Unicode text":    utf16Text,
		"carriage returns":        "VIN;Trim;Color\rA;;Café, dark\r",
		"space after separators":  "VIN, Trim, Color\nA, , \"Café, dark\"",
		"separator line":          "sep=;\nVIN;Trim;Color\nA;;Café, dark",
		"title rows":              "Stock, by age, VIN order\n\nVIN;Trim;Color\nA;;Café, dark",
		"a title with a VIN cell": "Sorted by;VIN\nStore;North\nVIN;Trim;Color\nA;;Café, dark",
		"empty rows and columns":  "VIN;Trim;Color;\n;;;\n  \nA;;Café, dark;\n;;;\n",
		"repeated header":         "VIN;Trim;Color\nA;;Café, dark\nVIN;Trim;Color",
	} {
		t.Run(name, func(t *testing.T) {
			rows := readRows(t, content)

			require.Len(t, rows, 1)
			require.Equal(t, []string{"A", "", "Café, dark"}, rows[0].Cells)
		})
	}
}

func TestReadTableNumbersRowsAsSpreadsheetDoes(t *testing.T) {
	actual := readRows(t, "VIN,Note\nA,\"two\nlines\"\n\nB,one")

	require.Equal(t, []Row{{Number: 2, Cells: []string{"A", "two\nlines"}}, {Number: 4, Cells: []string{"B", "one"}}}, actual)
}

func TestReadTableKeepsUnquotedInchMark(t *testing.T) {
	require.Equal(t, []string{"A", `18" wheels`}, readRows(t, "VIN\tNote\nA\t18\" wheels\nB\tnone")[0].Cells)
}

func TestReadTableAcceptsMaxRowCount(t *testing.T) {
	require.Len(t, readRows(t, "VIN\n"+strings.Repeat("A\n", MaxRowCount)), 20_000)
}

func TestReadTableRefusesText(t *testing.T) {
	for _, testCase := range []struct{ name, content, expectedMessage string }{
		{"without a header", "Make,Model\nFord,Edge", "no header row"},
		{"with too many rows", "VIN\n" + strings.Repeat("A\n", MaxRowCount+1), "more than 20,000 rows"},
		{"with too many columns", "VIN" + strings.Repeat(",x", maxColumnCount), "too much data"},
		{"with an endless row", "VIN\n" + strings.Repeat(",", 2*maxRecordBytes), "Row 2 is too long"},
		{"with a quote that encloses later rows", "VIN,Note\nA,\"open\n1HGCM82633A004352,lost\n", "Row 2 has a quotation mark"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			_, err := ReadTable([]byte(testCase.content), hasVINCell)

			require.ErrorContains(t, err, testCase.expectedMessage)
		})
	}
}

func TestReadTableMarksRowsWithExtraCells(t *testing.T) {
	for _, testCase := range []struct {
		name, content string
		expected      bool
	}{
		{"a value past the header", "VIN,Price\nA,24,920\nB,900", true},
		{"an empty cell pushed past the header", "VIN,Price,Miles\nA,24,920,\nB,900,", true},
		{"a separator at the end of every row", "VIN,Price\nA,24920,\nB,900,", false},
		{"a note in a column that has no name", "VIN,Price,\nA,24920,on hold\nB,900,", false},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			require.Equal(t, testCase.expected, readRows(t, testCase.content)[0].HasExtraCells)
		})
	}
}

func TestReadTableKeepsVehiclesAboveWiderHeader(t *testing.T) {
	actual := readRows(t, "VIN\n1HGCM82633A004352\nVIN,Price\nB,900")

	require.Equal(t, []string{"1HGCM82633A004352"}, actual[0].Cells)
}
