import type { LiveCall } from '@eme/client/features/calls/live-call';
import { RING_MS } from '@eme/protocol/features/calls/call';
import { expect, test } from 'vitest';
import { unwrap } from '../support/device';
import { createWorld, twoFriends } from '../support/setup';
import { until } from '../support/until';
import { StandInRtc } from './stand-in-rtc';
import { answer, callLines, dial, join, noticeTypes, ringOn, rung, watched } from './support';

test('a call rings on every device, connects only once answered, and leaves a record and a line', async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  const tablet = await world.approvedDevice(bo);
  const caller = dial(ada, chatId);
  await until(() => [bo, tablet].every((device) => ringOn(device) && noticeTypes(device).includes('ring')));
  expect(caller.rtc.connections).toEqual([]);
  expect(ada.traffic.join()).not.toContain('call.signal');

  const callee = await answer(bo);
  await Promise.all([caller.connectedTo(1), callee.connectedTo(1)]);
  await until(() => !ringOn(tablet) && !noticeTypes(tablet).includes('ring'));
  world.advance(20_000);
  callee.call.hangUp();
  expect(await caller.ended()).toBe('answered');
  for (const { rtc } of [caller, callee]) {
    expect(rtc.open.size).toBe(0);
    expect(rtc.connections.map(({ connectionState }) => connectionState)).toEqual(['closed']);
  }

  for (const device of [ada, bo, tablet]) expect(await callLines(device, chatId, 1)).toEqual(['answered']);
  expect(ada.chat(chatId).latest.durationMs).toBeGreaterThanOrEqual(20_000);
  expect(await world.db.selectFrom('calls').selectAll().execute()).toMatchObject([
    { conversationId: chatId, bookingId: null, roomId: chatId, kind: 'video', endedAt: expect.any(Number) },
  ]);
  expect(await world.db.selectFrom('callSeats').selectAll().execute()).toEqual([]);
});

test('declined, given up, unanswered and busy calls each say so, and a missed one reaches a device that was away', async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  const declined = dial(ada, chatId);
  bo.session.calls.rings.decline((await rung(bo)).id);
  expect(await declined.ended()).toBe('declined');

  const givenUp = dial(ada, chatId);
  const { id } = await rung(bo);
  givenUp.call.hangUp();
  await until(() => !ringOn(bo));
  expect(await join(bo, { conversationId: chatId }, id).ended()).toBe('call_over');

  bo.setOnline(false);
  const unanswered = dial(ada, chatId);
  await unanswered.joined();
  world.advance(RING_MS);
  await world.runJobs();
  expect(await unanswered.ended()).toBe('unanswered');
  bo.setOnline(true);
  await bo.synced();
  expect(ringOn(bo)).toBeNull();

  const cy = await world.signUp('Cy Dahl');
  const other = dial(cy, await world.befriend(cy, bo));
  await (await answer(bo)).connectedTo(1);
  expect(await dial(ada, chatId).ended()).toBe('busy');
  await other.connectedTo(1);

  expect(await callLines(ada, chatId, 4)).toEqual(['declined', 'unanswered', 'unanswered', 'busy']);
  expect(await callLines(bo, chatId, 4)).toEqual(['declined', 'missed', 'missed', 'missed']);
  await until(() => noticeTypes(bo).join() === 'missed-call');
});

test('two who call each other at once are in one call', async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  await Promise.all([dial(ada, chatId).connectedTo(1), dial(bo, chatId).connectedTo(1)]);
  expect(await world.db.selectFrom('calls').select('id').execute()).toHaveLength(1);
  await until(() => !ringOn(ada) && !ringOn(bo));
});

test('a group call holds four, the fifth is told, and can join once someone leaves', async () => {
  const world = await createWorld();
  const [ada, stranger, ...friends] = await Promise.all(
    ['Ada', 'Zed', 'Bob', 'Cyd', 'Dag', 'Eva'].map((name) => world.signUp(name)),
  );
  for (const friend of friends) await world.befriend(ada, friend);
  const groupId = await ada.startChat([stranger, ...friends], 'Crew');
  const first = dial(ada, groupId);
  const tries = await Promise.all(friends.map(answer));
  await until(() => tries.some(({ state }) => state().ending));
  const fifth = tries.findIndex(({ state }) => state().ending);
  const inside = [first, ...tries.filter((_, index) => index !== fifth)];
  expect(await tries[fifth].ended()).toBe('call_full');
  expect(tries[fifth].rtc.open.size).toBe(0);
  await Promise.all(inside.map((each) => each.connectedTo(3)));
  // The stranger's invitation is still a request.
  expect(stranger.traffic.join()).not.toContain('call.changed');

  first.call.hangUp();
  await inside[1].connectedTo(2);
  const late = await answer(friends[fifth]);
  await Promise.all([late, ...inside.slice(1)].map((each) => each.connectedTo(3)));
});

