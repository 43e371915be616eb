package auth

import (
	"encoding/json"
	"strings"
	"testing"
	"time"

	"github.com/descope/virtualwebauthn"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/config"
	"lotside/internal/testutil/seed"
)

// testKeyType is not EC2, because virtualwebauthn drops a coordinate's leading zero byte, which
// makes one such key in 128 invalid.
const testKeyType = virtualwebauthn.KeyTypeRSA

// testAuthenticator is a phone with one synced passkey, whose signature counter stays zero.
type testAuthenticator struct {
	virtualwebauthn.Authenticator
	relyingParty virtualwebauthn.RelyingParty
	credential   virtualwebauthn.Credential
}

func newTestAuthenticator(userID uuid.UUID) *testAuthenticator {
	options := virtualwebauthn.AuthenticatorOptions{UserHandle: userID[:], BackupEligible: true, BackupState: true}
	return &testAuthenticator{
		Authenticator: virtualwebauthn.NewAuthenticatorWithOptions(options),
		relyingParty:  virtualwebauthn.RelyingParty{ID: "lotside.example.com", Origin: "https://lotside.example.com"},
		credential:    virtualwebauthn.NewCredential(testKeyType),
	}
}

func (fixture fixture) createAttestation(t *testing.T, authenticator *testAuthenticator) api.PasskeyResponse {
	t.Helper()
	started, err := fixture.service.StartPasskeyRegistration(t.Context(), fixture.actor)
	require.NoError(t, err)
	options, err := virtualwebauthn.ParseAttestationOptions(string(started.Options))
	require.NoError(t, err)
	credential := virtualwebauthn.CreateAttestationResponse(authenticator.relyingParty, authenticator.Authenticator, authenticator.credential, *options)
	return api.PasskeyResponse{ChallengeID: started.ChallengeID, Credential: []byte(credential)}
}

func (fixture fixture) tryRegistration(t *testing.T, authenticator *testAuthenticator) (api.Passkey, error) {
	t.Helper()
	return fixture.service.CompletePasskeyRegistration(t.Context(), fixture.actor, fixture.createAttestation(t, authenticator))
}

func (fixture fixture) registerPasskey(t *testing.T) *testAuthenticator {
	t.Helper()
	authenticator := newTestAuthenticator(fixture.actor.UserID)
	_, err := fixture.tryRegistration(t, authenticator)
	require.NoError(t, err)
	return authenticator
}

func (fixture fixture) createAssertion(t *testing.T, authenticator *testAuthenticator) api.PasskeyResponse {
	t.Helper()
	started, err := fixture.service.StartPasskeySignIn(t.Context())
	require.NoError(t, err)
	options, err := virtualwebauthn.ParseAssertionOptions(string(started.Options))
	require.NoError(t, err)
	credential := virtualwebauthn.CreateAssertionResponse(authenticator.relyingParty, authenticator.Authenticator, authenticator.credential, *options)
	return api.PasskeyResponse{ChallengeID: started.ChallengeID, Credential: []byte(credential)}
}

func (fixture fixture) tryPasskey(t *testing.T, authenticator *testAuthenticator) error {
	t.Helper()
	_, err := fixture.service.CompletePasskeySignIn(t.Context(), fixture.createAssertion(t, authenticator))
	return err
}

func (fixture fixture) listPasskeys(t *testing.T) []api.Passkey {
	t.Helper()
	list, err := fixture.service.ListPasskeys(t.Context(), fixture.actor)
	require.NoError(t, err)
	return list.Items
}

func TestPasskeySignInSkipsMFA(t *testing.T) {
	fixture := newFixture(t)
	fixture.enrollMFA(t)

	result, err := fixture.service.CompletePasskeySignIn(t.Context(), fixture.createAssertion(t, fixture.registerPasskey(t)))

	require.NoError(t, err)
	require.NoError(t, fixture.tryToken(t, result.Token))
}

func TestPasskeyWithZeroCounterWorksRepeatedly(t *testing.T) {
	fixture := newFixture(t)
	authenticator := fixture.registerPasskey(t)

	require.NoError(t, fixture.tryPasskey(t, authenticator))
	require.NoError(t, fixture.tryPasskey(t, authenticator))
}

