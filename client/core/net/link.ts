import { pack } from '@eme/protocol/core/bytes';
import type { Command } from '@eme/protocol/core/contract';
import { Refusal } from '@eme/protocol/core/errors';
import {
  readFrame,
  REQUEST_TIMEOUT_MS,
  serverFrameSchema,
  type RawFrame,
  type ServerFrame,
} from '@eme/protocol/core/socket';
import type { z } from 'zod';
import type { Platform, Socket } from '../platform';
import { parseReply, refusalFrom } from './http';

interface Pending {
  resolve: (reply: unknown) => void;
  reject: (refusal: Refusal) => void;
  timer: ReturnType<typeof setTimeout>;
}

function parseFrame(raw: RawFrame): ServerFrame | undefined {
  try {
    return serverFrameSchema.parse(readFrame(raw));
  } catch {
    // If it was a log entry, the gap that it leaves starts a catch-up.
    return undefined;
  }
}

/** One socket, from opening to closing: requests with replies, and the frames that come unasked. */
export class Link {
  readonly closed: Promise<void>;
  private readonly socket: Socket;
  private readonly pending = new Map<number, Pending>();
  private unsent: RawFrame[] | undefined = [];
  private markClosed?: () => void;
  private lastRef = 0;

  constructor(
    platform: Pick<Platform, 'openSocket'>,
    url: string,
    private readonly onFrame: (frame: ServerFrame) => void,
  ) {
    this.closed = new Promise((resolve) => (this.markClosed = resolve));
    this.socket = platform.openSocket(url, {
      onOpen: () => {
        this.unsent?.forEach((raw) => this.socket.send(raw));
        this.unsent = undefined;
      },
      onMessage: (raw) => this.receive(raw),
      onClose: () => this.close(),
    });
  }

  get isOpen() {
    return this.markClosed !== undefined;
  }

  async request<Input extends z.ZodType, Reply extends z.ZodType>(
    command: Command<Input, Reply>,
    data: z.input<Input>,
  ) {
    if (!this.isOpen) throw new Refusal('unreachable');
    const ref = ++this.lastRef;
    const raw = (command.isPacked ? pack : JSON.stringify)({ type: command.type, ref, data });
    const reply = await new Promise((resolve, reject) => {
      // Silence for this long means that the socket is dead, whatever it claims.
      this.pending.set(ref, { resolve, reject, timer: setTimeout(() => this.close('timeout'), REQUEST_TIMEOUT_MS) });
      if (this.unsent) this.unsent.push(raw);
      else this.socket.send(raw);
    });
    return parseReply(command.reply, reply);
  }

  close(reason: 'unreachable' | 'timeout' = 'unreachable') {
    if (!this.markClosed) return;
    this.markClosed();
    this.markClosed = undefined;
    this.socket.close();
    for (const ref of [...this.pending.keys()]) this.take(ref)?.reject(new Refusal(reason));
  }

  private take(ref: number) {
    const pending = this.pending.get(ref);
    this.pending.delete(ref);
    clearTimeout(pending?.timer);
    return pending;
  }

  private receive(raw: RawFrame) {
    const frame = this.isOpen ? parseFrame(raw) : undefined;
    if (!frame) return;
    if (frame.ref === undefined) this.onFrame(frame);
    else if (frame.problem) this.take(frame.ref)?.reject(refusalFrom(frame.problem));
    else this.take(frame.ref)?.resolve(frame.data);
  }
}
