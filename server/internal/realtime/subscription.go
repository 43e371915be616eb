package realtime

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/events"
)

func (client *socket) handleRequest(ctx context.Context, request api.SocketRequest) error {
	switch {
	case request.Type == api.SocketRequestTypeAuthenticate && client.token == "":
		client.token = request.Token
		if err := client.reloadAccess(ctx); err != nil {
			return err
		}
		client.hub.replaceTopics(client, broadcastTopic, client.userID)
		return nil
	case request.Type == api.SocketRequestTypeSubscribe && request.LocationID != uuid.Nil:
		// Joining before the sequence is read leaves no gap between it and the first event.
		// Queued events are written only after sendStatus has checked the membership.
		client.locationID = request.LocationID
		client.hub.replaceTopics(client, broadcastTopic, client.userID, client.locationID)
		return client.sendStatus(ctx, api.SocketEventTypeSubscribed)
	default:
		return errMalformed
	}
}

func (client *socket) handleNotification(ctx context.Context, shared *notification) error {
	event := shared.event
	if event.Type == events.AccessChanged || event.Type == events.VehiclesImported {
		return client.sendHeartbeat(ctx)
	}
	// An event of the previous subscription must not be encoded for the new location's role.
	if event.Type != events.FeedItemPublished && event.LocationID != client.locationID {
		return nil
	}
	message, err := shared.encodeForRole(client.role)
	if err != nil {
		return err
	}
	return client.writeMessage(websocket.TextMessage, message)
}

func (client *socket) sendHeartbeat(ctx context.Context) error {
	return client.sendStatus(ctx, api.SocketEventTypeHeartbeat)
}

// sendStatus rereads the session, the role and the sequence from PostgreSQL, so a client
// notices every change even if its event was lost.
func (client *socket) sendStatus(ctx context.Context, eventType api.SocketEventType) error {
	if err := client.reloadAccess(ctx); err != nil {
		return err
	}
	if client.locationID == uuid.Nil {
		return client.writeEvent(api.SocketEvent{Type: eventType})
	}
	var changeSequence int64
	err := client.hub.db.WithContext(ctx).Table("location_sequences").Select("change_sequence").
		Where("location_id = ?", client.locationID).Scan(&changeSequence).Error
	if err != nil {
		return fmt.Errorf("load change sequence of location %s: %w", client.locationID, err)
	}
	return client.writeEvent(api.SocketEvent{
		Type: eventType, LocationID: &client.locationID, ChangeSequence: &changeSequence, Role: &client.role,
	})
}

func (client *socket) reloadAccess(ctx context.Context) error {
	actor, err := client.hub.authenticator.Authenticate(ctx, client.token)
	if _, isRefused := errors.AsType[*apperror.Error](err); isRefused {
		return errSessionEnded
	}
	if err != nil {
		return err
	}
	client.userID = actor.UserID
	if client.locationID == uuid.Nil {
		return nil
	}
	if client.role, err = actor.RequireMember(client.locationID); err != nil {
		return errNotMember
	}
	return nil
}
