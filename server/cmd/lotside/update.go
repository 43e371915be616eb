package main

import "github.com/spf13/cobra"

func newUpdateCommand() *cobra.Command {
	return newCommandGroup("update", "Manage app updates")
}
