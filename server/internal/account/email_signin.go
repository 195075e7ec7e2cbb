package account

import (
	"context"
	"crypto/rand"
	"fmt"
	"math/big"
	"regexp"
	"strings"
	"time"
)

// Limits of an emailed code.
const (
	CodeTTL         = 10 * time.Minute
	ResendInterval  = time.Minute
	MaxCodeAttempts = 5
)

var (
	resendLimit       = RateLimit{Name: "resend", Count: 1, Period: ResendInterval}
	addressSendLimit  = RateLimit{Name: "address-send", Count: 5, Period: time.Hour}
	addressGuessLimit = RateLimit{Name: "address-guess", Count: 15, Period: time.Hour}

	codePattern = regexp.MustCompile(`^\d{6}$`)
)

// CodeStore holds at most one code per address.
type CodeStore interface {
	// Save replaces the code of address. The code expires after CodeTTL.
	Save(ctx context.Context, address, code string) error
	// IsCurrent compares code without counting an attempt.
	IsCurrent(ctx context.Context, address, code string) (bool, error)
	// Check atomically compares code and counts a mismatch. It returns
	// ErrInvalidCode, or ErrTooManyAttempts once MaxCodeAttempts have failed.
	Check(ctx context.Context, address, code string) error
	// Consume deletes code. Every caller but the first gets ErrInvalidCode.
	Consume(ctx context.Context, address, code string) error
}

// MailQueue schedules a call of EmailSignIn.DeliverCode.
type MailQueue interface {
	EnqueueCodeMail(ctx context.Context, address, code string) error
}

// Mailer sends a sign-in code. Its errors contain neither address nor code.
type Mailer interface {
	SendCode(ctx context.Context, address, code string) error
}

// EmailSignIn signs users in with a code sent to their address.
type EmailSignIn struct {
	Accounts *Service
	Codes    CodeStore
	Limiter  RateLimiter
	Queue    MailQueue
	Mailer   Mailer
}

// RequestCode creates a code and queues its mail. It never reads the profiles,
// so neither its result nor its duration reveals whether an address is known.
func (s *EmailSignIn) RequestCode(ctx context.Context, rawAddress string) error {
	address, err := NormalizeAddress(rawAddress)
	if err != nil {
		return err
	}
	for _, limit := range []RateLimit{resendLimit, addressSendLimit} {
		if err := s.Limiter.Allow(ctx, limit, address); err != nil {
			return err
		}
	}
	code, err := generateCode()
	if err != nil {
		return err
	}
	if err := s.Codes.Save(ctx, address, code); err != nil {
		return err
	}
	return s.Queue.EnqueueCodeMail(ctx, address, code)
}

// DeliverCode mails code, unless it expired or was replaced while it was queued.
func (s *EmailSignIn) DeliverCode(ctx context.Context, address, code string) error {
	isCurrent, err := s.Codes.IsCurrent(ctx, address, code)
	if err != nil || !isCurrent {
		return err
	}
	return s.Mailer.SendCode(ctx, address, code)
}

// VerifyCode exchanges a code for a session. Whitespace in rawCode is ignored.
func (s *EmailSignIn) VerifyCode(ctx context.Context, rawAddress, rawCode string) (Session, error) {
	address, err := NormalizeAddress(rawAddress)
	if err != nil {
		return Session{}, err
	}
	code := strings.Join(strings.Fields(rawCode), "")
	if !codePattern.MatchString(code) {
		return Session{}, ErrInvalidCode
	}
	if err := s.Limiter.Allow(ctx, addressGuessLimit, address); err != nil {
		return Session{}, err
	}
	if err := s.Codes.Check(ctx, address, code); err != nil {
		return Session{}, err
	}
	session, err := s.Accounts.createSession(ctx, Identity{Provider: ProviderEmail, Subject: address, Email: address})
	if err != nil {
		return Session{}, err
	}
	// Consumed last, so that the code survives a database failure.
	if err := s.Codes.Consume(ctx, address, code); err != nil {
		return Session{}, err
	}
	return session, nil
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}
