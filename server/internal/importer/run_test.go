package importer

import (
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"lotside/internal/api"
	"lotside/internal/calendar"
	"lotside/internal/money"
	"lotside/internal/testutil/stock"
	"lotside/internal/testutil/vindata"
)

// buildThreeBatchUpload returns 120 new vehicles. Only the last has a mileage, which is 999.
func buildThreeBatchUpload() Upload {
	lines := []string{"VIN,Miles"}
	for range 119 {
		lines = append(lines, stock.GenerateVIN())
	}
	return buildUpload(append(lines, firstVIN+",999")...)
}

func TestImportCreatesDraftWithFilesValues(t *testing.T) {
	fixture := newFixture(t)

	fixture.importLines(t, "VIN,Stock #,Inventory Date,Price", firstVIN+`,00710,04/26/2017,"$24,920 "`)

	actual := fixture.listVehicles(t)[0]
	require.Equal(t, api.VehicleStatusDraft, actual.Status)
	require.Equal(t, "00710", actual.StockNumber)
	require.Equal(t, calendar.Date("2017-04-26"), actual.StockDate)
	require.Equal(t, new(money.Cents(24920_00)), actual.ListPrice)
}

func TestImportFillsOnlyGapsFromDecoder(t *testing.T) {
	fixture := newFixture(t)
	vindata.LoadSchema(t, fixture.resources.DB)

	fixture.importLines(t, "VIN,Model,Trim", vindata.TouringVIN+",,Limited")

	actual := fixture.listVehicles(t)[0]
	require.Equal(t, new("Ridge"), actual.Model)
	require.Equal(t, new("Limited"), actual.Trim)
}

func TestImportPrefersFilesSpellingToDecoders(t *testing.T) {
	fixture := newFixture(t)
	vindata.LoadSchema(t, fixture.resources.DB)

	fixture.importLines(t, "VIN,Model", vindata.TouringVIN+",RidGe")

	require.Equal(t, new("RidGe"), fixture.listVehicles(t)[0].Model)
}

func TestImportUpdatesVehicleWithSameVIN(t *testing.T) {
	fixture := newFixture(t)
	vehicle := fixture.CreatePublished(t, fixture.admin, fixture.locationID, api.VehicleFields{})

	fixture.importLines(t, "VIN,Miles", vehicle.VIN+",777")

	require.Equal(t, new(777), fixture.listVehicles(t)[0].Mileage)
}

func TestImportLeavesVehiclesUnchanged(t *testing.T) {
	fixture := newFixture(t)
	original := "VIN,Make,Price,Age\n" + firstVIN + ",HONDA,5000,10\n" + secondVIN + ",MCI,9000,20"
	fixture.importLines(t, original)
	expected := fixture.listVehicles(t)
	for name, content := range map[string]string{
		"on a second run":    original,
		"for empty cells":    "VIN,Make,Price\n" + firstVIN + ",,0\n" + secondVIN + ",NULL,N/A",
		"for a missing row":  "VIN\n" + firstVIN,
		"for an age in days": "VIN,Age\n" + firstVIN + ",11",
	} {
		t.Run(name, func(t *testing.T) {
			progress := fixture.importLines(t, content)

			require.Equal(t, progress.RowCount, progress.UnchangedCount)
			require.Equal(t, expected, fixture.listVehicles(t))
		})
	}
}

func TestImportSkipsOnlyRowWithFailedCheckDigit(t *testing.T) {
	actual := newFixture(t).importLines(t, "VIN", badCheckDigitVIN, firstVIN)

	require.Equal(t, 1, actual.CreatedCount)
	require.Equal(t, []api.ImportError{
		{RowNumber: 2, Column: new("VIN"), Code: "check_digit", Message: "The VIN's check digit doesn't match. Look for a typo."},
	}, actual.Errors)
}

func TestImportAcceptsFailedCheckDigitWithOverride(t *testing.T) {
	fixture := newFixture(t)
	upload := buildUpload("VIN", badCheckDigitVIN)
	upload.CheckDigitOverride = true

	require.Equal(t, 1, fixture.applyRows(t, fixture.startImport(t, upload)).CreatedCount)
}

func TestImportAssignsNoStockNumberThatLaterRowHas(t *testing.T) {
	actual := newFixture(t).importLines(t, "VIN,Stock", firstVIN+",U100", secondVIN+",", vindata.TouringVIN+",U101")

	require.Equal(t, 3, actual.CreatedCount)
}

func TestApplyRowsResumesAfterFailedBatch(t *testing.T) {
	fixture := newFixture(t)
	importID := fixture.startImport(t, buildThreeBatchUpload())
	require.NoError(t, fixture.resources.DB.Exec("ALTER TABLE vehicles ADD CONSTRAINT fault CHECK (mileage <> 999)").Error)
	require.Error(t, fixture.service.ApplyRows(t.Context(), importID))
	require.Equal(t, 100, fixture.getProgress(t, importID).ProcessedRowCount)
	require.NoError(t, fixture.resources.DB.Exec("ALTER TABLE vehicles DROP CONSTRAINT fault").Error)

	actual := fixture.applyRows(t, importID)

	require.Equal(t, 120, actual.CreatedCount)
	require.Equal(t, 120, actual.ProcessedRowCount)
}

func TestConcurrentApplyRowsCountEachRowOnce(t *testing.T) {
	fixture := newFixture(t)
	importID := fixture.startImport(t, buildThreeBatchUpload())

	var group errgroup.Group
	for range 3 {
		group.Go(func() error { return fixture.service.ApplyRows(t.Context(), importID) })
	}

	require.NoError(t, group.Wait())
	require.Equal(t, 120, fixture.getProgress(t, importID).ProcessedRowCount)
}

func TestExpireStalledImportsFailsOnlyOldUnfinishedImport(t *testing.T) {
	fixture := newFixture(t)
	finishedID := fixture.importLines(t, "VIN", firstVIN).ID
	stalledID := fixture.startImport(t, buildUpload("VIN", secondVIN))
	require.NoError(t, fixture.resources.DB.Exec("UPDATE import_runs SET created_at = now() - interval '3 days'").Error)
	recentID := fixture.startImport(t, buildUpload("VIN", secondVIN))

	require.NoError(t, fixture.service.expireStalledImports(t.Context()))

	require.Equal(t, api.ImportStatusDone, fixture.getProgress(t, finishedID).Status)
	require.Equal(t, api.ImportStatusFailed, fixture.getProgress(t, stalledID).Status)
	require.Equal(t, api.ImportStatusRunning, fixture.getProgress(t, recentID).Status)
}
