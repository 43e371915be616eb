package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lotside/internal/api"
	"lotside/internal/httpapi"
	"lotside/internal/testutil"
	"lotside/internal/testutil/apitest"
	"lotside/internal/testutil/seed"
)

func TestServerIsReadyWithoutRedis(t *testing.T) {
	settings := testutil.NewConfig(t)
	settings.RedisURL = "unix://" + t.TempDir() + "/absent.sock"

	response := apitest.StartServer(t, settings).Call(t, http.MethodGet, "/readyz", "", nil)

	require.Equal(t, http.StatusNoContent, response.Status)
}

func TestUnknownRouteHasErrorBody(t *testing.T) {
	response := apitest.NewServer(t).Call(t, http.MethodGet, "/unknown", "", nil)

	require.Equal(t, "not_found", apitest.Decode[api.Error](t, response, http.StatusNotFound).Code)
}

func TestFeedAnswersHeadRequest(t *testing.T) {
	server := apitest.NewServer(t)
	feedURL := server.URL + "/public/locations/" + seed.CreateLocation(t, server.DB).String() + "/feeds/google.csv"

	response, err := http.Head(feedURL)

	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	require.Equal(t, http.StatusOK, response.StatusCode)
}

func TestPrivateRouteAllowsOnlyConfiguredOrigin(t *testing.T) {
	settings := testutil.NewConfig(t)
	settings.CORSAllowedOrigins = []string{"https://allowed.example.com"}
	server := apitest.StartServer(t, settings)

	for origin, expected := range map[string]string{
		"https://allowed.example.com": "https://allowed.example.com",
		"https://other.example.com":   "",
	} {
		response := server.Send(t, apitest.Request{Method: http.MethodGet, Path: "/me", Headers: map[string]string{"Origin": origin}})

		require.Equal(t, expected, response.Header.Get("Access-Control-Allow-Origin"))
	}
}

func TestRateLimitIgnoresForwardedAddressByDefault(t *testing.T) {
	settings := testutil.NewConfig(t)
	settings.RateLimitPerMinute = 1
	server := apitest.StartServer(t, settings)
	request := apitest.Request{Method: http.MethodGet, Path: "/public/locations/" + uuid.NewString()}
	server.Send(t, request)

	request.Headers = map[string]string{"X-Forwarded-For": "127.0.0.9"}

	require.Equal(t, http.StatusTooManyRequests, server.Send(t, request).Status)
}

func TestEmptyUpdateResponseHasProtocolHeaders(t *testing.T) {
	response := apitest.NewServer(t).Send(t, apitest.Request{
		Method:  http.MethodGet,
		Path:    "/updates/manifest",
		Headers: map[string]string{"expo-platform": "ios", "expo-runtime-version": "1.0.0"},
	})

	require.Equal(t, http.StatusNoContent, response.Status)
	require.Equal(t, "1", response.Header.Get("expo-protocol-version"))
	require.Equal(t, "0", response.Header.Get("expo-sfv-version"))
}

func TestPanicIsReportedToClientThatAcceptsGzip(t *testing.T) {
	// With no services, every handler that calls one panics.
	router, err := httpapi.NewRouter(t.Context(), testutil.NewResources(t), httpapi.Services{})
	require.NoError(t, err)
	server := httptest.NewServer(router)
	defer server.Close()

	response, err := server.Client().Post(server.URL+"/auth/passkey/options", "", nil)

	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	require.Equal(t, http.StatusInternalServerError, response.StatusCode)
}
