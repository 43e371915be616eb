// Command lotside is the Lotside server and its operator commands.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// A second signal ends the process at once.
	context.AfterFunc(ctx, stop)
	root := newRootCommand()
	root.SetOut(os.Stdout)
	err := root.ExecuteContext(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "lotside:", err)
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	root := newCommandGroup("lotside", "The Lotside server and its operator commands",
		newServeCommand(),
		newMigrateCommand(),
		newLocationCommand(),
		newUserCommand(),
		newMembershipCommand(),
		newAnnouncementCommand(),
		newInventoryCommand(),
		newEPACommand(),
		newUpdateCommand(),
	)
	root.SilenceErrors = true
	root.SilenceUsage = true
	return root
}

// newCommandGroup returns a command that only holds subcommands, and refuses an unknown one.
func newCommandGroup(name, summary string, subcommands ...*cobra.Command) *cobra.Command {
	group := &cobra.Command{
		Use:   name,
		Short: summary,
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return command.Help() },
	}
	group.AddCommand(subcommands...)
	return group
}

// requireFlags marks flags of command as required. An undefined name is a programming error.
func requireFlags(command *cobra.Command, names ...string) {
	for _, name := range names {
		cobra.CheckErr(command.MarkFlagRequired(name))
	}
}
