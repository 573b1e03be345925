import { parseRevision } from '@eme/protocol/features/chat/group-revision';
import { transact } from '@eme/server/core/database/database';
import { headOf, storeRevision } from '@eme/server/features/chat/group-revisions';
import type { Device } from './device';
import { threeFriends } from './setup';
import type { World } from './world';

/** A chat as a short story: each message's text, and each line's name. */
export const linesOf = async (device: Device, chatId: string) =>
  (await device.timeline(chatId)).map((item: any) => item.content?.text ?? item.notice ?? item.type);

/** The server stores a revision that an honest one would have refused. */
export const plant = (world: World, groupId: string, signed) =>
  transact(world.db, async (work) =>
    storeRevision(
      world.server.context,
      work,
      parseRevision(groupId, signed),
      (await headOf(work.db, groupId))?.revision,
    ),
  );

export async function addFriend(world: World, of: Device, name: string) {
  const friend = await world.signUp(name);
  await world.befriend(of, friend);
  return friend;
}

/** Ada's group "Trip" with Bo and Cy, in which she has said hello. */
export async function trio() {
  const friends = await threeFriends();
  const { ada, bo, cy } = friends;
  const groupId = await ada.startChat([bo, cy], 'Trip');
  await ada.say(groupId, 'hello');
  await Promise.all([bo.message(groupId, 'hello'), cy.message(groupId, 'hello')]);
  const change = (by: Device, asked) => by.session.chat.groups.change(groupId, asked);
  return { ...friends, groupId, change };
}
