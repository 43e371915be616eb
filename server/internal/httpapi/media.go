package httpapi

import (
	"errors"
	"io/fs"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"lotside/internal/apperror"
)

func (h *handlers) GetMediaFile(c *gin.Context, category, fileName string) {
	file, err := h.resources.Media.OpenFile(category + "/" + fileName)
	if errors.Is(err, fs.ErrNotExist) {
		err = apperror.ErrNotFound
	}
	if err != nil {
		respondError(c, err)
		return
	}
	defer func() { _ = file.Close() }()

	// A weak signal needs minutes for an app update's bundle.
	if err := http.NewResponseController(c.Writer).SetWriteDeadline(time.Now().Add(uploadTimeout)); err != nil {
		respondError(c, err)
		return
	}
	c.Header("Cache-Control", "public, max-age=31536000, immutable")
	c.Header("Access-Control-Allow-Origin", "*")
	c.Header("Content-Security-Policy", "sandbox")
	http.ServeContent(c.Writer, c.Request, fileName, time.Time{}, file)
}
