import type { Problem } from '@eme/protocol/core/errors';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { showProblem } from './toasts';

/** Puts a refusal under the fields that it names, or else in a toast. */
export function showFormProblem<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'setError' | 'getValues'>,
  problem: Problem,
  retry: () => unknown,
) {
  const named = Object.entries(problem.fields ?? {}).filter(([name]) => name in form.getValues());
  for (const [name, message] of named) form.setError(name as FieldPath<Values>, { message }, { shouldFocus: true });
  if (named.length === 0) showProblem(problem, retry);
}
