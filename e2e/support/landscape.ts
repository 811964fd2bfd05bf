/** The Field Map is the one screen that rotates. */
import type { Locator } from '@playwright/test';

import type { PhoneScreen } from './captureScreen';

export const LANDSCAPE_PHONE: PhoneScreen = {
  width: 844,
  height: 390,
  insets: { top: 0, bottom: 21, left: 47, right: 47 },
};

/** An Android phone with its navigation buttons at the side. */
export const SMALL_LANDSCAPE_PHONE: PhoneScreen = {
  width: 640,
  height: 360,
  insets: { top: 24, bottom: 0, left: 0, right: 48 },
};

/** Returns the fraction of `area` in which a tap reaches the map, sampled every 4 pixels. */
export function measureUncoveredFraction(area: Locator): Promise<number> {
  return area.evaluate((element) => {
    const { left, right, top, bottom } = element.getBoundingClientRect();
    const topElements: (Element | null)[] = [];
    for (let x = left + 2; x < right - 1; x += 4) {
      for (let y = top + 2; y < bottom - 1; y += 4) {
        topElements.push(document.elementFromPoint(x, y));
      }
    }
    const mapElements = topElements.filter((sample) => sample?.closest('.leaflet-container'));
    return mapElements.length / topElements.length;
  });
}
