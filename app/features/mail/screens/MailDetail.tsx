import type { MailSummary } from '@eme/protocol/features/mail/model';
import Forward from 'lucide-react-native/icons/forward';
import MailX from 'lucide-react-native/icons/mail-x';
import Reply from 'lucide-react-native/icons/reply';
import ReplyAll from 'lucide-react-native/icons/reply-all';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { NoticeStrip } from '@/components/NoticeStrip';
import { Screen, ScrollColumn } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { useDates } from '@/core/i18n/use-dates';
import { goBack } from '@/core/navigation/navigator';
import { useRouteParams } from '@/core/navigation/routes';
import { useSession, useTableRow } from '@/core/session';
import { LoadingMail } from '../components/LoadingMail';
import { MailActions } from '../components/MailActions';
import { MailBodyView } from '../components/MailBodyView';
import { SenderAvatar } from '../components/MailRow';
import { NotEncrypted } from '../components/NotEncrypted';
import { Thread } from '../components/Thread';
import { WaitsForRelay } from '../components/unsent-mail';
import { useMyAddress } from '../hooks/use-boxes';
import { useMailBody } from '../hooks/use-open-mail';
import { composeAnswer } from '../open-compose';
import { useMailTexts } from '../texts';
import { senderOf, subjectOf } from '../wording';

const ANSWERS = [
  { kind: 'reply', icon: Reply },
  { kind: 'replyAll', icon: ReplyAll },
  { kind: 'forward', icon: Forward },
] as const;

function Correspondents({ mail, replyTo = [] }: { mail: MailSummary; replyTo?: string[] }) {
  const t = useMailTexts();
  const { dateAndTime } = useDates();
  const lists = { toLine: mail.to, ccLine: mail.cc, replyToLine: replyTo.join() === mail.from ? [] : replyTo };
  const lines = [
    mail.fromName && mail.from,
    ...Object.entries(lists).map(
      ([key, names]) => names.length > 0 && t(key as keyof typeof lists, { names: names.join(', ') }),
    ),
    dateAndTime(mail.sentAt ?? mail.receivedAt),
  ];
  return (
    <View style={styles.people}>
      <SenderAvatar name={senderOf(mail)} suspect={mail.suspect} />
      <View style={styles.names}>
        <Txt weight="semibold" selectable style={styles.left}>
          {senderOf(mail)}
        </Txt>
        {lines.filter(Boolean).map((line, index) => (
          <Txt key={index} size="small" color="quiet" selectable>
            {line}
          </Txt>
        ))}
      </View>
    </View>
  );
}

function OpenMail({ mail }: { mail: MailSummary }) {
  const t = useMailTexts();
  const { body, problem, retry } = useMailBody(mail.id);
  const myAddress = useMyAddress();
  const header = (
    <ScreenHeader title={t('mail')}>
      <MailActions mails={[mail]} onDone={goBack} />
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      {mail.waitsForRelay && <WaitsForRelay />}
      <ScrollColumn top={mail.suspect && <NoticeStrip icon={TriangleAlert} text={t('suspect')} />}>
        <Txt role="heading" aria-level={2} size="heading" weight="semibold" selectable>
          {subjectOf(mail)}
        </Txt>
        <Correspondents mail={mail} replyTo={body?.replyTo} />
        {body ? <MailBodyView mailId={mail.id} body={body} /> : <LoadingMail problem={problem} retry={retry} />}
        <Thread mail={mail} />
        <NotEncrypted />
      </ScrollColumn>
      <View style={styles.answers}>
        {ANSWERS.map(({ kind, icon }) => (
          <Touchable
            key={kind}
            disabled={!body}
            onPress={() => body && composeAnswer(kind, { ...mail, ...body }, myAddress)}
            style={styles.answer}
          >
            <Icon of={icon} size={24} color={body ? 'gold' : 'onBarQuiet'} />
            <Txt size="caption" weight="semibold" color={body ? 'gold' : 'onBarQuiet'} centered>
              {t(kind)}
            </Txt>
          </Touchable>
        ))}
      </View>
    </Screen>
  );
}

export function MailDetail() {
  const t = useMailTexts();
  const mail = useTableRow(useSession().mail.mailbox.mails, useRouteParams<'MailDetail'>().mailId);
  if (mail) return <OpenMail key={mail.id} mail={mail} />;
  return (
    <Screen header={<ScreenHeader title={t('mail')} />}>
      <EmptyState icon={MailX} title={t('gone')} />
    </Screen>
  );
}

const styles = StyleSheet.create((theme, { insets }) => ({
  people: { flexDirection: 'row', gap: theme.space.md },
  names: { flex: 1 },
  left: { textAlign: 'left' },
  answers: { flexDirection: 'row', backgroundColor: theme.colors.bar, paddingBottom: insets.bottom },
  answer: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
