import {
  deadlineOf,
  endsBeforePlan,
  writingOf,
  type BlurbDraft,
  type LocalPicture,
} from '@eme/client/features/blurbs/index';
import { countCharacters, isBlank, toOneLine } from '@eme/protocol/core/text';
import {
  blurbTextSchema,
  blurbWritingSchema,
  lacksText,
  MAX_BLURB_CHARACTERS,
  MAX_MENTIONS,
} from '@eme/protocol/features/blurbs/content';
import isEqual from 'fast-deep-equal';
import { useEffect, useState } from 'react';
import { runAction } from '@/components/toasts';
import { useSession } from '@/core/session';
import { useNow } from '@/core/use-now';
import { writtenChoices } from '@/features/polls';
import { closeSheet } from '../open-sheet';
import { useBlurbs, useCircles } from './use-blurbs';

/** An edit starts from its blurb, and is kept only here. Anything else is the draft, which is saved as it changes. */
export function useBlurbWriter(blurbId?: string) {
  const { own, audiences, drafts, pictures } = useSession().blurbs;
  const now = useNow();
  const circle = useCircles().find((each) => each.blurbId === blurbId);
  const [start] = useState((): BlurbDraft | undefined => {
    const { kind, id, ids } = circle?.audience ?? { kind: 'only', ids: [] };
    return circle && { ...writingOf(circle.writing), audience: { kind, id, ids } };
  });
  const [written, setDraft] = useState(() => start ?? drafts.current.get());
  const hasEnded = start !== undefined && !circle;
  // A blurb's picture is erased with it.
  const draft = hasEnded && written.picture === start.picture ? { ...written, picture: undefined } : written;
  const [added] = useState<LocalPicture[]>([]);
  useEffect(() => () => added.forEach(pictures.discard), [added, pictures]);
  useEffect(() => void own.prepare(), [own]);

  const audience = useBlurbs(
    () => circle?.audience ?? (draft.audience ? audiences.renewed(draft.audience) : audiences.remembered()),
  );
  const replaces = useBlurbs(() => (circle ? undefined : own.replacedBy(audience)));
  const hides = useBlurbs(() => (circle ? undefined : own.hiddenBy(audience)));
  const facts = useBlurbs(({ answers }) => ({
    readerIds: audiences.readersOf(audience),
    hasFriends: audiences.friendIds().length > 0,
    mentionCount: own.mentionsIn(draft.text, audience).length,
    isAnswered: circle?.live !== undefined && answers.isAnswered(circle.live),
    replacesAnswered: replaces?.live !== undefined && answers.isAnswered(replaces.live),
    hasRoom: circle !== undefined || own.hasRoomFor(audience),
  }));

  function change(part: Partial<BlurbDraft>) {
    if (part.picture) added.push(part.picture);
    const changed = { ...draft, audience, ...part };
    setDraft(changed);
    if (!start) void runAction(() => drafts.save(changed));
  }

  const request = { ...draft, audience, poll: draft.poll && { choices: writtenChoices(draft.poll.choices) } };
  const startsAt = draft.plan?.startsAt;
  const hasTimePassed = startsAt !== undefined && startsAt < now && startsAt !== circle?.writing.plan?.startsAt;
  const deadline = circle?.live?.expiresAt ?? deadlineOf(draft.life ?? 'day', now);
  const hasTooManyMentions = facts.mentionCount > MAX_MENTIONS;
  const isValid = blurbWritingSchema.safeParse(request).success && !lacksText(request);
  const hasReaders = circle !== undefined || facts.readerIds.length > 0 || audience.kind === 'all';

  return {
    ...facts,
    draft,
    change,
    audience,
    replaces,
    hides,
    /** When the blurb ends, if that is before its plan starts. */
    earlyEnd: endsBeforePlan(deadline, draft.plan) ? deadline : undefined,
    isEdit: circle !== undefined,
    /** The blurb that was being edited has ended, so what was written can only be shared as a new one. */
    hasEnded,
    isUnsaved: start !== undefined && !isEqual(writingOf(written), writingOf(start)),
    left: MAX_BLURB_CHARACTERS - countCharacters(toOneLine(draft.text)),
    /** Too long, or otherwise not text that can be shared. */
    isRefused: hasTooManyMentions || (!isBlank(draft.text) && !blurbTextSchema.safeParse(draft.text).success),
    hasTooManyMentions,
    hasTimePassed,
    canShare: isValid && hasReaders && facts.hasRoom && !hasTooManyMentions && !hasTimePassed,
    needsConfirming: () => !circle && audiences.needsConfirming(audience),
    takeUp: (id: string) =>
      runAction(
        () => drafts.takeUp(id),
        () => setDraft(drafts.current.get()),
      ),
    share: () =>
      runAction(
        () =>
          circle ? own.edit(circle.blurbId, { writing: request }) : own.post(request, { keepDraft: Boolean(start) }),
        closeSheet,
      ),
  };
}

export type BlurbWriter = ReturnType<typeof useBlurbWriter>;
