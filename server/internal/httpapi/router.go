// Package httpapi serves openapi.yaml. A handler decodes a request, calls one service method and
// encodes the result; rules and permission checks are in the services.
package httpapi

import (
	"context"
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"

	"lotside/internal/announcement"
	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/appupdate"
	"lotside/internal/auth"
	"lotside/internal/dealership"
	"lotside/internal/importer"
	"lotside/internal/infra"
	"lotside/internal/inventory"
	"lotside/internal/listing"
	"lotside/internal/photo"
	"lotside/internal/realtime"
	"lotside/internal/team"
	"lotside/internal/vin"
	"lotside/internal/webhook"
)

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// Services are the handlers' dependencies.
type Services struct {
	Announcements *announcement.Service
	AppUpdates    *appupdate.Service
	Auth          *auth.Service
	Dealership    *dealership.Service
	Decoder       *vin.Decoder
	Importer      *importer.Service
	Inventory     *inventory.Service
	Listings      *listing.Service
	Photos        *photo.Service
	Sockets       *realtime.Hub
	Team          *team.Service
	Webhooks      *webhook.Service
}

// handlers implements api.ServerInterface, with one file for each resource.
type handlers struct {
	Services
	resources *infra.Resources
}

// NewRouter returns the handler of every route. Sockets and event streams close when serverCtx
// ends.
func NewRouter(serverCtx context.Context, resources *infra.Resources, services Services) (http.Handler, error) {
	policies, err := loadRoutePolicies()
	if err != nil {
		return nil, err
	}
	rateLimit, err := newRateLimitMiddleware(serverCtx, resources.Config.RateLimitPerMinute)
	if err != nil {
		return nil, err
	}

	router := gin.New()
	router.HandleMethodNotAllowed = true
	if err := router.SetTrustedProxies(resources.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("TRUSTED_PROXIES is invalid: %w", err)
	}
	router.Use(
		logRequest,
		policies.attachPolicy,
		newDeadlineMiddleware(serverCtx),
		setDefaultHeaders,
		newCORSMiddleware(resources.Config.CORSAllowedOrigins),
		rateLimit,
		newAuthenticationMiddleware(services.Auth),
		checkRequestText,
		newCompressionMiddleware(),
		// Last, because a panic that unwinds through the gzip writer sends a 200.
		gin.CustomRecoveryWithWriter(nil, respondToPanic),
	)
	router.NoRoute(func(c *gin.Context) { respondError(c, apperror.ErrNotFound) })
	router.NoMethod(func(c *gin.Context) { respondError(c, errMethodNotAllowed) })
	api.RegisterHandlersWithOptions(router, &handlers{Services: services, resources: resources},
		api.GinServerOptions{ErrorHandler: respondToParameterError})
	registerHeadRoutes(router, policies)
	return router, nil
}

// registerHeadRoutes gives each HEAD route that lacks a handler the one of its GET route.
func registerHeadRoutes(router *gin.Engine, policies routePolicies) {
	handlersByRoute := map[routeKey]gin.HandlerFunc{}
	for _, route := range router.Routes() {
		handlersByRoute[routeKey{route.Method, route.Path}] = route.HandlerFunc
	}
	for key := range policies {
		if key.method == http.MethodHead && handlersByRoute[key] == nil {
			router.HEAD(key.ginPath, handlersByRoute[routeKey{http.MethodGet, key.ginPath}])
		}
	}
}
