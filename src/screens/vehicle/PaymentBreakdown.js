import { Divider } from 'react-native-paper';

import Card from '../../components/Card';
import KeyValueRow from '../../components/KeyValueRow';
import { getBreakdownLines } from '../../utils/estimateText';
import { formatMoneyWithCents } from '../../utils/money';

export default function PaymentBreakdown({ estimate }) {
  return (
    <Card>
      {getBreakdownLines(estimate).map(({ label, text }) => (
        <KeyValueRow key={label} label={label} value={text} />
      ))}
      <Divider />
      <KeyValueRow
        emphasized
        label="Amount financed"
        value={formatMoneyWithCents(estimate.amountFinanced)}
      />
      <KeyValueRow
        label="Total of payments"
        value={formatMoneyWithCents(estimate.totalOfPayments)}
      />
    </Card>
  );
}
