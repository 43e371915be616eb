package vin

import (
	"fmt"
	"strings"
	"unicode"

	"lotside/internal/apperror"
)

// Length is the number of characters in a VIN.
const Length = 17

const (
	// alphabet holds the characters of a VIN, and characterValues the check value of each.
	alphabet        = "0123456789ABCDEFGHJKLMNPRSTUVWXYZ"
	characterValues = "012345678912345678123457923456789"

	checkDigitIndex = 8
	checkDigits     = "0123456789X"
)

var positionWeights = [Length]int{8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2}

// ErrInvalid reports text that has the wrong length or a character that no VIN has.
var ErrInvalid = apperror.Invalid("A VIN has 17 letters and digits, with no I, O or Q.", apperror.Fields{"vin": "invalid"})

// Normalize returns text in upper case, without white space, dashes or invisible characters.
func Normalize(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsSpace(character) || unicode.In(character, unicode.Pd, unicode.Cf) {
			return -1
		}
		return unicode.ToUpper(character)
	}, text)
}

// Validate returns an error that wraps ErrInvalid unless vin is 17 digits and upper-case letters
// other than I, O and Q. It ignores the check digit, which a user may override.
func Validate(vin string) error {
	for _, character := range vin {
		if !strings.ContainsRune(alphabet, character) {
			return fmt.Errorf("%w: character %q is not allowed", ErrInvalid, character)
		}
	}
	if len(vin) != Length {
		return fmt.Errorf("%w: length is %d, expected %d", ErrInvalid, len(vin), Length)
	}
	return nil
}

// HasValidCheckDigit reports whether vin is valid and position 9 holds its check digit.
func HasValidCheckDigit(vin string) bool {
	if Validate(vin) != nil {
		return false
	}
	sum := 0
	for index, weight := range positionWeights {
		sum += weight * int(characterValues[strings.IndexByte(alphabet, vin[index])]-'0')
	}
	return vin[checkDigitIndex] == checkDigits[sum%len(checkDigits)]
}
