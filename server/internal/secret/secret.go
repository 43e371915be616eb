// Package secret derives keys from SECRET_KEY, and encrypts values that are stored.
package secret

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/hkdf"
	"crypto/sha256"
	"fmt"
)

// DeriveKey returns a 32-byte key that is independent of the key for any other purpose.
func DeriveKey(secretKey, purpose string) ([]byte, error) {
	return hkdf.Key(sha256.New, []byte(secretKey), nil, "lotside "+purpose, 32)
}

// Cipher encrypts with AES-256-GCM.
type Cipher struct {
	aead cipher.AEAD
}

// NewCipher returns a cipher with the key for purpose.
func NewCipher(secretKey, purpose string) (*Cipher, error) {
	key, err := DeriveKey(secretKey, purpose)
	if err != nil {
		return nil, fmt.Errorf("derive key for %s: %w", purpose, err)
	}
	block, err := aes.NewCipher(key)
	if err != nil {
		return nil, fmt.Errorf("create cipher for %s: %w", purpose, err)
	}
	aead, err := cipher.NewGCMWithRandomNonce(block)
	return &Cipher{aead: aead}, err
}

// Encrypt returns a ciphertext that includes its random nonce.
func (cipher *Cipher) Encrypt(plaintext string) []byte {
	return cipher.aead.Seal(nil, nil, []byte(plaintext), nil)
}

// Decrypt reverses Encrypt.
func (cipher *Cipher) Decrypt(ciphertext []byte) (string, error) {
	plaintext, err := cipher.aead.Open(nil, nil, ciphertext, nil)
	if err != nil {
		return "", fmt.Errorf("decrypt stored secret; SECRET_KEY may have changed: %w", err)
	}
	return string(plaintext), nil
}
