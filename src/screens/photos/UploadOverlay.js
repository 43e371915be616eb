import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import MediaBadge from '../../components/MediaBadge';
import { fixedColors } from '../../constants/theme';
import UploadProgressRing from './UploadProgressRing';

/** Marks a photo that is waiting, uploading or failed. One may wait all day, so it is not dimmed. */
export default function UploadOverlay({ photo }) {
  if (photo.uploadState === 'pending') {
    return <MediaBadge corner="topLeft" icon="clock-outline" label="Waiting" />;
  }
  if (photo.uploadState === 'uploading') {
    return (
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <UploadProgressRing photoId={photo.id} />
      </View>
    );
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay, styles.failedOverlay]}>
      <Icon name="refresh" size={22} color="onMedia" />
      <AppText variant="smallStrong" color="onMedia" maxFontSizeMultiplier={1.2}>
        Failed · Retry
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: fixedColors.mediaOverlay,
  },
  failedOverlay: { backgroundColor: fixedColors.mediaErrorOverlay },
});
