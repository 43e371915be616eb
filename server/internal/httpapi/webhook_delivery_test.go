package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/inventory"
	"lotside/internal/testutil"
	"lotside/internal/testutil/seed"
	"lotside/internal/webhook"
)

func TestWebhookDeliversEditWithItsChangeSequence(t *testing.T) {
	fixture := newWebsiteFixture(t)
	vehicle := fixture.publishVehicle(t, api.VehicleFields{})
	receiver := fixture.startReceiver(t)

	updated := fixture.UpdateVehicle(t, fixture.admin, vehicle, `{"listPrice": 24500}`)

	event := receiver.waitForEvent(t)
	require.Equal(t, "listing.updated", event.Type)
	require.Equal(t, api.Money(24_500_00), event.Data.Listing.TotalPrice)
	require.Equal(t, updated.ChangeSequence, event.Data.ChangeSequence)
}

func TestWebhookDeliversSaleAsRemoval(t *testing.T) {
	fixture := newWebsiteFixture(t)
	vehicle := fixture.publishVehicle(t, api.VehicleFields{})
	receiver := fixture.startReceiver(t)

	sold := fixture.ChangeStatus(t, fixture.admin, vehicle.ID, inventory.Sell)

	event := receiver.waitForEvent(t)
	require.Equal(t, "listing.removed", event.Type)
	require.Equal(t, webhook.EventData{LocationID: fixture.locationID, VehicleID: vehicle.ID, ChangeSequence: sold.ChangeSequence}, event.Data)
}

func TestWebhookIgnoresDraft(t *testing.T) {
	fixture := newWebsiteFixture(t)
	receiver := fixture.startReceiver(t)

	draft := fixture.CreateDraft(t, fixture.admin, fixture.locationID, api.VehicleFields{})
	fixture.UpdateVehicle(t, fixture.admin, draft, `{"listPrice": 24500}`)

	fixture.waitForJobs(t)
	require.Empty(t, receiver.requests)
}

func TestWebhookIgnoresAnotherLocation(t *testing.T) {
	fixture := newWebsiteFixture(t)
	receiver := fixture.startReceiver(t)
	otherLocationID := seed.CreateLocation(t, fixture.server.DB)
	seed.AddMembership(t, fixture.server.DB, fixture.admin, otherLocationID, api.RoleAdmin)

	fixture.CreatePublished(t, fixture.admin, otherLocationID, api.VehicleFields{})

	fixture.waitForJobs(t)
	require.Empty(t, receiver.requests)
}

func TestWebhookRetriesWithSameMessageID(t *testing.T) {
	fixture := newWebsiteFixture(t)
	receiver := fixture.startReceiver(t)
	receiver.responseStatus.Store(http.StatusServiceUnavailable)

	fixture.publishVehicle(t, api.VehicleFields{})

	firstAttempt, retry := receiver.waitForRequest(t), receiver.waitForRequest(t)
	require.Equal(t, firstAttempt.header.Get("webhook-id"), retry.header.Get("webhook-id"))
}

func TestWebhookStopsRetryingAfterDeletion(t *testing.T) {
	fixture := newWebsiteFixture(t)
	receiver := fixture.startReceiver(t)
	receiver.responseStatus.Store(http.StatusServiceUnavailable)
	fixture.publishVehicle(t, api.VehicleFields{})
	receiver.waitForRequest(t)

	require.NoError(t, fixture.server.Webhooks.DeleteWebhook(t.Context(), fixture.admin, fixture.locationID))

	fixture.waitForJobs(t)
}

func TestWebhookDeliversAfterPauseEnds(t *testing.T) {
	fixture := newWebsiteFixture(t)
	receiver := fixture.startReceiver(t)
	pausedUntil := time.Now().Add(time.Second)
	require.NoError(t, fixture.server.DB.Exec("UPDATE webhooks SET paused_until = ?", pausedUntil).Error)

	fixture.publishVehicle(t, api.VehicleFields{})

	receiver.waitForRequest(t)
	require.True(t, time.Now().After(pausedUntil))
}

func TestWebhookBacklogAtSlowReceiverDoesNotDelayAnotherLocation(t *testing.T) {
	fixture := newWebsiteFixture(t)
	receiver := fixture.startReceiver(t)
	slowReceiver := httptest.NewServer(http.HandlerFunc(func(http.ResponseWriter, *http.Request) { <-t.Context().Done() }))
	t.Cleanup(slowReceiver.Close)
	slowLocationID := seed.CreateLocation(t, fixture.server.DB)
	operator := access.NewOperator(slowLocationID)
	_, err := fixture.server.Webhooks.SaveWebhook(t.Context(), operator, slowLocationID, api.WebhookRequest{URL: slowReceiver.URL})
	require.NoError(t, err)
	for range 100 {
		require.NoError(t, fixture.server.Webhooks.RecordListingChange(fixture.server.DB, slowLocationID, uuid.New(), 1))
	}

	fixture.publishVehicle(t, api.VehicleFields{})

	receiver.waitForRequest(t)
	slowWebsite, err := fixture.server.Webhooks.GetWebsite(t.Context(), operator, slowLocationID)
	require.NoError(t, err)
	require.Nil(t, slowWebsite.Webhook.LastDelivery, "the delivery waited for a timeout of the slow receiver")
}

