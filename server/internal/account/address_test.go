package account_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jumpwake/server/internal/account"
)

func buildAddress(byteCount int) string {
	const domain = "@example.com"
	return strings.Repeat("a", byteCount-len(domain)) + domain
}

func TestNormalizeAddressAcceptsValidAddresses(t *testing.T) {
	cases := map[string]struct{ input, expected string }{
		"case and whitespace": {"\u00a0 Sleeper@Example.COM\n", "sleeper@example.com"},
		"subaddress":          {"o'test+alarm@mail.example.com", "o'test+alarm@mail.example.com"},
		"non-ASCII":           {"Schläfer@bücher.example", "schläfer@bücher.example"},
		"254 bytes":           {buildAddress(254), buildAddress(254)},
	}
	for name, c := range cases {
		t.Run(name, func(t *testing.T) {
			address, err := account.NormalizeAddress(c.input)

			require.NoError(t, err)
			assert.Equal(t, c.expected, address)
		})
	}
}

func TestNormalizeAddressRejectsInvalidAddresses(t *testing.T) {
	cases := map[string]string{
		"empty":              "",
		"no domain":          "sleeper",
		"unqualified domain": "sleeper@example",
		"trailing dot":       "sleeper@example.",
		"IP literal":         "sleeper@[192.0.2.1]",
		"display name":       "Sleeper <sleeper@example.com>",
		"comment":            "sleeper@example.com (comment)",
		"two addresses":      "a@example.com, b@example.com",
		"line break":         "a@example.com\r\nbcc: b@example.com",
		"NUL byte":           "a\x00@example.com",
		"zero-width space":   "sleeper@example.com\u200b",
		"255 bytes":          buildAddress(255),
	}
	for name, input := range cases {
		t.Run(name, func(t *testing.T) {
			_, err := account.NormalizeAddress(input)

			assert.ErrorIs(t, err, account.ErrInvalidEmail)
		})
	}
}
