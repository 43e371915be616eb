package httpapi

import (
	"context"
	"database/sql/driver"
	"errors"
	"fmt"
	"io/fs"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestClassifyFailureChoosesStatus(t *testing.T) {
	for name, testCase := range map[string]struct {
		cause    error
		expected int
	}{
		"full volume":     {&fs.PathError{Op: "write", Err: syscall.ENOSPC}, 507},
		"lost connection": {driver.ErrBadConn, 503},
		"timeout":         {context.DeadlineExceeded, 503},
		"any other error": {errors.New("unexpected"), 500},
	} {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, testCase.expected, classifyFailure(fmt.Errorf("save photo: %w", testCase.cause)).Status)
		})
	}
}
