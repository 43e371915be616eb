// Package money represents US dollar amounts exactly.
package money

import (
	"encoding/json"
	"errors"
	"reflect"
	"strconv"

	"github.com/shopspring/decimal"
)

// Cents is an amount of money. JSON carries it as a number of dollars, and SQL as a bigint.
type Cents int64

// The errors of ParseDollars. Each text is a field error code of the API.
var (
	ErrInvalid         = errors.New("invalid")
	ErrTooManyDecimals = errors.New("too_many_decimals")
	ErrOutOfRange      = errors.New("out_of_range")
)

// maxDigitCount keeps a text such as 1e9999 from being expanded.
const maxDigitCount = 40

// ParseDollars converts a plain decimal number of dollars, such as "24999.50".
func ParseDollars(text string) (Cents, error) {
	if len(text) > maxDigitCount {
		return 0, ErrOutOfRange
	}
	dollars, err := decimal.NewFromString(text)
	if err != nil {
		return 0, ErrInvalid
	}
	if dollars.Exponent() > maxDigitCount || dollars.Exponent() < -maxDigitCount {
		return 0, ErrOutOfRange
	}
	cents := dollars.Shift(2)
	if !cents.IsInteger() {
		return 0, ErrTooManyDecimals
	}
	if !cents.BigInt().IsInt64() {
		return 0, ErrOutOfRange
	}
	return Cents(cents.IntPart()), nil
}

// String returns the dollars with two decimals, such as "24999.50".
func (cents Cents) String() string {
	return decimal.New(int64(cents), -2).StringFixed(2)
}

// MarshalJSON implements json.Marshaler. The text is exact up to 15 digits, far above any price.
func (cents Cents) MarshalJSON() ([]byte, error) {
	return strconv.AppendFloat(nil, float64(cents)/100, 'f', -1, 64), nil
}

// UnmarshalJSON implements json.Unmarshaler. Its error is an UnmarshalTypeError, the only kind to
// which encoding/json adds the field's name, with the field error code as Value.
func (cents *Cents) UnmarshalJSON(data []byte) error {
	parsed, err := ParseDollars(string(data))
	if err != nil {
		return &json.UnmarshalTypeError{Value: err.Error(), Type: reflect.TypeFor[Cents]()}
	}
	*cents = parsed
	return nil
}
