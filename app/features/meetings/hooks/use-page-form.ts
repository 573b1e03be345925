import type { Session } from '@eme/client/session';
import { bookingPageSchema, isEndUnclear } from '@eme/protocol/features/meetings/page';
import { zodResolver } from '@hookform/resolvers/zod';
import { getCalendars } from 'expo-localization';
import { useEffect, useState } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { z } from 'zod';
import { showFormProblem } from '@/components/show-form-problem';
import { showToast } from '@/components/toasts';
import { useConfirmLeave } from '@/components/use-confirm-leave';
import { goHome } from '@/core/navigation/navigator';
import { useSession } from '@/core/session';
import { useMeetingTexts } from '../texts';

export const WORKING_DAY = { start: '09:00', end: '17:00' };

const formSchema = bookingPageSchema.extend({
  durationMin: z.string().transform(Number).pipe(bookingPageSchema.shape.durationMin),
});

const suggestedPage = ({ people, userId }: Session) => ({
  slug: people.profiles.get(userId)?.handle ?? '',
  durationMin: 30,
  windows: [1, 2, 3, 4, 5].map((weekday) => ({ weekday, ...WORKING_DAY })),
  timezone: getCalendars()[0].timeZone ?? 'UTC',
});

export function usePageForm() {
  const t = useMeetingTexts();
  const session = useSession();
  const [saved] = useState(() => session.meetings.page.get());
  const initial = saved ?? suggestedPage(session);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { ...initial, durationMin: String(initial.durationMin) },
  });
  const windows = useFieldArray({ control: form.control, name: 'windows' });
  const [hasSaved, setSaved] = useState(false);
  useConfirmLeave(form.formState.isDirty && !hasSaved, t('discardWarning'));
  useEffect(() => void (hasSaved && goHome()), [hasSaved]);

  // The form is long, so the field at fault may be out of sight.
  const sayNotSaved = () => showToast({ text: t('notSaved'), isError: true });

  const save = form.handleSubmit(async (page): Promise<void> => {
    const unclear = form.getValues('windows').findIndex(isEndUnclear);
    if (unclear >= 0) {
      form.setError(`windows.${unclear}.end`, { message: 'end_unclear' }, { shouldFocus: true });
      return sayNotSaved();
    }
    const result = await session.meetings.savePage(page);
    if (!result.ok) return showFormProblem(form, result.problem, save);
    setSaved(true);
    showToast({ text: t('saved') });
  }, sayNotSaved);

  return { form, windows, save, savedSlug: saved?.slug };
}

export type PageForm = ReturnType<typeof usePageForm>;
