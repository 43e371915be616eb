package listing

import (
	"context"
	"log/slog"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"

	"lotside/internal/apperror"
	"lotside/internal/events"
)

const (
	pollInterval = 10 * time.Second
	// maxSubscriberCount bounds the memory that anonymous clients can hold in one replica.
	maxSubscriberCount = 5000
	// maxSubscribersPerClient keeps one address from using up maxSubscriberCount.
	maxSubscribersPerClient = 100
)

var errTooManySubscribers = apperror.New(http.StatusTooManyRequests, "rate_limited", "Too many event streams are open. Try again later.")

// WatchRevisions returns a location's current revision, and a channel that receives the revision
// after each change and every pollInterval, until ctx ends. A slow reader skips to the latest.
func (service *Service) WatchRevisions(ctx context.Context, locationID uuid.UUID, clientIP string) (string, <-chan string, error) {
	// Subscribing first leaves no interval in which a change is missed.
	revisions, err := service.watcher.subscribe(ctx, locationID, clientIP)
	if err != nil {
		return "", nil, err
	}
	currentRevision, err := service.LoadRevision(ctx, locationID)
	return currentRevision, revisions, err
}

// revisionWatcher runs one loop for each location that has subscribers, so the count of queries
// does not depend on the count of open pages.
type revisionWatcher struct {
	loadRevision func(ctx context.Context, locationID uuid.UUID) (string, error)

	mutex               sync.Mutex
	watchesByLocationID map[uuid.UUID]*locationWatch
	subscriberCount     int
	countsByClientIP    map[string]int
}

type locationWatch struct {
	subscribers map[chan string]struct{}
	changed     chan struct{}
	stop        context.CancelFunc
}

func newRevisionWatcher(loadRevision func(context.Context, uuid.UUID) (string, error)) *revisionWatcher {
	return &revisionWatcher{loadRevision: loadRevision, watchesByLocationID: map[uuid.UUID]*locationWatch{}, countsByClientIP: map[string]int{}}
}

func (watcher *revisionWatcher) subscribe(ctx context.Context, locationID uuid.UUID, clientIP string) (<-chan string, error) {
	watcher.mutex.Lock()
	defer watcher.mutex.Unlock()
	if watcher.subscriberCount >= maxSubscriberCount || watcher.countsByClientIP[clientIP] >= maxSubscribersPerClient {
		return nil, errTooManySubscribers
	}
	watch := watcher.watchesByLocationID[locationID]
	if watch == nil {
		loopCtx, stop := context.WithCancel(context.Background())
		watch = &locationWatch{subscribers: map[chan string]struct{}{}, changed: make(chan struct{}, 1), stop: stop}
		watcher.watchesByLocationID[locationID] = watch
		go watcher.runLoop(loopCtx, locationID, watch)
	}
	subscriber := make(chan string, 1)
	watch.subscribers[subscriber] = struct{}{}
	watcher.subscriberCount++
	watcher.countsByClientIP[clientIP]++
	context.AfterFunc(ctx, func() { watcher.unsubscribe(locationID, clientIP, subscriber) })
	return subscriber, nil
}

func (watcher *revisionWatcher) unsubscribe(locationID uuid.UUID, clientIP string, subscriber chan string) {
	watcher.mutex.Lock()
	defer watcher.mutex.Unlock()
	watch := watcher.watchesByLocationID[locationID]
	delete(watch.subscribers, subscriber)
	watcher.subscriberCount--
	watcher.countsByClientIP[clientIP]--
	if watcher.countsByClientIP[clientIP] == 0 {
		delete(watcher.countsByClientIP, clientIP)
	}
	if len(watch.subscribers) == 0 {
		watch.stop()
		delete(watcher.watchesByLocationID, locationID)
	}
}

func (watcher *revisionWatcher) handleEvent(event events.Event) {
	if !event.AffectsListing && event.Type != events.LocationUpdated {
		return
	}
	watcher.mutex.Lock()
	defer watcher.mutex.Unlock()
	if watch := watcher.watchesByLocationID[event.LocationID]; watch != nil {
		replaceBufferedValue(watch.changed, struct{}{})
	}
}

// runLoop polls as well, because an event can be lost and midnight has none. Polls are at
// multiples of pollInterval, so one falls on each midnight.
func (watcher *revisionWatcher) runLoop(ctx context.Context, locationID uuid.UUID, watch *locationWatch) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-watch.changed:
		case <-time.After(time.Until(time.Now().Truncate(pollInterval).Add(pollInterval))):
		}
		revision, err := watcher.loadRevision(ctx, locationID)
		if err == nil {
			watcher.broadcastRevision(watch, revision)
		} else if ctx.Err() == nil {
			slog.WarnContext(ctx, "watch listings", "locationId", locationID, "error", err)
		}
	}
}

func (watcher *revisionWatcher) broadcastRevision(watch *locationWatch, revision string) {
	watcher.mutex.Lock()
	defer watcher.mutex.Unlock()
	for subscriber := range watch.subscribers {
		replaceBufferedValue(subscriber, revision)
	}
}

// replaceBufferedValue never blocks, provided that channel has a buffer and one sender at a time.
func replaceBufferedValue[Value any](channel chan Value, value Value) {
	select {
	case <-channel:
	default:
	}
	channel <- value
}
