package oidc

import (
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/oauth2"

	"jumpwake/server/internal/account"
	"jumpwake/server/internal/config"
)

// AppleIssuer is the issuer of Sign in with Apple.
const AppleIssuer = "https://appleid.apple.com"

const appleClientSecretTTL = 5 * time.Minute

// NewApple returns the Apple client of the server at publicURL.
func NewApple(issuer, publicURL string, cfg config.Apple) *Provider {
	return &Provider{
		name:            account.ProviderApple,
		issuer:          issuer,
		publicURL:       publicURL,
		clientID:        cfg.ClientID,
		getClientSecret: func() (string, error) { return signAppleClientSecret(issuer, cfg) },
		scopes:          []string{"name", "email"},
		// Apple requires form_post whenever a scope is requested.
		loginOption: oauth2.SetAuthURLParam("response_mode", "form_post"),
	}
}

func signAppleClientSecret(issuer string, cfg config.Apple) (string, error) {
	now := time.Now()
	// RegisteredClaims would encode aud as an array; Apple documents a string.
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": cfg.TeamID,
		"sub": cfg.ClientID,
		"aud": issuer,
		"iat": now.Unix(),
		"exp": now.Add(appleClientSecretTTL).Unix(),
	})
	token.Header["kid"] = cfg.KeyID
	clientSecret, err := token.SignedString(cfg.PrivateKey.Key)
	if err != nil {
		return "", fmt.Errorf("sign Apple client secret: %w", err)
	}
	return clientSecret, nil
}
