package httpapi_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"lotside/internal/api"
	"lotside/internal/testutil/apitest"
)

func (fixture accountFixture) submitForm(t *testing.T, path string, form url.Values) apitest.Response {
	t.Helper()
	headers := map[string]string{"Content-Type": "application/x-www-form-urlencoded"}
	return fixture.Send(t, apitest.Request{Method: http.MethodPost, Path: path, Headers: headers, Body: []byte(form.Encode())})
}

func (fixture accountFixture) requestResetToken(t *testing.T) string {
	t.Helper()
	fixture.Call(t, http.MethodPost, "/auth/password/forgot", "", api.PasswordResetRequest{Email: fixture.email})
	return fixture.smtp.WaitForLinkToken(t)
}

func (fixture accountFixture) requestInvitationToken(t *testing.T) string {
	t.Helper()
	request := api.InvitationRequest{Email: "invitee@example.com", Role: api.RoleInventory}
	fixture.Call(t, http.MethodPost, fixture.locationPath+"/invitations", fixture.token, request)
	return fixture.smtp.WaitForLinkToken(t)
}

func TestResetPageCanBeOpenedBeforeItIsSubmitted(t *testing.T) {
	fixture := newAccountFixture(t)
	token := fixture.requestResetToken(t)
	require.Equal(t, http.StatusOK, fixture.Call(t, http.MethodGet, "/account/reset-password?token="+token, "", nil).Status)

	response := fixture.submitForm(t, "/account/reset-password", url.Values{"token": {token}, "password": {"new-password"}})

	require.Contains(t, string(response.Body), "Password saved")
}

func TestResetPageKeepsTokenOutOfReferrerAndCaches(t *testing.T) {
	fixture := newAccountFixture(t)

	response := fixture.Call(t, http.MethodGet, "/account/reset-password?token="+fixture.requestResetToken(t), "", nil)

	require.Equal(t, "no-referrer", response.Header.Get("Referrer-Policy"))
	require.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}

func TestAccountPagesExplainUnknownToken(t *testing.T) {
	fixture := newAccountFixture(t)

	for _, path := range []string{"/account/reset-password?token=UNKNOWN", "/account/accept-invitation"} {
		response := fixture.Call(t, http.MethodGet, path, "", nil)

		require.Equal(t, http.StatusGone, response.Status, path)
		require.Contains(t, string(response.Body), "This link no longer works", path)
	}
}

func TestInvitationPageCreatesMember(t *testing.T) {
	fixture := newAccountFixture(t)
	form := url.Values{"token": {fixture.requestInvitationToken(t)}, "displayName": {"Invitee"}, "password": {"invitee-password"}}

	fixture.submitForm(t, "/account/accept-invitation", form)

	profile := fixture.signInAndGetProfile(t, "invitee@example.com", "invitee-password")
	require.Equal(t, "Invitee", profile.User.DisplayName)
	require.Equal(t, api.RoleInventory, profile.Memberships[0].Role)
}

func TestInvitationPageKeepsEscapedNameAfterShortPassword(t *testing.T) {
	fixture := newAccountFixture(t)
	form := url.Values{"token": {fixture.requestInvitationToken(t)}, "displayName": {`"A" <B>`}, "password": {"short"}}

	response := fixture.submitForm(t, "/account/accept-invitation", form)

	require.Equal(t, http.StatusUnprocessableEntity, response.Status)
	require.Contains(t, string(response.Body), "Use a password of at least 8 characters.")
	require.Contains(t, string(response.Body), `value="&#34;A&#34; &lt;B&gt;"`)
}
