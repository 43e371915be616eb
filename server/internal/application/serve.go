package application

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"lotside/internal/httpapi"
)

const shutdownTimeout = 20 * time.Second

// Serve runs HTTP, sockets, jobs and the schedule until ctx ends. It then finishes the requests
// and jobs that are in progress.
func (app *Application) Serve(ctx context.Context, listener net.Listener) error {
	group, ctx := errgroup.WithContext(ctx)
	router, err := httpapi.NewRouter(ctx, app.Resources, app.Services)
	if err != nil {
		return err
	}
	// The router sets the read and write deadlines, which differ by operation.
	server := &http.Server{
		Handler:           router,
		ReadHeaderTimeout: 10 * time.Second,
		IdleTimeout:       2 * time.Minute,
		MaxHeaderBytes:    32 << 10,
		ErrorLog:          slog.NewLogLogger(slog.Default().Handler(), slog.LevelWarn),
	}

	group.Go(func() error { return app.Jobs.Run(ctx) })
	group.Go(func() error {
		app.Events.Run(ctx)
		return nil
	})
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return err
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		if err := server.Shutdown(shutdownCtx); err != nil {
			slog.WarnContext(ctx, "close requests that outlasted the shutdown timeout", "timeout", shutdownTimeout.String())
			return server.Close()
		}
		return nil
	})
	return group.Wait()
}
