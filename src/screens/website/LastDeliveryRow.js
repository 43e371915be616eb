import { format } from 'date-fns/format';

import ListRow from '../../components/ListRow';

const EVENT_LABELS = {
  'listing.updated': 'Vehicle update',
  'listing.removed': 'Vehicle removal',
  'location.updated': 'Store update',
  'webhook.test': 'Test',
};

export default function LastDeliveryRow({ delivery }) {
  if (!delivery) {
    return (
      <ListRow
        icon="clock-outline"
        title="Nothing sent yet"
        subtitle="Send a test to check the connection."
      />
    );
  }
  const eventLabel = EVENT_LABELS[delivery.eventType] ?? delivery.eventType;
  const summary = `${eventLabel} · ${format(delivery.attemptedAt, 'MMM d, h:mm a')}`;
  if (delivery.succeeded) {
    return (
      <ListRow
        icon="check-circle"
        color="success"
        title="Last delivery succeeded"
        subtitle={summary}
      />
    );
  }
  return (
    <ListRow
      icon="alert-circle"
      color="danger"
      title="Last delivery failed"
      subtitle={`${summary}\n${delivery.error}`}
    />
  );
}
