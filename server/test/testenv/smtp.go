package testenv

import (
	"io"
	"net/netip"
	"regexp"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"jumpwake/server/internal/config"
)

var subjectPattern = regexp.MustCompile(`Subject: (\d{6}) `)

// Mail is a message that SMTPServer accepted.
type Mail struct {
	Recipient string
	// Content holds the headers and the encoded body.
	Content string
}

// SMTPServer is a local SMTP listener.
type SMTPServer struct {
	Config config.SMTP
	// RejectionCode, unless zero, is the reply to every recipient.
	RejectionCode atomic.Int32

	inbox chan Mail
}

// StartSMTPServer listens until the test ends.
func StartSMTPServer(t *testing.T) *SMTPServer {
	t.Helper()
	listener := ListenOnLoopback(t)
	address := netip.MustParseAddrPort(listener.Addr().String())
	server := &SMTPServer{
		Config: config.SMTP{
			Host: address.Addr().String(),
			Port: int(address.Port()),
			TLS:  config.TLSModeNone,
			From: "Jump Wake <sign-in@example.com>",
		},
		inbox: make(chan Mail, 100),
	}
	backend := smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &smtpSession{server: server}, nil })
	go func() { _ = smtp.NewServer(backend).Serve(listener) }()
	return server
}

// CountUnread returns the number of accepted messages that no test has received.
func (s *SMTPServer) CountUnread() int {
	return len(s.inbox)
}

// ReceiveMail waits for the next message.
func (s *SMTPServer) ReceiveMail(t *testing.T) Mail {
	t.Helper()
	WaitUntil(t, "a mail arrives", func() bool { return s.CountUnread() > 0 })
	return <-s.inbox
}

// ReceiveCode waits for the next message and returns the code in its subject.
func (s *SMTPServer) ReceiveCode(t *testing.T) string {
	t.Helper()
	match := subjectPattern.FindStringSubmatch(s.ReceiveMail(t).Content)
	require.NotNil(t, match, "subject does not start with a 6-digit code")
	return match[1]
}

type smtpSession struct {
	server    *SMTPServer
	recipient string
}

func (*smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (*smtpSession) Reset()                               {}
func (*smtpSession) Logout() error                        { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if code := s.server.RejectionCode.Load(); code != 0 {
		return &smtp.SMTPError{Code: int(code), Message: "cannot deliver to " + recipient}
	}
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	s.server.inbox <- Mail{Recipient: s.recipient, Content: string(content)}
	return nil
}
