package realtime

import (
	"encoding/json"
	"sync"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/events"
)

// notification is an event on its way to many sockets. It is encoded once for each role.
type notification struct {
	event          events.Event
	mutex          sync.Mutex
	messagesByRole map[api.Role][]byte
}

func newNotification(event events.Event) *notification {
	return &notification{event: event, messagesByRole: map[api.Role][]byte{}}
}

func (shared *notification) encodeForRole(role api.Role) ([]byte, error) {
	shared.mutex.Lock()
	defer shared.mutex.Unlock()
	if message, isEncoded := shared.messagesByRole[role]; isEncoded {
		return message, nil
	}
	message, err := json.Marshal(buildSocketEvent(shared.event, role))
	if err != nil {
		return nil, err
	}
	shared.messagesByRole[role] = message
	return message, nil
}

func buildSocketEvent(event events.Event, role api.Role) api.SocketEvent {
	message := api.SocketEvent{Type: api.SocketEventType(event.Type), Item: event.FeedItem}
	if event.Type == events.FeedItemPublished {
		return message
	}
	message.LocationID = &event.LocationID
	if event.Vehicle != nil {
		message.ChangeSequence = &event.ChangeSequence
		message.Vehicle = &api.Vehicle{
			VehicleState:  event.Vehicle.VehicleState,
			VehicleFields: access.RedactFields(event.Vehicle.VehicleFields, role),
		}
	}
	if event.Type == events.PhotoUpdated {
		message.VehicleID = &event.Vehicle.ID
		message.Photos = new(append([]api.Photo{}, event.Photos...))
	}
	return message
}
