// Package sessiontoken issues and verifies session tokens as HS256 JWTs.
package sessiontoken

import (
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"jumpwake/server/internal/account"
)

const (
	issuer   = "jumpwake-server"
	audience = "com.jumpwake.alarm"
)

// Signer implements account.TokenSigner.
type Signer struct {
	key    []byte
	ttl    time.Duration
	now    func() time.Time
	parser *jwt.Parser
}

// NewSigner returns a Signer whose tokens expire after ttl.
func NewSigner(key []byte, ttl time.Duration, now func() time.Time) *Signer {
	parser := jwt.NewParser(
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithIssuer(issuer),
		jwt.WithAudience(audience),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(now),
	)
	return &Signer{key: key, ttl: ttl, now: now, parser: parser}
}

// Sign returns a token whose subject is userID.
func (s *Signer) Sign(userID uuid.UUID) (string, error) {
	issuedAt := s.now()
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		Issuer:    issuer,
		Audience:  jwt.ClaimStrings{audience},
		Subject:   userID.String(),
		IssuedAt:  jwt.NewNumericDate(issuedAt),
		ExpiresAt: jwt.NewNumericDate(issuedAt.Add(s.ttl)),
	}).SignedString(s.key)
	if err != nil {
		return "", fmt.Errorf("sign session token: %w", err)
	}
	return token, nil
}

// Verify returns the subject of token, or account.ErrUnauthorized.
func (s *Signer) Verify(token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return s.key, nil }
	if _, err := s.parser.ParseWithClaims(token, &claims, getKey); err != nil {
		return uuid.Nil, fmt.Errorf("%w: %w", account.ErrUnauthorized, err)
	}
	userID, err := uuid.Parse(claims.Subject)
	if err != nil {
		return uuid.Nil, fmt.Errorf("%w: parse subject: %w", account.ErrUnauthorized, err)
	}
	return userID, nil
}
