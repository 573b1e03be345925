import { hashedId } from '@eme/protocol/core/ids';
import type { SessionTokens } from '@eme/protocol/core/session';
import type { Platform } from '../../core/platform';

const SECRET_NAME = 'sign-in';

export interface SavedSignIn {
  serverUrl: string;
  userId: string;
  tokens: SessionTokens;
}

/** Names an account's store and secrets, so that a second account on the device sees nothing of the first. */
export const accountKeyOf = ({ serverUrl, userId }: SavedSignIn) => hashedId('account', serverUrl, userId);

export async function loadSignIn({ secrets }: Platform): Promise<SavedSignIn | undefined> {
  const saved = await secrets.get(SECRET_NAME);
  return saved ? (JSON.parse(saved) as SavedSignIn) : undefined;
}

export const saveSignIn = ({ secrets }: Platform, signIn: SavedSignIn) =>
  secrets.set(SECRET_NAME, JSON.stringify(signIn));

export const forgetSignIn = ({ secrets }: Platform) => secrets.remove(SECRET_NAME);
