import { toUtf8 } from '@eme/protocol/core/bytes';
import { Refusal } from '@eme/protocol/core/errors';
import { hashedId } from '@eme/protocol/core/ids';
import { firstCharacters } from '@eme/protocol/core/text';
import { HOUR } from '@eme/protocol/core/time';
import { MAX_TITLE_CHARACTERS } from '@eme/protocol/features/chat/groups';
import { z } from 'zod';
import type { Core } from '../../core/core';
import { sourceOfBytes } from '../../core/files';
import { attempt, type Result } from '../../core/result';
import { defineSettingFamily } from '../../core/setting-keys';
import type { Table } from '../../core/store/table';
import type { ChatFeature } from '../chat';
import type { Media } from '../media';
import type { People } from '../people';
import type { Answers } from './answers';
import { markOf } from './seen-marks';
import type { Blurb, StateTables } from './state-tables';

/** A plan has no end, and a calendar needs one. */
const EVENT_LENGTH_MS = 2 * HOUR;

/** The group that was made from a plan, and who has been put in it, so that nobody who left is added again. */
const groupKeyOf = defineSettingFamily('blurb-group/', z.object({ chatId: z.string(), addedIds: z.array(z.string()) }));
const keyOf = ({ id }: Blurb) => groupKeyOf(markOf('group', id));

function valueOf<Value>(result: Result<Value>) {
  if (!result.ok) throw new Refusal(result.problem.code, result.problem);
  return result.value;
}

function titleOf(text: string) {
  const whole = firstCharacters(text, MAX_TITLE_CHARACTERS);
  return whole === text ? text : `${firstCharacters(text, MAX_TITLE_CHARACTERS - 1).replace(/\s+\S*$/, '')}…`;
}

async function calendarFileOf({ id, content }: Blurb, startsAt: number, now: number) {
  const { ICalCalendar } = await import('ical-generator');
  const [stamp, start, end] = [now, startsAt, startsAt + EVENT_LENGTH_MS].map((at) => new Date(at)) as [
    Date,
    Date,
    Date,
  ];
  const event = { id: hashedId('plan', id), stamp, start, end, summary: content.text };
  const prodId = { company: 'Encrypted Messaging Email', product: 'Blurbs' };
  return sourceOfBytes(toUtf8(`${new ICalCalendar({ prodId, events: [event] }).toString()}\r\n`));
}

interface Parts {
  people: People;
  chat: ChatFeature;
  media: Media;
  tables: StateTables;
  answers: Answers;
}

/** Turns a plan into a group of those who are in, where it outlives the blurb. */
export class PlanGroups {
  /** By chat: the plan's message that is waiting, which can be pinned only once it is sent, and the one that is pinned. */
  private readonly messages: Table<{ waitingId?: string; pinnedKey?: string }>;

  constructor(
    private readonly core: Pick<Core, 'clock' | 'settings' | 'store' | 'userId'>,
    private readonly parts: Parts,
  ) {
    this.messages = core.store.table('blurb-plan-messages');
    const { chats, pinned } = parts.chat;
    chats.timelines.onWrite((tx, chatId, _before, after) => {
      const { waitingId, pinnedKey } = this.messages.get(chatId, tx) ?? {};
      if (after?.type !== 'message' || after.id !== waitingId || after.senderId !== core.userId) return;
      this.messages.put(tx, chatId, { pinnedKey: after.key });
      if (pinnedKey) pinned.queue(tx, chatId, { key: pinnedKey, isPinned: false });
      pinned.queue(tx, chatId, { key: after.key, isPinned: true });
    });
  }

  groupIdOf(blurb: Blurb) {
    const chatId = this.core.settings.get(keyOf(blurb))?.chatId;
    return chatId && this.parts.chat.chats.table.get(chatId)?.memberIds.includes(this.core.userId) ? chatId : undefined;
  }

  /** Those who have a place and have not been put in the group. */
  newcomerIdsOf(blurb: Blurb) {
    const addedIds = (this.groupIdOf(blurb) && this.core.settings.get(keyOf(blurb))?.addedIds) || [];
    return this.parts.answers
      .to(blurb)
      .flatMap(({ userId, place }) => (place === 'in' && !addedIds.includes(userId) ? userId : []));
  }

  /** Gives the group's id. `when` is the plan's time in words. A second time, it adds the newcomers to the same group. */
  start(blurb: Blurb, when?: string) {
    return attempt(async () => {
      const [userIds, chatId] = [this.newcomerIdsOf(blurb), this.groupIdOf(blurb)];
      if (!chatId) return this.create(blurb, userIds, when);
      if (userIds.length === 0) return chatId;
      valueOf(await this.parts.chat.groups.change(chatId, { type: 'add', userIds }));
      const addedIds = [...(this.core.settings.get(keyOf(blurb))?.addedIds ?? []), ...userIds];
      await this.core.settings.set(keyOf(blurb), { chatId, addedIds });
      // A group shows a newcomer nothing from before, so the plan is said again.
      await this.announce(blurb, chatId, when);
      return chatId;
    });
  }

  private async create(blurb: Blurb, addedIds: string[], when?: string) {
    const { settings, store, userId } = this.core;
    const { people, chat, tables } = this.parts;
    const members = addedIds.flatMap((id) => people.profiles.get(id) ?? []);
    const chatId = valueOf(await chat.starter.startGroup(members, titleOf(blurb.content.text)));
    await store.transact((tx) => {
      const inUse = tables.blurbs.allOf(userId).map((live) => keyOf(live).name);
      for (const key of settings.idsOf(groupKeyOf, tx).map(groupKeyOf))
        if (!inUse.includes(key.name)) settings.edit(tx, key, null);
      settings.edit(tx, keyOf(blurb), { chatId, addedIds });
    });
    await this.announce(blurb, chatId, when);
    return chatId;
  }

  private async announce(blurb: Blurb, chatId: string, when?: string) {
    const { store, clock } = this.core;
    const { chat, media } = this.parts;
    const { text, plan } = blurb.content;
    const content = { kind: 'text' as const, text: when ? `${text}\n${when}` : text };
    await store.transact((tx) => {
      const waitingId = chat.outbound.queue(tx, chatId, content);
      this.messages.put(tx, chatId, { ...this.messages.get(chatId, tx), waitingId });
    });
    if (plan?.startsAt === undefined) return;
    const source = await calendarFileOf(blurb, plan.startsAt, clock.now());
    valueOf(await media.send(chatId, { kind: 'file', name: 'plan.ics', source }));
  }
}
