package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"lotside/internal/api"
)

func (h *handlers) GetUpdateManifest(c *gin.Context, params api.GetUpdateManifestParams) {
	if !validateInput(c, params) {
		return
	}
	c.Header("expo-protocol-version", "1")
	c.Header("expo-sfv-version", "0")
	update, err := h.AppUpdates.FindUpdate(c.Request.Context(), params)
	if err != nil || update == nil {
		respondNoContent(c, err)
		return
	}
	contentType, body, err := update.EncodeResponse()
	if err != nil {
		respondError(c, err)
		return
	}
	c.Data(http.StatusOK, contentType, body)
}
