import { setTimeout as sleep } from 'node:timers/promises';
import { receiptPauseMs } from '@eme/protocol/features/chat/receipts';
import { typingEvent } from '@eme/protocol/features/chat/typing';
import { ReceiptNews } from '@eme/server/features/chat/receipt-news';
import { createTypingPath } from '@eme/server/features/chat/typing';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { socketAs } from '../support/bare-socket';
import { eventually, twoFriends } from '../support/setup';
import { until } from '../support/until';

const membersOf = (count: number) => new Set(Array.from({ length: count }, (_, index) => `${index}`));

function listening() {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const heard: [string, any][] = [];
  const tell = (topics: string[], _event, data) => heard.push(...topics.map((topic): [string, any] => [topic, data]));
  return { heard, fanOut: { tell } as any };
}

describe('a busy group', () => {
  const sharingIds = membersOf(256);
  const readTo = (userId: string, read: number) => ({
    receipts: new Map([[userId, { delivered: read, read }]]),
    sharingIds,
  });

  test("hears the first receipt at once, and then everyone's as one event that leaves out the hearer's own", () => {
    const { heard, fanOut } = listening();
    const news = new ReceiptNews(fanOut);
    news.add('group', readTo('0', 1));
    expect(heard.splice(0)).toHaveLength(255);

    for (const userId of sharingIds) news.add('group', readTo(userId, userId === '7' ? 9 : 2));
    expect(heard).toEqual([]);
    vi.advanceTimersByTime(receiptPauseMs(256));
    expect(heard).toHaveLength(256);
    for (const [userId, { receipt }] of heard) expect(receipt.read).toBe(userId === '7' ? 2 : 9);
  });

  test('hears the receipts that were being held when its server stops', () => {
    const { heard, fanOut } = listening();
    const news = new ReceiptNews(fanOut);
    for (const read of [1, 2]) news.add('group', readTo('0', read));
    news.stop();
    expect(heard.at(-1)[1].receipt.read).toBe(2);
    expect(vi.getTimerCount()).toBe(0);
  });

  test.each([
    [22, 22],
    [256, 2],
  ])('of %i members who all type is told of %i in each interval', async (members, told) => {
    const { heard, fanOut } = listening();
    const sharingIds = membersOf(members);
    const type = createTypingPath({ fanOut } as any, { current: async () => ({ sharingIds }) } as any);
    for (let interval = 0; interval < 2; interval++) {
      for (const userId of sharingIds) await type(userId, 'group');
      expect(heard.splice(0)).toHaveLength(told * (members - 1));
      vi.advanceTimersByTime(3001);
    }
  });
});

test("a report reaches the account's other devices, and is not sent back to the one that made it", async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  const laptop = await world.approvedDevice(bo);
  const echoes = [];
  bo.faults.incoming = (frame) => (frame.type === 'receipt' && frame.data.readUpTo && echoes.push(frame), [frame]);
  await ada.say(chatId, 'hello');
  await Promise.all([bo, laptop].map((device) => device.message(chatId, 'hello')));
  await laptop.session.chat.receipts.report();
  await bo.session.chat.receipts.markRead(chatId);
  await eventually(() => laptop.chat(chatId).unread).toBe(0);
  await eventually(() => ada.chat(chatId).theirs.read).toBeGreaterThan(0);
  expect(echoes).toEqual([]);
});

test('a frame that can wait goes with the next one, or by itself when none comes, and keeps its place', async () => {
  const { world, bo } = await twoFriends();
  const { id, core } = bo;
  const { socket } = await socketAs(world, bo);
  const heard = [];
  socket.on('message', (frame) => heard.push(JSON.parse(frame.toString()).data.userId));
  const tell = (userId: string, isUnhurried: boolean) =>
    world.server.context.fanOut.tell([core.deviceId], typingEvent, { conversationId: id, userId }, isUnhurried);

  tell('first', true);
  await sleep(50);
  expect(heard).toEqual([]);
  tell('second', false);
  await until(() => heard.length === 2);
  tell('third', true);
  await until(() => heard.length === 3);
  expect(heard).toEqual(['first', 'second', 'third']);
});
