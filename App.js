import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';

import CrashFallback from './src/components/CrashFallback';
import ErrorBoundary from './src/components/ErrorBoundary';
import UiProvider from './src/components/UiProvider';
import { DeviceProvider } from './src/context/DeviceContext';
import { SessionProvider } from './src/context/SessionContext';
import RootNavigator from './src/navigation/RootNavigator';
import { useBackgroundUpdates } from './src/updates/useBackgroundUpdates';

const FONT_SOURCES = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

export default function App({ device, apiUrl }) {
  useBackgroundUpdates(device);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  // The splash screen stays until the navigator is ready. After `fontError`, system fonts apply.
  const canRenderText = areFontsLoaded || fontError !== null;

  return (
    <DeviceProvider device={device}>
      <ErrorBoundary fallback={<CrashFallback />}>
        <SessionProvider device={device} apiUrl={apiUrl}>
          <UiProvider>
            <StatusBar style="light" />
            {canRenderText && <RootNavigator />}
          </UiProvider>
        </SessionProvider>
      </ErrorBoundary>
    </DeviceProvider>
  );
}
