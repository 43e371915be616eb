import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import AppText from '../../components/AppText';
import RemoteImage from '../../components/RemoteImage';
import { PHOTO_ASPECT_RATIO } from '../../constants/photos';
import { fixedColors, radii, spacing } from '../../constants/theme';
import UploadOverlay from './UploadOverlay';

const UPLOAD_STATE_LABELS = { pending: 'waiting', uploading: 'uploading', failed: 'failed' };

function PhotoTile({ photo, index, isPrimary, onPress }) {
  const [isPressed, setIsPressed] = useState(false);
  const label = [
    `Photo ${index + 1}`,
    isPrimary && 'primary',
    UPLOAD_STATE_LABELS[photo.uploadState],
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Sortable.Touchable
      accessible
      role="button"
      aria-label={label}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => onPress(photo)}
      onTap={() => onPress(photo)}
      onTouchesDown={() => setIsPressed(true)}
      onTouchesUp={() => setIsPressed(false)}
      style={isPressed && styles.pressed}
    >
      <RemoteImage url={photo.thumbnailUrl} style={styles.image}>
        {photo.uploadState !== 'done' && <UploadOverlay photo={photo} />}
        {isPrimary && (
          <View style={styles.primaryBadge}>
            <AppText variant="smallStrong" color="onBrand" maxFontSizeMultiplier={1.3}>
              Primary
            </AppText>
          </View>
        )}
      </RemoteImage>
    </Sortable.Touchable>
  );
}

export default memo(PhotoTile);

const styles = StyleSheet.create({
  pressed: { opacity: 0.8 },
  image: { aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: radii.control },
  primaryBadge: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    backgroundColor: fixedColors.brand,
    borderRadius: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 1,
  },
});
