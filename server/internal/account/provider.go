package account

import (
	"context"
	"fmt"
)

// ProviderTokens is the result of a provider's code exchange.
type ProviderTokens struct {
	IDToken      string
	RefreshToken string
}

// IdentityProvider is an OpenID Connect provider. A method that cannot reach
// the provider returns ErrProviderUnavailable.
type IdentityProvider interface {
	ClientID() string
	CheckAvailability(ctx context.Context) error
	BuildAuthorizationURL(ctx context.Context, state, nonce string) (string, error)
	ExchangeCode(ctx context.Context, code string) (ProviderTokens, error)
	// VerifyIDToken checks signature, issuer, audience and expiry, or returns
	// ErrInvalidIDToken. The caller checks the nonce.
	VerifyIDToken(ctx context.Context, idToken string) (identity Identity, nonce string, err error)
	RevokeRefreshToken(ctx context.Context, refreshToken string) error
}

// IdentityProviders holds the configured providers.
type IdentityProviders map[Provider]IdentityProvider

func (p IdentityProviders) find(name Provider) (IdentityProvider, error) {
	provider, found := p[name]
	if !found {
		return nil, fmt.Errorf("%w: %s", ErrProviderNotConfigured, name)
	}
	return provider, nil
}
