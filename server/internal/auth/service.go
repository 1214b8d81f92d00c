// Package auth signs users in by emailed code and issues, checks and revokes their tokens.
package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"errors"
	"time"

	"gorm.io/gorm"

	"salkim/server/internal/calendar"
	"salkim/server/internal/config"
	"salkim/server/internal/job"
	"salkim/server/internal/mail"
)

// Service implements sign-in.
type Service struct {
	DB     *gorm.DB
	Queue  *job.Queue
	Mail   *mail.Sender
	Now    func() time.Time
	Secret []byte
	Limits config.CodeLimits
}

// PurgeExpired deletes expired tokens and the code requests that no rate limit counts any longer.
func (s *Service) PurgeExpired(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Now()
	return errors.Join(
		db.Where("expires_at < ?", now).Delete(&token{}).Error,
		db.Where("created_at < ?", now.Add(-calendar.Day)).Delete(&codeRequest{}).Error,
	)
}

// computeHash returns a keyed hash of value. The purpose keeps hashes of different kinds apart.
func (s *Service) computeHash(purpose, value string) []byte {
	hash := hmac.New(sha256.New, s.Secret)
	hash.Write([]byte(purpose + "\x00" + value))
	return hash.Sum(nil)
}
