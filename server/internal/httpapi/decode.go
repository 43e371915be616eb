package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"lotside/internal/api"
)

func (h *handlers) DecodeVIN(c *gin.Context, vin api.VIN, params api.DecodeVINParams) {
	decoded, err := h.Decoder.DecodeForActor(c.Request.Context(), getActor(c), vin, params.LocationID)
	respondJSON(c, http.StatusOK, decoded, err)
}
