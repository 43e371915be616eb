package team

import (
	"context"
	"crypto/rand"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/auth"
	"lotside/internal/database"
	"lotside/internal/dealership"
	"lotside/internal/jobs"
	"lotside/internal/mail"
)

// Refusals of an invitation. Both tell an admin only what their own team list shows.
var (
	ErrAlreadyMember  = apperror.New(http.StatusConflict, "already_member", "This person is already on the team.")
	ErrAlreadyInvited = apperror.New(http.StatusConflict, "already_invited", "This person was already invited. You can resend their invitation from the list.")
)

var errInvitationNotFound = apperror.NotFound("This invitation was already accepted or withdrawn.")

// invitationJob mails an invitation with a new link. Its payload is the invitation's id.
var invitationJob = jobs.Type[uuid.UUID]{Name: "mail.invitation", MaxRetryCount: mail.MaxRetryCount}

var rolePhrases = map[api.Role]string{
	api.RoleInventory:    "an inventory specialist",
	api.RoleSalesManager: "a sales manager",
	api.RoleAdmin:        "a dealer admin",
}

type invitation struct {
	api.Invitation
	LocationID  uuid.UUID
	InviterName string
}

// CreateInvitation mails an invitation. Nobody becomes a member before they accept, so the result
// does not reveal whether the address has an account.
func (service *Service) CreateInvitation(ctx context.Context, actor access.Actor, locationID uuid.UUID, request api.InvitationRequest) (api.Invitation, error) {
	if err := actor.RequireAdmin(locationID); err != nil {
		return api.Invitation{}, err
	}
	email, err := mail.ParseAddress(request.Email)
	if err != nil {
		return api.Invitation{}, err
	}
	record := invitation{
		Invitation:  api.Invitation{ID: uuid.New(), Email: email, Role: request.Role},
		LocationID:  locationID,
		InviterName: actor.DisplayName,
	}
	err = service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := refuseExistingMember(tx, locationID, email); err != nil {
			return err
		}
		if err := database.RequireRow(tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&record), ErrAlreadyInvited); err != nil {
			return err
		}
		return invitationJob.Enqueue(tx, record.ID)
	})
	if err != nil {
		return api.Invitation{}, fmt.Errorf("create invitation at location %s: %w", locationID, err)
	}
	return record.Invitation, nil
}

// ResendInvitation mails a new link, which replaces the earlier one.
func (service *Service) ResendInvitation(ctx context.Context, actor access.Actor, locationID, invitationID uuid.UUID) error {
	if err := actor.RequireAdmin(locationID); err != nil {
		return err
	}
	return service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Model(&invitation{}).Where("id = ? AND location_id = ?", invitationID, locationID).
			Updates(map[string]any{"inviter_name": actor.DisplayName, "created_at": time.Now()})
		if err := database.RequireRow(result, errInvitationNotFound); err != nil {
			return fmt.Errorf("renew invitation %s: %w", invitationID, err)
		}
		return invitationJob.Enqueue(tx, invitationID)
	})
}

// DeleteInvitation withdraws an invitation, so that its link stops working.
func (service *Service) DeleteInvitation(ctx context.Context, actor access.Actor, locationID, invitationID uuid.UUID) error {
	if err := actor.RequireAdmin(locationID); err != nil {
		return err
	}
	result := service.db.WithContext(ctx).Delete(&invitation{}, "id = ? AND location_id = ?", invitationID, locationID)
	return database.RequireRow(result, errInvitationNotFound)
}

// DeleteExpiredTokens clears the tokens of expired links. Their invitations stay, to be resent.
func (service *Service) DeleteExpiredTokens(ctx context.Context) error {
	return service.db.WithContext(ctx).Model(&invitation{}).Where("token_expires_at < now()").
		Updates(map[string]any{"token_hash": nil, "token_expires_at": nil}).Error
}

func refuseExistingMember(tx *gorm.DB, locationID uuid.UUID, email string) error {
	var memberCount int64
	err := tx.Model(&membership{}).Joins("JOIN users ON users.id = memberships.user_id").
		Where("location_id = ? AND email = ?", locationID, email).Count(&memberCount).Error
	if err == nil && memberCount > 0 {
		return ErrAlreadyMember
	}
	return err
}

func (service *Service) sendInvitation(ctx context.Context, invitationID uuid.UUID) error {
	token := rand.Text()
	var record invitation
	result := service.db.WithContext(ctx).Model(&record).Clauses(clause.Returning{}).Where("id = ?", invitationID).
		Updates(map[string]any{"token_hash": auth.HashToken(token), "token_expires_at": time.Now().Add(auth.InvitationLifetime)})
	// No row means that the invitation was withdrawn while the job waited.
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	location, err := dealership.LoadLocation(ctx, service.db, record.LocationID)
	if err != nil {
		return err
	}
	return service.mailSender.SendMessage(ctx, mail.Message{
		To:          record.Email,
		Subject:     fmt.Sprintf("Join %s on Lotside", location.Name),
		Body:        fmt.Sprintf("%s invited you to %s on Lotside as %s.", record.InviterName, location.Name, rolePhrases[record.Role]),
		ActionLabel: "Accept invitation",
		ActionURL:   service.publicURL + "/account/accept-invitation?token=" + token,
		Footnote:    "The link works once and expires in 7 days. If you didn't expect it, ignore this email.",
	})
}
