/** Captures the Field Map and its sheets in both orientations. */
import type { Page } from '@playwright/test';

import { MAX_PANEL_FONT_SCALE } from '../../src/components/field/panelFontScale';
import { captureScreen, LARGE_TEXT_PHONE, SMALL_PHONE, STANDARD_PHONE } from './captureScreen';
import { LANDSCAPE_PHONE, SMALL_LANDSCAPE_PHONE } from './landscape';

const SHORT_PHONES = [SMALL_LANDSCAPE_PHONE, LANDSCAPE_PHONE, SMALL_PHONE];

/** A browser reports no font scale, so the width selects the narrow layout that large text has. */
const LARGE_PANEL_TEXT_PHONE = { ...STANDARD_PHONE, width: 360, fontScale: MAX_PANEL_FONT_SCALE };

export function captureFieldMap(page: Page, name: string): Promise<void> {
  return captureScreen(page, name, [...SHORT_PHONES, LARGE_PANEL_TEXT_PHONE, STANDARD_PHONE]);
}

export function captureMapSheet(page: Page, name: string): Promise<void> {
  return captureScreen(page, name, [...SHORT_PHONES, LARGE_TEXT_PHONE, STANDARD_PHONE]);
}
