import { sourceOfBytes } from '@eme/client/core/files';
import { unwrap, type Device } from '../support/device';
import { createWorld } from '../support/setup';
import { until } from '../support/until';

export const ALL = { kind: 'all', ids: [] };
export const named = (kind, ...people: Device[]) => ({ kind, ids: people.map(({ id }) => id) });

export const queuePost = async (device: Device, text, audience = ALL, more = {}) =>
  unwrap(await device.blurbs.own.post({ text, color: 'paper', audience, ...more }));

export const editList = async (device: Device, listId, before: Device[], after: Device[]) =>
  unwrap(await device.blurbs.lists.change(listId, named('', ...before).ids, named('', ...after).ids));

/** Changes the newest blurb's writing, and waits for the server. */
export async function rewrite(device: Device, change) {
  const [{ blurbId, writing }] = device.blurbs.own.circles();
  unwrap(await device.blurbs.own.edit(blurbId, { writing: { ...writing, ...change } }));
  await device.drained();
}

export async function blurbFrom(reader: Device, author: Device, text?: string) {
  await until(
    () => reader.blurbText(author) !== undefined && reader.blurbText(author) === (text ?? reader.blurbText(author)),
  );
  return reader.blurbs.feed.blurbOf(author.id);
}

export const statesOf = (world, className) =>
  world.db.selectFrom('states').selectAll().where('class', '=', className).execute();

export async function wrappedDevices(world) {
  const wraps = world.db.selectFrom('stateWraps').select('deviceId').where('slot', 'like', 'blurb:%');
  return (await wraps.where('opens', '=', 1).execute()).map(({ deviceId }) => deviceId);
}

export const pictureOf = async (device: Device, content: string) =>
  unwrap(
    await device.blurbs.pictures.add({
      kind: 'photo',
      mime: 'image/jpeg',
      source: sourceOfBytes(Buffer.from(content)),
    }),
  );

/** Ada and her friends, who are not each other's. */
export async function club(...names: string[]) {
  const world = await createWorld();
  const [ada, ...friends] = await Promise.all(['Ada Lind', ...names].map((name) => world.signUp(name)));
  for (const friend of friends) await world.befriend(ada, friend);
  return { world, ada, friends };
}
