package secret

import (
	"crypto/aes"
	"crypto/cipher"
	"encoding/json"
	"fmt"
)

// Cipher encrypts the values that the server stores in Redis, with AES-256-GCM.
type Cipher struct {
	aead cipher.AEAD
}

func newCipher(key []byte) (*Cipher, error) {
	block, err := aes.NewCipher(key)
	if err != nil {
		return nil, err
	}
	aead, err := cipher.NewGCMWithRandomNonce(block)
	if err != nil {
		return nil, err
	}
	return &Cipher{aead: aead}, nil
}

// EncryptJSON returns the encrypted JSON encoding of value.
func (c *Cipher) EncryptJSON(value any) ([]byte, error) {
	plaintext, err := json.Marshal(value)
	if err != nil {
		return nil, fmt.Errorf("encode %T: %w", value, err)
	}
	return c.aead.Seal(nil, nil, plaintext, nil), nil
}

// DecryptJSON decodes the result of EncryptJSON into target.
func (c *Cipher) DecryptJSON(ciphertext []byte, target any) error {
	plaintext, err := c.aead.Open(nil, nil, ciphertext, nil)
	if err != nil {
		return fmt.Errorf("decrypt %T: %w", target, err)
	}
	if err := json.Unmarshal(plaintext, target); err != nil {
		return fmt.Errorf("decode %T: %w", target, err)
	}
	return nil
}
