package inventory_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/events"
	"lotside/internal/inventory"
	"lotside/internal/testutil/stock"
)

// createInBatch creates one draft for each stock number, and returns each row's error.
func (fixture *fixture) createInBatch(t *testing.T, stockNumbers ...string) []error {
	t.Helper()
	var rowErrors []error
	require.NoError(t, fixture.Inventory.RunBatch(t.Context(), fixture.admin, fixture.locationID, func(batch *inventory.Batch) error {
		for _, stockNumber := range stockNumbers {
			_, err := batch.CreateVehicle(api.NewVehicle{VIN: stock.GenerateVIN(), VehicleFields: api.VehicleFields{StockNumber: stockNumber}})
			rowErrors = append(rowErrors, err)
		}
		return nil
	}))
	return rowErrors
}

func (fixture *fixture) updateInBatch(t *testing.T, existing api.Vehicle, fields api.VehicleFields) {
	t.Helper()
	require.NoError(t, fixture.Inventory.RunBatch(t.Context(), fixture.admin, fixture.locationID, func(batch *inventory.Batch) error {
		_, err := batch.UpdateVehicle(existing, fields)
		return err
	}))
}

func TestBatchContinuesAfterRejectedRow(t *testing.T) {
	fixture := newFixture(t)

	rowErrors := fixture.createInBatch(t, "A1", "a1", "A2")

	require.ErrorIs(t, rowErrors[1], inventory.ErrDuplicateStockNumber)
	assert.Equal(t, []string{"A2", "A1"}, listStockNumbers(fixture.listVehicles(t, api.ListVehiclesParams{})))
}

func TestBatchAssignsStockNumbersAfterItsOwnRows(t *testing.T) {
	fixture := newFixture(t)

	fixture.createInBatch(t, "A1", "", "A7", "")

	assert.Equal(t, []string{"A8", "A7", "A2", "A1"}, listStockNumbers(fixture.listVehicles(t, api.ListVehiclesParams{})))
}

func TestBatchPublishesOneEventWithItsLastSequence(t *testing.T) {
	fixture := newFixture(t)
	actual := fixture.recordEvents()

	fixture.createInBatch(t, "A1", "A2", "A3")

	assert.Equal(t, []events.Event{{Type: events.VehiclesImported, LocationID: fixture.locationID, ChangeSequence: 3}}, *actual)
}

func TestBatchWithoutChangesPublishesNoEvent(t *testing.T) {
	fixture := newFixture(t)
	vehicle := fixture.createDraft(t, api.VehicleFields{})
	actual := fixture.recordEvents()

	fixture.updateInBatch(t, vehicle, vehicle.VehicleFields)

	assert.Empty(t, *actual)
}

func TestBatchEditConflictsWithOlderBaseVersion(t *testing.T) {
	fixture := newFixture(t)
	base := fixture.createDraft(t, api.VehicleFields{})
	fields := base.VehicleFields
	fields.Mileage = new(1)
	fixture.updateInBatch(t, base, fields)

	err := fixture.tryUpdate(t, fixture.specialist, base, `{"mileage": 2}`)

	assert.Equal(t, &[]api.ChangedField{{FieldName: "mileage", UpdatedBy: "Dealer Admin"}}, getRefusal(t, err).ChangedFields)
}

func TestBatchRollsBackWhenCallerFails(t *testing.T) {
	fixture := newFixture(t)

	err := fixture.Inventory.RunBatch(t.Context(), fixture.admin, fixture.locationID, func(batch *inventory.Batch) error {
		_, err := batch.CreateVehicle(api.NewVehicle{VIN: validVIN})
		require.NoError(t, err)
		return assert.AnError
	})

	require.ErrorIs(t, err, assert.AnError)
	assert.Empty(t, fixture.listVehicles(t, api.ListVehiclesParams{}).Items)
}

func TestBatchRequiresAdmin(t *testing.T) {
	fixture := newFixture(t)

	err := fixture.Inventory.RunBatch(t.Context(), fixture.specialist, fixture.locationID, func(*inventory.Batch) error { return nil })

	require.ErrorIs(t, err, apperror.ErrForbidden)
}
