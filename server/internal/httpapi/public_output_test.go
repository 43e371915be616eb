package httpapi_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lotside/internal/api"
	"lotside/internal/inventory"
	"lotside/internal/testutil/apitest"
)

// privateValuePattern matches the planted cost in dollars or cents, the note, and the admin's name.
const privateValuePattern = `(?i)\b19,?876\.?54\b|planted note|dealer admin|dealerCost|internalNote|updatedBy`

var privateVehicleFields = api.VehicleFields{
	DealerCost: new(api.Money(19_876_54)), InternalNote: new("Planted note"), ExtColor: new("Blue"),
}

func TestPublicOutputHasNoCostNoteOrStaffIdentity(t *testing.T) {
	fixture := newWebsiteFixture(t)
	vehicle := fixture.publishVehicle(t, privateVehicleFields)

	for _, path := range fixture.listPublicPaths(t, vehicle.ID) {
		response := fixture.getAnonymously(t, path)

		require.Equal(t, http.StatusOK, response.Status, path)
		require.NotRegexp(t, privateValuePattern, string(response.Body), path)
		require.NotContains(t, string(response.Body), fixture.admin.UserID.String(), path)
	}
}

func TestWebhookHasNoCostNoteOrStaffIdentity(t *testing.T) {
	fixture := newWebsiteFixture(t)
	receiver := fixture.startReceiver(t)
	vehicle := fixture.publishVehicle(t, privateVehicleFields)

	body := string(receiver.waitForRequest(t).body)

	require.Contains(t, body, vehicle.VIN)
	require.NotRegexp(t, privateValuePattern, body)
	require.NotContains(t, body, fixture.admin.UserID.String())
}

func TestPublicSearchDoesNotMatchInternalNote(t *testing.T) {
	fixture := newWebsiteFixture(t)
	fixture.publishVehicle(t, privateVehicleFields)

	stockNumbers, _ := fixture.listStockNumbers(t, "?q=planted")

	require.Empty(t, stockNumbers)
}

func TestPublicOutputHasVehicleOnlyWhilePublished(t *testing.T) {
	for name, transition := range map[string]inventory.Transition{
		"unpublish": inventory.Unpublish, "sell": inventory.Sell, "archive": inventory.Archive,
	} {
		t.Run(name, func(t *testing.T) {
			fixture := newWebsiteFixture(t)
			vehicle := fixture.publishVehicle(t, api.VehicleFields{Model: new("Ridgeline"), ExtColor: new("Blue")})
			require.Len(t, fixture.findPathsContaining(t, vehicle.ID, "Ridgeline"), 6)

			fixture.ChangeStatus(t, fixture.admin, vehicle.ID, transition)

			require.Empty(t, fixture.findPathsContaining(t, vehicle.ID, "Ridgeline"))
		})
	}
}

func TestPublicOutputIsNotModifiedForCurrentETag(t *testing.T) {
	fixture := newWebsiteFixture(t)
	vehicle := fixture.publishVehicle(t, api.VehicleFields{})

	for _, path := range fixture.listPublicPaths(t, vehicle.ID) {
		require.Equal(t, http.StatusNotModified, fixture.revalidateResponse(t, path, fixture.getAnonymously(t, path)), path)
	}
}

func TestPublicOutputIsModifiedAfterDocFeeChange(t *testing.T) {
	fixture := newWebsiteFixture(t)
	responsesByPath := map[string]apitest.Response{}
	for _, path := range fixture.listPublicPaths(t, fixture.publishVehicle(t, api.VehicleFields{}).ID) {
		responsesByPath[path] = fixture.getAnonymously(t, path)
	}

	fixture.setDocFee(t, 150_00)

	for path, response := range responsesByPath {
		require.Equal(t, http.StatusOK, fixture.revalidateResponse(t, path, response), path)
	}
}

// listPublicPaths returns every public route of the location in openapi.yaml, except the event
// stream, which has no end. A new route is therefore covered with no change here.
func (fixture websiteFixture) listPublicPaths(t *testing.T, vehicleID uuid.UUID) []string {
	t.Helper()
	specification, err := api.GetSpec()
	require.NoError(t, err)
	replacer := strings.NewReplacer("{locationId}", fixture.locationID.String(), "{vehicleId}", vehicleID.String())
	var paths []string
	for path, item := range specification.Paths.Map() {
		isPublic := item.Get != nil && slices.Contains(item.Get.Tags, "public")
		if isPublic && strings.Contains(path, "{locationId}") && !strings.HasSuffix(path, "/events") {
			paths = append(paths, replacer.Replace(path))
		}
	}
	require.NotEmpty(t, paths)
	return paths
}

func (fixture websiteFixture) findPathsContaining(t *testing.T, vehicleID uuid.UUID, text string) []string {
	t.Helper()
	return slices.DeleteFunc(fixture.listPublicPaths(t, vehicleID), func(path string) bool {
		return !strings.Contains(string(fixture.getAnonymously(t, path).Body), text)
	})
}

// revalidateResponse returns the status of a request with cached's ETag.
func (fixture websiteFixture) revalidateResponse(t *testing.T, path string, cached apitest.Response) int {
	t.Helper()
	headers := map[string]string{"If-None-Match": cached.Header.Get("ETag")}
	return fixture.server.Send(t, apitest.Request{Method: http.MethodGet, Path: path, Headers: headers}).Status
}
