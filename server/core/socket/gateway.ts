import { parseOrRefuse, Refusal } from '@eme/protocol/core/errors';
import {
  CHECK_SILENT_AFTER_MS,
  clientFrameSchema,
  helloCommand,
  MAX_FRAME_BYTES,
  pingCommand,
  PROTOCOL_VERSION,
  readFrame,
  REQUEST_TIMEOUT_MS,
  SOCKET_PATH,
  versionedSchema,
  socketCheckEvent,
  type RawFrame,
} from '@eme/protocol/core/socket';
import websocket from '@fastify/websocket';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { WebSocket } from 'ws';
import type { Context, Registries } from '../context';
import { problemFor } from '../http/problems';
import { Runs } from '../runs';
import { authenticate, requireDevice, type DeviceCaller } from '../sessions';
import type { Commands } from './commands';
import { dropIfStalled, sendFrame, streams } from './frames';

const CHECK_FRAME = JSON.stringify({ type: socketCheckEvent.type, data: {} });
/** A phone's radio may take a while to wake. */
const CHECK_ANSWER_MS = 2 * REQUEST_TIMEOUT_MS;
const CLOSE_POLICY = 1008;

function parseFrame(raw: RawFrame) {
  try {
    return parseOrRefuse(clientFrameSchema, readFrame(raw));
  } catch {
    throw new Refusal('invalid', { detail: 'A frame is a JSON or MessagePack object with type, ref and data' });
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
  /** What happens to each socket, and when, unless it speaks. It is elapsed time, so the clock may be set freely. */
  const deadlines = new Map<WebSocket, { at: number; then: 'check' | 'drop' }>();
  const allow = (socket: WebSocket, ms: number, then: 'check' | 'drop') =>
    deadlines.set(socket, { at: performance.now() + ms, then });

  function serve(socket: WebSocket, { ip, raw }: FastifyRequest) {
    streams.set(socket, raw.socket);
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

    async function answer(raw: RawFrame) {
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
      if (caller && deadlines.has(socket)) allow(socket, CHECK_SILENT_AFTER_MS, 'check');
    }

    allow(socket, REQUEST_TIMEOUT_MS, 'drop');
    socket.on('message', (raw: Buffer, isBinary) => void answer(isBinary ? raw : raw.toString()));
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
      for (const [socket, { at, then }] of deadlines) {
        if (at > performance.now()) continue;
        if (then === 'drop') socket.terminate();
        else {
          sendFrame(socket, CHECK_FRAME);
          allow(socket, CHECK_ANSWER_MS, 'drop');
        }
      }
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
