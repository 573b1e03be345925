import { CLUSTER, clusterStorage } from '../support/cluster';
import { createWorld } from '../support/setup';
import { createBucket } from './services';

/** Two servers that share their storage and nothing else. Ada is on the first, and her friend Bo on the second. */
export async function twoServers(settings: Record<string, string> = {}) {
  const shared = { ...(await clusterStorage({})), ...(await createBucket(CLUSTER.s3)), ...settings };
  // They start together, on a database that has no tables yet.
  const [north, south] = await Promise.all([createWorld(shared), createWorld(shared)]);
  const [ada, bo] = await Promise.all([north.signUp('Ada Lind'), south.signUp('Bo Berg')]);
  const chatId = await north.befriend(ada, bo);
  await ada.say(chatId, 'hi');
  await bo.message(chatId, 'hi');
  return { north, south, ada, bo, chatId };
}
