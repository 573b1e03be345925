// What higher features may use.
export { AdmissionGate } from './components/AdmissionGate';
export { PhraseForm } from './components/PhraseForm';
export { PhraseOffer, TrustNotice } from './components/TrustNotices';
export { SafetyNumberRow, VerificationNotice } from './components/VerificationNotice';
export { useTrust } from './use-trust';
