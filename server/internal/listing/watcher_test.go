package listing

import (
	"context"
	"strconv"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lotside/internal/events"
)

const clientIP = "192.0.2.1"

var (
	watchedLocationID = uuid.New()
	listingEvent      = events.Event{Type: events.VehicleUpdated, LocationID: watchedLocationID, AffectsListing: true}
)

func TestWatcherLoadsOneRevisionForAllSubscribers(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		watcher, _ := newCountingWatcher()
		first, second := mustSubscribe(t.Context(), t, watcher), mustSubscribe(t.Context(), t, watcher)

		publishAndWait(watcher, listingEvent)

		require.Len(t, first, 1)
		require.Equal(t, []string{"1", "1"}, []string{<-first, <-second})
	})
}

func TestWatcherIgnoresChangeOfDraft(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		watcher, _ := newCountingWatcher()
		revisions := mustSubscribe(t.Context(), t, watcher)

		publishAndWait(watcher, events.Event{Type: events.VehicleUpdated, LocationID: watchedLocationID})

		require.Empty(t, revisions)
	})
}

func TestWatcherGivesSlowSubscriberOnlyLatestRevision(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		watcher, _ := newCountingWatcher()
		revisions := mustSubscribe(t.Context(), t, watcher)

		for range 3 {
			publishAndWait(watcher, listingEvent)
		}

		require.Equal(t, "3", <-revisions)
	})
}

func TestWatcherPollsAtMidnightWithNoEvent(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		midnight := time.Date(2027, time.March, 1, 0, 0, 0, 0, time.FixedZone("CST", -6*60*60))
		time.Sleep(time.Until(midnight) - 3*time.Second)
		watcher, _ := newCountingWatcher()

		<-mustSubscribe(t.Context(), t, watcher)

		require.WithinDuration(t, midnight, time.Now(), 0)
	})
}

func TestWatcherStopsPollingAfterLastSubscriberLeaves(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		watcher, loadCount := newCountingWatcher()
		ctx, cancel := context.WithCancel(t.Context())
		mustSubscribe(ctx, t, watcher)

		cancel()
		time.Sleep(time.Hour)

		require.Zero(t, loadCount.Load())
	})
}

func TestWatcherRefusesSubscriberPastTotalLimit(t *testing.T) {
	watcher, _ := newCountingWatcher()
	for index := range 5000 {
		require.NoError(t, trySubscribe(t.Context(), watcher, "2001:db8::"+strconv.Itoa(index)))
	}

	require.ErrorIs(t, trySubscribe(t.Context(), watcher, clientIP), errTooManySubscribers)
}

func TestWatcherRefusesOnlyClientPastItsOwnLimit(t *testing.T) {
	watcher, _ := newCountingWatcher()
	for range 100 {
		mustSubscribe(t.Context(), t, watcher)
	}

	require.ErrorIs(t, trySubscribe(t.Context(), watcher, clientIP), errTooManySubscribers)
	require.NoError(t, trySubscribe(t.Context(), watcher, "192.0.2.2"))
}

func TestWatcherAcceptsClientAgainAfterItsStreamsClose(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		watcher, _ := newCountingWatcher()
		ctx, cancel := context.WithCancel(t.Context())
		for range 100 {
			mustSubscribe(ctx, t, watcher)
		}

		cancel()
		synctest.Wait()

		require.NoError(t, trySubscribe(t.Context(), watcher, clientIP))
	})
}

// newCountingWatcher returns a watcher whose revision is the count of loads so far.
func newCountingWatcher() (*revisionWatcher, *atomic.Int64) {
	var loadCount atomic.Int64
	return newRevisionWatcher(func(context.Context, uuid.UUID) (string, error) {
		return strconv.FormatInt(loadCount.Add(1), 10), nil
	}), &loadCount
}

func mustSubscribe(ctx context.Context, t *testing.T, watcher *revisionWatcher) <-chan string {
	t.Helper()
	revisions, err := watcher.subscribe(ctx, watchedLocationID, clientIP)
	require.NoError(t, err)
	return revisions
}

func trySubscribe(ctx context.Context, watcher *revisionWatcher, clientIP string) error {
	_, err := watcher.subscribe(ctx, watchedLocationID, clientIP)
	return err
}

func publishAndWait(watcher *revisionWatcher, event events.Event) {
	watcher.handleEvent(event)
	synctest.Wait()
}
