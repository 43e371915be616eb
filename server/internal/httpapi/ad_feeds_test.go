package httpapi_test

import (
	"bytes"
	"encoding/csv"
	"fmt"
	"io"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lotside/internal/adfeed"
	"lotside/internal/api"
	"lotside/internal/inventory"
	"lotside/internal/photo"
	"lotside/internal/testutil/stock"
)

func TestAdFeedHasEachVehicleOnceAcrossBatches(t *testing.T) {
	fixture := newWebsiteFixture(t)
	fixture.insertListings(t, 600, 1)

	for _, fileName := range []string{"google.csv", "meta.csv"} {
		response := fixture.getAnonymously(t, fixture.publicPath+"/feeds/"+fileName)

		records, err := csv.NewReader(bytes.NewReader(response.Body)).ReadAll()
		require.NoError(t, err)
		vehicleIDs := map[string]bool{}
		for _, record := range records[1:] {
			vehicleIDs[record[0]] = true
		}
		require.Len(t, records, 601)
		require.Len(t, vehicleIDs, 600)
	}
}

func TestAdFeedETagFollowsPublishedVehicles(t *testing.T) {
	fixture := newWebsiteFixture(t)
	older := fixture.publishVehicle(t, api.VehicleFields{})
	newer := fixture.publishVehicle(t, api.VehicleFields{})
	path := fixture.publicPath + "/feeds/google.csv"
	for _, step := range []struct {
		name           string
		applyChange    func()
		expectedStatus int
	}{
		{"new draft", func() { fixture.CreateDraft(t, fixture.admin, fixture.locationID, api.VehicleFields{}) }, http.StatusNotModified},
		{"new price", func() { fixture.UpdateVehicle(t, fixture.admin, older, `{"listPrice": 24500}`) }, http.StatusOK},
		{"new photo", func() { fixture.AddPhoto(t, fixture.admin, newer.ID) }, http.StatusOK},
		{"sale", func() { fixture.ChangeStatus(t, fixture.admin, older.ID, inventory.Sell) }, http.StatusOK},
	} {
		cached := fixture.getAnonymously(t, path)

		step.applyChange()

		require.Equal(t, step.expectedStatus, fixture.revalidateResponse(t, path, cached), step.name)
	}
}

func TestAdFeedFailsInsteadOfSendingPartialFile(t *testing.T) {
	fixture := newWebsiteFixture(t)
	fixture.publishVehicle(t, api.VehicleFields{})
	require.NoError(t, fixture.server.DB.Migrator().DropTable("photos"))

	response := fixture.getAnonymously(t, fixture.publicPath+"/feeds/meta.csv")

	require.Equal(t, http.StatusInternalServerError, response.Status)
}

func BenchmarkAdFeed(b *testing.B) {
	for _, vehicleCount := range []int{500, 5000} {
		fixture := newWebsiteFixture(b)
		fixture.insertListings(b, vehicleCount, 20)
		require.NoError(b, fixture.server.DB.Exec("ANALYZE vehicles, photos").Error)
		for _, format := range []adfeed.Format{adfeed.Google, adfeed.Meta} {
			b.Run(fmt.Sprintf("%s/%d", format.Channel, vehicleCount), func(b *testing.B) {
				for b.Loop() {
					require.NoError(b, fixture.server.Listings.WriteFeed(b.Context(), io.Discard, fixture.locationID, format))
				}
			})
		}
	}
}

// insertListings publishes one vehicle and inserts copies of its row, vehicleCount in all.
func (fixture websiteFixture) insertListings(t testing.TB, vehicleCount, photosPerCopy int) {
	t.Helper()
	original := fixture.publishVehicle(t, api.VehicleFields{ExtColor: new("Blue"), Body: new("Sedan"), Fuel: new("Gasoline")})
	var vehicles []api.Vehicle
	var photos []photo.Photo
	for index := range vehicleCount - 1 {
		vehicle := original
		vehicle.ID, vehicle.VIN, vehicle.StockNumber = uuid.New(), stock.GenerateVIN(), fmt.Sprintf("COPY%d", index)
		vehicles = append(vehicles, vehicle)
		for position := range photosPerCopy {
			photos = append(photos, photo.Photo{
				ID: uuid.New(), VehicleID: vehicle.ID, Position: position, StorageKey: "photos/" + uuid.NewString() + ".jpg",
			})
		}
	}
	require.NoError(t, fixture.server.DB.CreateInBatches(vehicles, 1000).Error)
	require.NoError(t, fixture.server.DB.CreateInBatches(photos, 1000).Error)
}
