import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import { IMPORT_ACTION_BADGES } from '../../constants/importLabels';
import { spacing } from '../../constants/theme';
import { formatInteger } from '../../utils/numbers';

export default function ImportCounts({ countsByAction }) {
  return (
    <View style={styles.row}>
      {Object.entries(IMPORT_ACTION_BADGES).map(([action, { label, tone }]) => {
        const count = countsByAction[action];
        return (
          <View key={action} accessible aria-label={`${label}, ${count}`} style={styles.count}>
            <AppText variant="title" color={count > 0 ? tone : 'textSecondary'}>
              {formatInteger(count)}
            </AppText>
            <AppText variant="small" color="textSecondary">
              {label}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  count: { flexGrow: 1, minWidth: spacing.xxl, alignItems: 'center' },
});
