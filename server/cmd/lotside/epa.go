package main

import (
	"fmt"
	"os"

	"github.com/spf13/cobra"

	"lotside/internal/application"
	"lotside/internal/vin/epa"
)

func newEPACommand() *cobra.Command {
	return newCommandGroup("epa", "Manage EPA reference data", &cobra.Command{
		Use:   "import FILE",
		Short: "Replace the EPA data with fueleconomy.gov's vehicles.csv",
		Args:  cobra.ExactArgs(1),
		RunE:  withApplication(importEPAFile),
	})
}

func importEPAFile(command *cobra.Command, args []string, app *application.Application) error {
	file, err := os.Open(args[0])
	if err != nil {
		return err
	}
	defer func() { _ = file.Close() }()
	rowCount, err := epa.ImportVehicles(command.Context(), app.DB, file)
	if err != nil {
		return fmt.Errorf("import %s: %w", args[0], err)
	}
	command.Printf("Imported %d rows.\n", rowCount)
	return nil
}
