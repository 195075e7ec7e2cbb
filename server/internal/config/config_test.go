package config_test

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/sha256"
	"crypto/x509"
	"encoding/pem"
	"fmt"
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jumpwake/server/internal/config"
)

var validSecret = fmt.Sprintf("%x", sha256.Sum256([]byte("test")))

func buildEnvironment(overrides map[string]string) map[string]string {
	environment := map[string]string{
		"SERVER_SECRET": validSecret,
		"DATABASE_URL":  "postgres://database.example/jumpwake",
		"REDIS_URL":     "redis://redis.example",
		"SMTP_HOST":     "smtp.example",
		"SMTP_FROM":     "sign-in@example.com",
	}
	maps.Copy(environment, overrides)
	return environment
}

func TestDefaultsAreRestrictive(t *testing.T) {
	cfg, err := config.LoadServer(buildEnvironment(nil))

	require.NoError(t, err)
	assert.Equal(t, []string{"com.jumpwake.alarm:/oauth/callback"}, cfg.App.RedirectURIs)
	assert.Empty(t, cfg.App.TrustedProxies)
	assert.Equal(t, config.TLSModeStartTLS, cfg.SMTP.TLS)
}

func TestProvidersAreOptional(t *testing.T) {
	cfg, err := config.LoadServer(buildEnvironment(nil))

	require.NoError(t, err)
	assert.False(t, cfg.Apple.IsConfigured())
	assert.False(t, cfg.Google.IsConfigured())
}

func TestInvalidSettingIsNamedInError(t *testing.T) {
	cases := map[string]struct{ variable, value, expectedText string }{
		"missing secret":      {"SERVER_SECRET", "", "SERVER_SECRET"},
		"31-byte secret":      {"SERVER_SECRET", validSecret[:62], "SERVER_SECRET"},
		"repetitive secret":   {"SERVER_SECRET", strings.Repeat("0123456789abcdef", 4), "SERVER_SECRET"},
		"passphrase secret":   {"SERVER_SECRET", strings.Repeat("change me ", 8), "SERVER_SECRET"},
		"missing database":    {"DATABASE_URL", "", "DATABASE_URL"},
		"missing Redis":       {"REDIS_URL", "", "REDIS_URL"},
		"missing SMTP host":   {"SMTP_HOST", "", "SMTP_HOST"},
		"unknown TLS mode":    {"SMTP_TLS", "optional", "SMTP_TLS"},
		"invalid sender":      {"SMTP_FROM", "Jump Wake", "SMTP_FROM"},
		"no SMTP password":    {"SMTP_USERNAME", "user", "SMTP_PASSWORD"},
		"zero timeout":        {"REQUEST_TIMEOUT", "0s", "REQUEST_TIMEOUT"},
		"relative redirect":   {"REDIRECT_URIS", "/callback", "REDIRECT_URIS"},
		"proxy without mask":  {"TRUSTED_PROXIES", "10.0.0.1", "TRUSTED_PROXIES"},
		"incomplete Apple":    {"APPLE_CLIENT_ID", "client", "APPLE_PRIVATE_KEY"},
		"malformed Apple key": {"APPLE_PRIVATE_KEY", "not PEM", "APPLE_PRIVATE_KEY"},
		"incomplete Google":   {"GOOGLE_CLIENT_ID", "client", "GOOGLE_CLIENT_SECRET"},
		"no public URL":       {"GOOGLE_CLIENT_ID", "client", "PUBLIC_URL"},
	}
	for name, c := range cases {
		t.Run(name, func(t *testing.T) {
			_, err := config.LoadServer(buildEnvironment(map[string]string{c.variable: c.value}))

			assert.ErrorContains(t, err, c.expectedText)
		})
	}
}

func TestErrorOmitsRejectedSecret(t *testing.T) {
	shortSecret := validSecret[:62]

	_, err := config.LoadServer(buildEnvironment(map[string]string{"SERVER_SECRET": shortSecret}))

	require.Error(t, err)
	assert.NotContains(t, err.Error(), shortSecret)
}

func TestAppleKeyIsReadFromPKCS8(t *testing.T) {
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	encodedKey, err := x509.MarshalPKCS8PrivateKey(key)
	require.NoError(t, err)

	cfg, err := config.LoadServer(buildEnvironment(map[string]string{
		"PUBLIC_URL":        "https://api.example",
		"APPLE_CLIENT_ID":   "client",
		"APPLE_TEAM_ID":     "team",
		"APPLE_KEY_ID":      "key",
		"APPLE_PRIVATE_KEY": string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: encodedKey})),
	}))

	require.NoError(t, err)
	assert.True(t, key.Equal(cfg.Apple.PrivateKey.Key))
}
