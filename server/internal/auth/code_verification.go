package auth

import (
	"context"
	"crypto/hmac"
	"errors"
	"regexp"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"salkim/server/api"
	"salkim/server/internal/apperror"
	"salkim/server/internal/normalize"
)

const maxFailureCount = 5

var (
	codePattern    = regexp.MustCompile(`^[0-9]{6}$`)
	errInvalidCode = apperror.NewForField(api.ErrorCodeInvalidCode, "code", "is wrong, expired or already used")
)

// VerifyCode exchanges the newest code of an address for a token, creating the account if there is none.
func (s *Service) VerifyCode(ctx context.Context, input api.CodeVerification) (api.SignInResult, error) {
	var result api.SignInResult
	email, ok := normalize.Email(input.Email)
	if !ok {
		return result, errInvalidEmail
	}
	code := normalize.Code(input.Code)
	if !codePattern.MatchString(code) {
		return result, errInvalidCode
	}

	var isMatch bool
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		request, err := s.lockUsableRequest(tx, email)
		if err != nil {
			return err
		}
		isMatch = hmac.Equal(request.CodeHash, s.hashCode(request.ID, code))
		if !isMatch {
			// Returning the refusal here would roll the count back.
			return tx.Model(&request).Update("failure_count", request.FailureCount+1).Error
		}
		if err := tx.Model(&request).Update("is_used", true).Error; err != nil {
			return err
		}
		result, err = s.signIn(tx, email)
		return err
	})
	if err == nil && !isMatch {
		err = errInvalidCode
	}
	return result, err
}

// lockUsableRequest locks the newest code of the address, so that concurrent guesses are counted one at a time.
func (s *Service) lockUsableRequest(tx *gorm.DB, email string) (codeRequest, error) {
	var request codeRequest
	err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
		Where("email = ? AND code_hash IS NOT NULL", email).Last(&request).Error
	now := s.Now()
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return request, errInvalidCode
	case err != nil:
		return request, err
	case request.IsUsed || !now.Before(*request.ExpiresAt):
		return request, errInvalidCode
	case request.FailureCount >= maxFailureCount:
		return request, apperror.NewRateLimit(api.ErrorCodeRateLimited, request.CreatedAt.Add(s.Limits.MinInterval).Sub(now),
			"a code allows %d wrong attempts; request a new code", maxFailureCount)
	}
	return request, nil
}

func (s *Service) signIn(tx *gorm.DB, email string) (api.SignInResult, error) {
	var result api.SignInResult
	// The update changes nothing; it makes RETURNING yield an existing row too.
	err := tx.Raw(`
		INSERT INTO users (id, email, created_at) VALUES ($1, $2, $3)
		ON CONFLICT (email) DO UPDATE SET created_at = users.created_at
		RETURNING id, username IS NULL`,
		uuid.New(), email, s.Now()).Row().Scan(&result.UserID, &result.IsNew)
	if err != nil {
		return result, err
	}
	result.Token, err = s.IssueToken(tx, result.UserID)
	return result, err
}
