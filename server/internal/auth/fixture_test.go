package auth

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/pquerna/otp/totp"
	"github.com/stretchr/testify/require"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/config"
	"lotside/internal/infra"
	"lotside/internal/mail"
	"lotside/internal/testutil"
	"lotside/internal/testutil/seed"
	"lotside/internal/testutil/smtptest"
)

// fixture is a service with one signed-in admin.
type fixture struct {
	service    *Service
	resources  *infra.Resources
	smtp       *smtptest.Server
	locationID uuid.UUID
	actor      access.Actor
	email      string
	token      string
}

func newFixture(t *testing.T, overrides ...func(*config.Config)) fixture {
	t.Helper()
	smtpServer := smtptest.NewServer(t)
	settings := smtpServer.NewConfig(t)
	for _, override := range overrides {
		override(&settings)
	}
	resources := testutil.OpenResources(t, settings)
	mailSender, err := mail.NewSender(settings)
	require.NoError(t, err)
	service, err := NewService(resources, mailSender)
	require.NoError(t, err)
	locationID := seed.CreateLocation(t, resources.DB)
	actor := seed.CreateMember(t, resources.DB, locationID, api.RoleAdmin)
	return fixture{
		service: service, resources: resources, smtp: smtpServer, locationID: locationID,
		actor: actor, email: seed.GetEmail(actor), token: seed.CreateSessionToken(t, settings, actor),
	}
}

func (fixture fixture) executeSQL(t *testing.T, statement string) {
	t.Helper()
	require.NoError(t, fixture.resources.DB.Exec(statement).Error)
}

func (fixture fixture) countRows(t *testing.T, table string) int {
	t.Helper()
	var rowCount int64
	require.NoError(t, fixture.resources.DB.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}

func (fixture fixture) expireRecentAuthentication(t *testing.T) {
	t.Helper()
	fixture.executeSQL(t, "UPDATE sessions SET authenticated_at = now() - interval '11 minutes'")
}

func (fixture fixture) trySignIn(t *testing.T, email, password string) error {
	_, err := fixture.service.SignInWithPassword(t.Context(), api.PasswordSignInRequest{Email: email, Password: password})
	return err
}

func (fixture fixture) signIn(t *testing.T) api.SignInResult {
	t.Helper()
	result, err := fixture.service.SignInWithPassword(t.Context(), api.PasswordSignInRequest{Email: fixture.email, Password: seed.Password})
	require.NoError(t, err)
	return result
}

func (fixture fixture) failSignIns(t *testing.T, email string, failureCount int) {
	t.Helper()
	for range failureCount {
		require.ErrorIs(t, fixture.trySignIn(t, email, "incorrect-password"), ErrBadCredentials)
	}
}

func (fixture fixture) tryToken(t *testing.T, token string) error {
	_, err := fixture.service.Authenticate(t.Context(), token)
	return err
}

func (fixture fixture) tryCode(t *testing.T, challengeID *uuid.UUID, code string) error {
	_, err := fixture.service.CompleteMFAChallenge(t.Context(), api.MFAChallengeRequest{ChallengeID: *challengeID, Code: code})
	return err
}

type mfaEnrollment struct {
	secret        string
	usedCode      string
	unusedCode    string
	recoveryCodes []string
}

func (fixture fixture) enrollMFA(t *testing.T) mfaEnrollment {
	t.Helper()
	started, err := fixture.service.StartMFAEnrollment(t.Context(), fixture.actor)
	require.NoError(t, err)
	usedCode := generateCode(t, started.Secret, 0)
	completed, err := fixture.service.CompleteMFAEnrollment(t.Context(), fixture.actor, usedCode)
	require.NoError(t, err)
	return mfaEnrollment{
		secret: started.Secret, usedCode: usedCode, recoveryCodes: completed.RecoveryCodes,
		unusedCode: generateCode(t, started.Secret, 30*time.Second),
	}
}

func generateCode(t *testing.T, secret string, clockOffset time.Duration) string {
	t.Helper()
	code, err := totp.GenerateCode(secret, time.Now().Add(clockOffset))
	require.NoError(t, err)
	return code
}
