/** Fills the demo operation with players who replay fixtures/tracks.json in a loop. */
import type { Operation } from '../../src/services/api/schema.generated';
import tracks from '../fixtures/tracks.json';
import { DEMO_OPERATION } from './demoOperation';
import { publishOverlay } from './publishOverlay';
import { SimulatedPlayer } from './SimulatedPlayer';

type TrackPoint = [lat: number, lng: number, accuracyM: number];

/** Resolves, once every player has joined, to a function that stops them. */
export async function runSimulator(apiUrl: string): Promise<() => void> {
  const stopFunctions: (() => void)[] = [];
  let operation: Operation | undefined;
  for (const [index, { callsign, track, ...unitPath }] of tracks.players.entries()) {
    const player = await SimulatedPlayer.registerDevice(apiUrl, callsign, buildDeviceId(index));
    operation ??= await prepareDemoOperation(player);
    await player.joinOperation(operation, unitPath, DEMO_OPERATION.password);
    stopFunctions.push(replayTrack(player, track as TrackPoint[]));
  }
  return () => stopFunctions.forEach((stopReplay) => stopReplay());
}

/** The same index always gives the same account, so a restart adds no players. */
function buildDeviceId(playerIndex: number): string {
  return `00000000-0000-4000-8000-${String(playerIndex).padStart(12, '0')}`;
}

async function prepareDemoOperation(commander: SimulatedPlayer): Promise<Operation> {
  const operations = await commander.listOperations(DEMO_OPERATION.name);
  const ownOperation = operations.find(({ isCommander }) => isCommander);
  const operation = ownOperation
    ? await commander.getOperation(ownOperation.id)
    : await commander.createOperation(DEMO_OPERATION);
  if (operation.overlay === null) {
    await publishOverlay(commander, operation.id);
  }
  return operation;
}

function replayTrack(player: SimulatedPlayer, track: TrackPoint[]): () => void {
  let pointIndex = 0;
  const moveToNextPoint = () => {
    const [lat, lng, accuracyM] = track[pointIndex]!;
    player.setPosition({ lat, lng, accuracyM });
    pointIndex = (pointIndex + 1) % track.length;
  };

  moveToNextPoint();
  const timer = setInterval(moveToNextPoint, tracks.intervalSeconds * 1000);
  return () => {
    clearInterval(timer);
    player.closeSocket();
  };
}
