package auth

import (
	"cmp"
	"context"
	"encoding/hex"
	"fmt"

	"github.com/go-webauthn/webauthn/webauthn"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/database"
)

// providerNamesByAAGUID lets a user tell their passkeys apart.
var providerNamesByAAGUID = map[string]string{
	"fbfc3007154e4ecc8c0b6e020557d7bd": "iCloud Keychain",
	"ea9b8d664d011d213ce4b6b48cb575d4": "Google Password Manager",
	"53414d53554e47000000000000000000": "Samsung Pass",
	"bada5566a7aa401fbd9645619a55120d": "1Password",
	"d548826e79b4db40a3d811116f7e8349": "Bitwarden",
}

type passkey struct {
	api.Passkey
	UserID       uuid.UUID
	CredentialID []byte
	Credential   webauthn.Credential `gorm:"serializer:json"`
}

// passkeyOwner implements webauthn.User.
type passkeyOwner struct {
	User
	passkeys []passkey
}

func (owner passkeyOwner) WebAuthnID() []byte          { return owner.ID[:] }
func (owner passkeyOwner) WebAuthnName() string        { return owner.Email }
func (owner passkeyOwner) WebAuthnDisplayName() string { return owner.DisplayName }

func (owner passkeyOwner) WebAuthnCredentials() []webauthn.Credential {
	credentials := make([]webauthn.Credential, len(owner.passkeys))
	for index, record := range owner.passkeys {
		credentials[index] = record.Credential
	}
	return credentials
}

// ListPasskeys returns the actor's passkeys, oldest first.
func (service *Service) ListPasskeys(ctx context.Context, actor access.Actor) (api.PasskeyList, error) {
	var list api.PasskeyList
	if err := service.db.WithContext(ctx).Order("created_at").Find(&list.Items, "user_id = ?", actor.UserID).Error; err != nil {
		return api.PasskeyList{}, fmt.Errorf("list passkeys of user %s: %w", actor.UserID, err)
	}
	return list, nil
}

// DeletePasskey removes one of the actor's passkeys.
func (service *Service) DeletePasskey(ctx context.Context, actor access.Actor, passkeyID uuid.UUID) error {
	db := service.db.WithContext(ctx)
	if err := requireRecentAuthentication(db, actor); err != nil {
		return err
	}
	result := db.Delete(&passkey{}, "id = ? AND user_id = ?", passkeyID, actor.UserID)
	return database.RequireRow(result, apperror.NotFound("This passkey was already removed."))
}

func newPasskey(userID uuid.UUID, credential webauthn.Credential) passkey {
	name := cmp.Or(providerNamesByAAGUID[hex.EncodeToString(credential.Authenticator.AAGUID)], "Passkey")
	return passkey{Passkey: api.Passkey{ID: uuid.New(), Name: name}, UserID: userID, CredentialID: credential.ID, Credential: credential}
}

func loadPasskeyOwner(db *gorm.DB, userID uuid.UUID) (passkeyOwner, error) {
	user, err := loadUser(db, userID)
	if err != nil {
		return passkeyOwner{}, err
	}
	owner := passkeyOwner{User: user}
	if err := db.Find(&owner.passkeys, "user_id = ?", userID).Error; err != nil {
		return passkeyOwner{}, fmt.Errorf("load passkeys of user %s: %w", userID, err)
	}
	return owner, nil
}
