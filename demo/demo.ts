import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { RunningServer } from '@eme/server/server';
import { CAST } from './cast';
import { startDemoFriend } from './friend';

/** Removed when the process ends. */
export function throwawayDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'eme-demo-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Signs the demo accounts up. Each then writes to whoever signs up after them. Gives the way to stop them. */
export async function addDemoFriends({ url, context }: RunningServer) {
  const friends = await Promise.all(CAST.map((role) => startDemoFriend(url, role)));
  // They are each other's friends, so that the plan has faces and the poll has votes from the start.
  for (const { session } of friends) {
    for (const other of friends)
      if (other.session !== session) await session.relations.setStance(other.session.userId, 'open');
  }
  context.hooks.profileChanged.add(async (work, userId) => {
    const user = await work.db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
    if (user.updatedAt === user.createdAt)
      work.afterCommit(() => friends.forEach(({ greet }) => void greet(user.handle)));
  });
  return () => Promise.all(friends.map(({ stop }) => stop()));
}
