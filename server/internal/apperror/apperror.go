// Package apperror defines the errors that are a client's to see. Any other error is a 5xx.
package apperror

import (
	"net/http"

	"lotside/internal/api"
)

// Fields maps a field's JSON name to an error code, such as required or out_of_range.
type Fields = map[string]string

// Error is a refusal, with the HTTP status and the body that report it. The app shows
// Body.Message to its users.
type Error struct {
	Status int
	Body   api.Error
}

// Targets for errors.Is, which compares codes.
var (
	ErrUnauthorized = New(http.StatusUnauthorized, "unauthorized", "Sign in to continue.")
	ErrMalformed    = Malformed("The request is malformed.")
	ErrForbidden    = Forbidden("Your role doesn't allow this.")
	ErrNotFound     = NotFound("Not found.")
	ErrInvalid      = Invalid("Some fields are invalid.", nil)
)

// New returns an error with a code of its own.
func New(status int, code, message string) *Error {
	return &Error{Status: status, Body: api.Error{Code: code, Message: message}}
}

// Malformed returns a 400, for a request that cannot be parsed.
func Malformed(message string) *Error {
	return New(http.StatusBadRequest, "malformed_request", message)
}

// Forbidden returns a 403, for a member whose role is too low.
func Forbidden(message string) *Error {
	return New(http.StatusForbidden, "forbidden", message)
}

// NotFound returns a 404, for a record that is missing or belongs to another location.
func NotFound(message string) *Error {
	return New(http.StatusNotFound, "not_found", message)
}

// TooLarge returns a 413, for input past a size limit.
func TooLarge(message string) *Error {
	return New(http.StatusRequestEntityTooLarge, "too_large", message)
}

// UnsupportedMedia returns a 415, for a body or a file of the wrong format.
func UnsupportedMedia(message string) *Error {
	return New(http.StatusUnsupportedMediaType, "unsupported_media_type", message)
}

// Invalid returns a 422, for fields that break a rule.
func Invalid(message string, fields Fields) *Error {
	return New(http.StatusUnprocessableEntity, "validation_failed", message).WithFields(fields)
}

// WithFields returns a copy of err that names the invalid fields.
func (err *Error) WithFields(fields Fields) *Error {
	clone := *err
	clone.Body.Fields = fields
	return &clone
}

func (err *Error) Error() string {
	return err.Body.Message
}

// Is reports whether target is an Error with the same code.
func (err *Error) Is(target error) bool {
	other, ok := target.(*Error)
	return ok && other.Body.Code == err.Body.Code
}
