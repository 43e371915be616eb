import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { fixedColors, radii, spacing } from '../constants/theme';
import { useSyncStatus } from '../hooks/useSyncStatus';
import AppIconButton from './AppIconButton';
import AppText from './AppText';

function describeSyncStatus({ isOnline, pendingCount, problemCount }) {
  if (problemCount > 0) {
    return { icon: 'cloud-alert-outline', text: `${problemCount} to review`, count: problemCount };
  }
  if (!isOnline) return { icon: 'cloud-off-outline', text: 'offline', count: pendingCount };
  if (pendingCount > 0) {
    return { icon: 'cloud-upload-outline', text: `${pendingCount} waiting`, count: pendingCount };
  }
  return { icon: 'cloud-check-outline', text: 'up to date', count: 0 };
}

export default function SyncStatusButton() {
  const navigation = useNavigation();
  const { icon, text, count } = describeSyncStatus(useSyncStatus());
  return (
    <View>
      <AppIconButton
        icon={icon}
        color="onBrand"
        label={`Sync status: ${text}`}
        onPress={() => navigation.navigate('Sync')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.count}>
          <AppText
            variant="smallStrong"
            color="brand"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {count > 99 ? '99+' : count}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: spacing.xs,
    right: 0,
    minWidth: spacing.md,
    alignItems: 'center',
    backgroundColor: fixedColors.onBrand,
    borderRadius: radii.pill,
    paddingHorizontal: spacing.xs,
    pointerEvents: 'none',
  },
});
