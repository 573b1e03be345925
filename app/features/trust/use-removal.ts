import type { OwnSignIn } from '@eme/client/features/trust/index';
import { askToConfirm } from '@/components/confirm';
import { runAction } from '@/components/toasts';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { goTo } from '@/core/navigation/navigator';
import { useSession } from '@/core/session';
import { useDeviceTexts } from './device-texts';
import { useSignInWords } from './use-sign-in-words';

/** Whoever signed in has the password, so ending the sign-in leads on to changing it. */
export function useNotMe({ id }: OwnSignIn) {
  const t = useDeviceTexts();
  const common = useCommonTexts();
  const { devices } = useSession().trust;
  async function offerNewPassword() {
    const question = {
      title: t('endedTitle'),
      message: t('endedHint'),
      action: t('changePassword'),
      refusal: common('close'),
    };
    if (await askToConfirm(question)) goTo('ChangePassword');
  }
  return () =>
    runAction(
      () => devices.remove(id),
      () => void offerNewPassword(),
    );
}

/** Asks first. A device that signed others in may have been stolen, so it offers to remove those too. */
export function useRemoval(signIn: OwnSignIn) {
  const t = useDeviceTexts();
  const common = useCommonTexts();
  const { devices } = useSession().trust;
  const { fullNameOf } = useSignInWords();
  return async () => {
    const title = t('removeTitle', { name: fullNameOf(signIn) });
    if (!(await askToConfirm({ title, message: t('removeHint'), action: common('remove'), danger: true }))) return;
    const addedIds = devices.addedBy(signIn.id);
    const names = addedIds.map((id) => {
      const added = devices.all().find((each) => each.id === id);
      return added ? fullNameOf(added) : t('aNewPhrase');
    });
    const question = { title: t('alsoTitle'), message: t('alsoHint', { names: names.join('; ') }), danger: true };
    const isWanted =
      names.length > 0 && (await askToConfirm({ ...question, action: t('removeAll'), refusal: t('keepThem') }));
    await runAction(() => devices.remove(signIn.id, ...(isWanted ? addedIds : [])));
  };
}
