package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"lotside/internal/api"
)

func (h *handlers) GetWebsite(c *gin.Context, locationID uuid.UUID) {
	website, err := h.Webhooks.GetWebsite(c.Request.Context(), getActor(c), locationID)
	respondJSON(c, http.StatusOK, website, err)
}

func (h *handlers) SaveWebhook(c *gin.Context, locationID uuid.UUID) {
	request, ok := bindJSON[api.WebhookRequest](c)
	if !ok {
		return
	}
	webhook, err := h.Webhooks.SaveWebhook(c.Request.Context(), getActor(c), locationID, request)
	respondJSON(c, http.StatusOK, webhook, err)
}

func (h *handlers) DeleteWebhook(c *gin.Context, locationID uuid.UUID) {
	respondNoContent(c, h.Webhooks.DeleteWebhook(c.Request.Context(), getActor(c), locationID))
}

func (h *handlers) SendTestWebhook(c *gin.Context, locationID uuid.UUID) {
	delivery, err := h.Webhooks.SendTestEvent(c.Request.Context(), getActor(c), locationID)
	respondJSON(c, http.StatusOK, delivery, err)
}
