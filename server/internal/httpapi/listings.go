package httpapi

import (
	"fmt"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"lotside/internal/api"
)

func (h *handlers) GetPublicLocation(c *gin.Context, locationID uuid.UUID) {
	location, err := h.Listings.GetPublicLocation(c.Request.Context(), locationID)
	respondJSONWithETag(c, location, err)
}

func (h *handlers) ListListings(c *gin.Context, locationID uuid.UUID, params api.ListListingsParams) {
	if !validateInput(c, params) {
		return
	}
	page, err := h.Listings.ListListings(c.Request.Context(), locationID, params)
	respondJSONWithETag(c, page, err)
}

func (h *handlers) GetListing(c *gin.Context, locationID, vehicleID uuid.UUID) {
	listing, err := h.Listings.GetListing(c.Request.Context(), locationID, vehicleID)
	respondJSONWithETag(c, listing, err)
}

func (h *handlers) GetListingStatus(c *gin.Context, vehicleID uuid.UUID) {
	vehicle, err := h.Inventory.GetVehicle(c.Request.Context(), getActor(c), vehicleID)
	if err != nil {
		respondError(c, err)
		return
	}
	status, err := h.Listings.GetListingStatus(c.Request.Context(), vehicle)
	respondJSON(c, http.StatusOK, status, err)
}

func (h *handlers) StreamListingEvents(c *gin.Context, locationID uuid.UUID) {
	revision, laterRevisions, err := h.Listings.WatchRevisions(c.Request.Context(), locationID, c.ClientIP())
	if err != nil {
		respondError(c, err)
		return
	}
	c.Header("Content-Type", "text/event-stream")
	// nginx buffers a response unless it has this header.
	c.Header("X-Accel-Buffering", "no")
	for writeServerSentEvent(c, revision) == nil {
		select {
		case <-c.Request.Context().Done():
			return
		case revision = <-laterRevisions:
		}
	}
}

// writeServerSentEvent fails if the client has disconnected or has stopped reading.
func writeServerSentEvent(c *gin.Context, data string) error {
	controller := http.NewResponseController(c.Writer)
	if err := controller.SetWriteDeadline(time.Now().Add(responseTimeout)); err != nil {
		return err
	}
	if _, err := fmt.Fprintf(c.Writer, "data: %s\n\n", data); err != nil {
		return err
	}
	return controller.Flush()
}
