import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import PressableOpacity from '../../components/PressableOpacity';
import SearchablePicker from '../../components/SearchablePicker';
import { sizes, spacing } from '../../constants/theme';
import { formatCount } from '../../utils/numbers';
import { VEHICLE_SORTS } from '../../utils/vehicleFilters';

const SORT_OPTIONS = Object.entries(VEHICLE_SORTS).map(([value, { label }]) => ({ value, label }));

export default function SortBar({ list, sortName, onChange }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const countText = formatCount(list.vehicles.length, 'vehicle');
  const sortLabel = VEHICLE_SORTS[sortName].label;

  return (
    <View style={styles.bar}>
      <AppText variant="caption" color="textSecondary" aria-live="polite">
        {list.hasNextPage ? `More than ${countText}` : countText}
      </AppText>
      <PressableOpacity
        aria-label={`Sort: ${sortLabel}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}
      >
        <Icon name="swap-vertical" size={18} />
        <AppText variant="label" color="textSecondary">
          {sortLabel}
        </AppText>
      </PressableOpacity>
      <SearchablePicker
        visible={isPickerOpen}
        title="Sort by"
        options={SORT_OPTIONS}
        value={sortName}
        onChange={onChange}
        onDismiss={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
});
