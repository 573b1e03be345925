import type { ServerEvent } from '@eme/protocol/core/contract';
import { CLOSE_SIGNED_OUT, type RawFrame } from '@eme/protocol/core/socket';
import type { WebSocket } from 'ws';
import type { z } from 'zod';
import type { Relay } from '../cluster/relay';
import type { DeviceCaller } from '../sessions';
import { sendFrame } from './frames';

/** What servers tell each other about a device, beside its frames. */
const SIGNED_OUT = 'signed out';
const MOVED = 'moved';

/**
 * Reaches connected devices, on this server and through the relay on the others. It promises
 * nothing: whatever must arrive is in a log or in state.
 */
export class FanOut {
  private readonly sockets = new Map<string, WebSocket>();
  private readonly devicesOfUser = new Map<string, string[]>();
  private relay?: Relay;

  /** A topic is a device's id or a user's. */
  async join(relay: Relay) {
    this.relay = relay;
    await relay.start({ onMessage: (topic, frame) => this.deliver(topic, frame), onGap: () => this.dropAll() });
  }

  get connections() {
    return this.sockets.size;
  }

  /** A device has one socket; a new one takes the place of one that may be dead. */
  async attach({ userId, deviceId }: DeviceCaller, socket: WebSocket) {
    const previous = this.sockets.get(deviceId);
    this.sockets.set(deviceId, socket);
    if (previous) previous.terminate();
    else this.devicesOfUser.set(userId, [...(this.devicesOfUser.get(userId) ?? []), deviceId]);
    this.relay?.publish(deviceId, MOVED);
    await this.relay?.subscribe(deviceId, userId);
  }

  detach({ userId, deviceId }: DeviceCaller, socket: WebSocket) {
    if (this.sockets.get(deviceId) !== socket) return;
    this.sockets.delete(deviceId);
    this.relay?.unsubscribe(deviceId);
    const others = this.devicesOfUser.get(userId)?.filter((id) => id !== deviceId) ?? [];
    if (others.length > 0) return void this.devicesOfUser.set(userId, others);
    this.devicesOfUser.delete(userId);
    this.relay?.unsubscribe(userId);
  }

  /** Those of these devices that have a socket on any server. */
  async connectedAmong(deviceIds: string[]): Promise<Set<string>> {
    const elsewhere = await this.relay?.subscribedAmong(deviceIds);
    return new Set(deviceIds.filter((deviceId, index) => this.sockets.has(deviceId) || elsewhere?.[index]));
  }

  toDevice(deviceId: string, frame: RawFrame) {
    this.deliverEverywhere(deviceId, frame);
  }

  toUser(userId: string, frame: RawFrame) {
    this.deliverEverywhere(userId, frame);
  }

  /** Sends a passing event, which is stored nowhere, to these devices, or to each device of these people. */
  tell<Data extends z.ZodType>(
    topics: Iterable<string>,
    event: ServerEvent<Data>,
    data: z.input<Data>,
    isUnhurried = false,
  ) {
    const frame = JSON.stringify({ type: event.type, data });
    for (const topic of topics) this.deliverEverywhere(topic, frame, isUnhurried);
  }

  signOut(deviceId: string) {
    this.deliverEverywhere(deviceId, SIGNED_OUT);
  }

  /** For when something may have been stored and not passed on. Every device connects again, and catches up. */
  noteLoss() {
    this.relay?.noteLoss();
    this.dropAll();
  }

  private dropAll() {
    for (const socket of this.sockets.values()) socket.terminate();
  }

  private deliverEverywhere(topic: string, frame: RawFrame, isUnhurried = false) {
    this.deliver(topic, frame, isUnhurried);
    this.relay?.publish(topic, frame);
  }

  private deliver(topic: string, frame: RawFrame, isUnhurried = false) {
    for (const deviceId of this.devicesOfUser.get(topic) ?? [topic]) {
      const socket = this.sockets.get(deviceId);
      if (frame === SIGNED_OUT) socket?.close(CLOSE_SIGNED_OUT);
      else if (frame === MOVED) socket?.terminate();
      else if (socket) sendFrame(socket, frame, isUnhurried);
    }
  }
}
