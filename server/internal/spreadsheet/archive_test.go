package spreadsheet

import (
	"archive/zip"
	"bytes"
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

// encodeArchive does not compress its one part, so that the compression ratio refuses nothing.
func encodeArchive(t *testing.T, partName, text string) []byte {
	t.Helper()
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	part, err := archive.CreateHeader(&zip.FileHeader{Name: partName, Method: zip.Store})
	require.NoError(t, err)
	_, err = io.WriteString(part, text)
	require.NoError(t, err)
	require.NoError(t, archive.Close())
	return content.Bytes()
}

func TestReadTableRefusesWorkbookByDeclaredSize(t *testing.T) {
	for name, part := range map[string]zip.FileHeader{
		"a sheet past the total limit": {Name: "xl/worksheets/sheet1.xml", UncompressedSize64: 101 << 20, CompressedSize64: 10 << 20},
		"an overcompressed sheet":      {Name: "xl/worksheets/sheet1.xml", UncompressedSize64: 50 << 20, CompressedSize64: 50 << 10},
		"styles too large to parse":    {Name: "xl/styles.xml", UncompressedSize64: 5 << 20, CompressedSize64: 1 << 20},
	} {
		t.Run(name, func(t *testing.T) {
			var content bytes.Buffer
			archive := zip.NewWriter(&content)
			_, err := archive.CreateRaw(&part)
			require.NoError(t, err)
			require.NoError(t, archive.Close())

			_, err = ReadTable(content.Bytes(), hasVINCell)

			require.Equal(t, errTooMuchContent, err)
		})
	}
}

func TestCheckArchiveBoundsXML(t *testing.T) {
	const sheetName = "xl/worksheets/sheet1.xml"
	for _, testCase := range []struct {
		name, partName, text string
		expected             error
	}{
		{"deep nesting", sheetName, strings.Repeat("<a>", 101), errTooMuchContent},
		{"too many cells in a row", sheetName, "<row>" + strings.Repeat("<c/>", 16_385) + "</row>", errTooMuchContent},
		{"too many values in a row", sheetName, "<row>" + strings.Repeat("<c><v>0</v></c>", 1001) + "</row>", errTooMuchContent},
		{"too many values under one row number", sheetName, strings.Repeat(`<row r="2"><c><v>0</v></c></row>`, 1001), errTooMuchContent},
		{"a long shared string", "xl/sharedStrings.xml", "<si>" + strings.Repeat("<r><t>text</t></r>", 4000) + "</si>", errTooMuchContent},
		{"a long number format", "xl/styles.xml", `<numFmt formatCode="` + strings.Repeat("0", 70_000) + `"/>`, errTooMuchContent},
		{"a malformed sheet", sheetName, "<row/><<row/>", errDamagedWorkbook},
		{"a row formatted to the last column", sheetName, "<row>" + strings.Repeat(`<c s="1"/>`, 16_384) + "</row>", nil},
		{"many narrow rows", sheetName, strings.Repeat("<row><c><v>0</v></c></row>", 1001), nil},
		{"an image", "xl/media/image1.png", "\x89PNG<\x00", nil},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			require.Equal(t, testCase.expected, checkArchive(encodeArchive(t, testCase.partName, testCase.text)))
		})
	}
}
