import { randomBytes } from 'node:crypto';
import { Client } from '@eme/client/client';
import type { Blurb } from '@eme/client/features/blurbs/index';
import type { Session } from '@eme/client/session';
import { SECOND } from '@eme/protocol/core/time';
import { createHeadlessPlatform } from '../headless/platform';
import type { Role } from './cast';
import { drawPhoto } from './photo';

/** Long enough to be seen reading and typing. */
const PAUSE_MS = 1.5 * SECOND;

function answerMessages({ core, chat }: Session, { answers }: Role) {
  let turn = 0;
  chat.chats.timelines.changed.listen((chatId, changes) => {
    const arrived = [...changes.values()].filter((item) => item?.type === 'message' && item.senderId !== core.userId);
    const { state, unread = 0, type, adminIds = [] } = chat.chats.table.get(chatId) ?? {};
    // In a group only its founder is answered, or the demo accounts would answer each other for ever.
    if (
      unread === 0 ||
      !arrived.some((item) => item?.type === 'message' && (type === 'direct' || adminIds.includes(item.senderId)))
    )
      return;
    async function answer() {
      if (state === 'request') await chat.requests.accept(chatId);
      await chat.receipts.markRead(chatId);
      chat.typing.announce(chatId);
      const text = answers[turn++ % answers.length] as string;
      core.lifetime.after(PAUSE_MS, () => void chat.outbound.send(chatId, { kind: 'text', text }));
    }
    core.lifetime.background(answer());
  });
}

function keepBlurbing({ core, blurbs }: Session, { blurb, mood, reaction, planAnswer, vote }: Role) {
  async function post() {
    const { hasPhoto, ...writing } = blurb(core.clock.now());
    const added = hasPhoto ? await blurbs.pictures.add(await drawPhoto()) : undefined;
    await blurbs.own.post({
      ...writing,
      picture: added?.ok ? added.value : undefined,
      audience: { kind: 'all', ids: [] },
    });
  }
  function respond(to: Blurb) {
    if (to.content.plan) return blurbs.reading.answer(to, planAnswer);
    return to.content.poll ? blurbs.reading.vote(to, vote) : blurbs.reading.react(to, reaction);
  }

  const stopWaiting = core.sync.finished.listen(() => {
    stopWaiting();
    // The plan is posted last, so that it comes first in the strip.
    core.lifetime.after(blurb(0).plan ? PAUSE_MS : 0, () => void post());
    void blurbs.mood.set(mood);
  });
  blurbs.tables.blurbs.changed.listen((before, after) => {
    if (before?.ownerId === core.userId && !after) void post();
    if (after && after.ownerId !== core.userId && before?.id !== after.id)
      core.lifetime.after(PAUSE_MS, () => void respond(after));
  });
}

/** A real client, which knows nothing that any other could not. */
export async function startDemoFriend(serverUrl: string, role: Role) {
  const client = new Client(createHeadlessPlatform());
  const { handle, displayName } = role;
  const password = randomBytes(24).toString('base64url');
  const result = await client.signUp(serverUrl, { handle, displayName, email: `${handle}@demo.invalid`, password });
  const { session } = client;
  if (!session) throw new Error(`The demo account ${handle} could not sign up: ${JSON.stringify(result)}`);
  answerMessages(session, role);
  keepBlurbing(session, role);

  async function greet(newcomerHandle: string) {
    const found = await session?.people.findByHandle(newcomerHandle);
    const started = found?.ok ? await session?.chat.start([found.value]) : undefined;
    if (started?.ok) await session?.chat.outbound.send(started.value, { kind: 'text', text: role.greeting });
  }

  return { greet, session, stop: () => client.stop() };
}
