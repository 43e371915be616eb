import { StyleSheet, View } from 'react-native';

import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import { SHOT_LIST } from '../../constants/photos';
import { fixedColors, radii, spacing } from '../../constants/theme';

const FINAL_PROMPT = { label: 'Shot list complete', hint: 'Add any features, options or damage' };

export default function ShotPrompt({ shotIndex, onSkip }) {
  const shot = SHOT_LIST[shotIndex];
  const { label, hint } = shot ?? FINAL_PROMPT;
  return (
    <View style={styles.card}>
      <View aria-hidden style={styles.progress}>
        {SHOT_LIST.map((listedShot, index) => (
          <View
            key={listedShot.label}
            style={[styles.segment, index <= shotIndex && styles.reachedSegment]}
          />
        ))}
      </View>
      <View style={styles.row}>
        <View accessible aria-live="polite" style={styles.text}>
          <AppText variant="heading" color="onMedia" maxFontSizeMultiplier={1.5}>
            {label}
          </AppText>
          <AppText variant="caption" color="onMedia" maxFontSizeMultiplier={1.5}>
            {hint}
          </AppText>
        </View>
        {shot && <AppButton variant="mediaSecondary" label="Skip" onPress={onSkip} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    backgroundColor: fixedColors.mediaOverlay,
    borderRadius: radii.card,
    padding: spacing.sm + spacing.xs,
  },
  progress: { flexDirection: 'row', gap: spacing.xs },
  segment: {
    flex: 1,
    height: 3,
    backgroundColor: fixedColors.mediaControl,
    borderRadius: radii.pill,
  },
  reachedSegment: { backgroundColor: fixedColors.onMedia },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
