/** Preview state lives in localStorage, where the GPS panel and Playwright can both set it. */

export const GPS_STORAGE_KEY = 'preview.gps';
export const CONFIG_STORAGE_KEY = 'preview.config';

export function readStoredObject<Value extends object>(key: string, defaults: Value): Value {
  return { ...defaults, ...JSON.parse(localStorage.getItem(key) ?? '{}') };
}
