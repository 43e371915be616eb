package inventory_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/calendar"
	"lotside/internal/inventory"
	"lotside/internal/money"
)

func (fixture *fixture) listActivity(t *testing.T, actor access.Actor, limit int, cursor string) api.ActivityPage {
	t.Helper()
	page, err := fixture.Inventory.ListLocationActivity(t.Context(), actor, fixture.locationID, &limit, cursor)
	require.NoError(t, err)
	return page
}

// addPublication backdates a vehicle that was published daysAgo, after daysToPublish in stock.
func (fixture *fixture) addPublication(t *testing.T, daysAgo, daysToPublish int) api.Vehicle {
	t.Helper()
	publishedAt := time.Now().UTC().AddDate(0, 0, -daysAgo)
	vehicle := fixture.createPublished(t, api.VehicleFields{StockDate: calendar.FromTime(publishedAt.AddDate(0, 0, -daysToPublish))})
	fixture.setTimezone(t, "UTC")
	require.NoError(t, fixture.DB.Exec("UPDATE history_entries SET created_at = ? WHERE vehicle_id = ?", publishedAt, vehicle.ID).Error)
	return vehicle
}

func (fixture *fixture) getMedianDaysToPublish(t *testing.T) *float64 {
	t.Helper()
	statistics, err := fixture.Inventory.GetStatistics(t.Context(), fixture.specialist, fixture.locationID)
	require.NoError(t, err)
	return statistics.MedianDaysToPublish
}

func listActions(page api.ActivityPage) []api.ActivityAction {
	var actions []api.ActivityAction
	for _, entry := range page.Items {
		actions = append(actions, entry.Action)
	}
	return actions
}

func TestActivityDescribesEdit(t *testing.T) {
	fixture := newFixture(t)
	vehicle := fixture.createDraft(t, api.VehicleFields{StockNumber: "A1", Year: new(2021), Make: new("Ford"), ListPrice: new(money.Cents(27_450_00))})

	updated := fixture.UpdateVehicle(t, fixture.specialist, vehicle, `{"listPrice": 26900}`)

	actual := fixture.listActivity(t, fixture.admin, 1, "").Items[0]
	actual.CreatedAt = actual.CreatedAt.UTC()
	assert.Equal(t, api.ActivityEntry{
		ID: "2", VehicleID: vehicle.ID, VehicleTitle: "2021 Ford", StockNumber: "A1",
		Action: api.ActivityActionUpdated, ActorName: "Inventory Specialist", CreatedAt: updated.UpdatedAt,
		Changes: []api.FieldChange{{FieldName: "listPrice", OldValue: []byte("27450"), NewValue: []byte("26900")}},
	}, actual)
}

func TestActivityPagesFromNewestToOldest(t *testing.T) {
	fixture := newFixture(t)
	fixture.createPublished(t, api.VehicleFields{})

	firstPage := fixture.listActivity(t, fixture.admin, 2, "")
	secondPage := fixture.listActivity(t, fixture.admin, 2, *firstPage.NextCursor)

	assert.Equal(t, []api.ActivityAction{"published", "photo_added"}, listActions(firstPage))
	assert.Equal(t, []api.ActivityAction{"created"}, listActions(secondPage))
	assert.Nil(t, secondPage.NextCursor)
}

func TestActivityShowsEditOfOnlyDealerCostByRole(t *testing.T) {
	fixture := newFixture(t)

	fixture.UpdateVehicle(t, fixture.admin, fixture.createDraft(t, api.VehicleFields{}), `{"dealerCost": 100}`)

	assert.Equal(t, []api.ActivityAction{"updated"}, listActions(fixture.listActivity(t, fixture.admin, 1, "")))
	assert.Equal(t, []api.ActivityAction{"created"}, listActions(fixture.listActivity(t, fixture.specialist, 1, "")))
}

func TestActivityOmitsDealerCostFromMixedEditForInventoryRole(t *testing.T) {
	fixture := newFixture(t)

	fixture.UpdateVehicle(t, fixture.admin, fixture.createDraft(t, api.VehicleFields{}), `{"dealerCost": 100, "mileage": 5}`)

	expected := []api.FieldChange{{FieldName: "mileage", OldValue: []byte("null"), NewValue: []byte("5")}}
	assert.Equal(t, expected, fixture.listActivity(t, fixture.specialist, 1, "").Items[0].Changes)
}

func TestMedianDaysToPublishIncludesSoldVehicles(t *testing.T) {
	fixture := newFixture(t)
	fixture.addPublication(t, 1, 1)
	fixture.addPublication(t, 1, 2)
	fixture.addPublication(t, 1, 30)
	fixture.ChangeStatus(t, fixture.admin, fixture.addPublication(t, 1, 5).ID, inventory.Sell)

	assert.Equal(t, new(3.5), fixture.getMedianDaysToPublish(t))
}

func TestMedianDaysToPublishCoversLast90Days(t *testing.T) {
	fixture := newFixture(t)
	fixture.addPublication(t, 89, 2)
	fixture.addPublication(t, 91, 40)

	assert.Equal(t, new(2.0), fixture.getMedianDaysToPublish(t))
}

func TestMedianDaysToPublishIgnoresRepublication(t *testing.T) {
	fixture := newFixture(t)
	vehicle := fixture.addPublication(t, 60, 2)

	fixture.ChangeStatus(t, fixture.admin, vehicle.ID, inventory.Unpublish)
	fixture.ChangeStatus(t, fixture.admin, vehicle.ID, inventory.Publish)

	assert.Equal(t, new(2.0), fixture.getMedianDaysToPublish(t))
}
