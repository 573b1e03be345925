import { cancelStatement, cancelWaitEndpoint } from '@eme/protocol/features/trust/waits';
import type { Signer } from '../../core/keys/own-list';
import { callEndpoint, type ServerAccess } from '../../core/net/http';
import { phraseDevice } from './phrase';

/** A device can cancel once by itself. After that it needs one of these. */
export interface CancelProof {
  password?: string;
  phrase?: string;
}

/** It needs no sign-in, so it works the same on a device that a password change has signed out. */
export async function cancelWait(
  server: ServerAccess,
  { userId, device }: { userId: string; device: Signer },
  id: string,
  { password, phrase }: CancelProof,
) {
  const signer = phrase ? phraseDevice(userId, phrase) : device;
  const signature = signer.sign(cancelStatement(id));
  await callEndpoint(server, cancelWaitEndpoint, { id, userId, identityKey: signer.identityKey, signature, password });
}
