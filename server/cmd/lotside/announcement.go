package main

import (
	"os"

	"github.com/spf13/cobra"

	"lotside/internal/announcement"
	"lotside/internal/application"
)

func newAnnouncementCommand() *cobra.Command {
	return newCommandGroup("announcement", "Manage What's New", newAnnouncementPublishCommand())
}

func newAnnouncementPublishCommand() *cobra.Command {
	var draft announcement.Draft
	var imagePath string
	command := &cobra.Command{
		Use:   "publish",
		Short: "Publish a What's New item to every user and print its id",
		Args:  cobra.NoArgs,
		RunE: withApplication(func(command *cobra.Command, _ []string, app *application.Application) error {
			if imagePath != "" {
				file, err := os.Open(imagePath)
				if err != nil {
					return err
				}
				defer func() { _ = file.Close() }()
				draft.Image = file
			}
			itemID, err := app.Announcements.PublishItem(command.Context(), draft)
			if err == nil {
				command.Println(itemID)
			}
			return err
		}),
	}
	command.Flags().StringVar(&draft.Title, "title", "", "title of the item")
	command.Flags().StringVar(&draft.Body, "body", "", "plain text of the item")
	command.Flags().StringVar(&imagePath, "image", "", "path of a JPEG or PNG file to show with it")
	requireFlags(command, "title", "body")
	return command
}
