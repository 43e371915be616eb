package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lotside/internal/api"
	"lotside/internal/testutil/apitest"
)

func TestListLocationActivityReadsLimit(t *testing.T) {
	fixture := newVehicleFixture(t)
	fixture.CreatePublished(t, fixture.manager, fixture.locationID, api.VehicleFields{})

	actual := apitest.Decode[api.ActivityPage](t, fixture.getFromLocation(t, "/activity?limit=1"), http.StatusOK)

	require.Len(t, actual.Items, 1)
	assert.Equal(t, api.ActivityActionPublished, actual.Items[0].Action)
}

func TestListVehicleActivityOmitsOtherVehicles(t *testing.T) {
	fixture := newVehicleFixture(t)
	vehicle := fixture.createDraft(t, api.VehicleFields{StockNumber: "A1", Mileage: new(10)})
	fixture.createDraft(t, api.VehicleFields{StockNumber: "A2"})

	response := fixture.callVehicle(t, http.MethodGet, vehicle.ID, "/activity", nil)

	actual := apitest.Decode[api.ActivityPage](t, response, http.StatusOK)
	require.Len(t, actual.Items, 1)
	assert.Equal(t, "A1", actual.Items[0].StockNumber)
}

func TestGetLocationStatisticsHasNoMedianBeforeFirstPublication(t *testing.T) {
	response := newVehicleFixture(t).getFromLocation(t, "/statistics")

	assert.JSONEq(t, `{"medianDaysToPublish": null}`, string(response.Body))
}
