import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import ScrollContainer from '../../components/ScrollContainer';
import { spacing } from '../../constants/theme';
import ListingCard from '../website/ListingCard';
import PriceCard from './PriceCard';
import PrimaryPhoto from './PrimaryPhoto';
import PublishChecklist from './PublishChecklist';
import VehicleFacts from './VehicleFacts';

const MAX_CONTENT_WIDTH = 900;

/** Customers may see this tab, so it shows no dealer cost and no internal note. */
export default function OverviewTab({ vehicle, onOpenTab }) {
  const navigation = useNavigation();

  return (
    <ScrollContainer maxWidth={MAX_CONTENT_WIDTH}>
      <View style={styles.summary}>
        <PrimaryPhoto vehicle={vehicle} onPress={() => onOpenTab('photos')} style={styles.photo} />
        {vehicle.status === 'draft' && (
          <PublishChecklist vehicle={vehicle} onOpenTab={onOpenTab} style={styles.sideCard} />
        )}
        {vehicle.status === 'published' && <PriceCard pricing={vehicle} style={styles.sideCard} />}
      </View>
      <VehicleFacts vehicle={vehicle} />
      {vehicle.status === 'published' && <ListingCard vehicle={vehicle} />}
      {vehicle.description ? (
        <Card title="Description">
          <AppText selectable>{vehicle.description}</AppText>
        </Card>
      ) : null}
      <Card padded={false}>
        <ListRow
          icon="history"
          title="Activity"
          subtitle={vehicle.updatedBy && `Last changed by ${vehicle.updatedBy}`}
          onPress={() => navigation.navigate('VehicleActivity', { vehicleId: vehicle.id })}
        />
      </Card>
    </ScrollContainer>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  photo: { flexGrow: 3, flexBasis: 260 },
  sideCard: { flexGrow: 1, flexBasis: 200 },
});
