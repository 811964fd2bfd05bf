/** Hands the device adapters and the server clients to hooks and map components. */

import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, type JSX, type ReactNode } from 'react';

import type { Services } from '../services/createServices';

const ServicesContext = createContext<Services | null>(null);

export interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps): JSX.Element {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices requires a ServicesProvider ancestor');
  }
  return services;
}
