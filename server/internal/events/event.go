// Package events tells every replica about committed changes. Delivery is best effort: a
// receiver that must not miss a change also reads changeSequence from PostgreSQL.
package events

import (
	"github.com/google/uuid"

	"lotside/internal/api"
)

// Type says what changed, and so which fields of an Event are set.
type Type string

const (
	// VehicleUpdated sets LocationID, ChangeSequence, Vehicle and AffectsListing.
	VehicleUpdated Type = "vehicle.updated"
	// PhotoUpdated sets the same fields as VehicleUpdated, and Photos.
	PhotoUpdated Type = "photo.updated"
	// VehiclesImported stands for a batch of changes. It sets LocationID, ChangeSequence and
	// AffectsListing.
	VehiclesImported Type = "vehicles.imported"
	// LocationUpdated sets LocationID.
	LocationUpdated Type = "location.updated"
	// FeedItemPublished sets FeedItem.
	FeedItemPublished Type = "feed.item"
	// AccessChanged follows a change of a user's sessions or memberships. It sets UserID.
	AccessChanged Type = "access.changed"
)

// Event is one committed change. Listeners share it and must not modify it.
type Event struct {
	Type           Type      `json:"type"`
	LocationID     uuid.UUID `json:"locationId,omitzero"`
	UserID         uuid.UUID `json:"userId,omitzero"`
	ChangeSequence int64     `json:"changeSequence,omitzero"`
	// Vehicle includes dealer cost.
	Vehicle *api.Vehicle `json:"vehicle,omitzero"`
	Photos  []api.Photo  `json:"photos,omitzero"`
	// AffectsListing is true when the change is visible to the public.
	AffectsListing bool          `json:"affectsListing,omitzero"`
	FeedItem       *api.FeedItem `json:"feedItem,omitzero"`
}