test('a stranger cannot ring, whatever their app does, and blocking someone ends the call with them', async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  const cy = await world.signUp('Cy Dahl');
  const requestId = await cy.startChat([ada]);
  await cy.say(requestId, 'hello');
  expect(await dial(cy, requestId).ended()).toBe('cannot_ring');
  await cy.core.store.transact((tx) => cy.session.relations.table.patch(tx, ada.id, { theyAreOpen: true }));
  expect(await dial(cy, requestId).ended()).toBe('cannot_ring');
  expect(ada.traffic.join()).not.toContain('call.changed');

  const caller = dial(bo, chatId);
  const callee = await answer(ada);
  await caller.connectedTo(1);
  await ada.session.relations.setStance(bo.id, 'blocked');
  await world.runJobs();
  await Promise.all([caller.ended(), callee.ended()]);
  expect(await dial(bo, chatId).ended()).toBe('cannot_ring');
});

test('a verified contact who has started over does not ring, and is sent nothing', async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  await ada.verify(bo);
  const unknown = await world.startedOverDevice(bo);
  await unknown.startChat([ada]);

  const caller = dial(unknown, chatId);
  await until(() => ada.session.calls.rings.underWay.getState()[chatId]?.isRinging);
  expect(ringOn(ada)).toBeNull();
  const callee = dial(ada, chatId);
  await callee.joined();
  await world.runJobs();
  await until(() => callee.state().peers[0]?.status === 'unapproved');
  expect(caller.rtc.connections.flatMap(({ remoteDescriptions }) => remoteDescriptions)).toEqual([]);
});

test('a denied microphone rings nobody, a denied camera leaves a voice call, and hanging up at the prompt leaves nothing open', async () => {
  const { ada, bo, chatId } = await twoFriends();
  const asking = (ask: StandInRtc['ask']) => Object.assign(new StandInRtc(), { ask });
  const denying = (denied: string) =>
    asking((source) => source === denied && Promise.reject(new DOMException('', 'NotAllowedError')));
  expect(await dial(ada, chatId, denying('microphone')).ended()).toBe('microphone_denied');

  let allow: () => void;
  const prompted = dial(
    ada,
    chatId,
    asking(() => new Promise<void>((resolve) => (allow = resolve))),
  );
  await until(() => allow);
  prompted.call.hangUp();
  allow();
  await ada.reconnect();
  expect(prompted.rtc.open.size).toBe(0);
  expect(bo.traffic.join()).not.toContain('call.changed');

  const caller = dial(ada, chatId, denying('camera'));
  const callee = await answer(bo);
  await callee.connectedTo(1);
  expect(caller.state().problem).toBe('camera_denied');
  expect(Object.keys(callee.state().peers[0].streams)).toEqual(['microphone']);
});

test("a call's line says who called and when, and each person's own time in it", async () => {
  const { world, ada, bo } = await twoFriends();
  const cy = await world.signUp('Cy Dahl');
  await world.befriend(ada, cy);
  const groupId = await ada.startChat([bo, cy], 'Trip');
  await ada.say(groupId, 'calling');
  await until(() => bo.chat(groupId) && cy.chat(groupId));

  const [caller, startedAt] = [dial(ada, groupId), world.now()];
  await caller.joined();
  world.advance(10_000);
  await (await answer(bo)).connectedTo(1);
  world.advance(10_000);
  const late = await answer(cy);
  await late.connectedTo(2);
  world.advance(10_000);
  late.call.hangUp();
  await until(() => caller.state().peers.length === 1);
  world.advance(10_000);
  caller.call.hangUp();

  const tensOfSeconds = [];
  for (const device of [ada, bo, cy]) {
    await callLines(device, groupId, 1);
    const { latest, unread } = device.chat(groupId);
    expect([latest.callerId, unread]).toEqual([ada.id, device === ada ? 0 : 1]);
    expect(latest.startedAt - startedAt).toBeLessThan(10_000);
    tensOfSeconds.push(Math.floor(latest.durationMs / 10_000));
  }
  expect(tensOfSeconds).toEqual([3, 3, 1]);
});

