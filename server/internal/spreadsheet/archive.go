package spreadsheet

import (
	"archive/zip"
	"bytes"
	"encoding/xml"
	"errors"
	"io"
	"regexp"
	"strconv"
	"strings"

	"github.com/xuri/excelize/v2"
	"golang.org/x/net/html/charset"
)

const (
	maxUnzippedBytes = 100 << 20
	// maxBufferedPartBytes bounds the XML that excelize parses whole. It streams larger sheets and
	// shared strings from temporary files.
	maxBufferedPartBytes = 4 << 20
	// Real sheets compress about tenfold. The ratio of a small part does not matter.
	maxCompressionRatio = 100
	smallPartBytes      = 64 << 10

	maxElementDepth = 100
	// maxSharedElementBytes bounds a shared string or a number format, which excelize copies into
	// each cell that refers to it.
	maxSharedElementBytes = 64 << 10
)

var streamedPartPattern = regexp.MustCompile(`(?i)^xl/(worksheets/sheet|sharedStrings\.xml$)`)

// checkArchive refuses an xlsx file that would make excelize allocate far more than its size.
func checkArchive(content []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return errDamagedWorkbook
	}
	if !hasAcceptableSizes(archive.File) {
		return errTooMuchContent
	}
	for _, part := range archive.File {
		err := checkPart(part)
		if errors.Is(err, errXMLPastLimit) {
			return errTooMuchContent
		}
		// excelize takes malformed XML for the end of a sheet. Other parts need not be XML.
		if err != nil && streamedPartPattern.MatchString(part.Name) {
			return errDamagedWorkbook
		}
	}
	return nil
}

// hasAcceptableSizes reads only the declared sizes, which archive/zip enforces when it decompresses.
func hasAcceptableSizes(parts []*zip.File) bool {
	remainingBytes := uint64(maxUnzippedBytes)
	for _, part := range parts {
		size := part.UncompressedSize64
		isOvercompressed := size > smallPartBytes && size/maxCompressionRatio > part.CompressedSize64
		isParsedWhole := !streamedPartPattern.MatchString(part.Name) && !strings.HasPrefix(part.Name, "xl/media/")
		if size > remainingBytes || isOvercompressed || isParsedWhole && size > maxBufferedPartBytes {
			return false
		}
		remainingBytes -= size
	}
	return true
}

var errXMLPastLimit = errors.New("XML is past a limit of depth, row width or shared element size")

func checkPart(part *zip.File) error {
	content, err := part.Open()
	if err != nil {
		return err
	}
	defer func() { _ = content.Close() }()
	decoder := xml.NewDecoder(content)
	decoder.CharsetReader = charset.NewReaderLabel

	var elementOffsets []int64
	var rowNumber, maxSeenRowNumber, rowCellCount, rowValueCount int
	for len(elementOffsets) <= maxElementDepth && rowCellCount <= excelize.MaxColumns && rowValueCount <= maxColumnCount {
		offset := decoder.InputOffset()
		token, err := decoder.Token()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return err
		}
		switch element := token.(type) {
		case xml.StartElement:
			elementOffsets = append(elementOffsets, offset)
			switch element.Name.Local {
			case "row":
				// excelize joins a row to the previous one unless its number is higher.
				if rowNumber = getRowNumber(element, rowNumber); rowNumber > maxSeenRowNumber {
					maxSeenRowNumber, rowCellCount, rowValueCount = rowNumber, 0, 0
				}
			case "c":
				rowCellCount++
			case "v":
				rowValueCount++
			}
		case xml.EndElement:
			lastIndex := len(elementOffsets) - 1
			isShared := element.Name.Local == "si" || element.Name.Local == "numFmt"
			if isShared && decoder.InputOffset()-elementOffsets[lastIndex] > maxSharedElementBytes {
				return errXMLPastLimit
			}
			elementOffsets = elementOffsets[:lastIndex]
		}
	}
	return errXMLPastLimit
}

func getRowNumber(row xml.StartElement, previousNumber int) int {
	for _, attribute := range row.Attr {
		if attribute.Name.Local == "r" {
			number, _ := strconv.Atoi(attribute.Value)
			return number
		}
	}
	return previousNumber + 1
}
