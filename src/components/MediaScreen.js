import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { fixedColors, sizes, spacing } from '../constants/theme';
import AppIconButton from './AppIconButton';
import ContentColumn from './ContentColumn';
import HeaderTitle from './HeaderTitle';

/**
 * A black screen for a camera or a photo. `background` fills the window, and the header, `children`
 * and `footer` are drawn over it.
 */
export default function MediaScreen({ title, subtitle, actions, background, footer, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <View style={StyleSheet.absoluteFill}>{background}</View>
      <View style={[styles.bar, { paddingTop: insets.top }]}>
        <View style={styles.headerRow}>
          <AppIconButton
            icon="close"
            label="Close"
            color="onMedia"
            onPress={() => navigation.goBack()}
          />
          <View style={styles.title}>
            <HeaderTitle title={title} subtitle={subtitle} />
          </View>
          {actions}
        </View>
      </View>
      <View style={styles.content}>{children}</View>
      {footer ? (
        <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
          <ContentColumn>{footer}</ContentColumn>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: fixedColors.media },
  bar: { backgroundColor: fixedColors.mediaOverlay },
  headerRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget + spacing.md,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
  content: { flex: 1, pointerEvents: 'box-none' },
});
