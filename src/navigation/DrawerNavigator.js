import { createDrawerNavigator } from '@react-navigation/drawer';

import { sizes } from '../constants/theme';
import { useBreakpoint } from '../hooks/useBreakpoint';
import { useColors } from '../hooks/useThemedStyles';
import DrawerMenu from './DrawerMenu';
import TabNavigator from './TabNavigator';

const Drawer = createDrawerNavigator();

export default function DrawerNavigator() {
  const colors = useColors();
  const { hasPermanentDrawer } = useBreakpoint();
  return (
    <Drawer.Navigator
      drawerContent={(props) => <DrawerMenu {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: hasPermanentDrawer ? 'permanent' : 'front',
        drawerStyle: { width: sizes.drawerWidth, backgroundColor: colors.drawer },
        overlayColor: colors.backdrop,
      }}
    >
      <Drawer.Screen name="Tabs" component={TabNavigator} />
    </Drawer.Navigator>
  );
}
