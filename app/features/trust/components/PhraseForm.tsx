import type { Result } from '@eme/client/core/result';
import type { Problem } from '@eme/protocol/core/errors';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import { showProblem } from '@/components/toasts';
import { phraseProblemText } from '../phrase-problem';

/** Keeps a keyboard from learning or correcting the words. */
export const SECRET_WORDS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
} as const;

interface Props {
  label: string;
  action: string;
  onSubmit: (typed: string) => Promise<Result<unknown>>;
  onDone?: () => void;
  /** Gives true if it has dealt with the problem. */
  onProblem?: (problem: Problem, typed: string) => boolean;
}

/** A field for twelve words, and the button that uses them. What was typed stays through any refusal. */
export function PhraseForm({ label, action, onSubmit, onDone, onProblem }: Props) {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();

  async function submit() {
    const result = await onSubmit(typed);
    if (result.ok) return onDone?.();
    const text = phraseProblemText(result.problem);
    setError(text);
    if (!text && !onProblem?.(result.problem, typed)) showProblem(result.problem, submit);
  }

  return (
    <>
      <TextField
        {...SECRET_WORDS}
        multiline
        numberOfLines={4}
        label={label}
        value={typed}
        error={error}
        onChangeText={setTyped}
      />
      <Button large label={action} disabled={typed.trim() === ''} onPress={submit} />
    </>
  );
}
