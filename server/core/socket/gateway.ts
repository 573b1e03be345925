import { parseOrRefuse, Refusal } from '@eme/protocol/core/errors';
import {
  clientFrameSchema,
  helloCommand,
  MAX_FRAME_BYTES,
  PING_INTERVAL_MS,
  pingCommand,
  REQUEST_TIMEOUT_MS,
  SOCKET_PATH,
} from '@eme/protocol/core/socket';
import websocket from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import type { RawData, WebSocket } from 'ws';
import type { Context, Registries } from '../context';
import { problemFor } from '../http/problems';
import { authenticate, requireDevice, type DeviceCaller } from '../sessions';
import { dropIfStalled, sendFrame } from './fan-out';

/** Long enough for a browser that runs a hidden tab's timers once a minute. */
const SILENCE_LIMIT_MS = 5 * PING_INTERVAL_MS;
const CLOSE_POLICY = 1008;

function parseFrame(raw: RawData) {
  try {
    return parseOrRefuse(clientFrameSchema, JSON.parse((raw as Buffer).toString()));
  } catch {
    throw new Refusal('invalid', { detail: 'A frame is a JSON object with type, ref and data' });
  }
}

export async function serveSocket(app: FastifyInstance, context: Context, { commands }: Registries) {
  /** When each socket is dropped unless it speaks. It is elapsed time, so the clock may be set freely. */
  const deadlines = new Map<WebSocket, number>();

  function serve(socket: WebSocket) {
    let caller: DeviceCaller | undefined;
    let greeted = false;

    async function greet(type: string, data: unknown) {
      if (greeted || type !== helloCommand.type) throw new Refusal('unauthorized');
      greeted = true;
      const { accessToken } = parseOrRefuse(helloCommand.input, data);
      caller = requireDevice(await authenticate(context, accessToken));
      if (socket.readyState === socket.OPEN) await context.fanOut.attach(caller, socket);
      return { now: context.now(), ...context.epoch };
    }

    async function answer(raw: RawData) {
      // A socket that was signed out can still deliver frames until it has closed.
      if (socket.readyState !== socket.OPEN) return;
      let ref: number | undefined;
      try {
        const frame = parseFrame(raw);
        ref = frame.ref;
        const data = await (caller ? commands.run(frame.type, frame.data, caller) : greet(frame.type, frame.data));
        sendFrame(socket, JSON.stringify({ type: 'reply', ref, data }));
      } catch (error) {
        sendFrame(socket, JSON.stringify({ type: 'reply', ref, problem: problemFor(error, context.log) }));
        if (!caller) socket.close(CLOSE_POLICY);
      }
      if (caller && deadlines.has(socket)) deadlines.set(socket, performance.now() + SILENCE_LIMIT_MS);
    }

    deadlines.set(socket, performance.now() + REQUEST_TIMEOUT_MS);
    socket.on('message', (raw) => void answer(raw));
    // ws answers each with a pong, whether or not the other end is reading.
    socket.on('ping', () => dropIfStalled(socket));
    socket.on('close', () => {
      deadlines.delete(socket);
      if (caller) context.fanOut.detach(caller, socket);
    });
  }

  commands.on(pingCommand, () => ({ now: context.now() }));
  context.jobs.every(
    REQUEST_TIMEOUT_MS,
    'drop silent sockets',
    () => {
      for (const [socket, deadline] of deadlines) if (deadline < performance.now()) socket.terminate();
      return Promise.resolve();
    },
    { isLocal: true },
  );

  await app.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES },
    // ws has already closed the socket with the code that says why.
    errorHandler: () => undefined,
    preClose: () => app.websocketServer.clients.forEach((socket) => socket.terminate()),
  });
  app.get(SOCKET_PATH, { websocket: true }, serve);
}
