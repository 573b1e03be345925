import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { PORTRAIT_SIZE } from '@/components/Portrait';
import { Screen, ScrollColumn } from '@/components/Screen';
import { goTo } from '@/core/navigation/navigator';
import { useAccountTexts, Welcome } from '@/features/account/signed-out';
import { LinkIntro } from '../components/LinkIntro';
import { useOpenedLink } from '../opened-link';

/** What a visitor who is not signed in sees of a link. The server is asked nothing, so the name is the link's own. */
export function InvitationWelcome() {
  const t = useAccountTexts();
  const link = useOpenedLink((opened) => opened.link);
  const goOn = (screen: 'SignUp' | 'SignIn') => {
    useOpenedLink.setState({ isAgreed: true });
    goTo(screen);
  };
  const shown = link === 'damaged' ? undefined : link;
  const name = shown?.name ?? shown?.handle ?? '';
  return (
    <Screen>
      <ScrollColumn form top={<Welcome isCompact />}>
        {shown && (
          <LinkIntro link={shown} name={name}>
            <Avatar name={name} personId={'inviterId' in shown ? shown.inviterId : undefined} size={PORTRAIT_SIZE} />
          </LinkIntro>
        )}
        <Button large label={t('createAccount')} onPress={() => goOn('SignUp')} />
        <Button look="text" label={t('signIn')} onPress={() => goOn('SignIn')} />
      </ScrollColumn>
    </Screen>
  );
}
