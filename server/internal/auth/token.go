package auth

import (
	"context"
	"database/sql"
	"errors"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"salkim/server/api"
	"salkim/server/internal/apperror"
	"salkim/server/internal/calendar"
)

const tokenLifetime = 365 * calendar.Day

// ErrUnauthorized is the answer to every token that is not valid, unless its account was deleted.
var ErrUnauthorized = apperror.New(api.ErrorCodeUnauthorized, "the bearer token is missing, invalid, expired or revoked")

// Caller is an authenticated user, with the profile fields that spare other routes a query.
type Caller struct {
	UserID         uuid.UUID
	TokenID        uuid.UUID
	HasProfile     bool
	Language       string
	TimeZone       string
	HistoryVersion int64
}

type token struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
}

const selectCallerSQL = `
	SELECT EXISTS (SELECT FROM tokens WHERE id = $2 AND user_id = $1),
	       username IS NOT NULL, language, time_zone, history_version
	FROM users WHERE id = $1`

// IssueToken stores a revocable row through db and returns the JWT that names it.
func (s *Service) IssueToken(db *gorm.DB, userID uuid.UUID) (string, error) {
	row := token{ID: uuid.New(), UserID: userID, ExpiresAt: s.Now().Add(tokenLifetime)}
	if err := db.Create(&row).Error; err != nil {
		return "", err
	}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        row.ID.String(),
		Subject:   userID.String(),
		ExpiresAt: jwt.NewNumericDate(row.ExpiresAt),
	}).SignedString(s.Secret)
}

// Authenticate resolves a JWT to its user. A database failure is reported as unavailable and never as
// unauthorized, because the app signs out on a 401.
func (s *Service) Authenticate(ctx context.Context, signedToken string) (Caller, error) {
	caller, err := s.parseToken(signedToken)
	if err != nil {
		return Caller{}, ErrUnauthorized
	}
	var isActive bool
	err = s.DB.WithContext(ctx).Raw(selectCallerSQL, caller.UserID, caller.TokenID).Row().
		Scan(&isActive, &caller.HasProfile, &caller.Language, &caller.TimeZone, &caller.HistoryVersion)
	switch {
	case errors.Is(err, sql.ErrNoRows):
		return Caller{}, apperror.ErrAccountDeleted
	case err != nil:
		return Caller{}, apperror.NewUnavailable("the database", err)
	case !isActive:
		return Caller{}, ErrUnauthorized
	}
	return caller, nil
}

// RevokeToken deletes a token, and with it the devices and connections that it authorized.
func (s *Service) RevokeToken(ctx context.Context, tokenID uuid.UUID) error {
	return s.DB.WithContext(ctx).Where("id = ?", tokenID).Delete(&token{}).Error
}

func (s *Service) parseToken(signedToken string) (Caller, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(signedToken, &claims,
		func(*jwt.Token) (any, error) { return s.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.Now))
	if err != nil {
		return Caller{}, err
	}
	userID, userErr := uuid.Parse(claims.Subject)
	tokenID, tokenErr := uuid.Parse(claims.ID)
	return Caller{UserID: userID, TokenID: tokenID}, errors.Join(userErr, tokenErr)
}
