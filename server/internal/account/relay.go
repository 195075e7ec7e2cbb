package account

import (
	"context"
	"crypto/rand"
	"fmt"
	"slices"
	"time"

	"golang.org/x/oauth2"
)

const grantTTL = 2 * time.Minute

// Callback is a provider's response to an authorization request.
type Callback struct {
	Code        string
	Error       string
	DisplayName string
}

// Relay runs the authorization code flow for the app, which has neither the
// HTTPS return URL nor the client secret that Apple and Google require.
type Relay struct {
	Providers           IdentityProviders
	AllowedRedirectURIs []string
	Nonces              RecordStore[PendingSignIn]
	Authorizations      RecordStore[Authorization]
	Grants              RecordStore[Grant]
}

// StartAuthorization stores the app's request and returns the provider's login URL.
func (r *Relay) StartAuthorization(ctx context.Context, name Provider, request Authorization) (string, error) {
	if err := r.CheckRedirectURI(request.RedirectURI); err != nil {
		return "", err
	}
	provider, err := r.Providers.find(name)
	if err != nil {
		return "", err
	}
	_, isNonceIssued, err := r.Nonces.Get(ctx, name, request.Nonce)
	if err != nil {
		return "", err
	}
	if !isNonceIssued || request.ClientID != provider.ClientID() {
		return "", ErrInvalidAuthorization
	}
	relayState := rand.Text()
	if err := r.Authorizations.Put(ctx, name, relayState, request, loginTTL); err != nil {
		return "", err
	}
	return provider.BuildAuthorizationURL(ctx, relayState, request.Nonce)
}

// CheckRedirectURI returns ErrRedirectNotAllowed unless uri is in the allowlist.
func (r *Relay) CheckRedirectURI(uri string) error {
	if !slices.Contains(r.AllowedRedirectURIs, uri) {
		return ErrRedirectNotAllowed
	}
	return nil
}

// TakeAuthorization consumes the state of a callback and returns the app's request.
func (r *Relay) TakeAuthorization(ctx context.Context, name Provider, relayState string) (Authorization, error) {
	request, found, err := r.Authorizations.Take(ctx, name, relayState)
	if err != nil {
		return Authorization{}, err
	}
	if !found {
		return Authorization{}, ErrAuthorizationExpired
	}
	return request, nil
}

// IssueCode obtains the provider's tokens and returns a code that redeems them.
func (r *Relay) IssueCode(ctx context.Context, name Provider, request Authorization, callback Callback) (string, error) {
	if err := callback.checkSuccess(); err != nil {
		return "", err
	}
	tokens, err := r.fetchTokens(ctx, name, callback.Code, request.Nonce)
	if err != nil {
		return "", err
	}
	if callback.DisplayName != "" {
		pending := PendingSignIn{DisplayName: callback.DisplayName}
		if err := r.Nonces.Update(ctx, name, request.Nonce, pending); err != nil {
			return "", err
		}
	}
	code := rand.Text()
	grant := Grant{RedirectURI: request.RedirectURI, CodeChallenge: request.CodeChallenge, Tokens: tokens}
	if err := r.Grants.Put(ctx, name, code, grant, grantTTL); err != nil {
		return "", err
	}
	return code, nil
}

// RedeemCode consumes code and returns its tokens if the PKCE verifier matches.
func (r *Relay) RedeemCode(ctx context.Context, name Provider, code, redirectURI, codeVerifier string) (ProviderTokens, error) {
	grant, found, err := r.Grants.Take(ctx, name, code)
	if err != nil {
		return ProviderTokens{}, err
	}
	if !found || grant.RedirectURI != redirectURI || grant.CodeChallenge != oauth2.S256ChallengeFromVerifier(codeVerifier) {
		return ProviderTokens{}, ErrInvalidGrant
	}
	return grant.Tokens, nil
}

// RevokeRefreshToken ends the app's authorization at the provider.
func (r *Relay) RevokeRefreshToken(ctx context.Context, name Provider, refreshToken string) error {
	provider, err := r.Providers.find(name)
	if err != nil {
		return err
	}
	return provider.RevokeRefreshToken(ctx, refreshToken)
}

func (r *Relay) fetchTokens(ctx context.Context, name Provider, providerCode, expectedNonce string) (ProviderTokens, error) {
	provider, err := r.Providers.find(name)
	if err != nil {
		return ProviderTokens{}, err
	}
	tokens, err := provider.ExchangeCode(ctx, providerCode)
	if err != nil {
		return ProviderTokens{}, err
	}
	_, nonce, err := provider.VerifyIDToken(ctx, tokens.IDToken)
	if err != nil {
		return ProviderTokens{}, err
	}
	// A different nonce means that providerCode was injected from another login.
	if nonce != expectedNonce {
		return ProviderTokens{}, ErrInvalidIDToken
	}
	return tokens, nil
}

func (c Callback) checkSuccess() error {
	switch {
	case c.Error == "access_denied", c.Error == "user_cancelled_authorize": // Google, Apple
		return ErrAccessDenied
	case c.Error != "", c.Code == "":
		return fmt.Errorf("%w: callback failed with error=%q", ErrProviderUnavailable, c.Error)
	default:
		return nil
	}
}
