import { Pressable, StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import PhotoCountBadge from '../../components/PhotoCountBadge';
import RemoteImage from '../../components/RemoteImage';
import { radii, spacing } from '../../constants/theme';
import { usePhotos } from '../../hooks/usePhotos';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatCount } from '../../utils/numbers';

export default function PrimaryPhoto({ vehicle, onPress, style }) {
  const { photos } = usePhotos(vehicle.id);
  const isOnline = useIsOnline();
  const hasPhotos = vehicle.photoCount > 0;
  // Offline, only the thumbnail is likely to be in the image cache, because the list loaded it.
  const url = (isOnline && photos[0]?.url) || vehicle.thumbnailUrl;

  return (
    <Pressable
      role="button"
      aria-label={hasPhotos ? `View ${formatCount(vehicle.photoCount, 'photo')}` : 'Add photos'}
      onPress={onPress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      <RemoteImage
        url={url}
        placeholderIcon={hasPhotos ? 'image-outline' : 'camera-plus-outline'}
        style={[styles.frame, hasPhotos ? styles.photo : styles.placeholder]}
      >
        <PhotoCountBadge photoCount={vehicle.photoCount} />
        {!hasPhotos && (
          <AppText variant="label" color="textSecondary">
            Add photos
          </AppText>
        )}
      </RemoteImage>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, width: '100%', borderRadius: radii.card },
  photo: { minHeight: 240 },
  placeholder: { minHeight: 120, gap: spacing.xs },
  pressed: { opacity: 0.8 },
});
