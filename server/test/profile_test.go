package test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"salkim/server/api"
	"salkim/server/dev/harness"
)

func signInWithoutProfile(t *testing.T) *harness.Client {
	client := shared.NewClient(t)
	client.SignIn(harness.NewEmail())
	return client
}

func TestRoutesThatShowTheProfileRequireOne(t *testing.T) {
	t.Parallel()
	client := signInWithoutProfile(t)

	client.Get("/me").ExpectError(http.StatusNotFound, api.ErrorCodeProfileRequired)
	client.Get("/leaderboard?period=day").ExpectError(http.StatusNotFound, api.ErrorCodeProfileRequired)
	postFriendRequest(client, shared.CreateUser(t)).ExpectError(http.StatusNotFound, api.ErrorCodeProfileRequired)
}

func TestSetupNeedsUsernameDisplayNameAndTimeZone(t *testing.T) {
	t.Parallel()
	client := signInWithoutProfile(t)
	for _, field := range []string{"username", "displayName", "timeZone"} {
		fields := object{"username": harness.NewUsername(), "displayName": "Ada", "timeZone": "UTC"}
		delete(fields, field)

		client.Put("/me", fields).ExpectFieldError(api.ErrorCodeInvalidField, field)
	}
}

func TestSetupNormalizesTextAndAppliesDefaults(t *testing.T) {
	t.Parallel()
	username := harness.NewUsername()

	user := updateProfile(signInWithoutProfile(t), object{
		"username": " @" + strings.ToUpper(username), "displayName": " O\u0308zge ", "timeZone": "Asia/Calcutta",
	})

	assert.Equal(t, []any{username, "Özge", 120, api.LanguageEn}, []any{user.Username, user.DisplayName, user.DailyGoalMin, user.Language})
}

func TestAbsentFieldsKeepTheirValues(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)
	expected := updateProfile(user, object{"dailyGoalMin": 960})
	expected.Language = api.LanguageTr

	assert.Equal(t, expected, updateProfile(user, object{"language": "tr"}))
	assert.Equal(t, expected, updateProfile(user, object{}))
}

func TestInvalidProfileFieldsAreNamed(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)
	for field, values := range map[string][]any{
		"displayName":  {"A", strings.Repeat("ş", 31), "A\x00B", nil},
		"dailyGoalMin": {14, 961, 120.5, "120"},
		"language":     {"de"},
		"timeZone":     {"", "Local", "localtime", "Mars/Olympus"},
	} {
		for _, value := range values {
			user.Put("/me", object{field: value}).ExpectFieldError(api.ErrorCodeInvalidField, field)
		}
	}
}

func TestUsernameWithADotlessIIsRefusedWithTheRule(t *testing.T) {
	t.Parallel()
	detail := shared.CreateUser(t).Put("/me", object{"username": "ılker"}).
		ExpectError(http.StatusUnprocessableEntity, api.ErrorCodeInvalidUsername)

	assert.Contains(t, detail.Message, "a-z, 0-9 and _")
}

func TestUsernameIsUnique(t *testing.T) {
	t.Parallel()
	owner := shared.CreateUser(t)

	shared.CreateUser(t).Put("/me", object{"username": strings.ToUpper(owner.Username)}).
		ExpectError(http.StatusConflict, api.ErrorCodeUsernameTaken)
}
