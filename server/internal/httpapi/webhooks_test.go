package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"lotside/internal/api"
	"lotside/internal/testutil/apitest"
)

func TestGetWebsiteReturnsPublicAddresses(t *testing.T) {
	fixture := newWebsiteFixture(t)
	const origin = "https://lotside.example.com"
	expected := api.Website{
		ListingPageURL:  origin + fixture.pagePath,
		ListingsJSONURL: origin + fixture.publicPath + "/vehicles",
		GoogleFeedURL:   origin + fixture.publicPath + "/feeds/google.csv",
		MetaFeedURL:     origin + fixture.publicPath + "/feeds/meta.csv",

		GoogleMissingFields: []string{},
		MetaMissingFields:   []string{},
	}

	require.Equal(t, expected, fixture.getWebsite(t))
}

func TestGetWebsiteNamesFieldsThatKeepEachFeedEmpty(t *testing.T) {
	fixture := newWebsiteFixture(t)
	fixture.setLocationColumns(t, map[string]any{"store_code": nil, "postal_code": nil})

	website := fixture.getWebsite(t)

	require.Equal(t, []string{"storeCode"}, website.GoogleMissingFields)
	require.Equal(t, []string{"postalCode"}, website.MetaMissingFields)
}

func TestSaveWebhookCompletesTypedAddress(t *testing.T) {
	response := newWebsiteFixture(t).saveWebhook(t, " 127.0.0.1/lotside\n")

	require.Equal(t, "https://127.0.0.1/lotside", apitest.Decode[api.Webhook](t, response, http.StatusOK).URL)
}

// Saving opens no connection, so these addresses are only values.
func TestSaveWebhookRefusesUnusableAddress(t *testing.T) {
	fixture := newWebsiteFixture(t)
	for url, expectedCode := range map[string]string{
		"https://10.1.2.3/":     "prohibited_url",
		"http://93.184.215.14/": "prohibited_url",
		"ftp://example.com/":    "invalid_url",
		"our website":           "invalid_url",
		" ":                     "validation_failed",
	} {
		failure := apitest.Decode[api.Error](t, fixture.saveWebhook(t, url), http.StatusUnprocessableEntity)

		require.Equal(t, expectedCode, failure.Code, url)
	}
}

func TestSaveWebhookKeepsSecretWhenAddressChanges(t *testing.T) {
	fixture := newWebsiteFixture(t)
	first := apitest.Decode[api.Webhook](t, fixture.saveWebhook(t, "https://127.0.0.1/first"), http.StatusOK)

	second := apitest.Decode[api.Webhook](t, fixture.saveWebhook(t, "https://127.0.0.1/second"), http.StatusOK)

	require.Equal(t, api.Webhook{URL: "https://127.0.0.1/second", Secret: first.Secret}, second)
}

func TestSaveWebhookStoresSecretEncrypted(t *testing.T) {
	fixture := newWebsiteFixture(t)
	fixture.startReceiver(t)

	var row struct{ EncryptedSecret []byte }
	require.NoError(t, fixture.server.DB.Table("webhooks").Take(&row).Error)

	require.NotEmpty(t, row.EncryptedSecret)
	require.NotContains(t, string(row.EncryptedSecret), fixture.getWebsite(t).Webhook.Secret)
}

func TestDeleteWebhookRemovesItFromWebsite(t *testing.T) {
	fixture := newWebsiteFixture(t)
	fixture.startReceiver(t)

	fixture.server.Call(t, http.MethodDelete, fixture.privatePath+"/webhook", fixture.token, nil)

	require.Nil(t, fixture.getWebsite(t).Webhook)
}

func TestSendTestWebhookDeliversSignedEvent(t *testing.T) {
	fixture := newWebsiteFixture(t)
	receiver := fixture.startReceiver(t)

	delivery := fixture.sendTestWebhook(t)

	require.True(t, delivery.Succeeded)
	require.Equal(t, "webhook.test", receiver.waitForEvent(t).Type)
}

func TestSendTestWebhookBecomesLastDelivery(t *testing.T) {
	fixture := newWebsiteFixture(t)
	fixture.startReceiver(t)

	delivery := fixture.sendTestWebhook(t)

	require.Equal(t, &delivery, fixture.getWebsite(t).Webhook.LastDelivery)
}

func TestSendTestWebhookExplainsRefusal(t *testing.T) {
	fixture := newWebsiteFixture(t)
	receiver := fixture.startReceiver(t)
	for status, expected := range map[int32]string{
		http.StatusUnauthorized:     "The website answered with error 401. Check that it has the signing secret.",
		http.StatusBadGateway:       "The website answered with error 502.",
		http.StatusMovedPermanently: "The website answered with a redirect. Use the address that it redirects to.",
	} {
		receiver.responseStatus.Store(status)

		require.Equal(t, &expected, fixture.sendTestWebhook(t).Error)
	}
}

func TestSendTestWebhookRefusesLoopbackByDefault(t *testing.T) {
	fixture := newWebsiteFixture(t)
	receiver := fixture.startReceiver(t)
	defaultSettings := fixture.server.Config
	defaultSettings.OutboundAllowedCIDRs = nil
	fixture.server = apitest.StartServer(t, defaultSettings)

	delivery := fixture.sendTestWebhook(t)

	require.Equal(t, new("The address doesn't lead to a public HTTPS server."), delivery.Error)
	require.Empty(t, receiver.requests)
}

func (fixture websiteFixture) getWebsite(t *testing.T) api.Website {
	t.Helper()
	response := fixture.server.Call(t, http.MethodGet, fixture.privatePath+"/website", fixture.token, nil)
	return apitest.Decode[api.Website](t, response, http.StatusOK)
}

func (fixture websiteFixture) sendTestWebhook(t *testing.T) api.WebhookDelivery {
	t.Helper()
	response := fixture.server.Call(t, http.MethodPost, fixture.privatePath+"/webhook/test", fixture.token, nil)
	return apitest.Decode[api.WebhookDelivery](t, response, http.StatusOK)
}
