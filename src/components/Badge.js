import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../constants/theme';
import { useColors } from '../hooks/useThemedStyles';
import AppText from './AppText';
import Icon from './Icon';

/** `tone` is neutral, success, warning, info or danger. */
export default function Badge({ label, tone = 'neutral', icon, style }) {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Surface`] }, style]}>
      {icon ? <Icon name={icon} size={14} color={tone} /> : null}
      <AppText variant="smallStrong" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radii.pill,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
