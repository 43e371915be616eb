package main

import "github.com/spf13/cobra"

func newInventoryCommand() *cobra.Command {
	return newCommandGroup("inventory", "Import and export vehicles")
}
