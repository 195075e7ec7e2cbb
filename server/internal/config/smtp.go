package config

import (
	"errors"
	"fmt"
	"net/mail"
	"slices"
)

// TLSMode selects how the SMTP connection is encrypted.
type TLSMode string

// The values of SMTP_TLS.
const (
	TLSModeStartTLS TLSMode = "starttls"
	TLSModeImplicit TLSMode = "implicit"
	TLSModeNone     TLSMode = "none"
)

// SMTP holds the settings of the mail server.
type SMTP struct {
	Host     string  `env:"SMTP_HOST,notEmpty"`
	Port     int     `env:"SMTP_PORT"          envDefault:"587"`
	TLS      TLSMode `env:"SMTP_TLS"           envDefault:"starttls"`
	Username string  `env:"SMTP_USERNAME"`
	Password string  `env:"SMTP_PASSWORD"`
	From     string  `env:"SMTP_FROM,notEmpty"`
}

func (c SMTP) validate() error {
	if modes := []TLSMode{TLSModeStartTLS, TLSModeImplicit, TLSModeNone}; !slices.Contains(modes, c.TLS) {
		return fmt.Errorf("SMTP_TLS must be one of %v, got %q", modes, c.TLS)
	}
	if _, err := mail.ParseAddress(c.From); err != nil {
		return fmt.Errorf("SMTP_FROM must be an email address: %w", err)
	}
	if (c.Username == "") != (c.Password == "") {
		return errors.New("SMTP_USERNAME and SMTP_PASSWORD must be set together")
	}
	return nil
}
