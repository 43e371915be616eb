package webhook

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"lotside/internal/api"
	"lotside/internal/listing"
)

// The types of an Event.
const (
	ListingUpdated  = "listing.updated"
	ListingRemoved  = "listing.removed"
	LocationUpdated = "location.updated"
	WebhookTest     = "webhook.test"
)

// Event is the body of a delivery.
type Event struct {
	Type      string    `json:"type"`
	Timestamp time.Time `json:"timestamp"`
	Data      EventData `json:"data"`
}

// EventData is read at each attempt, so it is at least as new as ChangeSequence, and a retry
// cannot expose a vehicle that has been unpublished since.
type EventData struct {
	LocationID     uuid.UUID           `json:"locationId"`
	ChangeSequence int64               `json:"changeSequence,omitzero"`
	VehicleID      uuid.UUID           `json:"vehicleId,omitzero"`
	Listing        *api.Listing        `json:"listing,omitzero"`
	Location       *api.PublicLocation `json:"location,omitzero"`
}

// change is the payload of deliveryJob.
type change struct {
	MessageID      uuid.UUID `json:"messageId"`
	OccurredAt     time.Time `json:"occurredAt"`
	LocationID     uuid.UUID `json:"locationId"`
	ChangeSequence int64     `json:"changeSequence"`
	// VehicleID is uuid.Nil for a change of the location itself.
	VehicleID uuid.UUID `json:"vehicleId"`
}

func newChange(locationID, vehicleID uuid.UUID, changeSequence int64) change {
	return change{
		MessageID: uuid.New(), OccurredAt: time.Now().UTC(),
		LocationID: locationID, VehicleID: vehicleID, ChangeSequence: changeSequence,
	}
}

func (service *Service) buildEvent(ctx context.Context, change change) (Event, error) {
	event := Event{
		Timestamp: change.OccurredAt,
		Data:      EventData{LocationID: change.LocationID, VehicleID: change.VehicleID, ChangeSequence: change.ChangeSequence},
	}
	if change.VehicleID == uuid.Nil {
		location, err := service.listings.GetPublicLocation(ctx, change.LocationID)
		event.Type, event.Data.Location = LocationUpdated, &location
		return event, err
	}
	current, err := service.listings.GetListing(ctx, change.LocationID, change.VehicleID)
	if errors.Is(err, listing.ErrNotListed) {
		event.Type = ListingRemoved
		return event, nil
	}
	event.Type, event.Data.Listing = ListingUpdated, &current
	return event, err
}
