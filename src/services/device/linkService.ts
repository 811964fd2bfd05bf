/** `LinkService` on expo-linking. */

import * as Linking from 'expo-linking';

import type { LinkService } from './types';

export const linkService: LinkService = {
  getInitialUrl: () => Linking.getInitialURL(),
  watchUrls: (onUrl) => Linking.addEventListener('url', ({ url }) => onUrl(url)),
};
