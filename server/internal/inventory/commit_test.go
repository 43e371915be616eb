package inventory_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lotside/internal/api"
	"lotside/internal/events"
	"lotside/internal/inventory"
)

func TestEditPublishesEventWithSavedVehicle(t *testing.T) {
	fixture := newFixture(t)
	vehicle := fixture.createDraft(t, api.VehicleFields{})
	actual := fixture.recordEvents()

	updated := fixture.UpdateVehicle(t, fixture.admin, vehicle, `{"mileage": 1}`)

	expected := []events.Event{{Type: events.VehicleUpdated, LocationID: fixture.locationID, ChangeSequence: 2, Vehicle: &updated}}
	assert.Equal(t, expected, *actual)
}

func TestEventFollowsCommit(t *testing.T) {
	fixture := newFixture(t)
	vehicle := fixture.createDraft(t, api.VehicleFields{})
	var versionAtEvent int
	fixture.Events.Subscribe(func(events.Event) { versionAtEvent = fixture.reloadVehicle(t, vehicle).Version })

	fixture.UpdateVehicle(t, fixture.admin, vehicle, `{"mileage": 1}`)

	assert.Equal(t, 2, versionAtEvent)
}

func TestRepeatedEditPublishesNoEvent(t *testing.T) {
	fixture := newFixture(t)
	base := fixture.createKeyedEdit(t)
	actual := fixture.recordEvents()

	_, err := fixture.updateWithKey(t, fixture.admin, base, `{"mileage": 1}`)

	require.NoError(t, err)
	assert.Empty(t, *actual)
}

func TestListingObserverSeesChangesFromPublishThroughSale(t *testing.T) {
	fixture := newFixture(t)

	published := fixture.createPublished(t, api.VehicleFields{})
	fixture.UpdateVehicle(t, fixture.admin, published, `{"listPrice": 1}`)
	fixture.AddPhoto(t, fixture.admin, published.ID)
	fixture.ChangeStatus(t, fixture.admin, published.ID, inventory.Sell)
	fixture.ChangeStatus(t, fixture.admin, published.ID, inventory.Archive)

	assert.Equal(t, []int64{3, 4, 5, 6}, fixture.observer.changeSequences)
}

func TestListingObserverFailureRollsBackEdit(t *testing.T) {
	fixture := newFixture(t)
	vehicle := fixture.createPublished(t, api.VehicleFields{Mileage: new(1)})
	fixture.observer.err = assert.AnError

	err := fixture.tryUpdate(t, fixture.admin, vehicle, `{"mileage": 2}`)

	require.ErrorIs(t, err, assert.AnError)
	assert.Equal(t, new(1), fixture.reloadVehicle(t, vehicle).Mileage)
}
