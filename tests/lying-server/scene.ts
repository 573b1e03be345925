import { pairIdOf } from '@eme/protocol/core/ids';
import fc from 'fast-check';
import type { Device } from '../support/device';
import type { World } from '../support/world';
import { HeldKey } from './held-key';
import { Liar } from './liar';
import { Witness } from './witness';

const ROLLS_PER_OPERATION = 12;

export type Scene = Awaited<ReturnType<typeof setScene>>;
/** By name. Each gets the phone whose turn it is, and a genuine and a forged text that no other operation has. */
export type Operations = Record<string, (phone: Device, text: string, forged: string) => unknown>;

/** Three friends, each with a second device that will be stolen, on a server that lies and holds their passwords. */
export async function setScene(world: World, seed: number, operations: number) {
  const dice = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: operations * ROLLS_PER_OPERATION });
  const roll = (sides: number) => dice.pop() % sides;
  const oneOf = <Item>(items: Item[]) => items[roll(items.length || 1)];

  const phones = await Promise.all(['Ada', 'Bo', 'Cy'].map((name) => world.signUp(name)));
  const eve = await world.signUp('Eve');
  const outsider = { userId: eve.id, identity: eve.core.deviceLists.own.identity };
  const evesKey = Object.assign(HeldKey.takeFrom(eve), { removedId: undefined });
  await eve.kill();
  for (const [index, a] of phones.entries())
    for (const b of phones.slice(0, index)) await a.say(await world.befriend(a, b), 'hello');
  const groupId = await phones[0].startChat(phones.slice(1), 'Club');
  await phones[0].say(groupId, 'welcome');
  await phones[0].verify(phones[1]);
  const spares = new Map<Device, Device>();
  for (const phone of phones) spares.set(phone, await world.approvedDevice(phone));
  const lists = new Map(phones.map((phone) => [phone.id, phone.core.deviceLists.own]));

  const liar = new Liar(world);
  liar.keys.push(evesKey);
  const witness = new Witness(liar.keys);
  for (const phone of phones) {
    await phone.core.deviceLists.refresh(phones.map(({ id }) => id));
    // What was sealed before the lying began was for devices that nobody had stolen yet.
    phone.traffic.length = 0;
    liar.intercept(phone);
    witness.watch(phone);
  }

  const stolen = new Map<string, HeldKey>();
  const sent: { from: Device; chatId: string; id: string }[] = [];
  const undos: (() => Promise<unknown>)[] = [];
  const other = (phone: Device) => oneOf(phones.filter((each) => each !== phone));
  const chatWith = (phone: Device, { id }: { id: string }) => (roll(3) === 0 ? groupId : pairIdOf(phone.id, id));
  /** Lists the key, and shows these entries as its account's to someone, who may be the owner. */
  async function present(key: HeldKey, entriesFor: (truth: any[]) => any[], viewer = oneOf(phones)) {
    key.entriesFor = entriesFor;
    await liar.list(key);
    liar.show(viewer, key.userId, (truth) => ({ ...truth, entries: entriesFor(truth.entries) }));
  }

  const people = { phones, spares, lists, groupId, eve, evesKey, outsider };
  return { world, liar, witness, ...people, stolen, sent, undos, roll, oneOf, other, chatWith, present };
}
