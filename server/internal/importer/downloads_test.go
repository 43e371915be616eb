package importer

import (
	"net/http"
	"net/http/httptest"
	"net/netip"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"

	"lotside/internal/api"
	"lotside/internal/photo"
	"lotside/internal/testutil"
	"lotside/internal/testutil/stock"
)

var loopback = netip.MustParsePrefix("127.0.0.1/32")

// photoFixture runs jobs, and a photo server whose images differ in width.
type photoFixture struct {
	fixture
	serverURL string
}

func newPhotoFixture(t *testing.T, allowedCIDRs ...netip.Prefix) photoFixture {
	t.Helper()
	mux := http.NewServeMux()
	for path, content := range map[string][]byte{
		"/40.jpg":   stock.EncodeJPEG(t, 40, 30),
		"/50.jpg":   stock.EncodeJPEG(t, 50, 30),
		"/page":     []byte("<html></html>"),
		"/huge.jpg": make([]byte, photo.MaxFileBytes+1),
	} {
		mux.HandleFunc(path, func(writer http.ResponseWriter, _ *http.Request) { _, _ = writer.Write(content) })
	}
	mux.Handle("/moved", http.RedirectHandler("/50.jpg", http.StatusFound))
	mux.Handle("/loop", http.RedirectHandler("/loop", http.StatusFound))
	var hasFailed atomic.Bool
	mux.HandleFunc("/fails-once", func(writer http.ResponseWriter, request *http.Request) {
		if hasFailed.CompareAndSwap(false, true) {
			writer.WriteHeader(http.StatusServiceUnavailable)
			return
		}
		http.Redirect(writer, request, "/50.jpg", http.StatusFound)
	})
	server := httptest.NewServer(mux)
	t.Cleanup(server.Close)

	base := newFixture(t, allowedCIDRs...)
	testutil.RunJobs(t, base.resources)
	return photoFixture{base, server.URL}
}

// importPhotos imports one vehicle with the photos at paths, and waits for the downloads.
func (fixture photoFixture) importPhotos(t *testing.T, paths ...string) api.ImportProgress {
	t.Helper()
	urls := fixture.serverURL + strings.Join(paths, "|"+fixture.serverURL)
	importID := fixture.startImport(t, buildUpload("VIN,Photos", firstVIN+","+urls))
	require.Eventually(t, func() bool { return fixture.getProgress(t, importID).Status == api.ImportStatusDone },
		testutil.Timeout, testutil.PollInterval)
	return fixture.getProgress(t, importID)
}

func (fixture photoFixture) listPhotoWidths(t *testing.T) []int {
	t.Helper()
	var widths []int
	require.NoError(t, fixture.resources.DB.Model(&photo.Photo{}).Order("position").Pluck("width", &widths).Error)
	return widths
}

func TestDownloadKeepsOrderAcrossRetry(t *testing.T) {
	fixture := newPhotoFixture(t, loopback)

	fixture.importPhotos(t, "/fails-once", "/40.jpg")

	require.Equal(t, []int{50, 40}, fixture.listPhotoWidths(t))
}

func TestDownloadFollowsRedirect(t *testing.T) {
	require.Equal(t, 1, newPhotoFixture(t, loopback).importPhotos(t, "/moved").DownloadedPhotoCount)
}

func TestDownloadSkipsURLThatWasImported(t *testing.T) {
	fixture := newPhotoFixture(t, loopback)
	fixture.importPhotos(t, "/40.jpg")

	fixture.importPhotos(t, "/40.jpg", "/50.jpg", "/50.jpg")

	require.Equal(t, []int{40, 50}, fixture.listPhotoWidths(t))
}

func TestDownloadContinuesAfterFailedPhoto(t *testing.T) {
	actual := newPhotoFixture(t, loopback).importPhotos(t, "/page", "/40.jpg")

	require.Equal(t, 1, actual.FailedPhotoCount)
	require.Equal(t, 1, actual.DownloadedPhotoCount)
}

func TestSecondImportRetriesFailedURLWithoutUpdatingRow(t *testing.T) {
	fixture := newPhotoFixture(t, loopback)
	fixture.importPhotos(t, "/missing.jpg")

	actual := fixture.importPhotos(t, "/missing.jpg")

	require.Equal(t, 1, actual.PhotoCount)
	require.Equal(t, 1, actual.UnchangedCount)
}

func TestDownloadReportsCauseOfFailure(t *testing.T) {
	fixture := newPhotoFixture(t, loopback)
	for path, expected := range map[string]string{
		"/missing.jpg": "The photo's server answered with error 404.",
		"/huge.jpg":    "The photo is larger than 15 MB.",
		"/loop":        "The photo link redirects too many times.",
	} {
		t.Run(path, func(t *testing.T) {
			require.Equal(t, []api.ImportError{
				{RowNumber: 2, Column: new("Photos"), Code: "photo_failed", Message: expected + " Link: " + fixture.serverURL + path},
			}, fixture.importPhotos(t, path).Errors)
		})
	}
}

func TestDownloadRefusesPrivateAddressByDefault(t *testing.T) {
	actual := newPhotoFixture(t).importPhotos(t, "/40.jpg")

	require.Contains(t, actual.Errors[0].Message, "must be a public https:// address")
}
