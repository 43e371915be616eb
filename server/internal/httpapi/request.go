package httpapi

import (
	"errors"
	"fmt"
	"io"
	"io/fs"
	"mime/multipart"
	"net/http"
	"net/url"
	"os"
	"strings"

	"github.com/gin-gonic/gin"

	"lotside/internal/apperror"
	"lotside/internal/validation"
)

const (
	megabyte     = 1 << 20
	maxBodyBytes = megabyte
	// multipartOverheadBytes allows for the boundaries and small fields around an uploaded file.
	multipartOverheadBytes = 64 << 10
	// Larger uploads wait in a temporary file instead of in memory.
	maxBufferedUploadBytes = 2 * megabyte
)

// checkRequestText refuses a URL or idempotency key that PostgreSQL could not take as a parameter.
func checkRequestText(c *gin.Context) {
	query, err := url.QueryUnescape(c.Request.URL.RawQuery)
	if err != nil {
		respondError(c, apperror.Malformed("The query string has an invalid percent-encoding."))
		return
	}
	if !validation.IsStorableText(c.Request.URL.Path + " " + query + " " + c.GetHeader("Idempotency-Key")) {
		respondError(c, validation.ErrUnstorableText)
	}
}

// bindJSON decodes and validates the body. If it returns false, it has sent the error.
func bindJSON[Request any](c *gin.Context) (Request, bool) {
	var request Request
	body, err := readBody(c, gin.MIMEJSON)
	if err == nil {
		err = validation.DecodeJSON(body, &request)
	}
	if err != nil {
		respondError(c, err)
		return request, false
	}
	return request, validateInput(c, request)
}

// bindForm decodes the body of an HTML form. If it returns false, it has sent the error.
func bindForm(c *gin.Context) (url.Values, bool) {
	body, err := readBody(c, gin.MIMEPOSTForm)
	if err != nil {
		respondError(c, err)
		return nil, false
	}
	form, err := url.ParseQuery(string(body))
	if err != nil || !hasStorableValues(form) {
		respondError(c, validation.ErrUnstorableText)
		return nil, false
	}
	return form, true
}

// validateInput checks the binding tags of a body or of an operation's parameters. If it returns
// false, it has sent the error.
func validateInput(c *gin.Context, input any) bool {
	err := validation.ValidateStruct(input)
	if err != nil {
		respondError(c, err)
	}
	return err == nil
}

// receiveUpload calls handle with the multipart part named "file", or sends an error. Inside
// handle, c.PostForm returns the other parts.
func receiveUpload(c *gin.Context, maxFileBytes int64, handle func(file multipart.File, header *multipart.FileHeader)) {
	if err := parseMultipartBody(c, maxFileBytes); err != nil {
		respondError(c, err)
		return
	}
	defer func() { _ = c.Request.MultipartForm.RemoveAll() }()
	file, header, err := c.Request.FormFile("file")
	if err != nil {
		respondError(c, apperror.Malformed(`The upload has no part named "file".`))
		return
	}
	defer func() { _ = file.Close() }()

	switch {
	case header.Size > maxFileBytes:
		respondError(c, newTooLargeError(maxFileBytes))
	case !validation.IsStorableText(header.Filename) || !hasStorableValues(c.Request.PostForm):
		respondError(c, validation.ErrUnstorableText)
	default:
		handle(file, header)
	}
}

func parseMultipartBody(c *gin.Context, maxFileBytes int64) error {
	if err := limitBody(c, gin.MIMEMultipartPOSTForm, maxFileBytes+multipartOverheadBytes); err != nil {
		return err
	}
	return convertReadError(c.Request.ParseMultipartForm(maxBufferedUploadBytes))
}

func readBody(c *gin.Context, contentType string) ([]byte, error) {
	if err := limitBody(c, contentType, maxBodyBytes); err != nil {
		return nil, err
	}
	body, err := io.ReadAll(c.Request.Body)
	return body, convertReadError(err)
}

func limitBody(c *gin.Context, contentType string, maxBytes int64) error {
	if c.Request.ContentLength > maxBytes {
		return newTooLargeError(maxBytes)
	}
	if !strings.EqualFold(c.ContentType(), contentType) {
		return apperror.UnsupportedMedia("Content-Type must be " + contentType + ".")
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes)
	return nil
}

func convertReadError(err error) error {
	if err == nil {
		return nil
	}
	if limitError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return newTooLargeError(limitError.Limit)
	}
	// A failure of the temporary file or a timeout is worth a retry, so it is not a 4xx.
	if _, ok := errors.AsType[*fs.PathError](err); ok || errors.Is(err, os.ErrDeadlineExceeded) {
		return fmt.Errorf("read request body: %w", err)
	}
	return apperror.Malformed("The request body is incomplete or malformed.")
}

func newTooLargeError(maxBytes int64) error {
	return apperror.TooLarge(fmt.Sprintf("This is too large. The limit is %d MB.", maxBytes/megabyte))
}

func hasStorableValues(form url.Values) bool {
	for _, values := range form {
		if !validation.IsStorableText(strings.Join(values, " ")) {
			return false
		}
	}
	return true
}
