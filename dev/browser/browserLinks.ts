/** The preview's URL fragment stands in for a deep link: `/#squadgrid://invite/<token>`. */
import type { DeviceServices } from '../../src/services/device/types';

/** Clears the fragment, so that a reload is a launch without a link. */
function consumeLink(): string | null {
  const link = location.hash.slice(1);
  history.replaceState(null, '', '/');
  return link || null;
}

const initialUrl = consumeLink();

export const browserLinks: DeviceServices['links'] = {
  getInitialUrl: async () => initialUrl,

  watchUrls: (onUrl) => {
    const handleHashChange = () => onUrl(consumeLink() ?? '');
    window.addEventListener('hashchange', handleHashChange);
    return { remove: () => window.removeEventListener('hashchange', handleHashChange) };
  },
};
