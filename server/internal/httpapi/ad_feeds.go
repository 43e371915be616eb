package httpapi

import (
	"fmt"
	"io"
	"net/http"
	"os"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"lotside/internal/adfeed"
)

func (h *handlers) GetGoogleFeed(c *gin.Context, locationID uuid.UUID) {
	if err := h.sendAdFeed(c, locationID, adfeed.Google); err != nil {
		respondError(c, err)
	}
}

func (h *handlers) GetMetaFeed(c *gin.Context, locationID uuid.UUID) {
	if err := h.sendAdFeed(c, locationID, adfeed.Meta); err != nil {
		respondError(c, err)
	}
}

// sendAdFeed completes the feed in a temporary file before it sends a status. A channel would
// take a truncated 200 as the removal of the remaining vehicles.
func (h *handlers) sendAdFeed(c *gin.Context, locationID uuid.UUID, format adfeed.Format) error {
	revision, err := h.Listings.LoadRevision(c.Request.Context(), locationID)
	if err != nil || respondIfNotModified(c, revision) {
		return err
	}
	file, err := os.CreateTemp("", "lotside-feed-*.csv")
	if err != nil {
		return fmt.Errorf("create temporary feed file: %w", err)
	}
	defer func() {
		_ = file.Close()
		_ = os.Remove(file.Name())
	}()

	if err := h.Listings.WriteFeed(c.Request.Context(), file, locationID, format); err != nil {
		return err
	}
	info, err := file.Stat()
	if err != nil {
		return fmt.Errorf("get size of temporary feed file: %w", err)
	}
	c.DataFromReader(http.StatusOK, info.Size(), "text/csv; charset=utf-8", io.NewSectionReader(file, 0, info.Size()), nil)
	return nil
}
