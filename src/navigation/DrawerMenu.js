import { useDrawerStatus } from '@react-navigation/drawer';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../components/AppText';
import Logo from '../components/Logo';
import { ROLE_LABELS } from '../constants/labels';
import { fixedColors, radii, spacing } from '../constants/theme';
import { useBreakpoint } from '../hooks/useBreakpoint';
import { useCurrentLocation } from '../hooks/useCurrentLocation';
import { useSession } from '../hooks/useSession';
import { useSignOut } from '../hooks/useSignOut';
import { getDestinations } from './destinations';
import DrawerMenuItem from './DrawerMenuItem';

export default function DrawerMenu({ state, navigation }) {
  const insets = useSafeAreaInsets();
  const { user } = useSession();
  const { role } = useCurrentLocation();
  const { hasPermanentDrawer } = useBreakpoint();
  const isOpen = useDrawerStatus() === 'open';
  const requestSignOut = useSignOut();
  const activeName = getFocusedRouteNameFromRoute(state.routes[state.index]) ?? 'Inventory';
  const destinations = getDestinations(role).filter(({ menus }) => menus.includes('drawer'));

  function handleSelect(name) {
    navigation.navigate('Tabs', { screen: name, merge: true });
    navigation.closeDrawer();
  }

  return (
    <ScrollView
      aria-hidden={!isOpen && !hasPermanentDrawer}
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top + spacing.lg, paddingBottom: insets.bottom + spacing.sm },
      ]}
    >
      <View style={styles.profile}>
        <Logo size={48} hasBackground={false} />
        <AppText variant="headline" color="onBrand">
          Lotside
        </AppText>
        <AppText variant="caption" color="onBrand" align="center">
          {user.displayName}
        </AppText>
        <View style={styles.rolePill}>
          <AppText variant="smallStrong" color="onBrand">
            {ROLE_LABELS[role]}
          </AppText>
        </View>
      </View>
      <View style={styles.destinations}>
        {destinations.map(({ name, label, icon }) => (
          <DrawerMenuItem
            key={name}
            label={label}
            icon={icon}
            selected={name === activeName}
            onPress={() => handleSelect(name)}
          />
        ))}
      </View>
      <DrawerMenuItem label="Sign out" icon="logout" onPress={requestSignOut} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.sm + spacing.xs },
  profile: {
    alignItems: 'center',
    gap: spacing.xs,
    borderBottomColor: fixedColors.brandHighlight,
    borderBottomWidth: 1,
    paddingBottom: spacing.md,
  },
  rolePill: {
    backgroundColor: fixedColors.brandHighlight,
    borderRadius: radii.pill,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  destinations: { flexGrow: 1, gap: spacing.xs },
});
