// Package webhook pushes changes of listings to a dealer's website.
package webhook

import (
	"context"
	"crypto/rand"
	"encoding/base64"
	"errors"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/dealership"
	"lotside/internal/infra"
	"lotside/internal/listing"
	"lotside/internal/outbound"
	"lotside/internal/secret"
)

const (
	secretPrefix     = "whsec_"
	secretByteLength = 32
)

var (
	errNoWebhook     = apperror.NotFound("Save a webhook address first.")
	errInvalidURL    = newURLError("invalid_url", "Enter a web address, such as https://example.com/lotside.")
	errProhibitedURL = newURLError("prohibited_url", "Use a public address that starts with https://.")
)

// webhook is a row of the webhooks table.
type webhook struct {
	LocationID      uuid.UUID `gorm:"primaryKey"`
	URL             string
	EncryptedSecret []byte
	Snapshot        listing.Snapshot `gorm:"serializer:json"`
	SnapshotVersion int64
	LastDelivery    *api.WebhookDelivery `gorm:"serializer:json"`
	PausedUntil     *time.Time
}

// Service manages each location's webhook and delivers its events.
type Service struct {
	db       *gorm.DB
	listings *listing.Service
	cipher   *secret.Cipher
	client   *outbound.Client
}

// NewService returns a Service and registers its jobs.
func NewService(resources *infra.Resources, listings *listing.Service) (*Service, error) {
	cipher, err := secret.NewCipher(resources.Config.SecretKey, "webhook secret")
	if err != nil {
		return nil, err
	}
	service := &Service{
		db:       resources.DB,
		listings: listings,
		cipher:   cipher,
		client:   outbound.NewClient(resources.Config.OutboundAllowedCIDRs, deliveryTimeout),
	}
	deliveryJob.Handle(resources.Jobs, service.deliverChange)
	backlogDeliveryJob.Handle(resources.Jobs, service.deliverChange)
	dealership.LocationChangedJob.Handle(resources.Jobs, service.reconcileLocation)
	return service, resources.Jobs.Schedule("webhook.check_dates", "* * * * *", service.EnqueueDateChanges)
}

// GetWebsite returns a location's public addresses and its webhook.
func (service *Service) GetWebsite(ctx context.Context, actor access.Actor, locationID uuid.UUID) (api.Website, error) {
	if err := actor.RequireAdmin(locationID); err != nil {
		return api.Website{}, err
	}
	website, err := service.listings.DescribeWebsite(ctx, locationID)
	if err != nil {
		return api.Website{}, err
	}
	details, err := service.loadDetails(ctx, locationID)
	if errors.Is(err, errNoWebhook) {
		return website, nil
	}
	website.Webhook = &details
	return website, err
}

// SaveWebhook sets a location's webhook address. An existing webhook keeps its secret.
func (service *Service) SaveWebhook(ctx context.Context, actor access.Actor, locationID uuid.UUID, request api.WebhookRequest) (api.Webhook, error) {
	if err := actor.RequireAdmin(locationID); err != nil {
		return api.Webhook{}, err
	}
	url := normalizeURL(request.URL)
	if err := service.client.CheckURL(url); errors.Is(err, outbound.ErrProhibited) {
		return api.Webhook{}, errProhibitedURL
	} else if err != nil {
		return api.Webhook{}, errInvalidURL
	}
	snapshot, err := service.listings.LoadSnapshot(ctx, locationID)
	if err != nil {
		return api.Webhook{}, err
	}

	record := webhook{LocationID: locationID, URL: url, EncryptedSecret: service.cipher.Encrypt(generateSecret()), Snapshot: snapshot}
	err = service.db.WithContext(ctx).Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "location_id"}},
		DoUpdates: clause.AssignmentColumns([]string{"url", "last_delivery", "paused_until"}),
	}).Create(&record).Error
	if err != nil {
		return api.Webhook{}, fmt.Errorf("save webhook of location %s: %w", locationID, err)
	}
	return service.loadDetails(ctx, locationID)
}

// DeleteWebhook removes a location's webhook, if it has one. Its queued events are not sent.
func (service *Service) DeleteWebhook(ctx context.Context, actor access.Actor, locationID uuid.UUID) error {
	if err := actor.RequireAdmin(locationID); err != nil {
		return err
	}
	if err := service.db.WithContext(ctx).Delete(&webhook{LocationID: locationID}).Error; err != nil {
		return fmt.Errorf("delete webhook of location %s: %w", locationID, err)
	}
	return nil
}

func (service *Service) loadWebhook(ctx context.Context, locationID uuid.UUID) (webhook, error) {
	var record webhook
	err := service.db.WithContext(ctx).Take(&record, "location_id = ?", locationID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return webhook{}, errNoWebhook
	}
	if err != nil {
		return webhook{}, fmt.Errorf("load webhook of location %s: %w", locationID, err)
	}
	return record, nil
}

func (service *Service) loadDetails(ctx context.Context, locationID uuid.UUID) (api.Webhook, error) {
	record, err := service.loadWebhook(ctx, locationID)
	if err != nil {
		return api.Webhook{}, err
	}
	signingSecret, err := service.cipher.Decrypt(record.EncryptedSecret)
	return api.Webhook{URL: record.URL, Secret: signingSecret, LastDelivery: record.LastDelivery}, err
}

func newURLError(code, message string) error {
	return apperror.New(http.StatusUnprocessableEntity, code, message).WithFields(apperror.Fields{"url": "invalid"})
}

func normalizeURL(typedURL string) string {
	url := strings.TrimSpace(typedURL)
	if !strings.Contains(url, "://") {
		return "https://" + url
	}
	return url
}

func generateSecret() string {
	key := make([]byte, secretByteLength)
	rand.Read(key)
	return secretPrefix + base64.StdEncoding.EncodeToString(key)
}
