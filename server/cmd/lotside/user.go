package main

import (
	"context"
	"fmt"
	"io"
	"strconv"
	"strings"

	"github.com/spf13/cobra"

	"lotside/internal/application"
	"lotside/internal/auth"
)

const maxPasswordInputBytes = 1024

func newUserCommand() *cobra.Command {
	return newCommandGroup("user", "Manage users",
		newUserCreateCommand(),
		newUserListCommand(),
		newUserChangeCommand("disable", "End a user's sessions and refuse their sign-ins", (*auth.Service).DisableUser),
		newUserChangeCommand("enable", "Let a disabled or locked user sign in again", (*auth.Service).EnableUser),
		newUserChangeCommand("reset-mfa", "Remove a user's authenticator, recovery codes and passkeys, and end their sessions", (*auth.Service).ResetMFA),
	)
}

func newUserCreateCommand() *cobra.Command {
	var email, displayName string
	var hasPasswordInput bool
	command := &cobra.Command{
		Use:   "create",
		Short: "Create a user and print their id",
		Args:  cobra.NoArgs,
		RunE: withApplication(func(command *cobra.Command, _ []string, app *application.Application) error {
			var password *string
			if hasPasswordInput {
				input, err := io.ReadAll(io.LimitReader(command.InOrStdin(), maxPasswordInputBytes))
				if err != nil {
					return fmt.Errorf("read password from standard input: %w", err)
				}
				password = new(strings.TrimRight(string(input), "\r\n"))
			}
			userID, err := app.Auth.CreateUser(command.Context(), email, displayName, password)
			if err == nil {
				command.Println(userID)
			}
			return err
		}),
	}
	addEmailFlag(command, &email)
	command.Flags().StringVar(&displayName, "display-name", "", "name that other users see")
	command.Flags().BoolVar(&hasPasswordInput, "password-stdin", false, "read the password from standard input instead of mailing an invitation")
	requireFlags(command, "display-name")
	return command
}

func newUserListCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "list",
		Short: "List the users",
		Args:  cobra.NoArgs,
		RunE: withApplication(func(command *cobra.Command, _ []string, app *application.Application) error {
			users, err := app.Auth.ListUsers(command.Context())
			if err != nil {
				return err
			}
			rows := [][]string{{"ID", "EMAIL", "NAME", "MFA", "DISABLED"}}
			for _, user := range users {
				rows = append(rows, []string{
					user.ID.String(), user.Email, user.DisplayName, strconv.FormatBool(user.HasMFA()), strconv.FormatBool(user.IsDisabled),
				})
			}
			return printTable(command.OutOrStdout(), rows)
		}),
	}
}

// newUserChangeCommand returns a command that calls one method of auth.Service with --email.
func newUserChangeCommand(name, summary string, method func(*auth.Service, context.Context, string) error) *cobra.Command {
	var email string
	command := &cobra.Command{
		Use:   name,
		Short: summary,
		Args:  cobra.NoArgs,
		RunE: withApplication(func(command *cobra.Command, _ []string, app *application.Application) error {
			return method(app.Auth, command.Context(), email)
		}),
	}
	addEmailFlag(command, &email)
	return command
}

func addEmailFlag(command *cobra.Command, email *string) {
	command.Flags().StringVar(email, "email", "", "email address of the user")
	requireFlags(command, "email")
}
