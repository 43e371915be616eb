package httpapi

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"os"
	"runtime/debug"
	"strings"
	"syscall"

	"github.com/gin-gonic/gin"

	"lotside/internal/apperror"
	"lotside/internal/database"
)

var (
	errMethodNotAllowed = apperror.New(http.StatusMethodNotAllowed, "method_not_allowed", "This address does not support the method.")
	errRateLimited      = apperror.New(http.StatusTooManyRequests, "rate_limited", "Too many requests. Try again in a minute.")
	errInternal         = apperror.New(http.StatusInternalServerError, "internal_error", "The server had a problem. Try again.")
	errUnavailable      = apperror.New(http.StatusServiceUnavailable, "unavailable", "The server is busy. Try again shortly.")
	errStorageFull      = apperror.New(http.StatusInsufficientStorage, "storage_full", "The server's storage is full.")
)

// respondJSON sends a service's result: body with status, or err.
func respondJSON(c *gin.Context, status int, body any, err error) {
	if err != nil {
		respondError(c, err)
		return
	}
	c.JSON(status, body)
}

// respondNoContent sends a 204, or err.
func respondNoContent(c *gin.Context, err error) {
	if err != nil {
		respondError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

// respondError sends an apperror.Error as it is. Any other error is logged and stays private.
// A browser that opened a link gets a page instead of JSON.
func respondError(c *gin.Context, err error) {
	refusal, ok := errors.AsType[*apperror.Error](err)
	if !ok {
		refusal = classifyFailure(err)
		if !errors.Is(err, context.Canceled) {
			slog.ErrorContext(c.Request.Context(), "request failed", "route", c.FullPath(), "error", err)
		}
	}
	isAPICall := c.GetHeader("Authorization") != "" || c.ContentType() == gin.MIMEJSON
	if !isAPICall && c.NegotiateFormat(gin.MIMEJSON, gin.MIMEHTML) == gin.MIMEHTML {
		respondErrorPage(c, refusal.Status)
		return
	}
	c.AbortWithStatusJSON(refusal.Status, refusal.Body)
}

func classifyFailure(err error) *apperror.Error {
	switch {
	case errors.Is(err, syscall.ENOSPC):
		return errStorageFull
	case database.IsUnavailable(err), errors.Is(err, context.Canceled),
		errors.Is(err, context.DeadlineExceeded), errors.Is(err, os.ErrDeadlineExceeded):
		return errUnavailable
	default:
		return errInternal
	}
}

// respondToParameterError keeps the start of a generated message, which names the parameter.
func respondToParameterError(c *gin.Context, err error, _ int) {
	summary, _, _ := strings.Cut(err.Error(), ":")
	respondError(c, apperror.Malformed(summary+"."))
}

func respondToPanic(c *gin.Context, recovered any) {
	respondError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}
