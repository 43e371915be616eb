package main

import "github.com/spf13/cobra"

func newUserCommand() *cobra.Command {
	return newCommandGroup("user", "Manage users")
}
