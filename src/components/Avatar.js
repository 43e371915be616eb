import { StyleSheet, View } from 'react-native';

import { radii, sizes } from '../constants/theme';
import { useThemedStyles } from '../hooks/useThemedStyles';
import AppText from './AppText';
import Icon from './Icon';

function getInitials(name) {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}

/** A decorative circle with the initials of `name`, or with `icon`. */
export default function Avatar({ name, icon }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View aria-hidden style={styles.circle}>
      {icon ? (
        <Icon name={icon} color="onAccentSurface" />
      ) : (
        <AppText variant="bodyStrong" color="onAccentSurface" allowFontScaling={false}>
          {getInitials(name)}
        </AppText>
      )}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    circle: {
      alignItems: 'center',
      justifyContent: 'center',
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      borderRadius: radii.pill,
      backgroundColor: colors.accentSurface,
    },
  });
