import { editProfileEndpoint } from '@eme/protocol/features/account/api';
import { setAvatarEndpoint } from '@eme/protocol/features/account/avatar';
import type { Person } from '@eme/protocol/features/people/profile';
import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import type { People } from '../people';

export function createProfile(core: Pick<Core, 'api' | 'store'>, people: People) {
  const save = (request: () => Promise<Person>) =>
    attempt(async () => {
      const me = await request();
      await core.store.transact((tx) => people.remember(tx, [me]));
    });
  return {
    rename: (displayName: string) => save(() => core.api.call(editProfileEndpoint, { displayName })),
    /** Takes a JPEG in base64, or null to remove the picture. */
    setAvatar: (jpeg: string | null) => save(() => core.api.call(setAvatarEndpoint, { jpeg })),
  };
}
