// Package testutil gives each test its own migrated database on the PostgreSQL server at
// DATABASE_URL, and its own namespace on the Redis server at REDIS_URL.
package testutil

import (
	"cmp"
	"context"
	"database/sql"
	"log/slog"
	"net/url"
	"os"
	"testing"
	"time"

	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"lotside/internal/config"
	"lotside/internal/database"
	"lotside/internal/infra"
	"lotside/migrations"
)

// Timeout and PollInterval are the arguments of require.Eventually for background work.
const (
	Timeout      = 30 * time.Second
	PollInterval = 20 * time.Millisecond
)

func init() {
	slog.SetLogLoggerLevel(slog.LevelWarn)
}

// NewConfig returns valid settings, with a new database and a new media directory.
func NewConfig(t testing.TB) config.Config {
	t.Helper()
	settings, err := config.Load(NewEnvironment(t))
	require.NoError(t, err)
	settings.PasswordHashCost = bcrypt.MinCost
	return settings
}

// NewEnvironment returns the environment variables behind NewConfig.
func NewEnvironment(t testing.TB) map[string]string {
	t.Helper()
	return map[string]string{
		"DATABASE_URL":       createDatabase(t),
		"DATABASE_POOL_SIZE": "4",
		"REDIS_URL":          cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379"),
		"SECRET_KEY":         "test-secret-key-test-secret-key-test",
		"PUBLIC_URL":         "https://lotside.example.com",
		"MEDIA_DIRECTORY":    t.TempDir(),
		"SMTP_URL":           "smtp://smtp.invalid",
		"MAIL_FROM":          "Lotside <lotside@example.com>",
	}
}

// NewResources opens the resources of NewConfig.
func NewResources(t testing.TB) *infra.Resources {
	t.Helper()
	return OpenResources(t, NewConfig(t))
}

// OpenResources opens resources that close when the test ends. Two calls with the same settings
// give two replicas.
func OpenResources(t testing.TB, settings config.Config) *infra.Resources {
	t.Helper()
	resources, err := infra.Open(settings)
	require.NoError(t, err)
	t.Cleanup(func() {
		deleteQueues(resources)
		require.NoError(t, resources.Close())
	})
	return resources
}

// RunJobs processes jobs until the test ends. Call it after the services have registered theirs.
func RunJobs(t testing.TB, resources *infra.Resources) {
	t.Helper()
	RunInBackground(t, resources.Jobs.Run)
}

// RunInBackground calls run with a context that ends with the test, and expects no error.
func RunInBackground(t testing.TB, run func(context.Context) error) {
	t.Helper()
	result := make(chan error)
	go func() { result <- run(t.Context()) }()
	t.Cleanup(func() { require.NoError(t, <-result) })
}

// deleteQueues ignores errors, because some tests run without Redis.
func deleteQueues(resources *infra.Resources) {
	ctx := context.Background()
	for _, queueName := range resources.Jobs.ListQueueNames() {
		resources.Redis.SRem(ctx, "asynq:queues", queueName)
		for _, key := range resources.Redis.Keys(ctx, "asynq:{"+queueName+"}:*").Val() {
			resources.Redis.Del(ctx, key)
		}
	}
}

func createDatabase(t testing.TB) string {
	t.Helper()
	server, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://postgres:postgres@127.0.0.1:5432/postgres"))
	require.NoError(t, err, "DATABASE_URL must be a postgres:// URL")
	password, _ := server.User.Password()
	instance := pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      server.Hostname(),
		Port:                      cmp.Or(server.Port(), "5432"),
		User:                      server.User.Username(),
		Password:                  password,
		Database:                  "postgres",
		Options:                   server.RawQuery,
		ForceTerminateConnections: true,
	}, migrator{})
	return instance.URL()
}

// migrator builds the template that pgtestdb copies for each test.
type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, pool *sql.DB, _ pgtestdb.Config) error {
	return database.Migrate(ctx, pool)
}