test('a missed call is unread until the chat is read, on any device', async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  const tablet = await world.approvedDevice(bo);
  const caller = dial(ada, chatId);
  await rung(bo);
  caller.call.hangUp();
  for (const device of [ada, bo, tablet]) await callLines(device, chatId, 1);
  expect([ada, bo, tablet].map((device) => device.chat(chatId).unread)).toEqual([0, 1, 1]);

  unwrap(await bo.session.chat.receipts.markRead(chatId));
  await until(() => [bo, tablet].every((device) => device.chat(chatId).unread === 0));
  await until(() => noticeTypes(tablet).length === 0);
});

test('a device that was killed in a call is offered it again, and rejoins with its camera off or hangs up', async () => {
  const { ada, bo, chatId } = await twoFriends();
  const caller = dial(ada, chatId);
  await (await answer(bo)).connectedTo(1);
  async function killAndStart() {
    bo.setOnline(false);
    await bo.kill();
    bo.setOnline(true);
    await bo.start();
    await until(() => bo.session.calls.interrupted.getState());
  }

  await killAndStart();
  const rtc = new StandInRtc();
  const again = watched(bo.session.calls.rejoin(rtc), rtc);
  await Promise.all([again.connectedTo(1), caller.connectedTo(1)]);
  expect([Object.keys(again.state().own), bo.session.calls.interrupted.getState()]).toEqual([['microphone'], null]);

  await killAndStart();
  bo.session.calls.leaveInterrupted();
  expect(await caller.ended()).toBe('answered');
});

test('going back into a call after a restart leaves the camera off and the microphone as it was, by either button', async () => {
  const { ada, bo, chatId } = await twoFriends();
  const caller = dial(ada, chatId);
  let callee = await answer(bo);
  await callee.connectedTo(1);
  const { id } = callee.state().view;
  async function comeBack(by: (rtc: StandInRtc) => LiveCall) {
    await bo.core.store.transact(() => undefined);
    bo.setOnline(false);
    await bo.kill();
    bo.setOnline(true);
    await bo.start();
    await until(() => bo.session.calls.interrupted.getState());
    const rtc = new StandInRtc();
    callee = watched(by(rtc), rtc);
    await callee.connectedTo(1);
    const { own, isMuted } = callee.state();
    return { isMuted, isHeard: own.microphone.getTracks()[0].enabled, isSeen: 'camera' in own };
  }
  const rejoin = (rtc) => bo.session.calls.rejoin(rtc);
  const joinCall = (rtc) => join(bo, { conversationId: chatId }, id, rtc).call;

  await callee.call.toggle('microphone');
  for (const by of [rejoin, joinCall])
    expect(await comeBack(by)).toEqual({ isMuted: true, isHeard: false, isSeen: false });
  await callee.call.toggle('microphone');
  expect(await comeBack(joinCall)).toEqual({ isMuted: false, isHeard: true, isSeen: false });

  await callee.call.toggle('microphone');
  callee.call.hangUp();
  await caller.ended();
  const next = dial(bo, chatId);
  await next.joined();
  expect(next.state()).toMatchObject({ isMuted: false, own: { camera: {} } });
});

test('a call that is answered after its caller has vanished has no time, and is recorded as not connected', async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  dial(ada, chatId);
  await rung(bo);
  ada.setOnline(false);
  const callee = await answer(bo);
  await callee.joined();
  world.advance(20_000);
  await world.runJobs();
  expect(callee.state()).toMatchObject({ connectedAt: undefined, peers: [{ status: 'connecting' }] });
  callee.call.hangUp();
  expect(await callLines(bo, chatId, 1)).toEqual(['unconnected']);
  expect(bo.chat(chatId).latest.durationMs).toBe(0);
  ada.setOnline(true);
  expect(await callLines(ada, chatId, 1)).toEqual(['unconnected']);
});

test('a back camera that cannot be opened leaves the front one on, and says why', async () => {
  const { ada, chatId } = await twoFriends();
  const caller = dial(ada, chatId);
  await caller.joined();
  caller.rtc.ask = (_source, facing) => facing === 'environment' && Promise.reject(new Error('There is none'));
  await caller.call.flipCamera();
  expect(caller.state()).toMatchObject({ facing: 'user', problem: 'camera_unavailable', own: { camera: {} } });
  expect(caller.rtc.open.size).toBe(2);
});
