package realtime

import (
	"context"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/events"
	"lotside/internal/infra"
	"lotside/internal/money"
	"lotside/internal/testutil"
	"lotside/internal/testutil/seed"
)

// fixture is a hub on loopback. It is also the hub's Authenticator, and a token is a user id.
type fixture struct {
	*infra.Resources
	hub           *Hub
	socketURL     string
	locationID    uuid.UUID
	actorsByToken sync.Map
}

type testClient struct {
	*websocket.Conn
	userID uuid.UUID
}

func newFixture(t *testing.T, heartbeatInterval time.Duration) *fixture {
	t.Helper()
	f := &fixture{Resources: testutil.NewResources(t)}
	f.locationID = seed.CreateLocation(t, f.DB)
	f.hub = NewHub(f.Resources, f)
	f.hub.heartbeatInterval = heartbeatInterval
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		assert.NoError(t, f.hub.ServeSocket(writer, request))
	}))
	t.Cleanup(server.Close)
	f.socketURL = "ws" + strings.TrimPrefix(server.URL, "http")
	return f
}

func (f *fixture) Authenticate(_ context.Context, token string) (access.Actor, error) {
	actor, exists := f.actorsByToken.Load(token)
	if !exists {
		return access.Actor{}, apperror.ErrUnauthorized
	}
	return actor.(access.Actor), nil
}

func (f *fixture) setRoles(userID uuid.UUID, roles map[uuid.UUID]api.Role) {
	f.actorsByToken.Store(userID.String(), access.Actor{UserID: userID, Roles: roles})
}

func (f *fixture) openSocket(t *testing.T) testClient {
	t.Helper()
	connection, response, err := websocket.DefaultDialer.DialContext(t.Context(), f.socketURL, nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(testutil.Timeout)))
	t.Cleanup(func() { _ = connection.Close() })
	return testClient{Conn: connection, userID: uuid.New()}
}

func (f *fixture) subscribeMember(t *testing.T, role api.Role) testClient {
	t.Helper()
	client := f.openSocket(t)
	f.setRoles(client.userID, map[uuid.UUID]api.Role{f.locationID: role})
	require.NoError(t, client.WriteJSON(api.SocketRequest{Type: "authenticate", Token: client.userID.String()}))
	client.sendSubscribe(t, f.locationID)
	require.Equal(t, api.SocketEventTypeSubscribed, client.readEvent(t).Type)
	return client
}

func (client testClient) sendSubscribe(t *testing.T, locationID uuid.UUID) {
	t.Helper()
	require.NoError(t, client.WriteJSON(api.SocketRequest{Type: "subscribe", LocationID: locationID}))
}

func (client testClient) readEvent(t *testing.T) api.SocketEvent {
	t.Helper()
	var event api.SocketEvent
	require.NoError(t, client.ReadJSON(&event))
	return event
}

func (client testClient) readCloseCode(t *testing.T) int {
	t.Helper()
	var err error
	for err == nil {
		_, _, err = client.ReadMessage()
	}
	var closeError *websocket.CloseError
	require.ErrorAs(t, err, &closeError)
	return closeError.Code
}

func buildVehicleEvent(eventType events.Type, locationID uuid.UUID) events.Event {
	vehicle := &api.Vehicle{VehicleFields: api.VehicleFields{DealerCost: new(money.Cents(1_800_000))}}
	return events.Event{Type: eventType, LocationID: locationID, ChangeSequence: 7, Vehicle: vehicle}
}

func TestEventCarriesDealerCostByRole(t *testing.T) {
	for _, eventType := range []events.Type{events.VehicleUpdated, events.PhotoUpdated} {
		t.Run(string(eventType), func(t *testing.T) {
			f := newFixture(t, time.Hour)
			manager := f.subscribeMember(t, api.RoleSalesManager)
			specialist := f.subscribeMember(t, api.RoleInventory)

			f.Events.Publish(buildVehicleEvent(eventType, f.locationID))

			require.Equal(t, money.Cents(1_800_000), *manager.readEvent(t).Vehicle.DealerCost)
			require.Nil(t, specialist.readEvent(t).Vehicle.DealerCost)
		})
	}
}

func TestEventOfOtherLocationIsNotSent(t *testing.T) {
	f := newFixture(t, time.Hour)
	client := f.subscribeMember(t, api.RoleAdmin)

	f.Events.Publish(buildVehicleEvent(events.VehicleUpdated, uuid.New()))
	f.Events.Publish(events.Event{Type: events.LocationUpdated, LocationID: f.locationID})

	require.Equal(t, api.SocketEventTypeLocationUpdated, client.readEvent(t).Type)
}

