import { ciphertextIn } from '@eme/protocol/core/envelope/body';
import { unwrap, type Device } from './device';
import { threeFriends } from './setup';

/** What each item of a timeline says: a message's text, or the name of its line. */
export const linesOf = async (device: Device, chatId: string) =>
  (await device.timeline(chatId)).map(
    (item: any) => item.content?.text || (item.content?.kind ?? item.notice ?? item.type),
  );

/** Ada, Bo and Cy in a group that all of them have received. */
export async function groupOfThree() {
  const friends = await threeFriends();
  const { ada, bo, cy } = friends;
  const groupId = await ada.startChat([bo, cy], 'Trip');
  await ada.say(groupId, 'welcome');
  for (const device of [bo, cy]) await device.message(groupId, 'welcome');
  return { ...friends, groupId };
}

export const noticeTextsOf = (device: Device) =>
  device.core.notices.table.all().flatMap((notice: any) => notice.lines?.map(({ text }) => text) ?? []);

/** The start of each, which is enough to know it by, and is not split between a database's pages. */
export const ciphertextsIn = async (world, chatId: string): Promise<Buffer[]> =>
  (await world.db.selectFrom('entries').select('body').where('logId', '=', chatId).orderBy('seq').execute()).flatMap(
    ({ body }) => (body ? [Buffer.from(ciphertextIn(body).subarray(0, 48))] : []),
  );

export async function searchOn(device: Device, query: string) {
  let found = [];
  unwrap(await device.session.chat.search(query, undefined, (hits) => Boolean((found = hits))));
  return found.map(({ message }) => message.content.text);
}
