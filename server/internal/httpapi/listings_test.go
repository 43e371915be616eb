package httpapi_test

import (
	"bufio"
	"context"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lotside/internal/api"
	"lotside/internal/inventory"
	"lotside/internal/testutil"
	"lotside/internal/testutil/apitest"
	"lotside/internal/testutil/seed"
)

func TestListListingsReturnsOnlyPublishedVehicles(t *testing.T) {
	fixture := newWebsiteFixture(t)
	fixture.publishVehicle(t, api.VehicleFields{StockNumber: "PUBLISHED"})
	fixture.CreateDraft(t, fixture.admin, fixture.locationID, api.VehicleFields{})
	fixture.ChangeStatus(t, fixture.admin, fixture.publishVehicle(t, api.VehicleFields{}).ID, inventory.Sell)

	stockNumbers, _ := fixture.listStockNumbers(t, "")

	require.Equal(t, []string{"PUBLISHED"}, stockNumbers)
}

func TestListListingsContinuesFromCursor(t *testing.T) {
	fixture := newWebsiteFixture(t)
	for _, stockNumber := range []string{"A1", "A2", "A3"} {
		fixture.publishVehicle(t, api.VehicleFields{StockNumber: stockNumber})
	}

	firstPage, cursor := fixture.listStockNumbers(t, "?limit=2")
	secondPage, lastCursor := fixture.listStockNumbers(t, "?limit=2&cursor="+*cursor)

	require.Equal(t, [][]string{{"A3", "A2"}, {"A1"}}, [][]string{firstPage, secondPage})
	require.Nil(t, lastCursor)
}

func TestListListingsMatchesEveryWordOfQuery(t *testing.T) {
	fixture := newWebsiteFixture(t)
	fixture.publishVehicle(t, api.VehicleFields{StockNumber: "A1", Model: new("Accord")})
	fixture.publishVehicle(t, api.VehicleFields{StockNumber: "A2", Model: new("Civic")})

	stockNumbers, _ := fixture.listStockNumbers(t, "?q=accord+HONDA")

	require.Equal(t, []string{"A1"}, stockNumbers)
}

func TestGetListingHasAbsolutePhotoURLsInOrder(t *testing.T) {
	fixture := newWebsiteFixture(t)
	vehicle := fixture.publishVehicle(t, api.VehicleFields{})
	secondPhoto := fixture.AddPhoto(t, fixture.admin, vehicle.ID)

	photos := fixture.getListing(t, vehicle.ID).Photos

	require.Len(t, photos, 2)
	require.Equal(t, "https://lotside.example.com"+secondPhoto.URL, photos[1].URL)
}

func TestGetListingRefusesVehicleOfAnotherLocation(t *testing.T) {
	fixture := newWebsiteFixture(t)
	vehicle := fixture.publishVehicle(t, api.VehicleFields{})
	otherLocationID := seed.CreateLocation(t, fixture.server.DB)

	response := fixture.getAnonymously(t, "/public/locations/"+otherLocationID.String()+"/vehicles/"+vehicle.ID.String())

	require.Equal(t, http.StatusNotFound, response.Status)
}

// The two zones are 25 hours apart, so their dates always differ.
func TestGetListingEndsSpecialByLocationDate(t *testing.T) {
	fixture := newWebsiteFixture(t)
	fixture.setLocationColumns(t, map[string]any{"timezone": "Pacific/Pago_Pago"})
	vehicle := fixture.publishSpecial(t, fixture.getDate(t, -7), fixture.getDate(t, 0))
	require.Equal(t, api.Money(24_000_00), fixture.getListing(t, vehicle.ID).Price)

	fixture.setLocationColumns(t, map[string]any{"timezone": "Pacific/Kiritimati"})

	require.Equal(t, api.Money(25_000_00), fixture.getListing(t, vehicle.ID).Price)
}

func TestGetPublicLocationHasFinanceSettings(t *testing.T) {
	fixture := newWebsiteFixture(t)
	fixture.setDocFee(t, 227_50)

	location := apitest.Decode[api.PublicLocation](t, fixture.getAnonymously(t, fixture.publicPath), http.StatusOK)

	require.Equal(t, api.Money(227_50), location.FinanceSettings.DocFee)
}

func TestGetListingStatusNamesMissingFields(t *testing.T) {
	fixture := newWebsiteFixture(t)
	fixture.setLocationColumns(t, map[string]any{"store_code": nil})
	vehicle := fixture.publishVehicle(t, api.VehicleFields{})

	response := fixture.server.Call(t, http.MethodGet, "/vehicles/"+vehicle.ID.String()+"/listing", fixture.token, nil)

	require.JSONEq(t, `{"url": "https://lotside.example.com`+fixture.pagePath+"/"+vehicle.ID.String()+`", "channels": [
		{"channel": "website", "isListed": true, "missingVehicleFields": [], "missingLocationFields": []},
		{"channel": "google", "isListed": false, "missingVehicleFields": ["extColor"], "missingLocationFields": ["storeCode"]},
		{"channel": "meta", "isListed": false, "missingVehicleFields": ["extColor"], "missingLocationFields": []}
	]}`, string(response.Body))
}

func TestGetListingStatusListsDraftNowhere(t *testing.T) {
	fixture := newWebsiteFixture(t)
	draft := fixture.CreateDraft(t, fixture.admin, fixture.locationID, api.VehicleFields{ExtColor: new("Blue")})

	response := fixture.server.Call(t, http.MethodGet, "/vehicles/"+draft.ID.String()+"/listing", fixture.token, nil)

	require.Equal(t, 3, strings.Count(string(response.Body), `"isListed":false`))
}

func TestListingEventStreamAnnouncesChangeOnAnotherReplica(t *testing.T) {
	fixture := newWebsiteFixture(t)
	vehicle := fixture.publishVehicle(t, api.VehicleFields{})
	replica := apitest.StartServer(t, fixture.server.Config)
	ctx, cancel := context.WithTimeout(t.Context(), testutil.Timeout)
	defer cancel()
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, replica.URL+fixture.publicPath+"/events", nil)
	require.NoError(t, err)
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer func() { _ = response.Body.Close() }()
	stream := bufio.NewScanner(response.Body)
	require.True(t, stream.Scan())
	initialLine := stream.Text()

	fixture.UpdateVehicle(t, fixture.admin, vehicle, `{"listPrice": 24500}`)

	for stream.Text() == initialLine || stream.Text() == "" {
		require.True(t, stream.Scan(), "the stream ended with no new revision")
	}
	require.Regexp(t, `^data: [0-9a-f]{32}$`, stream.Text())
}

func (fixture websiteFixture) getListing(t *testing.T, vehicleID uuid.UUID) api.Listing {
	t.Helper()
	return apitest.Decode[api.Listing](t, fixture.getAnonymously(t, fixture.publicPath+"/vehicles/"+vehicleID.String()), http.StatusOK)
}

func (fixture websiteFixture) listStockNumbers(t *testing.T, queryString string) (stockNumbers []string, nextCursor *string) {
	t.Helper()
	page := apitest.Decode[api.ListingPage](t, fixture.getAnonymously(t, fixture.publicPath+"/vehicles"+queryString), http.StatusOK)
	for _, listing := range page.Items {
		stockNumbers = append(stockNumbers, listing.StockNumber)
	}
	return stockNumbers, page.NextCursor
}
