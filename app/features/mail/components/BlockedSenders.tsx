import { addressSchema } from '@eme/protocol/features/mail/address';
import Ban from 'lucide-react-native/icons/ban';
import X from 'lucide-react-native/icons/x';
import { CardSection } from '@/components/CardSection';
import { IconButton } from '@/components/IconButton';
import { DetailRow } from '@/components/OptionRow';
import { Paragraph } from '@/components/Paragraph';
import { runAction } from '@/components/toasts';
import { useLoaded } from '@/components/use-loaded';
import { useSession } from '@/core/session';
import { useReadingTexts } from '../reading-texts';
import { LoadingMail } from './LoadingMail';
import { OneFieldForm } from './OneFieldForm';

export function BlockedSenders() {
  const t = useReadingTexts();
  const { blocked } = useSession().mail;
  const { value: addresses, problem, reload } = useLoaded(blocked.list);
  async function set(address: string, isBlocked: boolean) {
    const result = await blocked.set(address, isBlocked);
    if (result.ok) await reload();
    return result;
  }
  return (
    <CardSection title={t('blockedSenders')}>
      <Paragraph text={t('blockedHint')} />
      {!addresses && <LoadingMail problem={problem} retry={reload} />}
      {addresses?.map((address) => (
        <DetailRow
          key={address}
          icon={Ban}
          label={address}
          trailing={
            <IconButton
              icon={X}
              label={t('unblock', { address })}
              color="quiet"
              onPress={() => runAction(() => set(address, false))}
            />
          }
        />
      ))}
      <OneFieldForm
        label={t('blockedField')}
        action={t('block')}
        schema={addressSchema}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmit={(address) => set(address, true)}
      />
    </CardSection>
  );
}
