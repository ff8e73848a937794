import type { SocketConnector, SocketListeners } from '../../src/services/types';

export interface FakeSocket extends SocketListeners {
  url: string;
  protocols: string[];
  /** Whether the app closed it. */
  isClosed: boolean;
}

export interface FakeSocketConnector extends SocketConnector {
  /** Oldest first. A socket is silent until a test calls its listeners. */
  sockets: FakeSocket[];
}

export function createFakeSocketConnector(): FakeSocketConnector {
  const sockets: FakeSocket[] = [];
  return {
    sockets,
    openSocket(url, protocols, listeners) {
      const socket = { url, protocols, isClosed: false, ...listeners };
      sockets.push(socket);
      return () => {
        socket.isClosed = true;
      };
    },
  };
}
