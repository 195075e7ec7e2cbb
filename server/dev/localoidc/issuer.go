// Package localoidc is an OpenID Connect issuer with test logins. It stands in
// for Apple or Google and reproduces their documented differences.
package localoidc

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/rsa"
	"net/http"
	"sync"

	"github.com/go-jose/go-jose/v4"
	"github.com/golang-jwt/jwt/v5"
	"github.com/labstack/echo/v4"

	"jumpwake/server/internal/account"
	"jumpwake/server/internal/config"
	"jumpwake/server/internal/oidc"
)

const signingKeyID = "local"

// Generated once per process, because RSA key generation is slow.
var (
	signingKey = must(rsa.GenerateKey(rand.Reader, 2048))

	appleCredentials = config.Apple{
		ClientID:   "com.jumpwake.alarm.local",
		TeamID:     "LOCALTEAM",
		KeyID:      "LOCALKEY",
		PrivateKey: config.ECPrivateKey{Key: must(ecdsa.GenerateKey(elliptic.P256(), rand.Reader))},
	}
	googleCredentials = config.Google{ClientID: "local-google-client", ClientSecret: rand.Text()}
)

// Issuer is the stand-in for one provider. Its routes are relative to its URL.
type Issuer struct {
	http.Handler

	provider  account.Provider
	url       string
	serverURL string

	mu            sync.Mutex
	codes         map[string]login // by authorization code
	refreshTokens map[string]login // by refresh token
}

// NewIssuer returns the issuer at issuerURL whose only client is the account server at serverURL.
func NewIssuer(provider account.Provider, issuerURL, serverURL string) *Issuer {
	router := echo.New()
	issuer := &Issuer{
		Handler:       router,
		provider:      provider,
		url:           issuerURL,
		serverURL:     serverURL,
		codes:         map[string]login{},
		refreshTokens: map[string]login{},
	}
	router.GET("/.well-known/openid-configuration", issuer.serveDiscovery)
	router.GET("/keys", serveKeys)
	router.GET("/authorize", issuer.serveLoginPage, issuer.requireValidAuthorization)
	router.POST("/authorize", issuer.submitLogin, issuer.requireValidAuthorization)
	router.POST("/token", issuer.exchangeCode, issuer.requireClientCredentials)
	router.POST("/revoke", issuer.revokeToken, issuer.requireClientCredentials)
	return issuer
}

// NewClient returns the production OIDC client, configured for this issuer.
func (i *Issuer) NewClient() *oidc.Provider {
	if i.isApple() {
		return oidc.NewApple(i.url, i.serverURL, appleCredentials)
	}
	return oidc.NewGoogle(i.url, i.serverURL, googleCredentials)
}

func (i *Issuer) isApple() bool {
	return i.provider == account.ProviderApple
}

func (i *Issuer) getClientID() string {
	if i.isApple() {
		return appleCredentials.ClientID
	}
	return googleCredentials.ClientID
}

func (i *Issuer) serveDiscovery(c echo.Context) error {
	return c.JSON(http.StatusOK, map[string]any{
		"issuer":                                i.url,
		"authorization_endpoint":                i.url + "/authorize",
		"token_endpoint":                        i.url + "/token",
		"revocation_endpoint":                   i.url + "/revoke",
		"jwks_uri":                              i.url + "/keys",
		"id_token_signing_alg_values_supported": []string{jwt.SigningMethodRS256.Alg()},
	})
}

func serveKeys(c echo.Context) error {
	key := jose.JSONWebKey{Key: signingKey.Public(), KeyID: signingKeyID, Use: "sig"}
	return c.JSON(http.StatusOK, jose.JSONWebKeySet{Keys: []jose.JSONWebKey{key}})
}

func must[T any](value T, err error) T {
	if err != nil {
		panic(err)
	}
	return value
}
