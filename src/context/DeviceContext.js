import { createContext, useContext } from 'react';

const DeviceContext = createContext(null);

export function DeviceProvider({ device, children }) {
  return <DeviceContext value={device}>{children}</DeviceContext>;
}

/** Returns the adapters that the entry point passed to App. See src/device/index.js. */
export function useDevice() {
  const device = useContext(DeviceContext);
  if (!device) {
    throw new Error('useDevice requires an ancestor DeviceProvider with a device prop');
  }
  return device;
}
