import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import App from './App';
import { createNativeDevice } from './src/device';

// app.config.js accepts only an HTTPS address.
const apiUrl = Constants.expoConfig.extra?.apiUrl;
if (!apiUrl) {
  throw new Error('APP_SERVER_URL was not set for this build; see docs/building.md');
}

const device = createNativeDevice();

function Root() {
  return <App device={device} apiUrl={apiUrl} />;
}

registerRootComponent(Root);
