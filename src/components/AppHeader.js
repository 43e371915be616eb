import { DrawerActions, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../constants/theme';
import { useBreakpoint } from '../hooks/useBreakpoint';
import { useThemedStyles } from '../hooks/useThemedStyles';
import AppIconButton from './AppIconButton';
import HeaderTitle from './HeaderTitle';
import LocationHeaderTitle from './LocationHeaderTitle';
import SyncStatusButton from './SyncStatusButton';

/**
 * Without `subtitle` it shows the current location, and without `actions` the sync status; pass null
 * for neither. It starts with a menu button on a tab screen and a back button on a stack screen.
 * `onBack` forces the back button, and `hideNavigation` removes both.
 */
export default function AppHeader({
  title,
  subtitle,
  actions = <SyncStatusButton />,
  onBack,
  hideNavigation = false,
}) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { hasPermanentDrawer } = useBreakpoint();

  function getNavigationButton() {
    if (hideNavigation) return null;
    if (onBack || navigation.getState().type === 'stack') {
      return { icon: 'arrow-left', label: 'Back', onPress: onBack ?? (() => navigation.goBack()) };
    }
    if (hasPermanentDrawer) return null;
    return {
      icon: 'menu',
      label: 'Open menu',
      onPress: () => navigation.dispatch(DrawerActions.openDrawer()),
    };
  }

  const navigationButton = getNavigationButton();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.row}>
        {navigationButton && <AppIconButton color="onBrand" {...navigationButton} />}
        <View style={[styles.title, !navigationButton && styles.leadingTitle]}>
          {subtitle === undefined ? (
            <LocationHeaderTitle title={title} />
          ) : (
            <HeaderTitle title={title} subtitle={subtitle} />
          )}
        </View>
        {actions}
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    header: {
      backgroundColor: colors.header,
      borderBottomColor: colors.headerBorder,
      borderBottomWidth: 1,
    },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: sizes.touchTarget + spacing.md,
      paddingHorizontal: spacing.xs,
    },
    title: { flex: 1, padding: spacing.xs },
    leadingTitle: { marginLeft: spacing.sm },
  });
