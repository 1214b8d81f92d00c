package database

import (
	"context"
	"database/sql"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"salkim/server/internal/apperror"
)

// ForEachRow runs a raw query, scans each row into destinations and then calls visit.
// Polled routes use it in place of GORM's Scan, whose reflection costs more than their queries.
func ForEachRow(query *gorm.DB, destinations []any, visit func() error) error {
	rows, err := query.Rows()
	if err != nil {
		return err
	}
	defer rows.Close()
	for rows.Next() {
		if err := rows.Scan(destinations...); err != nil {
			return err
		}
		if err := visit(); err != nil {
			return err
		}
	}
	return rows.Err()
}

// ListColumn returns the values of a raw query that selects one column.
func ListColumn[T any](query *gorm.DB) ([]T, error) {
	var values []T
	var value T
	err := ForEachRow(query, []any{&value}, func() error {
		values = append(values, value)
		return nil
	})
	return values, err
}

// WithUserLock runs change in a transaction that holds the user's row lock, which serializes that user's writes
// across replicas. It returns apperror.ErrAccountDeleted when the row is gone.
func WithUserLock(ctx context.Context, db *gorm.DB, userID uuid.UUID, change func(tx *gorm.DB) error) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var isLocked bool
		err := tx.Raw(`SELECT true FROM users WHERE id = $1 FOR NO KEY UPDATE`, userID).Row().Scan(&isLocked)
		if errors.Is(err, sql.ErrNoRows) {
			return apperror.ErrAccountDeleted
		}
		if err != nil {
			return err
		}
		return change(tx)
	})
}
