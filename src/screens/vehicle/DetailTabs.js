import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import { radii, sizes, spacing } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { TAB_LABELS } from './tabLabels';

/** The tabs share the width, and scroll when large text needs more. A dot marks `dirtyTabs`. */
export default function DetailTabs({ activeTab, dirtyTabs, onChange }) {
  const styles = useThemedStyles(createStyles);

  return (
    <View role="tablist" style={styles.bar}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {Object.entries(TAB_LABELS).map(([tab, label]) => (
          <Pressable
            key={tab}
            role="tab"
            aria-label={dirtyTabs.includes(tab) ? `${label}, unsaved edits` : label}
            aria-selected={tab === activeTab}
            onPress={() => onChange(tab)}
            style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
          >
            <View>
              <AppText variant="label" color={tab === activeTab ? 'accent' : 'textSecondary'}>
                {label}
              </AppText>
              {dirtyTabs.includes(tab) && <View style={styles.dirtyDot} />}
            </View>
            {tab === activeTab && <View style={styles.indicator} />}
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    bar: {
      backgroundColor: colors.surface,
      borderBottomColor: colors.border,
      borderBottomWidth: 1,
    },
    tabs: { flexGrow: 1, paddingHorizontal: spacing.xs },
    tab: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: sizes.touchTarget,
      paddingHorizontal: 6,
    },
    pressed: { backgroundColor: colors.surfaceMuted },
    indicator: {
      position: 'absolute',
      left: spacing.xs,
      right: spacing.xs,
      bottom: 0,
      height: 3,
      backgroundColor: colors.accent,
      borderTopLeftRadius: 3,
      borderTopRightRadius: 3,
    },
    dirtyDot: {
      position: 'absolute',
      top: -2,
      right: -spacing.sm,
      width: 7,
      height: 7,
      backgroundColor: colors.accent,
      borderRadius: radii.pill,
    },
  });
