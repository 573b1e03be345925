import {
  editProfileEndpoint,
  signInEndpoint,
  signOutEndpoint,
  signUpEndpoint,
} from '@eme/protocol/features/account/api';
import { getAvatarEndpoint, setAvatarEndpoint } from '@eme/protocol/features/account/avatar';
import type { ServerFeature } from '../../core/context';
import { sendAvatar, setAvatar } from './avatars';
import { editProfile, signIn, signOut, signUp } from './service';

export const accountFeature: ServerFeature = {
  migrations: {},
  register(context, { router }) {
    router.on(signUpEndpoint, (input, _caller, { request }) => signUp(context, request.ip, input));
    router.on(signInEndpoint, (input, _caller, { request }) => signIn(context, request.ip, input));
    router.on(signOutEndpoint, async ({ retireDevice }, caller) => {
      await signOut(context, caller, retireDevice);
      return {};
    });
    router.on(setAvatarEndpoint, ({ jpeg }, { userId }) => setAvatar(context, userId, jpeg));
    router.on(getAvatarEndpoint, ({ id }, _caller, exchange) => sendAvatar(context, id, exchange));
    router.on(editProfileEndpoint, (change, { userId }) => editProfile(context, userId, change));
  },
};
