import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import PressableOpacity from '../../components/PressableOpacity';
import { radii, sizes, spacing } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { VEHICLE_FILTERS } from '../../utils/vehicleFilters';
import PublishAllButton from './PublishAllButton';

/** Replaces the status chips while a dashboard filter is applied. */
export default function FilterBar({ filterName, vehicles, onClear }) {
  const styles = useThemedStyles(createStyles);
  const { label } = VEHICLE_FILTERS[filterName];

  return (
    <View style={styles.bar}>
      <PressableOpacity aria-label={`Clear filter: ${label}`} onPress={onClear} style={styles.chip}>
        <AppText variant="label" color="onAccentSurface" style={styles.label}>
          {label}
        </AppText>
        <Icon name="close" size={18} color="onAccentSurface" />
      </PressableOpacity>
      {filterName === 'readyToPublish' && <PublishAllButton vehicles={vehicles} />}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      gap: spacing.sm,
      marginTop: spacing.sm,
      paddingHorizontal: spacing.md,
    },
    chip: {
      flexDirection: 'row',
      flexShrink: 1,
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: sizes.touchTarget,
      backgroundColor: colors.accentSurface,
      borderRadius: radii.pill,
      paddingHorizontal: spacing.md,
    },
    label: { flexShrink: 1 },
  });
