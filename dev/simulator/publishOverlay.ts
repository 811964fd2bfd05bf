import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Overlay, OverlayImage, OverlayUpdate } from '../../src/services/api/schema.generated';
import site from '../fixtures/site.json';
import type { SimulatedPlayer } from './SimulatedPlayer';

export interface OverlayOptions extends Partial<OverlayUpdate> {
  fileName?: 'field-map.png' | 'field-map-rotated.png';
}

export async function uploadFieldMap(
  commander: SimulatedPlayer,
  operationId: string,
  fileName: string
): Promise<OverlayImage> {
  const form = new FormData();
  const content = await readFile(path.join(__dirname, '../fixtures', fileName));
  form.append('file', new Blob([content], { type: 'image/png' }), fileName);
  const uploadPath = `/operations/${operationId}/overlay/image`;
  return (await commander.http.post<OverlayImage>(uploadPath, form)).data;
}

/** Uploads one of the site's field maps and, unless overridden, places it where it belongs. */
export async function publishOverlay(
  commander: SimulatedPlayer,
  operationId: string,
  { fileName = 'field-map.png', ...overrides }: OverlayOptions = {}
): Promise<Overlay> {
  const { center, widthMeters, rotationDeg } = site.maps.find(({ file }) => file === fileName)!;
  const image = await uploadFieldMap(commander, operationId, fileName);
  const update: OverlayUpdate = {
    imagePath: image.imagePath,
    centerLat: center.lat,
    centerLng: center.lng,
    widthMeters,
    rotationDeg,
    opacity: 0.6,
    ...overrides,
  };
  return (await commander.http.put<Overlay>(`/operations/${operationId}/overlay`, update)).data;
}
