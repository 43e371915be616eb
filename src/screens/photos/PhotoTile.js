import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import Sortable from 'react-native-sortables';

import MediaBadge from '../../components/MediaBadge';
import RemoteImage from '../../components/RemoteImage';
import { PHOTO_ASPECT_RATIO } from '../../constants/photos';
import { radii } from '../../constants/theme';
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
      onTouchCancel={() => setIsPressed(false)}
      style={isPressed && styles.pressed}
    >
      <RemoteImage url={photo.thumbnailUrl} style={styles.image}>
        {photo.uploadState !== 'done' && <UploadOverlay photo={photo} />}
        {isPrimary && <MediaBadge label="Primary" fill="brand" />}
      </RemoteImage>
    </Sortable.Touchable>
  );
}

export default memo(PhotoTile);

const styles = StyleSheet.create({
  pressed: { opacity: 0.8 },
  image: { aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: radii.control },
});
