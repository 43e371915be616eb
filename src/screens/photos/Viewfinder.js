import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Notice from '../../components/Notice';
import { PHOTO_ASPECT_RATIO } from '../../constants/photos';
import { sizes, spacing } from '../../constants/theme';
import { useDevice } from '../../context/DeviceContext';

const MIN_LANDSCAPE_OVERLAY_WIDTH = 260;

/**
 * Shows the preview uncropped, at the photo's own aspect ratio. `children` lie over its bottom edge,
 * or in landscape beside it.
 */
export default function Viewfinder({ cameraRef, isLandscape, isFlashOn, onReady, children }) {
  const { CameraView } = useDevice().camera;
  const [bounds, setBounds] = useState({ width: 0, height: 0 });
  const [hasMountError, setHasMountError] = useState(false);
  const aspectRatio = isLandscape ? PHOTO_ASPECT_RATIO : 1 / PHOTO_ASPECT_RATIO;
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  const overlayWidth = Math.max(MIN_LANDSCAPE_OVERLAY_WIDTH, bounds.width - width);

  return (
    <View
      style={[styles.container, isLandscape && styles.landscapeContainer]}
      onLayout={(event) => setBounds(event.nativeEvent.layout)}
    >
      <CameraView
        ref={cameraRef}
        flash={isFlashOn ? 'on' : 'off'}
        responsiveOrientationWhenOrientationLocked
        onCameraReady={onReady}
        onMountError={() => setHasMountError(true)}
        style={{ width, height: width / aspectRatio }}
      />
      <View style={[styles.overlay, isLandscape && { left: 0, width: overlayWidth }]}>
        {hasMountError ? (
          <Notice
            tone="danger"
            message="The camera didn't start. Close this and try again, or choose Library."
          />
        ) : (
          children
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', overflow: 'hidden' },
  landscapeContainer: { alignItems: 'flex-end' },
  overlay: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    maxWidth: sizes.dialogMaxWidth,
    padding: spacing.sm,
  },
});
