import { Client, type ClientPlatform } from '@eme/client/client';
import { sourceOfBytes } from '@eme/client/core/files';
import type { Result } from '@eme/client/core/result';
import type { Audience, BlurbDraft } from '@eme/client/features/blurbs/index';
import type { ChatMessage } from '@eme/client/features/chat/model';
import { pairIdOf } from '@eme/protocol/core/ids';
import type { Person } from '@eme/protocol/features/people/profile';
import { createHeadlessPlatform, emptyDisk } from '../../headless/platform';
import { until } from './until';
import { readWire, textOfWire, wireIn, writeWire } from './wire';
import type { World } from './world';

export const PASSWORD = 'correct horse battery';

export function unwrap<Value>(result: Result<Value>): Value {
  if (!result.ok) throw new Error(`Refused: ${JSON.stringify(result.problem)}`);
  return result.value;
}

type Frame = { type: string; ref?: number; data?: any; problem?: any; logId?: string; seq?: number };

/** A real client, with a network, a disk and a clock that a test can break. */
export class Device {
  client!: Client;
  readonly disk = emptyDisk();
  /** How wrong this device's own clock is. */
  clockErrorMs = 0;
  /** Every frame and HTTP body, in both directions. */
  readonly traffic: string[] = [];
  readonly faults: {
    /** The frames to pass on in place of this one: none drops it, two repeat it. */
    outgoing?: (frame: Frame) => Frame[];
    incoming?: (frame: Frame) => Frame[];
    /** Stands between the client and the server's HTTP replies. */
    http?: (path: string, init: RequestInit, pass: () => Promise<Response>) => Promise<Response>;
    /** Runs before each write to the disk. */
    write?: () => void;
  } = {};
  onStart?: () => void;
  /** Takes the place of WebCrypto from the next start on. */
  subtle?: SubtleCrypto;
  private lastPerson?: Person;
  private online = true;
  private life = { alive: false };
  private readonly sockets = new Set<{ close(): void }>();
  private readonly watchers = new Set<(online: boolean) => void>();

  constructor(
    private readonly world: World,
    readonly handle: string,
  ) {}

  get session() {
    if (!this.client.session)
      throw new Error(`${this.handle} is not signed in: ${JSON.stringify(this.client.state.getState())}`);
    return this.client.session;
  }
  get core() {
    return this.session.core;
  }
  get id() {
    return this.person.id;
  }
  /** Known also after the device has stopped, or has moved into a browser. */
  get person() {
    const { session } = this.client;
    return (this.lastPerson = session ? session.people.profiles.get(session.core.userId) : this.lastPerson);
  }
  get accessToken(): string {
    return JSON.parse(this.disk.secrets.get('sign-in')).tokens.accessToken;
  }
  get credentials() {
    return { email: `${this.handle}@example.org`, password: PASSWORD };
  }

  async start() {
    this.life = { alive: true };
    this.client = new Client(this.platform(this.life));
    await this.client.start();
    this.onStart?.();
  }

  /** As if the process were killed: nothing more is written or sent. */
  async kill() {
    void this.person;
    this.life.alive = false;
    await this.client.stop();
  }

  async restart() {
    await this.kill();
    await this.start();
  }

  async signIn() {
    unwrap(await this.client.signIn(this.world.serverAlias ?? this.world.url, this.credentials));
    await this.synced();
  }

  setOnline(online: boolean) {
    this.online = online;
    if (!online) for (const socket of this.sockets) socket.close();
    for (const watcher of this.watchers) watcher(online);
  }

  /** Drops the connection, and waits for the full sync of the next. */
  async reconnect() {
    this.setOnline(false);
    await until(() => this.core.sync.phase.getState() === 'idle');
    this.setOnline(true);
    await this.synced();
  }

  synced() {
    return until(() => this.core.sync.phase.getState() === 'synced');
  }

  /** Waits until it is one of the account's own devices, and has synced as such. */
  async admitted() {
    await until(() => this.session.trust.admission() === 'approved');
    await this.reconnect();
  }

  /** Waits until it has read all of the archive. */
  restored() {
    return until(() => ['behind', 'current'].includes(this.client.session?.archive.status.getState().phase));
  }

  async backUp() {
    unwrap(await this.session.archive.bringUpToDate());
  }

  /** Gives the words of a new recovery phrase. */
  async makePhrase() {
    const { recovery } = this.session.trust;
    const { words } = recovery.newPhrase();
    unwrap(await recovery.confirm(words));
    return words;
  }

  /** Answers for someone's new safety number, once this device has seen it. */
  async acceptChange(of: { id: string }) {
    const { verification } = this.session.trust;
    unwrap(await verification.refresh(of.id));
    unwrap(await verification.accept(of.id, verification.identityOf(of.id)));
  }

  chatIdWith(other: { id: string }) {
    return pairIdOf(this.id, other.id);
  }

  chat(chatId: string) {
    return this.session.chat.chats.table.get(chatId);
  }

  async startChat(others: Device[], title?: string) {
    return unwrap(
      await this.session.chat.start(
        others.map(({ person }) => person),
        title,
      ),
    );
  }

  /** Puts a text in the outbox. */
  async queue(chatId: string, text: string) {
    return unwrap(await this.session.chat.outbound.send(chatId, { kind: 'text', text }));
  }

  /** Waits until the server has it too. */
  async say(chatId: string, text: string) {
    const id = await this.queue(chatId, text);
    await until(() => !this.core.outbox.items.get(id));
    return id;
  }

