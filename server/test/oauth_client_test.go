package integration

import (
	"html"
	"net/http"
	"net/http/httptest"
	"net/url"
	"regexp"
	"sync/atomic"
	"testing"

	"github.com/golang-jwt/jwt/v5"

	"jumpwake/server/dev/localoidc"
	"jumpwake/server/internal/account"
	"jumpwake/server/internal/api"
	"jumpwake/server/test/testenv"
)

const (
	appRedirectURI = "com.jumpwake.alarm:/oauth/callback"
	appState       = "app-state"
	// The example of RFC 7636, appendix B.
	codeVerifier  = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
	codeChallenge = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"
)

var (
	userLogin   = url.Values{"email": {userAddress}, "name": {userName}}
	cancelLogin = url.Values{"cancel": {"true"}}

	hiddenInputPattern = regexp.MustCompile(`name="(\w+)" value="([^"]*)"`)
)

type testIssuer struct {
	*localoidc.Issuer

	isDown           atomic.Bool
	isClientRejected atomic.Bool
}

func startIssuer(t *testing.T, provider account.Provider, serverURL string) *testIssuer {
	t.Helper()
	issuer := &testIssuer{}
	httpServer := httptest.NewServer(issuer)
	t.Cleanup(httpServer.Close)
	issuer.Issuer = localoidc.NewIssuer(provider, httpServer.URL, serverURL)
	return issuer
}

func (i *testIssuer) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	if i.isDown.Load() {
		w.WriteHeader(http.StatusServiceUnavailable)
		return
	}
	if i.isClientRejected.Load() {
		http.Error(w, `{"error":"invalid_client"}`, http.StatusBadRequest)
		return
	}
	i.Issuer.ServeHTTP(w, r)
}

// oauthClient sends the requests of the app, AppAuth and the browser for one provider.
type oauthClient struct {
	t        *testing.T
	server   *testServer
	issuer   *testIssuer
	provider account.Provider
	basePath string
}

func (s *testServer) newOAuthClient(provider account.Provider) *oauthClient {
	return &oauthClient{t: s.t, server: s, issuer: s.issuers[provider], provider: provider, basePath: "/auth/" + string(provider)}
}

func (c *oauthClient) requestNonce() testenv.Response {
	c.t.Helper()
	return c.server.callRoute(http.MethodPost, c.basePath+"/nonce", nil, "")
}

func (c *oauthClient) buildAuthorizationQuery() url.Values {
	c.t.Helper()
	return buildAppAuthQuery(decodeSuccess[api.NonceResponse](c.t, c.requestNonce()))
}

func buildAppAuthQuery(nonce api.NonceResponse) url.Values {
	return url.Values{
		"response_type":         {"code"},
		"scope":                 {"openid"},
		"client_id":             {nonce.ClientID},
		"redirect_uri":          {appRedirectURI},
		"state":                 {appState},
		"nonce":                 {nonce.Nonce},
		"code_challenge":        {codeChallenge},
		"code_challenge_method": {"S256"},
	}
}

func (c *oauthClient) sendAuthorization(query url.Values) testenv.Response {
	c.t.Helper()
	return c.server.callRoute(http.MethodGet, c.basePath+"/authorize?"+query.Encode(), nil, "")
}

// submitLogin starts an authorization, submits the provider's login form and
// returns the parameters of the provider's callback.
func (c *oauthClient) submitLogin(form url.Values) url.Values {
	c.t.Helper()
	loginURL := c.sendAuthorization(c.buildAuthorizationQuery()).Header.Get("Location")
	response := testenv.SendRequest(c.t, testenv.NewRequest(c.t, http.MethodPost, loginURL, formHeader, form.Encode()))
	if c.provider == google {
		return must(url.Parse(response.Header.Get("Location"))).Query()
	}
	parameters := url.Values{}
	for _, input := range hiddenInputPattern.FindAllStringSubmatch(response.Body, -1) {
		parameters.Set(input[1], html.UnescapeString(input[2]))
	}
	return parameters
}

func (c *oauthClient) sendCallback(parameters url.Values) testenv.Response {
	c.t.Helper()
	if c.provider == google {
		return c.server.callRoute(http.MethodGet, c.basePath+"/callback?"+parameters.Encode(), nil, "")
	}
	return c.server.postForm(c.basePath+"/callback", parameters)
}

// buildTokenForm completes the callback and returns the token request for its code.
func (c *oauthClient) buildTokenForm(callback url.Values) url.Values {
	c.t.Helper()
	return url.Values{
		"grant_type":    {"authorization_code"},
		"client_id":     {c.issuer.NewClient().ClientID()},
		"code":          {parseAppRedirect(c.t, c.sendCallback(callback)).Get("code")},
		"redirect_uri":  {appRedirectURI},
		"code_verifier": {codeVerifier},
	}
}

func (c *oauthClient) requestTokens(form url.Values) testenv.Response {
	c.t.Helper()
	return c.server.postForm(c.basePath+"/token", form)
}

func (c *oauthClient) obtainTokens(login url.Values) api.TokenResponse {
	c.t.Helper()
	return decodeSuccess[api.TokenResponse](c.t, c.requestTokens(c.buildTokenForm(c.submitLogin(login))))
}

func (c *oauthClient) submitIDToken(idToken string) testenv.Response {
	c.t.Helper()
	return c.server.postJSON(c.basePath, api.IDTokenRequest{IDToken: idToken})
}

func (c *oauthClient) signIn(login url.Values) api.SignInResponse {
	c.t.Helper()
	return decodeSuccess[api.SignInResponse](c.t, c.submitIDToken(c.obtainTokens(login).IDToken))
}

func (c *oauthClient) revokeToken(refreshToken string) testenv.Response {
	c.t.Helper()
	return c.server.postForm(c.basePath+"/revoke", url.Values{"token": {refreshToken}})
}

// buildClaims returns valid ID token claims with a new nonce.
func (c *oauthClient) buildClaims() jwt.MapClaims {
	c.t.Helper()
	return c.issuer.BuildClaims(userAddress, userName, decodeSuccess[api.NonceResponse](c.t, c.requestNonce()).Nonce)
}

func signClaims(claims jwt.MapClaims) string {
	return localoidc.SignIDToken(jwt.SigningMethodRS256, claims)
}
