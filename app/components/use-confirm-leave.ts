import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { askToConfirm } from './confirm';

/** Asks before the screen closes, while it holds something that would be lost. `loss` says what. */
export function useConfirmLeave(isUnsaved: boolean, loss: string) {
  const t = useCommonTexts();
  const navigation = useNavigation();
  usePreventRemove(isUnsaved, ({ data }) => {
    const question = { title: t('leaveTitle'), message: loss, action: t('discard'), refusal: t('stay'), danger: true };
    void askToConfirm(question).then((yes) => yes && navigation.dispatch(data.action));
  });
}
