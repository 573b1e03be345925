import { joinAsGuest } from '@eme/client/features/calls/guest';
import { Link } from '@eme/client/core/net/link';
import { fromBase64 } from '@eme/protocol/core/bytes';
import { packEnvelope } from '@eme/protocol/core/envelope/format';
import { DAY } from '@eme/protocol/core/time';
import { typingCommand } from '@eme/protocol/features/chat/typing';
import {
  GUEST_SOCKET_PATH,
  guestHelloCommand,
  joinCallCommand,
  relayAccessCommand,
  signalCommand,
} from '@eme/protocol/features/calls/api';
import { PARTICIPANT_TIMEOUT_MS } from '@eme/protocol/features/calls/call';
import { expect, test } from 'vitest';
import { createHeadlessPlatform } from '../../headless/platform';
import { unwrap } from '../support/device';
import { createWorld, twoFriends } from '../support/setup';
import { holdsTraceOf } from '../support/traces';
import { until } from '../support/until';
import { World } from '../support/world';
import { bookMeeting } from './booking';
import { ADDRESS, FINGERPRINT, StandInRtc } from './stand-in-rtc';
import { answer, dial, join, rung, watched } from './support';

async function inCall() {
  const friends = await twoFriends();
  const caller = dial(friends.ada, friends.chatId);
  const callee = await answer(friends.bo);
  await Promise.all([caller.connectedTo(1), callee.connectedTo(1)]);
  return { ...friends, caller, callee };
}

test('the server sees no fingerprint or address, and what it alters or replays is not used', async () => {
  const { world, ada, bo, chatId, caller, callee } = await inCall();
  for (const secret of [FINGERPRINT, ADDRESS])
    expect(holdsTraceOf(secret, [...ada.traffic, ...bo.traffic])).toBe(false);
  const recorded = bo.traffic
    .filter((text) => text.startsWith('{"type":"call.signal","data"'))
    .map((text) => JSON.parse(text, (key, value) => (key === 'body' || key === 'box' ? fromBase64(value) : value)));
  expect(recorded).not.toEqual([]);

  // Bo joins the same call again, and is given only the old signals and spoilt new ones.
  const spoil = (frame) => ({
    ...frame,
    data: { ...frame.data, body: frame.data.body.with(-1, frame.data.body.at(-1) ^ 1) },
  });
  let spoilt = 0;
  bo.faults.incoming = (frame) => (frame.type === 'call.signal' && ++spoilt ? [...recorded, spoil(frame)] : [frame]);
  bo.session.calls.current.setState(null, true);
  const again = dial(bo, chatId);
  await again.joined();
  callee.call.hangUp();
  await world.runJobs();
  await until(() => spoilt > 0);
  await bo.reconnect();
  expect(again.rtc.connections.flatMap(({ remoteDescriptions }) => remoteDescriptions)).toEqual([]);

  // The next check repeats what was lost.
  bo.faults.incoming = undefined;
  await world.runJobs();
  await Promise.all([caller.connectedTo(1), again.connectedTo(1)]);
});

test('a call finds a new route after a network change and outlives a restart of the server', async () => {
  const { world, ada, bo, caller, callee } = await inCall();
  const connections = [caller, callee].map(({ rtc }) => rtc.connections[0]);
  bo.setOnline(false);
  for (const connection of connections) connection.become('disconnected');
  expect(caller.state().peers[0].status).toBe('reconnecting');
  await caller.call.toggle('microphone');
  bo.setOnline(true);
  await Promise.all([caller.connectedTo(1), callee.connectedTo(1)]);
  for (const { remoteDescriptions } of connections) expect(remoteDescriptions.length).toBeGreaterThan(1);
  await until(() => !callee.state().peers[0].streams.microphone);

  await world.restartServer();
  await caller.call.toggle('screen');
  await until(() => callee.state().peers[0].streams.screen);
  expect(ada.session.calls.current.getState().isOver).toBe(false);
});

test('a call ends when a device dies or hangs up offline, and moves when another device joins', async () => {
  const { world, ada, bo, chatId, caller, callee } = await inCall();
  const tablet = await world.approvedDevice(bo);
  await tablet.startChat([ada]);
  const moved = dial(tablet, chatId);
  expect(await callee.ended()).toBe('elsewhere');
  await moved.connectedTo(1);
  tablet.setOnline(false);
  moved.call.hangUp();
  tablet.setOnline(true);
  await caller.ended();

  const second = dial(ada, chatId);
  await (await answer(bo)).connectedTo(1);
  await bo.kill();
  world.advance(PARTICIPANT_TIMEOUT_MS);
  await world.runJobs();
  await second.ended();
  expect(second.rtc.open.size).toBe(0);
});

