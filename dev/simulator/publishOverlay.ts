import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Overlay, OverlayImage, OverlayUpdate } from '../../src/services/api/schema.generated';
import site from '../fixtures/site.json';
import type { SimulatedPlayer } from './SimulatedPlayer';

export interface OverlayOptions extends Partial<OverlayUpdate> {
  fileName?: 'field-map.png' | 'field-map-rotated.png';
}

/** Uploads one of the site's field maps and, unless overridden, places it where it belongs. */
export async function publishOverlay(
  commander: SimulatedPlayer,
  operationId: string,
  { fileName = 'field-map.png', ...overrides }: OverlayOptions = {}
): Promise<Overlay> {
  const { center, widthMeters, rotationDeg } = site.maps.find(({ file }) => file === fileName)!;
  const overlayPath = `/operations/${operationId}/overlay`;

  const form = new FormData();
  const content = await readFile(path.join(__dirname, '../fixtures', fileName));
  form.append('file', new Blob([content], { type: 'image/png' }), fileName);
  const { data: image } = await commander.http.post<OverlayImage>(`${overlayPath}/image`, form);

  const update: OverlayUpdate = {
    imagePath: image.imagePath,
    centerLat: center.lat,
    centerLng: center.lng,
    widthMeters,
    rotationDeg,
    opacity: 0.6,
    ...overrides,
  };
  return (await commander.http.put<Overlay>(overlayPath, update)).data;
}
