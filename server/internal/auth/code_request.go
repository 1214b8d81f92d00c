package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"time"

	"gorm.io/gorm"

	"salkim/server/api"
	"salkim/server/internal/apperror"
	"salkim/server/internal/normalize"
)

const (
	codeLifetime   = 10 * time.Minute
	codeValueCount = 1_000_000
	cleanupTimeout = 2 * time.Second
)

var errInvalidEmail = apperror.NewForField(api.ErrorCodeInvalidEmail, "email", "must be an ASCII address such as name@example.com")

type codeRequest struct {
	ID           int64
	Email        string
	NetworkHash  []byte
	Language     api.Language
	CodeHash     []byte
	ExpiresAt    *time.Time
	FailureCount int
	IsUsed       bool
	CreatedAt    time.Time
}

// RequestCode records a request, subject to the rate limits, and enqueues its mail.
// It does not read the users table, so its answer cannot reveal whether the address has an account.
func (s *Service) RequestCode(ctx context.Context, input api.CodeRequest, clientIP string) error {
	email, ok := normalize.Email(input.Email)
	if !ok {
		return errInvalidEmail
	}
	request := codeRequest{
		Email:       email,
		NetworkHash: s.computeHash("network", getNetwork(clientIP)),
		Language:    api.LanguageEn,
		CreatedAt:   s.Now(),
	}
	if input.Language != nil {
		request.Language = *input.Language
	}
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := s.enforceLimits(tx, request); err != nil {
			return err
		}
		return tx.Create(&request).Error
	})
	if err != nil {
		return err
	}
	if err := s.Queue.EnqueueSendCode(ctx, request.ID); err != nil {
		// A request that sends no mail must not count against the limits.
		ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), cleanupTimeout)
		defer cancel()
		return apperror.NewUnavailable("the mail queue", errors.Join(err, s.DB.WithContext(ctx).Delete(&request).Error))
	}
	return nil
}

// SendCode generates the code of a request and mails it. The code exists in clear text only here.
// A request that is used, deleted or superseded by a later code is skipped.
func (s *Service) SendCode(ctx context.Context, requestID int64) error {
	number, err := rand.Int(rand.Reader, big.NewInt(codeValueCount))
	if err != nil {
		return err
	}
	code := fmt.Sprintf("%06d", number)

	var request codeRequest
	result := s.DB.WithContext(ctx).Raw(`
		UPDATE code_requests AS request SET code_hash = $2, expires_at = $3
		WHERE id = $1 AND NOT is_used AND NOT EXISTS (
			SELECT FROM code_requests WHERE email = request.email AND id > request.id AND code_hash IS NOT NULL)
		RETURNING email, language`,
		requestID, s.hashCode(requestID, code), s.Now().Add(codeLifetime)).Scan(&request)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	return s.Mail.SendCode(ctx, request.Email, code, request.Language)
}

func (s *Service) hashCode(requestID int64, code string) []byte {
	return s.computeHash("code", fmt.Sprintf("%d:%s", requestID, code))
}
