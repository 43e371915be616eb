package photo_test

import (
	"os"
	"path/filepath"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lotside/internal/apperror"
	"lotside/internal/events"
	"lotside/internal/inventory"
	"lotside/internal/photo"
	"lotside/internal/testutil/stock"
)

func TestAddPhotoRaisesChangeSequenceButNotVersion(t *testing.T) {
	fixture := newFixture(t)

	fixture.addPhotos(t, 1)

	actual := fixture.loadVehicle(t)
	assert.Equal(t, int64(2), actual.ChangeSequence)
	assert.Equal(t, 1, actual.Version)
}

func TestAddPhotoPublishesEventWithAllPhotos(t *testing.T) {
	fixture := newFixture(t)
	fixture.addPhotos(t, 1)
	var actual events.Event
	fixture.Events.Subscribe(func(event events.Event) { actual = event })

	fixture.addPhotos(t, 1)

	assert.Equal(t, events.PhotoUpdated, actual.Type)
	assert.Len(t, actual.Photos, 2)
}

func TestAddPhotoURLDoesNotContainClientID(t *testing.T) {
	added := newFixture(t).uploadPhoto(t, photo.Upload{ID: new(uuid.New())})

	assert.NotContains(t, added.URL, added.ID.String())
}

func TestAddPhotoStoresNoRowWhenFileCannotBeWritten(t *testing.T) {
	fixture := newFixture(t)
	require.NoError(t, os.WriteFile(filepath.Join(fixture.Config.MediaDirectory, "photos"), nil, 0o600))

	_, err := fixture.tryUpload(t, photo.Upload{})

	require.ErrorIs(t, err, syscall.ENOTDIR)
	assert.Empty(t, fixture.listPhotos(t))
}

func TestAddPhotoRejectsIDOfOtherVehiclesPhoto(t *testing.T) {
	fixture := newFixture(t)
	foreignID := fixture.addPhotos(t, 1)[0]
	fixture.switchToNewDraft(t)

	_, err := fixture.tryUpload(t, photo.Upload{ID: &foreignID})

	require.ErrorIs(t, err, apperror.ErrInvalid)
}

func TestConcurrentRepeatsOfOneUploadStoreOnePhoto(t *testing.T) {
	for name, upload := range map[string]photo.Upload{"by id": {ID: new(uuid.New())}, "by key": {IdempotencyKey: "upload-1"}} {
		t.Run(name, func(t *testing.T) {
			fixture := newFixture(t)

			outcomes := stock.CountConcurrentOutcomes(32, func(int) error {
				_, err := fixture.tryUpload(t, upload)
				return err
			})

			require.Equal(t, map[string]int{"ok": 32}, outcomes)
			assert.Len(t, fixture.listPhotos(t), 1)
			assert.Len(t, fixture.listFilePaths(t), 2)
		})
	}
}

func TestRepeatedUploadDoesNotRestoreDeletedPhoto(t *testing.T) {
	fixture := newFixture(t)
	upload := photo.Upload{ID: new(uuid.New()), IdempotencyKey: "upload-1"}
	fixture.deletePhoto(t, fixture.uploadPhoto(t, upload).ID)

	fixture.uploadPhoto(t, upload)

	assert.Empty(t, fixture.listPhotos(t))
}

func TestRepeatedUploadOf60thPhotoSucceeds(t *testing.T) {
	fixture := newFixture(t)
	fixture.addPhotos(t, 59)
	fixture.uploadPhoto(t, photo.Upload{IdempotencyKey: "upload-60"})

	actual := fixture.uploadPhoto(t, photo.Upload{IdempotencyKey: "upload-60"})

	assert.Equal(t, 59, actual.Position)
}

func TestAddPhotoRejectsIdempotencyKeyOfReorder(t *testing.T) {
	fixture := newFixture(t)
	fixture.reorderPhotos(t, "change-1")

	_, err := fixture.tryUpload(t, photo.Upload{IdempotencyKey: "change-1"})

	require.ErrorIs(t, err, inventory.ErrIdempotencyKeyReused)
}

func TestConcurrentUploadsOf60thPhotoHaveOneWinner(t *testing.T) {
	fixture := newFixture(t)
	fixture.addPhotos(t, 59)

	actual := stock.CountConcurrentOutcomes(32, func(int) error {
		_, err := fixture.tryUpload(t, photo.Upload{})
		return err
	})

	assert.Equal(t, map[string]int{"ok": 1, "photo_limit": 31}, actual)
	assert.Len(t, fixture.listFilePaths(t), 120)
}
