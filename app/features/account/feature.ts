import type { AppFeature } from '@/core/feature';
import { ProfileMenuGroup, SettingsMenuGroup } from './components/menu-groups';
import { OwnProfile } from './screens/OwnProfile';
import { SettingsScreen } from './screens/SettingsScreen';
import { SignInScreen } from './screens/SignInScreen';
import { SignUpScreen } from './screens/SignUpScreen';

declare module '@/core/navigation/routes' {
  interface Routes {
    SignIn: undefined;
    SignUp: undefined;
    Profile: undefined;
    Settings: { signOut?: boolean };
  }
}

export const accountFeature: AppFeature = {
  signedOutScreens: { SignIn: SignInScreen, SignUp: SignUpScreen },
  screens: { Profile: OwnProfile },
  MenuGroup: ProfileMenuGroup,
};

export const settingsFeature: AppFeature = { screens: { Settings: SettingsScreen }, MenuGroup: SettingsMenuGroup };
