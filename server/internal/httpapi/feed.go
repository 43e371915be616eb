package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
)

func (h *handlers) GetFeed(c *gin.Context) {
	feed, err := h.Announcements.GetFeed(c.Request.Context(), getActor(c))
	respondJSON(c, http.StatusOK, feed, err)
}

func (h *handlers) MarkFeedRead(c *gin.Context) {
	respondNoContent(c, h.Announcements.MarkFeedRead(c.Request.Context(), getActor(c)))
}
