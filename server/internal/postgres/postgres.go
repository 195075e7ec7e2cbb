// Package postgres stores profiles in PostgreSQL through GORM.
package postgres

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"jumpwake/server/internal/account"
	"jumpwake/server/migrations"
)

const maxConnectionLifetime = 30 * time.Minute

// Store implements account.ProfileStore.
type Store struct {
	orm    *gorm.DB
	pool   *sql.DB
	loader *profileLoader
}

// Open connects to databaseURL and applies the pending migrations.
func Open(ctx context.Context, databaseURL string, maxConnections int) (*Store, error) {
	orm, err := gorm.Open(postgres.Open(databaseURL), &gorm.Config{
		// GORM's log lines contain query parameters, which include addresses.
		Logger: logger.Discard,
		// Every write is a single statement.
		SkipDefaultTransaction: true,
		// GORM's ping takes no context.
		DisableAutomaticPing: true,
	})
	if err != nil {
		return nil, fmt.Errorf("configure PostgreSQL: %w", err)
	}
	pool, err := orm.DB()
	if err != nil {
		return nil, fmt.Errorf("get PostgreSQL connection pool: %w", err)
	}
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxLifetime(maxConnectionLifetime)

	if err := applyMigrations(ctx, pool); err != nil {
		return nil, errors.Join(fmt.Errorf("migrate PostgreSQL: %w", err), pool.Close())
	}
	store := &Store{orm: orm, pool: pool}
	store.loader = store.newProfileLoader()
	return store, nil
}

// Ping checks that PostgreSQL responds.
func (s *Store) Ping(ctx context.Context) error {
	return wrapError("ping", s.pool.PingContext(ctx))
}

// Close closes the connection pool.
func (s *Store) Close() error {
	return s.pool.Close()
}

func applyMigrations(ctx context.Context, pool *sql.DB) error {
	// The advisory lock serializes instances that start at the same time.
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	_, err = provider.Up(ctx)
	return err
}

// wrapError marks a driver error as account.ErrStorageUnavailable. It preserves nil.
func wrapError(operation string, err error) error {
	if err == nil {
		return nil
	}
	return fmt.Errorf("%w: PostgreSQL: %s: %w", account.ErrStorageUnavailable, operation, err)
}
