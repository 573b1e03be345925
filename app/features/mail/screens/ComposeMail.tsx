import type { DraftAttachment } from '@eme/client/features/mail/draft';
import type { Problem } from '@eme/protocol/core/errors';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileIcon from 'lucide-react-native/icons/file';
import Paperclip from 'lucide-react-native/icons/paperclip';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import TextQuote from 'lucide-react-native/icons/text-quote';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { CardSection } from '@/components/CardSection';
import { IconButton } from '@/components/IconButton';
import { NoticeStrip } from '@/components/NoticeStrip';
import { DetailRow } from '@/components/OptionRow';
import { Screen, ScrollColumn } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Spinner } from '@/components/Spinner';
import { TextField } from '@/components/TextField';
import { sizeText } from '@/core/i18n/size-text';
import { useRouteParams, type Routes } from '@/core/navigation/routes';
import { BodyEditor } from '../components/BodyEditor';
import { NotEncrypted } from '../components/NotEncrypted';
import { useRefusalText } from '../components/unsent-mail';
import { useMyAddress } from '../hooks/use-boxes';
import { useMailDraft } from '../hooks/use-mail-draft';
import { useMailTexts } from '../texts';
import { useWritingTexts } from '../writing-texts';

const ADDRESS_INPUT = { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false } as const;

/** It stays until the next change, since the sender has to act on it. */
function NotSent({ problem }: { problem: Problem }) {
  return <NoticeStrip icon={CircleAlert} text={useRefusalText()(problem)} />;
}

const keyOf = ({ file, source }: DraftAttachment) => file?.hash ?? JSON.stringify(source);

function DraftForm({ draftKey, start }: Routes['ComposeMail']) {
  const t = useWritingTexts();
  const mailText = useMailTexts();
  const { draft, activity, problem, faultIn, edit, attach, detach, send, discard } = useMailDraft(draftKey, start);
  const editable = activity !== 'sending';
  const isBusy = activity !== undefined;
  const field = (name: 'to' | 'cc' | 'subject') => ({
    label: t(name),
    value: draft[name],
    onChangeText: (text: string) => edit({ [name]: text }),
    ...faultIn(name),
    editable,
  });
  const remover = (label: string, onPress: () => unknown) => (
    <IconButton icon={X} label={label} color="quiet" disabled={!editable} onPress={onPress} />
  );
  const header = (
    <ScreenHeader title={mailText('compose')} subtitle={t('fromLine', { address: useMyAddress() })}>
      <IconButton icon={Trash} label={t('discardDraft')} disabled={isBusy} onPress={discard} />
      <IconButton icon={Paperclip} label={t('attach')} disabled={isBusy} onPress={attach} />
      <IconButton icon={SendHorizontal} label={t('send')} color="onGold" fill="gold" onPress={send} />
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      {problem && <NotSent problem={problem} />}
      <ScrollColumn>
        <TextField {...field('to')} {...ADDRESS_INPUT} autoFocus={!draft.to} />
        <TextField {...field('cc')} {...ADDRESS_INPUT} />
        <TextField {...field('subject')} />
        {(draft.quote || draft.attachments.length > 0 || activity === 'attaching') && (
          <CardSection>
            {draft.quote && (
              <DetailRow
                icon={TextQuote}
                label={t('quoted')}
                trailing={remover(t('removeQuote'), () => edit({ quote: undefined }))}
              />
            )}
            {draft.attachments.map((attachment) => (
              <DetailRow
                key={keyOf(attachment)}
                icon={FileIcon}
                label={attachment.filename}
                hint={sizeText(attachment.bytes)}
                trailing={remover(mailText('removeNamed', { name: attachment.filename }), () => detach(attachment))}
              />
            ))}
            {activity === 'attaching' && <DetailRow icon={Paperclip} label={t('attaching')} trailing={<Spinner />} />}
          </CardSection>
        )}
        <BodyEditor initialHtml={draft.html} onChange={(html) => edit({ html })} autoFocus={draft.to !== ''} />
        <NotEncrypted />
      </ScrollColumn>
    </Screen>
  );
}

export function ComposeMail() {
  const params = useRouteParams<'ComposeMail'>();
  return <DraftForm key={params.draftKey} {...params} />;
}
