/** Reads and operates the map by geographic position. */
import { expect, type Locator, type Page } from '@playwright/test';

import site from '../../dev/fixtures/site.json';
import type { Position } from '../../src/core/geo';

export function getPlayerMarkers(page: Page): Locator {
  return page.getByTestId('player-marker');
}

/** Returns the screen point of `position`, interpolated from where the aerial image is drawn. */
export async function getScreenPoint(
  page: Page,
  position: Position
): Promise<{ x: number; y: number }> {
  const { north, east, south, west } = site.aerial.bounds;
  const { x, y, width, height } = await getAerialRectangle(page);
  return {
    x: x + (width * (position.lng - west)) / (east - west),
    y: y + (height * (north - position.lat)) / (north - south),
  };
}

/** Waits until the player's marker is anchored within two pixels of `position`. */
export async function expectMarkerAt(
  page: Page,
  callsign: string,
  position: Position
): Promise<void> {
  const anchor = page.locator('.leaflet-marker-icon', { hasText: callsign });
  await expect(async () => {
    const expectedPoint = await getScreenPoint(page, position);
    const { x, y } = await getRectangle(anchor);
    expect(Math.hypot(x - expectedPoint.x, y - expectedPoint.y)).toBeLessThan(2);
  }).toPass({ timeout: 15_000 });
}

export async function tapMap(page: Page, position: Position): Promise<void> {
  const { x, y } = await getScreenPoint(page, position);
  await page.mouse.click(x, y);
}

/** Each level halves the scale. */
export async function zoomMapOut(page: Page, levelCount: number): Promise<void> {
  for (let levelIndex = 0; levelIndex < levelCount; levelIndex += 1) {
    const { width } = await getAerialRectangle(page);
    await page.locator('.leaflet-container:visible').press('-');
    await expect.poll(async () => (await getAerialRectangle(page)).width).toBeLessThan(width);
  }
}

function getAerialRectangle(page: Page): Promise<DOMRect> {
  return getRectangle(page.locator('.map-aerial:visible'));
}

function getRectangle(locator: Locator): Promise<DOMRect> {
  return locator.evaluate((element) => element.getBoundingClientRect().toJSON());
}

export interface DrawnOverlay {
  bounds: { north: number; east: number; south: number; west: number };
  opacity: number;
  bearing: number;
}

/** Waits for the overlay on the visible map, and fails if its image cannot be decoded. */
export function readOverlay(page: Page): Promise<DrawnOverlay> {
  return getOverlay(page).evaluate(async (element: SVGImageElement) => {
    const image = new Image();
    image.src = element.href.baseVal;
    await image.decode();
    const [[north, east], [south, west]] = JSON.parse(element.dataset.bounds!);
    const { opacity, rotate } = getComputedStyle(element);
    return {
      bounds: { north, east, south, west },
      opacity: Number(opacity),
      bearing: parseFloat(rotate),
    };
  });
}

export function getOverlay(page: Page): Locator {
  return page.getByTestId('map-overlay').filter({ visible: true });
}
