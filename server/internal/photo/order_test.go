package photo_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"lotside/internal/api"
	"lotside/internal/photo"
	"lotside/internal/testutil"
)

func TestReorderPhotosMakesFirstPhotoVehicleThumbnail(t *testing.T) {
	fixture := newFixture(t)
	photoIDs := fixture.addPhotos(t, 2)
	third := fixture.uploadPhoto(t, photo.Upload{})

	fixture.reorderPhotos(t, "", third.ID, photoIDs[0], photoIDs[1])

	assert.Equal(t, &third.ThumbnailURL, fixture.loadVehicle(t).ThumbnailURL)
}

func TestReorderPhotosKeepsUnlistedPhotosAtEnd(t *testing.T) {
	fixture := newFixture(t)
	photoIDs := fixture.addPhotos(t, 4)

	fixture.reorderPhotos(t, "", photoIDs[2], photoIDs[0])

	assert.Equal(t, []uuid.UUID{photoIDs[2], photoIDs[0], photoIDs[1], photoIDs[3]}, fixture.listPhotoIDs(t))
}

func TestReorderPhotosIgnoresOtherVehiclesPhoto(t *testing.T) {
	fixture := newFixture(t)
	foreignID := fixture.addPhotos(t, 1)[0]
	fixture.switchToNewDraft(t)
	photoIDs := fixture.addPhotos(t, 2)

	fixture.reorderPhotos(t, "", photoIDs[1], foreignID, photoIDs[0])

	assert.Equal(t, []uuid.UUID{photoIDs[1], photoIDs[0]}, fixture.listPhotoIDs(t))
}

func TestReorderPhotosToCurrentOrderKeepsChangeSequence(t *testing.T) {
	fixture := newFixture(t)

	fixture.reorderPhotos(t, "", fixture.addPhotos(t, 2)...)

	assert.Equal(t, int64(3), fixture.loadVehicle(t).ChangeSequence)
}

func TestRepeatedReorderKeepsLaterOrder(t *testing.T) {
	fixture := newFixture(t)
	photoIDs := fixture.addPhotos(t, 2)
	fixture.reorderPhotos(t, "change-1", photoIDs[1])
	fixture.reorderPhotos(t, "change-2", photoIDs[0])

	fixture.reorderPhotos(t, "change-1", photoIDs[1])

	assert.Equal(t, photoIDs, fixture.listPhotoIDs(t))
}

func TestDeletePhotoRemovesItsFiles(t *testing.T) {
	fixture := newFixture(t)

	fixture.deletePhoto(t, fixture.addPhotos(t, 1)[0])

	assert.Empty(t, fixture.listFilePaths(t))
}

func TestDeleteOfLastPhotoClearsVehicleThumbnail(t *testing.T) {
	fixture := newFixture(t)

	fixture.deletePhoto(t, fixture.addPhotos(t, 1)[0])

	assert.Nil(t, fixture.loadVehicle(t).ThumbnailURL)
}

func TestDeletePhotoIgnoresOtherVehiclesPhoto(t *testing.T) {
	fixture := newFixture(t)
	foreignID := fixture.addPhotos(t, 1)[0]
	fixture.switchToNewDraft(t)

	fixture.deletePhoto(t, foreignID)

	assert.Len(t, fixture.listFilePaths(t), 2)
}

func TestDeletePhotoKeepsLastPhotoOfPublishedVehicle(t *testing.T) {
	fixture := newFixture(t)
	fixture.vehicleID = fixture.CreatePublished(t, fixture.actor, fixture.locationID, api.VehicleFields{}).ID

	err := fixture.Photos.DeletePhoto(t.Context(), fixture.newRequest(""), fixture.listPhotoIDs(t)[0])

	require.ErrorContains(t, err, "A published vehicle needs a photo. Unpublish it first.")
	assert.Len(t, fixture.listPhotos(t), 1)
}

func TestPositionsAreConsecutiveAfterAnyActions(t *testing.T) {
	fixture := newFixture(t)

	testutil.CheckProperty(t, func(property *rapid.T) {
		fixture.switchToNewDraft(t)
		// Deleted ids stay in the list, so that reorders and deletes are often stale.
		uploadedIDs := fixture.addPhotos(t, 2)
		for range rapid.IntRange(1, 6).Draw(property, "actionCount") {
			index := rapid.IntRange(0, len(uploadedIDs)-1).Draw(property, "index")
			switch rapid.SampledFrom([]string{"add", "reorder", "delete"}).Draw(property, "action") {
			case "add":
				uploadedIDs = append(uploadedIDs, fixture.addPhotos(t, 1)...)
			case "reorder":
				fixture.reorderPhotos(t, "", rapid.Permutation(uploadedIDs).Draw(property, "order")[index:]...)
			case "delete":
				fixture.deletePhoto(t, uploadedIDs[index])
			}
		}

		photos := fixture.listPhotos(t)
		require.Len(property, photos, fixture.loadVehicle(t).PhotoCount)
		for expected, stored := range photos {
			require.Equal(property, expected, stored.Position)
		}
	})
}

func TestAnyPartialReorderPutsListedPhotosFirstAndLosesNone(t *testing.T) {
	fixture := newFixture(t)
	photoIDs := fixture.addPhotos(t, 8)

	testutil.CheckProperty(t, func(property *rapid.T) {
		listedCount := rapid.IntRange(0, len(photoIDs)).Draw(property, "listedCount")
		listedIDs := rapid.Permutation(photoIDs).Draw(property, "order")[:listedCount]

		fixture.reorderPhotos(t, "", listedIDs...)

		actual := fixture.listPhotoIDs(t)
		require.Equal(property, listedIDs, actual[:listedCount])
		require.ElementsMatch(property, photoIDs, actual)
	})
}
