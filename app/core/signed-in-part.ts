import type { createSession, Session } from '@eme/client/session';
import type { ComponentType } from 'react';

/** All that signing in does not need. A browser fetches it as a second script. */
export interface SignedInPart {
  createSession: typeof createSession;
  SignedIn: ComponentType<{ session: Session }>;
}

/** It holds the features, which core never imports, so `App.tsx` says how it is loaded. */
let load: () => Promise<SignedInPart>;
let loaded: SignedInPart | undefined;

export const provideSignedInPart = (loader: typeof load) => void (load = loader);

export const loadSignedInPart = async () => (loaded ??= await load());

/** There is no session until it has been loaded. */
export const signedInPart = () => loaded as SignedInPart;
