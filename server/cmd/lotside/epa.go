package main

import "github.com/spf13/cobra"

func newEPACommand() *cobra.Command {
	return newCommandGroup("epa", "Manage EPA reference data")
}
