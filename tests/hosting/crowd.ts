import { once } from 'node:events';
import { Agent, request, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { backoffMs } from '@eme/client/core/concurrency';
import { chunk } from '@eme/protocol/core/collections';
import { REQUEST_TIMEOUT_MS, PROTOCOL_VERSION } from '@eme/protocol/core/socket';
import { transact } from '@eme/server/core/database/database';
import { addReaders, createLog } from '@eme/server/core/logs/append';
import { newId } from '@eme/server/core/random';
import { startSession } from '@eme/server/core/sessions';
import { WebSocket } from 'ws';
import type { Device } from '../support/device';
import type { World } from '../support/world';

const MAX_TRIES = 8;

/** Signed-in devices of as many accounts, copied from a real one: signing each up would take minutes. */
export async function seedCrowd(world: World, model: Device, size: number) {
  const user = await world.db.selectFrom('users').selectAll().where('id', '=', model.id).executeTakeFirst();
  const device = await world.db.selectFrom('devices').selectAll().where('userId', '=', model.id).executeTakeFirst();
  const tokens: string[] = [];
  for (const ids of chunk(Array.from({ length: size }, newId), 500)) {
    await transact(world.db, async (work) => {
      for (const id of ids) {
        const deviceId = newId();
        await work.db
          .insertInto('users')
          .values({ ...user, id, email: id, handle: id })
          .execute();
        await work.db
          .insertInto('devices')
          .values({ ...device, id: deviceId, userId: id })
          .execute();
        await createLog(work, id);
        await addReaders(work, id, [id]);
        const { sessionId, accessToken } = await startSession({ ...world.server.context, db: work.db }, id);
        await work.db.updateTable('sessions').set({ deviceId }).where('id', '=', sessionId).execute();
        tokens.push(accessToken);
      }
    });
  }
  return tokens;
}

/** The requests that a real device makes on reconnecting. */
export async function recordSync(device: Device) {
  const requests: { method: string; url: string; body?: string }[] = [];
  device.faults.http = (path, { method, body }, pass) => {
    const request = { method, url: path, body: body as string };
    requests.push(request);
    return pass().then((response) => ((request.url = response.url), response));
  };
  await device.reconnect();
  device.faults.http = undefined;
  return requests;
}

/** Connects and syncs as the client does: on connections of its own, with the same time limit and backoff. */
export async function reconnect(url: string, accessToken: string, requests: Awaited<ReturnType<typeof recordSync>>) {
  const inTime = () => ({ signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  for (let tries = 1; ; tries++) {
    const socket = new WebSocket(`${url.replace('http', 'ws')}/socket`).on('error', () => undefined);
    const agent = new Agent({ keepAlive: true });
    try {
      const greeting = inTime();
      await once(socket, 'open', greeting);
      socket.send(JSON.stringify({ type: 'hello', ref: 1, data: { protocol: PROTOCOL_VERSION, accessToken } }));
      const { problem } = JSON.parse((await once(socket, 'message', greeting))[0]);
      if (problem) throw new Error(problem.code);
      for (const { method, url, body } of requests) {
        const headers = { authorization: `Bearer ${accessToken}`, ...(body && { 'content-type': 'application/json' }) };
        const sent = request(url, { method, headers, agent, ...inTime() }).end(body);
        const [response] = (await once(sent, 'response')) as [IncomingMessage];
        const reply = await text(response);
        if (response.statusCode !== 200) throw new Error(reply);
      }
      return { socket, tries };
    } catch (error) {
      socket.terminate();
      if (tries === MAX_TRIES) throw error;
      await sleep(backoffMs(500, tries, Math.random()));
    } finally {
      agent.destroy();
    }
  }
}
