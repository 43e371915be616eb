package outbound_test

import (
	"crypto/tls"
	"net"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lotside/internal/outbound"
)

var loopbackCIDRs = []netip.Prefix{netip.MustParsePrefix("127.0.0.1/32")}

// CheckURL opens no connection, so these addresses are only values.
func TestCheckURLWithDefaultSettings(t *testing.T) {
	expectedByURL := map[string]error{
		"https://dealer.example.com/hook":      nil,
		"HTTPS://dealer.example.com:8443/hook": nil,
		"https://93.184.215.14/":               nil,
		"https://[2606:2800:21f::1]/":          nil,
		"http://dealer.example.com/hook":       outbound.ErrProhibited,
		"http://93.184.215.14/":                outbound.ErrProhibited,
		"https://127.0.0.1/":                   outbound.ErrProhibited,
		"https://0.0.0.0/":                     outbound.ErrProhibited,
		"https://10.1.2.3/":                    outbound.ErrProhibited,
		"https://172.16.0.1/":                  outbound.ErrProhibited,
		"https://192.168.1.1/":                 outbound.ErrProhibited,
		"https://100.64.0.1/":                  outbound.ErrProhibited,
		"https://169.254.1.1/":                 outbound.ErrProhibited,
		"https://[::1]/":                       outbound.ErrProhibited,
		"https://[::ffff:10.1.2.3]/":           outbound.ErrProhibited,
		"https://[fd00::1]/":                   outbound.ErrProhibited,
		"https://[fe80::1%25eth0]/":            outbound.ErrProhibited,
		"https://[64:ff9b::7f00:1]/":           outbound.ErrProhibited,
		"":                                     outbound.ErrInvalidURL,
		"dealer.example.com/hook":              outbound.ErrInvalidURL,
		"ftp://dealer.example.com/":            outbound.ErrInvalidURL,
		"https:///hook":                        outbound.ErrInvalidURL,
		"https://dealer example.com/":          outbound.ErrInvalidURL,
	}
	client := outbound.NewClient(nil, time.Minute)
	for rawURL, expected := range expectedByURL {
		require.ErrorIs(t, client.CheckURL(rawURL), expected, rawURL)
	}
}

func TestCheckURLWithAllowedCIDRs(t *testing.T) {
	expectedByURL := map[string]error{
		"http://10.1.2.3:8080/": nil,
		"https://10.1.2.3/":     nil,
		"http://[fd00::1]/":     nil,
		"https://10.2.0.1/":     outbound.ErrProhibited,
		"http://93.184.215.14/": outbound.ErrProhibited,
	}
	client := outbound.NewClient([]netip.Prefix{netip.MustParsePrefix("10.1.0.0/16"), netip.MustParsePrefix("fd00::/8")}, time.Minute)
	for rawURL, expected := range expectedByURL {
		require.ErrorIs(t, client.CheckURL(rawURL), expected, rawURL)
	}
}

func TestDoRefusesHostNameThatResolvesToLoopbackWithoutConnecting(t *testing.T) {
	var connectionCount atomic.Int32
	server := httptest.NewUnstartedServer(http.NotFoundHandler())
	server.Config.ConnState = func(net.Conn, http.ConnState) { connectionCount.Add(1) }
	server.StartTLS()
	t.Cleanup(server.Close)

	_, err := requestStatus(t, outbound.NewClient(nil, time.Minute), strings.Replace(server.URL, "127.0.0.1", "localhost", 1))

	require.ErrorIs(t, err, outbound.ErrProhibited)
	require.Zero(t, connectionCount.Load())
}

func TestDoReachesAllowedCIDROverHTTP(t *testing.T) {
	server := httptest.NewServer(http.NotFoundHandler())
	t.Cleanup(server.Close)

	status, err := requestStatus(t, outbound.NewClient(loopbackCIDRs, time.Minute), server.URL)

	require.NoError(t, err)
	require.Equal(t, http.StatusNotFound, status)
}

func TestDoVerifiesCertificateInAllowedCIDR(t *testing.T) {
	server := httptest.NewTLSServer(http.NotFoundHandler())
	t.Cleanup(server.Close)

	_, err := requestStatus(t, outbound.NewClient(loopbackCIDRs, time.Minute), server.URL)

	require.ErrorAs(t, err, new(*tls.CertificateVerificationError))
}

func TestDoReturnsRedirectWithoutFollowingIt(t *testing.T) {
	server := httptest.NewServer(http.RedirectHandler("/target", http.StatusFound))
	t.Cleanup(server.Close)

	status, err := requestStatus(t, outbound.NewClient(loopbackCIDRs, time.Minute), server.URL)

	require.NoError(t, err)
	require.Equal(t, http.StatusFound, status)
}

func TestDoTimesOutWhenServerDoesNotRespond(t *testing.T) {
	server := httptest.NewServer(http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) {
		<-request.Context().Done()
	}))
	t.Cleanup(server.Close)

	_, err := requestStatus(t, outbound.NewClient(loopbackCIDRs, 50*time.Millisecond), server.URL)

	var networkError net.Error
	require.ErrorAs(t, err, &networkError)
	require.True(t, networkError.Timeout())
}

func requestStatus(t *testing.T, client *outbound.Client, rawURL string) (int, error) {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, rawURL, nil)
	require.NoError(t, err)
	response, err := client.Do(request)
	if err != nil {
		return 0, err
	}
	return response.StatusCode, response.Body.Close()
}
