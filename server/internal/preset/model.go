package preset

import (
	"github.com/google/uuid"

	"salkim/server/api"
	"salkim/server/internal/apperror"
	"salkim/server/internal/normalize"
)

// NameRule describes the names that NormalizeName accepts.
const NameRule = "must be 1 to 40 characters, with no control character"

type preset struct {
	UserID       uuid.UUID
	ID           uuid.UUID
	Name         string
	WorkMin      int
	BreakMin     int
	LongBreakMin int
	LongEvery    int
	Rounds       int
	Position     int
}

// NormalizeName returns the stored form of a preset name and whether it is valid.
func NormalizeName(input string) (string, bool) {
	return normalize.Name(input, 1, 40)
}

func buildPreset(userID, id uuid.UUID, fields api.PresetFields) (preset, error) {
	name, ok := NormalizeName(fields.Name)
	if !ok {
		return preset{}, apperror.NewForField(api.ErrorCodeInvalidField, "name", NameRule)
	}
	return preset{
		UserID:       userID,
		ID:           id,
		Name:         name,
		WorkMin:      fields.WorkMin,
		BreakMin:     fields.BreakMin,
		LongBreakMin: fields.LongBreakMin,
		LongEvery:    fields.LongEvery,
		Rounds:       fields.Rounds,
	}, nil
}

func (p preset) toAPI() api.Preset {
	return api.Preset{
		ID:           p.ID,
		OwnerID:      p.UserID,
		Name:         p.Name,
		WorkMin:      p.WorkMin,
		BreakMin:     p.BreakMin,
		LongBreakMin: p.LongBreakMin,
		LongEvery:    p.LongEvery,
		Rounds:       p.Rounds,
		Order:        p.Position,
	}
}
