import { parseOrRefuse, Refusal } from '@eme/protocol/core/errors';
import {
  clientFrameSchema,
  helloCommand,
  MAX_FRAME_BYTES,
  PING_INTERVAL_MS,
  pingCommand,
  PROTOCOL_VERSION,
  REQUEST_TIMEOUT_MS,
  SOCKET_PATH,
  versionedSchema,
} from '@eme/protocol/core/socket';
import websocket from '@fastify/websocket';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { RawData, WebSocket } from 'ws';
import type { Context, Registries } from '../context';
import { problemFor } from '../http/problems';
import { Runs } from '../runs';
import { authenticate, requireDevice, type DeviceCaller } from '../sessions';
import type { Commands } from './commands';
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

/** Reads a socket's first frame, and says who is calling or refuses. */
export type Greeter = (data: unknown, address: string) => Promise<{ caller: DeviceCaller; reply: object }>;

/** Serves a socket at `path`, on which whoever the greeter lets in may make these requests. */
export function serveCommands(
  app: FastifyInstance,
  context: Context,
  path: string,
  greeter: Greeter,
  commands: Commands,
) {
  /** When each socket is dropped unless it speaks. It is elapsed time, so the clock may be set freely. */
  const deadlines = new Map<WebSocket, number>();

  function serve(socket: WebSocket, { ip }: FastifyRequest) {
    let caller: DeviceCaller | undefined;
    let greeted = false;

    async function greet(type: string, data: unknown) {
      if (greeted || type !== helloCommand.type) throw new Refusal('unauthorized');
      greeted = true;
      const greeting = await greeter(data, ip);
      caller = greeting.caller;
      if (socket.readyState === socket.OPEN) await context.fanOut.attach(caller, socket);
      return greeting.reply;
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

  context.jobs.every(
    REQUEST_TIMEOUT_MS,
    `drop silent sockets of ${path}`,
    () => {
      for (const [socket, deadline] of deadlines) if (deadline < performance.now()) socket.terminate();
      return Promise.resolve();
    },
    { isLocal: true },
  );
  app.get(path, { websocket: true }, serve);
}

export async function serveSocket(app: FastifyInstance, context: Context, { commands }: Registries) {
  const runs = await Runs.start(context);
  const greeter: Greeter = async (data) => {
    if (parseOrRefuse(versionedSchema, data).protocol < PROTOCOL_VERSION) throw new Refusal('app_outdated');
    const { accessToken, lastRun } = parseOrRefuse(helloCommand.input, data);
    const caller = requireDevice(await authenticate(context, accessToken));
    const continuity = await runs.greet(lastRun);
    return { caller, reply: { protocol: PROTOCOL_VERSION, now: context.now(), ...context.epoch, ...continuity } };
  };
  commands.on(pingCommand, () => ({ now: context.now() }));
  await app.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES },
    // ws has already closed the socket with the code that says why.
    errorHandler: () => undefined,
    preClose: () => app.websocketServer.clients.forEach((socket) => socket.terminate()),
  });
  serveCommands(app, context, SOCKET_PATH, greeter, commands);
}
