package httpapi_test

import (
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	standardwebhooks "github.com/standard-webhooks/standard-webhooks/libraries/go"
	"github.com/stretchr/testify/require"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/calendar"
	"lotside/internal/testutil"
	"lotside/internal/testutil/apitest"
	"lotside/internal/testutil/seed"
	"lotside/internal/testutil/stock"
	"lotside/internal/webhook"
)

// websiteFixture is a server that may reach loopback, with a location that both feeds accept.
type websiteFixture struct {
	stock.Fixture
	server     *apitest.Server
	locationID uuid.UUID
	admin      access.Actor
	token      string
	// These prefix the location's private routes, public JSON and pages.
	privatePath, publicPath, pagePath string
}

func newWebsiteFixture(t testing.TB) websiteFixture {
	t.Helper()
	settings := testutil.NewConfig(t)
	settings.OutboundAllowedCIDRs = []netip.Prefix{netip.MustParsePrefix("127.0.0.1/32")}
	server := apitest.StartServer(t, settings)
	locationID := seed.CreateLocation(t, server.DB)
	admin := seed.CreateMember(t, server.DB, locationID, api.RoleAdmin)
	fixture := websiteFixture{
		Fixture:     stock.Fixture{Inventory: server.Inventory, Photos: server.Photos},
		server:      server,
		locationID:  locationID,
		admin:       admin,
		token:       seed.CreateSessionToken(t, settings, admin),
		privatePath: "/locations/" + locationID.String(),
		publicPath:  "/public/locations/" + locationID.String(),
		pagePath:    "/listings/" + locationID.String(),
	}
	fixture.setLocationColumns(t, map[string]any{
		"store_code": "AUS1", "street_address": "100 Main St", "region": "TX", "postal_code": "78701",
		"latitude": 30.2672, "longitude": -97.7431,
	})
	return fixture
}

// setLocationColumns changes the location with no event and no job.
func (fixture websiteFixture) setLocationColumns(t testing.TB, columns map[string]any) {
	t.Helper()
	require.NoError(t, fixture.server.DB.Table("locations").Where("id = ?", fixture.locationID).Updates(columns).Error)
}

func (fixture websiteFixture) setDocFee(t *testing.T, docFee api.Money) {
	t.Helper()
	location, err := fixture.server.Listings.GetPublicLocation(t.Context(), fixture.locationID)
	require.NoError(t, err)
	location.FinanceSettings.DocFee = docFee
	defaults := api.FinanceDefaults{FinanceSettings: location.FinanceSettings}
	_, err = fixture.server.Dealership.UpdateFinanceDefaults(t.Context(), fixture.admin, fixture.locationID, defaults)
	require.NoError(t, err)
}

func (fixture websiteFixture) publishVehicle(t testing.TB, fields api.VehicleFields) api.Vehicle {
	t.Helper()
	return fixture.CreatePublished(t, fixture.admin, fixture.locationID, fields)
}

// publishSpecial lists a vehicle at $25,000, with a special of $24,000 from start to end.
func (fixture websiteFixture) publishSpecial(t *testing.T, start, end calendar.Date) api.Vehicle {
	t.Helper()
	return fixture.publishVehicle(t, api.VehicleFields{
		SpecialPrice: new(api.Money(24_000_00)), SpecialStart: &start, SpecialEnd: &end, DisclaimerText: new("One at this price."),
	})
}

// getDate returns the location's date dayOffset days from today.
func (fixture websiteFixture) getDate(t *testing.T, dayOffset int) calendar.Date {
	t.Helper()
	location, err := fixture.server.Listings.GetPublicLocation(t.Context(), fixture.locationID)
	require.NoError(t, err)
	zone, err := time.LoadLocation(location.Timezone)
	require.NoError(t, err)
	return calendar.FromTime(time.Now().In(zone).AddDate(0, 0, dayOffset))
}

func (fixture websiteFixture) getAnonymously(t testing.TB, path string) apitest.Response {
	t.Helper()
	return fixture.server.Call(t, http.MethodGet, path, "", nil)
}

func (fixture websiteFixture) saveWebhook(t *testing.T, url string) apitest.Response {
	t.Helper()
	return fixture.server.Call(t, http.MethodPut, fixture.privatePath+"/webhook", fixture.token, api.WebhookRequest{URL: url})
}

// webhookReceiver is a dealer's website on loopback.
type webhookReceiver struct {
	server         *httptest.Server
	verifier       *standardwebhooks.Webhook
	requests       chan webhookRequest
	responseStatus atomic.Int32
}

type webhookRequest struct {
	header http.Header
	body   []byte
}

// startReceiver starts a receiver and saves it as the location's webhook.
func (fixture websiteFixture) startReceiver(t *testing.T) *webhookReceiver {
	t.Helper()
	receiver := &webhookReceiver{requests: make(chan webhookRequest, 100)}
	receiver.responseStatus.Store(http.StatusNoContent)
	receiver.server = httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		writer.WriteHeader(int(receiver.responseStatus.Load()))
		receiver.requests <- webhookRequest{header: request.Header, body: body}
	}))
	t.Cleanup(receiver.server.Close)

	saved := apitest.Decode[api.Webhook](t, fixture.saveWebhook(t, receiver.server.URL), http.StatusOK)
	var err error
	receiver.verifier, err = standardwebhooks.NewWebhook(saved.Secret)
	require.NoError(t, err)
	return receiver
}

// waitForRequest returns the next request, and fails the test unless its signature is valid.
func (receiver *webhookReceiver) waitForRequest(t *testing.T) webhookRequest {
	t.Helper()
	require.Eventually(t, func() bool { return len(receiver.requests) > 0 }, testutil.Timeout, testutil.PollInterval)
	request := <-receiver.requests
	require.NoError(t, receiver.verifier.Verify(request.body, request.header))
	return request
}

func (receiver *webhookReceiver) waitForEvent(t *testing.T) webhook.Event {
	t.Helper()
	var event webhook.Event
	require.NoError(t, json.Unmarshal(receiver.waitForRequest(t).body, &event))
	return event
}
