import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../constants/theme';
import { useColors } from '../hooks/useThemedStyles';
import AppText from './AppText';
import Icon from './Icon';

const TONE_ICONS = {
  neutral: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

/** An inline message, such as the reason that a form was refused. */
export default function Notice({ tone = 'info', icon, title, message, style, children }) {
  const colors = useColors();
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[`${tone}Surface`] }, style]}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} size={20} color={tone} />
      <View style={styles.content}>
        {title ? (
          <AppText variant="label" color={tone}>
            {title}
          </AppText>
        ) : null}
        {message ? <AppText variant="caption">{message}</AppText> : null}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    borderRadius: radii.control,
    padding: spacing.sm + spacing.xs,
  },
  content: { flex: 1, gap: spacing.xs },
});
