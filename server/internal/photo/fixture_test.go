package photo_test

import (
	"bytes"
	"io"
	"path/filepath"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/infra"
	"lotside/internal/inventory"
	"lotside/internal/photo"
	"lotside/internal/testutil"
	"lotside/internal/testutil/seed"
	"lotside/internal/testutil/stock"
)

// fixture is one draft with no photos, and the inventory specialist who works on it.
type fixture struct {
	stock.Fixture
	*infra.Resources
	locationID uuid.UUID
	actor      access.Actor
	vehicleID  uuid.UUID
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	resources := testutil.NewResources(t)
	fixture := &fixture{Fixture: stock.NewFixture(t, resources), Resources: resources, locationID: seed.CreateLocation(t, resources.DB)}
	fixture.actor = seed.CreateMember(t, resources.DB, fixture.locationID, api.RoleInventory)
	fixture.switchToNewDraft(t)
	return fixture
}

func (fixture *fixture) switchToNewDraft(t *testing.T) {
	t.Helper()
	fixture.vehicleID = fixture.CreateDraft(t, fixture.actor, fixture.locationID, api.VehicleFields{}).ID
}

func (fixture *fixture) newRequest(idempotencyKey string) inventory.ChangeRequest {
	return inventory.ChangeRequest{Actor: fixture.actor, VehicleID: fixture.vehicleID, IdempotencyKey: idempotencyKey}
}

// tryUpload sends a small JPEG unless upload has Content.
func (fixture *fixture) tryUpload(t *testing.T, upload photo.Upload) (api.Photo, error) {
	t.Helper()
	if upload.Content == nil {
		upload.Content = bytes.NewReader(stock.EncodeJPEG(t, 8, 8))
	}
	return fixture.Photos.AddPhoto(t.Context(), fixture.actor, fixture.vehicleID, upload)
}

func (fixture *fixture) uploadPhoto(t *testing.T, upload photo.Upload) api.Photo {
	t.Helper()
	added, err := fixture.tryUpload(t, upload)
	require.NoError(t, err)
	return added
}

func (fixture *fixture) addPhotos(t *testing.T, photoCount int) []uuid.UUID {
	t.Helper()
	photoIDs := make([]uuid.UUID, photoCount)
	for index := range photoIDs {
		photoIDs[index] = fixture.uploadPhoto(t, photo.Upload{}).ID
	}
	return photoIDs
}

func (fixture *fixture) reorderPhotos(t *testing.T, idempotencyKey string, photoIDs ...uuid.UUID) {
	t.Helper()
	_, err := fixture.Photos.ReorderPhotos(t.Context(), fixture.newRequest(idempotencyKey), photoIDs)
	require.NoError(t, err)
}

func (fixture *fixture) deletePhoto(t *testing.T, photoID uuid.UUID) {
	t.Helper()
	require.NoError(t, fixture.Photos.DeletePhoto(t.Context(), fixture.newRequest(""), photoID))
}

func (fixture *fixture) listPhotos(t *testing.T) []api.Photo {
	t.Helper()
	list, err := fixture.Photos.ListPhotos(t.Context(), fixture.actor, fixture.vehicleID)
	require.NoError(t, err)
	return list.Items
}

func (fixture *fixture) listPhotoIDs(t *testing.T) []uuid.UUID {
	t.Helper()
	photoIDs := []uuid.UUID{}
	for _, stored := range fixture.listPhotos(t) {
		photoIDs = append(photoIDs, stored.ID)
	}
	return photoIDs
}

func (fixture *fixture) loadVehicle(t *testing.T) api.Vehicle {
	t.Helper()
	vehicle, err := fixture.Inventory.GetVehicle(t.Context(), fixture.actor, fixture.vehicleID)
	require.NoError(t, err)
	return vehicle
}

func (fixture *fixture) listFilePaths(t *testing.T) []string {
	t.Helper()
	paths, err := filepath.Glob(filepath.Join(fixture.Config.MediaDirectory, "photos", "*", "*"))
	require.NoError(t, err)
	return paths
}

func (fixture *fixture) readMediaFile(t *testing.T, url string) []byte {
	t.Helper()
	file, err := fixture.Media.OpenFile(strings.TrimPrefix(url, "/media/"))
	require.NoError(t, err)
	defer func() { require.NoError(t, file.Close()) }()
	content, err := io.ReadAll(file)
	require.NoError(t, err)
	return content
}
