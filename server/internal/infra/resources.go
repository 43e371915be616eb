// Package infra opens the connections and stores that the services share.
package infra

import (
	"database/sql"
	"errors"
	"fmt"

	"github.com/redis/go-redis/v9"
	"github.com/redis/go-redis/v9/maintnotifications"
	"gorm.io/gorm"

	"lotside/internal/config"
	"lotside/internal/database"
	"lotside/internal/events"
	"lotside/internal/jobs"
	"lotside/internal/media"
)

// Resources is what a service's constructor takes its dependencies from.
type Resources struct {
	Config config.Config
	DB     *gorm.DB
	// Pool is DB's connection pool, for migrations and health checks.
	Pool   *sql.DB
	Redis  *redis.Client
	Events *events.Bus
	Jobs   *jobs.Queue
	Media  *media.Store
}

// Open needs PostgreSQL to be reachable. Redis is connected on first use, and may be down.
func Open(settings config.Config) (*Resources, error) {
	mediaStore, err := media.NewStore(settings.MediaDirectory)
	if err != nil {
		return nil, err
	}
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	// Only Redis Enterprise knows this handshake; other servers log an error for it.
	redisOptions.MaintNotificationsConfig = &maintnotifications.Config{Mode: maintnotifications.ModeDisabled}
	db, err := database.Open(settings.DatabaseURL, settings.DatabasePoolSize)
	if err != nil {
		return nil, err
	}
	pool, err := db.DB()
	if err != nil {
		return nil, fmt.Errorf("get connection pool: %w", err)
	}
	redisClient := redis.NewClient(redisOptions)
	// Installations that share one Redis server stay apart by the name of their database.
	namespace := "lotside:" + db.Migrator().CurrentDatabase()
	return &Resources{
		Config: settings,
		DB:     db,
		Pool:   pool,
		Redis:  redisClient,
		Events: events.NewBus(redisClient, namespace),
		Jobs:   jobs.NewQueue(db, redisClient, namespace),
		Media:  mediaStore,
	}, nil
}

// Close sends the remaining events and closes the connections.
func (resources *Resources) Close() error {
	resources.Events.Close()
	return errors.Join(resources.Redis.Close(), resources.Pool.Close())
}
