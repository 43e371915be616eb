// Package access decides what a user may do and see at a location.
package access

import (
	"github.com/google/uuid"

	"lotside/internal/api"
	"lotside/internal/apperror"
)

// Actor is whoever makes a request, with the role that they hold at each of their locations.
type Actor struct {
	UserID      uuid.UUID
	SessionID   uuid.UUID
	DisplayName string
	Roles       map[uuid.UUID]api.Role
}

// NewOperator returns the actor of a command-line change: an admin of locationID whose UserID is
// uuid.Nil.
func NewOperator(locationID uuid.UUID) Actor {
	return Actor{DisplayName: "Operator", Roles: map[uuid.UUID]api.Role{locationID: api.RoleAdmin}}
}

// RequireMember returns the actor's role at locationID. A non-member gets a 404, so that the
// answer does not reveal what exists at another location.
func (actor Actor) RequireMember(locationID uuid.UUID) (api.Role, error) {
	role, isMember := actor.Roles[locationID]
	if !isMember {
		return "", apperror.ErrNotFound
	}
	return role, nil
}

// RequireAdmin refuses an actor who is not an admin of locationID.
func (actor Actor) RequireAdmin(locationID uuid.UUID) error {
	role, err := actor.RequireMember(locationID)
	if err != nil {
		return err
	}
	if role != api.RoleAdmin {
		return apperror.Forbidden("Only a dealer admin can do this.")
	}
	return nil
}

// CanSeeDealerCost reports whether role may read and write dealer cost.
func CanSeeDealerCost(role api.Role) bool {
	return role == api.RoleAdmin || role == api.RoleSalesManager
}

// RedactFields returns fields without the values that role may not see. Every private output of
// a vehicle passes through it.
func RedactFields(fields api.VehicleFields, role api.Role) api.VehicleFields {
	if !CanSeeDealerCost(role) {
		fields.DealerCost = nil
	}
	return fields
}
