package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/testutil/apitest"
	"lotside/internal/testutil/seed"
	"lotside/internal/testutil/vindata"
)

type decodeFixture struct {
	*apitest.Server
	locationID uuid.UUID
	token      string
}

func newDecodeFixture(t *testing.T) decodeFixture {
	t.Helper()
	server := apitest.NewServer(t)
	vindata.LoadSchema(t, server.DB)
	locationID := seed.CreateLocation(t, server.DB)
	member := seed.CreateMember(t, server.DB, locationID, api.RoleInventory)
	return decodeFixture{server, locationID, seed.CreateSessionToken(t, server.Config, member)}
}

func (fixture decodeFixture) createVehicle(t *testing.T, locationID uuid.UUID, vin string, fields api.VehicleFields) {
	t.Helper()
	input := api.NewVehicle{LocationID: locationID, VIN: vin, VehicleFields: fields, CheckDigitOverride: true}
	_, err := fixture.Inventory.CreateVehicle(t.Context(), access.NewOperator(locationID), input, "")
	require.NoError(t, err)
}

func (fixture decodeFixture) requestDecode(t *testing.T, vin string, locationID uuid.UUID) apitest.Response {
	t.Helper()
	return fixture.Call(t, http.MethodGet, "/decode/"+vin+"?locationId="+locationID.String(), fixture.token, nil)
}

func (fixture decodeFixture) decodeVIN(t *testing.T, vin string) api.DecodedVIN {
	t.Helper()
	return apitest.Decode[api.DecodedVIN](t, fixture.requestDecode(t, vin, fixture.locationID), http.StatusOK)
}

func TestDecodeVINAcceptsTypedForm(t *testing.T) {
	require.Equal(t, new("Ridge"), newDecodeFixture(t).decodeVIN(t, "1exra4a50%20ma-000001").Model)
}

func TestDecodeVINRefusesInvalidVIN(t *testing.T) {
	fixture := newDecodeFixture(t)

	require.Equal(t, http.StatusUnprocessableEntity, fixture.requestDecode(t, "1EXRA4A50MAOOOOO1", fixture.locationID).Status)
}

func TestDecodeVINTakesTrimFromLatestVehicleOfSameYear(t *testing.T) {
	fixture := newDecodeFixture(t)
	fixture.createVehicle(t, fixture.locationID, "1EXRA4A50MA000002", api.VehicleFields{Trim: new("Earlier")})
	fixture.createVehicle(t, fixture.locationID, "1EXRA4A50MB000003", api.VehicleFields{Trim: new("Latest")})
	fixture.createVehicle(t, fixture.locationID, "1EXRA4A50NA000004", api.VehicleFields{Trim: new("Next year")})

	require.Equal(t, new("Latest"), fixture.decodeVIN(t, vindata.TouringVIN).Trim)
}

func TestDecodeVINFillsOnlyGapsFromSimilarVehicle(t *testing.T) {
	fixture := newDecodeFixture(t)
	fixture.createVehicle(t, fixture.locationID, "1EXRA2A50MA000002", api.VehicleFields{Drivetrain: new("FWD"), Body: new("Wagon")})

	actual := fixture.decodeVIN(t, "1EXRA2A50MA000001")

	require.Equal(t, new("FWD"), actual.Drivetrain)
	require.Equal(t, new("SUV"), actual.Body)
}

func TestDecodeVINIgnoresAnotherLocationsVehicles(t *testing.T) {
	fixture := newDecodeFixture(t)
	fixture.createVehicle(t, seed.CreateLocation(t, fixture.DB), "1EXRA4A50MA000002", api.VehicleFields{Trim: new("Theirs")})

	require.Equal(t, new("Touring"), fixture.decodeVIN(t, vindata.TouringVIN).Trim)
}

func TestDecodeVINRefusesAnotherLocation(t *testing.T) {
	fixture := newDecodeFixture(t)

	require.Equal(t, http.StatusNotFound, fixture.requestDecode(t, vindata.TouringVIN, seed.CreateLocation(t, fixture.DB)).Status)
}
