package oidc

import (
	"golang.org/x/oauth2"

	"jumpwake/server/internal/account"
	"jumpwake/server/internal/config"
)

// GoogleIssuer is the issuer of Google accounts.
const GoogleIssuer = "https://accounts.google.com"

// NewGoogle returns the Google client of the server at publicURL.
func NewGoogle(issuer, publicURL string, cfg config.Google) *Provider {
	return &Provider{
		name:            account.ProviderGoogle,
		issuer:          issuer,
		publicURL:       publicURL,
		clientID:        cfg.ClientID,
		getClientSecret: func() (string, error) { return cfg.ClientSecret, nil },
		scopes:          []string{"openid", "email", "profile"},
		// Without the account chooser, a user could not switch accounts after signing out.
		loginOption: oauth2.SetAuthURLParam("prompt", "select_account"),
	}
}
