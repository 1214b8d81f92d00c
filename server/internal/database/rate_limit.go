package database

import (
	"time"

	"gorm.io/gorm"
)

// GetRateLimitWait applies a sliding window to the created_at column of rows. It returns how long it takes until
// fewer than maxCount rows lie in the window, or 0 when that is already so. The window also extends past now,
// because another replica's clock may be ahead.
func GetRateLimitWait(rows *gorm.DB, maxCount int, window time.Duration, now time.Time) (time.Duration, error) {
	var creationTimes []time.Time
	err := rows.Where("created_at > ? AND created_at < ?", now.Add(-window), now.Add(window)).
		Order("created_at DESC").Offset(maxCount-1).Limit(1).Pluck("created_at", &creationTimes).Error
	if err != nil || len(creationTimes) == 0 {
		return 0, err
	}
	return creationTimes[0].Add(window).Sub(now), nil
}
