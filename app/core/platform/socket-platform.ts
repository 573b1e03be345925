import type { Platform } from '@eme/client/core/platform';

/** The part that needs no storage, which a guest's call shares. */
export const socketPlatform: Pick<Platform, 'openSocket' | 'reportError' | 'retryDelayMs'> = {
  openSocket(url, listener) {
    const socket = new WebSocket(url);
    socket.onopen = () => listener.onOpen();
    socket.onmessage = ({ data }) => listener.onMessage(String(data));
    socket.onclose = () => listener.onClose();
    return socket;
  },
  reportError: (error) => console.error(error),
  retryDelayMs: 500,
};
