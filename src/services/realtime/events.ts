/** Maps each Socket.IO event to its generated payload type. */

import type { Socket } from 'socket.io-client';

import type {
  CountEvent,
  EndedEvent,
  ErrorResponse,
  JoinRequest,
  LeaveAcknowledgement,
  LeaveRequest,
  MemberCountEvent,
  OpenAlerts,
  OperationSnapshot,
  Overlay,
  PlayersEvent,
  PositionReport,
  SharedMarker,
  SharedMarkerDeletedEvent,
} from '../api/schema.generated';

interface ServerEvents {
  players: (event: PlayersEvent) => void;
  /** python-socketio sends a null payload as no argument. */
  overlay: (overlay?: Overlay | null) => void;
  count: (event: CountEvent | MemberCountEvent) => void;
  sharedMarker: (marker: SharedMarker) => void;
  sharedMarkerDeleted: (event: SharedMarkerDeletedEvent) => void;
  alerts: (openAlerts: OpenAlerts) => void;
  ended: (event: EndedEvent) => void;
  resync: () => void;
}

type Acknowledge<TResult> = (response: TResult | ErrorResponse) => void;

interface ClientEvents {
  join: (request: JoinRequest, acknowledge: Acknowledge<OperationSnapshot>) => void;
  leave: (request: LeaveRequest, acknowledge: Acknowledge<LeaveAcknowledgement>) => void;
  pos: (report: PositionReport) => void;
}

export type AppSocket = Socket<ServerEvents, ClientEvents>;

interface SocketHandlers extends Partial<ServerEvents> {
  connect?: () => void;
  connect_error?: () => void;
  disconnect?: (reason: Socket.DisconnectReason) => void;
}

/** Adds `handlers` to `socket` and returns a function that removes them. */
export function subscribeToSocket(socket: Socket, handlers: SocketHandlers): () => void {
  const entries = Object.entries(handlers);
  entries.forEach(([eventName, handler]) => socket.on(eventName, handler));
  return () => entries.forEach(([eventName, handler]) => socket.off(eventName, handler));
}
