package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"lotside/internal/testutil"
	"lotside/internal/testutil/apitest"
)

func openInBrowser(t *testing.T, server *apitest.Server, path string) (html string) {
	t.Helper()
	headers := map[string]string{"Accept": "text/html,application/xhtml+xml,*/*;q=0.8"}
	return string(server.Send(t, apitest.Request{Method: http.MethodGet, Path: path, Headers: headers}).Body)
}

func TestBrowserGetsPageForTruncatedLink(t *testing.T) {
	require.Contains(t, openInBrowser(t, apitest.NewServer(t), "/listings/0b9d6f0e-7a54"), "<h1>Page not found</h1>")
}

func TestBrowserGetsPageForRateLimit(t *testing.T) {
	settings := testutil.NewConfig(t)
	settings.RateLimitPerMinute = 1
	server := apitest.StartServer(t, settings)
	openInBrowser(t, server, "/account/reset-password")

	require.Contains(t, openInBrowser(t, server, "/account/reset-password"), "Try again in a minute.")
}

func TestAPIClientThatAcceptsHTMLGetsJSONError(t *testing.T) {
	request := apitest.Request{Method: http.MethodGet, Path: "/me", Token: "expired", Headers: map[string]string{"Accept": "text/html, */*"}}

	response := apitest.NewServer(t).Send(t, request)

	require.JSONEq(t, `{"code": "unauthorized", "message": "Sign in to continue."}`, string(response.Body))
}
