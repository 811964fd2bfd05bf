/** The phone's entry point. */

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './App';
import { readSentryDsn } from './src/services/device/appConfig';
import { startCrashReporting } from './src/services/device/crashReporting';
import { createPhoneDevice } from './src/services/device/phoneDevice';

startCrashReporting(readSentryDsn());
void preventAutoHideAsync();

const device = createPhoneDevice();

registerRootComponent(() => createElement(App, { device }));
