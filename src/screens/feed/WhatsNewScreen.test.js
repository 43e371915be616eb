import { act, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../../test/renderScreen';
import { createTestSession } from '../../../test/session';
import WhatsNewScreen from './WhatsNewScreen';

// FlatList renders more rows from a timer, which would otherwise fire outside `act`.
jest.useFakeTimers();

function buildFeedItem(title) {
  return { id: title, title, body: 'Body', imageUrl: null, publishedAt: '2027-01-05T12:00:00Z' };
}

async function renderFeed(feed) {
  const session = await createTestSession();
  session.api.on('GET /feed', () => feed);
  session.api.on('POST /feed/read', () => {
    feed.unreadCount = 0;
  });
  await renderScreen(WhatsNewScreen, { session });
  return session;
}

test('keeps the New label on an item after marking it as read', async () => {
  const { services } = await renderFeed({
    items: [buildFeedItem('Unread'), buildFeedItem('Read')],
    unreadCount: 1,
  });

  await waitFor(() => expect(services.queryClient.getQueryData(['feed']).unreadCount).toBe(0));

  expect(screen.getAllByText('New')).toHaveLength(1);
});

test('replaces the empty state with an item that arrives live', async () => {
  const feed = { items: [], unreadCount: 0 };
  const { api } = await renderFeed(feed);
  await screen.findByText('Nothing new yet');

  feed.items.push(buildFeedItem('Faster uploads'));
  await act(async () => api.emitEvent({ type: 'feed.item' }));

  expect(await screen.findByText('Faster uploads')).toBeOnTheScreen();
});
