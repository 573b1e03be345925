import { devicesChangedEvent } from '@eme/protocol/core/devices';
import { BLURB_SLOT, MOOD_SLOT } from '@eme/protocol/features/blurbs/api';
import { coalesce } from '../../core/concurrency';
import type { Core } from '../../core/core';
import type { ChatFeature } from '../chat/chat';
import type { People } from '../people/people';
import type { Relations } from '../people/relations';
import { Audiences } from './audiences';
import { Feed } from './feed';
import { OwnBlurb } from './own-blurb';
import { OwnMood } from './own-mood';
import { seenKeyOf } from './preferences';
import { Reading } from './reading';
import { StateTables } from './state-tables';

export function createBlurbs(core: Core, people: People, relations: Relations, chat: ChatFeature) {
  const tables = new StateTables(core);
  const audiences = new Audiences(core, relations);
  const feed = new Feed(core, relations, tables);
  const reading = new Reading(core, people, chat, tables, feed);
  const own = new OwnBlurb(core, people, tables, audiences);
  const mood = new OwnMood(core, tables, audiences);

  // Latecomers get the live blurb and mood from whichever of the author's devices is online.
  let isOwed = false;
  const isSending = () =>
    [BLURB_SLOT, MOOD_SLOT].some((queue) => core.outbox.queued(queue).some(({ state }) => state === 'sending'));
  const reconcile = coalesce(async () => {
    if ((isOwed = isSending()) || core.sync.phase.getState() !== 'synced') return;
    await own.reconcile();
    await mood.reconcile();
  });
  const reconcileSoon = () => core.lifetime.background(reconcile());

  core.sync.finished.listen(reconcileSoon);
  core.sync.onEvent(devicesChangedEvent, reconcileSoon);
  relations.friendIds.subscribe(reconcileSoon);
  core.outbox.items.rows.subscribe(() => isOwed && reconcileSoon());
  tables.blurbs.changed.listen((_slot, _before, after) => {
    if (after?.ownerId === core.userId && after.senderDeviceId !== core.deviceId) reconcileSoon();
  });
  core.settings.values.subscribe((now, before) => {
    const differs = (key: string) => !key.startsWith(seenKeyOf.prefix) && now.get(key) !== before.get(key);
    if ([...now.keys()].some(differs) || [...before.keys()].some(differs)) reconcileSoon();
  });

  return { tables, audiences, feed, reading, own, mood, reconcile };
}
