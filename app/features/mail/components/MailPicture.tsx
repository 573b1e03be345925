import { isEmbeddedPicture, isRemotePicture, readPictureTitle } from '@eme/client/features/mail/links';
import { attachmentShownAs, type MailAttachment } from '@eme/protocol/features/mail/model';
import { createContext, use, useEffect, useState } from 'react';
import { Image, Linking } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Link, useOwnOpener } from '@/components/LinkedText';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { usePlainFile } from '@/core/platform/use-plain-file';
import { useSession } from '@/core/session';
import { useMailTexts } from '../texts';

/** Which pictures a body may show. Without it, none but those written into it. */
export const PictureSources = createContext({ mailId: '', attachments: [] as MailAttachment[], allowsRemote: false });

interface Props {
  alt: string;
  width?: number;
  href?: string;
}

/** Stands in for a picture that is not shown. */
function Description({ alt, href }: Props) {
  if (!alt.trim()) return null;
  return <Txt color={href ? 'goldText' : 'quiet'}>{href ? <Link href={href} label={alt} /> : alt}</Txt>;
}

function Loaded({ uri, ...props }: Props & { uri: string }) {
  const t = useMailTexts();
  const { alt, width, href } = props;
  const [size, setSize] = useState<{ width: number; height: number }>();
  useEffect(() => {
    // One that does not load keeps its description.
    Image.getSize(
      uri,
      (across, down) => setSize({ width: across, height: down }),
      () => undefined,
    );
  }, [uri]);
  const openHere = useOwnOpener(href ?? '');
  if (!size?.width || !size.height) return <Description {...props} />;
  const picture = (
    <Image
      source={{ uri }}
      aria-label={alt || t('picture')}
      resizeMode="contain"
      style={styles.picture(width ?? size.width, size.width / size.height)}
    />
  );
  if (!href) return picture;
  return (
    <Touchable role="link" aria-label={alt || href} onPress={openHere ?? (() => void Linking.openURL(href))}>
      {picture}
    </Touchable>
  );
}

function Attached({
  mailId,
  attachment: { id, filename, mime },
  ...props
}: Props & { mailId: string; attachment: MailAttachment }) {
  const { bodies } = useSession().mail;
  const { plain } = usePlainFile(`mail/${mailId}/${id}`, { name: filename, mime }, bodies.contentOf(mailId, id));
  return plain ? <Loaded uri={plain.uri} {...props} /> : <Description {...props} alt={props.alt || filename} />;
}

/** The only way that a picture gets into a body, and so the one place that decides what may be fetched. */
export function MailPicture({ address, alt = '', title }: { address: string; alt?: string; title?: string }) {
  const { mailId, attachments, allowsRemote } = use(PictureSources);
  const props = { alt, ...readPictureTitle(title) };
  const attachment = attachmentShownAs(address, attachments);
  if (attachment) return <Attached mailId={mailId} attachment={attachment} {...props} />;
  const mayLoad = isRemotePicture(address) ? allowsRemote : isEmbeddedPicture(address) && !address.startsWith('cid:');
  return mayLoad ? <Loaded uri={address} {...props} /> : <Description {...props} />;
}

const styles = StyleSheet.create((theme) => ({
  picture: (width: number, aspectRatio: number) => ({
    width: '100%',
    maxWidth: width,
    aspectRatio,
    marginVertical: theme.space.xs,
  }),
}));
