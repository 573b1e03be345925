import type { Writable } from 'node:stream';
import type { RawFrame } from '@eme/protocol/core/socket';
import type { WebSocket } from 'ws';

// A write to the system costs far more than a frame does, so a socket's frames are held to share one.

/** A reader this far behind is dropped, so that it cannot grow our memory. It catches up from the log. */
const MAX_UNSENT_BYTES = 8 * 1024 * 1024;
export const UNHURRIED_MS = 600;

/** The connection under each socket. */
export const streams = new WeakMap<WebSocket, Writable>();

/** A corked connection is in one of these: to be written when the present work is done, or with its next frame. */
const due = new Set<Writable>();
const unhurried = new Set<Writable>();
let timer: NodeJS.Timeout | undefined;

function uncorkAll(corked: Set<Writable>) {
  for (const stream of corked) {
    corked.delete(stream);
    stream.uncork();
  }
}

function hold(stream: Writable, isUnhurried: boolean) {
  if (due.has(stream)) return;
  if (!unhurried.delete(stream)) stream.cork();
  if (!isUnhurried) return void (due.add(stream).size === 1 && process.nextTick(uncorkAll, due));
  unhurried.add(stream);
  timer ??= setTimeout(() => {
    timer = undefined;
    uncorkAll(unhurried);
  }, UNHURRIED_MS).unref();
}

export function dropIfStalled(socket: WebSocket) {
  const isStalled = socket.bufferedAmount > MAX_UNSENT_BYTES;
  if (isStalled) socket.terminate();
  return isStalled;
}

/** An unhurried frame waits for the next that is not, for up to `UNHURRIED_MS`. Frames always keep their order. */
export function sendFrame(socket: WebSocket, frame: RawFrame, isUnhurried = false) {
  if (dropIfStalled(socket)) return;
  hold(streams.get(socket) as Writable, isUnhurried);
  socket.send(frame);
}
