/** Preview state lives in localStorage, where the control panel and Playwright can both set it. */

export const GPS_STORAGE_KEY = 'preview.gps';
export const CAMERA_STORAGE_KEY = 'preview.camera';
export const NOTIFICATIONS_STORAGE_KEY = 'preview.notifications';
export const CONFIG_STORAGE_KEY = 'preview.config';

export function readStoredObject<Value extends object>(key: string, defaults: Value): Value {
  return { ...defaults, ...JSON.parse(localStorage.getItem(key) ?? '{}') };
}

export function updateStoredObject(key: string, changes: object): void {
  localStorage.setItem(key, JSON.stringify({ ...readStoredObject(key, {}), ...changes }));
}
