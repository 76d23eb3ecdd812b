import { focusManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { ApiClient } from './api-client';
import { useServices } from './services-context';

const ApiContext = createContext<ApiClient | undefined>(undefined);
const ConnectivityContext = createContext(true);

function createQueryClient(): QueryClient {
  // Connectivity comes from the device service, and the few queries are kept for the life of the app.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
}

/** Provides the API client, the React Query client and the connectivity state. Makes no request by itself. */
export function ApiProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [api] = useState(() => new ApiClient(services));
  const [queryClient] = useState(createQueryClient);
  const [isConnected, setIsConnected] = useState(true);

  useEffect(() => {
    // The first request repeats a failed read and reports its error.
    api.identity.load().catch(() => undefined);
  }, [api]);
  useEffect(() => services.device.subscribeToConnectivity(setIsConnected), [services]);
  useEffect(
    () => services.device.subscribeToForeground((isForeground) => focusManager.setFocused(isForeground)),
    [services],
  );

  return (
    <ApiContext value={api}>
      <ConnectivityContext value={isConnected}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ConnectivityContext>
    </ApiContext>
  );
}

export function useApi(): ApiClient {
  const api = use(ApiContext);
  if (!api) throw new Error('useApi requires an ApiProvider');
  return api;
}

/** Returns the access token, which is undefined while anonymous, and whether secure storage has been read. */
export function useIdentity(): { accessToken: string | undefined; isLoaded: boolean } {
  return useStore(useApi().identity.store);
}

/** Returns whether the device has a network connection. Makes no request. */
export function useIsConnected(): boolean {
  return use(ConnectivityContext);
}
