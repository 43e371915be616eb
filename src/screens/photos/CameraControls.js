import { Pressable, StyleSheet, View } from 'react-native';

import AppButton from '../../components/AppButton';
import RemoteImage from '../../components/RemoteImage';
import { fixedColors, radii, spacing } from '../../constants/theme';

const SHUTTER_SIZE = 76;
const THUMBNAIL_SIZE = 56;

export default function CameraControls({
  isLandscape,
  lastPhoto,
  isShutterEnabled,
  isExiting,
  onShutterPress,
  onDone,
}) {
  return (
    <View style={[styles.controls, isLandscape && styles.landscapeControls]}>
      <View style={styles.side}>
        {lastPhoto && (
          <RemoteImage url={lastPhoto.thumbnailUrl} label="Last photo" style={styles.thumbnail} />
        )}
      </View>
      <Pressable
        role="button"
        aria-label="Shutter"
        disabled={!isShutterEnabled}
        onPress={onShutterPress}
        style={({ pressed }) => [
          styles.shutter,
          pressed && styles.pressedShutter,
          !isShutterEnabled && styles.disabledShutter,
        ]}
      >
        <View style={styles.shutterCenter} />
      </Pressable>
      <View style={styles.side}>
        <AppButton label="Done" disabled={isExiting} onPress={onDone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  landscapeControls: { flexDirection: 'column-reverse' },
  side: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.control },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    borderColor: fixedColors.onMedia,
    borderRadius: radii.pill,
    borderWidth: spacing.xs,
    padding: spacing.xs,
  },
  pressedShutter: { padding: spacing.sm },
  disabledShutter: { opacity: 0.4 },
  shutterCenter: { flex: 1, backgroundColor: fixedColors.onMedia, borderRadius: radii.pill },
});
