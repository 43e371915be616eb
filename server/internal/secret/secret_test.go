package secret

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func createCipher(t *testing.T, purpose string) *Cipher {
	t.Helper()
	cipher, err := NewCipher("0123456789abcdef0123456789abcdef", purpose)
	require.NoError(t, err)
	return cipher
}

func TestDecryptReversesEncrypt(t *testing.T) {
	ciphertext := createCipher(t, "mfa").Encrypt("plaintext")

	actual, err := createCipher(t, "mfa").Decrypt(ciphertext)

	require.NoError(t, err)
	require.Equal(t, "plaintext", actual)
}

func TestDecryptFailsWithKeyOfOtherPurpose(t *testing.T) {
	ciphertext := createCipher(t, "mfa").Encrypt("plaintext")

	_, err := createCipher(t, "webhook").Decrypt(ciphertext)

	require.ErrorContains(t, err, "SECRET_KEY")
}
