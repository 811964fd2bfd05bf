/** Renders under the app's real services, on a fake device, `apiMock` and a `FakeSocket`. */

import { render, renderHook } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { ToastHost } from '../components/common';
import { createServices } from '../services/createServices';
import { ServicesProvider } from '../state/ServicesContext';
import { createFakeDevice } from './fakeDevice';
import { getFakeSocket } from './fakeSocket';

// Retries run without backoff, and no garbage collection timer outlives the test.
const REQUEST_OVERRIDES = { retryDelay: 0, gcTime: Infinity };

function createTestContext(device) {
  const services = createServices({ device, apiUrl: device.config.apiUrl, deviceId: 'device-1' });
  const { queries, mutations } = services.queryClient.getDefaultOptions();
  services.queryClient.setDefaultOptions({
    queries: { ...queries, ...REQUEST_OVERRIDES },
    mutations: { ...mutations, ...REQUEST_OVERRIDES },
  });

  const wrapper = ({ children }) => (
    <ServicesProvider services={services}>
      {children}
      <ToastHost />
    </ServicesProvider>
  );
  return { wrapper, services, device, socket: getFakeSocket() };
}

export function renderWithServices(element: ReactElement, { device = createFakeDevice() } = {}) {
  const { wrapper, ...context } = createTestContext(device);
  return { ...render(element, { wrapper }), ...context };
}

export function renderHookWithServices<TResult>(
  useHook: () => TResult,
  { device = createFakeDevice() } = {}
) {
  const { wrapper, ...context } = createTestContext(device);
  return { ...renderHook(useHook, { wrapper }), ...context };
}
