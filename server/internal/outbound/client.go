// Package outbound sends requests to URLs that users supply. It connects only to public addresses
// over HTTPS, and to the ranges of OUTBOUND_ALLOWED_CIDRS over HTTP or HTTPS.
package outbound

import (
	"errors"
	"fmt"
	"net"
	"net/http"
	"net/netip"
	"net/url"
	"slices"
	"syscall"
	"time"

	"code.dny.dev/ssrf"
)

const (
	connectTimeout         = 10 * time.Second
	idleConnectionTimeout  = 90 * time.Second
	maxIdleConnectionCount = 16
	maxResponseHeaderBytes = 64 << 10
	userAgent              = "Lotside"
)

var (
	// ErrInvalidURL means that a URL is not an absolute http or https URL.
	ErrInvalidURL = errors.New("URL is not an absolute http or https URL")
	// ErrProhibited means that the destination is neither a public HTTPS address nor in
	// OUTBOUND_ALLOWED_CIDRS.
	ErrProhibited = errors.New("destination is not a public HTTPS address")
)

// Client is an HTTP client that uses no proxy and returns a redirect instead of following it. It
// checks each address after name resolution, so a DNS record cannot lead it to a private host.
type Client struct {
	allowedCIDRs    []netip.Prefix
	guardian        *ssrf.Guardian
	clientsByScheme map[string]*http.Client
}

// NewClient returns a client whose requests, response body included, take at most timeout.
func NewClient(allowedCIDRs []netip.Prefix, timeout time.Duration) *Client {
	client := &Client{allowedCIDRs: allowedCIDRs, guardian: ssrf.New()}
	// A dialer does not know the scheme of its request, so each scheme has its own.
	client.clientsByScheme = map[string]*http.Client{
		"http":  client.newHTTPClient("http", timeout),
		"https": client.newHTTPClient("https", timeout),
	}
	return client
}

// Do sends request. A refused request's error is ErrInvalidURL or ErrProhibited.
func (client *Client) Do(request *http.Request) (*http.Response, error) {
	if err := client.CheckURL(request.URL.String()); err != nil {
		return nil, err
	}
	request.Header.Set("User-Agent", userAgent)
	return client.clientsByScheme[request.URL.Scheme].Do(request)
}

// CheckURL reports the refusals that need no name resolution. Do can still refuse a URL that passes.
func (client *Client) CheckURL(rawURL string) error {
	parsed, err := url.Parse(rawURL)
	if err != nil || parsed.Hostname() == "" || client.clientsByScheme[parsed.Scheme] == nil {
		return ErrInvalidURL
	}
	if address, err := netip.ParseAddr(parsed.Hostname()); err == nil {
		return client.checkAddress(parsed.Scheme, address)
	}
	if parsed.Scheme != "https" && len(client.allowedCIDRs) == 0 {
		return ErrProhibited
	}
	return nil
}

func (client *Client) checkAddress(scheme string, address netip.Addr) error {
	containsAddress := func(prefix netip.Prefix) bool { return prefix.Contains(address) }
	if slices.ContainsFunc(client.allowedCIDRs, containsAddress) {
		return nil
	}
	if scheme != "https" {
		return fmt.Errorf("%w: %s to %s", ErrProhibited, scheme, address)
	}
	if err := client.guardian.SafeAddr(address); err != nil {
		return fmt.Errorf("%w: %w", ErrProhibited, err)
	}
	return nil
}

func (client *Client) newHTTPClient(scheme string, timeout time.Duration) *http.Client {
	dialer := &net.Dialer{
		Timeout: connectTimeout,
		Control: func(_, hostPort string, _ syscall.RawConn) error {
			destination, err := netip.ParseAddrPort(hostPort)
			if err != nil {
				return fmt.Errorf("%w: %w", ErrProhibited, err)
			}
			return client.checkAddress(scheme, destination.Addr())
		},
	}
	return &http.Client{
		Timeout:       timeout,
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
		Transport: &http.Transport{
			DialContext:            dialer.DialContext,
			ForceAttemptHTTP2:      true,
			TLSHandshakeTimeout:    connectTimeout,
			IdleConnTimeout:        idleConnectionTimeout,
			MaxIdleConnsPerHost:    maxIdleConnectionCount,
			MaxResponseHeaderBytes: maxResponseHeaderBytes,
		},
	}
}