func TestFeedItemReachesSocket(t *testing.T) {
	f := newFixture(t, time.Hour)
	client := f.subscribeMember(t, api.RoleInventory)

	f.Events.Publish(events.Event{Type: events.FeedItemPublished, FeedItem: &api.FeedItem{Title: "Faster uploads"}})

	require.Equal(t, "Faster uploads", client.readEvent(t).Item.Title)
}

func TestEventOfOtherReplicaReachesSocket(t *testing.T) {
	f := newFixture(t, time.Hour)
	client := f.subscribeMember(t, api.RoleAdmin)
	go f.Events.Run(t.Context())
	channelPattern := "*" + f.DB.Migrator().CurrentDatabase() + ":events"
	require.Eventually(t, func() bool {
		return len(f.Redis.PubSubChannels(t.Context(), channelPattern).Val()) == 1
	}, testutil.Timeout, testutil.PollInterval)

	testutil.OpenResources(t, f.Config).Events.Publish(buildVehicleEvent(events.VehicleUpdated, f.locationID))

	require.EqualValues(t, 7, *client.readEvent(t).ChangeSequence)
}

func TestSubscribeWithoutSessionClosesSocket(t *testing.T) {
	f := newFixture(t, time.Hour)
	client := f.openSocket(t)

	client.sendSubscribe(t, f.locationID)

	require.Equal(t, 4401, client.readCloseCode(t))
}

func TestSocketThatNeverAuthenticatesIsClosed(t *testing.T) {
	client := newFixture(t, 50*time.Millisecond).openSocket(t)

	require.Equal(t, 4401, client.readCloseCode(t))
}

func TestSubscribeWithoutMembershipClosesSocket(t *testing.T) {
	client := newFixture(t, time.Hour).subscribeMember(t, api.RoleAdmin)

	client.sendSubscribe(t, uuid.New())

	require.Equal(t, 4403, client.readCloseCode(t))
}

func TestSignOutClosesSocket(t *testing.T) {
	f := newFixture(t, time.Hour)
	client := f.subscribeMember(t, api.RoleAdmin)

	f.actorsByToken.Delete(client.userID.String())
	f.Events.Publish(events.Event{Type: events.AccessChanged, UserID: client.userID})

	require.Equal(t, 4401, client.readCloseCode(t))
}

func TestDemotionHidesDealerCostFromNextEvent(t *testing.T) {
	f := newFixture(t, time.Hour)
	client := f.subscribeMember(t, api.RoleAdmin)

	f.setRoles(client.userID, map[uuid.UUID]api.Role{f.locationID: api.RoleInventory})
	f.Events.Publish(events.Event{Type: events.AccessChanged, UserID: client.userID})
	f.Events.Publish(buildVehicleEvent(events.VehicleUpdated, f.locationID))

	require.Equal(t, api.RoleInventory, *client.readEvent(t).Role)
	require.Nil(t, client.readEvent(t).Vehicle.DealerCost)
}

func TestHeartbeatNoticesRemovalWithoutEvent(t *testing.T) {
	f := newFixture(t, 2*time.Second)
	client := f.subscribeMember(t, api.RoleAdmin)

	f.setRoles(client.userID, nil)

	require.Equal(t, 4403, client.readCloseCode(t))
}

func TestImportBatchSendsStoredSequence(t *testing.T) {
	f := newFixture(t, time.Hour)
	client := f.subscribeMember(t, api.RoleAdmin)
	require.NoError(t, f.DB.Exec("UPDATE location_sequences SET change_sequence = 42").Error)

	f.Events.Publish(events.Event{Type: events.VehiclesImported, LocationID: f.locationID})

	require.EqualValues(t, 42, *client.readEvent(t).ChangeSequence)
}

func TestOversizedMessageClosesSocket(t *testing.T) {
	client := newFixture(t, time.Hour).openSocket(t)

	require.NoError(t, client.WriteMessage(websocket.TextMessage, make([]byte, 4097)))

	require.Equal(t, websocket.CloseMessageTooBig, client.readCloseCode(t))
}

func TestFullQueueDropsSocketWithoutBlockingPublisher(t *testing.T) {
	f := newFixture(t, time.Hour)
	ctx, cancel := context.WithCancelCause(t.Context())
	f.hub.replaceTopics(&socket{notifications: make(chan *notification, queueLength), cancel: cancel}, f.locationID)

	for range queueLength + 1 {
		f.Events.Publish(buildVehicleEvent(events.VehicleUpdated, f.locationID))
	}

	require.ErrorIs(t, context.Cause(ctx), errQueueFull)
}
