// Package account holds the rules for signing in and for deleting a profile. It
// knows nothing of HTTP, SQL or Redis: adapter packages implement its interfaces.
package account

import (
	"strings"
	"unicode"

	"github.com/google/uuid"
)

const maxDisplayNameRunes = 100

// Provider is a sign-in method.
type Provider string

// The sign-in methods.
const (
	ProviderApple  Provider = "apple"
	ProviderGoogle Provider = "google"
	ProviderEmail  Provider = "email"
)

// Identity is what a completed sign-in proves about a user. Provider and Subject
// select the profile; Email and DisplayName may be empty.
type Identity struct {
	Provider    Provider
	Subject     string
	Email       string
	DisplayName string
}

// Profile is a user's cloud profile.
type Profile struct {
	UserID      uuid.UUID
	Provider    Provider
	Email       string
	DisplayName string
}

// Session is the result of a sign-in.
type Session struct {
	Token   string
	Profile Profile
}

// normalizeDisplayName returns name as one line of bounded length. Apple's name
// arrives unsigned through the browser, so it can contain anything.
func normalizeDisplayName(name string) string {
	words := strings.FieldsFunc(name, func(r rune) bool {
		return unicode.IsSpace(r) || unicode.IsControl(r)
	})
	runes := []rune(strings.Join(words, " "))
	return strings.TrimSpace(string(runes[:min(len(runes), maxDisplayNameRunes)]))
}
