package sessiontoken_test

import (
	"maps"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jumpwake/server/internal/account"
	"jumpwake/server/internal/sessiontoken"
)

var (
	signingKey = []byte("signing key")
	userID     = uuid.MustParse("6f1c1d0e-3b0a-4c57-9d55-2f6f0f6a7b11")
	issuedAt   = time.Date(2027, time.March, 1, 6, 30, 0, 0, time.UTC)
)

func newSignerAt(now time.Time) *sessiontoken.Signer {
	return sessiontoken.NewSigner(signingKey, time.Hour, func() time.Time { return now })
}

func TestTokenIsValidBeforeExpiry(t *testing.T) {
	token, err := newSignerAt(issuedAt).Sign(userID)
	require.NoError(t, err)

	subject, err := newSignerAt(issuedAt.Add(time.Hour - time.Second)).Verify(token)

	require.NoError(t, err)
	assert.Equal(t, userID, subject)
}

func TestTokenIsRejectedAtExpiry(t *testing.T) {
	token, err := newSignerAt(issuedAt).Sign(userID)
	require.NoError(t, err)

	_, err = newSignerAt(issuedAt.Add(time.Hour)).Verify(token)

	assert.ErrorIs(t, err, account.ErrUnauthorized)
}

func TestVerifyChecksSignatureAndClaims(t *testing.T) {
	cases := map[string]struct {
		method      jwt.SigningMethod
		key         any
		overrides   jwt.MapClaims
		expectedErr error
	}{
		"valid":           {jwt.SigningMethodHS256, signingKey, nil, nil},
		"wrong key":       {jwt.SigningMethodHS256, []byte("another key"), nil, account.ErrUnauthorized},
		"algorithm HS512": {jwt.SigningMethodHS512, signingKey, nil, account.ErrUnauthorized},
		"algorithm none":  {jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, nil, account.ErrUnauthorized},
		"wrong issuer":    {jwt.SigningMethodHS256, signingKey, jwt.MapClaims{"iss": "other"}, account.ErrUnauthorized},
		"wrong audience":  {jwt.SigningMethodHS256, signingKey, jwt.MapClaims{"aud": "other"}, account.ErrUnauthorized},
		"no expiry":       {jwt.SigningMethodHS256, signingKey, jwt.MapClaims{"exp": nil}, account.ErrUnauthorized},
		"invalid subject": {jwt.SigningMethodHS256, signingKey, jwt.MapClaims{"sub": "1"}, account.ErrUnauthorized},
	}
	for name, c := range cases {
		t.Run(name, func(t *testing.T) {
			claims := jwt.MapClaims{"iss": "jumpwake-server", "aud": "com.jumpwake.alarm", "sub": userID, "exp": issuedAt.Unix() + 1}
			maps.Copy(claims, c.overrides)
			token, err := jwt.NewWithClaims(c.method, claims).SignedString(c.key)
			require.NoError(t, err)

			_, err = newSignerAt(issuedAt).Verify(token)

			assert.ErrorIs(t, err, c.expectedErr)
		})
	}
}
