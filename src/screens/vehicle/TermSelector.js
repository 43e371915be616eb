import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import PressableOpacity from '../../components/PressableOpacity';
import { radii, sizes, spacing } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { formatMonthlyPayment } from '../../utils/estimateText';
import { estimatePayment } from '../../utils/payment';

/** Selects the form's `termMonths`, and shows the payment of `deal` for each allowed term. */
export default function TermSelector({ deal, financeSettings }) {
  const styles = useThemedStyles(createStyles);
  const { field } = useController({ name: 'termMonths' });
  const selectedTerm = deal?.termMonths ?? field.value;

  return (
    <View role="radiogroup" aria-label="Term" style={styles.terms}>
      {financeSettings.allowedTermsMonths.map((termMonths) => {
        const isSelected = termMonths === selectedTerm;
        const estimate = deal && estimatePayment({ ...deal, termMonths }, financeSettings);
        const paymentText = formatMonthlyPayment(estimate);
        return (
          <PressableOpacity
            key={termMonths}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${termMonths} months, ${paymentText}`}
            onPress={() => field.onChange(termMonths)}
            style={[styles.term, isSelected && styles.selectedTerm]}
          >
            <AppText variant="label" color={isSelected ? 'onAccentSurface' : 'text'}>
              {termMonths} mo
            </AppText>
            <AppText variant="small" color={isSelected ? 'onAccentSurface' : 'textSecondary'}>
              {paymentText}
            </AppText>
          </PressableOpacity>
        );
      })}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    terms: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
    term: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: sizes.touchTarget,
      borderColor: colors.border,
      borderRadius: radii.control,
      borderWidth: 1,
      padding: spacing.xs,
    },
    selectedTerm: { backgroundColor: colors.accentSurface, borderColor: colors.accent },
  });
