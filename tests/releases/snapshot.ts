import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { Device } from '../support/device';
import type { World } from '../support/world';

export const SERVER_ALIAS = 'http://chat.eme.test';

function readFolder(folder: string) {
  const entries = existsSync(folder) ? readdirSync(folder, { recursive: true, withFileTypes: true }) : [];
  const paths = entries.filter((entry) => entry.isFile()).map(({ parentPath, name }) => join(parentPath, name));
  return paths.map((path) => [relative(folder, path), readFileSync(path).toString('latin1')]);
}

function writeFolder(folder: string, files: string[][]) {
  for (const [path, content] of files) {
    mkdirSync(dirname(join(folder, path)), { recursive: true });
    writeFileSync(join(folder, path), content, 'latin1');
  }
}

/** Stops the world, and saves all that its server and devices have stored. */
export async function saveSnapshot(world: World, path: string) {
  await Promise.all(world.devices.map((device) => device.kill()));
  await world.server.stop();
  const devices = world.devices.map(({ handle, disk }) => ({
    handle,
    secrets: [...disk.secrets],
    stores: [...disk.stores].map(([name, records]) => [name, [...records]]),
    files: readFolder(disk.directory),
  }));
  writeFileSync(path, gzipSync(JSON.stringify({ savedAt: world.now(), server: readFolder(world.dataDir), devices })));
}

/** Puts a snapshot in an empty world's place, at the time that it was saved. The devices start offline. */
export async function loadSnapshot(world: World, path: string) {
  const { savedAt, server, devices } = JSON.parse(gunzipSync(readFileSync(path)).toString());
  await world.server.stop();
  writeFolder(world.dataDir, server);
  world.serverAlias = SERVER_ALIAS;
  world.skewMs = savedAt - Date.now();
  await world.startServer();
  for (const { handle, secrets, stores, files } of devices) {
    const device = new Device(world, handle);
    for (const [name, value] of secrets) device.disk.secrets.set(name, value);
    for (const [name, records] of stores) device.disk.stores.set(name, new Map(records));
    writeFolder(device.disk.directory, files);
    world.devices.push(device);
    device.setOnline(false);
    await device.start();
  }
  return world.devices;
}
