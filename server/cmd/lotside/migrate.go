package main

import (
	"github.com/spf13/cobra"

	"lotside/internal/application"
	"lotside/internal/database"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Bring the database schema up to date",
		Args:  cobra.NoArgs,
		RunE: withApplication(func(command *cobra.Command, _ []string, app *application.Application) error {
			return database.Migrate(command.Context(), app.Pool)
		}),
	}
}
