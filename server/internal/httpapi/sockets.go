package httpapi

import "github.com/gin-gonic/gin"

func (h *handlers) OpenSocket(c *gin.Context) {
	if err := h.Sockets.ServeSocket(c.Writer, c.Request); err != nil {
		respondError(c, err)
	}
}
