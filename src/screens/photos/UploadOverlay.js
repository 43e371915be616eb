import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { fixedColors } from '../../constants/theme';
import UploadProgressRing from './UploadProgressRing';

/** Covers the thumbnail of a photo that is waiting, uploading or failed. */
export default function UploadOverlay({ photo }) {
  const hasFailed = photo.uploadState === 'failed';
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay, hasFailed && styles.failedOverlay]}>
      {photo.uploadState === 'uploading' ? (
        <UploadProgressRing photoId={photo.id} />
      ) : (
        <>
          <Icon name={hasFailed ? 'refresh' : 'clock-outline'} size={22} color="onMedia" />
          <AppText variant="smallStrong" color="onMedia" maxFontSizeMultiplier={1.2}>
            {hasFailed ? 'Failed · Retry' : 'Waiting'}
          </AppText>
        </>
      )}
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
