// Package oidc is the OpenID Connect client for Apple and Google.
package oidc

import (
	"context"
	"fmt"
	"net/http"
	"strings"
	"sync/atomic"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"golang.org/x/oauth2"

	"jumpwake/server/internal/account"
)

// The timeout bounds key set downloads, which go-oidc runs outside the request context.
var httpClient = &http.Client{Timeout: 30 * time.Second}

// Provider implements account.IdentityProvider. It first contacts the issuer
// when it is used, so an outage there never stops the server from starting.
type Provider struct {
	name            account.Provider
	issuer          string
	publicURL       string
	clientID        string
	getClientSecret func() (string, error)
	scopes          []string
	loginOption     oauth2.AuthCodeOption

	metadata atomic.Pointer[oidc.Provider]
}

// ClientID returns the audience of the provider's ID tokens.
func (p *Provider) ClientID() string {
	return p.clientID
}

// CheckAvailability fails until the issuer's discovery document has been loaded.
func (p *Provider) CheckAvailability(ctx context.Context) error {
	_, err := p.loadMetadata(ctx)
	return err
}

// BuildAuthorizationURL returns the URL of the provider's login page.
func (p *Provider) BuildAuthorizationURL(ctx context.Context, state, nonce string) (string, error) {
	client, err := p.buildOAuthConfig(ctx)
	if err != nil {
		return "", err
	}
	loginURL := client.AuthCodeURL(state, oidc.Nonce(nonce), p.loginOption)
	// Apple requires the spaces between scopes as %20, and url.Values writes "+".
	return strings.ReplaceAll(loginURL, "+", "%20"), nil
}

func (p *Provider) buildOAuthConfig(ctx context.Context) (*oauth2.Config, error) {
	metadata, err := p.loadMetadata(ctx)
	if err != nil {
		return nil, err
	}
	clientSecret, err := p.getClientSecret()
	if err != nil {
		return nil, err
	}
	endpoint := metadata.Endpoint()
	endpoint.AuthStyle = oauth2.AuthStyleInParams
	return &oauth2.Config{
		ClientID:     p.clientID,
		ClientSecret: clientSecret,
		Endpoint:     endpoint,
		RedirectURL:  fmt.Sprintf("%s/auth/%s/callback", strings.TrimSuffix(p.publicURL, "/"), p.name),
		Scopes:       p.scopes,
	}, nil
}

// Concurrent first calls each fetch the document. With a lock they would queue
// behind each other's timeouts during an outage.
func (p *Provider) loadMetadata(ctx context.Context) (*oidc.Provider, error) {
	if metadata := p.metadata.Load(); metadata != nil {
		return metadata, nil
	}
	metadata, err := oidc.NewProvider(oidc.ClientContext(ctx, httpClient), p.issuer)
	if err != nil {
		return nil, p.wrapUnavailable("load discovery document", err)
	}
	p.metadata.CompareAndSwap(nil, metadata)
	return p.metadata.Load(), nil
}

func (p *Provider) wrapUnavailable(operation string, err error) error {
	return fmt.Errorf("%w: %s: %s: %w", account.ErrProviderUnavailable, p.name, operation, err)
}
