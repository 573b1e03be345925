import type { WrongWord } from '@eme/client/features/trust/index';
import type { Problem } from '@eme/protocol/core/errors';
import { useRecoveryTexts } from './recovery-texts';

/** What to say under a phrase's field, or undefined if the problem is not with what was typed. */
export function phraseProblemText({ code, context }: Problem) {
  if (code === 'phrase_word') return useRecoveryTexts.now('wrongWord', { ...(context as WrongWord) });
  if (code === 'phrase_length')
    return useRecoveryTexts.now('wrongLength', { typed: (context as { count: number }).count });
  return code === 'phrase_wrong' ? useRecoveryTexts.now('wrongPhrase') : undefined;
}
