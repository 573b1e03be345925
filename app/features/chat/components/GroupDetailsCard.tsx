import type { Chat } from '@eme/client/features/chat/index';
import { isBlank } from '@eme/protocol/core/text';
import { GROUP_PICTURE_PIXELS } from '@eme/protocol/features/chat/groups';
import Camera from 'lucide-react-native/icons/camera';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/Button';
import { CardSection } from '@/components/CardSection';
import { ControlledField } from '@/components/ControlledField';
import { showFormProblem } from '@/components/show-form-problem';
import { runAction } from '@/components/toasts';
import { useConfirmLeave } from '@/components/use-confirm-leave';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { useSession } from '@/core/session';
import { pickSquarePicture } from '@/features/account';
import { useGroupTexts } from '../group-texts';
import { useGroupProfile } from '../hooks/use-group';

/** Lets an admin change a group's picture, name and description. */
export function GroupDetailsCard({ chat }: { chat: Chat }) {
  const t = useGroupTexts();
  const common = useCommonTexts();
  const { groups } = useSession().chat;
  const profile = useGroupProfile(chat.id);
  const form = useForm({
    values: { title: chat.title ?? '', description: profile?.description ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty, isSubmitting } = form.formState;
  useConfirmLeave(isDirty, t('unsavedDetails'));

  function save(): Promise<void> {
    return form.handleSubmit(async ({ title, description }) => {
      const result = await groups.change(chat.id, {
        type: 'details',
        title: isBlank(title) ? null : title,
        description,
      });
      if (!result.ok) return showFormProblem(form, result.problem, save);
      const saved = groups.store.profileOf(chat.id);
      form.reset({ title: saved?.title ?? '', description: saved?.description ?? '' }, { keepDirtyValues: false });
    })();
  }
  const setPicture = (picture: string | null) => runAction(() => groups.change(chat.id, { type: 'details', picture }));
  async function choosePicture() {
    const jpeg = await pickSquarePicture(GROUP_PICTURE_PIXELS);
    if (jpeg) await setPicture(jpeg);
  }

  return (
    <>
      <View style={styles.pictureButtons}>
        <Button look="text" icon={Camera} label={t('choosePicture')} onPress={choosePicture} />
        {Boolean(profile?.picture) && (
          <Button look="text" label={t('removePicture')} onPress={() => setPicture(null)} />
        )}
      </View>
      <CardSection padded>
        <ControlledField control={form.control} name="title" label={t('name')} onSubmitEditing={() => void save()} />
        <ControlledField
          control={form.control}
          name="description"
          label={t('description')}
          onSubmitEditing={() => void save()}
        />
        {isDirty && <Button label={common('save')} busy={isSubmitting} onPress={save} />}
      </CardSection>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  pictureButtons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginTop: -theme.space.md },
}));
