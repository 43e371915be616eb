package config

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func buildEnvironment(name, value string) map[string]string {
	environment := map[string]string{
		"DATABASE_URL":    "postgres://lotside@127.0.0.1/lotside",
		"REDIS_URL":       "redis://127.0.0.1:6379",
		"SECRET_KEY":      "0123456789abcdef0123456789abcdef",
		"PUBLIC_URL":      "https://lotside.example.com",
		"MEDIA_DIRECTORY": "media",
		"SMTP_URL":        "smtp://mail.example.com:587",
		"MAIL_FROM":       "lotside@example.com",
	}
	environment[name] = value
	return environment
}

func TestLoadNamesInvalidSetting(t *testing.T) {
	for name, value := range map[string]string{
		"DATABASE_URL":           "mysql://127.0.0.1/lotside",
		"REDIS_URL":              "127.0.0.1:6379",
		"SECRET_KEY":             "short",
		"PUBLIC_URL":             "lotside.example.com",
		"MEDIA_DIRECTORY":        "",
		"SMTP_URL":               "https://mail.example.com",
		"MAIL_FROM":              "Lotside",
		"LISTEN_ADDRESS":         "8080",
		"DATABASE_POOL_SIZE":     "many",
		"LOG_LEVEL":              "loud",
		"RATE_LIMIT_PER_MINUTE":  "0",
		"OUTBOUND_ALLOWED_CIDRS": "127.0.0.1",
	} {
		t.Run(name, func(t *testing.T) {
			_, err := Load(buildEnvironment(name, value))

			require.ErrorContains(t, err, name)
		})
	}
}

func TestLoadErrorOmitsDatabasePassword(t *testing.T) {
	_, err := Load(buildEnvironment("DATABASE_URL", "postgres://lotside:secret-password@127.0.0.1:port/lotside"))

	require.EqualError(t, err, "DATABASE_URL must be a postgres:// URL")
}

func TestLoadRemovesTrailingSlashOfPublicURL(t *testing.T) {
	actual, err := Load(buildEnvironment("PUBLIC_URL", "https://lotside.example.com/"))

	require.NoError(t, err)
	require.Equal(t, "https://lotside.example.com", actual.PublicURL)
}

func TestLoadListensOnLoopbackByDefault(t *testing.T) {
	actual, err := Load(buildEnvironment("LISTEN_ADDRESS", ""))

	require.NoError(t, err)
	require.Equal(t, "127.0.0.1:8080", actual.ListenAddress)
}
