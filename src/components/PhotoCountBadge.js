import { StyleSheet, View } from 'react-native';

import { fixedColors, radii, spacing } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';

/** Overlays the corner of a vehicle's primary photo. Renders nothing without photos. */
export default function PhotoCountBadge({ photoCount }) {
  if (photoCount === 0) return null;
  return (
    <View style={styles.badge}>
      <Icon name="camera" size={13} color="onMedia" />
      <AppText variant="smallStrong" color="onMedia" maxFontSizeMultiplier={1.4}>
        {photoCount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    backgroundColor: fixedColors.mediaOverlay,
    borderRadius: radii.control,
    paddingHorizontal: 6,
    paddingVertical: 2,
  },
});
