package account

import (
	"context"
	"time"
)

// RecordStore holds the short-lived state of provider sign-ins. A record is
// visible only under the provider that it was stored for.
type RecordStore[T any] interface {
	Put(ctx context.Context, provider Provider, id string, record T, ttl time.Duration) error
	// Update overwrites an existing record and keeps its expiry. It does nothing
	// if there is no such record.
	Update(ctx context.Context, provider Provider, id string, record T) error
	Get(ctx context.Context, provider Provider, id string) (record T, found bool, err error)
	// Take atomically reads and deletes a record.
	Take(ctx context.Context, provider Provider, id string) (record T, found bool, err error)
}

// PendingSignIn is stored under a nonce until an ID token presents that nonce.
type PendingSignIn struct {
	// DisplayName is the name that Apple sends outside the ID token.
	DisplayName string
}

// Authorization is the app's OAuth request, stored while the user logs in.
type Authorization struct {
	ClientID      string
	RedirectURI   string
	State         string
	Nonce         string
	CodeChallenge string
}

// Grant is stored under an authorization code until the app redeems it.
type Grant struct {
	RedirectURI   string
	CodeChallenge string
	Tokens        ProviderTokens
}
