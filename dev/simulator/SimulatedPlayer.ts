/** A player without a screen, who uses only the public HTTP and Socket.IO API. */
import axios, { type AxiosInstance } from 'axios';
import { randomUUID } from 'node:crypto';
import { io, type Socket } from 'socket.io-client';

import type {
  DeviceCredentials,
  ErrorResponse,
  Operation,
  OperationPage,
  OperationSnapshot,
  OperationSummary,
  Player,
  PlayerCreate,
  PositionReport,
} from '../../src/services/api/schema.generated';
import {
  buildOperationCreate,
  findUnit,
  hashPassword,
  type OperationPlan,
  type UnitPath,
} from './operationPlan';

const PUBLISH_INTERVAL_MS = 5_000;

export class SimulatedPlayer {
  private socket: Socket | null = null;
  private position: PositionReport | null = null;
  private publishTimer: NodeJS.Timeout | undefined;

  private constructor(
    readonly callsign: string,
    readonly deviceId: string,
    readonly http: AxiosInstance,
    readonly token: string
  ) {}

  static async registerDevice(
    apiUrl: string,
    callsign: string,
    deviceId: string = randomUUID()
  ): Promise<SimulatedPlayer> {
    const http = axios.create({ baseURL: apiUrl, proxy: false });
    const { data } = await http.post<DeviceCredentials>('/auth/device', { deviceId });
    http.defaults.headers.common.Authorization = `Bearer ${data.token}`;
    return new SimulatedPlayer(callsign, deviceId, http, data.token);
  }

  async listOperations(search?: string): Promise<OperationSummary[]> {
    const params = { status: 'active', search };
    return (await this.http.get<OperationPage>('/operations', { params })).data.items;
  }

  async getOperation(operationId: string): Promise<Operation> {
    return (await this.http.get<Operation>(`/operations/${operationId}`)).data;
  }

  async createOperation(plan: OperationPlan): Promise<Operation> {
    const request = buildOperationCreate(plan, this.callsign);
    return (await this.http.post<Operation>('/operations', request)).data;
  }

  async createMembership(
    operation: Operation,
    unitPath: UnitPath,
    password: string
  ): Promise<Player> {
    const request: PlayerCreate = {
      unitId: findUnit(operation, unitPath).id,
      callsign: this.callsign,
      passwordHash: hashPassword(operation.salt, password),
    };
    const response = await this.http.post<Player>(`/operations/${operation.id}/players`, request);
    return response.data;
  }

  /** Joins the unit and resolves once the socket is in the operation. It rejoins after an outage. */
  async joinOperation(operation: Operation, unitPath: UnitPath, password: string): Promise<Player> {
    const player = await this.createMembership(operation, unitPath, password);
    await this.openSocket(operation.id);
    return player;
  }

  /** Publishes the position now, and again every 5 s until the next call. */
  setPosition(position: PositionReport): void {
    this.position = position;
    this.publishPosition();
  }

  async leaveOperation(operationId: string): Promise<void> {
    await this.socket?.emitWithAck('leave', { operationId });
    this.closeSocket();
  }

  /** Stops publishing without leaving, as a closed app does. */
  closeSocket(): void {
    clearTimeout(this.publishTimer);
    this.socket?.disconnect();
  }

  private openSocket(operationId: string): Promise<void> {
    this.closeSocket();
    const socket = io(this.http.getUri(), {
      transports: ['websocket'],
      auth: { token: this.token },
      query: { operationId },
      forceNew: true,
    });
    this.socket = socket;
    return new Promise((resolve, reject) => {
      socket.on('connect_error', reject);
      socket.on('connect', () => {
        socket.emit('join', { operationId }, (response: OperationSnapshot | ErrorResponse) => {
          if ('code' in response) {
            reject(new Error(`join of "${this.callsign}" was refused with ${response.code}`));
          } else {
            this.publishPosition();
            resolve();
          }
        });
      });
    });
  }

  private publishPosition(): void {
    clearTimeout(this.publishTimer);
    if (this.position !== null && this.socket?.connected) {
      this.socket.emit('pos', this.position);
      this.publishTimer = setTimeout(() => this.publishPosition(), PUBLISH_INTERVAL_MS);
    }
  }
}
