// Package secret derives the server's cryptographic keys from one master secret.
package secret

import (
	"crypto/hkdf"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"slices"
)

const (
	keyBytes = 32
	// Random 32-byte values average 30 distinct bytes; repeated patterns have few.
	minDistinctBytes = 20
)

// Master is the secret that all server instances share.
type Master []byte

// Keys holds one independent key per purpose.
type Keys struct {
	SessionToken []byte
	Hash         []byte
	Cipher       *Cipher
}

// UnmarshalText decodes a hexadecimal secret and rejects a weak one.
func (m *Master) UnmarshalText(text []byte) error {
	decoded, err := hex.DecodeString(string(text))
	if err != nil || len(decoded) < keyBytes || countDistinctBytes(decoded) < minDistinctBytes {
		return fmt.Errorf("SERVER_SECRET must be at least %d random bytes in hexadecimal (openssl rand -hex %[1]d)", keyBytes)
	}
	*m = decoded
	return nil
}

// DeriveKeys expands the secret with HKDF-SHA-256.
func (m *Master) DeriveKeys() (Keys, error) {
	tokenKey, tokenErr := hkdf.Key(sha256.New, *m, nil, "session token", keyBytes)
	hashKey, hashErr := hkdf.Key(sha256.New, *m, nil, "keyed hash", keyBytes)
	cipherKey, cipherErr := hkdf.Key(sha256.New, *m, nil, "encryption", keyBytes)
	if err := errors.Join(tokenErr, hashErr, cipherErr); err != nil {
		return Keys{}, fmt.Errorf("derive keys: %w", err)
	}
	cipher, err := newCipher(cipherKey)
	if err != nil {
		return Keys{}, fmt.Errorf("create cipher: %w", err)
	}
	return Keys{SessionToken: tokenKey, Hash: hashKey, Cipher: cipher}, nil
}

func countDistinctBytes(data []byte) int {
	return len(slices.Compact(slices.Sorted(slices.Values(data))))
}
