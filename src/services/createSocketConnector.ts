import type { SocketConnector } from './types';

/** `pageOrigin` completes the relative URLs of the web client. */
export function createSocketConnector(pageOrigin = ''): SocketConnector {
  return {
    openSocket(url, protocols, { onOpen, onMessage, onClose }) {
      const socket = new WebSocket(`${pageOrigin}${url}`.replace(/^http/, 'ws'), protocols);
      socket.onopen = onOpen;
      socket.onmessage = event => onMessage(String(event.data));
      socket.onclose = onClose;
      return () => {
        socket.onopen = socket.onmessage = socket.onclose = null;
        socket.close();
      };
    },
  };
}
