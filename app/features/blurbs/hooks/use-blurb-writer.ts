import type { Audience } from '@eme/client/features/blurbs/audiences';
import type { BlurbWords } from '@eme/client/features/blurbs/own-blurb';
import { countCharacters, isBlank, toOneLine } from '@eme/protocol/core/text';
import { blurbTextSchema, MAX_BLURB_CHARACTERS } from '@eme/protocol/features/blurbs/content';
import { useState } from 'react';
import { runAction } from '@/components/toasts';
import { useSession } from '@/core/session';
import { closeSheet } from '../open-sheet';
import { useBlurbs, useOwnBlurb } from './use-blurbs';

/** An edit starts from the live blurb. Anything else starts from the draft, which is saved as it is typed. */
export function useBlurbWriter(isEdit: boolean) {
  const { own, audiences } = useSession().blurbs;
  const current = useOwnBlurb().words;
  const [words, setWords] = useState<BlurbWords>(() =>
    isEdit && current ? { text: current.text, color: current.color } : own.draft.get(),
  );
  const [choice, setChoice] = useState(() => {
    // A blurb whose audience this device was not told must not fall back to a wider one.
    const audience = isEdit
      ? (own.audience ?? audiences.ofKind(audiences.hasLists ? 'only' : 'once'))
      : audiences.remembered();
    const start = isEdit && !own.audience ? { ...audience, ids: [] } : audience;
    return { audience: start, listStartedAs: start.ids };
  });
  const readerIds = useBlurbs(() => audiences.pick(choice.audience));
  const hasFriends = useBlurbs(() => audiences.candidateIds().length > 0);

  const left = MAX_BLURB_CHARACTERS - countCharacters(toOneLine(words.text));
  const isValid = blurbTextSchema.safeParse(words.text).success;

  function change(part: Partial<BlurbWords>) {
    const changed = { ...words, ...part };
    setWords(changed);
    if (!isEdit) void own.saveDraft(changed);
  }

  function chooseKind(kind: Audience['kind']) {
    const audience = audiences.ofKind(kind);
    if (kind !== choice.audience.kind) setChoice({ audience, listStartedAs: audience.ids });
  }

  const request = { ...words, ...choice };
  return {
    words,
    change,
    left,
    /** Too long, or otherwise not text that can be shared. */
    isRefused: !isValid && !isBlank(words.text),
    audience: choice.audience,
    chooseKind,
    choosePeople: (ids: string[]) => setChoice({ ...choice, audience: { ...choice.audience, ids } }),
    readerIds,
    hasFriends,
    canShare: isValid && (readerIds.length > 0 || choice.audience.kind === 'all'),
    share: () => runAction(() => (isEdit ? own.edit(request) : own.post(request)), closeSheet),
  };
}

export type BlurbWriter = ReturnType<typeof useBlurbWriter>;
