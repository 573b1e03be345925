import Copy from 'lucide-react-native/icons/copy';
import ShareIcon from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { Platform, Share } from 'react-native';
import { Button } from '@/components/Button';
import { CardSection } from '@/components/CardSection';
import { copyText } from '@/components/copy-text';
import { Txt } from '@/components/Txt';
import { useInvitationTexts } from '../texts';
import { QrCode } from './QrCode';

/** What a link does, and the ways to pass it on. Without a `url`, `children` offer to make one. */
export function LinkCard({ url, text, children }: { url?: string; text: string; children?: ReactNode }) {
  const t = useInvitationTexts();
  return (
    <CardSection padded>
      <Txt centered>{text}</Txt>
      {url !== undefined && (
        <>
          <QrCode text={url} label={t('qrCode')} />
          {Platform.OS === 'web' ? (
            <Button icon={Copy} label={t('copy')} onPress={() => copyText(url)} />
          ) : (
            <Button icon={ShareIcon} label={t('share')} onPress={() => Share.share({ message: url })} />
          )}
        </>
      )}
      {children}
    </CardSection>
  );
}
