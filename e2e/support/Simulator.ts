import { DEMO_OPERATION } from '../../dev/simulator/demoOperation';
import type { OperationPlan, UnitPath } from '../../dev/simulator/operationPlan';
import { publishOverlay, type OverlayOptions } from '../../dev/simulator/publishOverlay';
import { SimulatedPlayer } from '../../dev/simulator/SimulatedPlayer';
import type { Position } from '../../src/core/geo';
import type { Operation, Overlay } from '../../src/services/api/schema.generated';
import { BLUE_ALPHA, offsetPosition } from './site';

export interface PlayerOptions {
  callsign: string;
  unit?: UnitPath;
  position?: Position;
  password?: string;
}

/** Arranges operations and other players through the public API, without a browser. */
export class Simulator {
  private readonly players: SimulatedPlayer[] = [];
  private readonly commanderByOperationId = new Map<string, SimulatedPlayer>();

  constructor(private readonly apiUrl: string) {}

  async registerPlayer(callsign: string): Promise<SimulatedPlayer> {
    const player = await SimulatedPlayer.registerDevice(this.apiUrl, callsign);
    this.players.push(player);
    return player;
  }

  /** Creates the demo operation, or a variation of it. Its commander does not join. */
  async createOperation({
    commanderCallsign = 'Overlord',
    ...planOverrides
  }: Partial<OperationPlan> & { commanderCallsign?: string } = {}): Promise<Operation> {
    const commander = await this.registerPlayer(commanderCallsign);
    const operation = await commander.createOperation({ ...DEMO_OPERATION, ...planOverrides });
    this.commanderByOperationId.set(operation.id, commander);
    return operation;
  }

  getCommander(operation: Operation): SimulatedPlayer {
    return this.commanderByOperationId.get(operation.id)!;
  }

  publishOverlay(operation: Operation, options?: OverlayOptions): Promise<Overlay> {
    return publishOverlay(this.getCommander(operation), operation.id, options);
  }

  async removeOverlay(operation: Operation): Promise<void> {
    await this.getCommander(operation).http.delete(`/operations/${operation.id}/overlay`);
  }

  async endOperation(operation: Operation): Promise<void> {
    await this.getCommander(operation).http.post(`/operations/${operation.id}/end`);
  }

  async addPlayer(
    operation: Operation,
    {
      callsign,
      unit = BLUE_ALPHA,
      position = offsetPosition(60, 40),
      password = DEMO_OPERATION.password,
    }: PlayerOptions
  ): Promise<SimulatedPlayer> {
    const player = await this.registerPlayer(callsign);
    player.setPosition({ ...position, accuracyM: 5 });
    await player.joinOperation(operation, unit, password);
    return player;
  }

  closeSockets(): void {
    this.players.forEach((player) => player.closeSocket());
  }
}
