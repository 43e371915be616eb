package team

import (
	"context"
	"crypto/rand"
	"errors"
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
	"lotside/internal/jobs"
	"lotside/internal/mail"
)

// Refusals of an invitation. Both tell an admin only what their own team list shows.
var (
	ErrAlreadyMember = apperror.New(http.StatusConflict, "already_member",
		"This person is already on the team.").WithFields(apperror.Fields{"email": "duplicate"})
	ErrAlreadyInvited = apperror.New(http.StatusConflict, "already_invited",
		"This person was already invited. You can resend their invitation from the list.").WithFields(apperror.Fields{"email": "duplicate"})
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
	ID         uuid.UUID
	LocationID uuid.UUID
	InviterID  uuid.UUID
	Email      string
	Role       api.Role
	CreatedAt  time.Time
}

// buildExpiryCondition returns SQL that is true for an invitation that is too old, or whose inviter
// is no longer an admin. So an admin cannot keep a link with which to return after their removal.
func buildExpiryCondition() clause.Expr {
	return gorm.Expr(`(invitations.created_at <= ? OR NOT EXISTS (
		SELECT FROM memberships JOIN users ON users.id = memberships.user_id
		WHERE users.id = invitations.inviter_id AND NOT users.is_disabled
			AND memberships.location_id = invitations.location_id AND memberships.role = ?))`,
		time.Now().Add(-auth.InvitationLifetime), api.RoleAdmin)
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
	record := invitation{ID: uuid.New(), LocationID: locationID, InviterID: actor.UserID, Email: email, Role: request.Role}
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
	return api.Invitation{ID: record.ID, Email: record.Email, Role: record.Role, CreatedAt: record.CreatedAt}, nil
}

// ResendInvitation mails a new link, which replaces the earlier one.
func (service *Service) ResendInvitation(ctx context.Context, actor access.Actor, locationID, invitationID uuid.UUID) error {
	if err := actor.RequireAdmin(locationID); err != nil {
		return err
	}
	return service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Model(&invitation{}).Where("id = ? AND location_id = ?", invitationID, locationID).
			Updates(map[string]any{"inviter_id": actor.UserID, "token_hash": nil, "created_at": time.Now()})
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
	return service.db.WithContext(ctx).Model(&invitation{}).
		Where("token_hash IS NOT NULL AND ?", buildExpiryCondition()).Update("token_hash", nil).Error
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
	err := service.db.WithContext(ctx).Model(&invitation{ID: invitationID}).Update("token_hash", auth.HashToken(token)).Error
	if err != nil {
		return fmt.Errorf("store token of invitation %s: %w", invitationID, err)
	}
	link, err := service.LoadInvitationLink(ctx, token)
	// The invitation was withdrawn, or expired, while the job waited.
	if errors.Is(err, auth.ErrLinkExpired) {
		return nil
	}
	if err != nil {
		return err
	}
	return service.mailSender.SendMessage(ctx, mail.Message{
		To:          link.Email,
		Subject:     fmt.Sprintf("Join %s on Lotside", link.LocationName),
		Body:        fmt.Sprintf("%s invited you to %s on Lotside as %s.", link.InviterName, link.LocationName, rolePhrases[link.Role]),
		ActionLabel: "Accept invitation",
		ActionURL:   service.publicURL + "/account/accept-invitation?token=" + token,
		Footnote:    "The link works once and expires in 7 days. If you didn't expect it, ignore this email.",
	})
}
