package main

import "github.com/spf13/cobra"

func newAnnouncementCommand() *cobra.Command {
	return newCommandGroup("announcement", "Manage What's New")
}
