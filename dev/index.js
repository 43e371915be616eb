import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import App from '../App';
import { createNativeDevice } from '../src/device';
import { createPreviewDevice } from './fakes/previewDevice';

const serverPort = process.env.EXPO_PUBLIC_SERVER_PORT;

/** A phone reaches the server on the computer from which it loaded this bundle. */
function createPhoneProps() {
  const [metroHostname] = Constants.expoConfig.hostUri.split(':');
  return { apiUrl: `http://${metroHostname}:${serverPort}`, device: createNativeDevice() };
}

/** The preview takes its options from the query string; docs/development.md lists them. */
function createPreviewProps() {
  const options = new URLSearchParams(window.location.search);
  return {
    apiUrl: options.get('apiUrl') ?? `http://${window.location.hostname}:${serverPort}`,
    device: createPreviewDevice({
      hasRealCamera: options.has('realCamera'),
      hasRealPasskeys: options.has('realPasskeys'),
    }),
  };
}

const appProps = Platform.OS === 'web' ? createPreviewProps() : createPhoneProps();

function Root() {
  return <App {...appProps} />;
}

registerRootComponent(Root);
