package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"lotside/internal/api"
	"lotside/internal/testutil"
	"lotside/internal/testutil/apitest"
	"lotside/internal/testutil/seed"
	"lotside/internal/testutil/smtptest"
)

// accountFixture is a server with one signed-in admin, whose mail goes to smtp.
type accountFixture struct {
	*apitest.Server
	smtp         *smtptest.Server
	locationPath string
	email        string
	token        string
}

func newAccountFixture(t *testing.T) accountFixture {
	t.Helper()
	smtpServer := smtptest.NewServer(t)
	server := apitest.StartServer(t, smtpServer.NewConfig(t))
	locationID := seed.CreateLocation(t, server.DB)
	admin := seed.CreateMember(t, server.DB, locationID, api.RoleAdmin)
	return accountFixture{
		Server: server, smtp: smtpServer, locationPath: "/locations/" + locationID.String(),
		email: seed.GetEmail(admin), token: seed.CreateSessionToken(t, server.Config, admin),
	}
}

func (fixture accountFixture) signInAndGetProfile(t *testing.T, email, password string) api.Profile {
	t.Helper()
	response := fixture.Call(t, http.MethodPost, "/auth/login", "", api.PasswordSignInRequest{Email: email, Password: password})
	token := apitest.Decode[api.SignInResult](t, response, http.StatusOK).Token
	return apitest.Decode[api.Profile](t, fixture.Call(t, http.MethodGet, "/me", token, nil), http.StatusOK)
}

func TestProfileListsMembershipWithLocation(t *testing.T) {
	fixture := newAccountFixture(t)

	profile := fixture.signInAndGetProfile(t, fixture.email, seed.Password)

	require.Equal(t, api.RoleAdmin, profile.Memberships[0].Role)
	require.Equal(t, "Example Motors", profile.Memberships[0].Location.Name)
}

func TestProfileOfUserWithNoMembershipListsNoLocation(t *testing.T) {
	fixture := newAccountFixture(t)
	require.NoError(t, fixture.DB.Exec("DELETE FROM memberships").Error)

	response := fixture.Call(t, http.MethodGet, "/me", fixture.token, nil)

	require.Empty(t, apitest.Decode[api.Profile](t, response, http.StatusOK).Memberships)
}

func TestProfilePatchKeepsOmittedFields(t *testing.T) {
	fixture := newAccountFixture(t)
	fixture.Call(t, http.MethodPatch, "/me", fixture.token, []byte(`{"passkeyPromptDismissed": true, "displayName": " New Name "}`))
	fixture.Call(t, http.MethodPatch, "/me", fixture.token, []byte(`{"themePref": "dark"}`))

	actual := apitest.Decode[api.User](t, fixture.Call(t, http.MethodPatch, "/me", fixture.token, []byte(`{}`)), http.StatusOK)

	expected := api.User{ID: actual.ID, Email: fixture.email, DisplayName: "New Name", PasskeyPromptDismissed: true, ThemePref: "dark"}
	require.Equal(t, expected, actual)
}

func TestReauthenticationWithIncorrectPasswordKeepsSession(t *testing.T) {
	fixture := newAccountFixture(t)

	response := fixture.Call(t, http.MethodPost, "/auth/reauthenticate", fixture.token, api.ReauthenticationRequest{Password: "incorrect"})

	require.Equal(t, "incorrect_password", apitest.Decode[api.Error](t, response, http.StatusForbidden).Code)
	require.Equal(t, http.StatusOK, fixture.Call(t, http.MethodGet, "/me", fixture.token, nil).Status)
}

func TestPasswordResetRequestAnswersEveryAddressAlike(t *testing.T) {
	fixture := newAccountFixture(t)

	for _, email := range []string{fixture.email, "unknown@example.com"} {
		response := fixture.Call(t, http.MethodPost, "/auth/password/forgot", "", api.PasswordResetRequest{Email: email})

		require.Equal(t, http.StatusNoContent, response.Status, email)
	}
}

func TestAssociationFilesNameConfiguredApps(t *testing.T) {
	settings := testutil.NewConfig(t)
	settings.IOSAppIDs = []string{"ABCDE12345.com.example.lotside"}
	settings.AndroidPackage = "com.example.lotside"
	settings.AndroidCertificateFingerprints = []string{strings.Repeat("0a", 32)}
	server := apitest.StartServer(t, settings)

	apple := server.Call(t, http.MethodGet, "/.well-known/apple-app-site-association", "", nil)
	android := server.Call(t, http.MethodGet, "/.well-known/assetlinks.json", "", nil)

	require.JSONEq(t, `{"webcredentials": {"apps": ["ABCDE12345.com.example.lotside"]}}`, string(apple.Body))
	require.JSONEq(t, `[{
		"relation": ["delegate_permission/common.handle_all_urls", "delegate_permission/common.get_login_creds"],
		"target": {
			"namespace": "android_app",
			"package_name": "com.example.lotside",
			"sha256_cert_fingerprints": ["`+strings.Repeat("0A:", 31)+`0A"]
		}
	}]`, string(android.Body))
}
