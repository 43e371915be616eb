package main

import "github.com/spf13/cobra"

func newMembershipCommand() *cobra.Command {
	return newCommandGroup("membership", "Manage memberships")
}
