package account

import (
	"net/mail"
	"strings"
	"unicode"
)

// RFC 5321 limits a path to 256 bytes, including two angle brackets.
const maxAddressBytes = 254

// NormalizeAddress trims and lowercases an email address. It returns
// ErrInvalidEmail unless input is one bare address at a qualified domain name.
func NormalizeAddress(input string) (string, error) {
	address := strings.ToLower(strings.TrimSpace(input))
	parsed, err := mail.ParseAddress(address)
	if err != nil || parsed.Address != address || len(address) > maxAddressBytes {
		return "", ErrInvalidEmail
	}
	// net/mail accepts any non-ASCII rune, including invisible ones.
	if strings.ContainsFunc(address, func(r rune) bool { return !unicode.IsPrint(r) }) {
		return "", ErrInvalidEmail
	}
	_, domain, _ := strings.Cut(address, "@")
	if !strings.Contains(domain, ".") || strings.HasPrefix(domain, "[") {
		return "", ErrInvalidEmail
	}
	return address, nil
}
