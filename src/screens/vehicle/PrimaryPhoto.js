import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import PhotoCountBadge from '../../components/PhotoCountBadge';
import PressableOpacity from '../../components/PressableOpacity';
import RemoteImage from '../../components/RemoteImage';
import { PHOTO_ASPECT_RATIO } from '../../constants/photos';
import { radii, spacing } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePhotos } from '../../hooks/usePhotos';
import { formatCount } from '../../utils/numbers';
import { getPrimaryPhoto } from '../../utils/photos';

export default function PrimaryPhoto({ vehicle, onPress, style }) {
  const { photos } = usePhotos(vehicle.id);
  const isOnline = useIsOnline();
  const hasPhotos = vehicle.photoCount > 0;
  // Offline, only the thumbnail is likely to be in the image cache, because the list loaded it.
  const url = (isOnline && getPrimaryPhoto(photos)?.url) || vehicle.thumbnailUrl;

  return (
    <PressableOpacity
      aria-label={hasPhotos ? `View ${formatCount(vehicle.photoCount, 'photo')}` : 'Add photos'}
      onPress={onPress}
      style={style}
    >
      <RemoteImage
        url={url}
        placeholderUrl={vehicle.thumbnailUrl}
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
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', borderRadius: radii.card },
  photo: { aspectRatio: PHOTO_ASPECT_RATIO },
  placeholder: { flexGrow: 1, minHeight: 120, gap: spacing.xs },
});
