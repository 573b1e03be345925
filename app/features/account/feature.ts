import type { AppFeature } from '@/core/feature';
import { FollowOpeningLink } from './opening-link';
import { ProfileMenuGroup, SettingsMenuGroup } from './components/menu-groups';
import { AccountScreen } from './screens/AccountScreen';
import { ChangeEmail } from './screens/ChangeEmail';
import { ChangePassword } from './screens/ChangePassword';
import { DeleteAccount } from './screens/DeleteAccount';
import { OwnConsent } from './screens/OwnConsent';
import { OwnProfile } from './screens/OwnProfile';
import { SettingsScreen } from './screens/SettingsScreen';
import { linkScreens } from './signed-out';

declare module '@/core/navigation/routes' {
  interface Routes {
    SignIn: undefined;
    SignUp: undefined;
    SocialLogin: { serverUrl: string; code: string; verifier: string };
    ForgotPassword: { email: string };
    NewPassword: { code: string };
    VerifyEmail: { code: string };
    /** `proof` is from a social login that was made again for this consent. */
    Consent: { consentId: string; proof?: { code: string; verifier: string } };
    Profile: undefined;
    Settings: { signOut?: boolean };
    Account: undefined;
    ChangeEmail: { hasPassword: boolean };
    ChangePassword: undefined;
    DeleteAccount: { hasPassword: boolean };
  }
}

export const accountFeature: AppFeature = {
  screens: {
    Profile: OwnProfile,
    Account: AccountScreen,
    ChangeEmail,
    ChangePassword,
    DeleteAccount,
    Consent: OwnConsent,
    ...linkScreens,
  },
  MenuGroup: ProfileMenuGroup,
  Overlay: FollowOpeningLink,
};

export const settingsFeature: AppFeature = { screens: { Settings: SettingsScreen }, MenuGroup: SettingsMenuGroup };
