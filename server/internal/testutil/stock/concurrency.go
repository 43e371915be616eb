package stock

import (
	"errors"
	"sync"

	"lotside/internal/apperror"
)

// CountConcurrentOutcomes starts callCount calls of request at once. It counts the successes under
// "ok", each refusal under its code, and any other error under its message.
func CountConcurrentOutcomes(callCount int, request func(index int) error) map[string]int {
	errs := make([]error, callCount)
	var group sync.WaitGroup
	for index := range callCount {
		group.Go(func() { errs[index] = request(index) })
	}
	group.Wait()

	counts := map[string]int{}
	for _, err := range errs {
		if refusal, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
			counts[refusal.Body.Code]++
		} else if err != nil {
			counts[err.Error()]++
		} else {
			counts["ok"]++
		}
	}
	return counts
}
