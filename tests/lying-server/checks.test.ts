import { expect, test } from 'vitest';
import { usePlainFetch } from '../simulation/seeds';
import { simulateLies, type Variation } from './simulation';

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

/** Takes envelopes of one class from any device at all. */
const obeyingAnyone =
  (name: string) =>
  ({ core: { sealer } }) => {
    const verdictOnSender = sealer.verdictOnSender.bind(sealer);
    sealer.verdictOnSender = (delivery, tx) =>
      delivery.header.class === name ? 'trusted' : verdictOnSender(delivery, tx);
  };

/** The operations that a check guards against are favoured, so that its absence shows soon. */
const CHECKS: Record<string, { sabotage: (device: any) => void; favoured: Variation['favoured']; caughtAs?: string }> =
  {
    'that a device is on the list': {
      sabotage: believing((person, userId, { core }) => {
        const signedIn = core.dayKeys.signedInOf(userId).filter(([id]) => !person.list.removedIds.includes(id));
        return {
          ...person,
          list: { ...person.list, devices: { ...Object.fromEntries(signedIn), ...person.list.devices } },
        };
      }),
      favoured: ['listIntruder'],
    },
    'that a list is never shortened': {
      sabotage: ({ core: { deviceLists } }) => {
        const extend = deviceLists.extend.bind(deviceLists);
        deviceLists.extend = (userId, _known, entries) => extend(userId, undefined, entries);
      },
      favoured: ['remove', 'relist'],
    },
    "of an entry's signature": {
      sabotage: ({ core: { deviceLists } }) => {
        const { platform } = deviceLists.parts;
        const subtle = { importKey: () => Promise.resolve(), verify: () => Promise.resolve(true) };
        deviceLists.parts = { ...deviceLists.parts, platform: { ...platform, subtle } };
      },
      favoured: ['listIntruder'],
    },
    "of a day key's signature": {
      sabotage: ({ core }) => (core.dayKeys.isGenuine = () => Promise.resolve(true)),
      favoured: ['swapDayKey'],
    },
    'for heads that the server withholds': {
      sabotage: ({ core }) => (core.deviceLists.noteHeads = () => undefined),
      favoured: ['remove'],
    },
    'that the user has answered for a new identity': {
      sabotage: believing((person) => ({
        ...person,
        accepted: { identity: person.list.identity, isAnswer: true },
        verified: undefined,
      })),
      favoured: ['startOver'],
    },
    'that writes a line for a new identity': {
      sabotage: ({ core }) => (core.identities.listeners.length = 0),
      favoured: ['startOver', 'forgeEntry'],
    },
    'that a new identity changes nothing above that line': {
      sabotage: ({ session: { chat } }) => (chat.readers.mayChange = () => Promise.resolve(true)),
      favoured: ['startOver', 'forgeEntry'],
      caughtAs: 'forged (edit|deletion|annotation)',
    },
    "of a group's members": {
      sabotage: ({ session: { chat } }) => (chat.readers.admits = () => Promise.resolve(true)),
      favoured: ['addMember', 'forgeEntry'],
    },
    'of who wrote the settings': {
      sabotage: obeyingAnyone('settings'),
      favoured: ['listIntruder', 'forgeSettings'],
      caughtAs: 'forged settings',
    },
    'of who wrote a blurb': {
      sabotage: obeyingAnyone('blurb'),
      favoured: ['listIntruder', 'forgeBlurb'],
      caughtAs: 'forged blurb',
    },
    'that hides the mood of a changed identity': {
      sabotage: ({ blurbs }) => (blurbs.trust.mayShow = () => true),
      favoured: ['startOver', 'forgeMood'],
      caughtAs: 'forged (mood|blurb)',
    },
    "that sealed state is its owner's, at the revision that it names": {
      sabotage: ({ core: { states } }) => {
        const open = states.open.bind(states);
        states.open = (update, ...rest) => {
          const { senderId: ownerId, revision } = update.delivery?.header ?? {};
          return open({ ...update, ownerId, revision }, ...rest);
        };
      },
      favoured: ['forgeMood', 'post', 'replay'],
      caughtAs: '(forged|rolled back)',
    },
    'that an older mood or blurb is not news': {
      sabotage: ({ blurbs: { tables } }) => tables.all.forEach((table: any) => (table.isNews = () => true)),
      favoured: ['post', 'replay'],
      caughtAs: 'rolled back the',
    },
    'that older settings are merged in': {
      sabotage: ({ core }) => {
        const settings: any = core.settings;
        const accept = settings.accept.bind(settings);
        settings.accept = (tx, revision, offered, heads) => {
          if (revision < settings.revision) settings.records.remove(tx, 'simulation');
          return accept(tx, revision, offered, heads);
        };
      },
      favoured: ['setting', 'rollBack'],
      caughtAs: 'rolled back a setting',
    },
    'of who wrote a repair': {
      sabotage: obeyingAnyone('repair'),
      favoured: ['listIntruder', 'skip', 'answerRepair'],
      caughtAs: 'forged repair',
    },
    'of whose identity takes part in a repair': {
      sabotage: ({ session: { chat } }) => ((chat.repair as any).parts.channel.isReader = () => true),
      favoured: ['startOver', 'skip', 'answerRepair', 'askForRepair'],
      caughtAs: '(forged|opened) repair',
    },
    'of whom a message was first written to': {
      sabotage: ({ session: { chat } }) => (chat.readers.wasAddressed = () => Promise.resolve(true)),
      favoured: ['startOver', 'accept', 'askForRepair'],
      caughtAs: 'opened (repair|message)',
    },
    'of who is in a call': {
      sabotage: ({ core }) => (core.identities.isTrusted = () => true),
      favoured: ['listIntruder', 'joinCall'],
      caughtAs: '(opened|forged) call',
    },
    "of an ML-KEM key's id": {
      sabotage: ({ core }) => {
        const { sentCapsules } = (core.sealer as any).parts.sealingKeys.parts;
        const kemKeysOf = sentCapsules.kemKeysOf.bind(sentCapsules);
        sentCapsules.kemKeysOf = async (readers) => {
          const keys = await kemKeysOf(readers);
          return new Map(readers.map(({ kemKeyId }) => [kemKeyId, keys.get(kemKeyId) ?? [...keys.values()].at(-1)]));
        };
      },
      favoured: ['swapKemKey'],
      caughtAs: 'opened',
    },
  };

test.each(Object.entries(CHECKS))(
  'the simulation fails without the check %s',
  async (_check, { caughtAs = '(opened|forged)', ...variation }) => {
    // A seed fixes the operations but not their interleaving, so it goes on to the next if one happens to miss.
    const untilCaught = async () => {
      for (let seed = 1; seed <= 12; seed++) await simulateLies(seed, 200, variation);
    };
    await expect(untilCaught()).rejects.toThrow(new RegExp(`^the liar ${caughtAs}`));
  },
  600_000,
);
