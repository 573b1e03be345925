import type { Command } from '@eme/protocol/core/contract';
import { Refusal, type Problem } from '@eme/protocol/core/errors';
import {
  helloCommand,
  PING_INTERVAL_MS,
  pingCommand,
  PROTOCOL_VERSION,
  SOCKET_PATH,
  socketCheckEvent,
  type Run,
  type ServerFrame,
} from '@eme/protocol/core/socket';
import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { ServerClock } from '../clock';
import { Signal } from '../concurrency';
import type { Lifetime } from '../lifetime';
import type { Platform } from '../platform';
import { problemFrom } from '../result';
import type { Api } from './api';
import { Link } from './link';

/** `connecting` until an attempt has failed, so that a short drop shows nobody "Offline". */
export type ConnectionStatus = 'connecting' | 'online' | 'offline';

export type Hello = z.infer<typeof helloCommand.reply>;

interface Greeter {
  lastRun: () => Run | undefined;
  /** It runs on each new socket. If it fails, the socket is dropped and tried again later. */
  onOpen: (hello: Hello) => Promise<void>;
}

/** Keeps a signed-in socket open for as long as the session lives. */
export class Connection {
  readonly status = createStore<ConnectionStatus>(() => 'connecting');
  /** Why the last attempt failed. It stays until one succeeds, since the cause need not be the network. */
  readonly problem = createStore<Problem | null>(() => null);
  readonly frames = new Signal<[ServerFrame]>();
  readonly dropped = new Signal();
  /** While this is set the device sends no pings of its own, and the server's checks keep the socket open. */
  isResting = false;
  private link?: Link;
  private endWait?: () => void;

  constructor(
    private readonly platform: Platform,
    private readonly api: Api,
    private readonly clock: ServerClock,
    private readonly lifetime: Lifetime,
  ) {}

  start(greeter: Greeter) {
    this.lifetime.onEnd(this.platform.watchNetwork((online) => this.onNetworkChange(online)));
    this.lifetime.onEnd(() => this.drop());
    this.frames.listen(({ type }) => type === socketCheckEvent.type && this.ping());
    this.lifetime.background(this.stayConnected(greeter));
  }

  request<Input extends z.ZodType, Reply extends z.ZodType>(command: Command<Input, Reply>, data: z.input<Input>) {
    if (!this.link || this.status.getState() !== 'online') return Promise.reject(new Refusal('unreachable'));
    return this.link.request(command, data);
  }

  async checkTime() {
    await this.clock.correct((await this.request(pingCommand, {})).now);
  }

  /** Ends the wait before the next attempt to connect, if there is one. */
  tryNow() {
    this.endWait?.();
  }

  drop() {
    this.link?.close();
  }

  private async stayConnected({ lastRun, onOpen }: Greeter) {
    for (let failures = 0; !this.lifetime.ended;) {
      try {
        const hello = await this.api.authorized((accessToken) =>
          this.open().request(helloCommand, { protocol: PROTOCOL_VERSION, accessToken, lastRun: lastRun() }),
        );
        if (hello.protocol < PROTOCOL_VERSION) throw new Refusal('server_outdated');
        await this.clock.correct(hello.now);
        this.status.setState('online', true);
        this.keepAlive(this.link as Link);
        await onOpen(hello);
        failures = 0;
        this.problem.setState(null, true);
        await this.link?.closed;
      } catch (error) {
        this.lifetime.report(error);
        this.problem.setState(problemFrom(error), true);
        failures += 1;
      }
      this.drop();
      this.status.setState(failures > 0 ? 'offline' : 'connecting', true);
      this.dropped.emit();
      await new Promise<void>((resolve) => {
        const cancel = this.lifetime.after(this.lifetime.backoff(failures), resolve);
        this.endWait = () => {
          cancel();
          resolve();
        };
      });
    }
  }

  private open(): Link {
    this.drop();
    if (this.lifetime.ended) throw new Refusal('unreachable');
    const url = this.api.serverUrl.replace(/^http/, 'ws') + SOCKET_PATH;
    return (this.link = new Link(this.platform, url, (frame) => this.frames.emit(frame)));
  }

  private keepAlive(link: Link) {
    this.lifetime.after(PING_INTERVAL_MS, () => {
      if (!link.isOpen) return;
      if (!this.isResting) this.ping();
      this.keepAlive(link);
    });
  }

  private ping() {
    this.lifetime.background(this.checkTime());
  }

  /** The system's word is only a hint: a server on this machine is reachable with no network at all. */
  private onNetworkChange(online: boolean) {
    if (!online) return this.drop();
    this.tryNow();
    this.ping();
  }
}
