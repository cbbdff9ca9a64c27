/** The part of a socket that react-native-tcp-socket and Node's `net` have in common. */
export interface Socket {
  setEncoding(encoding: 'latin1'): unknown;
  write(data: string): unknown;
  destroy(): unknown;
  on(event: 'data', listener: (chunk: { toString(): string }) => void): unknown;
  on(event: 'connect' | 'end' | 'error' | 'close', listener: () => void): unknown;
}

export interface SocketOptions {
  host: string;
  port: number;
  connectTimeout: number;
  /** Read on Android only. */
  interface?: 'wifi';
}

export type CreateSocket = (options: SocketOptions) => Socket;
