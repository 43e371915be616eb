package contracttest

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/testutil/apitest"
	"lotside/internal/testutil/seed"
)

// outcomes holds "allowed" or the code of the refusal, for each kind of caller.
type outcomes struct{ noToken, otherLocationAdmin, inventory, salesManager, admin string }

var expectedOutcomes = map[audience]outcomes{
	anyone:          {"allowed", "allowed", "allowed", "allowed", "allowed"},
	signedInUsers:   {"unauthorized", "allowed", "allowed", "allowed", "allowed"},
	locationMembers: {"unauthorized", "not_found", "allowed", "allowed", "allowed"},
	locationAdmins:  {"unauthorized", "not_found", "forbidden", "forbidden", "allowed"},
}

func TestEveryOperationAdmitsOnlyItsAudience(t *testing.T) {
	server := startServer(t)
	for name, target := range loadOperations(t) {
		t.Run(name, func(t *testing.T) {
			required := audiencesByOperation[name]
			// Each caller gets a new location, because an allowed call changes it.
			callAs := func(getToken func(*fixture) string) string {
				f := newFixture(t, server)
				request := f.buildRequest(t, target)
				request.Token = getToken(f)
				return getOutcome(t, server.Send(t, request), required)
			}
			callAsMember := func(role api.Role) string {
				return callAs(func(f *fixture) string { return f.signInMember(t, f.locationID, role) })
			}

			actual := outcomes{
				noToken: callAs(func(*fixture) string { return "" }),
				otherLocationAdmin: callAs(func(f *fixture) string {
					return f.signInMember(t, seed.CreateLocation(t, server.DB), api.RoleAdmin)
				}),
				inventory:    callAsMember(api.RoleInventory),
				salesManager: callAsMember(api.RoleSalesManager),
				admin:        callAsMember(api.RoleAdmin),
			}

			require.Equal(t, expectedOutcomes[required], actual)
		})
	}
}

// getOutcome counts a broken business rule as allowed, since it follows the permission check.
func getOutcome(t *testing.T, response apitest.Response, required audience) string {
	t.Helper()
	require.Less(t, response.Status, http.StatusInternalServerError, "body: %s", response.Body)
	var body api.Error
	if json.Unmarshal(response.Body, &body) != nil {
		return "allowed"
	}
	isHidden := body.Message == apperror.ErrNotFound.Body.Message && required >= locationMembers
	if isHidden || body.Code == "unauthorized" || body.Code == "forbidden" {
		return body.Code
	}
	return "allowed"
}
