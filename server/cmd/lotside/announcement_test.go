package main

import (
	"image"
	"os"
	"path/filepath"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/require"

	"lotside/internal/access"
)

func TestAnnouncementPublishAddsItemWithImage(t *testing.T) {
	app := newApplication(t)
	imagePath := filepath.Join(t.TempDir(), "screenshot.png")
	require.NoError(t, imaging.Save(image.NewGray(image.Rect(0, 0, 16, 9)), imagePath))

	itemID := runCommand(t, "announcement", "publish", "--title=Faster uploads", "--body=Photos resume.", "--image="+imagePath)

	feed, err := app.Announcements.GetFeed(t.Context(), access.Actor{})
	require.NoError(t, err)
	require.Equal(t, "Faster uploads", feed.Items[0].Title)
	require.Equal(t, "/media/feed/"+itemID+".png", *feed.Items[0].ImageURL)
}

func TestAnnouncementPublishRefusesMissingImage(t *testing.T) {
	newApplication(t)

	_, err := tryCommand(t, "", "announcement", "publish", "--title=Faster uploads", "--body=Photos resume.", "--image=missing.png")

	require.ErrorIs(t, err, os.ErrNotExist)
}
