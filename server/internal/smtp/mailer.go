// Package smtp sends sign-in codes through an SMTP server.
package smtp

import (
	"context"
	"embed"
	"errors"
	"fmt"
	htmltemplate "html/template"
	texttemplate "text/template"

	"github.com/wneessen/go-mail"

	"jumpwake/server/internal/account"
	"jumpwake/server/internal/config"
)

const minPermanentReplyCode = 500

var (
	//go:embed code.txt code.gohtml
	templateFiles embed.FS

	textTemplate = texttemplate.Must(texttemplate.ParseFS(templateFiles, "code.txt"))
	htmlTemplate = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "code.gohtml"))
)

// Mailer implements account.Mailer.
type Mailer struct {
	client *mail.Client
	from   string
}

// NewMailer returns a Mailer that opens one connection per message.
func NewMailer(cfg config.SMTP) (*Mailer, error) {
	options := []mail.Option{mail.WithPort(cfg.Port)}
	switch cfg.TLS {
	case config.TLSModeStartTLS:
		options = append(options, mail.WithTLSPolicy(mail.TLSMandatory))
	case config.TLSModeImplicit:
		options = append(options, mail.WithSSL())
	case config.TLSModeNone:
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
	}
	if cfg.Username != "" {
		options = append(options,
			mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover), mail.WithUsername(cfg.Username), mail.WithPassword(cfg.Password))
	}
	client, err := mail.NewClient(cfg.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP: %w", err)
	}
	return &Mailer{client: client, from: cfg.From}, nil
}

// SendCode mails code to address.
func (m *Mailer) SendCode(ctx context.Context, address, code string) error {
	message, err := m.buildMessage(code)
	if err != nil {
		return fmt.Errorf("build mail: %w", err)
	}
	if err := message.To(address); err != nil {
		return account.ErrRecipientRejected
	}
	// An error after delivery, such as a failed QUIT, must not cause a second mail.
	if err := m.client.DialAndSendWithContext(ctx, message); err != nil && !message.IsDelivered() {
		return fmt.Errorf("send mail: %w", redactError(err))
	}
	return nil
}

func (m *Mailer) buildMessage(code string) (*mail.Msg, error) {
	data := map[string]any{"Code": code, "ExpiryMinutes": account.CodeTTL.Minutes()}
	message := mail.NewMsg(mail.WithNoDefaultUserAgent())
	message.Subject(code + " is your Jump Wake sign-in code")
	err := errors.Join(
		message.From(m.from),
		message.SetBodyTextTemplate(textTemplate, data),
		message.AddAlternativeHTMLTemplate(htmlTemplate, data),
	)
	return message, err
}

// redactError reduces a SendError to its step and reply code, because its text
// quotes the recipient. Connection errors occur before the recipient is sent.
func redactError(err error) error {
	sendErr, isSendError := errors.AsType[*mail.SendError](err)
	if !isSendError {
		return err
	}
	if sendErr.Reason == mail.ErrSMTPRcptTo && sendErr.ErrorCode() >= minPermanentReplyCode {
		return fmt.Errorf("%w: reply code %d", account.ErrRecipientRejected, sendErr.ErrorCode())
	}
	return fmt.Errorf("%s: reply code %d", sendErr.Reason, sendErr.ErrorCode())
}
