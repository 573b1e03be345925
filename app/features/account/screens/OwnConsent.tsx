import type { ConsentGiver, Proof } from '@eme/client/features/account/signed-out';
import { useCallback, useState } from 'react';
import { useLoaded } from '@/components/use-loaded';
import { client } from '@/core/client';
import { useRouteParams } from '@/core/navigation/routes';
import { useSession } from '@/core/session';
import { useMe } from '@/features/people';
import { SignInAgain } from '../components/SignInAgain';
import { UnfinishedStep } from '../components/UnfinishedStep';
import { lastServerAddress } from '../server-address';
import { useAccountTexts } from '../texts';
import { Consent } from './ConsentScreen';

function ConsentAfterLogin({ proof }: { proof: Proof }) {
  const title = useAccountTexts()('signIn');
  const { value, problem, reload } = useLoaded(
    useCallback(() => client.signedOut.visit(lastServerAddress(), proof), [proof]),
  );
  return value ? <Consent {...value} /> : <UnfinishedStep title={title} problem={problem} retry={reload} />;
}

export function OwnConsent() {
  const { consentId, proof } = useRouteParams<'Consent'>();
  const me = useMe();
  const { account } = useSession();
  // The name of the app, once it has found this device's sign-in too old.
  const [askingAgain, setAskingAgain] = useState<string>();
  const [visitor, setVisitor] = useState<ConsentGiver>();
  if (proof) return <ConsentAfterLogin proof={proof} />;
  if (visitor) return <Consent {...visitor} />;
  if (askingAgain) return <SignInAgain consentId={consentId} app={askingAgain} onDone={setVisitor} />;
  return <Consent person={me} answer={account.answerConsent} onTooOld={setAskingAgain} />;
}
