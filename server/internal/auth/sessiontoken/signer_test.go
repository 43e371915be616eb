package sessiontoken

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

func newTestSigner(t *testing.T, secretKey string) *Signer {
	t.Helper()
	signer, err := NewSigner(secretKey)
	require.NoError(t, err)
	return signer
}

func TestVerifyTokenRefusesOtherSecretKey(t *testing.T) {
	token, err := newTestSigner(t, "first-key").SignToken(uuid.New())
	require.NoError(t, err)

	_, err = newTestSigner(t, "second-key").VerifyToken(token)

	require.ErrorIs(t, err, jwt.ErrTokenSignatureInvalid)
}

func TestVerifyTokenRefusesUnsignedToken(t *testing.T) {
	claims := jwt.RegisteredClaims{ID: uuid.NewString(), ExpiresAt: jwt.NewNumericDate(time.Now().Add(time.Hour))}
	token, err := jwt.NewWithClaims(jwt.SigningMethodNone, claims).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)

	_, err = newTestSigner(t, "key").VerifyToken(token)

	require.ErrorIs(t, err, jwt.ErrTokenSignatureInvalid)
}
