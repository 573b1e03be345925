import { editProfileEndpoint } from '@eme/protocol/features/account/api';
import { setAvatarEndpoint } from '@eme/protocol/features/account/avatar';
import type { Person } from '@eme/protocol/features/people/profile';
import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import type { People } from '../people/people';

export function createProfile(core: Core, people: People) {
  const save = (request: () => Promise<Person>) =>
    attempt(async () => {
      const me = await request();
      await core.store.transact((tx) => people.remember(tx, [me]));
    });
  return {
    rename: (displayName: string) => save(() => core.api.call(editProfileEndpoint, { displayName })),
    /** A JPEG in base64, or null for none. */
    setAvatar: (jpeg: string | null) => save(() => core.api.call(setAvatarEndpoint, { jpeg })),
  };
}
