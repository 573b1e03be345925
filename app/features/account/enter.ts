import type { Result } from '@eme/client/core/result';
import type { Proof } from '@eme/client/features/account/signed-out';
import { client } from '@/core/client';
import { goTo } from '@/core/navigation/navigator';
import { useSignInPurpose } from './opening-link';

async function visitFor(consentId: string, serverUrl: string, proof: Proof): Promise<Result> {
  const visit = await client.signedOut.visit(serverUrl, proof);
  if (!visit.ok) return visit;
  useSignInPurpose.setState({ visitor: visit.value });
  goTo('SignIn');
  goTo('Consent', { consentId });
  return { ok: true, value: undefined };
}

/** Signs in with either kind of proof. */
export function enter(serverUrl: string, proof: Proof): Promise<Result> {
  const { consentId } = useSignInPurpose.getState();
  return consentId ? visitFor(consentId, serverUrl, proof) : client.signIn(serverUrl, proof);
}
