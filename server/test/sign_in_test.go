package test

import (
	"fmt"
	"net/http"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"salkim/server/api"
	"salkim/server/dev/harness"
)

func verifyCode(client *harness.Client, email, code string) harness.Response {
	return client.Post("/auth/verify", object{"email": email, "code": code})
}

// getWrongCode returns a different six-digit code for each offset from 1.
func getWrongCode(code string, offset int) string {
	number, _ := strconv.Atoi(code)
	return fmt.Sprintf("%06d", (number+offset)%1_000_000)
}

func TestSignInIsNewUntilAProfileIsSaved(t *testing.T) {
	t.Parallel()
	client, email := shared.NewClient(t), harness.NewEmail()
	first := client.SignIn(email)
	second := client.SignIn(email)
	updateProfile(client, object{"username": harness.NewUsername(), "displayName": "Ada", "timeZone": "UTC"})
	third := client.SignIn(email)

	assert.Equal(t, []bool{true, true, false}, []bool{first.IsNew, second.IsNew, third.IsNew})
	assert.Equal(t, first.UserID, third.UserID)
}

func TestSignInAcceptsTextAsTyped(t *testing.T) {
	t.Parallel()
	client := shared.NewClient(t)
	code := client.RequestCode(" INFO@Example.com ")

	result := harness.Decode[api.SignInResult](verifyCode(client, "info@example.com", code[:3]+" "+code[3:]+"\n"), http.StatusOK)

	assert.Equal(t, 1, shared.CountRows(t, "users WHERE id = $1 AND email = 'info@example.com'", result.UserID))
}

func TestMalformedEmailIsRefused(t *testing.T) {
	t.Parallel()
	shared.NewClient(t).Post("/auth/code", object{"email": "a@example.com\r\nBcc: b@example.com"}).
		ExpectFieldError(api.ErrorCodeInvalidEmail, "email")
}

func TestWrongCodeIsRefusedAndTheRightOneStillWorks(t *testing.T) {
	t.Parallel()
	client, email := shared.NewClient(t), harness.NewEmail()
	code := client.RequestCode(email)

	for offset := range 4 {
		verifyCode(client, email, getWrongCode(code, offset+1)).ExpectError(http.StatusBadRequest, api.ErrorCodeInvalidCode)
	}
	verifyCode(client, email, code).Expect(http.StatusOK)
}

func TestCodeOfAnotherAddressIsRefused(t *testing.T) {
	t.Parallel()
	client := shared.NewClient(t)
	code := client.RequestCode(harness.NewEmail())

	verifyCode(client, harness.NewEmail(), code).ExpectError(http.StatusBadRequest, api.ErrorCodeInvalidCode)
}

func TestConcurrentGuessesGetFiveAttempts(t *testing.T) {
	t.Parallel()
	client, email := shared.NewClient(t), harness.NewEmail()
	code := client.RequestCode(email)

	statuses := runConcurrently(20, func(index int) harness.Response { return verifyCode(client, email, getWrongCode(code, index+1)) })

	assert.Equal(t, map[int]int{http.StatusBadRequest: 5, http.StatusTooManyRequests: 15}, statuses)
	verifyCode(client, email, code).ExpectError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestCodeWorksOnceUnderConcurrentUse(t *testing.T) {
	t.Parallel()
	client, email := shared.NewClient(t), harness.NewEmail()
	code := client.RequestCode(email)

	statuses := runConcurrently(8, func(int) harness.Response { return verifyCode(client, email, code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 7}, statuses)
}

func TestNewCodeReplacesThePreviousOne(t *testing.T) {
	t.Parallel()
	client, email := shared.NewClient(t), harness.NewEmail()
	previousCode := client.RequestCode(email)
	client.SignIn(email)

	verifyCode(client, email, previousCode).ExpectError(http.StatusBadRequest, api.ErrorCodeInvalidCode)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := harness.Start(t, nil)
	client := server.NewClient(t)
	firstCode, secondCode := client.RequestCode("first@example.com"), client.RequestCode("second@example.com")

	server.Clock.Advance(9 * time.Minute)
	verifyCode(client, "first@example.com", firstCode).Expect(http.StatusOK)
	server.Clock.Advance(time.Minute)
	verifyCode(client, "second@example.com", secondCode).ExpectError(http.StatusBadRequest, api.ErrorCodeInvalidCode)
}

func TestMailIsInTheRequestedLanguage(t *testing.T) {
	t.Parallel()
	for language, expectedText := range map[string]string{"en": "expires in 10 minutes", "tr": "10 dakika geçerli"} {
		email := harness.NewEmail()
		shared.NewClient(t).Post("/auth/code", object{"email": email, "language": language}).Expect(http.StatusAccepted)
		harness.WaitUntil(t, "the mail arrives", func() bool { return len(shared.Stack.Inbox.ListMessages(email)) > 0 })

		message := shared.Stack.Inbox.ListMessages(email)[0]
		assert.Regexp(t, `\d{6}`, message.Subject)
		assert.Contains(t, message.Text, expectedText)
		assert.Contains(t, message.HTML, expectedText)
	}
}

func TestLogHoldsNoEmailOrToken(t *testing.T) {
	t.Parallel()
	client := shared.NewClient(t)
	client.SignIn(harness.NewEmail())
	client.Get("/users?username=" + client.Email).Expect(http.StatusNotFound)
	harness.WaitUntil(t, "the request is logged", func() bool { return strings.Contains(shared.Logs.String(), client.ID.String()) })

	assert.NotContains(t, shared.Logs.String(), "@example.com")
	assert.NotContains(t, shared.Logs.String(), client.Token)
}
