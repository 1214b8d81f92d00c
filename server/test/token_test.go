package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"salkim/server/api"
	"salkim/server/dev/harness"
)

func TestSignOutRevokesOnlyThatToken(t *testing.T) {
	t.Parallel()
	phone := shared.CreateUser(t)
	tablet := phone.AddDevice()

	phone.Post("/auth/signout", nil).Expect(http.StatusNoContent)

	phone.Get("/me").ExpectError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	tablet.Get("/me").Expect(http.StatusOK)
}

func TestTokenLastsOneYearAndSurvivesAnEarlierClock(t *testing.T) {
	t.Parallel()
	server := harness.Start(t, nil)
	user := server.CreateUser(t)

	for dayOffset, expectedStatus := range map[int]int{-30: http.StatusOK, 364: http.StatusOK, 366: http.StatusUnauthorized} {
		server.Clock.Set(harness.StartTime.AddDate(0, 0, dayOffset))
		user.Get("/me").Expect(expectedStatus)
	}
}

func TestTokenWithoutTheServersSignatureIsRefused(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(user.Token, &claims)
	require.NoError(t, err)

	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodHS256: []byte("another secret"),
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
	} {
		user.Token, err = jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		user.Get("/me").ExpectError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	}
}

func TestPurgeDeletesOnlyExpiredRows(t *testing.T) {
	t.Parallel()
	server := harness.Start(t, nil)
	server.NewClient(t).SignIn("expired@example.com")
	server.Clock.Advance(366 * 24 * time.Hour)
	current := server.NewClient(t)
	current.SignIn("current@example.com")

	require.NoError(t, server.Auth.PurgeExpired(t.Context()))

	assert.Equal(t, 1, server.CountRows(t, "tokens"))
	assert.Equal(t, 1, server.CountRows(t, "code_requests"))
	current.Get("/presets").Expect(http.StatusOK)
}
