package listing_test

import (
	"encoding/json"
	"os"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lotside/internal/api"
	"lotside/internal/calendar"
	"lotside/internal/listing"
	"lotside/internal/money"
)

func TestBuildListingFollowsSharedPriceCases(t *testing.T) {
	var ruleCases struct {
		EffectivePrice []struct {
			Name          string
			Fields        json.RawMessage
			LocalDate     calendar.Date
			ExpectedPrice money.Cents
		}
	}
	encoded, err := os.ReadFile("../../testdata/rule_cases.json")
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(encoded, &ruleCases))
	require.NotEmpty(t, ruleCases.EffectivePrice)

	for _, ruleCase := range ruleCases.EffectivePrice {
		t.Run(ruleCase.Name, func(t *testing.T) {
			actual := listing.Snapshot{LocalDate: ruleCase.LocalDate}.BuildListing(buildVehicle(t, string(ruleCase.Fields)), nil)

			require.Equal(t, ruleCase.ExpectedPrice, actual.Price)
		})
	}
}

func TestBuildListingAddsDocFeeToSpecialPrice(t *testing.T) {
	var snapshot listing.Snapshot
	snapshot.Location.FinanceSettings.DocFee = 227_50

	actual := snapshot.BuildListing(buildVehicle(t, `{"listPrice": 25000, "specialPrice": 23999.99}`), nil)

	require.Equal(t, money.Cents(24_227_49), actual.TotalPrice)
}

func TestBuildListingHidesSpecialBeforeItsStart(t *testing.T) {
	vehicle := buildVehicle(t, `{"specialPrice": 24000, "specialStart": "2027-03-01", "specialEnd": "2027-03-31"}`)

	actual := listing.Snapshot{LocalDate: "2027-02-28"}.BuildListing(vehicle, nil)

	require.Nil(t, actual.SpecialPrice)
	require.Nil(t, actual.SpecialEnd)
}

func TestBuildListingHasPickedDisclaimersBeforeFreeText(t *testing.T) {
	picked := api.Disclaimer{ID: uuid.New(), Text: "With approved credit."}
	snapshot := listing.Snapshot{Location: api.Location{Disclaimers: []api.Disclaimer{{ID: uuid.New(), Text: "Not picked."}, picked}}}
	vehicle := buildVehicle(t, `{"disclaimerText": "One at this price."}`)
	vehicle.DisclaimerIDs = []uuid.UUID{picked.ID}

	require.Equal(t, []string{"With approved credit.", "One at this price."}, snapshot.BuildListing(vehicle, nil).Disclaimers)
}

func TestBuildListingEscapesValuesInURLTemplate(t *testing.T) {
	var snapshot listing.Snapshot
	snapshot.Location.VehicleURLTemplate = new("https://dealer.example.com/{stockNumber}?vin={vin}")

	actual := snapshot.BuildListing(buildVehicle(t, `{"vin": "1HGCM82633A004352", "stockNumber": "U 1/2#{id}"}`), nil)

	require.Equal(t, "https://dealer.example.com/U%201%2F2%23%7Bid%7D?vin=1HGCM82633A004352", actual.URL)
}

// buildVehicle returns a publishable vehicle, with the fields of overridesJSON replaced.
func buildVehicle(t *testing.T, overridesJSON string) api.Vehicle {
	t.Helper()
	vehicle := api.Vehicle{
		VehicleState: api.VehicleState{PublishedAt: new(time.Now())},
		VehicleFields: api.VehicleFields{
			Year: new(2021), Make: new("Honda"), Model: new("Civic"), Mileage: new(0), ListPrice: new(money.Cents(25_000_00)),
		},
	}
	require.NoError(t, json.Unmarshal([]byte(overridesJSON), &vehicle))
	return vehicle
}
