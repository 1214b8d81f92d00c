// Package leaderboard ranks a user and their friends by focus time.
package leaderboard

import (
	"cmp"
	"context"
	"database/sql"
	"slices"
	"time"

	"github.com/google/uuid"
	"golang.org/x/text/collate"
	"golang.org/x/text/language"
	"gorm.io/gorm"

	"salkim/server/api"
	"salkim/server/internal/account"
	"salkim/server/internal/auth"
	"salkim/server/internal/calendar"
	"salkim/server/internal/database"
)

// Service implements the leaderboard route.
type Service struct {
	DB  *gorm.DB
	Now func() time.Time
}

type member struct {
	user api.PublicUser
	// The member's current period, from firstDate up to but not including endDate.
	firstDate, endDate time.Time
	focusSec           int
	lastEndedAt        time.Time
}

const selectMembersSQL = `
	SELECT ` + account.PublicColumns + `, users.time_zone FROM users
	WHERE users.id = ANY (ARRAY(SELECT other_id FROM friendship_sides WHERE user_id = $1 AND status = 'accepted') || $1::uuid)`

const selectTotalsSQL = `
	SELECT member.number, total.focus_sec, total.last_ended_at
	FROM unnest($1::uuid[], $2::date[], $3::date[]) WITH ORDINALITY AS member (id, first_date, end_date, number)
	CROSS JOIN LATERAL (
	    SELECT coalesce(sum(focus_sec), 0) AS focus_sec, max(last_ended_at) AS last_ended_at
	    FROM daily_totals
	    WHERE user_id = member.id AND local_date >= member.first_date AND local_date < member.end_date
	) AS total`

// GetLeaderboard ranks the caller and their friends, each over the current period in their own zone.
// The periods are computed here and not in SQL, because PostgreSQL may not know a zone that Go accepted.
func (s *Service) GetLeaderboard(ctx context.Context, caller auth.Caller, period api.LeaderboardPeriod) (api.Leaderboard, error) {
	db := s.DB.WithContext(ctx)
	members, err := listMembers(db, caller.UserID, period, s.Now())
	if err != nil {
		return api.Leaderboard{}, err
	}
	if err := loadTotals(db, members); err != nil {
		return api.Leaderboard{}, err
	}
	sortMembers(members, caller.Language)

	entries := make([]api.LeaderboardEntry, len(members))
	for index, member := range members {
		entries[index] = api.LeaderboardEntry{Rank: index + 1, User: member.user, FocusSec: member.focusSec}
	}
	return api.Leaderboard{Entries: entries}, nil
}

func listMembers(db *gorm.DB, userID uuid.UUID, period api.LeaderboardPeriod, now time.Time) ([]*member, error) {
	var members []*member
	var user account.PublicRow
	var zoneName string
	err := database.ForEachRow(db.Raw(selectMembersSQL, userID), user.ListDestinations(&zoneName), func() error {
		today, err := calendar.GetDateInZone(now, zoneName)
		firstDate, endDate := getPeriodBounds(period, today)
		members = append(members, &member{user: user.ToAPI(), firstDate: firstDate, endDate: endDate})
		return err
	})
	return members, err
}

func getPeriodBounds(period api.LeaderboardPeriod, today time.Time) (firstDate, endDate time.Time) {
	switch period {
	case api.LeaderboardPeriodWeek:
		monday := calendar.GetWeekStart(today)
		return monday, monday.AddDate(0, 0, 7)
	case api.LeaderboardPeriodMonth:
		monthStart := calendar.GetMonthStart(today)
		return monthStart, monthStart.AddDate(0, 1, 0)
	default:
		return today, today.AddDate(0, 0, 1)
	}
}

func loadTotals(db *gorm.DB, members []*member) error {
	// pgx encodes [16]byte in binary, and uuid.UUID through its slower text form.
	ids := make([][16]byte, len(members))
	firstDates := make([]time.Time, len(members))
	endDates := make([]time.Time, len(members))
	for index, member := range members {
		ids[index], firstDates[index], endDates[index] = member.user.ID, member.firstDate, member.endDate
	}
	var number, focusSec int64
	var lastEndedAt sql.NullTime
	return database.ForEachRow(db.Raw(selectTotalsSQL, ids, firstDates, endDates), []any{&number, &focusSec, &lastEndedAt}, func() error {
		if focusSec > 0 {
			members[number-1].focusSec, members[number-1].lastEndedAt = int(focusSec), lastEndedAt.Time
		}
		return nil
	})
}

// sortMembers orders by focus time, then by the earlier last session, then by name in the viewer's language.
func sortMembers(members []*member, viewerLanguage string) {
	collator := collate.New(language.Make(viewerLanguage))
	slices.SortFunc(members, func(first, second *member) int {
		if order := cmp.Or(cmp.Compare(second.focusSec, first.focusSec), first.lastEndedAt.Compare(second.lastEndedAt)); order != 0 {
			return order
		}
		return cmp.Or(
			collator.CompareString(first.user.DisplayName, second.user.DisplayName),
			cmp.Compare(first.user.Username, second.user.Username))
	})
}
