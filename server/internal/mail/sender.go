// Package mail renders the sign-in email and sends it over SMTP.
package mail

import (
	"context"
	"fmt"
	"strings"

	gomail "github.com/wneessen/go-mail"

	"salkim/server/api"
	"salkim/server/internal/config"
)

// Sender sends mail through one SMTP relay.
type Sender struct {
	client *gomail.Client
	from   string
}

// NewSender configures a sender without connecting.
func NewSender(settings config.SMTP) (*Sender, error) {
	options := []gomail.Option{gomail.WithPort(settings.Port)}
	switch settings.Security {
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username),
			gomail.WithPassword(settings.Password))
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client: %w", err)
	}
	return &Sender{client: client, from: settings.From}, nil
}

// SendCode mails a sign-in code. Its error omits the recipient, so it is safe to log.
func (s *Sender) SendCode(ctx context.Context, recipient, code string, language api.Language) error {
	message, err := buildCodeMessage(s.from, recipient, code, language)
	if err == nil {
		err = s.client.DialAndSendWithContext(ctx, message)
	}
	if err != nil {
		return fmt.Errorf("send sign-in mail: %s", strings.ReplaceAll(err.Error(), recipient, "[recipient]"))
	}
	return nil
}
