package testutil

import (
	"slices"
	"sync"

	"lotside/internal/events"
)

// RecordEvents returns a function that lists the events published on bus since this call.
func RecordEvents(bus *events.Bus) (listEvents func() []events.Event) {
	var mutex sync.Mutex
	var recorded []events.Event
	bus.Subscribe(func(event events.Event) {
		mutex.Lock()
		defer mutex.Unlock()
		recorded = append(recorded, event)
	})
	return func() []events.Event {
		mutex.Lock()
		defer mutex.Unlock()
		return slices.Clone(recorded)
	}
}
