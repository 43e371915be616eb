package inventory_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lotside/internal/api"
	"lotside/internal/calendar"
	"lotside/internal/inventory"
)

func TestChangeStatusPermitsOnlySpecifiedTransitions(t *testing.T) {
	fixture := newFixture(t)
	request := inventory.ChangeRequest{Actor: fixture.specialist, VehicleID: fixture.createPublished(t, api.VehicleFields{}).ID}

	for name, testCase := range map[string]struct {
		transition      inventory.Transition
		expectedSources []string
	}{
		"publish":   {inventory.Publish, []string{"draft"}},
		"unpublish": {inventory.Unpublish, []string{"published"}},
		"sell":      {inventory.Sell, []string{"published"}},
		"archive":   {inventory.Archive, []string{"draft", "published", "sold", "archived"}},
		"restore":   {inventory.Restore, []string{"archived"}},
	} {
		t.Run(name, func(t *testing.T) {
			var actualSources []string
			for _, status := range []string{"draft", "published", "sold", "archived"} {
				require.NoError(t, fixture.DB.Exec("UPDATE vehicles SET status = ?", status).Error)
				if _, err := fixture.Inventory.ChangeStatus(t.Context(), request, testCase.transition); err == nil {
					actualSources = append(actualSources, status)
				} else {
					require.Equal(t, "invalid_transition", getRefusal(t, err).Code)
				}
			}

			assert.Equal(t, testCase.expectedSources, actualSources)
		})
	}
}

func TestPublishListsEverythingThatIsMissing(t *testing.T) {
	fixture := newFixture(t)
	request := inventory.ChangeRequest{Actor: fixture.admin, VehicleID: fixture.createDraft(t, api.VehicleFields{}).ID}

	_, err := fixture.Inventory.ChangeStatus(t.Context(), request, inventory.Publish)

	assert.Equal(t, api.Error{
		Code:    "not_publishable",
		Message: "Add the year, the make, the model, the mileage, a list price and a photo before publishing.",
		Fields: map[string]string{
			"year": "required", "make": "required", "model": "required",
			"mileage": "required", "listPrice": "required", "photos": "required",
		},
	}, getRefusal(t, err))
}

func TestPublishAcceptsMileageOfZero(t *testing.T) {
	actual := newFixture(t).createPublished(t, api.VehicleFields{Mileage: new(0)})

	assert.Equal(t, api.VehicleStatusPublished, actual.Status)
}

func TestPublishStampsPublishedAt(t *testing.T) {
	fixture := newFixture(t)

	actual := fixture.reloadVehicle(t, fixture.createPublished(t, api.VehicleFields{}))

	assert.WithinRange(t, *actual.PublishedAt, actual.CreatedAt, time.Now())
}

func TestUnpublishClearsPublishedAt(t *testing.T) {
	fixture := newFixture(t)

	draft := fixture.ChangeStatus(t, fixture.admin, fixture.createPublished(t, api.VehicleFields{}).ID, inventory.Unpublish)

	assert.Nil(t, fixture.reloadVehicle(t, draft).PublishedAt)
}

func TestRestoreSetsStockDateToToday(t *testing.T) {
	fixture := newFixture(t)
	vehicle := fixture.createDraft(t, api.VehicleFields{StockDate: "2020-01-01"})
	fixture.ChangeStatus(t, fixture.admin, vehicle.ID, inventory.Archive)
	dateBefore := fixture.createDraft(t, api.VehicleFields{}).StockDate

	fixture.ChangeStatus(t, fixture.admin, vehicle.ID, inventory.Restore)

	dateAfter := fixture.createDraft(t, api.VehicleFields{}).StockDate
	assert.Contains(t, []calendar.Date{dateBefore, dateAfter}, fixture.reloadVehicle(t, vehicle).StockDate)
}

func TestArchivingArchivedVehicleRaisesVersion(t *testing.T) {
	fixture := newFixture(t)
	archived := fixture.ChangeStatus(t, fixture.admin, fixture.createDraft(t, api.VehicleFields{}).ID, inventory.Archive)

	actual := fixture.ChangeStatus(t, fixture.specialist, archived.ID, inventory.Archive)

	assert.Equal(t, 3, actual.Version)
}
