import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import { ROLE_LABELS } from '../../constants/labels';
import { spacing } from '../../constants/theme';

const ROLE_TONES = { admin: 'danger', sales_manager: 'info', inventory: 'success' };

export default function PersonCard({ avatar, title, subtitle, memberRole, onPress }) {
  const roleLabel = ROLE_LABELS[memberRole];
  return (
    <Card aria-label={`${title}, ${roleLabel}, ${subtitle}`} onPress={onPress} style={styles.card}>
      {avatar}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
        <Badge label={roleLabel} tone={ROLE_TONES[memberRole]} style={styles.badge} />
      </View>
      <Icon name="chevron-right" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  badge: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
