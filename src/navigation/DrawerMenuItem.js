import { Pressable, StyleSheet } from 'react-native';

import AppText from '../components/AppText';
import Icon from '../components/Icon';
import { fixedColors, radii, sizes, spacing } from '../constants/theme';

export default function DrawerMenuItem({ label, icon, selected = false, onPress }) {
  return (
    <Pressable
      role="menuitem"
      aria-label={label}
      aria-selected={selected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.item,
        (pressed || selected) && styles.highlighted,
        selected && styles.selected,
      ]}
    >
      <Icon name={icon} color="onBrand" />
      <AppText variant={selected ? 'bodyStrong' : 'body'} color="onBrand" style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    borderLeftColor: 'transparent',
    borderLeftWidth: spacing.xs,
    borderRadius: radii.control,
    paddingHorizontal: spacing.sm + spacing.xs,
  },
  highlighted: { backgroundColor: fixedColors.brandHighlight },
  selected: { borderLeftColor: fixedColors.onBrand },
  label: { flex: 1 },
});
