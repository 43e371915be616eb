package httpapi

import (
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
)

// respondIfNotModified sets the ETag for version. If the client has that version, it sends a 304
// and returns true.
func respondIfNotModified(c *gin.Context, version string) bool {
	opaqueTag := `"` + version + `"`
	// The tag is weak, because it also stands for the compressed body.
	c.Header("ETag", "W/"+opaqueTag)
	c.Header("Cache-Control", "no-cache")
	isCurrent := strings.Contains(c.GetHeader("If-None-Match"), opaqueTag)
	if isCurrent {
		c.Status(http.StatusNotModified)
	}
	return isCurrent
}

// respondWithETag sends body, or a 304 if the client has it.
func respondWithETag(c *gin.Context, contentType string, body []byte) {
	digest := sha256.Sum256(body)
	if !respondIfNotModified(c, hex.EncodeToString(digest[:16])) {
		c.Data(http.StatusOK, contentType, body)
	}
}

// respondJSONWithETag is respondJSON for a result that clients may cache and revalidate.
func respondJSONWithETag(c *gin.Context, body any, err error) {
	if err != nil {
		respondError(c, err)
		return
	}
	encoded, err := json.Marshal(body)
	if err != nil {
		respondError(c, err)
		return
	}
	respondWithETag(c, "application/json; charset=utf-8", encoded)
}
