import type { Unsubscribe } from '@/services/scale-link';

import type { CreateSocket, Socket, SocketOptions } from './socket';

const CONNECT_TIMEOUT_MS = 2000;

interface ConnectRequest {
  host: string;
  port: number;
  /** A scale that keeps failing waits behind the others. */
  failureCount: number;
  /** Called with null when the connection failed. */
  onResult(socket: Socket | null): void;
}

/**
 * Opens one socket at a time, because Android's socket module selects the network for all pending
 * connections in one shared field.
 */
export class ConnectQueue {
  private waitingRequests: ConnectRequest[] = [];
  private activeRequest: ConnectRequest | undefined;
  private isActiveRequestCancelled = false;

  constructor(private readonly createSocket: CreateSocket) {}

  /** Returns the function that cancels the request. */
  enqueue(request: ConnectRequest): Unsubscribe {
    this.waitingRequests.push(request);
    this.waitingRequests.sort((first, second) => first.failureCount - second.failureCount);
    this.startNextRequest();
    return () => {
      this.waitingRequests = this.waitingRequests.filter((other) => other !== request);
      // Android ignores a destroy that precedes the connection, so the attempt runs to its end.
      if (this.activeRequest === request) this.isActiveRequestCancelled = true;
    };
  }

  private startNextRequest(): void {
    if (this.activeRequest) return;
    const request = this.waitingRequests.shift();
    if (!request) return;
    this.activeRequest = request;
    this.isActiveRequestCancelled = false;
    const options = { host: request.host, port: request.port, connectTimeout: CONNECT_TIMEOUT_MS };
    // Unless it is bound to wifi, Android routes around a wifi without internet. The binding fails
    // when the phone is not a wifi client, as when the scales have joined its hotspot.
    this.openSocket({ ...options, interface: 'wifi' }, (result) => {
      if (result !== 'error' || this.isActiveRequestCancelled) this.finishRequest(request, result);
      else this.openSocket(options, (retryResult) => this.finishRequest(request, retryResult));
    });
  }

  private finishRequest(request: ConnectRequest, result: Socket | 'error' | 'timeout'): void {
    const socket = typeof result === 'string' ? null : result;
    if (this.isActiveRequestCancelled) socket?.destroy();
    else request.onResult(socket);
    this.activeRequest = undefined;
    this.startNextRequest();
  }

  private openSocket(
    options: SocketOptions,
    onResult: (result: Socket | 'error' | 'timeout') => void,
  ): void {
    const socket = this.createSocket(options);
    let isSettled = false;
    const settleAttempt = (result: Socket | 'error' | 'timeout'): void => {
      if (isSettled) return;
      isSettled = true;
      clearTimeout(timer);
      if (result !== socket) socket.destroy();
      onResult(result);
    };
    const timer = setTimeout(() => settleAttempt('timeout'), CONNECT_TIMEOUT_MS);
    socket.on('connect', () => settleAttempt(socket));
    socket.on('error', () => settleAttempt('error'));
    socket.on('close', () => settleAttempt('error'));
  }
}
