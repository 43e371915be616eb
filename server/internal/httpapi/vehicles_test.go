package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/testutil/apitest"
	"lotside/internal/testutil/seed"
	"lotside/internal/testutil/stock"
)

// vehicleFixture is a server with one location and its signed-in sales manager.
type vehicleFixture struct {
	stock.Fixture
	server     *apitest.Server
	locationID uuid.UUID
	manager    access.Actor
	token      string
}

func newVehicleFixture(t *testing.T) vehicleFixture {
	t.Helper()
	server := apitest.NewServer(t)
	locationID := seed.CreateLocation(t, server.DB)
	manager := seed.CreateMember(t, server.DB, locationID, api.RoleSalesManager)
	return vehicleFixture{
		Fixture:    stock.Fixture{Inventory: server.Inventory, Photos: server.Photos},
		server:     server,
		locationID: locationID,
		manager:    manager,
		token:      seed.CreateSessionToken(t, server.Config, manager),
	}
}

func (fixture vehicleFixture) createDraft(t *testing.T, fields api.VehicleFields) api.Vehicle {
	t.Helper()
	return fixture.CreateDraft(t, fixture.manager, fixture.locationID, fields)
}

func (fixture vehicleFixture) getFromLocation(t *testing.T, subpath string) apitest.Response {
	t.Helper()
	return fixture.server.Call(t, http.MethodGet, "/locations/"+fixture.locationID.String()+subpath, fixture.token, nil)
}

func (fixture vehicleFixture) callVehicle(t *testing.T, method string, vehicleID uuid.UUID, subpath string, body any) apitest.Response {
	t.Helper()
	return fixture.server.Call(t, method, "/vehicles/"+vehicleID.String()+subpath, fixture.token, body)
}

func TestCreateVehicleReturnsDraft(t *testing.T) {
	fixture := newVehicleFixture(t)
	body := map[string]any{"locationId": fixture.locationID, "vin": "1HGCM82633A004352"}

	response := fixture.server.Call(t, http.MethodPost, "/vehicles", fixture.token, body)

	actual := apitest.Decode[api.SavedVehicle](t, response, http.StatusCreated)
	assert.Equal(t, api.VehicleStatusDraft, actual.Status)
	assert.Equal(t, 1, actual.AppliedVersion)
}

func TestCreateVehicleReadsIdempotencyKeyHeader(t *testing.T) {
	fixture := newVehicleFixture(t)
	request := apitest.Request{
		Method: http.MethodPost, Path: "/vehicles", Token: fixture.token,
		Headers: map[string]string{"Idempotency-Key": "change-1"},
		Body:    map[string]any{"locationId": fixture.locationID, "vin": "1HGCM82633A004352"},
	}
	first := apitest.Decode[api.SavedVehicle](t, fixture.server.Send(t, request), http.StatusCreated)

	second := apitest.Decode[api.SavedVehicle](t, fixture.server.Send(t, request), http.StatusCreated)

	assert.Equal(t, first.ID, second.ID)
}

func TestUpdateVehicleKeepsCentsExact(t *testing.T) {
	fixture := newVehicleFixture(t)
	vehicle := fixture.createDraft(t, api.VehicleFields{})
	fixture.callVehicle(t, http.MethodPatch, vehicle.ID, "", []byte(`{"patch": {"listPrice": 131072.01}, "baseVersion": 1}`))

	response := fixture.callVehicle(t, http.MethodGet, vehicle.ID, "", nil)

	assert.Contains(t, string(response.Body), `"listPrice":131072.01,`)
}

func TestUpdateVehicleAnswersStaleBaseVersionWith409(t *testing.T) {
	fixture := newVehicleFixture(t)
	vehicle := fixture.UpdateVehicle(t, fixture.manager, fixture.createDraft(t, api.VehicleFields{}), `{"mileage": 10}`)

	response := fixture.callVehicle(t, http.MethodPatch, vehicle.ID, "", []byte(`{"patch": {"mileage": 20}, "baseVersion": 1}`))

	actual := apitest.Decode[api.Error](t, response, http.StatusConflict)
	assert.Equal(t, "version_conflict", actual.Code)
	assert.Equal(t, 2, actual.Vehicle.Version)
	assert.Equal(t, &[]api.ChangedField{{FieldName: "mileage", UpdatedBy: "Sales Manager"}}, actual.ChangedFields)
}

func TestEachStatusRouteAppliesItsTransition(t *testing.T) {
	fixture := newVehicleFixture(t)
	vehicle := fixture.CreatePublished(t, fixture.manager, fixture.locationID, api.VehicleFields{})

	var actual []api.VehicleStatus
	for _, subpath := range []string{"/unpublish", "/publish", "/sell", "/archive", "/restore"} {
		response := fixture.callVehicle(t, http.MethodPost, vehicle.ID, subpath, nil)
		actual = append(actual, apitest.Decode[api.SavedVehicle](t, response, http.StatusOK).Status)
	}

	assert.Equal(t, []api.VehicleStatus{"draft", "published", "sold", "archived", "draft"}, actual)
}

