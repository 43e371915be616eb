import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import { spacing } from '../../constants/theme';

const AUDIENCE_BADGES = {
  public: { label: 'On your website', icon: 'web', tone: 'info' },
  staff: { label: 'Staff only', icon: 'lock-outline' },
  managers: { label: 'Managers only', icon: 'lock-outline' },
};

/** A card whose title says who can see its fields. `audience` is public, staff or managers. */
export default function AudienceCard({ title, audience, children }) {
  return (
    <Card>
      <View style={styles.titleRow}>
        <AppText variant="bodyStrong" role="heading">
          {title}
        </AppText>
        <Badge {...AUDIENCE_BADGES[audience]} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
