package application_test

import (
	"bufio"
	"context"
	"io"
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"lotside/internal/application"
	"lotside/internal/testutil"
)

func TestShutdownFinishesRequestInProgress(t *testing.T) {
	app, err := application.New(testutil.NewResources(t))
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	serverCtx, stopServer := context.WithCancel(t.Context())
	testutil.RunInBackground(t, func(context.Context) error { return app.Serve(serverCtx, listener) })
	connection, err := net.Dial("tcp", listener.Addr().String())
	require.NoError(t, err)
	// The server answers "100 Continue" when the handler starts to read the body.
	header := "POST /auth/login HTTP/1.1\r\nHost: test\r\nContent-Type: application/json\r\nContent-Length: 2\r\nExpect: 100-continue\r\n\r\n"
	require.Equal(t, http.StatusContinue, sendText(t, connection, header))

	stopServer()
	require.Eventually(t, func() bool { return !isListening(listener.Addr()) }, testutil.Timeout, testutil.PollInterval)

	require.Equal(t, http.StatusUnprocessableEntity, sendText(t, connection, "{}"))
}

func sendText(t *testing.T, connection net.Conn, text string) (statusCode int) {
	t.Helper()
	_, err := io.WriteString(connection, text)
	require.NoError(t, err)
	response, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return response.StatusCode
}

func isListening(address net.Addr) bool {
	connection, err := net.Dial("tcp", address.String())
	return err == nil && connection.Close() == nil
}