func TestPasskeyWhoseCounterRepeatsIsRefused(t *testing.T) {
	fixture := newFixture(t)
	authenticator := fixture.registerPasskey(t)
	authenticator.credential.Counter = 7
	require.NoError(t, fixture.tryPasskey(t, authenticator))

	require.ErrorIs(t, fixture.tryPasskey(t, authenticator), ErrBadCredentials)
}

func TestPasskeyAssertionWorksOnce(t *testing.T) {
	fixture := newFixture(t)
	assertion := fixture.createAssertion(t, fixture.registerPasskey(t))
	_, err := fixture.service.CompletePasskeySignIn(t.Context(), assertion)
	require.NoError(t, err)

	_, err = fixture.service.CompletePasskeySignIn(t.Context(), assertion)

	require.ErrorIs(t, err, ErrChallengeExpired)
}

func TestPasskeyChallengeExpiresAfterFiveMinutes(t *testing.T) {
	fixture := newFixture(t)
	assertion := fixture.createAssertion(t, fixture.registerPasskey(t))
	fixture.executeSQL(t, "UPDATE challenges SET expires_at = expires_at - interval '5 minutes'")

	_, err := fixture.service.CompletePasskeySignIn(t.Context(), assertion)

	require.ErrorIs(t, err, ErrChallengeExpired)
}

func TestPasskeyCeremoniesNeedUserVerification(t *testing.T) {
	fixture := newFixture(t)
	authenticator := fixture.registerPasskey(t)
	authenticator.Options.UserNotVerified = true

	require.ErrorIs(t, fixture.tryPasskey(t, authenticator), ErrBadCredentials)

	authenticator.credential = virtualwebauthn.NewCredential(testKeyType)
	_, err := fixture.tryRegistration(t, authenticator)
	require.ErrorIs(t, err, ErrPasskeyRejected)
}

func TestPasskeySignInRefusesOtherOrigin(t *testing.T) {
	fixture := newFixture(t)
	authenticator := fixture.registerPasskey(t)

	authenticator.relyingParty.Origin = "https://other.example.com"

	require.ErrorIs(t, fixture.tryPasskey(t, authenticator), ErrBadCredentials)
}

func TestPasskeySignInAcceptsOriginOfAndroidCertificate(t *testing.T) {
	fixture := newFixture(t, func(settings *config.Config) {
		settings.AndroidPackage = "com.example.lotside"
		settings.AndroidCertificateFingerprints = []string{strings.Repeat("FF:", 31) + "FF"}
	})
	authenticator := fixture.registerPasskey(t)

	authenticator.relyingParty.Origin = "android:apk-key-hash:" + strings.Repeat("_", 42) + "8"

	require.NoError(t, fixture.tryPasskey(t, authenticator))
}

// addPhoneFields adds what react-native-passkeys sends on a phone: a null for each absent member,
// and extension results that the server did not request.
func addPhoneFields(t *testing.T, response api.PasskeyResponse, extensionResults string) api.PasskeyResponse {
	t.Helper()
	var credential map[string]json.RawMessage
	require.NoError(t, json.Unmarshal(response.Credential, &credential))
	members := map[string]any{"authenticatorData": nil, "attestationObject": nil, "transports": nil, "publicKeyAlgorithm": nil}
	require.NoError(t, json.Unmarshal(credential["response"], &members))
	encoded, err := json.Marshal(map[string]any{
		"id": credential["id"], "rawId": credential["rawId"], "type": credential["type"], "response": members,
		"authenticatorAttachment": nil, "clientExtensionResults": json.RawMessage(extensionResults),
	})
	require.NoError(t, err)
	return api.PasskeyResponse{ChallengeID: response.ChallengeID, Credential: encoded}
}

func TestPasskeyCeremoniesAcceptJSONOfPhones(t *testing.T) {
	for name, extensionResults := range map[string]string{
		"iOS":                        `{"largeBlob": {"supported": null, "blob": null, "written": null}, "prf": null}`,
		"Android":                    `{"prf": null, "credProps": {"rk": true}}`,
		"Android with no extensions": `null`,
	} {
		t.Run(name, func(t *testing.T) {
			fixture := newFixture(t)
			authenticator := newTestAuthenticator(fixture.actor.UserID)
			attestation := addPhoneFields(t, fixture.createAttestation(t, authenticator), extensionResults)
			_, err := fixture.service.CompletePasskeyRegistration(t.Context(), fixture.actor, attestation)
			require.NoError(t, err)

			_, err = fixture.service.CompletePasskeySignIn(t.Context(), addPhoneFields(t, fixture.createAssertion(t, authenticator), extensionResults))

			require.NoError(t, err)
		})
	}
}

