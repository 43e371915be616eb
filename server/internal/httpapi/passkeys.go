package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"lotside/internal/api"
)

func (h *handlers) StartPasskeySignIn(c *gin.Context) {
	challenge, err := h.Auth.StartPasskeySignIn(c.Request.Context())
	respondJSON(c, http.StatusOK, challenge, err)
}

func (h *handlers) CompletePasskeySignIn(c *gin.Context) {
	if response, ok := bindJSON[api.PasskeyResponse](c); ok {
		token, err := h.Auth.CompletePasskeySignIn(c.Request.Context(), response)
		respondJSON(c, http.StatusOK, token, err)
	}
}

func (h *handlers) StartPasskeyRegistration(c *gin.Context) {
	challenge, err := h.Auth.StartPasskeyRegistration(c.Request.Context(), getActor(c))
	respondJSON(c, http.StatusOK, challenge, err)
}

func (h *handlers) CompletePasskeyRegistration(c *gin.Context) {
	if response, ok := bindJSON[api.PasskeyResponse](c); ok {
		passkey, err := h.Auth.CompletePasskeyRegistration(c.Request.Context(), getActor(c), response)
		respondJSON(c, http.StatusCreated, passkey, err)
	}
}

func (h *handlers) ListPasskeys(c *gin.Context) {
	passkeys, err := h.Auth.ListPasskeys(c.Request.Context(), getActor(c))
	respondJSON(c, http.StatusOK, passkeys, err)
}

func (h *handlers) DeletePasskey(c *gin.Context, passkeyID uuid.UUID) {
	respondNoContent(c, h.Auth.DeletePasskey(c.Request.Context(), getActor(c), passkeyID))
}

func (h *handlers) GetAppleAssociation(c *gin.Context) {
	c.JSON(http.StatusOK, h.Auth.GetAppleAssociation())
}

func (h *handlers) GetAndroidAssociation(c *gin.Context) {
	c.JSON(http.StatusOK, h.Auth.GetAndroidAssociation())
}
