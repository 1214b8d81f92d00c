// Package seed fills a development database with test logins, their friends and their history.
package seed

import (
	"context"
	"database/sql"
	"errors"
	"time"

	"gorm.io/gorm"

	"salkim/server/api"
	"salkim/server/internal/calendar"
	"salkim/server/internal/notice"
)

// Apply creates the sample accounts on its first run. A later run only adds history for the dates since the
// previous one, so that streaks stay current and whatever a developer changed or deleted stays so.
func Apply(ctx context.Context, db *gorm.DB, now time.Time) error {
	zone, err := calendar.LoadZone(zoneName)
	if err != nil {
		return err
	}
	now = now.In(zone)
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Exec(`CREATE TABLE IF NOT EXISTS dev.seed_runs (local_date date PRIMARY KEY); LOCK dev.seed_runs`).Error
		if err != nil {
			return err
		}
		var lastRunDate sql.NullTime
		if err := tx.Raw(`SELECT max(local_date) FROM dev.seed_runs`).Row().Scan(&lastRunDate); err != nil {
			return err
		}
		today := calendar.GetDate(now)
		if !today.After(lastRunDate.Time) {
			return nil
		}
		if !lastRunDate.Valid {
			if err := errors.Join(createAccounts(tx, now), createFriendships(tx, now)); err != nil {
				return err
			}
		}
		if err := createHistory(tx, lastRunDate.Time, now); err != nil {
			return err
		}
		return tx.Exec(`INSERT INTO dev.seed_runs VALUES ($1)`, today).Error
	})
}

func createAccounts(tx *gorm.DB, now time.Time) error {
	var users, presets []map[string]any
	for _, sample := range listAccounts() {
		users = append(users, map[string]any{
			"id": sample.getID(), "email": sample.username + "@example.com", "username": sample.username,
			"display_name": sample.displayName, "daily_goal_min": sample.dailyGoalMin, "time_zone": zoneName,
			"created_at": now.AddDate(0, 0, -sample.historyDays),
		})
		for position, plan := range sample.presets {
			presets = append(presets, map[string]any{
				"user_id": sample.getID(), "id": deriveID("preset", plan.name), "name": plan.name, "position": position,
				"work_min": plan.workMin, "break_min": plan.breakMin, "long_break_min": plan.longBreakMin,
				"long_every": plan.longEvery, "rounds": plan.rounds,
			})
		}
	}
	if err := tx.Table("users").Create(users).Error; err != nil {
		return err
	}
	return tx.Table("presets").Create(presets).Error
}

func createFriendships(tx *gorm.DB, now time.Time) error {
	var friendships []map[string]any
	var notices []notice.Notice
	addFriendship := func(requester, addressee account, status string, createdAt time.Time) {
		friendships = append(friendships, map[string]any{
			"id": deriveID("friendship", requester.username, addressee.username), "status": status,
			"requester_id": requester.getID(), "addressee_id": addressee.getID(), "created_at": createdAt, "updated_at": createdAt,
		})
	}
	addNotice := func(sender account, noticeType api.NoticeType, createdAt time.Time, isRead bool) {
		friendshipID := deriveID("friendship", defne.username, sender.username)
		if noticeType == api.NoticeTypeRequest {
			friendshipID = deriveID("friendship", sender.username, defne.username)
		}
		notices = append(notices, notice.Notice{
			ID: deriveID("notice", sender.username), UserID: defne.getID(), FromUserID: sender.getID(),
			FriendshipID: friendshipID, Type: noticeType, IsRead: isRead, CreatedAt: createdAt,
		})
	}

	for index, friend := range defnesFriends {
		acceptedAt := now.AddDate(0, 0, -2-9*index)
		addFriendship(defne, friend, "accepted", acceptedAt)
		if index < 3 {
			addNotice(friend, api.NoticeTypeAccepted, acceptedAt, index > 0)
		}
	}
	requestedAt := now.Add(-40 * time.Minute)
	addFriendship(can, defne, "pending", requestedAt)
	addNotice(can, api.NoticeTypeRequest, requestedAt, false)
	for _, friend := range keremsFriends {
		addFriendship(friend, kerem, "accepted", now.AddDate(0, 0, -friend.historyDays))
	}

	if err := tx.Table("friendships").Create(friendships).Error; err != nil {
		return err
	}
	return tx.Create(&notices).Error
}