func TestPasskeyRegistrationRefusesChallengeOfAnotherUser(t *testing.T) {
	fixture := newFixture(t)
	colleague := seed.CreateMember(t, fixture.resources.DB, fixture.locationID, api.RoleAdmin)
	attestation := fixture.createAttestation(t, newTestAuthenticator(colleague.UserID))

	_, err := fixture.service.CompletePasskeyRegistration(t.Context(), colleague, attestation)

	require.ErrorIs(t, err, ErrPasskeyRejected)
}

func TestPasskeySignInRefusesUserHandleOfAnotherUser(t *testing.T) {
	fixture := newFixture(t)
	colleague := seed.CreateMember(t, fixture.resources.DB, fixture.locationID, api.RoleAdmin)
	authenticator := fixture.registerPasskey(t)

	authenticator.Options.UserHandle = colleague.UserID[:]

	require.ErrorIs(t, fixture.tryPasskey(t, authenticator), ErrBadCredentials)
}

func TestPasskeySignInRefusesDisabledUser(t *testing.T) {
	fixture := newFixture(t)
	authenticator := fixture.registerPasskey(t)

	require.NoError(t, fixture.service.DisableUser(t.Context(), fixture.email))

	require.Same(t, ErrAccountDisabled, fixture.tryPasskey(t, authenticator))
}

func TestPasskeySignInRefusesUserWithNoMembership(t *testing.T) {
	fixture := newFixture(t)
	authenticator := fixture.registerPasskey(t)

	fixture.executeSQL(t, "DELETE FROM memberships")

	require.ErrorIs(t, fixture.tryPasskey(t, authenticator), ErrNoMembership)
}

func TestPasskeySignInWorksDuringLockout(t *testing.T) {
	fixture := newFixture(t)
	authenticator := fixture.registerPasskey(t)

	fixture.failSignIns(t, fixture.email, 5)

	require.NoError(t, fixture.tryPasskey(t, authenticator))
}

func TestPasskeyIsNamedForItsProvider(t *testing.T) {
	fixture := newFixture(t)
	authenticator := newTestAuthenticator(fixture.actor.UserID)
	authenticator.Aaguid = uuid.MustParse("fbfc3007-154e-4ecc-8c0b-6e020557d7bd")

	created, err := fixture.tryRegistration(t, authenticator)

	require.NoError(t, err)
	require.Equal(t, "iCloud Keychain", created.Name)
}

func TestListPasskeysReportsLastUse(t *testing.T) {
	fixture := newFixture(t)

	require.NoError(t, fixture.tryPasskey(t, fixture.registerPasskey(t)))

	require.WithinDuration(t, time.Now(), *fixture.listPasskeys(t)[0].LastUsedAt, time.Minute)
}

func TestDeletedPasskeyIsRefused(t *testing.T) {
	fixture := newFixture(t)
	authenticator := fixture.registerPasskey(t)

	require.NoError(t, fixture.service.DeletePasskey(t.Context(), fixture.actor, fixture.listPasskeys(t)[0].ID))

	require.ErrorIs(t, fixture.tryPasskey(t, authenticator), ErrBadCredentials)
}

func TestAdminCannotDeletePasskeyOfColleague(t *testing.T) {
	fixture := newFixture(t)
	fixture.registerPasskey(t)
	otherAdmin := seed.CreateMember(t, fixture.resources.DB, fixture.locationID, api.RoleAdmin)

	err := fixture.service.DeletePasskey(t.Context(), otherAdmin, fixture.listPasskeys(t)[0].ID)

	require.ErrorIs(t, err, apperror.ErrNotFound)
}

func TestServerAtIPAddressStartsWithoutPasskeys(t *testing.T) {
	fixture := newFixture(t, func(settings *config.Config) { settings.PublicURL = "http://192.0.2.1:8080" })

	_, err := fixture.service.StartPasskeySignIn(t.Context())

	require.ErrorIs(t, err, ErrPasskeysUnavailable)
}

func TestMalformedFingerprintNamesItsSetting(t *testing.T) {
	_, err := parseAndroidFingerprints(config.Config{AndroidCertificateFingerprints: []string{"AB:CD"}})

	require.ErrorContains(t, err, `ANDROID_CERTIFICATE_FINGERPRINTS has "AB:CD"`)
}
