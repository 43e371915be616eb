package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"lotside/internal/api"
)

func (h *handlers) GetProfile(c *gin.Context) {
	profile, err := h.Auth.GetProfile(c.Request.Context(), getActor(c))
	respondJSON(c, http.StatusOK, profile, err)
}

func (h *handlers) UpdateProfile(c *gin.Context) {
	if patch, ok := bindJSON[api.ProfilePatch](c); ok {
		user, err := h.Auth.UpdateProfile(c.Request.Context(), getActor(c), patch)
		respondJSON(c, http.StatusOK, user, err)
	}
}

func (h *handlers) ChangePassword(c *gin.Context) {
	if request, ok := bindJSON[api.PasswordChangeRequest](c); ok {
		respondNoContent(c, h.Auth.ChangePassword(c.Request.Context(), getActor(c), request))
	}
}

func (h *handlers) StartMFAEnrollment(c *gin.Context) {
	enrollment, err := h.Auth.StartMFAEnrollment(c.Request.Context(), getActor(c))
	respondJSON(c, http.StatusOK, enrollment, err)
}

func (h *handlers) CompleteMFAEnrollment(c *gin.Context) {
	if request, ok := bindJSON[api.MFACodeRequest](c); ok {
		recoveryCodes, err := h.Auth.CompleteMFAEnrollment(c.Request.Context(), getActor(c), request.Code)
		respondJSON(c, http.StatusOK, recoveryCodes, err)
	}
}

func (h *handlers) RemoveMFA(c *gin.Context) {
	respondNoContent(c, h.Auth.RemoveMFA(c.Request.Context(), getActor(c)))
}
