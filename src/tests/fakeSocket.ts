/** A Socket.IO client socket whose server side is played by the test. */

import { EventEmitter } from 'node:events';

export class FakeSocket {
  connected = false;
  /** True from `connect()` until `disconnect()`. */
  active = false;
  io: { opts: { query?: object } };
  /** Set by a test that answers the client's events as they are sent. */
  onClientEvent?: (eventName: string) => void;

  private events = new EventEmitter();
  private sentMessages = [];
  private pendingRequests = [];

  constructor(options = {}) {
    this.io = { opts: options };
  }

  // The client's API.

  on(eventName, handler) {
    this.events.on(eventName, handler);
  }

  off(eventName, handler) {
    this.events.off(eventName, handler);
  }

  connect = jest.fn(() => {
    this.active = true;
    return this;
  });

  disconnect() {
    this.active = false;
    this.dropConnection('io client disconnect');
    return this;
  }

  emit(eventName, payload) {
    this.sentMessages.push({ eventName, payload });
    this.onClientEvent?.(eventName);
  }

  timeout(timeoutMs) {
    return {
      emit: (eventName, payload, callback) => {
        const request = {
          eventName,
          callback,
          timer: setTimeout(() => this.settleRequest(request, new Error('timed out')), timeoutMs),
        };
        this.pendingRequests.push(request);
        this.emit(eventName, payload);
      },
    };
  }

  // The server's side.

  acceptConnection() {
    if (!this.active) throw new Error('acceptConnection requires a preceding connect()');
    this.connected = true;
    this.events.emit('connect');
  }

  dropConnection(reason = 'transport close') {
    if (!this.connected) return;
    this.connected = false;
    this.events.emit('disconnect', reason);
    this.pendingRequests.forEach((request) => this.settleRequest(request, new Error(reason)));
  }

  deliverEvent(eventName, payload?) {
    this.events.emit(eventName, payload);
  }

  /** Answers the oldest unanswered `eventName`. */
  acknowledgeRequest(eventName, response) {
    const request = this.pendingRequests.find((pending) => pending.eventName === eventName);
    if (!request) throw new Error(`No "${eventName}" request is pending`);
    this.settleRequest(request, null, response);
  }

  getSentPayloads(eventName) {
    return this.sentMessages
      .filter((message) => message.eventName === eventName)
      .map((message) => message.payload);
  }

  private settleRequest(request, error, response?) {
    clearTimeout(request.timer);
    this.pendingRequests = this.pendingRequests.filter((pending) => pending !== request);
    request.callback(error, response);
  }
}

let newestSocket: FakeSocket;

/** Stands in for socket.io-client's `io`. */
export function createFakeSocket(_url, options) {
  newestSocket = new FakeSocket(options);
  return newestSocket;
}

/** Returns the socket of the most recently created services. */
export function getFakeSocket() {
  return newestSocket;
}
