import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import PressableOpacity from '../../components/PressableOpacity';
import { sizes, spacing } from '../../constants/theme';

const ICON_SIZE = 22;

/** A missing `item` is a button that opens the tab and field where it is fixed. */
export default function PublishChecklistItem({ item, onOpenTab }) {
  const { label, state, tab, missingFieldName } = item;

  if (state === 'missing') {
    return (
      <PressableOpacity
        aria-label={`${label}: missing`}
        onPress={() => onOpenTab(tab, missingFieldName)}
        style={[styles.row, styles.button]}
      >
        <Icon name="circle-outline" size={ICON_SIZE} color="accent" />
        <AppText variant="label" color="accent" style={styles.label}>
          {label}
        </AppText>
        <Icon name="chevron-right" size={ICON_SIZE} color="accent" />
      </PressableOpacity>
    );
  }

  const isDone = state === 'done';
  return (
    <View accessible aria-label={`${label}: ${state}`} style={styles.row}>
      <Icon
        name={isDone ? 'check-circle' : 'clock-outline'}
        size={ICON_SIZE}
        color={isDone ? 'success' : 'textSecondary'}
      />
      <AppText variant="caption" style={styles.label}>
        {isDone ? label : 'Photos waiting to upload'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 36 },
  button: { minHeight: sizes.touchTarget },
  label: { flex: 1 },
});
