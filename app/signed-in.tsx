import type { Session } from '@eme/client/session';
import { FeaturesContext } from '@/core/feature';
import { SignedInFrame } from '@/core/frame/SignedInFrame';
import { appFeatures } from '@/features';

export { createSession } from '@eme/client/session';

export function SignedIn({ session }: { session: Session }) {
  return (
    <FeaturesContext value={appFeatures}>
      <SignedInFrame session={session} />
    </FeaturesContext>
  );
}
