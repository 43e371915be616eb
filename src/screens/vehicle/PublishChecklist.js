import { Pressable, StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import { sizes, spacing } from '../../constants/theme';
import { usePhotos } from '../../hooks/usePhotos';
import { getPublishChecklist } from '../../utils/publishing';

/** A missing item is a button that opens the tab and field where it is fixed. */
export default function PublishChecklist({ vehicle, onOpenTab, style }) {
  const { photos } = usePhotos(vehicle.id);
  const unsentCount = photos.filter((photo) => photo.uploadState !== 'done').length;
  const items = getPublishChecklist({ ...vehicle, photoCount: vehicle.photoCount - unsentCount });
  const isComplete = items.every((item) => item.missingFieldName === null);

  return (
    <Card title={isComplete ? 'Ready to publish' : 'Before you publish'} style={style}>
      <View>
        {items.map(({ label, tab, missingFieldName }) =>
          missingFieldName ? (
            <Pressable
              key={label}
              role="button"
              aria-label={`${label}: missing`}
              onPress={() => onOpenTab(tab, missingFieldName)}
              style={({ pressed }) => [styles.item, styles.missingItem, pressed && styles.pressed]}
            >
              <Icon name="circle-outline" size={22} color="accent" />
              <AppText variant="label" color="accent" style={styles.label}>
                {label}
              </AppText>
              <Icon name="chevron-right" size={22} color="accent" />
            </Pressable>
          ) : (
            <View key={label} accessible aria-label={`${label}: done`} style={styles.item}>
              <Icon name="check-circle" size={22} color="success" />
              <AppText variant="caption" style={styles.label}>
                {label}
              </AppText>
            </View>
          ),
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 40 },
  missingItem: { minHeight: sizes.touchTarget },
  label: { flex: 1 },
  pressed: { opacity: 0.6 },
});