  /** Waits until the outbox is empty. */
  drained() {
    return until(() => this.core.outbox.items.all().length === 0);
  }

  async message(chatId: string, text: string) {
    await until(async () => (await this.texts(chatId)).includes(text));
    return (await this.messages(chatId)).find(({ content }) => content.text === text);
  }

  /** Puts a file in the outbox. */
  async attach(chatId: string, bytes: Uint8Array, look = {}, caption = {}) {
    const attachment = { kind: 'photo', mime: 'image/jpeg', ...look, source: sourceOfBytes(new Uint8Array(bytes)) };
    return this.session.media.send(chatId, attachment as never, caption);
  }

  /** The decrypted bytes of a message's file. */
  async fileOf({ content }: { content: any }) {
    const pieces = [];
    await this.session.media.files.read(content.file, async (bytes) => void pieces.push(bytes));
    return Buffer.concat(pieces);
  }

  /** Waits for the chat's message at this index. */
  async nthMessage(chatId: string, index: number) {
    await until(async () => (await this.messages(chatId)).length > index);
    return (await this.messages(chatId))[index] as ChatMessage & { content: any };
  }

  /** Marks the other's safety number as compared. */
  async verify(other: { id: string }) {
    const { verification } = this.session.trust;
    unwrap(await verification.refresh(other.id));
    unwrap(await verification.markVerified(other.id, verification.identityOf(other.id)));
  }

  get blurbs() {
    return this.session.blurbs;
  }

  /** Picks an audience as the sheet does, posts a blurb to it, and gives the blurb once the server has it. */
  async post(text: string, audience: Audience = { kind: 'all', ids: [] }, more: Partial<BlurbDraft> = {}) {
    unwrap(await this.blurbs.audiences.confirm(audience));
    unwrap(await this.blurbs.own.post({ text, color: 'paper', audience, ...more }));
    await this.drained();
    return this.blurbs.own.replacedBy(audience)?.live;
  }

  /** Clears the newest blurb, without waiting for the server. */
  async clearBlurb() {
    unwrap(await this.blurbs.own.clear(this.blurbs.own.circles()[0].blurbId));
  }

  blurbText(of: { id: string }) {
    return this.blurbs.feed.blurbOf(of.id)?.content.text;
  }

  timeline(chatId: string) {
    const { timelines } = this.session.chat.chats;
    return this.core.store.transact(async (tx) => {
      const { first, next } = await timelines.boundsOf(tx, chatId);
      return (await timelines.range(tx, chatId, first, next)).map(({ item }) => item);
    });
  }

  async messages(chatId: string) {
    return (await this.timeline(chatId)).filter((item): item is ChatMessage => item.type === 'message');
  }

  async texts(chatId: string) {
    return (await this.messages(chatId)).map(({ content }) => content.text);
  }

  private platform(life: { alive: boolean }): ClientPlatform {
    const real = createHeadlessPlatform(this.disk);
    const located = (url: string) =>
      this.world.serverAlias ? url.replace(new URL(this.world.serverAlias).host, new URL(this.world.url).host) : url;
    const reachable = () => life.alive && this.online;
    const guarded =
      <Args extends unknown[]>(write: (...args: Args) => Promise<void>) =>
      async (...args: Args) => {
        if (life.alive) this.faults.write?.();
        if (!life.alive) throw new Error('The device is dead');
        await write(...args);
      };
    const relay = (raw, direction: 'outgoing' | 'incoming', pass: (raw) => void) => {
      if (!reachable()) return;
      this.traffic.push(textOfWire(raw));
      const fault = this.faults[direction];
      for (const each of fault ? fault(readWire(raw)).map(writeWire) : [raw]) pass(each);
    };

    return {
      ...real,
      retryDelayMs: 5,
      subtle: this.subtle ?? real.subtle,
      now: () => this.world.now() + this.clockErrorMs,
      elapsed: () => performance.now() + this.world.skewMs,
      reportError: (error) => void (life.alive && this.world.unexpected.push(error)),
      secrets: { ...real.secrets, set: guarded(real.secrets.set), remove: guarded(real.secrets.remove) },
      openStore: (name) => {
        const store = real.openStore(name);
        return { ...store, setMany: guarded(store.setMany), removeMany: guarded(store.removeMany) };
      },
      fetch: async (url, init) => {
        const pass = async () => {
          if (!reachable()) throw new TypeError('offline');
          const response = await fetch(located(url), init);
          const isFile = new Headers(init.headers).get('content-type') === 'application/octet-stream';
          this.traffic.push(
            url,
            init.body && !isFile ? textOfWire(init.body) : '',
            textOfWire(await wireIn(response.clone())),
          );
          return response;
        };
        return this.faults.http ? this.faults.http(new URL(url).pathname, init, pass) : pass();
      },
      openSocket: (url, listener) => {
        if (!reachable()) {
          setImmediate(listener.onClose);
          return { send() {}, close() {} };
        }
        const socket = real.openSocket(located(url), {
          ...listener,
          onMessage: (raw) => relay(raw, 'incoming', listener.onMessage),
          onClose: () => {
            this.sockets.delete(socket);
            listener.onClose();
          },
        });
        this.sockets.add(socket);
        return { ...socket, send: (raw) => relay(raw, 'outgoing', socket.send) };
      },
      watchNetwork: (watcher) => {
        this.watchers.add(watcher);
        return () => void this.watchers.delete(watcher);
      },
    };
  }
}
