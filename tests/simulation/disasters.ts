import assert from 'node:assert/strict';
import { statusOf } from '@eme/client/features/chat/model';
import { DAY, MINUTE } from '@eme/protocol/core/time';
import fc from 'fast-check';
import { restoreFrom, takeBackup } from '../hosting/support';
import { unwrap, type Device } from '../support/device';
import { createWorld, eventually } from '../support/setup';

const OPERATIONS_PER_CHECK = 100;
const WEIGHTS = { send: 120, react: 30, read: 28, network: 14, lose: 4, recover: 4, restore: 1, day: 1 };
const KINDS = Object.entries(WEIGHTS).flatMap(([kind, weight]) => Array(weight).fill(kind));

interface Person {
  /** Their only device. */
  device: Device;
  isLost?: boolean;
  /** The texts that their lost devices had shown. */
  lost: Set<string>;
  words: string[];
  /** The texts that were on their screen when they read a chat. */
  read: Set<string>;
}

/** Three people with one device and a recovery phrase each. Devices are lost and recovered, and the server is restored. */
export async function simulateDisasters(seed: number, operations: number) {
  const dice = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: operations * 20 });
  const oneOf = <Item>(items: Item[]) => items[dice.pop() % items.length];

  const world = await createWorld({ LOG_LEVEL: 'error' });
  const [ada, bo, cy] = await Promise.all(['Ada', 'Bo', 'Cy'].map((name) => world.signUp(name)));
  for (const [a, b] of [
    [ada, bo],
    [bo, cy],
    [cy, ada],
  ])
    await world.befriend(a, b);
  const people: Person[] = [];
  for (const device of [ada, bo, cy])
    people.push({ device, words: await device.makePhrase(), lost: new Set(), read: new Set() });
  const groupId = await ada.startChat([bo, cy], 'Trip');
  const chats = [{ id: groupId, members: people, texts: [] as string[] }];
  for (const [index, first] of people.entries()) {
    const second = people[(index + 1) % people.length];
    chats.push({ id: first.device.chatIdWith(second.device), members: [first, second], texts: [] });
  }
  /** By text, and then by user id. */
  const reactions: Record<string, Record<string, string>> = {};
  let written = 0;
  const present = () => people.filter(({ isLost }) => !isLost);
  const chatsOf = (person: Person) => chats.filter(({ members }) => members.includes(person));
  const textsOf = async ({ device, isLost, lost }: Person, chatId: string) => [
    ...lost,
    ...(isLost ? [] : await device.texts(chatId)),
  ];

  async function send(person: Person, chat = oneOf(chatsOf(person))) {
    const text = `${person.device.handle} ${written++}`;
    await person.device.queue(chat.id, text);
    chat.texts.push(text);
    reactions[text] = {};
  }

  async function settle(some = present()) {
    for (const { device } of some) device.setOnline(true);
    for (const { device } of some) await device.synced().then(() => device.drained());
  }

  async function checkReceipts() {
    for (const person of present()) {
      for (const { id, members } of chatsOf(person)) {
        const { theirs } = person.device.chat(id);
        const own = (await person.device.messages(id)).filter(({ senderId }) => senderId === person.device.id);
        const others = members.filter((member) => member !== person);
        const shown = new Set((await Promise.all(others.map((other) => textsOf(other, id)))).flat());
        for (const message of own) {
          const [status, { text }] = [statusOf(message, theirs), message.content];
          assert.ok(status === 'sent' || shown.has(text), `${text} is falsely ${status}`);
          assert.ok(status !== 'read' || others.some(({ read }) => read.has(text)), `${text} is falsely read`);
        }
      }
    }
  }

  async function recover(person: Person) {
    person.device = await world.recoveredDevice(person.device, person.words);
    person.isLost = false;
    const { devices } = person.device.session.trust;
    unwrap(await devices.remove(devices.all()[1].id));
    await eventually(() => chatsOf(person).every(({ id }) => person.device.chat(id))).toBe(true);
  }

  async function checkEverything() {
    for (const person of people.filter(({ isLost }) => isLost)) await recover(person);
    await settle();
    const lineOf = (text: string, given = {}) => [text, ...Object.entries(given).sort()].join(' ');
    for (const person of people) {
      for (const { id, texts } of chatsOf(person)) {
        const shown = async () =>
          (await person.device.messages(id)).map((each) => lineOf(each.content.text, each.reactions));
        const expected = texts.map((text) => lineOf(text, reactions[text]));
        async function differences() {
          const lines = await shown();
          const lacking = expected.filter((line) => !lines.includes(line)).map((line) => `lacks ${line}`);
          const extra = lines.filter((line, index) => !expected.includes(line) || lines.indexOf(line) < index);
          return [...lacking, ...extra].join(', ');
        }
        await eventually(differences).toBe('');
      }
    }
  }

  const actions: Record<string, (person: Person) => unknown> = {
    send: (person) => send(person),
    async react(person) {
      const [{ device }, { id }, emoji] = [person, oneOf(chatsOf(person)), oneOf(['👍', '❤️', null])];
      const message = oneOf((await device.messages(id)).slice(-10));
      if (!message) return;
      unwrap(await device.session.chat.actions.react(id, message.key, emoji));
      if (emoji) reactions[message.content.text][device.id] = emoji;
      else delete reactions[message.content.text][device.id];
    },
    async read(person) {
      const { id } = oneOf(chatsOf(person));
      await person.device.session.chat.receipts.markRead(id);
      for (const text of await person.device.texts(id)) person.read.add(text);
    },
    network: ({ device }) => device.setOnline(oneOf([true, true, false])),
    day: () => world.advance(DAY + MINUTE),
    recover: () => people.some(({ isLost }) => isLost) && recover(oneOf(people.filter(({ isLost }) => isLost))),
    /** What a lost device had written and not backed up is promised to nobody. */
    async lose(person) {
      if (present().length === 1) return;
      await settle([person]);
      const { device } = person;
      await device.backUp();
      device.setOnline(false);
      for (const { id } of chatsOf(person)) for (const text of await device.texts(id)) person.lost.add(text);
      await device.kill();
      person.isLost = true;
    },
    /** One person is away from the backup until the restore, so only the lost server has what the others send them. */
    async restore(away) {
      await checkEverything();
      const backup = await takeBackup(world);
      away.device.setOnline(false);
      const writers = people.filter((person) => person !== away);
      for (const writer of writers) {
        for (const chat of chatsOf(writer)) await send(writer, chat);
        await actions.react(writer);
      }
      await settle(writers);
      await restoreFrom(world, backup);
      await Promise.all(people.map(({ device }) => device.reconnect()));
      await settle();
    },
  };

  for (const chat of chats) await send(chat.members[0], chat);
  await checkEverything();
  for (let count = 1; count <= operations; count++) {
    const kind = oneOf(KINDS);
    await actions[kind](oneOf(present()));
    if (['lose', 'recover', 'restore'].includes(kind) || count % 10 === 0) await checkReceipts();
    if (count % OPERATIONS_PER_CHECK === 0 || count === operations) await checkEverything();
  }
}
