// Package adfeed writes listings as the CSV files that advertising channels download.
package adfeed

import (
	"encoding/csv"
	"io"
	"slices"

	"lotside/internal/api"
	"lotside/internal/csvcell"
)

// Format is one channel's file layout and requirements.
type Format struct {
	Channel api.Channel
	columns []column
	// checkLocationFields maps the JSON name of each required field to whether it has a value.
	checkLocationFields func(api.Location) map[string]bool
}

// row is the source of one line's cells.
type row struct {
	api.Listing
	location api.Location
}

type column struct {
	name    string
	getCell func(row) string
}

// numericColumnNames lists the columns whose leading minus sign is not a formula.
var numericColumnNames = []string{"latitude", "longitude"}

// GetStatus says whether listing is in the feed, and which absent fields keep it out.
func (format Format) GetStatus(location api.Location, listing api.Listing) api.ChannelStatus {
	missingVehicleFields := listMissingFields(map[string]bool{
		"extColor": hasText(listing.ExtColor),
		"photos":   len(listing.Photos) > 0,
	})
	missingLocationFields := format.ListMissingLocationFields(location)
	return api.ChannelStatus{
		Channel:               format.Channel,
		IsListed:              len(missingVehicleFields) == 0 && len(missingLocationFields) == 0,
		MissingVehicleFields:  missingVehicleFields,
		MissingLocationFields: missingLocationFields,
	}
}

// ListMissingLocationFields returns the absent fields that keep all of a location's listings out.
func (format Format) ListMissingLocationFields(location api.Location) []string {
	return listMissingFields(format.checkLocationFields(location))
}

// WriteHeader writes the line of column names.
func (format Format) WriteHeader(output io.Writer) error {
	names := make([]string, len(format.columns))
	for index, column := range format.columns {
		names[index] = column.name
	}
	return csv.NewWriter(output).WriteAll([][]string{names})
}

// WriteRows writes a line for each of listings that has the required fields.
func (format Format) WriteRows(output io.Writer, location api.Location, listings []api.Listing) error {
	var records [][]string
	for _, listing := range listings {
		if format.GetStatus(location, listing).IsListed {
			records = append(records, format.buildCells(row{Listing: listing, location: location}))
		}
	}
	return csv.NewWriter(output).WriteAll(records)
}

func (format Format) buildCells(source row) []string {
	cells := make([]string, len(format.columns))
	for index, column := range format.columns {
		cells[index] = column.getCell(source)
		if !slices.Contains(numericColumnNames, column.name) {
			cells[index] = csvcell.EscapeFormula(cells[index])
		}
	}
	return cells
}

func listMissingFields(isPresentByName map[string]bool) []string {
	names := []string{}
	for name, isPresent := range isPresentByName {
		if !isPresent {
			names = append(names, name)
		}
	}
	slices.Sort(names)
	return names
}
