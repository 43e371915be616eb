package mail

import (
	netmail "net/mail"
	"strings"

	"lotside/internal/apperror"
)

const maxAddressLength = 200

var errInvalidAddress = apperror.Invalid("Enter a valid email address.", apperror.Fields{"email": "invalid"})

// NormalizeAddress returns the stored form of a typed email address.
func NormalizeAddress(text string) string {
	return strings.ToLower(strings.TrimSpace(text))
}

// ParseAddress returns the stored form of text, or a 422 if it is not one plain email address.
func ParseAddress(text string) (string, error) {
	address := NormalizeAddress(text)
	parsed, err := netmail.ParseAddress(address)
	_, domain, _ := strings.Cut(address, "@")
	if err != nil || parsed.Address != address || !strings.Contains(domain, ".") || len(address) > maxAddressLength {
		return "", errInvalidAddress
	}
	return address, nil
}
