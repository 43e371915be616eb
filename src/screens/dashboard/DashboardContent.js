import { StyleSheet, View } from 'react-native';

import ScrollContainer from '../../components/ScrollContainer';
import SectionTitle from '../../components/SectionTitle';
import { spacing } from '../../constants/theme';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { useLocalDate } from '../../hooks/useLocalDate';
import { useLocationStatistics } from '../../hooks/useLocationStatistics';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { formatCount } from '../../utils/numbers';
import FilterTiles from './FilterTiles';
import StockAgeCard from './StockAgeCard';
import StockFiguresCard from './StockFiguresCard';

const MAX_WIDTH = 1080;

export default function DashboardContent({ vehicles, refetchVehicles }) {
  const { isTablet } = useBreakpoint();
  const localDate = useLocalDate();
  const statisticsQuery = useLocationStatistics();
  const refreshProps = usePullToRefresh(() =>
    Promise.all([refetchVehicles(), statisticsQuery.refetch()]),
  );

  return (
    <ScrollContainer maxWidth={MAX_WIDTH} {...refreshProps}>
      <SectionTitle title={`${formatCount(vehicles.length, 'vehicle')} in stock`} />
      <FilterTiles vehicles={vehicles} localDate={localDate} />
      <View style={[styles.cards, isTablet && styles.tabletCards]}>
        <StockAgeCard
          vehicles={vehicles}
          localDate={localDate}
          style={isTablet && styles.wideCard}
        />
        <StockFiguresCard
          vehicles={vehicles}
          statisticsQuery={statisticsQuery}
          style={isTablet && styles.narrowCard}
        />
      </View>
    </ScrollContainer>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  tabletCards: { flexDirection: 'row', gap: spacing.sm },
  wideCard: { flex: 1 },
  // As wide as the column of tiles above it.
  narrowCard: { width: '32.7%' },
});
