import type { Writable } from 'node:stream';
import type { RawFrame } from '@eme/protocol/core/socket';
import { SECOND } from '@eme/protocol/core/time';
import type { WebSocket } from 'ws';

// A write to the system costs far more than a frame does, so a socket's frames are held to share one.

/** A reader this far behind is dropped, so that it cannot grow our memory. It catches up from the log. */
const MAX_UNSENT_BYTES = 8 * 1024 * 1024;
const UNHURRIED_MS = SECOND;

/** The connection under each socket. */
export const streams = new WeakMap<WebSocket, Writable>();

/** Corked connections that are written when the present work is done. */
const due = new Set<Writable>();
/** Corked connections that wait for their next frame, with the elapsed time at which each stops waiting. */
const unhurried = new Map<Writable, number>();
let timer: NodeJS.Timeout | undefined;

function writeDue() {
  for (const stream of due) {
    due.delete(stream);
    stream.uncork();
  }
}

function writeOverdue() {
  timer = undefined;
  const now = performance.now();
  // The map is in the order in which they began to wait.
  for (const [stream, until] of unhurried) {
    if (until > now) return void (timer = setTimeout(writeOverdue, until - now).unref());
    unhurried.delete(stream);
    stream.uncork();
  }
}

function hold(stream: Writable, isUnhurried: boolean) {
  if (due.has(stream) || (isUnhurried && unhurried.has(stream))) return;
  if (!unhurried.delete(stream)) stream.cork();
  if (isUnhurried) {
    unhurried.set(stream, performance.now() + UNHURRIED_MS);
    timer ??= setTimeout(writeOverdue, UNHURRIED_MS).unref();
  } else if (due.add(stream).size === 1) process.nextTick(writeDue);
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
