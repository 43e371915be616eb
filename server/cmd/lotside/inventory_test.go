package main

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"lotside/internal/testutil/seed"
)

const importedVIN = "1HGCM82633A004352"

// importAndExport imports a one-row file into a new location with flags, and returns its export.
func importAndExport(t *testing.T, flags ...string) string {
	t.Helper()
	locationID := seed.CreateLocation(t, newApplication(t).DB).String()
	filePath := filepath.Join(t.TempDir(), "stock.csv")
	require.NoError(t, os.WriteFile(filePath, []byte("VIN,Ask\n"+importedVIN+",4500"), 0o600))
	runCommand(t, append([]string{"inventory", "import", filePath, "--location-id", locationID}, flags...)...)
	return runCommand(t, "inventory", "export", "--location-id", locationID)
}

func TestInventoryImportNeedsNoRunningServer(t *testing.T) {
	require.Contains(t, importAndExport(t), importedVIN+",draft,")
}

func TestInventoryImportFollowsColumnMapping(t *testing.T) {
	require.Contains(t, importAndExport(t, "--column-mapping", `{"listPrice": "Ask"}`), ",4500.00,")
}

func TestInventoryImportDryRunStoresNothing(t *testing.T) {
	require.NotContains(t, importAndExport(t, "--dry-run"), importedVIN)
}
