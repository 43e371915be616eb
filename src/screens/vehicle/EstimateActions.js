import { StyleSheet, View } from 'react-native';

import AppButton from '../../components/AppButton';
import KeyValueRow from '../../components/KeyValueRow';
import { useDevice } from '../../context/DeviceContext';
import { useCurrentLocation } from '../../hooks/useCurrentLocation';
import { useIsCompactForKeyboard } from '../../hooks/useIsCompactForKeyboard';
import { useLocalDate } from '../../hooks/useLocalDate';
import { useToast } from '../../hooks/useToast';
import { formatEstimateMessage, formatMonthlyPayment } from '../../utils/estimateText';

/** Share estimate, or the live payment while the keyboard has scrolled the summary out of view. */
export default function EstimateActions({ estimate, vehicle }) {
  const { sharing } = useDevice();
  const toast = useToast();
  const { location } = useCurrentLocation();
  const localDate = useLocalDate();
  const isCompact = useIsCompactForKeyboard();

  function handleShare() {
    sharing
      .shareText(formatEstimateMessage(estimate, vehicle, location, localDate))
      .catch(() => toast.showError("The estimate wasn't shared. Try again."));
  }

  if (isCompact) {
    return (
      <View testID="keyboard-payment" style={styles.payment}>
        <KeyValueRow emphasized label="Monthly payment" value={formatMonthlyPayment(estimate)} />
      </View>
    );
  }
  return (
    <AppButton
      grow
      variant="outlined"
      icon="share-variant"
      label="Share estimate"
      disabled={!estimate}
      onPress={handleShare}
    />
  );
}

const styles = StyleSheet.create({
  payment: { flex: 1 },
});
