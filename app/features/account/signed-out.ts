import type { AppFeature } from '@/core/feature';
import { VisitorConsent } from './screens/ConsentScreen';
import { ForgotPassword } from './screens/ForgotPassword';
import { NewPassword } from './screens/NewPassword';
import { SignInScreen } from './screens/SignInScreen';
import { SignUpScreen } from './screens/SignUpScreen';
import { SocialLoginScreen } from './screens/SocialLoginScreen';
import { VerifyEmail } from './screens/VerifyEmail';

// What higher features may use before anyone is signed in.
export { Welcome } from './components/Welcome';
export { useAccountTexts } from './texts';

/** A mailed link works whether or not someone is signed in where it opens. */
export const linkScreens = { NewPassword, VerifyEmail };

export const accountSignedOut: AppFeature = {
  signedOutScreens: {
    SignIn: SignInScreen,
    SignUp: SignUpScreen,
    SocialLogin: SocialLoginScreen,
    ForgotPassword,
    Consent: VisitorConsent,
    ...linkScreens,
  },
};
