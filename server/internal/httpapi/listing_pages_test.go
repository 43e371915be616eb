package httpapi_test

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lotside/internal/api"
	"lotside/internal/inventory"
)

func TestListingPageOfLocationLinksOnlySearchMatches(t *testing.T) {
	fixture := newWebsiteFixture(t)
	match := fixture.publishVehicle(t, api.VehicleFields{Model: new("Accord")})
	other := fixture.publishVehicle(t, api.VehicleFields{Model: new("Civic")})

	html := string(fixture.getAnonymously(t, fixture.pagePath+"?q=accord").Body)

	require.Contains(t, html, `href="`+fixture.pagePath+"/"+match.ID.String()+`"`)
	require.NotContains(t, html, other.ID.String())
}

func TestListingPageOfSoldVehicleSaysNoLongerAvailable(t *testing.T) {
	fixture := newWebsiteFixture(t)
	vehicle := fixture.publishVehicle(t, api.VehicleFields{})
	fixture.ChangeStatus(t, fixture.admin, vehicle.ID, inventory.Sell)

	response := fixture.getAnonymously(t, fixture.pagePath+"/"+vehicle.ID.String())

	require.Equal(t, http.StatusGone, response.Status)
	require.Contains(t, string(response.Body), "<h1>This vehicle is no longer available</h1>")
}

func TestListingPageOfDraftEqualsPageOfUnknownVehicle(t *testing.T) {
	fixture := newWebsiteFixture(t)
	draft := fixture.CreateDraft(t, fixture.admin, fixture.locationID, api.VehicleFields{})
	expected := fixture.getAnonymously(t, fixture.pagePath+"/"+uuid.NewString())

	actual := fixture.getAnonymously(t, fixture.pagePath+"/"+draft.ID.String())

	require.Equal(t, http.StatusNotFound, actual.Status)
	require.Equal(t, string(expected.Body), string(actual.Body))
}

func TestListingPageOfUnknownLocationIsHTML(t *testing.T) {
	response := newWebsiteFixture(t).getAnonymously(t, "/listings/"+uuid.NewString())

	require.Equal(t, http.StatusNotFound, response.Status)
	require.Contains(t, string(response.Body), "<h1>Page not found</h1>")
}

func TestListingPageForbidsInlineCodeAndOtherHosts(t *testing.T) {
	fixture := newWebsiteFixture(t)

	policy := fixture.getAnonymously(t, fixture.pagePath).Header.Get("Content-Security-Policy")

	require.Regexp(t, `^default-src 'none'(; [a-z-]+ '(self|none)')+$`, policy)
}

func TestListingPageReferencesAssetsThatExist(t *testing.T) {
	fixture := newWebsiteFixture(t)
	html := string(fixture.getAnonymously(t, fixture.pagePath).Body)

	assetPaths := regexp.MustCompile(`/assets/[\w.]+`).FindAllString(html, -1)

	require.NotEmpty(t, assetPaths)
	for _, assetPath := range assetPaths {
		require.Equal(t, http.StatusOK, fixture.getAnonymously(t, assetPath).Status, assetPath)
	}
}
