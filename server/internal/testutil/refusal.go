package testutil

import (
	"testing"

	"github.com/stretchr/testify/require"

	"lotside/internal/apperror"
)

// RequireFieldError checks that err refuses exactly one field, with expectedCode.
func RequireFieldError(t testing.TB, err error, fieldName, expectedCode string) {
	t.Helper()
	var refusal *apperror.Error
	require.ErrorAs(t, err, &refusal)
	require.Equal(t, apperror.Fields{fieldName: expectedCode}, refusal.Body.Fields)
}
