/** The phone's entry point. */

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './App';
import { readSentryDsn } from './src/services/device/appConfig';
import { startCrashReporting } from './src/services/device/crashReporting';
import { createPhoneDevice } from './src/services/device/phoneDevice';
import { registerBackgroundSharing } from './src/state/backgroundSharing';

startCrashReporting(readSentryDsn());
void preventAutoHideAsync();

const device = createPhoneDevice();

registerBackgroundSharing(device);
registerRootComponent(() => createElement(App, { device }));
