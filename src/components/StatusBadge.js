import { STATUS_LABELS } from '../constants/labels';
import Badge from './Badge';

const STATUS_TONES = { draft: 'warning', published: 'success', sold: 'info', archived: 'neutral' };

export default function StatusBadge({ status }) {
  return <Badge label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
