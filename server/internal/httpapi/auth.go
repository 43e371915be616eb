package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"lotside/internal/api"
)

func (h *handlers) SignInWithPassword(c *gin.Context) {
	if request, ok := bindJSON[api.PasswordSignInRequest](c); ok {
		result, err := h.Auth.SignInWithPassword(c.Request.Context(), request)
		respondJSON(c, http.StatusOK, result, err)
	}
}

func (h *handlers) CompleteMFAChallenge(c *gin.Context) {
	if request, ok := bindJSON[api.MFAChallengeRequest](c); ok {
		token, err := h.Auth.CompleteMFAChallenge(c.Request.Context(), request)
		respondJSON(c, http.StatusOK, token, err)
	}
}

func (h *handlers) SignOut(c *gin.Context) {
	respondNoContent(c, h.Auth.SignOut(c.Request.Context(), getActor(c)))
}

func (h *handlers) Reauthenticate(c *gin.Context) {
	if request, ok := bindJSON[api.ReauthenticationRequest](c); ok {
		respondNoContent(c, h.Auth.Reauthenticate(c.Request.Context(), getActor(c), request.Password))
	}
}

func (h *handlers) RequestPasswordReset(c *gin.Context) {
	if request, ok := bindJSON[api.PasswordResetRequest](c); ok {
		respondNoContent(c, h.Auth.RequestPasswordReset(c.Request.Context(), request.Email))
	}
}
