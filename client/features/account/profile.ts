import { editProfileEndpoint } from '@eme/protocol/features/account/api';
import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import type { People } from '../people/people';

export function createProfile(core: Core, people: People) {
  return {
    rename: (displayName: string) =>
      attempt(async () => {
        const me = await core.api.call(editProfileEndpoint, { displayName });
        await core.store.transact((tx) => people.remember(tx, [me]));
      }),
  };
}
