package fake

import (
	"crypto/tls"
	"errors"
	"io"
	"net"
	"strings"
	"sync"

	"github.com/emersion/go-message/mail"
	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
)

// Message is a received email.
type Message struct {
	Subject string `json:"subject"`
	Text    string `json:"text"`
	HTML    string `json:"html"`
}

// Inbox is an SMTP server on loopback that keeps what it receives.
type Inbox struct {
	// Address is where it listens.
	Address *net.TCPAddr

	server   *smtp.Server
	options  InboxOptions
	mutex    sync.Mutex
	messages map[string][]Message
}

// InboxOptions configures StartInbox. Only Address is required.
type InboxOptions struct {
	Address   string
	OnMessage func(recipient string, message Message)
	// TLS is offered through STARTTLS, or applies from the first byte when IsTLSImplicit is set.
	TLS           *tls.Config
	IsTLSImplicit bool
	// Password makes authentication mandatory, with any username.
	Password string
}

// StartInbox listens until Close.
func StartInbox(options InboxOptions) (*Inbox, error) {
	listener, err := net.Listen("tcp", options.Address)
	if err != nil {
		return nil, err
	}
	if options.IsTLSImplicit {
		listener = tls.NewListener(listener, options.TLS)
	}
	inbox := &Inbox{Address: listener.Addr().(*net.TCPAddr), options: options, messages: map[string][]Message{}}
	inbox.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{inbox: inbox}, nil
	}))
	inbox.server.TLSConfig = options.TLS
	go func() { _ = inbox.server.Serve(listener) }() // Serve returns when Close is called.
	return inbox, nil
}

// ListMessages returns the messages for recipient, newest first.
func (i *Inbox) ListMessages(recipient string) []Message {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	return append([]Message{}, i.messages[strings.ToLower(strings.TrimSpace(recipient))]...)
}

// Close stops the server.
func (i *Inbox) Close() error {
	return i.server.Close()
}

func (i *Inbox) addMessage(recipient string, message Message) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.messages[recipient] = append([]Message{message}, i.messages[recipient]...)
	if i.options.OnMessage != nil {
		i.options.OnMessage(recipient, message)
	}
}

// smtpSession implements smtp.AuthSession for messages with one recipient.
type smtpSession struct {
	inbox     *Inbox
	recipient string
	password  string
}

func (s *smtpSession) AuthMechanisms() []string { return []string{sasl.Plain} }
func (s *smtpSession) Reset()                   {}
func (s *smtpSession) Logout() error            { return nil }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, _, password string) error {
		if password != s.inbox.options.Password {
			return smtp.ErrAuthFailed
		}
		s.password = password
		return nil
	}), nil
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error {
	if s.password != s.inbox.options.Password {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(content io.Reader) error {
	message, err := parseMessage(content)
	if err == nil {
		s.inbox.addMessage(s.recipient, message)
	}
	return err
}

func parseMessage(content io.Reader) (message Message, err error) {
	reader, err := mail.CreateReader(content)
	if err != nil {
		return message, err
	}
	if message.Subject, err = reader.Header.Subject(); err != nil {
		return message, err
	}
	for {
		part, err := reader.NextPart()
		if errors.Is(err, io.EOF) {
			return message, nil
		}
		if err != nil {
			return message, err
		}
		body, err := io.ReadAll(part.Body)
		if err != nil {
			return message, err
		}
		if strings.HasPrefix(part.Header.Get("Content-Type"), "text/html") {
			message.HTML = string(body)
		} else {
			message.Text = string(body)
		}
	}
}
