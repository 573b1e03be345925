import { editProfileEndpoint } from '@eme/protocol/features/account/api';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { CardSection } from '@/components/CardSection';
import { ControlledField } from '@/components/ControlledField';
import { runAction, showToast } from '@/components/toasts';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { useSession } from '@/core/session';
import { useAccountTexts } from '../texts';

export function NameCard({ displayName }: { displayName: string }) {
  const t = useAccountTexts();
  const common = useCommonTexts();
  const { profile } = useSession();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(editProfileEndpoint.input),
    values: { displayName },
  });
  const save = handleSubmit((values) =>
    runAction(
      () => profile.rename(values.displayName),
      () => showToast({ text: t('nameSaved') }),
    ),
  );
  return (
    <CardSection padded>
      <ControlledField
        control={control}
        name="displayName"
        label={t('displayName')}
        autoComplete="name"
        onSubmitEditing={() => void save()}
      />
      {formState.isDirty && <Button label={common('save')} busy={formState.isSubmitting} onPress={save} />}
    </CardSection>
  );
}
