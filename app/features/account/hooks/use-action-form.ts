import type { Result } from '@eme/client/core/result';
import type { Problem } from '@eme/protocol/core/errors';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { showFormProblem } from '@/components/show-form-problem';

interface Options<Typed, Checked> {
  schema: z.ZodType<Checked, Typed>;
  defaultValues: DefaultValues<Typed>;
  action: (values: Checked) => Promise<Result<unknown>>;
  onDone?: (values: Checked) => void;
  /** Says whether it has shown the problem itself. Any other goes under its field, or into a toast. */
  onProblem?: (problem: Problem) => boolean;
}

/** A form that checks what was typed, and runs one action with it. */
export function useActionForm<Typed extends FieldValues, Checked extends FieldValues>(
  options: Options<Typed, Checked>,
) {
  const { schema, defaultValues, action, onDone, onProblem } = options;
  const form = useForm<Typed, unknown, Checked>({ resolver: zodResolver(schema), defaultValues });
  const { isSubmitting } = form.formState;

  function send(): Promise<void> {
    return form.handleSubmit(async (values) => {
      const result = await action(values);
      if (result.ok) onDone?.(values);
      else if (!onProblem?.(result.problem)) showFormProblem(form, result.problem, send);
    })();
  }

  // Enter in the last field gets here even while the button is busy.
  return { form, isSubmitting, submit: async () => (isSubmitting ? undefined : send()) };
}
