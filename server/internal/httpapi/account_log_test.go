package httpapi_test

import (
	"log"
	"log/slog"
	"net/http"
	"net/url"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"lotside/internal/api"
	"lotside/internal/testutil/seed"
)

// captureLog returns a function that reads everything that was logged since, at any level.
func captureLog(t *testing.T) (readLog func() string) {
	t.Helper()
	file, err := os.Create(filepath.Join(t.TempDir(), "log"))
	require.NoError(t, err)
	previousLevel := slog.SetLogLoggerLevel(slog.LevelDebug)
	log.SetOutput(file)
	t.Cleanup(func() {
		slog.SetLogLoggerLevel(previousLevel)
		log.SetOutput(os.Stderr)
		require.NoError(t, file.Close())
	})
	return func() string {
		content, err := os.ReadFile(file.Name())
		require.NoError(t, err)
		return string(content)
	}
}

func TestLogOfFailedRequestsHasNoPasswordHashOrToken(t *testing.T) {
	readLog := captureLog(t)
	fixture := newAccountFixture(t)
	linkToken := fixture.requestResetToken(t)
	require.NoError(t, fixture.DB.Exec("ALTER TABLE users ADD CONSTRAINT refuses_writes CHECK (false) NOT VALID").Error)

	fixture.submitForm(t, "/account/reset-password?token="+linkToken, url.Values{"token": {linkToken}, "password": {"planted-password"}})
	fixture.Call(t, http.MethodPut, "/me/password", fixture.token,
		api.PasswordChangeRequest{CurrentPassword: seed.Password, NewPassword: "planted-password"})

	require.Equal(t, 2, strings.Count(readLog(), "request failed"))
	for _, secret := range []string{linkToken, fixture.token, seed.Password, "planted-password", "$2a$"} {
		require.NotContains(t, readLog(), secret)
	}
}
