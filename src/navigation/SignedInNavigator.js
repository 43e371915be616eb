import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { hasPermission } from '../constants/roles';
import { useDevice } from '../context/DeviceContext';
import { useCurrentLocation } from '../hooks/useCurrentLocation';
import { useSession } from '../hooks/useSession';
import ActivityScreen from '../screens/activity/ActivityScreen';
import DisclaimersScreen from '../screens/admin/DisclaimersScreen';
import FinanceDefaultsScreen from '../screens/admin/FinanceDefaultsScreen';
import LocationDetailsScreen from '../screens/admin/LocationDetailsScreen';
import PasskeyPromptScreen from '../screens/auth/PasskeyPromptScreen';
import PhotoCameraScreen from '../screens/photos/PhotoCameraScreen';
import PhotoViewerScreen from '../screens/photos/PhotoViewerScreen';
import DecodeReviewScreen from '../screens/scanner/DecodeReviewScreen';
import VinScannerScreen from '../screens/scanner/VinScannerScreen';
import ChangePasswordScreen from '../screens/settings/ChangePasswordScreen';
import MfaEnrollmentScreen from '../screens/settings/MfaEnrollmentScreen';
import SecurityScreen from '../screens/settings/SecurityScreen';
import ConflictScreen from '../screens/sync/ConflictScreen';
import SyncScreen from '../screens/sync/SyncScreen';
import VehicleDetailScreen from '../screens/vehicle/VehicleDetailScreen';
import DrawerNavigator from './DrawerNavigator';

const Stack = createNativeStackNavigator();

// From iOS 26 the back swipe starts anywhere by default, where it competes with a photo drag.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

// No screen uses a modal `presentation`: iOS draws native modals above dialogs, sheets and toasts.
const FULL_SCREEN_OPTIONS = { animation: 'fade_from_bottom', gestureEnabled: false };

export default function SignedInNavigator({ isNewSession }) {
  const { passkeys } = useDevice();
  const { user } = useSession();
  const { location, role } = useCurrentLocation();
  const offersPasskey =
    isNewSession &&
    user.passkeyCount === 0 &&
    !user.passkeyPromptDismissed &&
    passkeys.isSupported();

  return (
    <Stack.Navigator
      initialRouteName={offersPasskey ? 'PasskeyPrompt' : 'Main'}
      screenOptions={SCREEN_OPTIONS}
    >
      <Stack.Screen name="Main" component={DrawerNavigator} />
      <Stack.Screen name="PasskeyPrompt" component={PasskeyPromptScreen} />
      <Stack.Screen name="Security" component={SecurityScreen} />
      <Stack.Screen name="MfaEnrollment" component={MfaEnrollmentScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="Sync" component={SyncScreen} />
      <Stack.Screen name="Conflict" component={ConflictScreen} />

      {/* A new `navigationKey` closes the screens that were opened for the previous location. */}
      <Stack.Group navigationKey={location.id}>
        <Stack.Screen
          name="VinScanner"
          component={VinScannerScreen}
          options={FULL_SCREEN_OPTIONS}
        />
        <Stack.Screen name="DecodeReview" component={DecodeReviewScreen} />
        <Stack.Screen name="VehicleDetail" component={VehicleDetailScreen} />
        <Stack.Screen name="VehicleActivity" component={ActivityScreen} />
        <Stack.Screen
          name="PhotoCamera"
          component={PhotoCameraScreen}
          options={FULL_SCREEN_OPTIONS}
        />
        <Stack.Screen
          name="PhotoViewer"
          component={PhotoViewerScreen}
          options={FULL_SCREEN_OPTIONS}
        />
        {hasPermission(role, 'manageLocation') && (
          <>
            <Stack.Screen name="FinanceDefaults" component={FinanceDefaultsScreen} />
            <Stack.Screen name="Disclaimers" component={DisclaimersScreen} />
            <Stack.Screen name="LocationDetails" component={LocationDetailsScreen} />
          </>
        )}
      </Stack.Group>
    </Stack.Navigator>
  );
}
