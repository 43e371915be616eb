package main

import (
	"github.com/spf13/cobra"

	"lotside/internal/api"
	"lotside/internal/application"
)

func newLocationCommand() *cobra.Command {
	return newCommandGroup("location", "Manage locations", newLocationCreateCommand(), newLocationListCommand())
}

func newLocationCreateCommand() *cobra.Command {
	var details api.LocationDetails
	command := &cobra.Command{
		Use:   "create",
		Short: "Create a location and print its id",
		Args:  cobra.NoArgs,
		RunE: withApplication(func(command *cobra.Command, _ []string, app *application.Application) error {
			locationID, err := app.Dealership.CreateLocation(command.Context(), details)
			if err == nil {
				command.Println(locationID)
			}
			return err
		}),
	}
	command.Flags().StringVar(&details.Name, "name", "", "name of the location")
	command.Flags().StringVar(&details.City, "city", "", "city of the location")
	command.Flags().StringVar(&details.Timezone, "timezone", "", "IANA time zone, such as America/Chicago")
	requireFlags(command, "name", "city", "timezone")
	return command
}

func newLocationListCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "list",
		Short: "List the locations",
		Args:  cobra.NoArgs,
		RunE: withApplication(func(command *cobra.Command, _ []string, app *application.Application) error {
			locations, err := app.Dealership.ListLocations(command.Context())
			if err != nil {
				return err
			}
			rows := [][]string{{"ID", "NAME", "CITY", "TIMEZONE"}}
			for _, location := range locations {
				rows = append(rows, []string{location.ID.String(), location.Name, location.City, location.Timezone})
			}
			return printTable(command.OutOrStdout(), rows)
		}),
	}
}
