package stock

import (
	"errors"

	"lotside/internal/apperror"
	"lotside/internal/testutil"
)

// CountConcurrentOutcomes starts callCount calls of request at once. It counts the successes under
// "ok", each refusal under its code, and any other error under its message.
func CountConcurrentOutcomes(callCount int, request func(index int) error) map[string]int {
	failures := testutil.RunConcurrently(callCount, request)
	counts := map[string]int{"ok": callCount - len(failures)}
	for _, err := range failures {
		if refusal, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
			counts[refusal.Body.Code]++
		} else {
			counts[err.Error()]++
		}
	}
	return counts
}
