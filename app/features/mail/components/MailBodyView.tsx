import { attempt } from '@eme/client/core/result';
import type { OpenedMail } from '@eme/client/features/mail/bodies';
import { firstPieces } from '@eme/client/features/mail/pieces';
import { MINUTE } from '@eme/protocol/core/time';
import { attachmentShownAs, type MailAttachment } from '@eme/protocol/features/mail/model';
import FileIcon from 'lucide-react-native/icons/file';
import ImageIcon from 'lucide-react-native/icons/image';
import Scissors from 'lucide-react-native/icons/scissors';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/Button';
import { CardSection } from '@/components/CardSection';
import { NoticeStrip } from '@/components/NoticeStrip';
import { OptionRow } from '@/components/OptionRow';
import { runAction } from '@/components/toasts';
import { files } from '@/core/platform/files';
import { sizeText } from '@/core/i18n/size-text';
import { useSession } from '@/core/session';
import { useReadingTexts } from '../reading-texts';
import { useMailTexts } from '../texts';
import { FormattedText } from './FormattedText';
import { InvitationCard } from './InvitationCard';
import { PictureSources } from './MailPicture';

/** The download, or the app that it was shared with, reads the file after we have handed it over. */
const HANDOVER_MS = MINUTE;

/** In a browser, a file of such a type could run as a page of ours. */
const harmlessMimeOf = (mime: string) => (/html|[/+]xml|xsl|script/.test(mime) ? 'application/octet-stream' : mime);

function AttachmentRow({
  mailId,
  attachment: { id, filename, mime, bytes },
}: {
  mailId: string;
  attachment: MailAttachment;
}) {
  const { bodies } = useSession().mail;
  async function save() {
    const file = await files.createPlain({ name: filename, mime: harmlessMimeOf(mime) }, bodies.contentOf(mailId, id));
    await files.export(file).finally(() => setTimeout(() => file.dispose(), HANDOVER_MS));
  }
  return (
    <OptionRow icon={FileIcon} label={filename} hint={sizeText(bytes)} onPress={() => runAction(() => attempt(save))} />
  );
}

export function MailBodyView({ mailId, body }: { mailId: string; body: OpenedMail }) {
  const [t, reading] = [useMailTexts(), useReadingTexts()];
  const { shown, attachments, clipped, invitation } = body;
  const [pieces, setPieces] = useState(1);
  const { blocks, isWhole } = useMemo(() => firstPieces(shown.blocks, pieces), [shown, pieces]);
  const [allowsRemote, setAllowsRemote] = useState(false);
  const sources = useMemo(() => ({ mailId, attachments, allowsRemote }), [mailId, attachments, allowsRemote]);
  const inBody = new Set(shown.pictures.map((address) => attachmentShownAs(address, attachments)));
  // Pictures that are in the body come last, so that the files are found first.
  const listed = [...attachments].sort((a, b) => Number(inBody.has(a)) - Number(inBody.has(b)));
  return (
    <>
      {invitation && <InvitationCard invitation={invitation} hasBody={blocks.length > 0} />}
      {shown.hasRemotePictures && !allowsRemote && (
        <CardSection>
          <OptionRow
            icon={ImageIcon}
            label={t('showImages')}
            hint={t('imagesHidden')}
            onPress={() => setAllowsRemote(true)}
          />
        </CardSection>
      )}
      {shown.blocks.length > 0 && (
        <CardSection>
          <View role="article" style={styles.body}>
            <PictureSources value={sources}>
              <FormattedText blocks={blocks} />
            </PictureSources>
          </View>
          {!isWhole && <Button look="text" label={reading('showMore')} onPress={() => setPieces(pieces + 1)} />}
        </CardSection>
      )}
      {clipped && <NoticeStrip icon={Scissors} text={t('clipped')} />}
      {listed.length > 0 && (
        <CardSection title={t('attachments')}>
          {listed.map((attachment) => (
            <AttachmentRow key={attachment.id} mailId={mailId} attachment={attachment} />
          ))}
        </CardSection>
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  body: { paddingHorizontal: theme.space.lg, paddingVertical: theme.space.sm },
}));
