package account

import (
	"errors"
	"fmt"
	"time"
)

// Failures that a client can act on. Their text is safe to send to the client;
// the detail that wraps them is not.
var (
	ErrInvalidEmail          = errors.New("email is not a valid address")
	ErrInvalidCode           = errors.New("code is wrong, expired or already used")
	ErrTooManyAttempts       = errors.New("code is locked after too many wrong attempts")
	ErrInvalidIDToken        = errors.New("ID token or its nonce failed verification")
	ErrRedirectNotAllowed    = errors.New("redirect_uri is not in the allowlist")
	ErrInvalidAuthorization  = errors.New("client_id or nonce is unknown")
	ErrAuthorizationExpired  = errors.New("state is unknown, expired or already used")
	ErrAccessDenied          = errors.New("user cancelled the authorization")
	ErrInvalidGrant          = errors.New("code, code_verifier or redirect_uri is invalid")
	ErrUnauthorized          = errors.New("session token is missing, invalid or expired")
	ErrRateLimited           = errors.New("rate limit exceeded")
	ErrProviderNotConfigured = errors.New("identity provider is not configured")
	ErrProviderUnavailable   = errors.New("identity provider is unavailable")
	ErrStorageUnavailable    = errors.New("storage is unavailable")
)

// ErrRecipientRejected reports that the mail server permanently refused an address.
var ErrRecipientRejected = errors.New("mail server rejected the recipient")

// RateLimitError is ErrRateLimited with the delay until the next allowed request.
type RateLimitError struct {
	RetryAfter time.Duration
}

func (e *RateLimitError) Error() string {
	return fmt.Sprintf("%v: retry after %v", ErrRateLimited, e.RetryAfter)
}

func (e *RateLimitError) Unwrap() error {
	return ErrRateLimited
}
