package main

import (
	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"lotside/internal/api"
	"lotside/internal/application"
)

func newMembershipCommand() *cobra.Command {
	return newCommandGroup("membership", "Manage memberships", newMembershipAddCommand())
}

func newMembershipAddCommand() *cobra.Command {
	var email, role string
	var locationID uuid.UUID
	command := &cobra.Command{
		Use:   "add",
		Short: "Give a user a role at a location, or change their role there",
		Args:  cobra.NoArgs,
		RunE: withApplication(func(command *cobra.Command, _ []string, app *application.Application) error {
			return app.Team.AddMembership(command.Context(), email, locationID, api.Role(role))
		}),
	}
	addEmailFlag(command, &email)
	command.Flags().TextVar(&locationID, "location-id", uuid.Nil, "id of the location")
	command.Flags().StringVar(&role, "role", "", "inventory, sales_manager or admin")
	requireFlags(command, "location-id", "role")
	return command
}
