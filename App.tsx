/** The root component. The splash screen stays until the fonts and the stored state are loaded. */

import { NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type JSX, type PropsWithChildren } from 'react';
import { ErrorBoundary, useErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useLiveSync } from './src/hooks/sync/useLiveSync';
import { useIncomingInvites } from './src/hooks/useIncomingInvites';
import { RootNavigator } from './src/navigation/RootNavigator';
import {
  ConfigurationErrorScreen,
  type ConfigurationErrorScreenProps,
} from './src/screens/ConfigurationErrorScreen';
import { CrashScreen } from './src/screens/CrashScreen';
import { createServices, type Services } from './src/services/createServices';
import type { DeviceServices } from './src/services/device/types';
import { loadPersistedState } from './src/state/loadPersistedState';
import { ServicesProvider } from './src/state/ServicesContext';
import { fontAssets } from './src/styles';

export interface AppProps {
  device: DeviceServices;
}

export function App({ device }: AppProps): JSX.Element | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  if (!areFontsLoaded && fontError === null) return null;

  const { apiUrl, hasMapsKey } = device.config;
  return (
    <SafeAreaProvider>
      <CrashBoundary device={device}>
        {apiUrl !== null && hasMapsKey ? (
          <ConfiguredApp device={device} apiUrl={apiUrl} />
        ) : (
          <MisconfiguredApp missingSetting={apiUrl === null ? 'apiUrl' : 'mapsKey'} />
        )}
      </CrashBoundary>
    </SafeAreaProvider>
  );
}

function ConfiguredApp({ device, apiUrl }: AppProps & { apiUrl: string }): JSX.Element | null {
  const [services, setServices] = useState<Services | null>(null);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    loadPersistedState()
      .then(({ deviceId }) => setServices(createServices({ device, apiUrl, deviceId })))
      .catch(showBoundary);
  }, [device, apiUrl, showBoundary]);

  if (services === null) return null;
  return (
    <ServicesProvider services={services}>
      <RunningApp device={device} />
    </ServicesProvider>
  );
}

/** The screens have their own boundary, so that sharing and an unsent SOS outlive their crash. */
function RunningApp({ device }: AppProps): JSX.Element {
  useLiveSync();
  useIncomingInvites();
  return (
    <CrashBoundary device={device}>
      <NavigationContainer onReady={hideSplashScreen}>
        <RootNavigator />
      </NavigationContainer>
    </CrashBoundary>
  );
}

function MisconfiguredApp(props: ConfigurationErrorScreenProps): JSX.Element {
  useEffect(() => hideSplashScreen(), []);
  return <ConfigurationErrorScreen {...props} />;
}

function CrashBoundary({ device, children }: PropsWithChildren<AppProps>): JSX.Element {
  return (
    <ErrorBoundary
      FallbackComponent={CrashedApp}
      onError={(error, { componentStack }) => device.reportCrash(error, componentStack ?? null)}
    >
      {children}
    </ErrorBoundary>
  );
}

function CrashedApp({ resetErrorBoundary }: FallbackProps): JSX.Element {
  useEffect(() => hideSplashScreen(), []);
  return <CrashScreen onRestart={resetErrorBoundary} />;
}
