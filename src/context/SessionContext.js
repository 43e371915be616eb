import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState } from 'react';

import { createServices } from '../sync/services';

const ServicesContext = createContext(null);

/** Provides services that the caller starts and stops. */
export function ServicesProvider({ services, children }) {
  return (
    <ServicesContext.Provider value={services}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </ServicesContext.Provider>
  );
}

/** Runs the session and sync for as long as it is mounted. */
export function SessionProvider({ device, apiUrl, children }) {
  const [services] = useState(() => createServices({ device, apiUrl }));

  useEffect(() => {
    const subscriptions = [
      services.connectivity.store.subscribe(({ isOnline }) => onlineManager.setOnline(isOnline)),
      services.device.appState.subscribe((isActive) => focusManager.setFocused(isActive)),
    ];
    services.start();
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      services.stop();
    };
  }, [services]);

  return <ServicesProvider services={services}>{children}</ServicesProvider>;
}

export function useServices() {
  return useContext(ServicesContext);
}
