package httpapi

import (
	"cmp"
	"mime/multipart"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/importer"
	"lotside/internal/spreadsheet"
)

func (h *handlers) CreateImport(c *gin.Context, locationID api.LocationID, params api.CreateImportParams) {
	// The service checks this too, but only after up to 50 MB have been received.
	if err := getActor(c).RequireAdmin(locationID); err != nil {
		respondError(c, err)
		return
	}
	receiveUpload(c, spreadsheet.MaxFileBytes, func(file multipart.File, header *multipart.FileHeader) {
		upload, err := bindImportUpload(c, file, header.Filename)
		switch {
		case err != nil:
			respondError(c, err)
		case params.DryRun:
			preview, err := h.Importer.PreviewImport(c.Request.Context(), getActor(c), locationID, upload)
			respondJSON(c, http.StatusOK, preview, err)
		default:
			started, err := h.Importer.StartImport(c.Request.Context(), getActor(c), locationID, upload)
			respondJSON(c, http.StatusAccepted, started, err)
		}
	})
}

func bindImportUpload(c *gin.Context, file multipart.File, fileName string) (importer.Upload, error) {
	pricesIncludeDocFee, docFeeErr := parseFormBoolean(c, "pricesIncludeDocFee")
	checkDigitOverride, overrideErr := parseFormBoolean(c, "checkDigitOverride")
	return importer.Upload{
		FileName:            c.DefaultPostForm("fileName", fileName),
		Content:             file,
		ColumnMapping:       c.PostForm("columnMapping"),
		PricesIncludeDocFee: pricesIncludeDocFee,
		CheckDigitOverride:  checkDigitOverride,
	}, cmp.Or(docFeeErr, overrideErr)
}

func parseFormBoolean(c *gin.Context, partName string) (bool, error) {
	value, err := strconv.ParseBool(c.DefaultPostForm(partName, "false"))
	if err != nil {
		return false, apperror.Malformed(partName + " must be true or false.")
	}
	return value, nil
}

func (h *handlers) ListImports(c *gin.Context, locationID api.LocationID) {
	imports, err := h.Importer.ListImports(c.Request.Context(), getActor(c), locationID)
	respondJSON(c, http.StatusOK, imports, err)
}

func (h *handlers) GetImport(c *gin.Context, importID api.ImportID) {
	progress, err := h.Importer.GetImport(c.Request.Context(), getActor(c), importID)
	respondJSON(c, http.StatusOK, progress, err)
}

func (h *handlers) ExportVehicles(c *gin.Context, locationID api.LocationID) {
	content, err := h.Importer.ExportVehicles(c.Request.Context(), getActor(c), locationID)
	if err != nil {
		respondError(c, err)
		return
	}
	c.Header("Content-Disposition", `attachment; filename="inventory.csv"`)
	c.Data(http.StatusOK, "text/csv; charset=utf-8", content)
}
