package validation

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"reflect"
	"strings"
	"unicode/utf8"

	"lotside/internal/apperror"
	"lotside/internal/money"
)

// ErrUnstorableText is the refusal of text that IsStorableText rejects.
var ErrUnstorableText = apperror.Malformed("Text must be valid UTF-8 with no NUL character.")

// IsStorableText reports whether PostgreSQL accepts text.
func IsStorableText(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}

// DecodeJSON decodes exactly one JSON value into target, and refuses unknown fields.
func DecodeJSON(data []byte, target any) error {
	withoutEscapedBackslashes := bytes.ReplaceAll(data, []byte(`\\`), nil)
	if !utf8.Valid(data) || bytes.Contains(withoutEscapedBackslashes, []byte(`\u0000`)) {
		return ErrUnstorableText
	}
	decoder := json.NewDecoder(bytes.NewReader(data))
	decoder.DisallowUnknownFields()
	if err := decoder.Decode(target); err != nil {
		return convertDecodeError(err)
	}
	if _, err := decoder.Token(); !errors.Is(err, io.EOF) {
		return apperror.Malformed("The body has data after its JSON value.")
	}
	return nil
}

func convertDecodeError(err error) error {
	typeError, ok := errors.AsType[*json.UnmarshalTypeError](err)
	if !ok {
		return apperror.Malformed(fmt.Sprintf("The JSON body is invalid: %.200s.", strings.TrimPrefix(err.Error(), "json: ")))
	}
	if typeError.Field == "" {
		return apperror.Malformed("The body must be a JSON object.")
	}
	fieldName := typeError.Field[strings.LastIndex(typeError.Field, ".")+1:]
	if typeError.Type == reflect.TypeFor[money.Cents]() {
		return NewFieldsError(apperror.Fields{fieldName: typeError.Value})
	}
	return apperror.Malformed("The value of " + fieldName + " has the wrong type or size.").
		WithFields(apperror.Fields{fieldName: "invalid"})
}
