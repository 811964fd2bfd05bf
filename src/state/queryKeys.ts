/** TanStack Query keys. A shorter key matches every key that starts with it. */

export const operationKeys = {
  all: ['operations'],
  lists: ['operations', 'list'],
  list: (search: string) => ['operations', 'list', search] as const,
  detail: (operationId: string) => ['operations', 'detail', operationId] as const,
} as const;

export const LOCATION_ACCESS_KEY = ['locationAccess'] as const;

export const overlayImageKeys = {
  all: ['overlayImages'],
  detail: (imagePath: string | null) => ['overlayImages', imagePath] as const,
} as const;

export const rosterKeys = {
  detail: (operationId: string) => ['roster', operationId] as const,
} as const;

export const inviteKeys = {
  list: (operationId: string) => ['invites', 'list', operationId] as const,
  lookup: (token: string) => ['invites', 'lookup', token] as const,
} as const;

export const GAZETTEER_KEY = ['gazetteer'] as const;
