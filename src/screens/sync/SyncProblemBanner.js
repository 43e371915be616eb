import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import PressableOpacity from '../../components/PressableOpacity';
import { sizes, spacing } from '../../constants/theme';
import { useColors } from '../../hooks/useThemedStyles';

const BANNERS_BY_SYNC_STATE = {
  conflict: {
    tone: 'warning',
    icon: 'source-merge',
    message: 'Someone else also worked on this vehicle.',
    actionLabel: 'Compare',
    routeName: 'Conflict',
  },
  failed: {
    tone: 'danger',
    icon: 'alert-circle-outline',
    message: "A change to this vehicle didn't sync.",
    actionLabel: 'Review',
    routeName: 'Sync',
  },
};

/** Shows a vehicle's conflict or rejection. With `opensNewConflict`, a new conflict opens at once. */
export default function SyncProblemBanner({ vehicle, opensNewConflict }) {
  const navigation = useNavigation();
  const colors = useColors();
  const { id: vehicleId, syncState } = vehicle;

  const previous = useRef({ vehicleId, syncState });
  useEffect(() => {
    const wasQueued =
      previous.current.vehicleId === vehicleId && previous.current.syncState === 'queued';
    previous.current = { vehicleId, syncState };
    if (opensNewConflict && wasQueued && syncState === 'conflict' && navigation.isFocused()) {
      navigation.navigate('Conflict', { vehicleId });
    }
  }, [navigation, opensNewConflict, vehicleId, syncState]);

  const banner = BANNERS_BY_SYNC_STATE[syncState];
  if (!banner) return null;
  return (
    <PressableOpacity
      role="button"
      aria-label={`${banner.message} ${banner.actionLabel}`}
      onPress={() => navigation.navigate(banner.routeName, { vehicleId })}
      style={[styles.banner, { backgroundColor: colors[`${banner.tone}Surface`] }]}
    >
      <Icon name={banner.icon} size={20} color={banner.tone} />
      <AppText variant="caption" style={styles.message}>
        {banner.message}
      </AppText>
      <AppText variant="label" color={banner.tone}>
        {banner.actionLabel}
      </AppText>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  message: { flex: 1 },
});
