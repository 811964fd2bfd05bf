/** Browser entry point: the phone's `App` with stand-ins for what only a phone has. */
import './browser/phoneAppearance.css';

import { registerRootComponent } from 'expo';

import { App } from '../App';
import { registerBackgroundSharing } from '../src/state/backgroundSharing';
import { browserDevice } from './browser/browserDevice';
import { installControls } from './browser/installControls';
import { PreviewPage } from './browser/PreviewPage';

const MAX_PHONE_SHORT_SIDE = 500;

const isPhoneSize = Math.min(window.innerWidth, window.innerHeight) <= MAX_PHONE_SHORT_SIDE;

if (isPhoneSize) {
  installControls();
  registerBackgroundSharing(browserDevice);
  registerRootComponent(() => <App device={browserDevice} />);
} else {
  registerRootComponent(PreviewPage);
}
