package httpapi

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"

	"lotside/internal/api"
)

const policyContextKey = "routePolicy"

// routePolicy is what the middleware needs to know of an operation in openapi.yaml. The zero
// value is the strictest.
type routePolicy struct {
	isAnonymous bool
	isUpload    bool
	isStream    bool
	// rateLimitGroup names the counter that a request uses; it is empty for no limit.
	rateLimitGroup string
}

type routeKey struct{ method, ginPath string }

type routePolicies map[routeKey]routePolicy

var loadRoutePolicies = sync.OnceValues(func() (routePolicies, error) {
	specification, err := api.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load embedded OpenAPI document: %w", err)
	}
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	policies := routePolicies{}
	for path, item := range specification.Paths.Map() {
		for method, operation := range item.Operations() {
			ginPath, policy := toGinPath.Replace(path), buildRoutePolicy(operation)
			policies[routeKey{method, ginPath}] = policy
			// Link checkers and feed downloaders send HEAD.
			if method == http.MethodGet && policy.isAnonymous && !policy.isStream {
				policies[routeKey{http.MethodHead, ginPath}] = policy
			}
		}
	}
	return policies, nil
})

func buildRoutePolicy(operation *openapi3.Operation) routePolicy {
	success := operation.Responses.Status(http.StatusOK)
	policy := routePolicy{
		isAnonymous: operation.Security != nil && len(*operation.Security) == 0,
		isUpload:    operation.RequestBody != nil && operation.RequestBody.Value.Content["multipart/form-data"] != nil,
		isStream: operation.Responses.Status(http.StatusSwitchingProtocols) != nil ||
			success != nil && success.Value.Content["text/event-stream"] != nil,
	}
	if slices.Contains(operation.Tags, "public") || policy.isAnonymous && slices.Contains(operation.Tags, "auth") {
		policy.rateLimitGroup = operation.Tags[0]
	}
	return policy
}

func (policies routePolicies) attachPolicy(c *gin.Context) {
	c.Set(policyContextKey, policies[routeKey{c.Request.Method, c.FullPath()}])
}

func getPolicy(c *gin.Context) routePolicy {
	policy, _ := c.MustGet(policyContextKey).(routePolicy)
	return policy
}
