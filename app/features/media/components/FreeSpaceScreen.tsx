import Eraser from 'lucide-react-native/icons/eraser';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useEffect, useState } from 'react';
import { CardSection } from '@/components/CardSection';
import { askToConfirm } from '@/components/confirm';
import { DetailRow, OptionRow } from '@/components/OptionRow';
import { Paragraph } from '@/components/Paragraph';
import { Screen, ScrollColumn } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { runAction } from '@/components/toasts';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { defineTexts } from '@/core/i18n/define-texts';
import { sizeText } from '@/core/i18n/size-text';
import { useSession } from '@/core/session';

declare module '@/core/navigation/routes' {
  interface Routes {
    FreeSpace: undefined;
  }
}

export const useFreeSpaceTexts = defineTexts('free-space', {
  en: {
    title: 'Free space',
    row: 'Free space on this device',
    thisDevice: 'On this device',
    used: 'Photos and files take {{size}}',
    removeAll: 'Remove photos and files',
    removeHint:
      'The messages stay, and a file is fetched again when you open it. One that the server no longer has is lost, so save what matters first.',
    otherWays: 'Removing other apps and files from the device frees space too. Messages wait on the server meanwhile.',
  },
  nb: {
    title: 'Frigjør plass',
    row: 'Frigjør plass på denne enheten',
    thisDevice: 'På denne enheten',
    used: 'Bilder og filer tar {{size}}',
    removeAll: 'Fjern bilder og filer',
    removeHint:
      'Meldingene blir værende, og en fil hentes på nytt når du åpner den. En fil som serveren ikke lenger har, går tapt, så lagre det viktige først.',
    otherWays: 'Du får også plass ved å fjerne andre apper og filer fra enheten. Meldingene venter på serveren imens.',
  },
});

export function FreeSpaceScreen() {
  const [common, t] = [useCommonTexts(), useFreeSpaceTexts()];
  const { deviceFiles } = useSession();
  const [bytes, setBytes] = useState<number>();
  useEffect(() => void runAction(() => deviceFiles.bytes(), setBytes), [deviceFiles]);

  async function removeAll() {
    if (await askToConfirm({ title: t('removeAll'), message: t('removeHint'), action: common('remove'), danger: true }))
      await runAction(deviceFiles.removeAll, () => setBytes(0));
  }

  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <ScrollColumn>
        <CardSection title={t('thisDevice')}>
          <DetailRow
            icon={HardDrive}
            label={bytes === undefined ? common('loading') : t('used', { size: sizeText(bytes) })}
          />
          {bytes !== 0 && <OptionRow icon={Eraser} label={t('removeAll')} onPress={removeAll} />}
          <Paragraph text={t('otherWays')} />
        </CardSection>
      </ScrollColumn>
    </Screen>
  );
}
