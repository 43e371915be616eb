// Package config reads and checks the server's settings.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/mail"
	"net/netip"
	"net/url"
	"reflect"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"
)

const (
	minSecretKeyLength = 32
	passwordHashCost   = 12
)

// Config holds the settings that docs/configuration.md describes.
type Config struct {
	DatabaseURL    string `env:"DATABASE_URL,notEmpty"`
	RedisURL       string `env:"REDIS_URL,notEmpty"`
	SecretKey      string `env:"SECRET_KEY,notEmpty"`
	PublicURL      string `env:"PUBLIC_URL,notEmpty"`
	MediaDirectory string `env:"MEDIA_DIRECTORY,notEmpty"`
	SMTPURL        string `env:"SMTP_URL,notEmpty"`
	MailFrom       string `env:"MAIL_FROM,notEmpty"`

	ListenAddress        string         `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	DatabasePoolSize     int            `env:"DATABASE_POOL_SIZE" envDefault:"32"`
	LogLevel             slog.Level     `env:"LOG_LEVEL" envDefault:"info"`
	RateLimitPerMinute   uint64         `env:"RATE_LIMIT_PER_MINUTE" envDefault:"600"`
	TrustedProxies       []string       `env:"TRUSTED_PROXIES"`
	CORSAllowedOrigins   []string       `env:"CORS_ALLOWED_ORIGINS"`
	OutboundAllowedCIDRs []netip.Prefix `env:"OUTBOUND_ALLOWED_CIDRS"`

	PasskeyDomain                  string   `env:"PASSKEY_DOMAIN"`
	PasskeyExtraOrigins            []string `env:"PASSKEY_EXTRA_ORIGINS"`
	IOSAppIDs                      []string `env:"IOS_APP_IDS"`
	AndroidPackage                 string   `env:"ANDROID_PACKAGE"`
	AndroidCertificateFingerprints []string `env:"ANDROID_CERTIFICATE_FINGERPRINTS"`

	// PasswordHashCost is bcrypt's cost. It is not a setting; tests lower it.
	PasswordHashCost int
}

// Load builds a Config from environment variables. Its error names each bad setting, and omits
// the values that can hold a password.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if parseError, ok := errors.AsType[env.ParseError](err); ok {
		field, _ := reflect.TypeFor[Config]().FieldByName(parseError.Name)
		return Config{}, fmt.Errorf("%s is invalid: %w", field.Tag.Get("env"), parseError.Err)
	}
	if err != nil {
		return Config{}, err
	}
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	config.PasswordHashCost = passwordHashCost
	return config, config.validate()
}

func (config Config) validate() error {
	_, databaseErr := pgx.ParseConfig(config.DatabaseURL)
	_, redisErr := redis.ParseURL(config.RedisURL)
	_, mailFromErr := mail.ParseAddress(config.MailFrom)
	_, _, listenErr := net.SplitHostPort(config.ListenAddress)
	return errors.Join(
		checkSetting(databaseErr == nil, "DATABASE_URL must be a postgres:// URL"),
		checkSetting(redisErr == nil, "REDIS_URL must be a redis:// or rediss:// URL"),
		checkSetting(len(config.SecretKey) >= minSecretKeyLength, "SECRET_KEY must have at least 32 bytes"),
		checkSetting(hasScheme(config.PublicURL, "http", "https"), "PUBLIC_URL must be an http:// or https:// URL"),
		checkSetting(hasScheme(config.SMTPURL, "smtp", "smtps"), "SMTP_URL must be an smtp:// or smtps:// URL"),
		checkSetting(mailFromErr == nil, "MAIL_FROM must be an email address"),
		checkSetting(listenErr == nil, "LISTEN_ADDRESS must be host:port"),
		checkSetting(config.DatabasePoolSize >= 2, "DATABASE_POOL_SIZE must be at least 2"),
		checkSetting(config.RateLimitPerMinute >= 1, "RATE_LIMIT_PER_MINUTE must be at least 1"),
	)
}

func checkSetting(isValid bool, message string) error {
	if isValid {
		return nil
	}
	return errors.New(message)
}

func hasScheme(rawURL string, schemes ...string) bool {
	parsed, err := url.Parse(rawURL)
	return err == nil && parsed.Hostname() != "" && slices.Contains(schemes, parsed.Scheme)
}
