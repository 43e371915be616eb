package main

import (
	"encoding/json"
	"os"
	"path/filepath"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"lotside/internal/access"
	"lotside/internal/application"
	"lotside/internal/importer"
)

func newInventoryCommand() *cobra.Command {
	return newCommandGroup("inventory", "Import and export vehicles", newInventoryImportCommand(), newInventoryExportCommand())
}

func newInventoryImportCommand() *cobra.Command {
	var locationID uuid.UUID
	var upload importer.Upload
	var isDryRun bool
	command := &cobra.Command{
		Use:   "import FILE",
		Short: "Import a CSV, TSV or xlsx file, and print the result as JSON",
		Args:  cobra.ExactArgs(1),
		RunE: withApplication(func(command *cobra.Command, args []string, app *application.Application) error {
			file, err := os.Open(args[0])
			if err != nil {
				return err
			}
			defer func() { _ = file.Close() }()
			upload.FileName, upload.Content = filepath.Base(args[0]), file
			if !isDryRun {
				return runImport(command, app.Importer, locationID, upload)
			}
			preview, err := app.Importer.PreviewImport(command.Context(), access.NewOperator(locationID), locationID, upload)
			if err != nil {
				return err
			}
			return printJSON(command, preview)
		}),
	}
	flags := command.Flags()
	flags.TextVar(&locationID, "location-id", uuid.Nil, "id of the location")
	flags.BoolVar(&isDryRun, "dry-run", false, "print the preview and change nothing")
	flags.StringVar(&upload.ColumnMapping, "column-mapping", "", `JSON such as {"listPrice": "Internet Price", "dealerCost": null}`)
	flags.BoolVar(&upload.PricesIncludeDocFee, "prices-include-doc-fee", false, "subtract the doc fee from list and special prices")
	flags.BoolVar(&upload.CheckDigitOverride, "check-digit-override", false, "accept VINs that fail the check digit")
	requireFlags(command, "location-id")
	return command
}

// runImport applies the rows itself, so that it needs no running server. Photos wait for one.
func runImport(command *cobra.Command, service *importer.Service, locationID uuid.UUID, upload importer.Upload) error {
	ctx, operator := command.Context(), access.NewOperator(locationID)
	started, err := service.StartImport(ctx, operator, locationID, upload)
	if err != nil {
		return err
	}
	if err := service.ApplyRows(ctx, started.ImportID); err != nil {
		return err
	}
	progress, err := service.GetImport(ctx, operator, started.ImportID)
	if err != nil {
		return err
	}
	if progress.ErrorCount > 0 {
		command.PrintErrf("lotside: skipped %d of %d rows; see \"errors\" in the output\n", progress.ErrorCount, progress.RowCount)
	}
	return printJSON(command, progress)
}

func newInventoryExportCommand() *cobra.Command {
	var locationID uuid.UUID
	command := &cobra.Command{
		Use:   "export",
		Short: "Print a location's vehicles as CSV, with dealer cost",
		Args:  cobra.NoArgs,
		RunE: withApplication(func(command *cobra.Command, _ []string, app *application.Application) error {
			content, err := app.Importer.ExportVehicles(command.Context(), access.NewOperator(locationID), locationID)
			if err != nil {
				return err
			}
			_, err = command.OutOrStdout().Write(content)
			return err
		}),
	}
	command.Flags().TextVar(&locationID, "location-id", uuid.Nil, "id of the location")
	requireFlags(command, "location-id")
	return command
}

func printJSON(command *cobra.Command, value any) error {
	encoder := json.NewEncoder(command.OutOrStdout())
	encoder.SetIndent("", "  ")
	encoder.SetEscapeHTML(false)
	return encoder.Encode(value)
}
