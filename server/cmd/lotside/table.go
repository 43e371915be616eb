package main

import (
	"fmt"
	"io"
	"strings"
	"text/tabwriter"
	"unicode"
)

// printTable writes rows in aligned columns. Users choose names, so control characters, which a
// terminal would interpret, become spaces.
func printTable(output io.Writer, rows [][]string) error {
	writer := tabwriter.NewWriter(output, 0, 0, 2, ' ', 0)
	for _, row := range rows {
		cells := make([]string, len(row))
		for index, cell := range row {
			cells[index] = strings.Join(strings.FieldsFunc(cell, unicode.IsControl), " ")
		}
		if _, err := fmt.Fprintln(writer, strings.Join(cells, "\t")); err != nil {
			return err
		}
	}
	return writer.Flush()
}
