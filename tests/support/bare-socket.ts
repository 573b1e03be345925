import { once } from 'node:events';
import { PROTOCOL_VERSION } from '@eme/protocol/core/socket';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { readWire, writeWire } from './wire';

export async function rawSocket(world) {
  const socket = new WebSocket(`${world.url.replace('http', 'ws')}/socket`);
  onTestFinished(() => socket.terminate());
  const closed = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');
  async function ask(frame) {
    socket.send(typeof frame === 'string' || Buffer.isBuffer(frame) ? frame : writeWire(frame));
    const [raw, isBinary] = await once(socket, 'message');
    return readWire(isBinary ? raw : `${raw}`);
  }
  return { socket, ask, closed };
}

/** Takes the device's place on a bare socket. */
export async function socketAs(world, device) {
  const { accessToken } = device;
  await device.kill();
  const raw = await rawSocket(world);
  expect(await raw.ask({ type: 'hello', ref: 1, data: { protocol: PROTOCOL_VERSION, accessToken } })).toHaveProperty(
    'data.epoch',
  );
  return { ...raw, accessToken };
}

export async function envelopeFrom(device, scope, userIds, content = { kind: 'text', text: 'hi' }) {
  const header = { class: 'message', scope, id: device.session.chat.chats.newId() };
  return (await device.core.sealer.seal({ header, content, userIds })).envelope;
}
