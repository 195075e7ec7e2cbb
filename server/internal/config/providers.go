package config

import (
	"crypto/ecdsa"
	"errors"
	"fmt"

	"github.com/golang-jwt/jwt/v5"
)

// Apple holds the credentials for Sign in with Apple.
type Apple struct {
	ClientID   string       `env:"APPLE_CLIENT_ID"`
	TeamID     string       `env:"APPLE_TEAM_ID"`
	KeyID      string       `env:"APPLE_KEY_ID"`
	PrivateKey ECPrivateKey `env:"APPLE_PRIVATE_KEY"`
}

// IsConfigured reports whether any Apple setting is present.
func (c Apple) IsConfigured() bool {
	return c != Apple{}
}

func (c Apple) validate() error {
	if c.IsConfigured() && (c.ClientID == "" || c.TeamID == "" || c.KeyID == "" || c.PrivateKey.Key == nil) {
		return errors.New("APPLE_CLIENT_ID, APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY must be set together")
	}
	return nil
}

// Google holds the credentials of a Google OAuth client of type "Web application".
type Google struct {
	ClientID     string `env:"GOOGLE_CLIENT_ID"`
	ClientSecret string `env:"GOOGLE_CLIENT_SECRET"`
}

// IsConfigured reports whether any Google setting is present.
func (c Google) IsConfigured() bool {
	return c != Google{}
}

func (c Google) validate() error {
	if c.IsConfigured() && (c.ClientID == "" || c.ClientSecret == "") {
		return errors.New("GOOGLE_CLIENT_ID and GOOGLE_CLIENT_SECRET must be set together")
	}
	return nil
}

// ECPrivateKey is an elliptic curve key in PEM format, such as Apple's .p8 file.
type ECPrivateKey struct {
	Key *ecdsa.PrivateKey `env:"-"`
}

// UnmarshalText parses a PEM block.
func (k *ECPrivateKey) UnmarshalText(text []byte) error {
	key, err := jwt.ParseECPrivateKeyFromPEM(text)
	if err != nil {
		return fmt.Errorf("APPLE_PRIVATE_KEY must be the content of a .p8 file: %w", err)
	}
	k.Key = key
	return nil
}
