import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../constants/theme';
import { useThemedStyles } from '../hooks/useThemedStyles';
import AppButton from './AppButton';
import AppText from './AppText';
import Icon from './Icon';

export default function EmptyState({ icon, title, message, actionLabel, onAction }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={40} color="onAccentSurface" />
      </View>
      <AppText variant="heading" role="heading" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      ) : null}
      {onAction ? (
        <AppButton
          variant="outlined"
          label={actionLabel}
          onPress={onAction}
          style={styles.action}
        />
      ) : null}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    container: {
      flexGrow: 1,
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      width: '100%',
      maxWidth: sizes.dialogMaxWidth,
      padding: spacing.xl,
    },
    iconCircle: {
      backgroundColor: colors.accentSurface,
      borderRadius: radii.pill,
      marginBottom: spacing.sm,
      padding: spacing.lg,
    },
    action: { marginTop: spacing.sm },
  });
