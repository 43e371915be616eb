package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"lotside/internal/api"
)

func (h *handlers) ListLocationActivity(c *gin.Context, locationID uuid.UUID, params api.ListLocationActivityParams) {
	if !validateInput(c, params) {
		return
	}
	page, err := h.Inventory.ListLocationActivity(c.Request.Context(), getActor(c), locationID, params.Limit, params.Cursor)
	respondJSON(c, http.StatusOK, page, err)
}

func (h *handlers) ListVehicleActivity(c *gin.Context, vehicleID uuid.UUID, params api.ListVehicleActivityParams) {
	if !validateInput(c, params) {
		return
	}
	page, err := h.Inventory.ListVehicleActivity(c.Request.Context(), getActor(c), vehicleID, params.Limit, params.Cursor)
	respondJSON(c, http.StatusOK, page, err)
}

func (h *handlers) GetLocationStatistics(c *gin.Context, locationID uuid.UUID) {
	statistics, err := h.Inventory.GetStatistics(c.Request.Context(), getActor(c), locationID)
	respondJSON(c, http.StatusOK, statistics, err)
}
