import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import { formatLoanTerms } from '../../utils/estimateText';
import { formatMoney } from '../../utils/money';

function describeEstimate(estimate, needsPrice) {
  if (estimate) {
    return `${formatLoanTerms(estimate)} · ${formatMoney(estimate.amountFinanced)} financed`;
  }
  return needsPrice ? 'Set a list price, or enter a negotiated price.' : 'Check the marked fields.';
}

/** `estimate` is null while an input is invalid, so that a stale payment is never on the screen. */
export default function PaymentSummary({ estimate, needsPrice }) {
  return (
    <View testID="payment-summary" accessible aria-live="polite" style={styles.summary}>
      <AppText variant="caption" color="textSecondary">
        Estimated payment
      </AppText>
      <AppText variant="display" maxFontSizeMultiplier={1.4}>
        {estimate ? formatMoney(estimate.monthly) : '—'}
        <AppText variant="bodyStrong"> /mo</AppText>
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center">
        {describeEstimate(estimate, needsPrice)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center' },
});
