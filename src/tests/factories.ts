/** Valid payloads with overridable fields. The default ids refer to one another. */

import type { LocationFix } from '../core/location';
import type {
  Alert,
  ErrorCode,
  ErrorResponse,
  Force,
  Operation,
  OperationPage,
  OperationSnapshot,
  OperationSummary,
  Overlay,
  Player,
  PlayersEvent,
  PositionReceipt,
  Unit,
} from '../services/api/schema.generated';

export const SERVER_TIME = '2026-06-06T10:00:00Z';

export function buildUnit(overrides: Partial<Unit> = {}): Unit {
  return {
    id: 'blue-alpha',
    name: 'Alpha',
    salt: null,
    activeCount: 0,
    playerCount: 0,
    ...overrides,
  };
}

export function buildForce(overrides: Partial<Force> = {}): Force {
  return {
    id: 'blue',
    name: 'BLUE FORCE',
    color: '#1D63D8',
    order: 0,
    units: [buildUnit(), buildUnit({ id: 'blue-beta', name: 'Beta', salt: 'b'.repeat(32) })],
    ...overrides,
  };
}

export function buildOperationSummary(overrides: Partial<OperationSummary> = {}): OperationSummary {
  return {
    id: 'operation-1',
    name: 'Pine Ridge',
    commanderCallsign: 'Kodiak',
    isCommander: false,
    activeCount: 0,
    createdAt: '2026-06-06T09:18:00Z',
    gameDay: null,
    ...overrides,
  };
}

export function buildOperation(overrides: Partial<Operation> = {}): Operation {
  const redForce = buildForce({
    id: 'red',
    name: 'RED FORCE',
    color: '#CF2E2E',
    order: 1,
    units: [buildUnit({ id: 'red-alpha' })],
  });
  return {
    ...buildOperationSummary(),
    status: 'active',
    salt: 'a'.repeat(32),
    forces: [buildForce(), redForce],
    overlay: null,
    areForcesLocked: false,
    ownForceId: null,
    isRemoved: false,
    ...overrides,
  };
}

export function buildOverlay(overrides: Partial<Overlay> = {}): Overlay {
  return {
    operationId: 'operation-1',
    imagePath: '/operations/operation-1/overlay/images/image-1.png',
    imageWidthPx: 2048,
    imageHeightPx: 1536,
    centerLat: 49.6,
    centerLng: 14.2,
    widthMeters: 500,
    opacity: 0.5,
    rotationDeg: 0,
    updatedAt: SERVER_TIME,
    ...overrides,
  };
}

export function buildOperationPage(overrides: Partial<OperationPage> = {}): OperationPage {
  const items = overrides.items ?? [buildOperationSummary()];
  return {
    items,
    nextCursor: null,
    totalCount: items.length,
    serverTime: SERVER_TIME,
    ...overrides,
  };
}

export function buildPlayer(overrides: Partial<Player> = {}): Player {
  return {
    playerNumber: 1,
    displayCallsign: 'Viper-1',
    forceId: 'blue',
    unitId: 'blue-alpha',
    state: 'active',
    isMarshal: false,
    isHit: false,
    lat: 49.6,
    lng: 14.2,
    accuracyM: 4,
    lastSeen: SERVER_TIME,
    ...overrides,
  };
}

export function buildSnapshot(overrides: Partial<OperationSnapshot> = {}): OperationSnapshot {
  return {
    operation: buildOperation(),
    ownPlayerNumber: 1,
    players: [buildPlayer(), buildPlayer({ playerNumber: 2, displayCallsign: 'Juno' })],
    marshals: [],
    sharedMarkers: [],
    alerts: [],
    unlockedUnitIds: [],
    serverTime: SERVER_TIME,
    ...overrides,
  };
}

export function buildPlayersEvent(overrides: Partial<PlayersEvent> = {}): PlayersEvent {
  return {
    serverTime: SERVER_TIME,
    positions: [],
    updatedPlayers: [],
    removedPlayerNumbers: [],
    ...overrides,
  };
}

export function buildPositionReceipt(overrides: Partial<PositionReceipt> = {}): PositionReceipt {
  return { alerts: [], serverTime: SERVER_TIME, ...overrides };
}

export function buildAlert(overrides: Partial<Alert> = {}): Alert {
  return {
    id: 'alert-1',
    kind: 'sos',
    senderPlayerNumber: 2,
    senderCallsign: 'Juno',
    message: null,
    lat: 49.6,
    lng: 14.2,
    positionReceivedAt: SERVER_TIME,
    createdAt: SERVER_TIME,
    expiresAt: null,
    acknowledgedPlayerNumbers: [],
    acknowledgedCallsigns: [],
    ...overrides,
  };
}

export function buildErrorResponse(code: ErrorCode): ErrorResponse {
  return { code, detail: `Request failed with ${code}` };
}

export function buildFix(overrides: Partial<LocationFix> = {}): LocationFix {
  return { lat: 49.6, lng: 14.2, accuracyM: 4, timestampMs: Date.now(), ...overrides };
}
