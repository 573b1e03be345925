import { useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { OfferStrip } from '@/components/OfferStrip';
import { Gutter, Paragraph } from '@/components/Paragraph';
import { Sheet } from '@/components/Sheet';
import { isStorageKept } from '@/core/client';
import { useObstacleTexts } from '@/core/i18n/obstacle-texts';
import { goTo } from '@/core/navigation/navigator';
import { usePreferences } from '@/core/preferences';

function ProtectionSheet({ onClose }: { onClose: () => void }) {
  const t = useObstacleTexts();
  function openRecoveryPhrase() {
    onClose();
    goTo('RecoveryPhrase');
  }
  return (
    <Sheet title={t('protectTitle')} onClose={onClose}>
      <Paragraph text={t('protectWhy')} />
      <Paragraph text={t('protectInstall')} />
      <Paragraph text={t('protectRecovery')} />
      <Gutter>
        <Button label={t('recoveryPhrase')} onPress={openRecoveryPhrase} />
      </Gutter>
    </Sheet>
  );
}

/** Says that the browser has refused to keep the app's storage for good, and offers the two remedies. */
export function StorageWarning() {
  const t = useObstacleTexts();
  const isKept = useStore(isStorageKept);
  const isDismissed = usePreferences(({ dismissedStorageWarning }) => dismissedStorageWarning);
  const [isOpen, setOpen] = useState(false);
  if (isKept || isDismissed) return null;
  const dismiss = () => usePreferences.setState({ dismissedStorageWarning: true });
  return (
    <>
      <OfferStrip
        text={t('mayErase')}
        action={t('protect')}
        refusal={t('notNow')}
        onAccept={() => setOpen(true)}
        onDecline={dismiss}
      />
      {isOpen && <ProtectionSheet onClose={() => setOpen(false)} />}
    </>
  );
}
