package team

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/auth"
	"lotside/internal/database"
	"lotside/internal/events"
)

// ErrLastAdmin refuses a change that would leave a location with no admin who can sign in.
var ErrLastAdmin = apperror.New(http.StatusUnprocessableEntity, "last_admin",
	"A store needs at least one dealer admin. Make someone else an admin first.")

var errMemberNotFound = apperror.NotFound("This person is no longer on the team.")

type membership struct {
	UserID     uuid.UUID `gorm:"primaryKey"`
	LocationID uuid.UUID `gorm:"primaryKey"`
	Role       api.Role
}

// GetTeam returns a location's members and open invitations.
func (service *Service) GetTeam(ctx context.Context, actor access.Actor, locationID uuid.UUID) (api.Team, error) {
	if err := actor.RequireAdmin(locationID); err != nil {
		return api.Team{}, err
	}
	db := service.db.WithContext(ctx)
	var team api.Team
	err := db.Table("memberships").Select("user_id, role, email, display_name").
		Joins("JOIN users ON users.id = memberships.user_id").
		Order("lower(display_name), email").Find(&team.Members, "location_id = ?", locationID).Error
	if err != nil {
		return api.Team{}, fmt.Errorf("list members of location %s: %w", locationID, err)
	}
	err = db.Select("*, ? AS is_expired", buildExpiryCondition()).Order("email").Find(&team.Invitations, "location_id = ?", locationID).Error
	if err != nil {
		return api.Team{}, fmt.Errorf("list invitations of location %s: %w", locationID, err)
	}
	return team, nil
}

// AddMembership gives the user with email a role at a location, replacing the one that they have.
// It is for operators.
func (service *Service) AddMembership(ctx context.Context, email string, locationID uuid.UUID, role api.Role) error {
	if !role.Valid() {
		return fmt.Errorf("role %q is not inventory, sales_manager or admin", role)
	}
	user, err := auth.RequireUser(service.db.WithContext(ctx), email)
	if err != nil {
		return err
	}
	member := membership{UserID: user.ID, LocationID: locationID, Role: role}
	return service.applyMembershipChange(ctx, member, func(tx *gorm.DB) error {
		// An unused invitation would let the user return after their removal.
		if err := tx.Delete(&invitation{}, "location_id = ? AND email = ?", locationID, user.Email).Error; err != nil {
			return err
		}
		return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&member).Error
	})
}

// ChangeRole sets a member's role.
func (service *Service) ChangeRole(ctx context.Context, actor access.Actor, locationID, userID uuid.UUID, role api.Role) error {
	if err := actor.RequireAdmin(locationID); err != nil {
		return err
	}
	member := membership{UserID: userID, LocationID: locationID, Role: role}
	return service.applyMembershipChange(ctx, member, func(tx *gorm.DB) error {
		result := tx.Model(&membership{}).Where("user_id = ? AND location_id = ?", userID, locationID).Update("role", role)
		return database.RequireRow(result, errMemberNotFound)
	})
}

// RemoveMember ends a membership. The user's account and other memberships stay.
func (service *Service) RemoveMember(ctx context.Context, actor access.Actor, locationID, userID uuid.UUID) error {
	if err := actor.RequireAdmin(locationID); err != nil {
		return err
	}
	return service.applyMembershipChange(ctx, membership{UserID: userID, LocationID: locationID}, func(tx *gorm.DB) error {
		result := tx.Delete(&membership{}, "user_id = ? AND location_id = ?", userID, locationID)
		return database.RequireRow(result, errMemberNotFound)
	})
}

// applyMembershipChange runs write, which results in target, whose Role is empty for a removal.
// The lock on the location keeps two admins from demoting each other at once.
func (service *Service) applyMembershipChange(ctx context.Context, target membership, write func(tx *gorm.DB) error) error {
	err := service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		lockResult := tx.Exec("SELECT FROM locations WHERE id = ? FOR NO KEY UPDATE", target.LocationID)
		if err := database.RequireRow(lockResult, apperror.NotFound("This location doesn't exist.")); err != nil {
			return err
		}
		if target.Role != api.RoleAdmin {
			if err := refuseLastAdmin(tx, target); err != nil {
				return err
			}
		}
		return write(tx)
	})
	if err != nil {
		return fmt.Errorf("change membership at location %s: %w", target.LocationID, err)
	}
	service.publishMembershipChange(ctx, target)
	return nil
}

func refuseLastAdmin(tx *gorm.DB, member membership) error {
	var adminIDs []uuid.UUID
	err := tx.Model(&membership{}).Joins("JOIN users ON users.id = memberships.user_id").
		Where("location_id = ? AND role = ? AND NOT users.is_disabled", member.LocationID, api.RoleAdmin).
		Pluck("user_id", &adminIDs).Error
	if err == nil && slices.Equal(adminIDs, []uuid.UUID{member.UserID}) {
		return ErrLastAdmin
	}
	return err
}

// publishMembershipChange also notifies the user's other locations, because their phone is
// subscribed to only one and must refetch its list of locations.
func (service *Service) publishMembershipChange(ctx context.Context, member membership) {
	service.events.Publish(events.Event{Type: events.AccessChanged, UserID: member.UserID})
	var otherLocationIDs []uuid.UUID
	err := service.db.WithContext(ctx).Model(&membership{}).
		Where("user_id = ? AND location_id <> ?", member.UserID, member.LocationID).Pluck("location_id", &otherLocationIDs).Error
	if err != nil {
		slog.WarnContext(ctx, "list locations to notify of a membership change", "error", err)
	}
	for _, locationID := range append(otherLocationIDs, member.LocationID) {
		service.events.Publish(events.Event{Type: events.LocationUpdated, LocationID: locationID})
	}
}
