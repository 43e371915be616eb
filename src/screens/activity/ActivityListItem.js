import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ContentColumn from '../../components/ContentColumn';
import ToneIcon from '../../components/ToneIcon';
import { spacing } from '../../constants/theme';
import { useCurrentLocation } from '../../hooks/useCurrentLocation';
import { describeActivityRow } from '../../utils/activity';

export default function ActivityListItem({ row, showsVehicle }) {
  const navigation = useNavigation();
  const { location } = useCurrentLocation();
  const { icon, tone, lines } = describeActivityRow(row, location);
  const details = [showsVehicle && row.stockNumber, row.actorName, format(row.createdAt, 'h:mm a')];

  function handlePress() {
    navigation.navigate('VehicleDetail', { vehicleId: row.vehicleId });
  }

  return (
    <ContentColumn style={styles.column}>
      {row.dayHeading && (
        <AppText variant="bodyStrong" role="heading" style={styles.dayHeading}>
          {row.dayHeading}
        </AppText>
      )}
      <Card onPress={showsVehicle ? handlePress : undefined} style={styles.card}>
        <ToneIcon name={icon} tone={tone} />
        <View style={styles.text}>
          {showsVehicle && <AppText variant="bodyStrong">{row.vehicleTitle}</AppText>}
          {lines.map((line) => (
            <AppText key={line} variant={showsVehicle ? 'caption' : 'label'}>
              {line}
            </AppText>
          ))}
          <AppText variant="small" color="textSecondary">
            {details.filter(Boolean).join(' · ')}
          </AppText>
        </View>
      </Card>
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm, paddingVertical: spacing.xs },
  dayHeading: { marginTop: spacing.sm + spacing.xs },
  card: { flexDirection: 'row', gap: spacing.sm + spacing.xs, padding: spacing.sm + spacing.xs },
  text: { flex: 1, gap: 2 },
});
