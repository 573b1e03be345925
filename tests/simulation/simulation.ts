import { DAY, HOUR, MINUTE } from '@eme/protocol/core/time';
import { sweepExpiredEntries } from '@eme/server/features/chat/deadlines';
import fc from 'fast-check';
import type { Device } from '../support/device';
import { until } from '../support/until';
import { World } from '../support/world';
import { checkAgreement, type Intents } from './agreement';

const PEOPLE = 5;
const OPERATIONS_PER_CHECK = 250;
const CATCH_UP_MS = 20_000;

const WEIGHTS = {
  send: 50,
  react: 10,
  poll: 4,
  vote: 8,
  edit: 8,
  forward: 4,
  timer: 2,
  delete: 8,
  read: 8,
  membership: 5,
  network: 5,
  frames: 6,
  kill: 4,
  device: 1,
  day: 1,
  server: 1,
};
const KINDS = Object.entries(WEIGHTS).flatMap(([kind, weight]) => Array(weight).fill(kind));

/** Real clients and the real server, with things going wrong. `sabotage` puts a fault into each device, to show that it is caught. */
export async function simulate(seed: number, operations: number, sabotage?: (device: Device) => void) {
  const dice = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: operations * 10 });
  const roll = (sides: number) => dice.pop() % sides;
  const oneOf = <Item>(items: Item[]) => items[roll(items.length || 1)];

  const world = await World.create({ LOG_LEVEL: 'error' });
  const intents: Intents = { messages: [], reactions: new Map(), votes: new Map(), edits: new Map() };
  const restarts = new Map<Device, Promise<void>>();
  try {
    const firsts = await Promise.all(Array.from({ length: PEOPLE }, (_, n) => world.signUp(`Person${n}`)));
    for (const [n, a] of firsts.entries()) for (const b of firsts.slice(0, n)) await world.befriend(a, b);
    const founders = new Map<string, string[]>();
    for (const members of [firsts.slice(0, 3), firsts.slice(1)]) {
      const groupId = await members[0].startChat(members.slice(1));
      founders.set(
        groupId,
        members.map(({ id }) => id),
      );
      intents.messages.push({
        device: members[0],
        chatId: groupId,
        text: 'welcome',
        id: await members[0].say(groupId, 'welcome'),
      });
    }
    firsts.forEach((device) => sabotage?.(device));

    const chatOf = (device: Device, type?: string) =>
      oneOf(
        device.session.chat.chats.table
          .all()
          .filter((chat) => chat.memberIds.includes(device.id) && (type ?? chat.type) === chat.type),
      );

    async function recentMessage(device: Device, isOwn: boolean) {
      const [chat, back] = [chatOf(device), roll(6)];
      const found = [];
      await device.core.store.transact((tx) =>
        device.session.chat.chats.timelines.walkBack(tx, chat.id, (item) => {
          if (item.type === 'message' && (!isOwn || item.senderId === device.id)) found.push(item);
          return found.length <= back;
        }),
      );
      return { chatId: chat.id, message: found.at(-1) };
    }

    const actions: Record<string, (device: Device, count: number) => unknown> = {
      async send(device, count) {
        const intent = { device, chatId: chatOf(device).id, text: `message ${count}`, id: undefined };
        intents.messages.push(intent);
        const result = await device.session.chat.outbound.send(intent.chatId, { kind: 'text', text: intent.text });
        if (result.ok) intent.id = result.value;
      },
      async react(device) {
        const emoji = oneOf(['👍', '❤️', null]);
        const { chatId, message } = await recentMessage(device, false);
        if (message) await device.session.chat.actions.react(chatId, message.key, emoji);
      },
      async poll(device, count) {
        const intent = { device, chatId: chatOf(device).id, text: `poll ${count}`, id: undefined };
        intents.messages.push(intent);
        const poll = { text: intent.text, choices: ['a', 'b', 'c'], allowsSeveral: roll(2) === 0 };
        const result = await device.session.polls.send(intent.chatId, poll);
        if (result.ok) intent.id = result.value;
      },
      async vote(device) {
        const [chatId, position] = [chatOf(device).id, roll(3)];
        const poll = (await device.messages(chatId)).findLast(({ content }) => content.kind === 'poll');
        if (poll) await device.session.polls.toggle(chatId, poll.key, position);
      },
      async edit(device, count) {
        const { chatId, message } = await recentMessage(device, true);
        if (message) await device.session.chat.edits.edit(chatId, message, { text: `edit ${count}` });
      },
      async forward(device) {
        const chatIds = [chatOf(device).id, chatOf(device).id];
        const { message } = await recentMessage(device, false);
        if (message) await device.session.chat.forwarding.forward([message], chatIds);
      },
      timer: (device) => device.session.chat.timers.set(chatOf(device).id, oneOf([null, HOUR, 7 * DAY])),
      async delete(device) {
        const unsent = oneOf(
          intents.messages.filter((each) => each.device === device && device.core.outbox.items.get(each.id)),
        );
        const { message } = await recentMessage(device, true);
        const intent = unsent ?? (message && intents.messages.find(({ id }) => id === message.id));
        if (!intent) return;
        intent.mayBeDeleted = true;
        await device.session.chat.actions.takeBack(intent.chatId, intent.id);
      },
      read: (device) => device.session.chat.receipts.markRead(chatOf(device).id),
      membership(device) {
        const [group, { id: userId }] = [chatOf(device, 'group'), oneOf(firsts)];
        const change = group?.memberIds.includes(userId)
          ? { type: 'remove', userId }
          : { type: 'add', userIds: [userId] };
        if (group && (change.type === 'add' || group.memberIds.length > 2))
          return device.session.chat.groups.change(group.id, change);
      },
      network: (device) => device.setOnline(roll(3) > 0),
      frames(device) {
        const [direction, copies] = [oneOf(['incoming', 'outgoing']), oneOf([0, 2])];
        device.faults[direction] = (frame) => {
          if (frame.type === 'hello') return [frame];
          device.faults[direction] = undefined;
          // A lost request or reply is noticed after 15 s of silence; this skips the wait.
          if (copies === 0 && frame.ref !== undefined)
            setImmediate(() => device.client.session?.core.connection.drop());
          return Array(copies).fill(frame);
        };
      },
      kill(device) {
        let writesLeft = roll(6);
        device.faults.write = () => {
          if (writesLeft-- > 0) return;
          device.faults.write = undefined;
          restarts.set(device, device.restart());
        };
      },
      async device({ handle, credentials }) {
        if (world.devices.filter((each) => each.handle === handle).length === 3) return;
        const added = await world.device(handle);
        // Just after a restart, a kept-alive connection to the old server fails once.
        await until(async () => (await added.client.signIn(world.url, credentials)).ok);
        await added.synced();
        recordIntents(added);
      },
      day: () => world.advance(DAY + MINUTE),
      server: () => world.restartServer(),
    };

    /** Notes what each sealed reaction, vote, edit and forwarded copy says, which the server's log cannot. */
    function recordIntents(device: Device) {
      const watch = ({ core }) =>
        core.outbox.items.rows.subscribe((items) =>
          items.forEach(({ id, kind, queue, payload }) => {
            if (kind === 'edit') intents.edits.set(id, payload);
            if (payload?.forwarded && !intents.messages.some((intent) => intent.id === id))
              intents.messages.push({ device, chatId: queue, text: payload.text, id });
            if (kind === 'reaction') intents.reactions.set(id, payload);
            if (kind === 'annotation') intents.votes.set(id, payload);
          }),
        );
      watch(device);
      device.onStart = () => watch(device);
    }
    firsts.forEach(recordIntents);

    async function check() {
      for (const device of world.devices)
        Object.assign(device.faults, { incoming: undefined, outgoing: undefined, write: undefined });
      await Promise.all(restarts.values());
      await Promise.all(world.devices.map((device) => device.reconnect()));
      for (const device of world.devices.filter(({ core }) => core.settings.access !== 'approved'))
        await world.approve(
          firsts.find(({ id }) => id === device.id),
          device,
        );
      for (const { core, session } of world.devices) {
        // What cannot be sent because its sender was removed is removed, as the user would.
        await until(async () => {
          const failed = core.outbox.items.all().filter(({ state }) => state === 'failed');
          for (const { id, queue, reason } of failed) {
            if (!['not_found', 'forbidden'].includes(reason)) await session.chat.outbound.retry(id);
            else {
              for (const intent of intents.messages) intent.mayBeDeleted ||= intent.id === id;
              await session.chat.actions.takeBack(queue, id);
            }
          }
          return core.outbox.items.all().length === 0;
        });
      }
      await Promise.all(world.devices.map(({ core }) => core.sync.run()));
      await sweepExpiredEntries(world.server.context);
      await Promise.all(world.devices.map(({ session }) => session.chat.expiry.sweep()));
      // A device that has just been approved gets its history from the others, which takes a moment.
      const giveUpAt = Date.now() + (world.devices.length > PEOPLE ? CATCH_UP_MS : 0);
      for (;;) {
        try {
          return await checkAgreement(world, intents, founders);
        } catch (error) {
          if (Date.now() >= giveUpAt) throw error;
          await new Promise((resolve) => setTimeout(resolve, 250));
        }
      }
    }

    for (let count = 1; count <= operations; count++) {
      const device = oneOf(world.devices);
      await restarts.get(device);
      try {
        // A device has no chats until it is approved, which happens at the next check.
        const kind = oneOf(KINDS);
        if (chatOf(device)) await actions[kind](device, count);
      } catch (error) {
        if (!/store is closed|not signed in|device is dead/.test(error.message)) throw error;
      }
      await new Promise((resolve) => setTimeout(resolve, roll(3)));
      if (count % OPERATIONS_PER_CHECK === 0 || count === operations) await check();
    }
  } finally {
    await Promise.allSettled(restarts.values());
    await world.close();
  }
}
