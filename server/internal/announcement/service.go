// Package announcement holds the What's New feed.
package announcement

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/events"
	"lotside/internal/infra"
	"lotside/internal/media"
)

const maxFeedLength = 100

// markReadStatement stores the newest item's time, so no two machines' clocks are compared.
const markReadStatement = `INSERT INTO feed_read_states (user_id, last_read_at)
SELECT ?, published_at FROM feed_items ORDER BY published_at DESC LIMIT 1
ON CONFLICT (user_id) DO UPDATE SET last_read_at = excluded.last_read_at`

type feedReadState struct {
	UserID     uuid.UUID
	LastReadAt *time.Time
}

// Service publishes feed items and tracks who has read them.
type Service struct {
	db     *gorm.DB
	events *events.Bus
	media  *media.Store
}

// NewService returns a Service.
func NewService(resources *infra.Resources) (*Service, error) {
	return &Service{db: resources.DB, events: resources.Events, media: resources.Media}, nil
}

// GetFeed returns the newest items, and how many of them the actor has not read.
func (service *Service) GetFeed(ctx context.Context, actor access.Actor) (api.Feed, error) {
	db := service.db.WithContext(ctx)
	var readState feedReadState
	if err := db.Find(&readState, "user_id = ?", actor.UserID).Error; err != nil {
		return api.Feed{}, fmt.Errorf("load feed read state of user %s: %w", actor.UserID, err)
	}
	feed := api.Feed{LastReadAt: readState.LastReadAt}
	if err := db.Order("published_at DESC").Limit(maxFeedLength).Find(&feed.Items).Error; err != nil {
		return api.Feed{}, fmt.Errorf("list feed items: %w", err)
	}
	for _, item := range feed.Items {
		if feed.LastReadAt == nil || item.PublishedAt.After(*feed.LastReadAt) {
			feed.UnreadCount++
		}
	}
	return feed, nil
}

// MarkFeedRead marks every current item as read by the actor.
func (service *Service) MarkFeedRead(ctx context.Context, actor access.Actor) error {
	if err := service.db.WithContext(ctx).Exec(markReadStatement, actor.UserID).Error; err != nil {
		return fmt.Errorf("mark feed as read by user %s: %w", actor.UserID, err)
	}
	return nil
}
