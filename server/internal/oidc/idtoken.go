package oidc

import (
	"context"
	"fmt"
	"strings"

	"github.com/coreos/go-oidc/v3/oidc"

	"jumpwake/server/internal/account"
)

// go-oidc has no error type for a failed key set download.
const keySetErrorPrefix = "failed to verify signature: fetching keys"

type profileClaims struct {
	Name  string `json:"name"`
	Email string `json:"email"`
	// Apple sends either a boolean or a string.
	EmailVerified any `json:"email_verified"`
}

// VerifyIDToken checks the signature, issuer, audience and expiry of rawToken.
func (p *Provider) VerifyIDToken(ctx context.Context, rawToken string) (identity account.Identity, nonce string, err error) {
	token, err := p.parseIDToken(ctx, rawToken)
	if err != nil {
		return account.Identity{}, "", err
	}
	var claims profileClaims
	if err := token.Claims(&claims); err != nil {
		return account.Identity{}, "", fmt.Errorf("%w: %w", account.ErrInvalidIDToken, err)
	}
	identity = account.Identity{Provider: p.name, Subject: token.Subject, DisplayName: claims.Name}
	if claims.EmailVerified == true || claims.EmailVerified == "true" {
		identity.Email = claims.Email
	}
	return identity, token.Nonce, nil
}

func (p *Provider) parseIDToken(ctx context.Context, rawToken string) (*oidc.IDToken, error) {
	metadata, err := p.loadMetadata(ctx)
	if err != nil {
		return nil, err
	}
	verifier := metadata.Verifier(&oidc.Config{ClientID: p.clientID, SupportedSigningAlgs: []string{oidc.RS256}})
	token, err := verifier.Verify(ctx, rawToken)
	switch {
	case err != nil && strings.HasPrefix(err.Error(), keySetErrorPrefix):
		return nil, p.wrapUnavailable("load key set", err)
	case err != nil:
		return nil, fmt.Errorf("%w: %w", account.ErrInvalidIDToken, err)
	case token.Subject == "":
		return nil, fmt.Errorf("%w: sub claim is empty", account.ErrInvalidIDToken)
	default:
		return token, nil
	}
}
