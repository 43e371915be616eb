import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import RemoteImage from '../../components/RemoteImage';
import { radii, spacing } from '../../constants/theme';
import { formatDate } from '../../utils/dates';

export default function FeedItemCard({ item, isNew }) {
  return (
    <Card>
      <View style={styles.dateRow}>
        <AppText variant="caption" color="textSecondary">
          {formatDate(item.publishedAt)}
        </AppText>
        {isNew && <Badge label="New" tone="info" />}
      </View>
      <AppText variant="heading" role="heading">
        {item.title}
      </AppText>
      {item.imageUrl ? <RemoteImage url={item.imageUrl} style={styles.image} /> : null}
      <AppText color="textSecondary" selectable>
        {item.body}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  dateRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  image: { width: '100%', aspectRatio: 16 / 9, borderRadius: radii.control },
});
