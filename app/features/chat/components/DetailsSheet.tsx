import type { ChatMessage } from '@eme/client/features/chat/model';
import type { DeliveryStatus } from '@eme/client/features/chat/repair/deliveries';
import { useCallback } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { DetailRow } from '@/components/OptionRow';
import { Sheet } from '@/components/Sheet';
import { Spinner } from '@/components/Spinner';
import { Txt } from '@/components/Txt';
import { useLoaded } from '@/components/use-loaded';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { useErrorTexts } from '@/core/i18n/error-texts';
import { useDates } from '@/core/i18n/use-dates';
import { useSession } from '@/core/session';
import { PersonAvatar, useNameOf, usePerson } from '@/features/people';
import { useOpenChat, type MessageSheetProps } from '../hooks/use-open-chat';
import { useMessageTexts } from '../message-texts';

const HEADINGS = [
  ['read', 'readBy'],
  ['delivered', 'deliveredTo'],
  ['sent', 'notDeliveredTo'],
  ['waiting', 'waitingForUpdate'],
  ['not-delivered', 'neverDeliveredTo'],
] as const satisfies [DeliveryStatus, string][];

function Member({ userId }: { userId: string }) {
  return <ListRow avatar={<PersonAvatar person={usePerson(userId)} size={32} />} title={useNameOf(userId)} />;
}

/** Who has the message and who has read it, which only the server knows for each member. */
function Receipts({ message }: { message: ChatMessage }) {
  const t = useMessageTexts();
  const common = useCommonTexts();
  const errorText = useErrorTexts();
  const { deliveries } = useSession().chat;
  const { chatId } = useOpenChat();
  const {
    value: members,
    problem,
    reload,
  } = useLoaded(useCallback(() => deliveries.listFor(chatId, message), [deliveries, chatId, message]));
  if (!members) {
    return (
      <View style={styles.waiting}>
        {problem && (
          <Txt color="quiet" centered>
            {errorText(problem.code)}
          </Txt>
        )}
        {problem ? <Button look="text" label={common('retry')} onPress={reload} /> : <Spinner />}
      </View>
    );
  }
  return HEADINGS.map(([status, heading]) => {
    const some = members.filter((member) => member.status === status);
    return (
      some.length > 0 && (
        <View key={status}>
          <Txt role="heading" aria-level={3} size="small" weight="semibold" color="goldText" style={styles.heading}>
            {t(heading)}
          </Txt>
          {some.map(({ userId }) => (
            <Member key={userId} userId={userId} />
          ))}
        </View>
      )
    );
  });
}

function TimeRow({ label, at }: { label: string; at: number | undefined }) {
  const dates = useDates();
  return at !== undefined && <DetailRow label={label} trailing={<Txt color="quiet">{dates.dateAndTime(at)}</Txt>} />;
}

export function DetailsSheet({ messages: [message], onClose }: MessageSheetProps) {
  const t = useMessageTexts();
  const { userId } = useSession();
  if (!message) return null;
  return (
    <Sheet title={t('detailsTitle')} onClose={onClose}>
      <TimeRow label={t('sentAt')} at={message.at} />
      <TimeRow label={t('editedAt')} at={message.editedAt} />
      <TimeRow label={t('disappearsAt')} at={message.expiresAt} />
      {message.senderId === userId && <Receipts message={message} />}
    </Sheet>
  );
}

const styles = StyleSheet.create((theme) => ({
  waiting: { alignItems: 'center', gap: theme.space.sm, padding: theme.space.lg },
  heading: { paddingHorizontal: theme.space.lg, paddingTop: theme.space.md },
}));
