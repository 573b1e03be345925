import type { ServerEvent } from '@eme/protocol/core/contract';
import { CLOSE_SIGNED_OUT } from '@eme/protocol/core/socket';
import type { WebSocket } from 'ws';
import type { z } from 'zod';
import type { DeviceCaller } from '../sessions';

/** A reader this far behind is dropped, so that it cannot grow our memory. It catches up from the log. */
const MAX_UNSENT_BYTES = 8 * 1024 * 1024;

export function sendFrame(socket: WebSocket, frame: string) {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else socket.send(frame);
}

/** Reaches connected devices. It promises nothing: whatever must arrive is in a log or in state. */
export class FanOut {
  private readonly sockets = new Map<string, WebSocket>();
  private readonly devicesOfUser = new Map<string, string[]>();

  /** A device has one socket; a new one takes the place of one that may be dead. */
  attach({ userId, deviceId }: DeviceCaller, socket: WebSocket) {
    const previous = this.sockets.get(deviceId);
    this.sockets.set(deviceId, socket);
    if (previous) previous.terminate();
    else this.devicesOfUser.set(userId, [...(this.devicesOfUser.get(userId) ?? []), deviceId]);
  }

  detach({ userId, deviceId }: DeviceCaller, socket: WebSocket) {
    if (this.sockets.get(deviceId) !== socket) return;
    this.sockets.delete(deviceId);
    const others = this.devicesOfUser.get(userId)?.filter((id) => id !== deviceId) ?? [];
    if (others.length > 0) this.devicesOfUser.set(userId, others);
    else this.devicesOfUser.delete(userId);
  }

  isConnected(deviceId: string) {
    return this.sockets.has(deviceId);
  }

  toDevice(deviceId: string, frame: string) {
    const socket = this.sockets.get(deviceId);
    if (socket) sendFrame(socket, frame);
  }

  toUser(userId: string, frame: string) {
    for (const deviceId of this.devicesOfUser.get(userId) ?? []) this.toDevice(deviceId, frame);
  }

  /** Sends a passing event, which is stored nowhere, to each of these people's devices. */
  tell<Data extends z.ZodType>(userIds: Iterable<string>, event: ServerEvent<Data>, data: z.input<Data>) {
    const frame = JSON.stringify({ type: event.type, data });
    for (const userId of userIds) this.toUser(userId, frame);
  }

  signOut(deviceId: string) {
    this.sockets.get(deviceId)?.close(CLOSE_SIGNED_OUT);
  }
}
