package events

import (
	"context"
	"encoding/json"
	"log/slog"
	"strings"
	"sync"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const outgoingQueueLength = 4096

// Bus delivers an event to this process's listeners directly, and to other replicas through
// Redis, so a request never waits for Redis.
type Bus struct {
	redis   *redis.Client
	channel string
	// senderPrefix starts each message, so that a replica can skip its own without decoding it.
	senderPrefix string

	mutex     sync.RWMutex
	listeners []func(Event)
	isClosed  bool
	outgoing  chan Event
	forwarder sync.WaitGroup
}

// NewBus returns a bus on the Redis channel of namespace.
func NewBus(client *redis.Client, namespace string) *Bus {
	bus := &Bus{
		redis:        client,
		channel:      namespace + ":events",
		senderPrefix: uuid.NewString() + " ",
		outgoing:     make(chan Event, outgoingQueueLength),
	}
	bus.forwarder.Go(bus.forwardEvents)
	return bus
}

// Subscribe calls listener with every later event. It is called concurrently and must not block.
func (bus *Bus) Subscribe(listener func(Event)) {
	bus.mutex.Lock()
	defer bus.mutex.Unlock()
	bus.listeners = append(bus.listeners, listener)
}

// Publish announces a change. Call it after the change's transaction has committed.
func (bus *Bus) Publish(event Event) {
	bus.notifyListeners(event)
	bus.mutex.RLock()
	defer bus.mutex.RUnlock()
	if bus.isClosed {
		return
	}
	select {
	case bus.outgoing <- event:
	default:
		slog.Warn("drop event because the outgoing queue is full", "type", event.Type)
	}
}

// Run delivers the events of other processes until ctx ends. It reconnects by itself.
func (bus *Bus) Run(ctx context.Context) {
	subscription := bus.redis.Subscribe(ctx, bus.channel)
	context.AfterFunc(ctx, func() { _ = subscription.Close() })
	for message := range subscription.Channel() {
		if strings.HasPrefix(message.Payload, bus.senderPrefix) {
			continue
		}
		_, encoded, _ := strings.Cut(message.Payload, " ")
		var batch []Event
		if err := json.Unmarshal([]byte(encoded), &batch); err != nil {
			slog.ErrorContext(ctx, "decode events", "error", err)
			continue
		}
		for _, event := range batch {
			bus.notifyListeners(event)
		}
	}
}

// Close waits until the published events have been handed to Redis.
func (bus *Bus) Close() {
	bus.mutex.Lock()
	bus.isClosed = true
	close(bus.outgoing)
	bus.mutex.Unlock()
	bus.forwarder.Wait()
}

func (bus *Bus) notifyListeners(event Event) {
	bus.mutex.RLock()
	listeners := bus.listeners
	bus.mutex.RUnlock()
	for _, listener := range listeners {
		listener(event)
	}
}

func (bus *Bus) forwardEvents() {
	for event := range bus.outgoing {
		batch := []Event{event}
		for range len(bus.outgoing) {
			batch = append(batch, <-bus.outgoing)
		}
		if err := bus.sendBatch(batch); err != nil {
			slog.Warn("publish events to Redis", "eventCount", len(batch), "error", err)
		}
	}
}

func (bus *Bus) sendBatch(batch []Event) error {
	encoded, err := json.Marshal(batch)
	if err != nil {
		return err
	}
	return bus.redis.Publish(context.Background(), bus.channel, bus.senderPrefix+string(encoded)).Err()
}
