package main

import "github.com/spf13/cobra"

func newLocationCommand() *cobra.Command {
	return newCommandGroup("location", "Manage locations")
}
