import Eraser from 'lucide-react-native/icons/eraser';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useEffect, useState } from 'react';
import type { StorageUse } from '@eme/protocol/features/media/api';
import { CardSection } from '@/components/CardSection';
import { askToConfirm } from '@/components/confirm';
import { DetailRow, OptionRow } from '@/components/OptionRow';
import { runAction } from '@/components/toasts';
import { sizeText } from '@/core/i18n/size-text';
import { goTo } from '@/core/navigation/navigator';
import { useSession } from '@/core/session';
import { useMediaTexts } from '../texts';
import { useFreeSpaceTexts } from './FreeSpaceScreen';

const CLEARINGS = [
  { name: 'clearOld', olderThanDays: 30 },
  { name: 'clearAll', olderThanDays: 0 },
] as const;

export function StorageSettings() {
  const t = useMediaTexts();
  const freeSpaceText = useFreeSpaceTexts();
  const { media } = useSession();
  const [use, setUse] = useState<StorageUse>();
  useEffect(() => void media.storageUse().then((result) => result.ok && setUse(result.value)), [media]);

  async function clear({ name, olderThanDays }: (typeof CLEARINGS)[number]) {
    if (await askToConfirm({ title: t(name), message: t('clearHint'), action: t('clear'), danger: true }))
      await runAction(() => media.clearFromServer(olderThanDays), setUse);
  }

  return (
    <CardSection title={t('storage')}>
      {use && (
        <DetailRow
          icon={HardDrive}
          label={t('storageUse', { used: sizeText(use.usedBytes), quota: sizeText(use.quotaBytes) })}
          hint={t('storageHint')}
        />
      )}
      {CLEARINGS.map((clearing) => (
        <OptionRow key={clearing.name} icon={Eraser} label={t(clearing.name)} onPress={() => clear(clearing)} />
      ))}
      <OptionRow icon={HardDrive} label={freeSpaceText('row')} onPress={() => goTo('FreeSpace')} />
    </CardSection>
  );
}
