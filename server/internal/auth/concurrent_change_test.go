package auth

import (
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"lotside/internal/api"
	"lotside/internal/testutil/seed"
)

// executeSQLAfterUserIsRead commits statement between the next read of a user and the bcrypt
// comparison that follows it.
func (fixture fixture) executeSQLAfterUserIsRead(t *testing.T, statement string) {
	t.Helper()
	hasExecuted := false
	err := fixture.resources.DB.Callback().Query().After("gorm:query").Register("test:concurrent_change", func(query *gorm.DB) {
		if query.Statement.Table == "users" && !hasExecuted {
			hasExecuted = true
			fixture.executeSQL(t, statement)
		}
	})
	require.NoError(t, err)
}

func TestSignInFailsAfterConcurrentChangeOfUser(t *testing.T) {
	for name, statement := range map[string]string{
		"password reset":   "UPDATE users SET password_hash = 'replaced'",
		"MFA enrollment":   "UPDATE users SET encrypted_mfa_secret = 'secret'",
		"disabled account": "UPDATE users SET is_disabled = true",
	} {
		t.Run(name, func(t *testing.T) {
			fixture := newFixture(t)
			fixture.executeSQLAfterUserIsRead(t, statement)

			require.ErrorIs(t, fixture.trySignIn(t, fixture.email, seed.Password), ErrBadCredentials)
		})
	}
}

func TestSignInStartsNoMFAChallengeAfterConcurrentReset(t *testing.T) {
	fixture := newFixture(t)
	fixture.enrollMFA(t)
	fixture.executeSQLAfterUserIsRead(t, "UPDATE users SET password_hash = 'replaced'")

	require.ErrorIs(t, fixture.trySignIn(t, fixture.email, seed.Password), ErrBadCredentials)
}

func TestChangePasswordCannotOverwriteConcurrentReset(t *testing.T) {
	fixture := newFixture(t)
	fixture.executeSQLAfterUserIsRead(t, "UPDATE users SET password_hash = 'replaced'")

	request := api.PasswordChangeRequest{CurrentPassword: seed.Password, NewPassword: "new-password"}

	require.ErrorIs(t, fixture.service.ChangePassword(t.Context(), fixture.actor, request), ErrIncorrectPassword)
}
