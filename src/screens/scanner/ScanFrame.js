import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import { darkColors, fixedColors, radii, sizes, spacing } from '../../constants/theme';

const FRAME_HEIGHT = 140;

function getInstructions(submittedVin, hasCameraError) {
  if (submittedVin) return [submittedVin, 'Checking your inventory…'];
  if (hasCameraError) return ["The camera didn't start", 'Close and try again, or type the VIN'];
  return ['Point at the windshield or door-jamb label', 'Blurry? Move back and zoom in'];
}

/** The aiming frame. It is centered, because iOS reads only the middle band of the image. */
export default function ScanFrame({ submittedVin, hasCameraError }) {
  const [instruction, hint] = getInstructions(submittedVin, hasCameraError);
  return (
    <View style={styles.container}>
      <View style={styles.half} />
      <View style={[styles.frame, submittedVin && styles.acceptedFrame]} />
      <View style={styles.half}>
        <View accessible aria-live="polite" style={styles.instructions}>
          <AppText variant="label" color="onMedia" align="center" maxFontSizeMultiplier={1.5}>
            {instruction}
          </AppText>
          <AppText variant="caption" color="onMedia" align="center" maxFontSizeMultiplier={1.5}>
            {hint}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    pointerEvents: 'none',
  },
  half: { flex: 1, maxWidth: '100%' },
  frame: {
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    height: FRAME_HEIGHT,
    borderColor: fixedColors.onMedia,
    borderRadius: radii.sheet,
    borderWidth: 3,
  },
  acceptedFrame: { borderColor: darkColors.success },
  instructions: {
    backgroundColor: fixedColors.mediaOverlay,
    borderRadius: radii.card,
    marginTop: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
