import type { Link } from '@eme/protocol/features/invitations/link';
import type { ReactNode } from 'react';
import { Portrait } from '@/components/Portrait';
import { Txt } from '@/components/Txt';
import { useInvitationTexts } from '../texts';

/** Names the link's maker, and says plainly what following it does. `children` is their avatar. */
export function LinkIntro({ link, name, children }: { link: Link; name: string; children: ReactNode }) {
  const t = useInvitationTexts();
  const title = link.kind === 'group' ? link.title : undefined;
  return (
    <>
      <Portrait name={name} detail={`@${link.handle}`}>
        {children}
      </Portrait>
      <Txt centered>{t(title ? 'intro_named_group' : `intro_${link.kind}`, { name, title: title ?? '' })}</Txt>
    </>
  );
}
