package team

import (
	"context"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lotside/internal/api"
	"lotside/internal/auth"
	"lotside/internal/database"
)

// InvitationLink is what the holder of an invitation's token may know.
type InvitationLink struct {
	Email        string
	Role         api.Role
	LocationName string
	InviterName  string
	// HasPassword is true if the address has an account, so that accepting needs no input.
	HasPassword bool
}

// LoadInvitationLink returns the invitation of a link's token, or auth.ErrLinkExpired.
func (service *Service) LoadInvitationLink(ctx context.Context, token string) (InvitationLink, error) {
	var link InvitationLink
	result := service.db.WithContext(ctx).Table("invitations").
		Select(`invitations.email, invitations.role, locations.name AS location_name, inviters.display_name AS inviter_name,
			coalesce(invitees.password_hash, '') <> '' AS has_password`).
		Joins("JOIN locations ON locations.id = invitations.location_id").
		Joins("JOIN users AS inviters ON inviters.id = invitations.inviter_id").
		Joins("LEFT JOIN users AS invitees ON invitees.email = invitations.email").
		Find(&link, "token_hash = ? AND NOT ?", auth.HashToken(token), buildExpiryCondition())
	return link, database.RequireRow(result, auth.ErrLinkExpired)
}

// AcceptInvitation adds the membership, and creates the account if the address has none. It never
// changes an existing password.
func (service *Service) AcceptInvitation(ctx context.Context, form api.AccountForm) error {
	link, err := service.LoadInvitationLink(ctx, form.Token)
	if err != nil {
		return err
	}
	var newUser *auth.User
	if !link.HasPassword {
		if newUser, err = service.buildUser(link.Email, form); err != nil {
			return err
		}
	}
	var member membership
	err = service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		member, err = redeemInvitation(tx, form.Token, newUser)
		return err
	})
	if err != nil {
		return fmt.Errorf("accept invitation: %w", err)
	}
	service.publishMembershipChange(ctx, member)
	return nil
}

func (service *Service) buildUser(email string, form api.AccountForm) (*auth.User, error) {
	user, err := auth.NewUser(email, form.DisplayName)
	if err != nil {
		return nil, err
	}
	user.PasswordHash, err = service.auth.HashPassword("password", form.Password)
	return &user, err
}

func redeemInvitation(tx *gorm.DB, token string, newUser *auth.User) (membership, error) {
	var record invitation
	result := tx.Clauses(clause.Returning{}).Delete(&record, "token_hash = ?", auth.HashToken(token))
	if err := database.RequireRow(result, auth.ErrLinkExpired); err != nil {
		return membership{}, err
	}
	if newUser != nil {
		if err := auth.SaveInvitedUser(tx, *newUser); err != nil {
			return membership{}, err
		}
	}
	user, err := auth.RequireUser(tx, record.Email)
	if err != nil {
		return membership{}, err
	}
	if user.IsDisabled {
		return membership{}, auth.ErrAccountDisabled
	}
	member := membership{UserID: user.ID, LocationID: record.LocationID, Role: record.Role}
	// A role that an operator grants at the same moment stays.
	return member, tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&member).Error
}
