import type { Result } from '@eme/client/core/result';
import { useState } from 'react';
import type { z } from 'zod';
import { Button } from '@/components/Button';
import { Gutter } from '@/components/Paragraph';
import { TextField, type TextFieldProps } from '@/components/TextField';
import { showProblem } from '@/components/toasts';
import { useBusy } from '@/components/use-busy';

interface Props extends TextFieldProps {
  schema: z.ZodType<string, string>;
  action: string;
  /** What the field holds now. Without it, the field is emptied after each success. */
  current?: string;
  onSubmit: (value: string) => Promise<Result<unknown>>;
}

export function OneFieldForm({ schema, action, current, onSubmit, ...field }: Props) {
  const [text, setText] = useState(current ?? '');
  const [reason, setReason] = useState<string>();
  const { busy, press } = useBusy(async () => {
    const parsed = schema.safeParse(text);
    setReason(parsed.error?.issues[0]?.message);
    if (!parsed.success) return;
    const result = await onSubmit(parsed.data);
    if (result.ok) setText(current === undefined ? '' : parsed.data);
    else if (result.problem.fields) setReason(Object.values(result.problem.fields)[0]);
    else showProblem(result.problem);
  });
  return (
    <Gutter>
      <TextField {...field} value={text} onChangeText={setText} reason={reason} onSubmitEditing={press} />
      <Button label={action} busy={busy} disabled={text === current} onPress={press} />
    </Gutter>
  );
}
