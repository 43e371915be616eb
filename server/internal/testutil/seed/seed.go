// Package seed inserts the locations, users and sessions that other packages' tests need. It
// imports no service, so any test can use it.
package seed

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/auth/sessiontoken"
	"lotside/internal/config"
)

// Password is the password of every user from CreateMember.
const Password = "test-password"

var displayNames = map[api.Role]string{
	api.RoleInventory:    "Inventory Specialist",
	api.RoleSalesManager: "Sales Manager",
	api.RoleAdmin:        "Dealer Admin",
}

// CreateLocation adds "Example Motors" in Austin (America/Chicago), with the default finance
// settings, and returns its id.
func CreateLocation(t testing.TB, db *gorm.DB) uuid.UUID {
	t.Helper()
	locationID := uuid.New()
	insertRow(t, db, "locations", map[string]any{"id": locationID, "name": "Example Motors", "city": "Austin", "timezone": "America/Chicago"})
	insertRow(t, db, "location_sequences", map[string]any{"location_id": locationID})
	return locationID
}

// CreateDisclaimer adds a disclaimer and returns its id.
func CreateDisclaimer(t testing.TB, db *gorm.DB, locationID uuid.UUID, title, text string) uuid.UUID {
	t.Helper()
	disclaimerID := uuid.New()
	insertRow(t, db, "disclaimers", map[string]any{"id": disclaimerID, "location_id": locationID, "title": title, "text": text})
	return disclaimerID
}

// CreateMember adds a user who is named for role, holds it at locationID, and has just signed in.
func CreateMember(t testing.TB, db *gorm.DB, locationID uuid.UUID, role api.Role) access.Actor {
	t.Helper()
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(Password), bcrypt.MinCost)
	require.NoError(t, err)
	actor := access.Actor{UserID: uuid.New(), SessionID: uuid.New(), DisplayName: displayNames[role], Roles: map[uuid.UUID]api.Role{}}
	insertRow(t, db, "users", map[string]any{
		"id": actor.UserID, "email": GetEmail(actor), "display_name": actor.DisplayName, "password_hash": string(passwordHash),
	})
	insertRow(t, db, "sessions", map[string]any{"id": actor.SessionID, "user_id": actor.UserID})
	AddMembership(t, db, actor, locationID, role)
	return actor
}

// AddMembership gives actor a role at another location, in the database and in actor.Roles.
func AddMembership(t testing.TB, db *gorm.DB, actor access.Actor, locationID uuid.UUID, role api.Role) {
	t.Helper()
	insertRow(t, db, "memberships", map[string]any{"user_id": actor.UserID, "location_id": locationID, "role": role})
	actor.Roles[locationID] = role
}

// GetEmail returns the address of an actor from CreateMember.
func GetEmail(actor access.Actor) string {
	return actor.UserID.String() + "@example.com"
}

// CreateSessionToken returns the bearer token of actor's session.
func CreateSessionToken(t testing.TB, settings config.Config, actor access.Actor) string {
	t.Helper()
	signer, err := sessiontoken.NewSigner(settings.SecretKey)
	require.NoError(t, err)
	token, err := signer.SignToken(actor.SessionID)
	require.NoError(t, err)
	return token
}

func insertRow(t testing.TB, db *gorm.DB, table string, columns map[string]any) {
	t.Helper()
	require.NoError(t, db.Table(table).Create(columns).Error)
}
