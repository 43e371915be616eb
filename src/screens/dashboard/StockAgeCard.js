import { useState } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { radii, spacing, typography } from '../../constants/theme';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { useColors } from '../../hooks/useThemedStyles';
import { formatCount, formatInteger } from '../../utils/numbers';
import { countVehiclesByAge } from '../../utils/stockSummary';

const PHONE_CHART_HEIGHT = 160;
const TABLET_CHART_HEIGHT = 280;
// Leaves room above the tallest bar for its count.
const SCALE_MARGIN_FACTOR = 1.2;

export default function StockAgeCard({ vehicles, localDate, style }) {
  const colors = useColors();
  const { isTablet } = useBreakpoint();
  const [width, setWidth] = useState(0);
  const ranges = countVehiclesByAge(vehicles, localDate);
  const bars = ranges.map(({ label, count, isAged }) => ({
    label,
    value: count,
    frontColor: isAged ? colors.accent : colors.inputBorder,
    topLabelComponent: () => (
      <AppText variant="label" maxFontSizeMultiplier={1.3}>
        {formatInteger(count)}
      </AppText>
    ),
  }));

  return (
    <Card title="Stock by age" style={style}>
      <View
        accessible
        role="img"
        aria-label={ranges
          .map(({ label, count }) => `${label} days: ${formatCount(count, 'vehicle')}`)
          .join(', ')}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <BarChart
            data={bars}
            width={width}
            height={isTablet ? TABLET_CHART_HEIGHT : PHONE_CHART_HEIGHT}
            maxValue={Math.max(...ranges.map(({ count }) => count)) * SCALE_MARGIN_FACTOR}
            barWidth={width / bars.length - spacing.md}
            spacing={spacing.md}
            initialSpacing={spacing.sm}
            endSpacing={0}
            barBorderTopLeftRadius={radii.control}
            barBorderTopRightRadius={radii.control}
            xAxisColor={colors.border}
            xAxisLabelTextStyle={{ ...typography.small, color: colors.textSecondary }}
            yAxisThickness={0}
            yAxisLabelWidth={0}
            hideYAxisText
            hideRules
            disablePress
            disableScroll
          />
        )}
      </View>
      <AppText variant="small" color="textSecondary" align="center">
        Days in stock
      </AppText>
    </Card>
  );
}
