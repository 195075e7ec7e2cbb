package account

import (
	"cmp"
	"context"
	"crypto/rand"
	"time"
)

// loginTTL allows for a password reset or a second factor at the provider.
const loginTTL = 30 * time.Minute

// ProviderSignIn signs users in with an Apple or Google ID token.
type ProviderSignIn struct {
	Accounts  *Service
	Providers IdentityProviders
	Nonces    RecordStore[PendingSignIn]
}

// CreateNonce issues the single-use nonce that an ID token must contain.
func (s *ProviderSignIn) CreateNonce(ctx context.Context, name Provider) (nonce, clientID string, err error) {
	provider, err := s.Providers.find(name)
	if err != nil {
		return "", "", err
	}
	if err := provider.CheckAvailability(ctx); err != nil {
		return "", "", err
	}
	nonce = rand.Text()
	if err := s.Nonces.Put(ctx, name, nonce, PendingSignIn{}, loginTTL); err != nil {
		return "", "", err
	}
	return nonce, provider.ClientID(), nil
}

// VerifyIDToken exchanges an ID token for a session and consumes its nonce.
func (s *ProviderSignIn) VerifyIDToken(ctx context.Context, name Provider, idToken string) (Session, error) {
	provider, err := s.Providers.find(name)
	if err != nil {
		return Session{}, err
	}
	identity, nonce, err := provider.VerifyIDToken(ctx, idToken)
	if err != nil {
		return Session{}, err
	}
	pending, found, err := s.Nonces.Get(ctx, name, nonce)
	if err != nil {
		return Session{}, err
	}
	if !found {
		return Session{}, ErrInvalidIDToken
	}

	identity.DisplayName = cmp.Or(identity.DisplayName, pending.DisplayName)
	session, err := s.Accounts.createSession(ctx, identity)
	if err != nil {
		return Session{}, err
	}

	// Consumed last, so that the nonce and Apple's name survive a database failure.
	_, found, err = s.Nonces.Take(ctx, name, nonce)
	if err != nil {
		return Session{}, err
	}
	if !found {
		return Session{}, ErrInvalidIDToken
	}
	return session, nil
}
