import type { Platform } from '@eme/client/core/platform';
import type { Bytes } from '@eme/protocol/core/bytes';

/** The part that needs no storage, which a guest's call shares. */
export const socketPlatform: Pick<Platform, 'openSocket' | 'reportError' | 'retryDelayMs'> = {
  openSocket(url, listener) {
    const socket = new WebSocket(url);
    socket.binaryType = 'arraybuffer';
    socket.onopen = () => listener.onOpen();
    socket.onmessage = ({ data }) =>
      listener.onMessage(typeof data === 'string' ? data : new Uint8Array(data as ArrayBuffer));
    socket.onclose = () => listener.onClose();
    return { send: (frame) => socket.send(frame as string | Bytes), close: () => socket.close() };
  },
  reportError: (error) => console.error(error),
  retryDelayMs: 500,
};
