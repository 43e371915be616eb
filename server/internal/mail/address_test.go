package mail

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestParseAddressIgnoresCaseAndSurroundingSpace(t *testing.T) {
	actual, err := ParseAddress(" Lot.Manager+used@Example.COM\n")

	require.NoError(t, err)
	require.Equal(t, "lot.manager+used@example.com", actual)
}

func TestParseAddressRefusesAnythingButOnePlainAddress(t *testing.T) {
	for _, text := range []string{
		"", "user", "user@example", "a@example.com, b@example.com", "Name <a@example.com>",
		`"a b"@example.com`, "a@example.com\r\nBcc: b@example.com",
	} {
		_, err := ParseAddress(text)

		require.ErrorIs(t, err, errInvalidAddress, text)
	}
}
