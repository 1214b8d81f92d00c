// Package account reads and changes profiles and deletes accounts.
package account

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"salkim/server/api"
	"salkim/server/internal/apperror"
	"salkim/server/internal/auth"
	"salkim/server/internal/avatar"
	"salkim/server/internal/calendar"
	"salkim/server/internal/database"
	"salkim/server/internal/normalize"
	"salkim/server/internal/realtime"
)

const (
	minDisplayNameLength = 2
	maxDisplayNameLength = 30
)

// Service implements the profile routes.
type Service struct {
	DB      *gorm.DB
	Avatars *avatar.Service
	Hub     *realtime.Hub
}

type user struct {
	ID           uuid.UUID
	Email        string
	Username     *string
	DisplayName  string
	AvatarKey    *string
	DailyGoalMin int
	Language     api.Language
	TimeZone     string
	CreatedAt    time.Time
}

// GetProfile returns the user's profile, or apperror.ErrProfileRequired before the first update.
func (s *Service) GetProfile(ctx context.Context, userID uuid.UUID) (api.User, error) {
	var row user
	err := s.DB.WithContext(ctx).Take(&row, "id = ?", userID).Error
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return api.User{}, apperror.ErrAccountDeleted
	case err != nil:
		return api.User{}, err
	case row.Username == nil:
		return api.User{}, apperror.ErrProfileRequired
	}
	return api.User{
		ID:           row.ID,
		Email:        row.Email,
		Username:     *row.Username,
		DisplayName:  row.DisplayName,
		AvatarURL:    avatar.GetURL(row.AvatarKey),
		DailyGoalMin: row.DailyGoalMin,
		Language:     row.Language,
		TimeZone:     row.TimeZone,
		CreatedAt:    row.CreatedAt,
	}, nil
}

// UpdateProfile stores the fields that update has. The first update needs username, displayName and timeZone.
func (s *Service) UpdateProfile(ctx context.Context, caller auth.Caller, update api.ProfileUpdate) (api.User, error) {
	if field := findMissingField(update); field != "" && !caller.HasProfile {
		return api.User{}, apperror.NewForField(api.ErrorCodeInvalidField, field, "is required to set up the profile")
	}
	columns, err := buildColumns(update)
	if err != nil {
		return api.User{}, err
	}
	if len(columns) > 0 {
		err = s.DB.WithContext(ctx).Model(&user{}).Where("id = ?", caller.UserID).Updates(columns).Error
	}
	if database.ViolatesConstraint(err, "users_username_key") {
		return api.User{}, apperror.NewForField(api.ErrorCodeUsernameTaken, "username", "is already taken")
	}
	if err != nil {
		return api.User{}, err
	}
	return s.GetProfile(ctx, caller.UserID)
}

func findMissingField(update api.ProfileUpdate) string {
	switch {
	case update.Username == nil:
		return "username"
	case update.DisplayName == nil:
		return "displayName"
	case update.TimeZone == nil:
		return "timeZone"
	}
	return ""
}

// buildColumns validates the fields that update has and returns their stored values by column name.
func buildColumns(update api.ProfileUpdate) (map[string]any, error) {
	columns := map[string]any{}
	if update.Username != nil {
		username, ok := normalize.Username(*update.Username)
		if !ok {
			return nil, apperror.NewForField(api.ErrorCodeInvalidUsername, "username", "must be 3 to 20 characters from a-z, 0-9 and _")
		}
		columns["username"] = username
	}
	if update.DisplayName != nil {
		name, ok := normalize.Name(*update.DisplayName, minDisplayNameLength, maxDisplayNameLength)
		if !ok {
			return nil, apperror.NewForField(api.ErrorCodeInvalidField, "displayName",
				"must be %d to %d characters, with no control character", minDisplayNameLength, maxDisplayNameLength)
		}
		columns["display_name"] = name
	}
	if update.TimeZone != nil {
		if _, err := calendar.LoadZone(*update.TimeZone); err != nil {
			return nil, apperror.NewForField(api.ErrorCodeInvalidField, "timeZone", "must be an IANA zone name")
		}
		columns["time_zone"] = *update.TimeZone
	}
	if update.DailyGoalMin != nil {
		columns["daily_goal_min"] = *update.DailyGoalMin
	}
	if update.Language != nil {
		columns["language"] = string(*update.Language)
	}
	return columns, nil
}
