import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from '../components/Icon';
import { fonts, spacing, typography } from '../constants/theme';
import { useCurrentLocation } from '../hooks/useCurrentLocation';
import { useFeed } from '../hooks/useFeed';
import { useColors } from '../hooks/useThemedStyles';
import { getDestinations } from './destinations';

const TAB_BAR_HEIGHT = 60;

const Tab = createBottomTabNavigator();

function getTabOptions({ label, icon, menus }, unreadCount) {
  if (!menus.includes('tabBar')) {
    return { tabBarButton: () => null, tabBarItemStyle: styles.hiddenItem };
  }
  return {
    title: label,
    tabBarAccessibilityLabel: unreadCount > 0 ? `${label}, ${unreadCount} unread` : label,
    tabBarBadge: unreadCount > 0 ? unreadCount : undefined,
    tabBarIcon: ({ focused }) => <Icon name={icon} color={focused ? 'accent' : 'textSecondary'} />,
  };
}

/** The drawer's destinations are tabs without a button, so the tab bar stays visible on them. */
export default function TabNavigator() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { location, role } = useCurrentLocation();
  const { unreadCount } = useFeed();
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}
    >
      {/* A new `navigationKey` resets each screen's state and params for the new location. */}
      <Tab.Group navigationKey={location.id}>
        {getDestinations(role).map((destination) => (
          <Tab.Screen
            key={destination.name}
            name={destination.name}
            component={destination.component}
            options={getTabOptions(destination, destination.name === 'WhatsNew' ? unreadCount : 0)}
          />
        ))}
      </Tab.Group>
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { paddingTop: spacing.xs / 2 },
  label: { ...typography.small, fontFamily: fonts.medium, fontWeight: 'normal' },
  badge: { fontFamily: fonts.semibold, fontSize: typography.small.fontSize },
  hiddenItem: { display: 'none' },
});
