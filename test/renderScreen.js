import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { Portal } from 'react-native-paper';

import UiProvider from '../src/components/UiProvider';

const TARGET_ROUTE_NAMES = `Main Inventory WhatsNew Settings Dashboard Activity Sync Team Website
  ImportExport SignIn MfaCode ForgotPassword PasskeyPrompt Security MfaEnrollment ChangePassword
  Conflict VinScanner DecodeReview VehicleDetail VehicleActivity PhotoCamera PhotoViewer
  FinanceDefaults Disclaimers LocationDetails`.split(/\s+/);

const Stack = createNativeStackNavigator();

// React Native's ScrollView mock has no native tag, which Reanimated needs to observe scrolling.
jest.spyOn(ScrollView.prototype, 'getScrollableNode').mockReturnValue(1);

function BlankScreen() {
  return null;
}

/**
 * Renders `ScreenComponent` as route 'Subject', above route 'Main', inside the app's providers.
 * `session` comes from `createTestSession`. Every other route is blank, and `getCurrentRoute()`
 * tells where the screen navigated.
 */
export async function renderScreen(ScreenComponent, { session, params }) {
  const { Wrapper } = session;
  const navigationRef = createNavigationContainerRef();
  await renderAsync(
    <Wrapper>
      <UiProvider>
        <NavigationContainer
          ref={navigationRef}
          initialState={{ routes: [{ name: 'Main' }, { name: 'Subject', params }] }}
        >
          <Portal.Host>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Subject" component={ScreenComponent} />
              {TARGET_ROUTE_NAMES.map((name) => (
                <Stack.Screen key={name} name={name} component={BlankScreen} />
              ))}
            </Stack.Navigator>
          </Portal.Host>
        </NavigationContainer>
      </UiProvider>
    </Wrapper>,
  );

  function getCurrentRoute() {
    const route = navigationRef.getCurrentRoute();
    return { name: route.name, params: route.params };
  }
  return { navigationRef, getCurrentRoute };
}