test('credentials for the relay and signals are only for those in an answered call', async () => {
  const TURN = { TURN_URLS: 'turn:127.0.0.1:3478, turns:127.0.0.1:5349?transport=tcp', TURN_SECRET: 'a'.repeat(16) };
  const { world, ada, bo, chatId } = await twoFriends(TURN);
  const caller = dial(ada, chatId);
  const { id: callId } = await rung(bo);
  const header = { class: 'call', scope: callId, id: callId };
  const early = await ada.core.sealer.sealToDevice({ header, content: {} }, bo.id, bo.core.keys.whole);
  await expect(ada.core.connection.request(signalCommand, packEnvelope(early))).rejects.toThrow('call_over');
  for (const { core } of [ada, bo])
    await expect(core.connection.request(relayAccessCommand, { callId })).rejects.toThrow('call_over');

  await (await answer(bo)).connectedTo(1);
  const [{ urls, username }] = caller.rtc.connections[0].configuration.iceServers;
  expect(urls).toHaveLength(2);
  expect(parseInt(username) * 1000 - world.now()).toBeLessThanOrEqual(3_600_000);
  expect(ada.traffic.join()).not.toContain(TURN.TURN_SECRET);

  await expect(World.create({ TURN_URLS: TURN.TURN_URLS })).rejects.toThrow('needs both TURN_URLS and TURN_SECRET');
  await expect(World.create({ ...TURN, TURN_URLS: 'https://turn.test' })).rejects.toThrow('TURN_URLS must be');
});

test("a booking's room admits its owner and the holder of its link, rings nobody, and closes with the booking", async () => {
  const world = await createWorld();
  const [ada, bo] = await Promise.all([world.signUp('Ada Lind'), world.signUp('Bo Berg')]);
  const platform = { ...createHeadlessPlatform(), retryDelayMs: 5 };
  const knock = (secret: string, rtc = new StandInRtc()) => joinAsGuest(platform, rtc, world.url, secret, 'video');
  const booking = await bookMeeting(world, ada);
  const room = { bookingId: booking.id };
  expect((await knock('0'.repeat(32))).problem.code).toBe('not_found');
  expect(await join(bo, room).ended()).toBe('not_found');

  const rtc = new StandInRtc();
  const guest = watched(unwrap(await knock(booking.secret, rtc)).call, rtc);
  await guest.joined();
  expect(ada.traffic.join()).not.toContain('call.changed');
  await until(() => ada.session.meetings.isGuestWaiting(booking.id));
  const owner = join(ada, room);
  await Promise.all([guest.connectedTo(1), owner.connectedTo(1)]);
  await until(() => !ada.session.meetings.isGuestWaiting(booking.id));
  expect(ada.core.dayKeys.table.get(booking.id)).toBeUndefined();
  expect(await world.db.selectFrom('calls').selectAll().execute()).toMatchObject([
    { bookingId: booking.id, conversationId: null, roomId: booking.callRoomId },
  ]);

  await world.restartServer();
  await guest.call.toggle('screen');
  await until(() => owner.state().peers[0].streams.screen);

  await world.request('POST', `${new URL(booking.link, world.url).pathname}/cancel`, {
    body: { secret: booking.secret },
  });
  await world.runJobs();
  await Promise.all([guest.ended(), owner.ended()]);
  expect((await knock(booking.secret)).problem.code).toBe('meeting_closed');

  const past = await bookMeeting(world, ada);
  world.advance(2 * DAY);
  expect((await knock(past.secret)).problem.code).toBe('meeting_closed');
});

test("a guest's link gives nothing but its own room, even under a real device's public key", async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  const [own, other] = [await bookMeeting(world, ada), await bookMeeting(world, ada)];
  const frames = [];
  const url = world.url.replace('http', 'ws') + GUEST_SOCKET_PATH;
  const link = new Link(createHeadlessPlatform(), url, (frame) => frames.push(frame));
  const key = ada.core.keys.whole;
  await link.request(guestHelloCommand, { secret: own.secret, identityKey: key.identityKey });

  await bo.say(chatId, 'hello');
  await ada.message(chatId, 'hello');
  const enter = (room) => link.request(joinCallCommand, { room, kind: 'voice', participantId: own.id, key });
  await expect(enter({ bookingId: other.id })).rejects.toThrow('not_found');
  await expect(enter({ conversationId: chatId })).rejects.toThrow('device_unapproved');
  await expect(link.request(typingCommand, { conversationId: chatId })).rejects.toThrow('invalid');
  expect(frames).toEqual([]);
});