func TestWebhookDeliversStartOfSpecialWithHigherChangeSequence(t *testing.T) {
	fixture := newWebsiteFixture(t)
	vehicle := fixture.publishSpecial(t, fixture.getDate(t, 0), fixture.getDate(t, 7))
	receiver := fixture.startReceiver(t)

	fixture.runDateCheckAfterDays(t, 1)

	event := receiver.waitForEvent(t)
	require.Equal(t, api.Money(24_000_00), event.Data.Listing.Price)
	require.Greater(t, event.Data.ChangeSequence, vehicle.ChangeSequence)
}

func TestWebhookDeliversEndOfSpecialAfterOutage(t *testing.T) {
	fixture := newWebsiteFixture(t)
	fixture.publishSpecial(t, fixture.getDate(t, -10), fixture.getDate(t, -3))
	receiver := fixture.startReceiver(t)

	fixture.runDateCheckAfterDays(t, 5)

	require.Equal(t, api.Money(25_000_00), receiver.waitForEvent(t).Data.Listing.Price)
}

func TestWebhookDeliversDateChangeOnceAndOnlyForAffectedListing(t *testing.T) {
	fixture := newWebsiteFixture(t)
	fixture.publishSpecial(t, fixture.getDate(t, -7), fixture.getDate(t, -1))
	fixture.publishSpecial(t, fixture.getDate(t, -7), fixture.getDate(t, 7))
	fixture.publishVehicle(t, api.VehicleFields{})
	receiver := fixture.startReceiver(t)
	fixture.runDateCheckAfterDays(t, 1)

	require.NoError(t, fixture.server.Webhooks.EnqueueDateChanges(t.Context()))

	fixture.waitForJobs(t)
	require.Len(t, receiver.requests, 1)
}

func TestWebhookDeliversDocFeeChangeForLocationAndListing(t *testing.T) {
	fixture := newWebsiteFixture(t)
	fixture.publishVehicle(t, api.VehicleFields{})
	receiver := fixture.startReceiver(t)

	fixture.setDocFee(t, 150_00)

	dataByType := map[string]webhook.EventData{}
	for range 2 {
		event := receiver.waitForEvent(t)
		dataByType[event.Type] = event.Data
	}
	require.Equal(t, api.Money(150_00), dataByType["location.updated"].Location.FinanceSettings.DocFee)
	require.Equal(t, api.Money(25_150_00), dataByType["listing.updated"].Listing.TotalPrice)
}

func TestWebhookDeliversDisclaimerChangeOnlyForListingThatUsesIt(t *testing.T) {
	fixture := newWebsiteFixture(t)
	disclaimerID := seed.CreateDisclaimer(t, fixture.server.DB, fixture.locationID, "Credit", "Old text.")
	fixture.publishVehicle(t, api.VehicleFields{DisclaimerIDs: []uuid.UUID{disclaimerID}})
	fixture.publishVehicle(t, api.VehicleFields{})
	receiver := fixture.startReceiver(t)

	request := api.DisclaimerRequest{Title: "Credit", Text: "New text."}
	_, err := fixture.server.Dealership.UpdateDisclaimer(t.Context(), fixture.admin, fixture.locationID, disclaimerID, request)

	require.NoError(t, err)
	fixture.waitForJobs(t)
	require.Len(t, receiver.requests, 1)
	require.Equal(t, []string{"New text."}, receiver.waitForEvent(t).Data.Listing.Disclaimers)
}

// runDateCheckAfterDays runs the scheduled check as if its previous run was dayCount days ago.
func (fixture websiteFixture) runDateCheckAfterDays(t *testing.T, dayCount int) {
	t.Helper()
	previousDate := fixture.getDate(t, -dayCount)
	err := fixture.server.DB.Exec("UPDATE webhooks SET snapshot['localDate'] = to_jsonb(?::text)", previousDate).Error
	require.NoError(t, err)
	require.NoError(t, fixture.server.Webhooks.EnqueueDateChanges(t.Context()))
	fixture.waitForJobs(t)
}

// waitForJobs fails the test unless every pending job finishes.
func (fixture websiteFixture) waitForJobs(t *testing.T) {
	t.Helper()
	require.Eventually(t, func() bool {
		var jobCount int64
		return fixture.server.DB.Table("pending_jobs").Count(&jobCount).Error == nil && jobCount == 0
	}, testutil.Timeout, testutil.PollInterval)
}
