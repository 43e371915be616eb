package announcement

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	_ "image/jpeg" // Registers the format with image.Decode.
	_ "image/png"  // Registers the format with image.Decode.
	"io"
	"strings"

	"github.com/google/uuid"

	"lotside/internal/api"
	"lotside/internal/events"
	"lotside/internal/media"
	"lotside/internal/validation"
)

const (
	maxImageBytes    = 5 << 20
	maxImageLongEdge = 4096
)

// Draft is a feed item before it is published. Image is nil for an item with none.
type Draft struct {
	Title string    `json:"title" binding:"notblank,max=200"`
	Body  string    `json:"body" binding:"notblank,max=10000"`
	Image io.Reader `binding:"-"`
}

// PublishItem adds an item to every user's feed, and returns its id. It is for operators.
func (service *Service) PublishItem(ctx context.Context, draft Draft) (uuid.UUID, error) {
	if err := validation.ValidateStruct(draft); err != nil {
		return uuid.Nil, err
	}
	item := api.FeedItem{ID: uuid.New(), Title: strings.TrimSpace(draft.Title), Body: strings.TrimSpace(draft.Body)}
	if draft.Image != nil {
		imageURL, err := service.saveImage(item.ID, draft.Image)
		if err != nil {
			return uuid.Nil, err
		}
		item.ImageURL = &imageURL
	}
	item.PublishedAt = service.db.NowFunc()
	if err := service.db.WithContext(ctx).Create(&item).Error; err != nil {
		return uuid.Nil, fmt.Errorf("store feed item %q: %w", item.Title, err)
	}
	service.events.Publish(events.Event{Type: events.FeedItemPublished, FeedItem: &item})
	return item.ID, nil
}

// saveImage stores the file as it is, which keeps a screenshot sharp, and returns its URL path.
func (service *Service) saveImage(itemID uuid.UUID, source io.Reader) (string, error) {
	content, err := io.ReadAll(io.LimitReader(source, maxImageBytes+1))
	if err != nil {
		return "", fmt.Errorf("read image: %w", err)
	}
	format, err := checkImage(content)
	if err != nil {
		return "", err
	}
	key := fmt.Sprintf("feed/%s.%s", itemID, format)
	return media.GetURLPath(key), service.media.SaveFile(key, content)
}

func checkImage(content []byte) (format string, err error) {
	if len(content) > maxImageBytes {
		return "", fmt.Errorf("image is larger than %d MB", maxImageBytes>>20)
	}
	header, format, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil || format != "jpeg" && format != "png" {
		return "", errors.New("image is not a JPEG or PNG file")
	}
	if max(header.Width, header.Height) > maxImageLongEdge {
		return "", fmt.Errorf("image is %d by %d pixels; the limit is %d a side", header.Width, header.Height, maxImageLongEdge)
	}
	if _, _, err := image.Decode(bytes.NewReader(content)); err != nil {
		return "", fmt.Errorf("image is damaged: %w", err)
	}
	return format, nil
}
