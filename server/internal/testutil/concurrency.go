package testutil

import "sync"

// RunConcurrently releases callCount calls of action at once, and returns the errors of those
// that failed.
func RunConcurrently(callCount int, action func(index int) error) []error {
	var group sync.WaitGroup
	var mutex sync.Mutex
	var failures []error
	start := make(chan struct{})
	for index := range callCount {
		group.Go(func() {
			<-start
			if err := action(index); err != nil {
				mutex.Lock()
				defer mutex.Unlock()
				failures = append(failures, err)
			}
		})
	}
	close(start)
	group.Wait()
	return failures
}
