package announcement

import (
	"bytes"
	"errors"
	"image"
	"image/png"
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/events"
	"lotside/internal/testutil"
	"lotside/internal/testutil/seed"
)

type fixture struct {
	service *Service
	reader  access.Actor
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	service, err := NewService(testutil.NewResources(t))
	require.NoError(t, err)
	return fixture{service: service, reader: createReader(t, service)}
}

func createReader(t *testing.T, service *Service) access.Actor {
	t.Helper()
	return seed.CreateMember(t, service.db, seed.CreateLocation(t, service.db), api.RoleInventory)
}

func (fixture fixture) publishItem(t *testing.T, title string, image io.Reader) {
	t.Helper()
	_, err := fixture.service.PublishItem(t.Context(), Draft{Title: title, Body: "Body", Image: image})
	require.NoError(t, err)
}

func (fixture fixture) getFeed(t *testing.T) api.Feed {
	t.Helper()
	feed, err := fixture.service.GetFeed(t.Context(), fixture.reader)
	require.NoError(t, err)
	return feed
}

func encodePNG(t *testing.T, width, height int) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, image.NewGray(image.Rect(0, 0, width, height))))
	return encoded.Bytes()
}

func TestFeedListsNewestItemFirst(t *testing.T) {
	fixture := newFixture(t)
	fixture.publishItem(t, "First", nil)
	fixture.publishItem(t, "Second", nil)

	items := fixture.getFeed(t).Items

	require.Equal(t, []string{"Second", "First"}, []string{items[0].Title, items[1].Title})
}

func TestOnlyItemsAfterLastReadAreUnread(t *testing.T) {
	fixture := newFixture(t)
	fixture.publishItem(t, "First", nil)
	require.NoError(t, fixture.service.MarkFeedRead(t.Context(), fixture.reader))

	fixture.publishItem(t, "Second", nil)

	require.Equal(t, 1, fixture.getFeed(t).UnreadCount)
}

func TestReadStateBelongsToOneUser(t *testing.T) {
	fixture := newFixture(t)
	fixture.publishItem(t, "First", nil)

	require.NoError(t, fixture.service.MarkFeedRead(t.Context(), createReader(t, fixture.service)))

	require.Equal(t, 1, fixture.getFeed(t).UnreadCount)
}

func TestPublishItemPublishesEvent(t *testing.T) {
	fixture := newFixture(t)
	listEvents := testutil.RecordEvents(fixture.service.events)

	fixture.publishItem(t, "First", nil)

	require.Equal(t, events.FeedItemPublished, listEvents()[0].Type)
	require.Equal(t, "First", listEvents()[0].FeedItem.Title)
}

func TestImageURLNamesStoredFile(t *testing.T) {
	fixture := newFixture(t)
	expected := encodePNG(t, 16, 9)

	fixture.publishItem(t, "First", bytes.NewReader(expected))

	file, err := fixture.service.media.OpenFile(strings.TrimPrefix(*fixture.getFeed(t).Items[0].ImageURL, "/media/"))
	require.NoError(t, err)
	actual, err := io.ReadAll(file)
	require.NoError(t, errors.Join(err, file.Close()))
	require.Equal(t, expected, actual)
}

func TestPublishItemRefusesBadImage(t *testing.T) {
	fixture := newFixture(t)
	for expectedMessage, content := range map[string][]byte{
		"not a JPEG or PNG": []byte("<svg/>"),
		"larger than 5 MB":  make([]byte, 6<<20),
		"4097 by 1 pixels":  encodePNG(t, 4097, 1),
		"damaged":           encodePNG(t, 16, 9)[:50],
	} {
		_, err := fixture.service.PublishItem(t.Context(), Draft{Title: "Title", Body: "Body", Image: bytes.NewReader(content)})

		require.ErrorContains(t, err, expectedMessage)
	}
	require.Empty(t, fixture.getFeed(t).Items)
}

func TestPublishItemRefusesBlankTitle(t *testing.T) {
	_, err := newFixture(t).service.PublishItem(t.Context(), Draft{Title: " ", Body: "Body"})

	testutil.RequireFieldError(t, err, "title", "required")
}
