// Package contracttest calls every operation of openapi.yaml, with each kind of caller and with
// bad input.
package contracttest

import (
	"maps"
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lotside/internal/api"
	"lotside/internal/testutil/apitest"
	"lotside/internal/testutil/seed"
	"lotside/internal/testutil/stock"
)

// audience is the least that a caller needs.
type audience int

const (
	anyone audience = iota
	signedInUsers
	locationMembers
	locationAdmins
)

var audiencesByOperation = map[string]audience{
	"GET /healthz":                                            anyone,
	"HEAD /healthz":                                           anyone,
	"GET /readyz":                                             anyone,
	"POST /auth/login":                                        anyone,
	"POST /auth/mfa":                                          anyone,
	"POST /auth/passkey/options":                              anyone,
	"POST /auth/passkey/verify":                               anyone,
	"POST /auth/password/forgot":                              anyone,
	"GET /account/reset-password":                             anyone,
	"POST /account/reset-password":                            anyone,
	"GET /account/accept-invitation":                          anyone,
	"POST /account/accept-invitation":                         anyone,
	"GET /.well-known/apple-app-site-association":             anyone,
	"GET /.well-known/assetlinks.json":                        anyone,
	"GET /media/{category}/{fileName}":                        anyone,
	"GET /public/locations/{locationId}":                      anyone,
	"GET /public/locations/{locationId}/vehicles":             anyone,
	"GET /public/locations/{locationId}/vehicles/{vehicleId}": anyone,
	"GET /public/locations/{locationId}/events":               anyone,
	"GET /public/locations/{locationId}/feeds/google.csv":     anyone,
	"GET /public/locations/{locationId}/feeds/meta.csv":       anyone,
	"GET /listings/{locationId}":                              anyone,
	"GET /listings/{locationId}/{vehicleId}":                  anyone,
	"GET /assets/{fileName}":                                  anyone,
	"GET /ws":                                                 anyone,
	"GET /updates/manifest":                                   anyone,

	"POST /auth/logout":                   signedInUsers,
	"POST /auth/reauthenticate":           signedInUsers,
	"POST /auth/passkey/register/options": signedInUsers,
	"POST /auth/passkey/register":         signedInUsers,
	"GET /me":                             signedInUsers,
	"PATCH /me":                           signedInUsers,
	"PUT /me/password":                    signedInUsers,
	"POST /me/mfa/enrollment":             signedInUsers,
	"POST /me/mfa":                        signedInUsers,
	"DELETE /me/mfa":                      signedInUsers,
	"GET /me/passkeys":                    signedInUsers,
	"DELETE /me/passkeys/{passkeyId}":     signedInUsers,
	"GET /feed":                           signedInUsers,
	"POST /feed/read":                     signedInUsers,

	"GET /locations/{locationId}/disclaimers":       locationMembers,
	"GET /locations/{locationId}/vehicles":          locationMembers,
	"GET /locations/{locationId}/changes":           locationMembers,
	"GET /locations/{locationId}/next-stock-number": locationMembers,
	"GET /decode/{vin}":                             locationMembers,
	"POST /vehicles":                                locationMembers,
	"GET /vehicles/{vehicleId}":                     locationMembers,
	"PATCH /vehicles/{vehicleId}":                   locationMembers,
	"POST /vehicles/{vehicleId}/publish":            locationMembers,
	"POST /vehicles/{vehicleId}/unpublish":          locationMembers,
	"POST /vehicles/{vehicleId}/sell":               locationMembers,
	"POST /vehicles/{vehicleId}/archive":            locationMembers,
	"POST /vehicles/{vehicleId}/restore":            locationMembers,
	"GET /vehicles/{vehicleId}/photos":              locationMembers,
	"POST /vehicles/{vehicleId}/photos":             locationMembers,
	"PUT /vehicles/{vehicleId}/photos/order":        locationMembers,
	"DELETE /vehicles/{vehicleId}/photos/{photoId}": locationMembers,
	"GET /locations/{locationId}/activity":          locationMembers,
	"GET /vehicles/{vehicleId}/activity":            locationMembers,
	"GET /locations/{locationId}/statistics":        locationMembers,
	"GET /locations/{locationId}/export":            locationMembers,
	"GET /vehicles/{vehicleId}/listing":             locationMembers,

	"PUT /locations/{locationId}":                                    locationAdmins,
	"PUT /locations/{locationId}/finance-settings":                   locationAdmins,
	"POST /locations/{locationId}/disclaimers":                       locationAdmins,
	"PUT /locations/{locationId}/disclaimers/{disclaimerId}":         locationAdmins,
	"DELETE /locations/{locationId}/disclaimers/{disclaimerId}":      locationAdmins,
	"GET /locations/{locationId}/members":                            locationAdmins,
	"PUT /locations/{locationId}/members/{userId}":                   locationAdmins,
	"DELETE /locations/{locationId}/members/{userId}":                locationAdmins,
	"POST /locations/{locationId}/invitations":                       locationAdmins,
	"POST /locations/{locationId}/invitations/{invitationId}/resend": locationAdmins,
	"DELETE /locations/{locationId}/invitations/{invitationId}":      locationAdmins,
	"POST /locations/{locationId}/imports":                           locationAdmins,
	"GET /locations/{locationId}/imports":                            locationAdmins,
	"GET /imports/{importId}":                                        locationAdmins,
	"GET /locations/{locationId}/website":                            locationAdmins,
	"PUT /locations/{locationId}/webhook":                            locationAdmins,
	"DELETE /locations/{locationId}/webhook":                         locationAdmins,
	"POST /locations/{locationId}/webhook/test":                      locationAdmins,
}

