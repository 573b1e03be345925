import type { Chat } from '@eme/client/features/chat/model';
import { isBlank } from '@eme/protocol/core/text';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { CardSection } from '@/components/CardSection';
import { ControlledField } from '@/components/ControlledField';
import { showFormProblem } from '@/components/show-form-problem';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { useSession } from '@/core/session';
import { useGroupTexts } from '../group-texts';

export function GroupNameCard({ chat }: { chat: Chat }) {
  const t = useGroupTexts();
  const common = useCommonTexts();
  const { groups } = useSession().chat;
  const form = useForm({ values: { title: chat.title ?? '' } });
  const { isDirty, isSubmitting } = form.formState;

  function save(): Promise<void> {
    return form.handleSubmit(async ({ title }) => {
      const result = await groups.change(chat.id, { type: 'details', title: isBlank(title) ? null : title });
      if (!result.ok) showFormProblem(form, result.problem, save);
    })();
  }

  return (
    <CardSection padded>
      <ControlledField control={form.control} name="title" label={t('name')} onSubmitEditing={() => void save()} />
      {isDirty && <Button label={common('save')} busy={isSubmitting} onPress={save} />}
    </CardSection>
  );
}
