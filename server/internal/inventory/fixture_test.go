package inventory_test

import (
	"context"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/events"
	"lotside/internal/infra"
	"lotside/internal/inventory"
	"lotside/internal/photo"
	"lotside/internal/testutil"
	"lotside/internal/testutil/seed"
	"lotside/internal/testutil/stock"
)

const validVIN = "1HGCM82633A004352"

// fixture is one location with an admin and an inventory specialist.
type fixture struct {
	stock.Fixture
	*infra.Resources
	decoder    *stubDecoder
	observer   *recordingObserver
	locationID uuid.UUID
	admin      access.Actor
	specialist access.Actor
}

type stubDecoder struct {
	decoded api.DecodedVIN
	err     error
}

func (decoder *stubDecoder) Decode(context.Context, string, *uuid.UUID) (api.DecodedVIN, error) {
	return decoder.decoded, decoder.err
}

type recordingObserver struct {
	mutex           sync.Mutex
	changeSequences []int64
	err             error
}

func (observer *recordingObserver) RecordListingChange(_ *gorm.DB, _, _ uuid.UUID, changeSequence int64) error {
	observer.mutex.Lock()
	defer observer.mutex.Unlock()
	observer.changeSequences = append(observer.changeSequences, changeSequence)
	return observer.err
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	fixture := &fixture{Resources: testutil.NewResources(t), decoder: &stubDecoder{}, observer: &recordingObserver{}}
	var err error
	fixture.Inventory, err = inventory.NewService(fixture.Resources, fixture.decoder, fixture.observer)
	require.NoError(t, err)
	fixture.Photos, err = photo.NewService(fixture.Resources, fixture.Inventory)
	require.NoError(t, err)
	return fixture.addLocation(t)
}

// addLocation returns a fixture for a new, empty location in the same database.
func (fixture *fixture) addLocation(t *testing.T) *fixture {
	t.Helper()
	other := *fixture
	other.locationID = seed.CreateLocation(t, fixture.DB)
	other.admin = seed.CreateMember(t, fixture.DB, other.locationID, api.RoleAdmin)
	other.specialist = seed.CreateMember(t, fixture.DB, other.locationID, api.RoleInventory)
	return &other
}

func (fixture *fixture) createDraft(t *testing.T, fields api.VehicleFields) api.Vehicle {
	t.Helper()
	return fixture.CreateDraft(t, fixture.admin, fixture.locationID, fields)
}

func (fixture *fixture) createPublished(t *testing.T, fields api.VehicleFields) api.Vehicle {
	t.Helper()
	return fixture.CreatePublished(t, fixture.admin, fixture.locationID, fields)
}

func (fixture *fixture) tryCreate(t *testing.T, input api.NewVehicle) (api.SavedVehicle, error) {
	t.Helper()
	input.LocationID = fixture.locationID
	return fixture.Inventory.CreateVehicle(t.Context(), fixture.admin, input, "")
}

func (fixture *fixture) tryUpdate(t *testing.T, actor access.Actor, vehicle api.Vehicle, patchJSON string) error {
	t.Helper()
	request := inventory.ChangeRequest{Actor: actor, VehicleID: vehicle.ID}
	_, err := fixture.Inventory.UpdateVehicle(t.Context(), request, stock.BuildUpdate(t, vehicle, patchJSON))
	return err
}

func (fixture *fixture) reloadVehicle(t *testing.T, vehicle api.Vehicle) api.Vehicle {
	t.Helper()
	stored, err := fixture.Inventory.GetVehicle(t.Context(), fixture.admin, vehicle.ID)
	require.NoError(t, err)
	return stored
}

func (fixture *fixture) listVehicles(t *testing.T, params api.ListVehiclesParams) api.VehiclePage {
	t.Helper()
	page, err := fixture.Inventory.ListVehicles(t.Context(), fixture.admin, fixture.locationID, params)
	require.NoError(t, err)
	return page
}

// recordEvents collects the events of later calls from the test's own goroutine.
func (fixture *fixture) recordEvents() *[]events.Event {
	var recorded []events.Event
	fixture.Events.Subscribe(func(event events.Event) { recorded = append(recorded, event) })
	return &recorded
}

func getRefusal(t require.TestingT, err error) api.Error {
	var refusal *apperror.Error
	require.ErrorAs(t, err, &refusal)
	return refusal.Body
}

func listStockNumbers(page api.VehiclePage) []string {
	stockNumbers := []string{}
	for _, vehicle := range page.Items {
		stockNumbers = append(stockNumbers, vehicle.StockNumber)
	}
	return stockNumbers
}

func (fixture *fixture) setTimezone(t *testing.T, timezone string) {
	t.Helper()
	require.NoError(t, fixture.DB.Exec("UPDATE locations SET timezone = ? WHERE id = ?", timezone, fixture.locationID).Error)
}

// assertSameVehicle ignores the time zone of the timestamps.
func assertSameVehicle(t *testing.T, expected, actual api.Vehicle) {
	t.Helper()
	for _, vehicle := range []*api.Vehicle{&expected, &actual} {
		vehicle.CreatedAt, vehicle.UpdatedAt = vehicle.CreatedAt.UTC(), vehicle.UpdatedAt.UTC()
	}
	assert.Equal(t, expected, actual)
}
