package main

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"runtime"

	"github.com/spf13/cobra"

	"lotside/internal/application"
	"lotside/internal/database"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Run the API, sockets, background jobs and the schedule",
		Args:  cobra.NoArgs,
		RunE:  withApplication(runServer),
	}
}

func runServer(command *cobra.Command, _ []string, app *application.Application) error {
	ctx := command.Context()
	hasPending, err := database.HasPendingMigrations(ctx, app.Pool)
	if err != nil {
		return fmt.Errorf("check migrations: %w", err)
	}
	if hasPending {
		return errors.New("the database at DATABASE_URL has pending migrations: run `lotside migrate`")
	}
	hasVINData, err := app.Decoder.HasData(ctx)
	if err != nil {
		return fmt.Errorf("check VIN data: %w", err)
	}
	if !hasVINData {
		slog.WarnContext(ctx, "schema vpic is missing, so VINs decode to blank fields; see docs/vin-data.md")
	}

	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", app.Config.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	// The live heap is a few megabytes, so Go would collect it dozens of times a second. This
	// untouched block raises the threshold without multiplying a large heap, as GOGC would.
	defer runtime.KeepAlive(make([]byte, 20<<20))

	slog.InfoContext(ctx, "server started", "address", listener.Addr().String())
	defer slog.InfoContext(ctx, "server stopped")
	return app.Serve(ctx, listener)
}
