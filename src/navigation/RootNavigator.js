import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useState } from 'react';
import { Portal, useTheme } from 'react-native-paper';

import { useDevice } from '../context/DeviceContext';
import { useSession } from '../hooks/useSession';
import PendingPhotoRecovery from '../screens/photos/PendingPhotoRecovery';
import SignedInNavigator from './SignedInNavigator';
import SignedOutNavigator from './SignedOutNavigator';

function buildNavigationTheme({ dark, colors }) {
  return {
    ...DefaultTheme,
    dark,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.brand,
    },
  };
}

export default function RootNavigator() {
  const { splashScreen } = useDevice();
  const { status } = useSession();
  const theme = useTheme();

  // Distinguishes a sign-in from a session that was restored at launch.
  const [wasSignedOut, setWasSignedOut] = useState(false);
  if (status === 'signedOut' && !wasSignedOut) setWasSignedOut(true);

  if (status === 'loading') return null;
  return (
    <NavigationContainer
      key={status}
      theme={buildNavigationTheme(theme)}
      documentTitle={{ enabled: false }}
      onReady={() => splashScreen.hide()}
    >
      {/* Hosts the screens' sheets, so that they unmount with the session whose data they read. */}
      <Portal.Host>
        {status === 'signedIn' ? (
          <>
            <SignedInNavigator isNewSession={wasSignedOut} />
            <PendingPhotoRecovery />
          </>
        ) : (
          <SignedOutNavigator />
        )}
      </Portal.Host>
    </NavigationContainer>
  );
}
