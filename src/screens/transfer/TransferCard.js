import { StyleSheet, View } from 'react-native';

import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Notice from '../../components/Notice';
import { spacing } from '../../constants/theme';

/** A card whose button runs the react-query `mutation`. */
export default function TransferCard({ icon, title, message, button, mutation }) {
  return (
    <Card>
      <View style={styles.titleRow}>
        <Icon name={icon} color="accent" />
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText color="textSecondary">{message}</AppText>
      {mutation.error && <Notice tone="danger" message={mutation.error.message} />}
      <AppButton
        {...button}
        loading={mutation.isPending}
        onPress={() => mutation.mutate()}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  button: { marginTop: spacing.sm },
});
