package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
)

const readinessTimeout = 3 * time.Second

func (h *handlers) GetHealth(c *gin.Context) {
	c.Status(http.StatusNoContent)
}

func (h *handlers) ProbeHealth(c *gin.Context) {
	c.Status(http.StatusNoContent)
}

// GetReadiness ignores Redis, because every request can be served without it.
func (h *handlers) GetReadiness(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), readinessTimeout)
	defer cancel()
	if err := h.resources.Pool.PingContext(ctx); err != nil {
		respondError(c, errUnavailable)
		return
	}
	c.Status(http.StatusNoContent)
}
