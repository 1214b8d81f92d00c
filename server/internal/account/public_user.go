package account

import (
	"github.com/google/uuid"

	"salkim/server/api"
	"salkim/server/internal/avatar"
)

// PublicColumns selects everything that one user may see of another.
const PublicColumns = "users.id, users.username, users.display_name, users.avatar_key"

// PublicRow receives PublicColumns.
type PublicRow struct {
	id          uuid.UUID
	username    string
	displayName string
	avatarKey   *string
}

// ListDestinations returns the scan destinations of PublicColumns, followed by those of further columns.
func (r *PublicRow) ListDestinations(further ...any) []any {
	return append([]any{&r.id, &r.username, &r.displayName, &r.avatarKey}, further...)
}

// ToAPI converts the row to its response type.
func (r *PublicRow) ToAPI() api.PublicUser {
	return api.PublicUser{ID: r.id, Username: r.username, DisplayName: r.displayName, AvatarURL: avatar.GetURL(r.avatarKey)}
}
