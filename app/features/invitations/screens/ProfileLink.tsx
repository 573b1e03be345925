import { readInvitationLink } from '@eme/protocol/features/invitations/link';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { CardSection } from '@/components/CardSection';
import { Screen, ScrollColumn } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TextField } from '@/components/TextField';
import { goTo } from '@/core/navigation/navigator';
import { useSession } from '@/core/session';
import { InviteFriendsRow, useMe } from '@/features/people';
import { LinkCard } from '../components/LinkCard';
import { useInvitationTexts } from '../texts';

/** A phone opens a server's links in its browser, so this is how one gets into the app. */
function PasteCard() {
  const t = useInvitationTexts();
  const [text, setText] = useState('');
  const [reason, setReason] = useState<string>();
  function open() {
    const link = readInvitationLink(text);
    setReason(link && link !== 'damaged' ? undefined : 'link_format');
    if (link && link !== 'damaged') goTo('Invitation', { link, isAgreed: false });
  }
  return (
    <CardSection padded>
      <TextField
        label={t('pasteLabel')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={open}
        reason={reason}
        autoCapitalize="none"
        keyboardType="url"
      />
      <Button look="outline" label={t('openLink')} disabled={text === ''} onPress={open} />
    </CardSection>
  );
}

export function ProfileLink() {
  const t = useInvitationTexts();
  const { links } = useSession().invitations;
  const { handle } = useMe();
  return (
    <Screen header={<ScreenHeader title={t('profileLink')} />}>
      <ScrollColumn>
        <LinkCard url={links.profileUrl()} text={t('profileLinkHint', { handle })} />
        <CardSection>
          <InviteFriendsRow />
        </CardSection>
        <PasteCard />
      </ScrollColumn>
    </Screen>
  );
}
