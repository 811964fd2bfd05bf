/** The phone's entry point. */

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './App';
import { createPhoneDevice } from './src/services/device/phoneDevice';

void preventAutoHideAsync();

const device = createPhoneDevice();

registerRootComponent(() => createElement(App, { device }));
