import type { Session } from '@eme/client/session';
import { bookingPageSchema } from '@eme/protocol/features/meetings/page';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { getCalendars } from 'expo-localization';
import { useRef, useState } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { z } from 'zod';
import { askToConfirm } from '@/components/confirm';
import { showFormProblem } from '@/components/show-form-problem';
import { showToast } from '@/components/toasts';
import { goHome } from '@/core/navigation/navigator';
import { useSession } from '@/core/session';
import { useMeetingTexts } from '../texts';

export const WORKING_DAY = { start: '09:00', end: '17:00' };

const formSchema = bookingPageSchema.extend({
  durationMin: z.string().transform(Number).pipe(bookingPageSchema.shape.durationMin),
});

const suggestedPage = ({ people, core }: Session) => ({
  slug: people.profiles.get(core.userId)?.handle ?? '',
  durationMin: 30,
  windows: [1, 2, 3, 4, 5].map((weekday) => ({ weekday, ...WORKING_DAY })),
  timezone: getCalendars()[0].timeZone ?? 'UTC',
});

export function usePageForm() {
  const t = useMeetingTexts();
  const session = useSession();
  const navigation = useNavigation();
  const [saved] = useState(() => session.meetings.page.get());
  const initial = saved ?? suggestedPage(session);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { ...initial, durationMin: String(initial.durationMin) },
  });
  const windows = useFieldArray({ control: form.control, name: 'windows' });
  const hasSaved = useRef(false);

  usePreventRemove(form.formState.isDirty, ({ data }) => {
    const question = { title: t('discardQuestion'), message: t('discardWarning'), action: t('discard'), danger: true };
    const mayLeave = hasSaved.current ? Promise.resolve(true) : askToConfirm(question);
    void mayLeave.then((yes) => yes && navigation.dispatch(data.action));
  });

  // The form is long, so the field at fault may be out of sight.
  const sayNotSaved = () => showToast({ text: t('notSaved'), isError: true });

  const save = form.handleSubmit(async (page): Promise<void> => {
    const result = await session.meetings.savePage(page);
    if (!result.ok) return showFormProblem(form, result.problem, save);
    hasSaved.current = true;
    showToast({ text: t('saved') });
    goHome();
  }, sayNotSaved);

  return { form, windows, save, savedSlug: saved?.slug };
}

export type PageForm = ReturnType<typeof usePageForm>;
