import assert from 'node:assert/strict';
import { statusOf } from '@eme/client/features/chat/model';
import { DAY, MINUTE } from '@eme/protocol/core/time';
import fc from 'fast-check';
import { restoreFrom, takeBackup } from '../hosting/support';
import { unwrap, type Device } from '../support/device';
import { eventually, threeFriends } from '../support/setup';

const OPERATIONS_PER_CHECK = 50;
const WEIGHTS = { send: 60, read: 14, network: 14, lose: 4, recover: 4, restore: 2, day: 2 };
const KINDS = Object.entries(WEIGHTS).flatMap(([kind, weight]) => Array(weight).fill(kind));

interface Person {
  /** Their only device. While it is lost, `held` has what it showed. */
  device: Device;
  held?: Map<string, string[]>;
  words: string[];
}

/** Three people with one device and a recovery phrase each. Devices are lost and recovered, and the server is restored. */
export async function simulateDisasters(seed: number, operations: number) {
  const dice = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: operations * 20 });
  const oneOf = <Item>(items: Item[]) => items[dice.pop() % items.length];

  const { world, ada, bo, cy } = await threeFriends();
  await world.befriend(bo, cy);
  const people: Person[] = [];
  for (const device of [ada, bo, cy]) people.push({ device, words: await device.makePhrase() });
  const groupId = await ada.startChat([bo, cy], 'Trip');
  const chats = [{ id: groupId, members: people, texts: [] as string[] }];
  for (const [index, first] of people.entries()) {
    const second = people[(index + 1) % people.length];
    chats.push({ id: first.device.chatIdWith(second.device), members: [first, second], texts: [] });
  }
  const present = () => people.filter(({ held }) => !held);
  const chatsOf = (person: Person) => chats.filter(({ members }) => members.includes(person));
  const textsOf = async ({ device, held }: Person, chatId: string) => held?.get(chatId) ?? device.texts(chatId);

  async function send(person: Person, chat = oneOf(chatsOf(person))) {
    const text = `${person.device.handle} ${chat.texts.length}`;
    await person.device.queue(chat.id, text);
    chat.texts.push(text);
  }

  async function settle(some = present()) {
    await Promise.all(some.map(({ device }) => device.reconnect().then(() => device.drained())));
  }

  async function checkReceipts() {
    for (const person of present()) {
      for (const { id, members } of chatsOf(person).filter((chat) => chat.id !== groupId)) {
        const { theirs } = person.device.chat(id);
        const own = (await person.device.messages(id)).filter(({ senderId }) => senderId === person.device.id);
        const shown = await textsOf(
          members.find((member) => member !== person),
          id,
        );
        const said = own.filter((message) => statusOf(message, theirs) !== 'sent').map(({ content }) => content.text);
        assert.deepEqual(
          said.filter((text) => !shown.includes(text)),
          [],
          'a receipt is false',
        );
      }
    }
  }

  async function recover(person: Person) {
    person.device = await world.recoveredDevice(person.device, person.words);
    person.held = undefined;
    const { devices } = person.device.session.trust;
    unwrap(await devices.remove(devices.all()[1].id));
    await eventually(() => chatsOf(person).every(({ id }) => person.device.chat(id))).toBe(true);
  }

  async function checkEverything() {
    for (const person of people.filter(({ held }) => held)) await recover(person);
    await settle();
    for (const person of people)
      for (const { id, texts } of chatsOf(person))
        await eventually(async () => (await textsOf(person, id)).toSorted()).toEqual(texts.toSorted());
  }

  const actions: Record<string, (person: Person) => unknown> = {
    send: (person) => send(person),
    read: (person) => person.device.session.chat.receipts.markRead(oneOf(chatsOf(person)).id),
    network: ({ device }) => device.setOnline(oneOf([true, true, false])),
    day: () => world.advance(DAY + MINUTE),
    recover: () => people.some(({ held }) => held) && recover(oneOf(people.filter(({ held }) => held))),
    /** What a lost device had not backed up is promised to nobody. */
    async lose(person) {
      if (present().length === 1) return;
      await settle([person]);
      const { device } = person;
      await device.backUp();
      device.setOnline(false);
      const shown = await Promise.all(chatsOf(person).map(async ({ id }) => [id, await device.texts(id)] as const));
      await device.kill();
      person.held = new Map(shown);
    },
    /** The messages after the backup are in direct chats, where each has reached either nobody or everybody. */
    async restore(away) {
      await checkEverything();
      const backup = await takeBackup(world);
      away.device.setOnline(false);
      const writers = people.filter((person) => person !== away);
      for (const writer of writers)
        for (const chat of chatsOf(writer)) if (chat.id !== groupId) await send(writer, chat);
      await settle(writers);
      await restoreFrom(world, backup);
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
