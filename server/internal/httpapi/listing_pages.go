package httpapi

import (
	"errors"
	"mime"
	"net/http"
	"path"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/listingpage"
)

func (h *handlers) ShowLocationPage(c *gin.Context, locationID uuid.UUID, params api.ShowLocationPageParams) {
	if !validateInput(c, params) {
		return
	}
	page, err := h.Listings.RenderLocationPage(c.Request.Context(), locationID, params)
	respondListingPage(c, page, err)
}

func (h *handlers) ShowVehiclePage(c *gin.Context, locationID, vehicleID uuid.UUID) {
	page, err := h.Listings.RenderVehiclePage(c.Request.Context(), locationID, vehicleID)
	respondListingPage(c, page, err)
}

func (h *handlers) GetPageAsset(c *gin.Context, fileName string) {
	content, err := listingpage.ReadAsset(fileName)
	if err != nil {
		respondError(c, err)
		return
	}
	respondWithETag(c, mime.TypeByExtension(path.Ext(fileName)), content)
}

func respondListingPage(c *gin.Context, page listingpage.Page, err error) {
	if errors.Is(err, apperror.ErrNotFound) {
		page, err = listingpage.RenderError(http.StatusNotFound)
	}
	if err != nil {
		respondError(c, err)
		return
	}
	c.Header("Content-Security-Policy", listingpage.ContentSecurityPolicy)
	if page.Status == http.StatusOK {
		respondWithETag(c, listingpage.ContentType, page.HTML)
	} else {
		c.Data(page.Status, listingpage.ContentType, page.HTML)
	}
}
