import { MAX_MENTIONS, type BlurbContent } from '@eme/protocol/features/blurbs/content';
import type { Core } from '../../core/core';
import type { People } from '../people';
import type { Answers } from './answers';
import { audienceTagOf, type Audiences, type ChosenAudience } from './audiences';
import { mentionsIn } from './mentions';
import { SEEN_BY_KEY } from './preferences';
import type { Version } from './publisher';
import type { Blurb } from './state-tables';
import { tallyOf } from './tally';

type Derived = 'mentions' | 'closeFriends' | 'wantsSeen' | 'audienceTag';
export type WrittenBlurb = Omit<Blurb, 'content' | 'senderDeviceId'> & { content: Omit<BlurbContent, Derived> };

/** Works out the parts of a blurb that follow from its audience and its answers, as those are now. */
export class Versions {
  constructor(
    private readonly core: Pick<Core, 'clock' | 'deviceId' | 'settings'>,
    private readonly people: People,
    private readonly audiences: Audiences,
    private readonly answers: Answers,
  ) {}

  of(written: WrittenBlurb, audience: ChosenAudience): Version<BlurbContent> {
    const { clock, settings, deviceId } = this.core;
    const { id, expiresAt } = written;
    const readerIds = this.audiences.readersOf(audience);
    const content: BlurbContent = {
      ...written.content,
      mentions: mentionsIn(this.people, written.content.text, readerIds).slice(0, MAX_MENTIONS),
      closeFriends: audience.kind === 'close',
      wantsSeen: settings.get(SEEN_BY_KEY) === true,
      audienceTag: audienceTagOf(audience, id),
    };

    const readers = new Set(readerIds);
    const { responses, unopenedIds } = this.answers.responsesTo({ ...written, content, senderDeviceId: deviceId });
    const tally = tallyOf(
      content,
      responses.filter(({ userId }) => readers.has(userId)),
      unopenedIds.filter((userId) => readers.has(userId)),
    );
    if (JSON.stringify(tally) !== JSON.stringify(content.tally)) {
      content.tally = tally;
      content.tallied = { times: (content.tallied?.times ?? 0) + 1, at: clock.now() };
    }
    const mediaIds = content.picture && [content.picture.file.id];
    return { id, expiresAt, content, readerIds, mediaIds };
  }
}
