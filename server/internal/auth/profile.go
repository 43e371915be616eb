package auth

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/dealership"
)

// GetProfile returns the actor with their memberships, ordered by location name.
func (service *Service) GetProfile(ctx context.Context, actor access.Actor) (api.Profile, error) {
	user, err := describeUser(service.db.WithContext(ctx), actor.UserID)
	if err != nil {
		return api.Profile{}, err
	}
	locations, err := dealership.LoadLocations(ctx, service.db, slices.Collect(maps.Keys(actor.Roles)))
	if err != nil {
		return api.Profile{}, err
	}
	memberships := make([]api.Membership, len(locations))
	for index, location := range locations {
		memberships[index] = api.Membership{Role: actor.Roles[location.ID], Location: location}
	}
	return api.Profile{User: user, Memberships: memberships}, nil
}

// UpdateProfile changes the fields that patch sets.
func (service *Service) UpdateProfile(ctx context.Context, actor access.Actor, patch api.ProfilePatch) (api.User, error) {
	db := service.db.WithContext(ctx)
	if patch.DisplayName != nil {
		patch.DisplayName = new(strings.TrimSpace(*patch.DisplayName))
	}
	// Updates skips the nil fields of a struct.
	if err := db.Table("users").Where("id = ?", actor.UserID).Updates(&patch).Error; err != nil {
		return api.User{}, fmt.Errorf("update profile of user %s: %w", actor.UserID, err)
	}
	return describeUser(db, actor.UserID)
}

func describeUser(db *gorm.DB, userID uuid.UUID) (api.User, error) {
	user, err := loadUser(db, userID)
	if err != nil {
		return api.User{}, err
	}
	var passkeyCount int64
	if err := db.Table("passkeys").Where("user_id = ?", userID).Count(&passkeyCount).Error; err != nil {
		return api.User{}, fmt.Errorf("count passkeys of user %s: %w", userID, err)
	}
	return api.User{
		ID:                     user.ID,
		Email:                  user.Email,
		DisplayName:            user.DisplayName,
		MFAEnrolled:            user.HasMFA(),
		PasskeyCount:           int(passkeyCount),
		PasskeyPromptDismissed: user.PasskeyPromptDismissed,
		ThemePref:              user.ThemePref,
	}, nil
}
