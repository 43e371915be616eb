package webhook

import (
	"bytes"
	"context"
	"crypto/tls"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"os"
	"strconv"
	"time"

	"github.com/google/uuid"
	standardwebhooks "github.com/standard-webhooks/standard-webhooks/libraries/go"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/outbound"
)

const (
	deliveryTimeout = 10 * time.Second
	// pauseDuration follows a timeout, so that a receiver that hangs does not hold workers.
	pauseDuration    = 30 * time.Second
	maxResponseBytes = 64 << 10
)

// SendTestEvent delivers a webhook.test event at once, with no retry.
func (service *Service) SendTestEvent(ctx context.Context, actor access.Actor, locationID uuid.UUID) (api.WebhookDelivery, error) {
	if err := actor.RequireAdmin(locationID); err != nil {
		return api.WebhookDelivery{}, err
	}
	record, err := service.loadWebhook(ctx, locationID)
	if err != nil {
		return api.WebhookDelivery{}, err
	}
	event := Event{Type: WebhookTest, Timestamp: time.Now().UTC(), Data: EventData{LocationID: locationID}}
	return service.attemptDelivery(ctx, record, uuid.New(), event)
}

func (service *Service) deliverChange(ctx context.Context, change change) error {
	record, err := service.loadWebhook(ctx, change.LocationID)
	if errors.Is(err, errNoWebhook) {
		return nil
	}
	if err != nil {
		return err
	}
	if record.PausedUntil != nil && time.Now().Before(*record.PausedUntil) {
		return fmt.Errorf("webhook of location %s is paused after a timeout", change.LocationID)
	}
	event, err := service.buildEvent(ctx, change)
	if err != nil {
		return err
	}
	delivery, err := service.attemptDelivery(ctx, record, change.MessageID, event)
	if err == nil && !delivery.Succeeded {
		return fmt.Errorf("deliver webhook of location %s: %s", change.LocationID, *delivery.Error)
	}
	return err
}

// attemptDelivery sends event and stores the result. A receiver's failure is a result, not an error.
func (service *Service) attemptDelivery(ctx context.Context, record webhook, messageID uuid.UUID, event Event) (api.WebhookDelivery, error) {
	request, err := service.buildSignedRequest(ctx, record, messageID, event)
	if err != nil {
		return api.WebhookDelivery{}, fmt.Errorf("sign webhook of location %s: %w", record.LocationID, err)
	}
	delivery := api.WebhookDelivery{EventType: event.Type, AttemptedAt: time.Now().UTC()}
	result := webhook{LastDelivery: &delivery}
	statusCode, sendErr := service.sendRequest(request)
	if sendErr == nil {
		delivery.StatusCode = &statusCode
		delivery.Succeeded = statusCode >= http.StatusOK && statusCode < http.StatusMultipleChoices
	}
	if !delivery.Succeeded {
		delivery.Error = new(describeFailure(statusCode, sendErr))
	}
	if os.IsTimeout(sendErr) {
		result.PausedUntil = new(time.Now().Add(pauseDuration))
	}

	// The result does not describe an address that was saved during the request.
	err = service.db.WithContext(ctx).Where("location_id = ? AND url = ?", record.LocationID, record.URL).
		Select("last_delivery", "paused_until").Updates(&result).Error
	if err != nil {
		return api.WebhookDelivery{}, fmt.Errorf("store webhook delivery of location %s: %w", record.LocationID, err)
	}
	return delivery, nil
}

func (service *Service) buildSignedRequest(ctx context.Context, record webhook, messageID uuid.UUID, event Event) (*http.Request, error) {
	signingSecret, err := service.cipher.Decrypt(record.EncryptedSecret)
	if err != nil {
		return nil, err
	}
	signer, err := standardwebhooks.NewWebhook(signingSecret)
	if err != nil {
		return nil, err
	}
	body, err := json.Marshal(event)
	if err != nil {
		return nil, err
	}
	signedAt := time.Now()
	signature, err := signer.Sign(messageID.String(), signedAt, body)
	if err != nil {
		return nil, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, record.URL, bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set(standardwebhooks.HeaderWebhookID, messageID.String())
	request.Header.Set(standardwebhooks.HeaderWebhookTimestamp, strconv.FormatInt(signedAt.Unix(), 10))
	request.Header.Set(standardwebhooks.HeaderWebhookSignature, signature)
	return request, nil
}

func (service *Service) sendRequest(request *http.Request) (statusCode int, err error) {
	response, err := service.client.Do(request)
	if err != nil {
		return 0, err
	}
	// Only the status matters. Reading the body lets the next delivery reuse the connection.
	_, _ = io.CopyN(io.Discard, response.Body, maxResponseBytes)
	_ = response.Body.Close()
	return response.StatusCode, nil
}

// describeFailure returns text for an admin. It omits err's own text, which contains the URL and so
// can contain a token.
func describeFailure(statusCode int, err error) string {
	switch {
	case errors.Is(err, outbound.ErrProhibited):
		return "The address doesn't lead to a public HTTPS server."
	case os.IsTimeout(err):
		return "The website took too long to answer."
	case errors.As(err, new(*net.DNSError)):
		return "The website's name wasn't found. Check the spelling."
	case errors.As(err, new(*tls.CertificateVerificationError)):
		return "The website's security certificate isn't valid."
	case err != nil:
		return "Lotside couldn't connect to the website."
	case statusCode >= http.StatusMultipleChoices && statusCode < http.StatusBadRequest:
		return "The website answered with a redirect. Use the address that it redirects to."
	case statusCode == http.StatusUnauthorized || statusCode == http.StatusForbidden:
		return fmt.Sprintf("The website answered with error %d. Check that it has the signing secret.", statusCode)
	default:
		return fmt.Sprintf("The website answered with error %d.", statusCode)
	}
}
