export type { CancelProof } from './cancel-wait';
export type { OwnSignIn } from './own-devices';
export { phraseDevice, wordsIn, type WrongWord } from './phrase';
export type { NewPhrase } from './recovery';
export { SignedOutDevice } from './signed-out-device';
export { createTrust, type TrustFeature } from './trust';
export type { Verification, VerificationStatus } from './verification';
