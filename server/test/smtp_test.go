// The fallback roots then replace the system's, on every platform.
//go:debug x509usefallbackroots=1

package test

import (
	"crypto/tls"
	"crypto/x509"
	"net"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"salkim/server/api"
	"salkim/server/dev/fake"
	"salkim/server/internal/config"
	"salkim/server/internal/mail"
)

const (
	relayPassword = "relay password"
	mailRecipient = "ada@example.com"
)

// loadTrustedTLS returns httptest's certificate for 127.0.0.1, and makes it the only root of this process.
var loadTrustedTLS = sync.OnceValue(func() *tls.Config {
	server := httptest.NewTLSServer(nil)
	defer server.Close()
	roots := x509.NewCertPool()
	roots.AddCert(server.Certificate())
	x509.SetFallbackRoots(roots)
	return &tls.Config{Certificates: server.TLS.Certificates}
})

// sendThroughRelay mails a code to a new relay that demands relayPassword, and returns what the relay received.
func sendThroughRelay(t *testing.T, relay fake.InboxOptions, security, password string) ([]fake.Message, error) {
	relay.Address, relay.Password = net.JoinHostPort("127.0.0.1", "0"), relayPassword
	inbox, err := fake.StartInbox(relay)
	require.NoError(t, err)
	defer inbox.Close()
	sender, err := mail.NewSender(config.SMTP{
		Host: "127.0.0.1", Port: inbox.Address.Port, Security: security, Username: "salkim", Password: password, From: "no-reply@example.com",
	})
	require.NoError(t, err)
	err = sender.SendCode(t.Context(), mailRecipient, "123456", api.LanguageEn)
	return inbox.ListMessages(mailRecipient), err
}

func TestMailIsSentOverTLSWithAuthentication(t *testing.T) {
	t.Parallel()
	for _, security := range []string{"starttls", "tls"} {
		messages, err := sendThroughRelay(t, fake.InboxOptions{TLS: loadTrustedTLS(), IsTLSImplicit: security == "tls"}, security, relayPassword)

		require.NoError(t, err, security)
		assert.Len(t, messages, 1, security)
	}
}

func TestRefusedPasswordIsReportedWithoutItsValue(t *testing.T) {
	t.Parallel()
	_, err := sendThroughRelay(t, fake.InboxOptions{TLS: loadTrustedTLS()}, "starttls", "wrong password")

	require.ErrorContains(t, err, "535")
	assert.NotContains(t, err.Error(), "wrong password")
}

func TestRelayWithoutSTARTTLSReceivesNoMail(t *testing.T) {
	t.Parallel()
	messages, err := sendThroughRelay(t, fake.InboxOptions{}, "starttls", relayPassword)

	require.ErrorContains(t, err, "STARTTLS")
	assert.Empty(t, messages)
}
