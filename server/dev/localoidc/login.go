package localoidc

import (
	"bytes"
	"crypto/rand"
	"embed"
	"encoding/json"
	"html/template"
	"net/http"
	"net/url"
	"strings"

	"github.com/labstack/echo/v4"
)

var (
	//go:embed *.gohtml
	templateFiles embed.FS
	templates     = template.Must(template.ParseFS(templateFiles, "*.gohtml"))

	testLogins = []login{
		{Name: "Test Sleeper", Email: "sleeper@example.com"},
		{Name: "Test Jumper", Email: "jumper@example.com"},
	}
)

type login struct {
	Name  string
	Email string
	nonce string
}

func (i *Issuer) getCallbackURL() string {
	return i.serverURL + "/auth/" + string(i.provider) + "/callback"
}

func (i *Issuer) requireValidAuthorization(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		if c.QueryParam("client_id") != i.getClientID() || c.QueryParam("redirect_uri") != i.getCallbackURL() {
			return echo.NewHTTPError(http.StatusBadRequest, "client_id or redirect_uri is not registered")
		}
		if i.isApple() && c.QueryParam("response_mode") != "form_post" {
			return echo.NewHTTPError(http.StatusBadRequest, "response_mode must be form_post")
		}
		return next(c)
	}
}

func (i *Issuer) serveLoginPage(c echo.Context) error {
	providerName := "Google"
	if i.isApple() {
		providerName = "Apple"
	}
	return renderPage(c, "login.gohtml", map[string]any{"ProviderName": providerName, "Logins": testLogins})
}

func (i *Issuer) submitLogin(c echo.Context) error {
	user := login{Name: c.FormValue("name"), Email: c.FormValue("email"), nonce: c.QueryParam("nonce")}
	isCancelled := c.FormValue("cancel") != ""

	response := url.Values{"state": {c.QueryParam("state")}}
	switch {
	case isCancelled && i.isApple():
		response.Set("error", "user_cancelled_authorize")
	case isCancelled:
		response.Set("error", "access_denied")
	default:
		response.Set("code", i.createCode(user))
		if i.isApple() && !i.IsAuthorized(user.Email) {
			response.Set("user", encodeAppleUser(user))
		}
	}

	if i.isApple() {
		return renderPage(c, "form_post.gohtml", map[string]any{"Action": i.getCallbackURL(), "Fields": response})
	}
	return c.Redirect(http.StatusSeeOther, i.getCallbackURL()+"?"+response.Encode())
}

func (i *Issuer) createCode(user login) string {
	i.mu.Lock()
	defer i.mu.Unlock()
	code := rand.Text()
	i.codes[code] = user
	return code
}

func encodeAppleUser(user login) string {
	firstName, lastName, _ := strings.Cut(user.Name, " ")
	name := map[string]string{"firstName": firstName, "lastName": lastName}
	return string(must(json.Marshal(map[string]any{"name": name, "email": user.Email})))
}

func renderPage(c echo.Context, name string, data any) error {
	var page bytes.Buffer
	if err := templates.ExecuteTemplate(&page, name, data); err != nil {
		return err
	}
	return c.HTMLBlob(http.StatusOK, page.Bytes())
}
