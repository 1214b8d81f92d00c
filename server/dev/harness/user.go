package harness

import (
	"crypto/rand"
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"salkim/server/api"
	"salkim/server/dev/fake"
)

// waitTimeout bounds every wait. It is generous, because it only delays a test that fails.
const waitTimeout = 20 * time.Second

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// WaitUntil stops the test unless condition becomes true.
func WaitUntil(t testing.TB, description string, condition func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !condition(); time.Sleep(10 * time.Millisecond) {
		require.True(t, time.Now().Before(deadline), "timed out waiting until %s", description)
	}
}

// NewUsername returns a valid username that no other test uses.
func NewUsername() string {
	return "u_" + strings.ToLower(rand.Text()[:16])
}

// NewEmail returns an address that no other test uses.
func NewEmail() string {
	return NewUsername() + "@example.com"
}

// CreateUser stores an account with a profile in Europe/Istanbul and returns a client with its token. It sends no mail.
func (s *Server) CreateUser(t testing.TB) *Client {
	t.Helper()
	user := s.NewClient(t)
	user.ID, user.Username, user.Email = uuid.New(), NewUsername(), NewEmail()
	s.Exec(t, `INSERT INTO users (id, email, username, display_name, time_zone, created_at) VALUES ($1, $2, $3, $3, 'Europe/Istanbul', $4)`,
		user.ID, user.Email, user.Username, s.Clock.Now())
	return user.AddDevice()
}

// AddDevice returns a client of the same user with a token of its own.
func (c Client) AddDevice() *Client {
	c.T.Helper()
	var err error
	c.Token, err = c.Server.Auth.IssueToken(c.Server.DB, c.ID)
	require.NoError(c.T, err)
	return &c
}

// RequestCode requests a sign-in code and returns it once its mail has arrived.
func (c *Client) RequestCode(email string) string {
	c.T.Helper()
	inbox := c.Server.Stack.Inbox
	previousCount := len(inbox.ListMessages(email))
	c.Post("/auth/code", Object{"email": email}).Expect(http.StatusAccepted)
	WaitUntil(c.T, "the sign-in mail arrives", func() bool { return len(inbox.ListMessages(email)) > previousCount })
	return FindCode(inbox.ListMessages(email)[0])
}

// FindCode returns the sign-in code in a mail.
func FindCode(message fake.Message) string {
	return codePattern.FindString(message.Text)
}

// SignIn goes through the code flow and keeps the token.
func (c *Client) SignIn(email string) api.SignInResult {
	c.T.Helper()
	result := Decode[api.SignInResult](c.Post("/auth/verify", Object{"email": email, "code": c.RequestCode(email)}), http.StatusOK)
	c.Token, c.ID, c.Email = result.Token, result.UserID, email
	return result
}

// Exec runs a SQL statement on the server's database. It bypasses GORM, which reads an @ as a named parameter.
func (s *Server) Exec(t testing.TB, statement string, arguments ...any) {
	t.Helper()
	_, err := s.DB.ConnPool.ExecContext(t.Context(), statement, arguments...)
	require.NoError(t, err)
}

// CountRows returns the number of rows of a FROM clause, such as "tokens WHERE user_id = $1".
func (s *Server) CountRows(t testing.TB, fromClause string, arguments ...any) int {
	t.Helper()
	var rowCount int
	require.NoError(t, s.DB.ConnPool.QueryRowContext(t.Context(), "SELECT count(*) FROM "+fromClause, arguments...).Scan(&rowCount))
	return rowCount
}
