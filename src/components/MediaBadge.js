import { StyleSheet, View } from 'react-native';

import { fixedColors, spacing } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';

/** A label over a photo. `corner` is topLeft or bottomLeft, and `fill` a key of `fixedColors`. */
export default function MediaBadge({ label, icon, corner = 'bottomLeft', fill = 'mediaOverlay' }) {
  return (
    <View style={[styles.badge, styles[corner], { backgroundColor: fixedColors[fill] }]}>
      {icon ? <Icon name={icon} size={13} color="onMedia" /> : null}
      <AppText variant="smallStrong" color="onMedia" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: 6,
    paddingHorizontal: 6,
    paddingVertical: 2,
  },
  topLeft: { top: spacing.xs, left: spacing.xs },
  bottomLeft: { bottom: spacing.xs, left: spacing.xs },
});
