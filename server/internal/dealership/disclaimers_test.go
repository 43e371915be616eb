package dealership

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/testutil"
	"lotside/internal/testutil/seed"
	"lotside/internal/testutil/stock"
)

var disclaimerRequest = api.DisclaimerRequest{Title: "Financing", Text: "With approved credit."}

func (fixture fixture) createDisclaimer(t *testing.T) uuid.UUID {
	t.Helper()
	created, err := fixture.service.CreateDisclaimer(t.Context(), fixture.admin, fixture.locationID, disclaimerRequest)
	require.NoError(t, err)
	return created.ID
}

func TestUpdateDisclaimerStoresTrimmedText(t *testing.T) {
	fixture := newFixture(t)
	disclaimerID := fixture.createDisclaimer(t)

	request := api.DisclaimerRequest{Title: " Trade-in ", Text: "Requires a trade.\n"}
	_, err := fixture.service.UpdateDisclaimer(t.Context(), fixture.admin, fixture.locationID, disclaimerID, request)

	require.NoError(t, err)
	expected := []api.Disclaimer{{ID: disclaimerID, LocationID: fixture.locationID, Title: "Trade-in", Text: "Requires a trade."}}
	require.Equal(t, expected, fixture.loadLocation(t).Disclaimers)
}

func TestDeleteDisclaimerRemovesUnusedOne(t *testing.T) {
	fixture := newFixture(t)

	require.NoError(t, fixture.service.DeleteDisclaimer(t.Context(), fixture.admin, fixture.locationID, fixture.createDisclaimer(t)))

	require.Empty(t, fixture.loadLocation(t).Disclaimers)
}

func TestDeleteDisclaimerNamesVehicleThatUsesIt(t *testing.T) {
	fixture := newFixture(t)
	disclaimerID := fixture.createDisclaimer(t)
	fields := api.VehicleFields{StockNumber: "U1042", DisclaimerIDs: []uuid.UUID{disclaimerID}}
	stock.NewFixture(t, fixture.resources).CreateDraft(t, fixture.admin, fixture.locationID, fields)

	err := fixture.service.DeleteDisclaimer(t.Context(), fixture.admin, fixture.locationID, disclaimerID)

	require.ErrorContains(t, err, "Stock U1042 uses this disclaimer.")
}

func TestDisclaimerIsEitherDeletedOrAssignedWhenBothRunConcurrently(t *testing.T) {
	fixture := newFixture(t)
	inventoryService := stock.NewFixture(t, fixture.resources).Inventory

	for range 10 {
		disclaimerID := fixture.createDisclaimer(t)
		draft := api.NewVehicle{LocationID: fixture.locationID, VIN: stock.GenerateVIN()}
		draft.DisclaimerIDs = []uuid.UUID{disclaimerID}

		failures := testutil.RunConcurrently(2, func(index int) error {
			if index == 0 {
				return fixture.service.DeleteDisclaimer(t.Context(), fixture.admin, fixture.locationID, disclaimerID)
			}
			_, err := inventoryService.CreateVehicle(t.Context(), fixture.admin, draft, "")
			return err
		})

		require.Len(t, failures, 1)
	}
}

func TestAdminCannotReachDisclaimerOfOtherLocation(t *testing.T) {
	fixture := newFixture(t)
	disclaimerID := seed.CreateDisclaimer(t, fixture.resources.DB, seed.CreateLocation(t, fixture.resources.DB), "Title", "Text")

	_, updateErr := fixture.service.UpdateDisclaimer(t.Context(), fixture.admin, fixture.locationID, disclaimerID, disclaimerRequest)
	deleteErr := fixture.service.DeleteDisclaimer(t.Context(), fixture.admin, fixture.locationID, disclaimerID)

	require.ErrorIs(t, updateErr, apperror.ErrNotFound)
	require.ErrorIs(t, deleteErr, apperror.ErrNotFound)
}

func TestLocationHasAtMost100Disclaimers(t *testing.T) {
	fixture := newFixture(t)
	for range 100 {
		fixture.createDisclaimer(t)
	}

	_, err := fixture.service.CreateDisclaimer(t.Context(), fixture.admin, fixture.locationID, disclaimerRequest)

	require.ErrorIs(t, err, errDisclaimerLimit)
}
