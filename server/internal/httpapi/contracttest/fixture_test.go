package contracttest

import (
	"net/http"
	"path"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lotside/internal/api"
	"lotside/internal/testutil/apitest"
	"lotside/internal/testutil/seed"
	"lotside/internal/testutil/smtptest"
)

const existingVIN = "1HGCM82633A004352"

func startServer(t *testing.T) *apitest.Server {
	t.Helper()
	settings := smtptest.NewServer(t).NewConfig(t)
	settings.RateLimitPerMinute = 100_000
	return apitest.StartServer(t, settings)
}

// fixture is a new location. It creates the record behind a path parameter on first use.
type fixture struct {
	server       *apitest.Server
	locationID   uuid.UUID
	adminToken   string
	validBodies  map[string]any
	valuesByName map[string]string
}

func newFixture(t *testing.T, server *apitest.Server) *fixture {
	t.Helper()
	f := &fixture{server: server, locationID: seed.CreateLocation(t, server.DB)}
	f.adminToken = f.signInMember(t, f.locationID, api.RoleAdmin)
	f.validBodies = buildValidBodies(t, f.locationID)
	f.valuesByName = map[string]string{
		"locationId": f.locationID.String(),
		"vin":        existingVIN,
		"passkeyId":  uuid.NewString(),
		"category":   "photos",
		"fileName":   "absent.jpg",
	}
	return f
}

func (f *fixture) signInMember(t *testing.T, locationID uuid.UUID, role api.Role) string {
	t.Helper()
	return seed.CreateSessionToken(t, f.server.Config, seed.CreateMember(t, f.server.DB, locationID, role))
}

// buildRequest returns a well-formed request from the location's admin.
func (f *fixture) buildRequest(t *testing.T, target operation) apitest.Request {
	t.Helper()
	request := apitest.Request{
		Method:  target.method,
		Path:    f.expandPath(t, target.path),
		Token:   f.adminToken,
		Headers: map[string]string{"expo-platform": "ios", "expo-runtime-version": "1.0.0"},
	}
	if target.Parameters.GetByInAndName(openapi3.ParameterInQuery, "locationId") != nil {
		request.Path += "?locationId=" + f.locationID.String()
	}
	if contentType, schema := target.getBodySchema(); schema != nil {
		request.Body = f.validBodies[path.Base(schema.Ref)]
		require.NotNil(t, request.Body, "buildValidBodies lacks %s", schema.Ref)
		if _, isUpload := request.Body.(apitest.Upload); !isUpload {
			request.Headers["Content-Type"] = contentType
		}
	}
	return request
}

func (target operation) getBodySchema() (contentType string, schema *openapi3.SchemaRef) {
	if target.RequestBody != nil {
		for contentType, media := range target.RequestBody.Value.Content {
			return contentType, media.Schema
		}
	}
	return "", nil
}

func (f *fixture) expandPath(t *testing.T, template string) string {
	t.Helper()
	segments := strings.Split(template, "/")
	for index, segment := range segments {
		name := strings.Trim(segment, "{}")
		if name == segment {
			continue
		}
		if f.valuesByName[name] == "" {
			f.valuesByName[name] = f.createRecord(t, name)
		}
		segments[index] = f.valuesByName[name]
	}
	return strings.Join(segments, "/")
}

func (f *fixture) createRecord(t *testing.T, parameterName string) string {
	t.Helper()
	switch parameterName {
	case "userId":
		return seed.CreateMember(t, f.server.DB, f.locationID, api.RoleInventory).UserID.String()
	case "vehicleId":
		return f.postRecord(t, "/vehicles", object{"locationId": f.locationID, "vin": existingVIN}, "id")
	case "photoId":
		return f.postRecord(t, "/vehicles/{vehicleId}/photos", f.validBodies["PhotoUpload"], "id")
	case "disclaimerId":
		return f.postRecord(t, "/locations/{locationId}/disclaimers", f.validBodies["DisclaimerRequest"], "id")
	case "invitationId":
		return f.postRecord(t, "/locations/{locationId}/invitations", f.validBodies["InvitationRequest"], "id")
	case "importId":
		return f.postRecord(t, "/locations/{locationId}/imports", f.validBodies["ImportUpload"], "importId")
	default:
		t.Fatalf("createRecord lacks path parameter %s", parameterName)
		return ""
	}
}

func (f *fixture) postRecord(t *testing.T, template string, body any, idField string) string {
	t.Helper()
	response := f.server.Call(t, http.MethodPost, f.expandPath(t, template), f.adminToken, body)
	require.Less(t, response.Status, http.StatusMultipleChoices, "body: %s", response.Body)
	return apitest.Decode[object](t, response, response.Status)[idField].(string)
}
