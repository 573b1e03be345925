import type { MailSummary } from '@eme/protocol/features/mail/model';
import Archive from 'lucide-react-native/icons/archive';
import Ban from 'lucide-react-native/icons/ban';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Mail from 'lucide-react-native/icons/mail';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { IconButton } from '@/components/IconButton';
import { OptionRow } from '@/components/OptionRow';
import { Sheet } from '@/components/Sheet';
import { useFiling } from '../hooks/use-filing';
import { useReadingTexts } from '../reading-texts';
import { useMailTexts } from '../texts';

/** A bar's buttons for the open mail, or for those that are selected. */
export function MailActions({ mails, onDone }: { mails: MailSummary[]; onDone: (haveLeft: boolean) => void }) {
  const [t, reading] = [useMailTexts(), useReadingTexts()];
  const filing = useFiling(mails, onDone);
  const [sheet, setSheet] = useState<'move' | 'more'>();
  const close = () => setSheet(undefined);
  const closeAnd = (action: () => Promise<unknown>) => () => {
    close();
    void action();
  };
  const disabled = mails.length === 0;
  return (
    <>
      <IconButton icon={FolderInput} label={t('move')} disabled={disabled} onPress={() => setSheet('move')} />
      {mails[0]?.folder !== 'archive' && (
        <IconButton icon={Archive} label={t('toArchive')} disabled={disabled} onPress={filing.archive} />
      )}
      <IconButton icon={Trash} label={t('delete')} disabled={disabled} onPress={filing.delete} />
      <IconButton
        icon={EllipsisVertical}
        label={reading('more')}
        disabled={disabled}
        onPress={() => setSheet('more')}
      />
      {sheet === 'move' && (
        <Sheet title={t('moveTo')} onClose={close}>
          {filing.destinations.map((box) => (
            <OptionRow key={box.id} label={box.name} onPress={closeAnd(() => filing.moveTo(box))} />
          ))}
        </Sheet>
      )}
      {sheet === 'more' && (
        <Sheet title={reading('more')} onClose={close}>
          {mails.some(({ read }) => !read) && (
            <OptionRow icon={MailOpen} label={reading('markRead')} onPress={closeAnd(() => filing.markRead(true))} />
          )}
          {mails.some(({ read }) => read) && (
            <OptionRow icon={Mail} label={reading('markUnread')} onPress={closeAnd(() => filing.markRead(false))} />
          )}
          {filing.block && (
            <OptionRow danger icon={Ban} label={reading('blockSender')} onPress={closeAnd(filing.block)} />
          )}
        </Sheet>
      )}
    </>
  );
}
