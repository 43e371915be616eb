package httpapi

import (
	"log/slog"

	"github.com/gin-gonic/gin"

	"lotside/internal/listingpage"
)

func respondErrorPage(c *gin.Context, status int) {
	page, err := listingpage.RenderError(status)
	if err != nil {
		slog.ErrorContext(c.Request.Context(), "render error page", "error", err)
	}
	c.Abort()
	c.Data(status, listingpage.ContentType, page.HTML)
}
