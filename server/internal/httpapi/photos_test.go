package httpapi_test

import (
	"bytes"
	"image/jpeg"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lotside/internal/api"
	"lotside/internal/testutil/apitest"
	"lotside/internal/testutil/stock"
)

func (fixture vehicleFixture) uploadPhotoToNewDraft(t *testing.T, content []byte, fields map[string]string) apitest.Response {
	t.Helper()
	upload := apitest.Upload{FileName: "photo.jpg", Content: content, Fields: fields}
	return fixture.callVehicle(t, http.MethodPost, fixture.createDraft(t, api.VehicleFields{}).ID, "/photos", upload)
}

func TestUploadPhotoReturnsServedThumbnailURL(t *testing.T) {
	fixture := newVehicleFixture(t)
	added := apitest.Decode[api.Photo](t, fixture.uploadPhotoToNewDraft(t, stock.EncodeJPEG(t, 960, 720), nil), http.StatusCreated)

	response := fixture.server.Call(t, http.MethodGet, added.ThumbnailURL, "", nil)

	actual, err := jpeg.DecodeConfig(bytes.NewReader(response.Body))
	require.NoError(t, err)
	assert.Equal(t, 480, actual.Width)
}

func TestUploadPhotoReadsIDPart(t *testing.T) {
	fields := map[string]string{"id": "00000000-0000-4000-8000-000000000007"}

	response := newVehicleFixture(t).uploadPhotoToNewDraft(t, stock.EncodeJPEG(t, 8, 8), fields)

	assert.Equal(t, "00000000-0000-4000-8000-000000000007", apitest.Decode[api.Photo](t, response, http.StatusCreated).ID.String())
}

func TestUploadPhotoRejectsMalformedIDPart(t *testing.T) {
	response := newVehicleFixture(t).uploadPhotoToNewDraft(t, stock.EncodeJPEG(t, 8, 8), map[string]string{"id": "7"})

	assert.Equal(t, "malformed_request", apitest.Decode[api.Error](t, response, http.StatusBadRequest).Code)
}

func TestUploadPhotoRejectsFileAbove15MB(t *testing.T) {
	response := newVehicleFixture(t).uploadPhotoToNewDraft(t, make([]byte, 15<<20+1), nil)

	assert.Equal(t, "too_large", apitest.Decode[api.Error](t, response, http.StatusRequestEntityTooLarge).Code)
}

func TestReorderPhotosReturnsNewOrder(t *testing.T) {
	fixture := newVehicleFixture(t)
	vehicle := fixture.createDraft(t, api.VehicleFields{})
	fixture.AddPhoto(t, fixture.manager, vehicle.ID)
	second := fixture.AddPhoto(t, fixture.manager, vehicle.ID)

	response := fixture.callVehicle(t, http.MethodPut, vehicle.ID, "/photos/order", api.PhotoOrder{PhotoIDs: []uuid.UUID{second.ID}})

	assert.Equal(t, second.ID, apitest.Decode[api.PhotoList](t, response, http.StatusOK).Items[0].ID)
}

func TestDeletePhotoRemovesItFromList(t *testing.T) {
	fixture := newVehicleFixture(t)
	vehicle := fixture.createDraft(t, api.VehicleFields{})
	added := fixture.AddPhoto(t, fixture.manager, vehicle.ID)

	response := fixture.callVehicle(t, http.MethodDelete, vehicle.ID, "/photos/"+added.ID.String(), nil)

	require.Equal(t, http.StatusNoContent, response.Status)
	list := fixture.callVehicle(t, http.MethodGet, vehicle.ID, "/photos", nil)
	assert.JSONEq(t, `{"items": [], "changeSequence": 3}`, string(list.Body))
}
