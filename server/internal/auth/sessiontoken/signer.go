// Package sessiontoken signs and verifies the JWT that names a session.
package sessiontoken

import (
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"lotside/internal/secret"
)

// Lifetime is the maximum age of a session.
const Lifetime = 90 * 24 * time.Hour

// Signer converts between session ids and tokens.
type Signer struct {
	key    []byte
	parser *jwt.Parser
}

// NewSigner returns a Signer whose key is derived from secretKey.
func NewSigner(secretKey string) (*Signer, error) {
	key, err := secret.DeriveKey(secretKey, "session token")
	if err != nil {
		return nil, fmt.Errorf("derive session token key: %w", err)
	}
	parser := jwt.NewParser(jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired())
	return &Signer{key: key, parser: parser}, nil
}

// SignToken returns the token of a session that starts now.
func (signer *Signer) SignToken(sessionID uuid.UUID) (string, error) {
	claims := jwt.RegisteredClaims{ID: sessionID.String(), ExpiresAt: jwt.NewNumericDate(time.Now().Add(Lifetime))}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(signer.key)
}

// VerifyToken returns the session id in token. The session itself may have been revoked.
func (signer *Signer) VerifyToken(token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	if _, err := signer.parser.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return signer.key, nil }); err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}
