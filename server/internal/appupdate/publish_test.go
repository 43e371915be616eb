package appupdate

import (
	"crypto"
	"crypto/rand"
	"crypto/rsa"
	"crypto/sha256"
	"encoding/base64"
	"encoding/json"
	"io/fs"
	"sync"
	"testing"
	"testing/fstest"
	"time"

	"github.com/stretchr/testify/require"

	"lotside/internal/api"
	"lotside/internal/testutil"
)

// firstBundleHash is the unpadded base64url SHA-256 of "first".
const firstBundleHash = "p5N7ZLjKpY8Dchu2us9ceMsjX-vg5wsbhM2ZVBRhoI4"

const publicConfig = `{"name":"Lotside","runtimeVersion":"1.0.0","extra":{"apiUrl":"https://lotside.example.com"}}`

var generateKey = sync.OnceValues(func() (*rsa.PrivateKey, error) { return rsa.GenerateKey(rand.Reader, 2048) })

type fixture struct {
	service *Service
	key     *rsa.PrivateKey
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	key, err := generateKey()
	require.NoError(t, err)
	return fixture{service: NewService(testutil.NewResources(t)), key: key}
}

func buildExport(bundle string) fstest.MapFS {
	return fstest.MapFS{
		"expoConfig.json": {Data: []byte(publicConfig)},
		"metadata.json":   {Data: []byte(`{"fileMetadata":{"ios":{"bundle":"index.hbc","assets":[{"path":"assets\\abc123","ext":"png"}]}}}`)},
		"index.hbc":       {Data: []byte(bundle)},
		"assets/abc123":   {Data: []byte("image")},
	}
}

func (f fixture) publishBundle(t *testing.T, bundle string) AppUpdate {
	t.Helper()
	updates, err := f.service.PublishUpdate(t.Context(), buildExport(bundle), f.key)
	require.NoError(t, err)
	return updates[0]
}

func (f fixture) rollBackUpdate(t *testing.T) AppUpdate {
	t.Helper()
	updates, err := f.service.RollBackUpdate(t.Context(), "1.0.0", f.key)
	require.NoError(t, err)
	return updates[0]
}

func (f fixture) findUpdate(t *testing.T, platform api.Platform, runtimeVersion string) *AppUpdate {
	t.Helper()
	update, err := f.service.FindUpdate(t.Context(), api.GetUpdateManifestParams{ExpoPlatform: platform, ExpoRuntimeVersion: runtimeVersion})
	require.NoError(t, err)
	return update
}

func decodeManifest(t *testing.T, update AppUpdate) manifest {
	t.Helper()
	var content manifest
	require.NoError(t, json.Unmarshal(update.Body, &content))
	return content
}

func TestStoredManifestMatchesItsSignature(t *testing.T) {
	f := newFixture(t)
	f.publishBundle(t, "first")

	update := f.findUpdate(t, api.PlatformIos, "1.0.0")

	signature, err := base64.StdEncoding.DecodeString(update.Signature)
	require.NoError(t, err)
	digest := sha256.Sum256(update.Body)
	require.NoError(t, rsa.VerifyPKCS1v15(&f.key.PublicKey, crypto.SHA256, digest[:], signature))
}

func TestManifestCreatedAtHasThreeFractionDigits(t *testing.T) {
	update := AppUpdate{CreatedAt: time.Date(2027, 1, 8, 9, 30, 0, 0, time.UTC)}

	require.NoError(t, update.signManifest(manifest{}, newFixture(t).key))

	require.Equal(t, "2027-01-08T09:30:00.000Z", decodeManifest(t, update).CreatedAt)
}

func TestManifestKeysAssetByExportedFileName(t *testing.T) {
	content := decodeManifest(t, newFixture(t).publishBundle(t, "first"))

	require.Equal(t, "abc123", content.Assets[0].Key)
}

func TestManifestIncludesPublicConfig(t *testing.T) {
	content := decodeManifest(t, newFixture(t).publishBundle(t, "first"))

	require.JSONEq(t, publicConfig, string(content.Extra.ExpoClient))
}

func TestPublishUpdateRefusesExportForOtherServer(t *testing.T) {
	f := newFixture(t)
	f.service.publicURL = "https://staging.example.com"

	_, err := f.service.PublishUpdate(t.Context(), buildExport("first"), f.key)

	require.EqualError(t, err, `the export has APP_SERVER_URL "https://lotside.example.com", but PUBLIC_URL is "https://staging.example.com"`)
}

func TestFindUpdateIgnoresOtherPlatform(t *testing.T) {
	f := newFixture(t)
	f.publishBundle(t, "first")

	require.Nil(t, f.findUpdate(t, api.PlatformAndroid, "1.0.0"))
}

func TestFindUpdateIgnoresOtherRuntimeVersion(t *testing.T) {
	f := newFixture(t)
	f.publishBundle(t, "first")

	require.Nil(t, f.findUpdate(t, api.PlatformIos, "2.0.0"))
}

func TestFindUpdateOmitsUpdateThatClientRuns(t *testing.T) {
	f := newFixture(t)
	current := f.publishBundle(t, "first")

	actual, err := f.service.FindUpdate(t.Context(), api.GetUpdateManifestParams{
		ExpoPlatform: api.PlatformIos, ExpoRuntimeVersion: "1.0.0", ExpoCurrentUpdateID: &current.ID,
	})

	require.NoError(t, err)
	require.Nil(t, actual)
}

func TestPublishWithMissingAssetPublishesNothing(t *testing.T) {
	f := newFixture(t)
	files := buildExport("first")
	delete(files, "assets/abc123")

	_, err := f.service.PublishUpdate(t.Context(), files, f.key)

	require.ErrorIs(t, err, fs.ErrNotExist)
	require.Nil(t, f.findUpdate(t, api.PlatformIos, "1.0.0"))
}

func TestRollbackServesPreviousBundle(t *testing.T) {
	f := newFixture(t)
	f.publishBundle(t, "first")
	f.publishBundle(t, "second")

	f.rollBackUpdate(t)

	require.Equal(t, firstBundleHash, decodeManifest(t, *f.findUpdate(t, api.PlatformIos, "1.0.0")).LaunchAsset.Hash)
}

func TestRollbackSkipsBundleThatWasRolledBack(t *testing.T) {
	f := newFixture(t)
	f.publishBundle(t, "first")
	f.publishBundle(t, "second")
	f.rollBackUpdate(t)
	f.publishBundle(t, "third")

	require.Equal(t, firstBundleHash, decodeManifest(t, f.rollBackUpdate(t)).LaunchAsset.Hash)
}

func TestRollbackOfOnlyUpdateReturnsToEmbeddedCode(t *testing.T) {
	f := newFixture(t)
	f.publishBundle(t, "first")

	require.Contains(t, string(f.rollBackUpdate(t).Body), `"type":"rollBackToEmbedded"`)
}

func TestRollbackWithoutUpdateFails(t *testing.T) {
	f := newFixture(t)

	_, err := f.service.RollBackUpdate(t.Context(), "1.0.0", f.key)

	require.ErrorIs(t, err, ErrNothingToRollBack)
}

func TestSuccessorIsNewerThanUpdateFromFutureClock(t *testing.T) {
	latest := &AppUpdate{CreatedAt: time.Date(2100, 1, 1, 0, 0, 0, 0, time.UTC)}

	actual := newSuccessor(latest, api.PlatformIos, "1.0.0")

	require.Equal(t, "2100-01-01T00:00:00.001Z", actual.CreatedAt.Format(timestampLayout))
}
