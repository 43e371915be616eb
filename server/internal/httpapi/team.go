package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"lotside/internal/api"
)

func (h *handlers) GetTeam(c *gin.Context, locationID uuid.UUID) {
	team, err := h.Team.GetTeam(c.Request.Context(), getActor(c), locationID)
	respondJSON(c, http.StatusOK, team, err)
}

func (h *handlers) ChangeMemberRole(c *gin.Context, locationID, userID uuid.UUID) {
	if request, ok := bindJSON[api.RoleRequest](c); ok {
		respondNoContent(c, h.Team.ChangeRole(c.Request.Context(), getActor(c), locationID, userID, request.Role))
	}
}

func (h *handlers) RemoveMember(c *gin.Context, locationID, userID uuid.UUID) {
	respondNoContent(c, h.Team.RemoveMember(c.Request.Context(), getActor(c), locationID, userID))
}

func (h *handlers) CreateInvitation(c *gin.Context, locationID uuid.UUID) {
	if request, ok := bindJSON[api.InvitationRequest](c); ok {
		invitation, err := h.Team.CreateInvitation(c.Request.Context(), getActor(c), locationID, request)
		respondJSON(c, http.StatusCreated, invitation, err)
	}
}

func (h *handlers) ResendInvitation(c *gin.Context, locationID, invitationID uuid.UUID) {
	respondNoContent(c, h.Team.ResendInvitation(c.Request.Context(), getActor(c), locationID, invitationID))
}

func (h *handlers) DeleteInvitation(c *gin.Context, locationID, invitationID uuid.UUID) {
	respondNoContent(c, h.Team.DeleteInvitation(c.Request.Context(), getActor(c), locationID, invitationID))
}
