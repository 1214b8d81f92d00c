// Package preset stores the custom timer plans of each user.
package preset

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"salkim/server/api"
	"salkim/server/internal/apperror"
	"salkim/server/internal/database"
)

const maxPresetCount = 50

// Service implements the preset routes.
type Service struct {
	DB *gorm.DB
}

// ListPresets returns the user's presets in order.
func (s *Service) ListPresets(ctx context.Context, userID uuid.UUID) (api.PresetList, error) {
	return listPresets(s.DB.WithContext(ctx), userID)
}

// CreatePreset appends a preset. For an id that is already stored or deleted it changes nothing, and isCreated is false.
func (s *Service) CreatePreset(ctx context.Context, userID uuid.UUID, input api.PresetCreation) (result api.Preset, isCreated bool, err error) {
	row, err := buildPreset(userID, input.ID, api.PresetFields{
		Name: input.Name, WorkMin: input.WorkMin, BreakMin: input.BreakMin,
		LongBreakMin: input.LongBreakMin, LongEvery: input.LongEvery, Rounds: input.Rounds,
	})
	if err != nil {
		return result, false, err
	}
	err = database.WithUserLock(ctx, s.DB, userID, func(tx *gorm.DB) error {
		list, err := listPresets(tx, userID)
		if err != nil {
			return err
		}
		if index := slices.IndexFunc(list.Presets, func(stored api.Preset) bool { return stored.ID == row.ID }); index >= 0 {
			result = list.Presets[index]
			return nil
		}
		if count := len(list.Presets); count > 0 {
			row.Position = list.Presets[count-1].Order + 1
		}
		result = row.toAPI()

		var tombstoneCount int64
		err = tx.Table("preset_tombstones").Where("user_id = ? AND id = ?", userID, row.ID).Count(&tombstoneCount).Error
		if err != nil || tombstoneCount > 0 {
			return err
		}
		if len(list.Presets) >= maxPresetCount {
			return apperror.New(api.ErrorCodePresetLimit, "a user can have at most %d presets", maxPresetCount)
		}
		isCreated = true
		return tx.Create(&row).Error
	})
	return result, isCreated, err
}

// UpdatePreset replaces the fields of a preset and keeps its position.
func (s *Service) UpdatePreset(ctx context.Context, userID, id uuid.UUID, fields api.PresetFields) (api.Preset, error) {
	row, err := buildPreset(userID, id, fields)
	if err != nil {
		return api.Preset{}, err
	}
	result := s.DB.WithContext(ctx).Raw(`
		UPDATE presets SET name = $3, work_min = $4, break_min = $5, long_break_min = $6, long_every = $7, rounds = $8
		WHERE user_id = $1 AND id = $2
		RETURNING position`,
		userID, id, row.Name, row.WorkMin, row.BreakMin, row.LongBreakMin, row.LongEvery, row.Rounds).Scan(&row.Position)
	if result.Error == nil && result.RowsAffected == 0 {
		return api.Preset{}, apperror.ErrNotFound
	}
	return row.toAPI(), result.Error
}

// DeletePreset deletes the preset if it exists and tombstones its id, so that a late creation cannot restore it.
func (s *Service) DeletePreset(ctx context.Context, userID, id uuid.UUID) error {
	return database.WithUserLock(ctx, s.DB, userID, func(tx *gorm.DB) error {
		return tx.Exec(`
			WITH deleted AS (DELETE FROM presets WHERE user_id = $1 AND id = $2)
			INSERT INTO preset_tombstones (user_id, id) VALUES ($1, $2) ON CONFLICT DO NOTHING`,
			userID, id).Error
	})
}

// ReorderPresets puts the presets in the order of ids. It ignores unknown ids, and omitted presets follow.
func (s *Service) ReorderPresets(ctx context.Context, userID uuid.UUID, ids []uuid.UUID) (list api.PresetList, err error) {
	err = database.WithUserLock(ctx, s.DB, userID, func(tx *gorm.DB) error {
		err := tx.Exec(`
			UPDATE presets SET position = ordered.position
			FROM (
			    SELECT id, row_number() OVER (ORDER BY array_position($2::uuid[], id) NULLS LAST, position) - 1 AS position
			    FROM presets WHERE user_id = $1
			) AS ordered
			WHERE presets.user_id = $1 AND presets.id = ordered.id`,
			userID, ids).Error
		if err == nil {
			list, err = listPresets(tx, userID)
		}
		return err
	})
	return list, err
}

func listPresets(db *gorm.DB, userID uuid.UUID) (api.PresetList, error) {
	var rows []preset
	err := db.Where("user_id = ?", userID).Order("position").Find(&rows).Error
	list := api.PresetList{Presets: make([]api.Preset, len(rows))}
	for index, row := range rows {
		list.Presets[index] = row.toAPI()
	}
	return list, err
}
