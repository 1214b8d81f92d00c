package database

import (
	"context"
	"fmt"
	"io/fs"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/gorm"

	"salkim/server/migrations"
)

const (
	lockRetryIntervalSec = 1
	lockRetryCount       = 600
)

// Migrate applies the pending migrations. An advisory lock serializes replicas that start together.
func Migrate(ctx context.Context, db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(lockRetryIntervalSec, lockRetryCount))
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// CheckSchema fails when PostgreSQL is unreachable or lacks a migration of this build.
// A newer schema passes, so that old replicas keep serving during a rolling update.
func CheckSchema(ctx context.Context, db *gorm.DB) error {
	names, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return err
	}
	expectedVersion, err := goose.NumericComponent(names[len(names)-1])
	if err != nil {
		return err
	}
	var version int64
	if err := db.WithContext(ctx).Raw(`SELECT max(version_id) FROM goose_db_version`).Row().Scan(&version); err != nil {
		return err
	}
	if version < expectedVersion {
		return fmt.Errorf("schema version is %d, expected %d", version, expectedVersion)
	}
	return nil
}
