import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import { spacing } from '../../constants/theme';
import { formatDate } from '../../utils/dates';
import FeedImage from './FeedImage';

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
      {item.imageUrl ? <FeedImage url={item.imageUrl} /> : null}
      <AppText color="textSecondary" selectable>
        {item.body}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  dateRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