func TestListVehiclesReadsQueryParameters(t *testing.T) {
	fixture := newVehicleFixture(t)
	fixture.createDraft(t, api.VehicleFields{StockNumber: "A1", Model: new("F-150"), Mileage: new(10)})
	fixture.createDraft(t, api.VehicleFields{StockNumber: "A2", Model: new("F-150"), Mileage: new(20)})
	fixture.createDraft(t, api.VehicleFields{StockNumber: "A3", Model: new("Civic"), Mileage: new(5)})

	response := fixture.getFromLocation(t, "/vehicles?status=draft,published&q=f150&sort=mileage&limit=1")

	actual := apitest.Decode[api.VehiclePage](t, response, http.StatusOK)
	require.Len(t, actual.Items, 1)
	assert.Equal(t, "A1", actual.Items[0].StockNumber)
}

func TestListVehiclesOfEmptyLocationReturnsEmptyPage(t *testing.T) {
	response := newVehicleFixture(t).getFromLocation(t, "/vehicles?status=&q=&cursor=")

	assert.JSONEq(t, `{"items": [], "nextCursor": null, "changeSequence": 0}`, string(response.Body))
}

func TestListVehiclesRejectsLimitAbove500(t *testing.T) {
	response := newVehicleFixture(t).getFromLocation(t, "/vehicles?limit=501")

	actual := apitest.Decode[api.Error](t, response, http.StatusUnprocessableEntity)
	assert.Equal(t, map[string]string{"limit": "out_of_range"}, actual.Fields)
}

func TestListVehicleChangesReadsAfterSequence(t *testing.T) {
	fixture := newVehicleFixture(t)
	fixture.createDraft(t, api.VehicleFields{StockNumber: "A1"})
	fixture.createDraft(t, api.VehicleFields{StockNumber: "A2"})

	response := fixture.getFromLocation(t, "/changes?afterSequence=1")

	actual := apitest.Decode[api.VehiclePage](t, response, http.StatusOK)
	require.Len(t, actual.Items, 1)
	assert.Equal(t, "A2", actual.Items[0].StockNumber)
}

func TestSuggestStockNumberReadsCondition(t *testing.T) {
	fixture := newVehicleFixture(t)
	fixture.createDraft(t, api.VehicleFields{StockNumber: "N100", Condition: api.ConditionNew})
	fixture.createDraft(t, api.VehicleFields{StockNumber: "U500", Condition: api.ConditionUsed})

	response := fixture.getFromLocation(t, "/next-stock-number?condition=new")

	assert.JSONEq(t, `{"stockNumber": "N101"}`, string(response.Body))
}

func TestVehicleRoutesSendNoDealerCostToInventoryRole(t *testing.T) {
	fixture := newVehicleFixture(t)
	vehicle := fixture.UpdateVehicle(t, fixture.manager, fixture.createDraft(t, api.VehicleFields{}), `{"dealerCost": 17654.32}`)
	specialist := seed.CreateMember(t, fixture.server.DB, fixture.locationID, api.RoleInventory)
	token := seed.CreateSessionToken(t, fixture.server.Config, specialist)
	vehiclePath, locationPath := "/vehicles/"+vehicle.ID.String(), "/locations/"+fixture.locationID.String()

	for _, testCase := range []struct {
		name, method, path string
		body               any
		expectedStatus     int
	}{
		{"vehicle", http.MethodGet, vehiclePath, nil, 200},
		{"page", http.MethodGet, locationPath + "/vehicles", nil, 200},
		{"changes", http.MethodGet, locationPath + "/changes", nil, 200},
		{"vehicle activity", http.MethodGet, vehiclePath + "/activity", nil, 200},
		{"location activity", http.MethodGet, locationPath + "/activity", nil, 200},
		{"duplicate VIN", http.MethodPost, "/vehicles", map[string]any{"locationId": fixture.locationID, "vin": vehicle.VIN}, 409},
		{"version conflict", http.MethodPatch, vehiclePath, []byte(`{"patch": {"mileage": 1}, "baseVersion": 1}`), 409},
		{"edit", http.MethodPatch, vehiclePath, []byte(`{"patch": {"mileage": 1}, "baseVersion": 2}`), 200},
		{"status change", http.MethodPost, vehiclePath + "/archive", nil, 200},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			response := fixture.server.Call(t, testCase.method, testCase.path, token, testCase.body)

			require.Equal(t, testCase.expectedStatus, response.Status)
			assert.NotRegexp(t, `dealerCost|17654\.32`, string(response.Body))
		})
	}
}
