import { StyleSheet, View } from 'react-native';

import { fixedColors } from '../constants/theme';
import Icon from './Icon';

export default function Logo({ size = 64, hasBackground = true }) {
  return (
    <View
      style={[
        styles.logo,
        hasBackground && styles.background,
        { width: size, height: size, borderRadius: size / 4 },
      ]}
    >
      <Icon name="car-select" size={hasBackground ? size * 0.66 : size} color="onBrand" />
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { alignItems: 'center', justifyContent: 'center' },
  background: { backgroundColor: fixedColors.brand },
});
