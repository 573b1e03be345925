import { expect, onTestFinished } from 'vitest';
import { World } from './world';

/** A world that lasts for the current test. */
export async function createWorld(environment?: Record<string, string>) {
  const world = await World.create(environment);
  onTestFinished(() => world.close());
  return world;
}

/** Ada and Bo, who are contacts with an empty chat. */
export async function twoFriends(environment?: Record<string, string>) {
  const world = await createWorld(environment);
  const [ada, bo] = await Promise.all([world.signUp('Ada Lind'), world.signUp('Bo Berg')]);
  return { world, ada, bo, chatId: await world.befriend(ada, bo) };
}

export const eventually = <Value>(read: () => Value) => expect.poll(read, { interval: 10, timeout: 30_000 });

/** The code that an action's result, or a thrown refusal, carries. */
export async function codeOf(outcome: Promise<any>) {
  const settled = await outcome.catch((error) => error);
  return settled?.problem?.code;
}

/** Ada, with Bo and Cy as her friends. */
export async function threeFriends() {
  const { world, ada, bo, chatId } = await twoFriends();
  const cy = await world.signUp('Cy Dahl');
  await world.befriend(ada, cy);
  return { world, ada, bo, cy, chatId };
}
