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
import { TapShield } from '@/components/TapShield';
import { TextField } from '@/components/TextField';
import { useErrorTexts } from '@/core/i18n/error-texts';
import { sizeText } from '@/core/i18n/size-text';
import { useRouteParams } from '@/core/navigation/routes';
import { BodyEditor } from '../components/BodyEditor';
import { NotEncrypted } from '../components/NotEncrypted';
import { useMyAddress } from '../hooks/use-boxes';
import { useMailDraft } from '../hooks/use-mail-draft';
import { useMailTexts } from '../texts';

const ADDRESS_INPUT = { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false } as const;
/** The refusals whose `detail` is the address at fault. */
const ABOUT_AN_ADDRESS: Problem['code'][] = ['no_relay', 'no_such_mailbox', 'mailbox_full'];

/** It stays until the next change, since the sender has to act on it. */
function NotSent({ problem: { code, detail } }: { problem: Problem }) {
  const reason = useErrorTexts()(code);
  return <NoticeStrip icon={CircleAlert} text={ABOUT_AN_ADDRESS.includes(code) ? `${detail}: ${reason}` : reason} />;
}

export function ComposeMail() {
  const t = useMailTexts();
  const { draftKey, start } = useRouteParams<'ComposeMail'>();
  const { draft, activity, problem, reasonFor, edit, attach, detach, send, discard } = useMailDraft(draftKey, start);
  const editable = activity !== 'sending';
  const isBusy = activity !== undefined;
  const field = (name: 'to' | 'cc' | 'subject') => ({
    label: t(name),
    value: draft[name],
    onChangeText: (text: string) => edit({ [name]: text }),
    reason: reasonFor(name),
    editable,
  });
  const remover = (label: string, onPress: () => unknown) => (
    <IconButton icon={X} label={label} color="quiet" disabled={!editable} onPress={onPress} />
  );
  const header = (
    <ScreenHeader title={t('compose')} subtitle={t('fromLine', { address: useMyAddress() })}>
      <IconButton icon={Trash} label={t('discardDraft')} disabled={isBusy} onPress={discard} />
      <IconButton icon={Paperclip} label={t('attach')} disabled={isBusy} onPress={attach} />
      <IconButton
        icon={SendHorizontal}
        label={t('send')}
        color="onGold"
        fill="gold"
        disabled={activity === 'attaching'}
        onPress={send}
      />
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
                key={JSON.stringify(attachment.source)}
                icon={FileIcon}
                label={attachment.filename}
                hint={sizeText(attachment.bytes)}
                trailing={remover(t('removeNamed', { name: attachment.filename }), () => detach(attachment))}
              />
            ))}
            {activity === 'attaching' && <DetailRow icon={Paperclip} label={t('attaching')} trailing={<Spinner />} />}
            <TapShield
              ids={[
                ...(draft.quote ? ['quote'] : []),
                ...draft.attachments.map(({ source }) => JSON.stringify(source)),
              ]}
            />
          </CardSection>
        )}
        <BodyEditor
          text={draft.body}
          onChange={(body) => edit({ body })}
          autoFocus={draft.to !== ''}
          editable={editable}
        />
        <NotEncrypted />
      </ScrollColumn>
    </Screen>
  );
}
