/**
 * Keeps the joined operation in AsyncStorage for a start without a network. It holds no player's
 * position. A storage failure is ignored, because the next snapshot supplies the same data.
 */

import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import type { Operation, Player } from '../api/schema.generated';

const STORAGE_KEY = 'squadgrid.operation';
const FORMAT_VERSION = 1;

export interface CachedOperation {
  operation: Operation;
  ownPlayer: Player;
}

// A field that the API gains is a type error here. Give it a default, so older caches still open.
const operationSchema: z.ZodType<Operation> = z.object({
  id: z.string(),
  name: z.string(),
  commanderCallsign: z.string(),
  isCommander: z.boolean(),
  activeCount: z.number(),
  createdAt: z.string(),
  gameDay: z.object({ date: z.string(), endsAt: z.string() }).nullable().default(null),
  areForcesLocked: z.boolean().default(false),
  ownForceId: z.string().nullable().default(null),
  isRemoved: z.boolean().default(false),
  status: z.enum(['active', 'ended']),
  salt: z.string(),
  forces: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      color: z.string(),
      order: z.number(),
      units: z.array(
        z.object({
          id: z.string(),
          name: z.string(),
          salt: z.string().nullable(),
          activeCount: z.number(),
          playerCount: z.number().default(0),
        })
      ),
    })
  ),
  overlay: z
    .object({
      operationId: z.string(),
      imagePath: z.string(),
      imageWidthPx: z.number(),
      imageHeightPx: z.number(),
      centerLat: z.number(),
      centerLng: z.number(),
      widthMeters: z.number(),
      opacity: z.number(),
      rotationDeg: z.number(),
      updatedAt: z.string(),
    })
    .nullable(),
});

const ownPlayerSchema: z.ZodType<Player> = z.object({
  playerNumber: z.number(),
  displayCallsign: z.string(),
  forceId: z.string(),
  unitId: z.string(),
  state: z.enum(['active', 'stale', 'left']),
  isMarshal: z.boolean().default(false),
  isHit: z.boolean().default(false),
  lastSeen: z.string(),
  lat: z.null(),
  lng: z.null(),
  accuracyM: z.null(),
});

const storedCacheSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  operation: operationSchema,
  ownPlayer: ownPlayerSchema,
});

/** Resolves to null if the cache is absent, unreadable or malformed. */
export async function readOperationCache(): Promise<CachedOperation | null> {
  try {
    const json = await AsyncStorage.getItem(STORAGE_KEY);
    return json === null ? null : storedCacheSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export function writeOperationCache({ operation, ownPlayer }: CachedOperation): void {
  const json = JSON.stringify({
    version: FORMAT_VERSION,
    operation,
    ownPlayer: { ...ownPlayer, lat: null, lng: null, accuracyM: null },
  });
  AsyncStorage.setItem(STORAGE_KEY, json).catch(() => undefined);
}

export function deleteOperationCache(): void {
  AsyncStorage.removeItem(STORAGE_KEY).catch(() => undefined);
}
