package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"

	"github.com/caarlos0/env/v11"
	"github.com/redis/go-redis/v9"
	"github.com/spf13/cobra"

	"lotside/internal/application"
	"lotside/internal/config"
	"lotside/internal/infra"
)

func init() {
	redis.SetLogger(redisLogger{})
}

// commandAction is the body of a command that needs the services.
type commandAction func(command *cobra.Command, args []string, app *application.Application) error

// withApplication returns a RunE that builds the application from the environment, runs action,
// and closes the application.
func withApplication(action commandAction) func(*cobra.Command, []string) error {
	return func(command *cobra.Command, args []string) error {
		settings, err := config.Load(env.ToMap(os.Environ()))
		if err != nil {
			return err
		}
		slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel})))
		resources, err := infra.Open(settings)
		if err != nil {
			return err
		}
		app, err := application.New(resources)
		if err == nil {
			err = action(command, args, app)
		}
		return errors.Join(err, resources.Close())
	}
}

// redisLogger sends go-redis's connection messages to the structured log.
type redisLogger struct{}

func (redisLogger) Printf(ctx context.Context, format string, values ...any) {
	slog.DebugContext(ctx, "redis client", "detail", fmt.Sprintf(format, values...))
}
