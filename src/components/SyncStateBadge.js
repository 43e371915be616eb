import { SYNC_STATE_LABELS } from '../constants/vehicleFields';
import Badge from './Badge';

/** Renders nothing for a vehicle whose `syncState` is null. */
export default function SyncStateBadge({ syncState }) {
  if (!syncState) return null;
  const tone = syncState === 'queued' ? 'neutral' : 'danger';
  return <Badge label={SYNC_STATE_LABELS[syncState]} tone={tone} />;
}
