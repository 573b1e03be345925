import { Refusal } from '@eme/protocol/core/errors';
import { hashedId, randomId } from '@eme/protocol/core/ids';
import { isContact } from '@eme/protocol/features/people/api';
import { z } from 'zod';
import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import { defineSetting, defineSettingFamily } from '../../core/setting-keys';
import type { Transaction } from '../../core/store/transaction';
import type { Relations } from '../people/relations';

export const AUDIENCE_KINDS = ['all', 'close', 'except', 'only'] as const;

/** `once` is a choice made on a device without the lists: just these people, and no list is read or written. */
const audienceSchema = z.object({ kind: z.enum([...AUDIENCE_KINDS, 'once']), ids: z.array(z.string()) });
export type Audience = z.infer<typeof audienceSchema>;
export type ListKind = Exclude<Audience['kind'], 'all' | 'once'>;

/** The secret behind a blurb's `audienceTag`. */
const chosenSchema = audienceSchema.extend({ secret: z.string() });
export type ChosenAudience = z.infer<typeof chosenSchema>;

const CHOICE_KEY = defineSetting('blurb-audience', chosenSchema);
const listOf = (kind: ListKind) =>
  defineSettingFamily(`blurb-list/${kind}/`, z.boolean(), { narrower: kind === 'except' ? 'set' : 'removed' });
const hasList = (kind: Audience['kind']): kind is ListKind => kind !== 'all' && kind !== 'once';
const isSame = (a: Audience, b: Audience) => a.kind === b.kind && [...a.ids].sort().join() === [...b.ids].sort().join();

export const audienceTagOf = ({ secret }: ChosenAudience, blurbId: string) => hashedId('audience', secret, blurbId);

/**
 * Who gets a blurb. An audience names the people that it was chosen with, and the lists in the
 * private settings can only narrow it afterwards, so that editing a list never widens a live blurb.
 */
export class Audiences {
  constructor(
    private readonly core: Core,
    private readonly relations: Relations,
  ) {}

  /** Lists that this device does not have are unknown, not empty. */
  get hasLists() {
    return this.core.settings.access === 'approved';
  }

  /** Those who can be picked. Without the lists it is the server's contacts, each of whom must be picked by hand. */
  candidateIds(): string[] {
    if (this.hasLists) return [...this.relations.friendIds.getState()];
    return this.relations.table.all().flatMap((relation) => (isContact(relation) ? relation.userId : []));
  }

  ofKind(kind: Audience['kind']): Audience {
    return { kind, ids: hasList(kind) ? this.core.settings.idsOf(listOf(kind)) : [] };
  }

  /** What the next blurb starts with: the kind last chosen, with its list as it is now. */
  remembered(): Audience {
    const last = this.lastChosen();
    if (last?.kind === 'once') return { kind: 'once', ids: last.ids };
    return this.ofKind(this.hasLists ? (last?.kind ?? 'all') : 'once');
  }

  /** The audience of a live blurb, if this device knows it. */
  ofBlurb(blurbId: string, tag: string): ChosenAudience | undefined {
    const last = this.lastChosen();
    return last && audienceTagOf(last, blurbId) === tag ? last : undefined;
  }

  /** As chosen, before the lists narrow it. */
  pick({ kind, ids }: Audience): string[] {
    const named = new Set(ids);
    const candidates =
      kind === 'once' ? ids.filter((id) => isContact(this.relations.table.get(id))) : this.candidateIds();
    return candidates.filter((id) => kind === 'all' || named.has(id) !== (kind === 'except'));
  }

  /** Who it reaches now. */
  resolve(audience: Audience): string[] {
    if (audience.kind === 'once') return this.pick(audience);
    if (!this.hasLists) throw new Refusal('device_unapproved');
    const listed = new Set(this.pick(this.ofKind(audience.kind)));
    return this.pick(audience).filter((id) => listed.has(id));
  }

  /**
   * Remembers a choice. Only the people whom the user added to or took from `startedAs` are written
   * to the list, so that what another device did to it meanwhile holds.
   */
  choose(tx: Transaction, audience: Audience, startedAs = this.ofKind(audience.kind).ids): ChosenAudience {
    const { settings, platform } = this.core;
    if (audience.kind !== 'once' && !this.hasLists) throw new Refusal('device_unapproved');
    if (hasList(audience.kind)) this.editList(tx, audience.kind, startedAs, audience.ids);
    const last = this.lastChosen();
    if (last && isSame(last, audience)) return last;
    const chosen = { kind: audience.kind, ids: audience.ids, secret: randomId(platform.random) };
    settings.edit(tx, CHOICE_KEY, chosen);
    return chosen;
  }

  setCloseFriend(userId: string, isClose: boolean) {
    return attempt(() => this.core.settings.set(listOf('close')(userId), isClose || null));
  }

  editList(tx: Transaction, kind: ListKind, before: string[], after: string[]) {
    const [was, is] = [new Set(before), new Set(after)];
    const changed = [...before, ...after].filter((id) => was.has(id) !== is.has(id));
    for (const id of changed) this.core.settings.edit(tx, listOf(kind)(id), is.has(id) || null);
  }

  private lastChosen() {
    return this.core.settings.get(CHOICE_KEY);
  }
}
