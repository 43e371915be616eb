package main

import (
	"crypto/rsa"
	"fmt"
	"os"

	"github.com/golang-jwt/jwt/v5"
	"github.com/spf13/cobra"

	"lotside/internal/application"
	"lotside/internal/appupdate"
)

func newUpdateCommand() *cobra.Command {
	return newCommandGroup("update", "Manage app updates", newUpdatePublishCommand(), newUpdateRollbackCommand())
}

func newUpdatePublishCommand() *cobra.Command {
	var directory string
	command := newSigningCommand("publish", "Sign and publish the output of `npm run update:export`",
		func(command *cobra.Command, app *application.Application, key *rsa.PrivateKey) ([]appupdate.AppUpdate, error) {
			return app.AppUpdates.PublishUpdate(command.Context(), os.DirFS(directory), key)
		})
	command.Flags().StringVar(&directory, "directory", "", "directory of the export")
	requireFlags(command, "directory")
	return command
}

func newUpdateRollbackCommand() *cobra.Command {
	var runtimeVersion string
	command := newSigningCommand("rollback", "Return phones to the previous update, or to the code in their build",
		func(command *cobra.Command, app *application.Application, key *rsa.PrivateKey) ([]appupdate.AppUpdate, error) {
			return app.AppUpdates.RollBackUpdate(command.Context(), runtimeVersion, key)
		})
	command.Flags().StringVar(&runtimeVersion, "runtime-version", "", "runtime version that update publish printed")
	requireFlags(command, "runtime-version")
	return command
}

type signingAction func(*cobra.Command, *application.Application, *rsa.PrivateKey) ([]appupdate.AppUpdate, error)

// newSigningCommand returns a command that runs action with the key in --private-key, and prints
// the updates that it stored.
func newSigningCommand(name, summary string, action signingAction) *cobra.Command {
	var keyPath string
	command := &cobra.Command{
		Use:   name,
		Short: summary,
		Args:  cobra.NoArgs,
		RunE: withApplication(func(command *cobra.Command, _ []string, app *application.Application) error {
			key, err := readPrivateKey(keyPath)
			if err != nil {
				return fmt.Errorf("read --private-key %s: %w", keyPath, err)
			}
			updates, err := action(command, app, key)
			if err != nil {
				return err
			}
			for _, update := range updates {
				command.Printf("%s %s %s, runtime version %s\n", update.Platform, update.PartName, update.ID, update.RuntimeVersion)
			}
			return nil
		}),
	}
	command.Flags().StringVar(&keyPath, "private-key", "", "PEM file of the code signing key")
	requireFlags(command, "private-key")
	return command
}

func readPrivateKey(path string) (*rsa.PrivateKey, error) {
	encoded, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	return jwt.ParseRSAPrivateKeyFromPEM(encoded)
}
