// Package apitest runs the whole server on loopback, and checks each response against
// openapi.yaml.
package apitest

import (
	"context"
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"lotside/internal/application"
	"lotside/internal/config"
	"lotside/internal/testutil"
	"lotside/internal/testutil/smtptest"
)

// Server is a running application, with its jobs and sockets.
type Server struct {
	*application.Application
	// URL is the loopback address. Config.PublicURL differs from it.
	URL    string
	client *http.Client
}

// NewServer starts a server on a new database, with its own SMTP server.
func NewServer(t testing.TB) *Server {
	t.Helper()
	return StartServer(t, smtptest.NewServer(t).NewConfig(t))
}

// StartServer starts a server that stops when the test ends. Passing another server's Config
// gives a second replica.
func StartServer(t testing.TB, settings config.Config) *Server {
	t.Helper()
	app, err := application.New(testutil.OpenResources(t, settings))
	require.NoError(t, err)
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	testutil.RunInBackground(t, func(ctx context.Context) error { return app.Serve(ctx, listener) })

	client := &http.Client{Transport: &http.Transport{}}
	t.Cleanup(client.CloseIdleConnections)
	return &Server{Application: app, URL: "http://" + listener.Addr().String(), client: client}
}
