package inventory_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/inventory"
	"lotside/internal/testutil/stock"
)

// updateWithKey sends every patch with the same idempotency key.
func (fixture *fixture) updateWithKey(t *testing.T, actor access.Actor, vehicle api.Vehicle, patchJSON string) (api.SavedVehicle, error) {
	t.Helper()
	request := inventory.ChangeRequest{Actor: actor, VehicleID: vehicle.ID, IdempotencyKey: "change-1"}
	return fixture.Inventory.UpdateVehicle(t.Context(), request, stock.BuildUpdate(t, vehicle, patchJSON))
}

// createKeyedEdit returns version 1 of a draft whose mileage the admin then set to 1 with the key.
func (fixture *fixture) createKeyedEdit(t *testing.T) api.Vehicle {
	t.Helper()
	base := fixture.createDraft(t, api.VehicleFields{})
	_, err := fixture.updateWithKey(t, fixture.admin, base, `{"mileage": 1}`)
	require.NoError(t, err)
	return base
}

func (fixture *fixture) runKeyCleanupAfter(t *testing.T, dayCount int) {
	t.Helper()
	require.NoError(t, fixture.DB.Exec("UPDATE idempotency_keys SET created_at = ?", time.Now().AddDate(0, 0, -dayCount)).Error)
	require.NoError(t, fixture.Inventory.DeleteExpiredIdempotencyKeys(t.Context()))
}

func TestRepeatedEditChangesNothing(t *testing.T) {
	fixture := newFixture(t)
	base := fixture.createKeyedEdit(t)

	actual, err := fixture.updateWithKey(t, fixture.admin, base, `{"mileage": 1}`)

	require.NoError(t, err)
	assert.Equal(t, int64(2), actual.ChangeSequence)
}

func TestRepeatedEditReturnsItsAppliedVersionWithNewerVehicle(t *testing.T) {
	fixture := newFixture(t)
	base := fixture.createKeyedEdit(t)
	fixture.UpdateVehicle(t, fixture.specialist, fixture.reloadVehicle(t, base), `{"mileage": 2}`)

	actual, err := fixture.updateWithKey(t, fixture.admin, base, `{"mileage": 1}`)

	require.NoError(t, err)
	assert.Equal(t, 2, actual.AppliedVersion)
	assert.Equal(t, 3, actual.Version)
}

func TestRepeatedEditOnCurrentBaseVersionKeepsOtherUsersValue(t *testing.T) {
	fixture := newFixture(t)
	current := fixture.UpdateVehicle(t, fixture.specialist, fixture.reloadVehicle(t, fixture.createKeyedEdit(t)), `{"mileage": 2}`)

	actual, err := fixture.updateWithKey(t, fixture.admin, current, `{"mileage": 1}`)

	require.NoError(t, err)
	assert.Equal(t, new(2), actual.Mileage)
}

func TestRepeatOfEditWithEqualValuesDoesNotConflict(t *testing.T) {
	fixture := newFixture(t)
	base := fixture.createDraft(t, api.VehicleFields{Mileage: new(1)})
	_, err := fixture.updateWithKey(t, fixture.admin, base, `{"mileage": 1}`)
	require.NoError(t, err)
	fixture.UpdateVehicle(t, fixture.specialist, base, `{"mileage": 2}`)

	actual, err := fixture.updateWithKey(t, fixture.admin, base, `{"mileage": 1}`)

	require.NoError(t, err)
	assert.Equal(t, 1, actual.AppliedVersion)
}

func TestRepeatedStatusChangeSucceeds(t *testing.T) {
	fixture := newFixture(t)
	request := inventory.ChangeRequest{Actor: fixture.admin, VehicleID: fixture.createPublished(t, api.VehicleFields{}).ID, IdempotencyKey: "change-1"}
	_, err := fixture.Inventory.ChangeStatus(t.Context(), request, inventory.Sell)
	require.NoError(t, err)

	actual, err := fixture.Inventory.ChangeStatus(t.Context(), request, inventory.Sell)

	require.NoError(t, err)
	assert.Equal(t, 3, actual.AppliedVersion)
}

func TestIdempotencyKeyBelongsToOneUser(t *testing.T) {
	fixture := newFixture(t)

	_, err := fixture.updateWithKey(t, fixture.specialist, fixture.createKeyedEdit(t), `{"mileage": 1}`)

	require.ErrorIs(t, err, inventory.ErrVersionConflict)
}

func TestIdempotencyKeyOfOtherVehicleIsRejected(t *testing.T) {
	fixture := newFixture(t)
	fixture.createKeyedEdit(t)

	_, err := fixture.updateWithKey(t, fixture.admin, fixture.createDraft(t, api.VehicleFields{}), `{"mileage": 1}`)

	require.ErrorIs(t, err, inventory.ErrIdempotencyKeyReused)
}

func TestRejectedEditDoesNotConsumeIdempotencyKey(t *testing.T) {
	fixture := newFixture(t)
	base := fixture.createDraft(t, api.VehicleFields{})
	_, err := fixture.updateWithKey(t, fixture.admin, base, `{"mileage": -1}`)
	require.ErrorIs(t, err, apperror.ErrInvalid)

	actual, err := fixture.updateWithKey(t, fixture.admin, base, `{"mileage": 1}`)

	require.NoError(t, err)
	assert.Equal(t, new(1), actual.Mileage)
}

func TestConcurrentRepeatsOfOneEditApplyOnce(t *testing.T) {
	fixture := newFixture(t)
	base := fixture.createDraft(t, api.VehicleFields{})

	actual := stock.CountConcurrentOutcomes(32, func(int) error {
		_, err := fixture.updateWithKey(t, fixture.admin, base, `{"mileage": 1}`)
		return err
	})

	assert.Equal(t, map[string]int{"ok": 32}, actual)
	assert.Equal(t, 2, fixture.reloadVehicle(t, base).Version)
}

func TestKeyCleanupKeepsKeyOf91Days(t *testing.T) {
	fixture := newFixture(t)
	base := fixture.createKeyedEdit(t)

	fixture.runKeyCleanupAfter(t, 91)

	actual, err := fixture.updateWithKey(t, fixture.admin, base, `{"mileage": 1}`)
	require.NoError(t, err)
	assert.Equal(t, 2, actual.AppliedVersion)
}

func TestKeyCleanupDeletesKeyOf181Days(t *testing.T) {
	fixture := newFixture(t)
	base := fixture.createKeyedEdit(t)

	fixture.runKeyCleanupAfter(t, 181)

	_, err := fixture.updateWithKey(t, fixture.admin, base, `{"mileage": 1}`)
	require.ErrorIs(t, err, inventory.ErrVersionConflict)
}

func TestDifferentPatchWithUsedKeyIsRefused(t *testing.T) {
	fixture := newFixture(t)
	base := fixture.createKeyedEdit(t)

	_, err := fixture.updateWithKey(t, fixture.admin, base, `{"mileage": 2}`)

	require.ErrorIs(t, err, inventory.ErrIdempotencyKeyReused)
}
