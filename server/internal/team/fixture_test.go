package team

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/auth"
	"lotside/internal/infra"
	"lotside/internal/mail"
	"lotside/internal/testutil"
	"lotside/internal/testutil/seed"
	"lotside/internal/testutil/smtptest"
)

// fixture is a service with one location, whose only member is admin.
type fixture struct {
	service    *Service
	resources  *infra.Resources
	smtp       *smtptest.Server
	locationID uuid.UUID
	admin      access.Actor
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	smtpServer := smtptest.NewServer(t)
	resources := testutil.OpenResources(t, smtpServer.NewConfig(t))
	mailSender, err := mail.NewSender(resources.Config)
	require.NoError(t, err)
	authService, err := auth.NewService(resources, mailSender)
	require.NoError(t, err)
	service, err := NewService(resources, authService, mailSender)
	require.NoError(t, err)
	locationID := seed.CreateLocation(t, resources.DB)
	admin := seed.CreateMember(t, resources.DB, locationID, api.RoleAdmin)
	return fixture{service: service, resources: resources, smtp: smtpServer, locationID: locationID, admin: admin}
}

func (fixture fixture) createMember(t *testing.T, role api.Role) access.Actor {
	t.Helper()
	return seed.CreateMember(t, fixture.resources.DB, fixture.locationID, role)
}

func (fixture fixture) createAdminOfOtherLocation(t *testing.T) (access.Actor, uuid.UUID) {
	t.Helper()
	locationID := seed.CreateLocation(t, fixture.resources.DB)
	return seed.CreateMember(t, fixture.resources.DB, locationID, api.RoleAdmin), locationID
}

func (fixture fixture) getTeam(t *testing.T) api.Team {
	t.Helper()
	team, err := fixture.service.GetTeam(t.Context(), fixture.admin, fixture.locationID)
	require.NoError(t, err)
	return team
}

func (fixture fixture) loadRoles(t *testing.T, actor access.Actor) map[uuid.UUID]api.Role {
	t.Helper()
	reloaded, err := fixture.service.auth.Authenticate(t.Context(), seed.CreateSessionToken(t, fixture.resources.Config, actor))
	require.NoError(t, err)
	return reloaded.Roles
}
