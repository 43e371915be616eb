package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"lotside/internal/api"
)

func (h *handlers) UpdateLocationDetails(c *gin.Context, locationID uuid.UUID) {
	if details, ok := bindJSON[api.LocationDetails](c); ok {
		location, err := h.Dealership.UpdateDetails(c.Request.Context(), getActor(c), locationID, details)
		respondJSON(c, http.StatusOK, location, err)
	}
}

func (h *handlers) UpdateFinanceDefaults(c *gin.Context, locationID uuid.UUID) {
	if defaults, ok := bindJSON[api.FinanceDefaults](c); ok {
		location, err := h.Dealership.UpdateFinanceDefaults(c.Request.Context(), getActor(c), locationID, defaults)
		respondJSON(c, http.StatusOK, location, err)
	}
}

func (h *handlers) ListDisclaimers(c *gin.Context, locationID uuid.UUID) {
	disclaimers, err := h.Dealership.ListDisclaimers(c.Request.Context(), getActor(c), locationID)
	respondJSON(c, http.StatusOK, disclaimers, err)
}

func (h *handlers) CreateDisclaimer(c *gin.Context, locationID uuid.UUID) {
	if request, ok := bindJSON[api.DisclaimerRequest](c); ok {
		disclaimer, err := h.Dealership.CreateDisclaimer(c.Request.Context(), getActor(c), locationID, request)
		respondJSON(c, http.StatusCreated, disclaimer, err)
	}
}

func (h *handlers) UpdateDisclaimer(c *gin.Context, locationID, disclaimerID uuid.UUID) {
	if request, ok := bindJSON[api.DisclaimerRequest](c); ok {
		disclaimer, err := h.Dealership.UpdateDisclaimer(c.Request.Context(), getActor(c), locationID, disclaimerID, request)
		respondJSON(c, http.StatusOK, disclaimer, err)
	}
}

func (h *handlers) DeleteDisclaimer(c *gin.Context, locationID, disclaimerID uuid.UUID) {
	respondNoContent(c, h.Dealership.DeleteDisclaimer(c.Request.Context(), getActor(c), locationID, disclaimerID))
}
