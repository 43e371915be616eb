package main

import (
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"lotside/internal/api"
	"lotside/internal/application"
	"lotside/internal/auth"
	"lotside/internal/testutil/seed"
)

func createMemberEmail(t *testing.T, app *application.Application) string {
	t.Helper()
	return seed.GetEmail(seed.CreateMember(t, app.DB, seed.CreateLocation(t, app.DB), api.RoleInventory))
}

func trySignIn(t *testing.T, app *application.Application, email string) (api.SignInResult, error) {
	return app.Auth.SignInWithPassword(t.Context(), api.PasswordSignInRequest{Email: email, Password: seed.Password})
}

func TestUserCreateRemovesOnlyLineEndingFromPassword(t *testing.T) {
	app := newApplication(t)

	_, err := tryCommand(t, " typed password \r\n", "user", "create", "--email=user@example.com", "--display-name=User", "--password-stdin")

	require.NoError(t, err)
	user, err := auth.RequireUser(app.DB, "user@example.com")
	require.NoError(t, err)
	require.NoError(t, bcrypt.CompareHashAndPassword([]byte(user.PasswordHash), []byte(" typed password ")))
}

func TestUserCreateRefusesEmptyStandardInput(t *testing.T) {
	newApplication(t)

	_, err := tryCommand(t, "", "user", "create", "--email=user@example.com", "--display-name=User", "--password-stdin")

	require.ErrorContains(t, err, "Use a password of at least 8 characters.")
}

func TestUserListShowsCreatedUser(t *testing.T) {
	newApplication(t)

	userID := runCommand(t, "user", "create", "--email=User@Example.com", "--display-name=Example User")

	require.Contains(t, runCommand(t, "user", "list"), userID+"  user@example.com  Example User  false  false")
}

func TestUserDisableRefusesSignIn(t *testing.T) {
	app := newApplication(t)
	email := createMemberEmail(t, app)

	runCommand(t, "user", "disable", "--email="+email)

	_, err := trySignIn(t, app, email)
	require.ErrorContains(t, err, "Your account has been disabled.")
}

func TestUserEnableAllowsSignIn(t *testing.T) {
	app := newApplication(t)
	email := createMemberEmail(t, app)
	runCommand(t, "user", "disable", "--email="+email)

	runCommand(t, "user", "enable", "--email="+email)

	_, err := trySignIn(t, app, email)
	require.NoError(t, err)
}

func TestUserResetMFARemovesCodeStep(t *testing.T) {
	app := newApplication(t)
	email := createMemberEmail(t, app)
	require.NoError(t, app.DB.Exec("UPDATE users SET encrypted_mfa_secret = 'secret'").Error)

	runCommand(t, "user", "reset-mfa", "--email="+email)

	result, err := trySignIn(t, app, email)
	require.NoError(t, err)
	require.False(t, result.MFARequired)
}

func TestUserRefusesUnknownSubcommand(t *testing.T) {
	_, err := tryCommand(t, "", "user", "delete")

	require.EqualError(t, err, `unknown command "delete" for "lotside user"`)
}
