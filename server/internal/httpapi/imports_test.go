package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"lotside/internal/api"
	"lotside/internal/money"
	"lotside/internal/testutil"
	"lotside/internal/testutil/apitest"
	"lotside/internal/testutil/seed"
)

type importFixture struct {
	*apitest.Server
	locationPath, adminToken, managerToken string
}

func newImportFixture(t *testing.T) importFixture {
	t.Helper()
	server := apitest.NewServer(t)
	locationID := seed.CreateLocation(t, server.DB)
	createToken := func(role api.Role) string {
		return seed.CreateSessionToken(t, server.Config, seed.CreateMember(t, server.DB, locationID, role))
	}
	return importFixture{server, "/locations/" + locationID.String(), createToken(api.RoleAdmin), createToken(api.RoleSalesManager)}
}

func (fixture importFixture) postFile(t *testing.T, query string, fields map[string]string) apitest.Response {
	t.Helper()
	upload := apitest.Upload{FileName: "stock.csv", Content: []byte("VIN,Ask\n1HGCM82633A004352,5000\n1HGCM82643A004352,6000\nTotal,"), Fields: fields}
	return fixture.Call(t, http.MethodPost, fixture.locationPath+"/imports"+query, fixture.adminToken, upload)
}

func (fixture importFixture) startImport(t *testing.T) (progressPath string) {
	t.Helper()
	return "/imports/" + apitest.Decode[api.StartedImport](t, fixture.postFile(t, "", nil), http.StatusAccepted).ImportID.String()
}

func TestCreateImportPreviewsWithFormOptions(t *testing.T) {
	fields := map[string]string{"columnMapping": `{"listPrice": "Ask"}`, "checkDigitOverride": "true"}

	actual := apitest.Decode[api.ImportPreview](t, newImportFixture(t).postFile(t, "?dryRun=true", fields), http.StatusOK)

	require.Equal(t, api.ImportActionCreate, actual.Rows[1].Action)
	require.Equal(t, new(money.Cents(6000_00)), actual.Rows[1].Vehicle.ListPrice)
}

func TestCreateImportRefusesMalformedOption(t *testing.T) {
	fixture := newImportFixture(t)
	for partName, expected := range map[string]int{"columnMapping": 422, "pricesIncludeDocFee": 400} {
		t.Run(partName, func(t *testing.T) {
			require.Equal(t, expected, fixture.postFile(t, "", map[string]string{partName: "maybe"}).Status)
		})
	}
}

func TestCreateImportRunsInBackground(t *testing.T) {
	fixture := newImportFixture(t)

	progressPath := fixture.startImport(t)

	require.Eventually(t, func() bool {
		progress := apitest.Decode[api.ImportProgress](t, fixture.Call(t, http.MethodGet, progressPath, fixture.adminToken, nil), http.StatusOK)
		return progress.Status == api.ImportStatusDone && progress.CreatedCount == 1 && len(progress.Errors) == 2
	}, testutil.Timeout, testutil.PollInterval)
}

func TestCreateImportTakesNameFromFileNamePart(t *testing.T) {
	fixture := newImportFixture(t)
	fixture.postFile(t, "", map[string]string{"fileName": "Stock Jan 8.csv"})

	response := fixture.Call(t, http.MethodGet, fixture.locationPath+"/imports", fixture.adminToken, nil)

	require.Equal(t, "Stock Jan 8.csv", apitest.Decode[api.ImportList](t, response, http.StatusOK).Items[0].FileName)
}

func TestGetImportRefusesSalesManager(t *testing.T) {
	fixture := newImportFixture(t)

	require.Equal(t, http.StatusForbidden, fixture.Call(t, http.MethodGet, fixture.startImport(t), fixture.managerToken, nil).Status)
}

func TestListImportsPutsNewestFirst(t *testing.T) {
	fixture := newImportFixture(t)
	fixture.startImport(t)
	expected := fixture.startImport(t)

	response := fixture.Call(t, http.MethodGet, fixture.locationPath+"/imports", fixture.adminToken, nil)

	require.Equal(t, expected, "/imports/"+apitest.Decode[api.ImportList](t, response, http.StatusOK).Items[0].ID.String())
}

func TestExportVehiclesSendsCSVWithByteOrderMark(t *testing.T) {
	fixture := newImportFixture(t)

	actual := fixture.Call(t, http.MethodGet, fixture.locationPath+"/export", fixture.managerToken, nil)

	require.Equal(t, "text/csv; charset=utf-8", actual.Header.Get("Content-Type"))
	require.Regexp(t, "^\uFEFFVIN,Status,Stock Number,.*,Photo URLs\n$", string(actual.Body))
}
