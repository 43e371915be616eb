package dealership

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/events"
	"lotside/internal/infra"
	"lotside/internal/testutil"
	"lotside/internal/testutil/seed"
)

type fixture struct {
	service    *Service
	resources  *infra.Resources
	locationID uuid.UUID
	admin      access.Actor
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	resources := testutil.NewResources(t)
	service, err := NewService(resources)
	require.NoError(t, err)
	locationID, err := service.CreateLocation(t.Context(), buildDetails())
	require.NoError(t, err)
	admin := seed.CreateMember(t, resources.DB, locationID, api.RoleAdmin)
	return fixture{service: service, resources: resources, locationID: locationID, admin: admin}
}

func (fixture fixture) loadLocation(t *testing.T) api.Location {
	t.Helper()
	loaded, err := LoadLocation(t.Context(), fixture.resources.DB, fixture.locationID)
	require.NoError(t, err)
	return loaded
}

func (fixture fixture) updateDetails(t *testing.T, details api.LocationDetails) api.Location {
	t.Helper()
	updated, err := fixture.service.UpdateDetails(t.Context(), fixture.admin, fixture.locationID, details)
	require.NoError(t, err)
	return updated
}

func buildDetails() api.LocationDetails {
	return api.LocationDetails{Name: "Example Motors", City: "Austin", Timezone: "America/Chicago"}
}

func TestNewLocationHasDefaultFinanceSettings(t *testing.T) {
	expected := api.FinanceSettings{
		AllowedTermsMonths: []int{36, 48, 60, 72}, DefaultTermMonths: 60, DefaultAPRPct: 7, RoundTo: "cent", TradeTaxCredit: "full",
	}

	require.Equal(t, expected, newFixture(t).loadLocation(t).FinanceSettings)
}

func TestUpdateDetailsClearsBlankOptionalText(t *testing.T) {
	fixture := newFixture(t)
	details := buildDetails()
	details.Phone = new(" 512-555-0100 ")
	require.Equal(t, new("512-555-0100"), fixture.updateDetails(t, details).Phone)

	details.Phone = new(" ")

	require.Nil(t, fixture.updateDetails(t, details).Phone)
}

func TestNormalizeDetailsReplacesTimezoneAlias(t *testing.T) {
	for alias, expected := range map[string]string{
		"US/Eastern": "America/New_York", "America/Indianapolis": "America/Indiana/Indianapolis",
	} {
		require.Equal(t, expected, normalizeDetails(api.LocationDetails{Timezone: alias}).Timezone)
	}
}

func TestTimezoneMustBeAreaAndCity(t *testing.T) {
	for name, expected := range map[string]bool{
		"America/Indiana/Indianapolis": true, "UTC": true,
		"": false, "Local": false, "EST": false, "America/Austin": false, "America/../UTC": false,
	} {
		require.Equal(t, expected, isValidTimezone(name), name)
	}
}

func TestURLTemplateNeedsWebAddressAndKnownPlaceholder(t *testing.T) {
	for template, expected := range map[string]bool{
		"https://example.com/cars/{vin}?stock={stockNumber}": true,
		"https://example.com/cars":                           false,
		"https://example.com/{vin}/{model}":                  false,
		"example.com/{vin}":                                  false,
		"ftp://example.com/{vin}":                            false,
	} {
		require.Equal(t, expected, isValidURLTemplate(template), template)
	}
}

func TestLatitudeNeedsLongitude(t *testing.T) {
	details := buildDetails()
	details.Latitude = new(30.27)

	testutil.RequireFieldError(t, validateDetails(details), "longitude", "required")
}

func TestChangeNotifiesPhonesAndWebsite(t *testing.T) {
	fixture := newFixture(t)
	listEvents := testutil.RecordEvents(fixture.resources.Events)

	fixture.updateDetails(t, buildDetails())

	var jobTypes []string
	require.NoError(t, fixture.resources.DB.Table("pending_jobs").Pluck("type", &jobTypes).Error)
	require.Equal(t, []string{"location.changed"}, jobTypes)
	require.Equal(t, []events.Event{{Type: events.LocationUpdated, LocationID: fixture.locationID}}, listEvents())
}
