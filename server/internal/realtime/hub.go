// Package realtime pushes a location's changes to its members' WebSockets.
package realtime

import (
	"context"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"gorm.io/gorm"

	"lotside/internal/access"
	"lotside/internal/apperror"
	"lotside/internal/events"
	"lotside/internal/infra"
)

// Authenticator resolves a session token from the database.
type Authenticator interface {
	Authenticate(ctx context.Context, token string) (access.Actor, error)
}

// broadcastTopic reaches every authenticated socket. Any other topic is a user or location id.
var broadcastTopic = uuid.Max

// Hub holds this replica's sockets.
type Hub struct {
	db                *gorm.DB
	authenticator     Authenticator
	upgrader          websocket.Upgrader
	heartbeatInterval time.Duration

	mutex          sync.RWMutex
	socketsByTopic map[uuid.UUID]map[*socket]struct{}
}

// NewHub returns a hub that listens to the event bus.
func NewHub(resources *infra.Resources, authenticator Authenticator) *Hub {
	hub := &Hub{
		db:            resources.DB,
		authenticator: authenticator,
		upgrader: websocket.Upgrader{
			// A socket authenticates with a token, never a cookie, so its origin grants nothing.
			CheckOrigin: func(*http.Request) bool { return true },
			// ServeSocket returns the error, so that it gets the API's error body.
			Error: func(http.ResponseWriter, *http.Request, int, error) {},
		},
		heartbeatInterval: 10 * time.Second,
		socketsByTopic:    map[uuid.UUID]map[*socket]struct{}{},
	}
	resources.Events.Subscribe(hub.routeEvent)
	return hub
}

// ServeSocket upgrades request, and serves the socket until it closes or the request's context
// ends. It returns an error only if the upgrade fails.
func (hub *Hub) ServeSocket(writer http.ResponseWriter, request *http.Request) error {
	connection, err := hub.upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return apperror.Malformed("This address needs a WebSocket upgrade request.")
	}
	serveConnection(request.Context(), hub, connection)
	return nil
}

func (hub *Hub) routeEvent(event events.Event) {
	hub.mutex.RLock()
	defer hub.mutex.RUnlock()
	sockets := hub.socketsByTopic[getTopic(event)]
	if len(sockets) == 0 {
		return
	}
	shared := newNotification(event)
	for socket := range sockets {
		socket.enqueueNotification(shared)
	}
}

func getTopic(event events.Event) uuid.UUID {
	switch event.Type {
	case events.FeedItemPublished:
		return broadcastTopic
	case events.AccessChanged:
		return event.UserID
	default:
		return event.LocationID
	}
}

// replaceTopics makes socket receive the events of exactly topics.
func (hub *Hub) replaceTopics(subscriber *socket, topics ...uuid.UUID) {
	hub.mutex.Lock()
	defer hub.mutex.Unlock()
	for _, topic := range subscriber.topics {
		delete(hub.socketsByTopic[topic], subscriber)
		if len(hub.socketsByTopic[topic]) == 0 {
			delete(hub.socketsByTopic, topic)
		}
	}
	for _, topic := range topics {
		if hub.socketsByTopic[topic] == nil {
			hub.socketsByTopic[topic] = map[*socket]struct{}{}
		}
		hub.socketsByTopic[topic][subscriber] = struct{}{}
	}
	subscriber.topics = topics
}
