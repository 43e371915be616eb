package photo_test

import (
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func (fixture *fixture) runCleanupAfter(t *testing.T, age time.Duration) {
	t.Helper()
	for _, path := range fixture.listFilePaths(t) {
		require.NoError(t, os.Chtimes(path, time.Time{}, time.Now().Add(-age)))
	}
	require.NoError(t, fixture.Photos.DeleteOrphanedFiles(t.Context()))
}

func TestCleanupDeletesOldFilesWithoutRow(t *testing.T) {
	fixture := newFixture(t)
	fixture.addPhotos(t, 1)
	expected := fixture.listFilePaths(t)
	for _, key := range []string{"photos/orphan.jpg", "photos/orphan.thumbnail.jpg", "photos/orphan.jpg.123.tmp"} {
		require.NoError(t, fixture.Media.SaveFile(key, nil))
	}

	fixture.runCleanupAfter(t, 25*time.Hour)

	assert.Equal(t, expected, fixture.listFilePaths(t))
}

func TestCleanupKeepsFileOfUploadInProgress(t *testing.T) {
	fixture := newFixture(t)
	fixture.addPhotos(t, 1)
	require.NoError(t, fixture.Media.SaveFile("photos/uncommitted.jpg", nil))

	fixture.runCleanupAfter(t, time.Hour)

	assert.Len(t, fixture.listFilePaths(t), 3)
}

func TestCleanupKeepsFilesWhenDatabaseHasNoPhoto(t *testing.T) {
	fixture := newFixture(t)
	require.NoError(t, fixture.Media.SaveFile("photos/restored.jpg", nil))

	fixture.runCleanupAfter(t, 25*time.Hour)

	assert.Len(t, fixture.listFilePaths(t), 1)
}
