package localoidc

import (
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"maps"
	"net/http"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/labstack/echo/v4"
)

const idTokenTTL = time.Hour

// BuildClaims returns the claims of a valid ID token.
func (i *Issuer) BuildClaims(email, name, nonce string) jwt.MapClaims {
	now := time.Now()
	claims := jwt.MapClaims{
		"iss":   i.url,
		"aud":   i.getClientID(),
		"sub":   fmt.Sprintf("%x", sha256.Sum256([]byte(email))),
		"iat":   now.Unix(),
		"exp":   now.Add(idTokenTTL).Unix(),
		"nonce": nonce,
		"email": email,
	}
	if i.isApple() {
		claims["email_verified"] = "true"
	} else {
		claims["email_verified"] = true
		claims["name"] = name
	}
	return claims
}

// SignIDToken signs claims with the published key. method must be an RSA algorithm.
func SignIDToken(method jwt.SigningMethod, claims jwt.MapClaims) string {
	token := jwt.NewWithClaims(method, claims)
	token.Header["kid"] = signingKeyID
	return must(token.SignedString(signingKey))
}

// IsAuthorized reports whether email has a refresh token that is not revoked.
func (i *Issuer) IsAuthorized(email string) bool {
	i.mu.Lock()
	defer i.mu.Unlock()
	for _, user := range i.refreshTokens {
		if user.Email == email {
			return true
		}
	}
	return false
}

func (i *Issuer) requireClientCredentials(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		if c.FormValue("client_id") != i.getClientID() || !i.isValidClientSecret(c.FormValue("client_secret")) {
			return c.JSON(http.StatusBadRequest, map[string]string{"error": "invalid_client"})
		}
		return next(c)
	}
}

func (i *Issuer) isValidClientSecret(clientSecret string) bool {
	if !i.isApple() {
		return clientSecret == googleCredentials.ClientSecret
	}
	token, err := jwt.Parse(clientSecret,
		func(*jwt.Token) (any, error) { return appleCredentials.PrivateKey.Key.Public(), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodES256.Alg()}),
		jwt.WithIssuer(appleCredentials.TeamID),
		jwt.WithSubject(appleCredentials.ClientID),
		jwt.WithAudience(i.url),
		jwt.WithExpirationRequired(),
	)
	return err == nil && token.Header["kid"] == appleCredentials.KeyID
}

func (i *Issuer) exchangeCode(c echo.Context) error {
	i.mu.Lock()
	defer i.mu.Unlock()

	code := c.FormValue("code")
	user, found := i.codes[code]
	delete(i.codes, code)
	if !found || c.FormValue("redirect_uri") != i.getCallbackURL() {
		return c.JSON(http.StatusBadRequest, map[string]string{"error": "invalid_grant", "error_description": "rejected code " + code})
	}
	response := map[string]string{
		"token_type":   "Bearer",
		"access_token": rand.Text(),
		"id_token":     SignIDToken(jwt.SigningMethodRS256, i.BuildClaims(user.Email, user.Name, user.nonce)),
	}
	if i.isApple() {
		refreshToken := rand.Text()
		i.refreshTokens[refreshToken] = user
		response["refresh_token"] = refreshToken
	}
	return c.JSON(http.StatusOK, response)
}

// revokeToken ends the user's whole authorization, as Apple does.
func (i *Issuer) revokeToken(c echo.Context) error {
	i.mu.Lock()
	defer i.mu.Unlock()

	if revoked, found := i.refreshTokens[c.FormValue("token")]; found {
		maps.DeleteFunc(i.refreshTokens, func(_ string, user login) bool { return user.Email == revoked.Email })
	}
	return c.NoContent(http.StatusOK)
}
