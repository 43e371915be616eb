package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"lotside/internal/api"
)

const (
	maxMessageBytes = 4 << 10
	queueLength     = 256
	writeTimeout    = 10 * time.Second
)

// The reasons for which the server closes a socket.
var (
	errSessionEnded = &websocket.CloseError{Code: 4401, Text: "session is missing or has ended"}
	errNotMember    = &websocket.CloseError{Code: 4403, Text: "user is not a member of the location"}
	errMalformed    = &websocket.CloseError{Code: 4400, Text: "message is not a valid SocketRequest"}
	errQueueFull    = &websocket.CloseError{Code: websocket.CloseTryAgainLater, Text: "client reads too slowly"}
	errUnavailable  = &websocket.CloseError{Code: websocket.CloseGoingAway, Text: "server is unavailable"}
)

// socket is one connection. Its write loop is the only goroutine that writes to the connection
// or uses the subscription fields.
type socket struct {
	hub           *Hub
	connection    *websocket.Conn
	requests      chan api.SocketRequest
	notifications chan *notification
	cancel        context.CancelCauseFunc

	token      string
	userID     uuid.UUID
	locationID uuid.UUID
	role       api.Role
	topics     []uuid.UUID
}

func serveConnection(ctx context.Context, hub *Hub, connection *websocket.Conn) {
	ctx, cancel := context.WithCancelCause(ctx)
	defer cancel(nil)
	client := &socket{
		hub:           hub,
		connection:    connection,
		requests:      make(chan api.SocketRequest),
		notifications: make(chan *notification, queueLength),
		cancel:        cancel,
	}
	go func() { cancel(client.runReadLoop(ctx)) }()
	cause := client.runWriteLoop(ctx)
	hub.replaceTopics(client)
	client.closeConnection(cause)
}

// enqueueNotification never blocks: a client that has fallen behind is dropped, and catches up
// by changeSequence when it reconnects.
func (client *socket) enqueueNotification(shared *notification) {
	select {
	case client.notifications <- shared:
	default:
		client.cancel(errQueueFull)
	}
}

func (client *socket) runReadLoop(ctx context.Context) error {
	// Each heartbeat sends a ping, so a peer that answers none of three is gone.
	extendDeadline := func(string) error {
		return client.connection.SetReadDeadline(time.Now().Add(3*client.hub.heartbeatInterval + writeTimeout))
	}
	client.connection.SetPongHandler(extendDeadline)
	client.connection.SetReadLimit(maxMessageBytes)
	if err := extendDeadline(""); err != nil {
		return err
	}
	for {
		_, message, err := client.connection.ReadMessage()
		if err != nil {
			return errUnavailable
		}
		var request api.SocketRequest
		if err := json.Unmarshal(message, &request); err != nil {
			return errMalformed
		}
		select {
		case client.requests <- request:
		case <-ctx.Done():
			return nil
		}
	}
}

// runWriteLoop returns the reason to close the socket.
func (client *socket) runWriteLoop(ctx context.Context) error {
	heartbeat := time.NewTicker(client.hub.heartbeatInterval)
	defer heartbeat.Stop()
	var err error
	for err == nil {
		select {
		case <-ctx.Done():
			err = context.Cause(ctx)
		case request := <-client.requests:
			err = client.handleRequest(ctx, request)
		case shared := <-client.notifications:
			err = client.handleNotification(ctx, shared)
		case <-heartbeat.C:
			err = errors.Join(client.sendHeartbeat(ctx), client.writeMessage(websocket.PingMessage, nil))
		}
	}
	return err
}

func (client *socket) writeEvent(event api.SocketEvent) error {
	message, err := json.Marshal(event)
	if err != nil {
		return err
	}
	return client.writeMessage(websocket.TextMessage, message)
}

func (client *socket) writeMessage(messageType int, message []byte) error {
	if err := client.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return client.connection.WriteMessage(messageType, message)
}

// closeConnection ignores errors, because the peer is often gone already.
func (client *socket) closeConnection(cause error) {
	reason, ok := errors.AsType[*websocket.CloseError](cause)
	if !ok {
		reason = errUnavailable
	}
	_ = client.writeMessage(websocket.CloseMessage, websocket.FormatCloseMessage(reason.Code, reason.Text))
	_ = client.connection.Close()
}
