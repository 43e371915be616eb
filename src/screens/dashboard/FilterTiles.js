import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ToneIcon from '../../components/ToneIcon';
import { MAX_FONT_SCALE, spacing } from '../../constants/theme';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { formatCount, formatInteger } from '../../utils/numbers';
import { filterVehicles, VEHICLE_FILTERS } from '../../utils/vehicleFilters';

const TILES = [
  { filter: 'needsPhotos', icon: 'camera-plus-outline', tone: 'warning' },
  { filter: 'needsPrice', icon: 'tag-outline', tone: 'warning' },
  { filter: 'readyToPublish', icon: 'check-circle-outline', tone: 'info' },
  { filter: 'published', icon: 'web', tone: 'success' },
  { filter: 'over60Days', icon: 'timer-sand', tone: 'danger' },
  { filter: 'specialsEnding', icon: 'sale-outline', tone: 'warning' },
];

const MIN_TILE_WIDTH = 110;

export default function FilterTiles({ vehicles, localDate }) {
  const navigation = useNavigation();
  const { isTablet } = useBreakpoint();
  const minWidth = MIN_TILE_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <View style={styles.grid}>
      {TILES.map(({ filter, icon, tone }) => {
        const { label } = VEHICLE_FILTERS[filter];
        const count = filterVehicles(vehicles, filter, localDate).length;
        return (
          <Card
            key={filter}
            aria-label={`${label}, ${formatCount(count, 'vehicle')}`}
            onPress={() => navigation.navigate('Inventory', { filter })}
            style={[styles.tile, isTablet && styles.tabletTile, { minWidth }]}
          >
            <View style={styles.countRow}>
              <AppText variant="display" maxFontSizeMultiplier={1.3}>
                {formatInteger(count)}
              </AppText>
              <ToneIcon name={icon} tone={count > 0 ? tone : 'neutral'} />
            </View>
            <AppText variant="label" color="textSecondary">
              {label}
            </AppText>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: spacing.xs,
    paddingRight: spacing.sm + spacing.xs,
    paddingVertical: spacing.sm + spacing.xs,
  },
  tabletTile: { flexBasis: '30%' },
  countRow: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
