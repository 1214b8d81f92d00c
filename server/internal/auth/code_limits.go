package auth

import (
	"encoding/hex"
	"net/netip"
	"time"

	"gorm.io/gorm"

	"salkim/server/api"
	"salkim/server/internal/apperror"
	"salkim/server/internal/calendar"
	"salkim/server/internal/database"
)

// One IPv6 subscriber controls a whole /64.
const ipv6PrefixLength = 64

// enforceLimits refuses a request that exceeds a limit, naming the limit with the longest wait.
// Its locks last until tx ends, so concurrent requests are counted one at a time.
func (s *Service) enforceLimits(tx *gorm.DB, request codeRequest) error {
	err := tx.Exec(`SELECT pg_advisory_xact_lock(1, hashtext($1)), pg_advisory_xact_lock(2, hashtext($2))`,
		request.Email, hex.EncodeToString(request.NetworkHash)).Error
	if err != nil {
		return err
	}
	requests := tx.Model(&codeRequest{}).Session(&gorm.Session{})
	byEmail := requests.Where("email = ?", request.Email).Session(&gorm.Session{})
	byNetwork := requests.Where("network_hash = ?", request.NetworkHash)

	var refusal error
	var longestWait time.Duration
	for _, limit := range []struct {
		scope  string
		rows   *gorm.DB
		count  int
		window time.Duration
	}{
		{"address", byEmail, 1, s.Limits.MinInterval},
		{"address", byEmail, s.Limits.PerEmailHour, time.Hour},
		{"address", byEmail, s.Limits.PerEmailDay, calendar.Day},
		{"network", byNetwork, s.Limits.PerIPHour, time.Hour},
	} {
		wait, err := database.GetRateLimitWait(limit.rows, limit.count, limit.window, request.CreatedAt)
		if err != nil {
			return err
		}
		if wait > longestWait {
			longestWait = wait
			refusal = apperror.NewRateLimit(api.ErrorCodeRateLimited, wait,
				"code requests per %s are limited to %d in %s", limit.scope, limit.count, limit.window)
		}
	}
	return refusal
}

func getNetwork(clientIP string) string {
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, ipv6PrefixLength).Masked().String()
}
