package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"lotside/internal/api"
	"lotside/internal/inventory"
)

func (h *handlers) ListVehicles(c *gin.Context, locationID uuid.UUID, params api.ListVehiclesParams) {
	if !validateInput(c, params) {
		return
	}
	page, err := h.Inventory.ListVehicles(c.Request.Context(), getActor(c), locationID, params)
	respondJSON(c, http.StatusOK, page, err)
}

func (h *handlers) ListVehicleChanges(c *gin.Context, locationID uuid.UUID, params api.ListVehicleChangesParams) {
	if !validateInput(c, params) {
		return
	}
	page, err := h.Inventory.ListChanges(c.Request.Context(), getActor(c), locationID, params)
	respondJSON(c, http.StatusOK, page, err)
}

func (h *handlers) SuggestStockNumber(c *gin.Context, locationID uuid.UUID, params api.SuggestStockNumberParams) {
	if !validateInput(c, params) {
		return
	}
	suggestion, err := h.Inventory.SuggestStockNumber(c.Request.Context(), getActor(c), locationID, params.Condition)
	respondJSON(c, http.StatusOK, suggestion, err)
}

func (h *handlers) CreateVehicle(c *gin.Context, params api.CreateVehicleParams) {
	input, ok := bindJSON[api.NewVehicle](c)
	if !ok || !validateInput(c, params) {
		return
	}
	vehicle, err := h.Inventory.CreateVehicle(c.Request.Context(), getActor(c), input, params.IdempotencyKey)
	respondJSON(c, http.StatusCreated, vehicle, err)
}

func (h *handlers) GetVehicle(c *gin.Context, vehicleID uuid.UUID) {
	vehicle, err := h.Inventory.GetVehicle(c.Request.Context(), getActor(c), vehicleID)
	respondJSON(c, http.StatusOK, vehicle, err)
}

func (h *handlers) UpdateVehicle(c *gin.Context, vehicleID uuid.UUID, params api.UpdateVehicleParams) {
	update, ok := bindJSON[api.VehicleUpdate](c)
	if !ok || !validateInput(c, params) {
		return
	}
	vehicle, err := h.Inventory.UpdateVehicle(c.Request.Context(), newChangeRequest(c, vehicleID, params.IdempotencyKey), update)
	respondJSON(c, http.StatusOK, vehicle, err)
}

func (h *handlers) PublishVehicle(c *gin.Context, vehicleID uuid.UUID, params api.PublishVehicleParams) {
	h.changeVehicleStatus(c, vehicleID, transitionParams(params), inventory.Publish)
}

func (h *handlers) UnpublishVehicle(c *gin.Context, vehicleID uuid.UUID, params api.UnpublishVehicleParams) {
	h.changeVehicleStatus(c, vehicleID, transitionParams(params), inventory.Unpublish)
}

func (h *handlers) SellVehicle(c *gin.Context, vehicleID uuid.UUID, params api.SellVehicleParams) {
	h.changeVehicleStatus(c, vehicleID, transitionParams(params), inventory.Sell)
}

func (h *handlers) ArchiveVehicle(c *gin.Context, vehicleID uuid.UUID, params api.ArchiveVehicleParams) {
	h.changeVehicleStatus(c, vehicleID, transitionParams(params), inventory.Archive)
}

func (h *handlers) RestoreVehicle(c *gin.Context, vehicleID uuid.UUID, params api.RestoreVehicleParams) {
	h.changeVehicleStatus(c, vehicleID, transitionParams(params), inventory.Restore)
}

// transitionParams is the parameters that every status route has.
type transitionParams api.PublishVehicleParams

func (h *handlers) changeVehicleStatus(c *gin.Context, vehicleID uuid.UUID, params transitionParams, transition inventory.Transition) {
	if !validateInput(c, params) {
		return
	}
	vehicle, err := h.Inventory.ChangeStatus(c.Request.Context(), newChangeRequest(c, vehicleID, params.IdempotencyKey), transition)
	respondJSON(c, http.StatusOK, vehicle, err)
}

func newChangeRequest(c *gin.Context, vehicleID uuid.UUID, idempotencyKey string) inventory.ChangeRequest {
	return inventory.ChangeRequest{Actor: getActor(c), VehicleID: vehicleID, IdempotencyKey: idempotencyKey}
}
