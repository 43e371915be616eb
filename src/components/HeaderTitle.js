import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';

const TEXT_PROPS = { color: 'onBrand', numberOfLines: 1, maxFontSizeMultiplier: 1.5 };

export default function HeaderTitle({ title, subtitle, subtitleIcon }) {
  return (
    <>
      <AppText variant="heading" role="heading" {...TEXT_PROPS}>
        {title}
      </AppText>
      {subtitle ? (
        <View style={styles.subtitleRow}>
          <AppText variant="caption" style={styles.subtitle} {...TEXT_PROPS}>
            {subtitle}
          </AppText>
          {subtitleIcon ? <Icon name={subtitleIcon} size={18} color="onBrand" /> : null}
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  subtitleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  subtitle: { flexShrink: 1 },
});
