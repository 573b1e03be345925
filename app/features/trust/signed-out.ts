import type { AppFeature } from '@/core/feature';
import { SignedOutNotice } from './components/SignedOutNotice';

export const trustSignedOut: AppFeature = { SignInNotice: SignedOutNotice };
