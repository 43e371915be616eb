import Card from '../../components/Card';
import VehicleField from '../../components/form/VehicleField';
import KeyValueRow from '../../components/KeyValueRow';
import { formatMoney } from '../../utils/money';
import { computeMargin } from '../../utils/pricing';
import { AUDIENCE_BADGES } from './audienceBadges';

function formatMargin({ amount, percentage }) {
  if (percentage === null) return formatMoney(amount);
  return `${formatMoney(amount)} (${Math.abs(percentage)}%${amount < 0 ? ' loss' : ''})`;
}

export default function MarginCard({ pricing }) {
  const rows = [
    { label: 'Margin at list', margin: computeMargin(pricing.listPrice, pricing.dealerCost) },
    { label: 'Margin at special', margin: computeMargin(pricing.specialPrice, pricing.dealerCost) },
  ].filter((row) => row.margin !== null);

  return (
    <Card title="Cost and margin" badge={AUDIENCE_BADGES.managers}>
      <VehicleField name="dealerCost" />
      {rows.map(({ label, margin }) => (
        <KeyValueRow
          key={label}
          label={label}
          value={formatMargin(margin)}
          valueColor={margin.amount < 0 ? 'danger' : 'success'}
        />
      ))}
    </Card>
  );
}
