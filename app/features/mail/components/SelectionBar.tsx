import type { MailSummary } from '@eme/protocol/features/mail/model';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { HeaderBar, HeaderTitle } from '@/components/ScreenHeader';
import { closeScreen, useOpenKeys } from '@/core/navigation/navigator';
import { useReadingTexts } from '../reading-texts';
import { MailActions } from './MailActions';

/** Takes the top bar's place while mails are being selected. */
export function SelectionBar({ mails, end }: { mails: MailSummary[]; end: () => void }) {
  const t = useReadingTexts();
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      end();
      return true;
    });
    return () => back.remove();
  }, [end]);
  function finish(haveLeft: boolean) {
    end();
    // In a wide window, one of them may be open beside the list.
    const open = useOpenKeys.getState().find((key) => mails.some(({ id }) => key === `mail/${id}`));
    if (haveLeft && open) closeScreen(open);
  }
  return (
    <HeaderBar>
      <IconButton icon={X} label={t('endSelection')} onPress={end} />
      <HeaderTitle title={t('selected', { number: mails.length })} />
      <MailActions mails={mails} onDone={finish} />
    </HeaderBar>
  );
}
