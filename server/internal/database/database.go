// Package database opens and migrates PostgreSQL.
package database

import (
	"context"
	"database/sql"
	"fmt"
	"log/slog"
	"time"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"lotside/migrations"
)

// Open connects to PostgreSQL with a pool of at most poolSize connections.
func Open(databaseURL string, poolSize int) (*gorm.DB, error) {
	db, err := gorm.Open(postgres.Open(databaseURL), &gorm.Config{
		// A single statement is atomic already, and services open their own transactions.
		SkipDefaultTransaction: true,
		// GORM's logger prints bound values. Callers return errors, which are logged once.
		Logger: logger.Discard,
		// PostgreSQL stores microseconds, so a returned record equals the one read back later.
		NowFunc: func() time.Time { return time.Now().UTC().Truncate(time.Microsecond) },
	})
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL at DATABASE_URL: %w", err)
	}
	pool, err := db.DB()
	if err != nil {
		return nil, fmt.Errorf("get connection pool: %w", err)
	}
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)
	pool.SetConnMaxIdleTime(5 * time.Minute)
	return db, nil
}

// Migrate applies the pending migrations. A lock makes concurrent calls safe.
func Migrate(ctx context.Context, pool *sql.DB) error {
	provider, err := newMigrationProvider(pool)
	if err != nil {
		return err
	}
	results, err := provider.Up(ctx)
	if err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	slog.InfoContext(ctx, "database is migrated", "appliedCount", len(results))
	return nil
}

// HasPendingMigrations reports whether Migrate would change the schema.
func HasPendingMigrations(ctx context.Context, pool *sql.DB) (bool, error) {
	provider, err := newMigrationProvider(pool)
	if err != nil {
		return false, err
	}
	return provider.HasPending(ctx)
}

func newMigrationProvider(pool *sql.DB) (*goose.Provider, error) {
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return nil, fmt.Errorf("create migration lock: %w", err)
	}
	return goose.NewProvider(goose.DialectPostgres, pool, migrations.Files,
		goose.WithSessionLocker(locker), goose.WithAllowOutofOrder(true))
}
