import { SMALL_PHONE, STANDARD_PHONE, type PhoneScreen } from './captureScreen';

/** The browser shows no keyboard, so these sizes are what one leaves of each screen. */
export const KEYBOARD_OPEN_PHONES: PhoneScreen[] = [
  { ...SMALL_PHONE, height: 315 },
  { ...STANDARD_PHONE, height: 508 },
];
