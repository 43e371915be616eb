import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { useColors } from '../hooks/useThemedStyles';
import AppText from './AppText';

export default function LoadingState({ message = 'Loading…' }) {
  const colors = useColors();
  return (
    <View accessible aria-busy style={styles.container}>
      <ActivityIndicator size="large" color={colors.accent} />
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
});
