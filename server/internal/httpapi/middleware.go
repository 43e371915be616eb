package httpapi

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-contrib/gzip"
	"github.com/gin-gonic/gin"
	"github.com/sethvargo/go-limiter/memorystore"

	"lotside/internal/access"
	"lotside/internal/apperror"
	"lotside/internal/auth"
)

const (
	requestTimeout  = 30 * time.Second
	uploadTimeout   = 5 * time.Minute
	responseTimeout = 30 * time.Second
	actorContextKey = "actor"
)

// logRequest records the route's pattern and not the URL, which can hold a token.
func logRequest(c *gin.Context) {
	startedAt := time.Now()
	c.Next()
	slog.LogAttrs(c.Request.Context(), slog.LevelInfo, "request",
		slog.String("method", c.Request.Method),
		slog.String("route", c.FullPath()),
		slog.Int("status", c.Writer.Status()),
		slog.Int64("durationMs", time.Since(startedAt).Milliseconds()))
}

// newDeadlineMiddleware bounds a request's time. A stream has no deadline, and ends with serverCtx.
func newDeadlineMiddleware(serverCtx context.Context) gin.HandlerFunc {
	return func(c *gin.Context) {
		var ctx context.Context
		var cancel context.CancelFunc
		var readDeadline, writeDeadline time.Time
		if getPolicy(c).isStream {
			ctx, cancel = context.WithCancel(c.Request.Context())
			defer context.AfterFunc(serverCtx, cancel)()
		} else {
			readDeadline = time.Now().Add(getTimeout(getPolicy(c)))
			writeDeadline = readDeadline.Add(responseTimeout)
			ctx, cancel = context.WithDeadline(c.Request.Context(), readDeadline)
		}
		defer cancel()

		controller := http.NewResponseController(c.Writer)
		if err := errors.Join(controller.SetReadDeadline(readDeadline), controller.SetWriteDeadline(writeDeadline)); err != nil {
			respondError(c, fmt.Errorf("set connection deadlines: %w", err))
			return
		}
		c.Request = c.Request.WithContext(ctx)
		c.Next()
	}
}

func getTimeout(policy routePolicy) time.Duration {
	if policy.isUpload {
		return uploadTimeout
	}
	return requestTimeout
}

func setDefaultHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

// newCORSMiddleware opens the public routes to every origin, and the others to allowedOrigins.
func newCORSMiddleware(allowedOrigins []string) gin.HandlerFunc {
	allowPublicRead := cors.New(cors.Config{
		AllowAllOrigins: true,
		AllowMethods:    []string{http.MethodGet},
		AllowHeaders:    []string{"If-None-Match"},
		ExposeHeaders:   []string{"ETag", "Retry-After"},
		MaxAge:          time.Hour,
	})
	allowPrivateAccess := cors.New(cors.Config{
		AllowOriginFunc: func(origin string) bool { return slices.Contains(allowedOrigins, origin) },
		AllowMethods:    cors.DefaultConfig().AllowMethods,
		AllowHeaders:    []string{"Authorization", "Content-Type", "Idempotency-Key"},
		ExposeHeaders:   []string{"Content-Disposition", "Retry-After"},
		MaxAge:          time.Hour,
	})
	return func(c *gin.Context) {
		// A preflight request matches no route, so the path decides and not the policy.
		if strings.HasPrefix(c.Request.URL.Path, "/public/") {
			// Set even without an Origin header, because a shared cache can store the response.
			c.Header("Access-Control-Allow-Origin", "*")
			allowPublicRead(c)
		} else if slices.Contains(allowedOrigins, c.GetHeader("Origin")) {
			allowPrivateAccess(c)
		}
	}
}

// newRateLimitMiddleware counts requests by client address, separately in each replica.
func newRateLimitMiddleware(serverCtx context.Context, requestsPerMinute uint64) (gin.HandlerFunc, error) {
	limiter, err := memorystore.New(&memorystore.Config{
		Tokens: requestsPerMinute, Interval: time.Minute, SweepInterval: time.Minute, SweepMinTTL: 2 * time.Minute,
	})
	if err != nil {
		return nil, fmt.Errorf("create rate limiter: %w", err)
	}
	context.AfterFunc(serverCtx, func() { _ = limiter.Close(serverCtx) })
	return func(c *gin.Context) {
		group := getPolicy(c).rateLimitGroup
		if group == "" {
			return
		}
		_, _, resetAt, isAllowed, err := limiter.Take(c.Request.Context(), group+" "+c.ClientIP())
		if err != nil {
			respondError(c, errUnavailable)
		} else if !isAllowed {
			c.Header("Retry-After", strconv.Itoa(int(time.Until(time.Unix(0, int64(resetAt))).Seconds())+1))
			respondError(c, errRateLimited)
		}
	}, nil
}

// newAuthenticationMiddleware needs a session for every route that openapi.yaml does not exempt.
func newAuthenticationMiddleware(service *auth.Service) gin.HandlerFunc {
	return func(c *gin.Context) {
		isUnknownRoute := c.FullPath() == ""
		if isUnknownRoute || getPolicy(c).isAnonymous {
			return
		}
		scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
		if !strings.EqualFold(scheme, "Bearer") {
			respondError(c, apperror.ErrUnauthorized)
			return
		}
		actor, err := service.Authenticate(c.Request.Context(), token)
		if err != nil {
			respondError(c, err)
			return
		}
		c.Set(actorContextKey, actor)
	}
}

// getActor returns the signed-in user. It panics on an anonymous route.
func getActor(c *gin.Context) access.Actor {
	actor, _ := c.MustGet(actorContextKey).(access.Actor)
	return actor
}

// newCompressionMiddleware skips streams, which gzip would buffer, and media, which is compressed.
func newCompressionMiddleware() gin.HandlerFunc {
	compress := gzip.Gzip(gzip.BestSpeed, gzip.WithExcludedPaths([]string{"/media/"}))
	return func(c *gin.Context) {
		if !getPolicy(c).isStream {
			compress(c)
		}
	}
}
