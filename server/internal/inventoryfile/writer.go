package inventoryfile

import (
	"encoding/csv"
	"io"
	"slices"
	"strings"

	"golang.org/x/text/encoding/unicode"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/csvcell"
)

// Writer writes vehicles as a CSV file that Parse reads back.
type Writer struct {
	records     *csv.Writer
	disclaimers []api.Disclaimer
	role        api.Role
}

// NewWriter returns a Writer of the values that role may see. disclaimers are the location's.
func NewWriter(output io.Writer, disclaimers []api.Disclaimer, role api.Role) *Writer {
	// Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
	return &Writer{records: csv.NewWriter(unicode.UTF8BOM.NewEncoder().Writer(output)), disclaimers: disclaimers, role: role}
}

// WriteHeader writes the column names.
func (writer *Writer) WriteHeader() error {
	headers := []string{"VIN", "Status"}
	for _, exported := range writer.listVisibleFields(api.VehicleFields{}) {
		headers = append(headers, exported.exportHeader)
	}
	return writer.records.Write(append(headers, "Photo URLs"))
}

// WriteVehicle writes one row, in which no cell is a formula to a spreadsheet.
func (writer *Writer) WriteVehicle(vehicle api.Vehicle, photoURLs []string) error {
	cells := []string{vehicle.VIN, string(vehicle.Status)}
	for _, exported := range writer.listVisibleFields(vehicle.VehicleFields) {
		cells = append(cells, csvcell.EscapeFormula(exported.formatValue()))
	}
	return writer.records.Write(append(cells, strings.Join(photoURLs, "|")))
}

// Flush writes the buffered rows.
func (writer *Writer) Flush() error {
	writer.records.Flush()
	return writer.records.Error()
}

func (writer *Writer) listVisibleFields(fields api.VehicleFields) []field {
	redacted := access.RedactFields(fields, writer.role)
	return slices.DeleteFunc(bindFields(&redacted, writer.disclaimers), func(exported field) bool {
		return exported.name == "dealerCost" && !access.CanSeeDealerCost(writer.role)
	})
}
