import { Signal } from '../../core/concurrency';
import type { ChatFeature } from '../chat';
import type { Media } from '../media';
import type { People, Relations } from '../people';
import { Alerts } from './alerts';
import { Answers } from './answers';
import { Audiences } from './audiences';
import { BlurbQueue, type BlurbQueueNeeds } from './blurb-queue';
import { BlurbSender, type BlurbSenderNeeds } from './blurb-sender';
import { Copies } from './copies';
import { DeviceTrust, type DeviceTrustNeeds } from './device-trust';
import { Drafts } from './drafts';
import { Feed } from './feed';
import { Lists } from './lists';
import { OwnBlurbs } from './own-blurbs';
import { OwnMood, type OwnMoodNeeds } from './own-mood';
import { OwnResponses } from './own-responses';
import { createPictures } from './pictures';
import { PlanGroups } from './plan-groups';
import { Publisher } from './publisher';
import { Reading } from './reading';
import { SeenMarks } from './seen-marks';
import { StateTables } from './state-tables';
import { Upkeep } from './upkeep';
import { Versions } from './versions';

type Needs = DeviceTrustNeeds & OwnMoodNeeds & BlurbQueueNeeds & BlurbSenderNeeds;

interface LowerFeatures {
  people: People;
  relations: Relations;
  chat: ChatFeature;
  media: Media;
}

export function createBlurbs(core: Needs, { people, relations, chat, media }: LowerFeatures) {
  const { chats } = chat;
  const trust = new DeviceTrust(core);
  const tables = new StateTables(core);

  const seenMarks = new SeenMarks(core, tables);
  const feed = new Feed(core, relations, trust, tables, seenMarks);
  const reading = new Reading(core, people, chat, new OwnResponses(core, tables, feed), feed, seenMarks);
  const answers = new Answers(core, chats, tables, feed);
  const alerts = new Alerts(core, tables, feed, seenMarks, answers);

  const lists = new Lists(core, relations);
  const audiences = new Audiences(core, trust, relations, chats, lists);
  const drafts = new Drafts(core);
  const versions = new Versions(core, people, audiences, answers);
  const publisher = new Publisher(core, trust, tables, tables.blurbs);
  const queue: BlurbQueue = new BlurbQueue(core, (item) => sender.send(item));
  const parts = { people, relations, chats, trust, tables, audiences, answers, drafts, queue, versions, publisher };
  const sender = new BlurbSender(core, parts);
  const own = new OwnBlurbs(core, parts);
  const mood = new OwnMood(core, trust, tables, audiences);
  const upkeep = new Upkeep(core, { ...parts, mood, copies: new Copies(core, trust, tables) });

  // Only for someone who posts, since it fetches every friend's keys.
  core.sync.finished.listen(() => audiences.hasChosenBefore() && void own.prepare());

  /** Something that a getter of this feature returns may have changed. */
  const changed = new Signal();
  const watched = [
    ...tables.all.map(({ table }) => table),
    tables.lostResponses,
    relations.table,
    core.outbox.items,
    people.profiles,
    core.deviceLists.table,
  ];
  for (const store of [...watched.map(({ rows }) => rows), relations.friendIds, core.settings.values])
    store.subscribe(() => changed.emit());

  return {
    changed,
    trust,
    tables,
    feed,
    reading,
    alerts,
    answers,
    lists,
    audiences,
    drafts,
    own,
    mood,
    planGroups: new PlanGroups(core, { people, chat, media, tables, answers }),
    pictures: createPictures(core),
    unreachedIds: publisher.unreachedIds,
    reconcile: upkeep.reconcile,
  };
}

export type BlurbsFeature = ReturnType<typeof createBlurbs>;
