import type { Result } from '@eme/client/core/result';
import type { SignInOptions } from '@eme/protocol/features/account/api';
import { create } from 'zustand';
import { client } from '@/core/client';
import { lastServerAddress, serverAddressSchema } from './server-address';

/** What the chosen server offers. Until it has answered, that is a password and nothing else. */
export const useSignInOptions = create<Partial<SignInOptions & { serverUrl: string }>>(() => ({}));

export async function loadSignInOptions() {
  const typed = lastServerAddress();
  const serverUrl = serverAddressSchema.safeParse(typed).data;
  if (serverUrl !== useSignInOptions.getState().serverUrl) useSignInOptions.setState({}, true);
  if (!serverUrl) return;
  const options = await client.signedOut.options(serverUrl);
  if (options.ok && typed === lastServerAddress()) useSignInOptions.setState({ ...options.value, serverUrl });
}

/** The server's refusal says so too, in case its options never arrived. */
export function noteInvitationNeeded(result: Result) {
  if (!result.ok && result.problem.code === 'invitation_needed') useSignInOptions.setState({ needsInvitation: true });
  return result;
}
