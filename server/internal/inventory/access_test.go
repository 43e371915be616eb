package inventory_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/money"
	"lotside/internal/testutil/seed"
)

func TestInventoryRoleCannotCreateVehicleWithDealerCost(t *testing.T) {
	fixture := newFixture(t)
	input := api.NewVehicle{LocationID: fixture.locationID, VIN: validVIN, VehicleFields: api.VehicleFields{DealerCost: new(money.Cents(1))}}

	_, err := fixture.Inventory.CreateVehicle(t.Context(), fixture.specialist, input, "")

	require.ErrorIs(t, err, apperror.ErrForbidden)
}

func TestInventoryRoleCannotPatchDealerCost(t *testing.T) {
	fixture := newFixture(t)
	vehicle := fixture.createDraft(t, api.VehicleFields{DealerCost: new(money.Cents(100_00))})

	for patchJSON, expected := range map[string]error{
		`{"dealerCost": 5}`:    apperror.ErrForbidden,
		`{"dealerCost": 100}`:  apperror.ErrForbidden,
		`{"dealerCost": null}`: apperror.ErrForbidden,
		`{"DEALERCOST": 5}`:    apperror.ErrMalformed,
	} {
		t.Run(patchJSON, func(t *testing.T) {
			require.ErrorIs(t, fixture.tryUpdate(t, fixture.specialist, vehicle, patchJSON), expected)
		})
	}
}

func TestEditByInventoryRoleKeepsDealerCost(t *testing.T) {
	fixture := newFixture(t)
	vehicle := fixture.createDraft(t, api.VehicleFields{DealerCost: new(money.Cents(100_00))})

	fixture.UpdateVehicle(t, fixture.specialist, vehicle, `{"listPrice": 200}`)

	assert.Equal(t, new(money.Cents(100_00)), fixture.reloadVehicle(t, vehicle).DealerCost)
}

func TestDealerCostFollowsRoleAtVehicleLocation(t *testing.T) {
	fixture := newFixture(t)
	other := fixture.addLocation(t)
	seed.AddMembership(t, fixture.DB, fixture.admin, other.locationID, api.RoleInventory)
	vehicle := other.createDraft(t, api.VehicleFields{DealerCost: new(money.Cents(100_00))})

	assert.Nil(t, fixture.reloadVehicle(t, vehicle).DealerCost)
}

func TestEditByNonMemberIsNotFound(t *testing.T) {
	fixture := newFixture(t)
	foreign := fixture.addLocation(t).createDraft(t, api.VehicleFields{})

	require.ErrorIs(t, fixture.tryUpdate(t, fixture.admin, foreign, `{"mileage": 1}`), apperror.ErrNotFound)
}

func TestEditOfUnknownVehicleIsNotFound(t *testing.T) {
	fixture := newFixture(t)
	unknown := api.Vehicle{VehicleState: api.VehicleState{ID: uuid.New(), Version: 1}}

	require.ErrorIs(t, fixture.tryUpdate(t, fixture.admin, unknown, `{"mileage": 1}`), apperror.ErrNotFound)
}

func TestEditOfDealerCostAloneKeepsLastEditor(t *testing.T) {
	fixture := newFixture(t)
	draft := fixture.CreateDraft(t, fixture.specialist, fixture.locationID, api.VehicleFields{})

	fixture.UpdateVehicle(t, fixture.admin, draft, `{"dealerCost": 20000}`)

	assert.Equal(t, "Inventory Specialist", fixture.reloadVehicle(t, draft).UpdatedBy)
}
