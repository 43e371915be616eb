package importer

import (
	"net/netip"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/infra"
	"lotside/internal/testutil"
	"lotside/internal/testutil/seed"
	"lotside/internal/testutil/stock"
	"lotside/internal/vin"
)

const (
	firstVIN         = "1HGCM82633A004352"
	secondVIN        = "1M8GDM9AXKP042788"
	badCheckDigitVIN = "1HGCM82643A004352"
)

// fixture runs no jobs until a test calls testutil.RunJobs.
type fixture struct {
	stock.Fixture
	resources  *infra.Resources
	service    *Service
	locationID uuid.UUID
	admin      access.Actor
}

func newFixture(t *testing.T, allowedCIDRs ...netip.Prefix) fixture {
	t.Helper()
	settings := testutil.NewConfig(t)
	settings.OutboundAllowedCIDRs = allowedCIDRs
	resources := testutil.OpenResources(t, settings)
	vehicles := stock.NewFixture(t, resources)
	service, err := NewService(resources, vehicles.Inventory, vehicles.Photos, vin.NewDecoder(resources.DB))
	require.NoError(t, err)
	locationID := seed.CreateLocation(t, resources.DB)
	return fixture{vehicles, resources, service, locationID, seed.CreateMember(t, resources.DB, locationID, api.RoleAdmin)}
}

func buildUpload(lines ...string) Upload {
	return Upload{FileName: "stock.csv", Content: strings.NewReader(strings.Join(lines, "\n"))}
}

func (fixture fixture) previewLines(t *testing.T, lines ...string) api.ImportPreview {
	t.Helper()
	preview, err := fixture.service.PreviewImport(t.Context(), fixture.admin, fixture.locationID, buildUpload(lines...))
	require.NoError(t, err)
	return preview
}

func (fixture fixture) startImport(t *testing.T, upload Upload) uuid.UUID {
	t.Helper()
	started, err := fixture.service.StartImport(t.Context(), fixture.admin, fixture.locationID, upload)
	require.NoError(t, err)
	return started.ImportID
}

func (fixture fixture) applyRows(t *testing.T, importID uuid.UUID) api.ImportProgress {
	t.Helper()
	require.NoError(t, fixture.service.ApplyRows(t.Context(), importID))
	return fixture.getProgress(t, importID)
}

func (fixture fixture) importLines(t *testing.T, lines ...string) api.ImportProgress {
	t.Helper()
	return fixture.applyRows(t, fixture.startImport(t, buildUpload(lines...)))
}

func (fixture fixture) getProgress(t *testing.T, importID uuid.UUID) api.ImportProgress {
	t.Helper()
	progress, err := fixture.service.GetImport(t.Context(), fixture.admin, importID)
	require.NoError(t, err)
	return progress
}

// listVehicles returns the stored vehicles in VIN order.
func (fixture fixture) listVehicles(t *testing.T) []api.Vehicle {
	t.Helper()
	var vehicles []api.Vehicle
	require.NoError(t, fixture.resources.DB.Order("vin").Find(&vehicles).Error)
	return vehicles
}