type object = map[string]any

// buildValidBodies returns a body that the server accepts, for each request schema.
func buildValidBodies(t *testing.T, locationID uuid.UUID) map[string]any {
	t.Helper()
	financeSettings := object{
		"allowedTermsMonths": []int{60}, "defaultTermMonths": 60, "defaultAprPct": 7, "docFee": 0,
		"taxOnFees": false, "roundTo": "cent", "tradeTaxCredit": "full",
	}
	return map[string]any{
		"AccountForm":             []byte("token=unknown"),
		"DisclaimerRequest":       object{"title": "Fees", "text": "Plus tax and title."},
		"FinanceDefaults":         object{"taxRatePct": 6.25, "financeSettings": financeSettings},
		"ImportUpload":            apitest.Upload{FileName: "stock.csv", Content: []byte("VIN\n" + existingVIN + "\n")},
		"InvitationRequest":       object{"email": uuid.NewString() + "@example.com", "role": "inventory"},
		"LocationDetails":         object{"name": "Example Motors", "city": "Austin", "timezone": "America/Chicago"},
		"MfaChallengeRequest":     object{"challengeId": uuid.New(), "code": "000000"},
		"MfaCodeRequest":          object{"code": "000000"},
		"NewVehicle":              object{"locationId": locationID, "vin": "11111111111111111"},
		"PasskeyResponse":         object{"challengeId": uuid.New(), "credential": object{}},
		"PasswordChangeRequest":   object{"currentPassword": seed.Password, "newPassword": "another long password"},
		"PasswordResetRequest":    object{"email": "unknown@example.com"},
		"PasswordSignInRequest":   object{"email": uuid.NewString() + "@example.com", "password": seed.Password},
		"PhotoOrder":              object{"photoIds": []uuid.UUID{uuid.New()}},
		"PhotoUpload":             apitest.Upload{FileName: "photo.jpg", Content: stock.EncodeJPEG(t, 320, 240)},
		"ProfilePatch":            object{"themePref": "dark"},
		"ReauthenticationRequest": object{"password": seed.Password},
		"RoleRequest":             object{"role": "sales_manager"},
		"VehicleUpdate":           object{"patch": object{"mileage": 1200}, "baseVersion": 1},
		"WebhookRequest":          object{"url": "https://dealer.example.com/webhook"},
	}
}

type operation struct {
	*openapi3.Operation
	method string
	path   string
}

// loadOperations returns the operations of openapi.yaml by "METHOD path".
func loadOperations(t *testing.T) map[string]operation {
	t.Helper()
	specification, err := api.GetSpec()
	require.NoError(t, err)
	operations := map[string]operation{}
	for path, item := range specification.Paths.Map() {
		for method, definition := range item.Operations() {
			operations[method+" "+path] = operation{definition, method, path}
		}
	}
	return operations
}

func TestEveryOperationHasAudience(t *testing.T) {
	expected := slices.Sorted(maps.Keys(loadOperations(t)))

	require.Equal(t, expected, slices.Sorted(maps.Keys(audiencesByOperation)))
}
