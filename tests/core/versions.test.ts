import { expect, test } from 'vitest';
import { eventually, twoFriends } from '../support/setup';

const withoutProtocol = (frame: any) => [{ ...frame, data: frame.data && { ...frame.data, protocol: undefined } }];

test.each([
  ['outgoing', 'app_outdated'],
  ['incoming', 'server_outdated'],
])('a hello whose %s frame names no protocol is refused as %s, and nothing is lost', async (direction, code) => {
  const { ada, bo, chatId } = await twoFriends();
  ada.faults[direction] = withoutProtocol;
  ada.core.connection.drop();
  await eventually(() => ada.session.connectionProblem.getState()?.code).toBe(code);
  const id = await ada.queue(chatId, 'waits for the update');
  expect(ada.core.outbox.items.get(id)).toMatchObject({ state: 'sending', attempts: 0 });

  ada.faults[direction] = undefined;
  await bo.message(chatId, 'waits for the update');
  await eventually(() => ada.session.connectionProblem.getState()).toBeNull();
});
