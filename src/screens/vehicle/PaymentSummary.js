import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import { spacing } from '../../constants/theme';
import { formatLoanTerms, formatMonthlyPayment } from '../../utils/estimateText';
import { formatMoney } from '../../utils/money';

function getCaptions(estimate, needsPrice) {
  if (estimate) {
    return [formatLoanTerms(estimate), `${formatMoney(estimate.amountFinanced)} financed`];
  }
  return [
    needsPrice ? 'Set a list price, or enter a negotiated price.' : 'Check the marked fields.',
  ];
}

/** `estimate` is null while an input is invalid, so that a stale payment is never on the screen. */
export default function PaymentSummary({ estimate, needsPrice }) {
  return (
    <View testID="payment-summary" accessible aria-live="polite">
      <AppText variant="caption" color="textSecondary" align="center">
        Estimated payment
      </AppText>
      <AppText variant="display" align="center" maxFontSizeMultiplier={1.4}>
        {formatMonthlyPayment(estimate)}
        <AppText variant="bodyStrong"> /mo</AppText>
      </AppText>
      <View style={styles.captions}>
        {getCaptions(estimate, needsPrice).map((caption) => (
          <AppText key={caption} variant="caption" color="textSecondary" align="center">
            {caption}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
});
