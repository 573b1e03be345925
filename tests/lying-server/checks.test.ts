import { expect, test } from 'vitest';
import { usePlainFetch } from '../simulation/seeds';
import { simulateLies } from './simulation';

usePlainFetch();

/** Changes what the device believes of each person, just before the one decision of whom to trust. */
const believing = (change) => (device) => {
  const { identities } = device.core;
  const trustIn = identities.trustIn.bind(identities);
  identities.trustIn = (userId, tx) => {
    const person = trustIn(userId, tx);
    return person.list ? change(person, userId, device) : person;
  };
};

const CHECKS = {
  'that a device is on the list': believing((person, userId, { core }) => {
    const signedIn = core.dayKeys.signedInOf(userId).filter(([id]) => !person.list.removedIds.includes(id));
    return {
      ...person,
      list: { ...person.list, devices: { ...Object.fromEntries(signedIn), ...person.list.devices } },
    };
  }),
  'that a list is never shortened': ({ core: { deviceLists } }) => {
    const extend = deviceLists.extend.bind(deviceLists);
    deviceLists.extend = (userId, _known, entries) => extend(userId, undefined, entries);
  },
  "of an entry's signature": ({ core: { deviceLists } }) => {
    const { platform } = deviceLists.parts;
    const subtle = { importKey: () => Promise.resolve(), verify: () => Promise.resolve(true) };
    deviceLists.parts = { ...deviceLists.parts, platform: { ...platform, subtle } };
  },
  "of a day key's signature": ({ core }) => (core.dayKeys.isGenuine = () => Promise.resolve(true)),
  'for heads that the server withholds': ({ core }) => (core.deviceLists.noteHeads = () => undefined),
  'that the user has answered for a new identity': believing((person) => ({
    ...person,
    accepted: { identity: person.list.identity, isAnswer: true },
    verified: undefined,
  })),
  'that writes a line for a new identity': ({ core }) => (core.identities.listeners.length = 0),
  "of a group's members": ({ session: { chat } }) => (chat.readers.admits = () => Promise.resolve(true)),
};

test.each(Object.entries(CHECKS))(
  'the simulation fails without the check %s',
  async (_check, sabotage) => {
    // A seed fixes the operations but not their interleaving, so it goes on to the next if one happens to miss.
    const untilCaught = async () => {
      for (let seed = 1; seed <= 12; seed++) await simulateLies(seed, 200, sabotage);
    };
    await expect(untilCaught()).rejects.toThrow(/^the liar (opened|forged)/);
  },
  600_000,
);
