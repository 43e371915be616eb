import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { useColors } from '../hooks/useThemedStyles';

/** A decorative icon, hidden from screen readers. `color` is the name of a color token. */
export default function Icon({ name, size = 24, color = 'textSecondary', style }) {
  const colors = useColors();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}
