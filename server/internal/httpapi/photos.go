package httpapi

import (
	"mime/multipart"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/photo"
)

func (h *handlers) ListPhotos(c *gin.Context, vehicleID uuid.UUID) {
	list, err := h.Photos.ListPhotos(c.Request.Context(), getActor(c), vehicleID)
	respondJSON(c, http.StatusOK, list, err)
}

func (h *handlers) UploadPhoto(c *gin.Context, vehicleID uuid.UUID, params api.UploadPhotoParams) {
	if !validateInput(c, params) {
		return
	}
	receiveUpload(c, photo.MaxFileBytes, func(file multipart.File, _ *multipart.FileHeader) {
		upload := photo.Upload{Content: file, IdempotencyKey: params.IdempotencyKey}
		if text := c.PostForm("id"); text != "" {
			photoID, err := uuid.Parse(text)
			if err != nil {
				respondError(c, apperror.Malformed(`The part named "id" must be a UUID.`))
				return
			}
			upload.ID = &photoID
		}
		added, err := h.Photos.AddPhoto(c.Request.Context(), getActor(c), vehicleID, upload)
		respondJSON(c, http.StatusCreated, added, err)
	})
}

func (h *handlers) ReorderPhotos(c *gin.Context, vehicleID uuid.UUID, params api.ReorderPhotosParams) {
	order, ok := bindJSON[api.PhotoOrder](c)
	if !ok || !validateInput(c, params) {
		return
	}
	list, err := h.Photos.ReorderPhotos(c.Request.Context(), newChangeRequest(c, vehicleID, params.IdempotencyKey), order.PhotoIDs)
	respondJSON(c, http.StatusOK, list, err)
}

func (h *handlers) DeletePhoto(c *gin.Context, vehicleID, photoID uuid.UUID, params api.DeletePhotoParams) {
	if !validateInput(c, params) {
		return
	}
	respondNoContent(c, h.Photos.DeletePhoto(c.Request.Context(), newChangeRequest(c, vehicleID, params.IdempotencyKey), photoID))
}
