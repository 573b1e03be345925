import { SEEN_BY_KEY } from '@eme/client/features/blurbs/index';
import { DAY, HOUR, MINUTE, SECOND } from '@eme/protocol/core/time';
import { describe, expect, test } from 'vitest';
import { unwrap, type Device } from '../support/device';
import { codeOf, eventually, threeFriends, twoFriends } from '../support/setup';
import { holdsTraceOf, storedRecordsOf } from '../support/traces';
import { until } from '../support/until';
import { ALL, blurbFrom, editList, named, queuePost, rewrite, statesOf, wrappedDevices } from './support';

describe('audiences', () => {
  test('a stale second device with a post queued gives no wrap to someone who was removed', async () => {
    const { world, ada, bo, cy } = await threeFriends();
    await editList(ada, 'close', [], [bo, cy]);
    const tablet = await world.approvedDevice(ada);
    tablet.setOnline(false);
    await queuePost(tablet, 'for close friends', tablet.blurbs.audiences.named({ kind: 'close' }));
    await editList(ada, 'close', [cy], []);
    await ada.core.settings.flush();
    tablet.setOnline(true);

    expect((await blurbFrom(bo, ada)).content).toMatchObject({ text: 'for close friends', closeFriends: true });
    expect(await wrappedDevices(world)).not.toContain(cy.core.deviceId);
  });

  test('a connected device that has not yet heard of a removal gives no wrap either', async () => {
    const { world, ada, bo, cy } = await threeFriends();
    await editList(ada, 'close', [], [bo, cy]);
    const tablet = await world.approvedDevice(ada);
    await tablet.post('first', tablet.blurbs.audiences.named({ kind: 'close' }));
    await tablet.blurbs.reconcile();
    tablet.faults.incoming = (frame) => (frame.type.endsWith('.updated') ? [] : [frame]);
    await editList(ada, 'close', [cy], []);
    await eventually(() => cy.blurbText(ada)).toBeUndefined();
    await queuePost(tablet, 'second', named('close', bo, cy));
    await eventually(() => bo.blurbText(ada)).toBe('second');
    expect(await wrappedDevices(world)).not.toContain(cy.core.deviceId);
  });

  test("after a block neither sees the other's blurb or mood, after a restart or through a shared group", async () => {
    const { ada, bo, cy } = await threeFriends();
    await ada.say(await ada.startChat([bo, cy]), 'a shared group');
    const publish = async (device: Device, text: string) => {
      unwrap(await device.blurbs.mood.set({ emoji: '🙂', label: text }));
      await device.post(text);
    };
    const sees = (reader: Device, author: Device) => [
      reader.blurbText(author),
      reader.blurbs.feed.moodOf(author.id)?.label,
    ];
    await Promise.all([publish(ada, 'before'), publish(cy, 'before')]);
    await eventually(() => sees(cy, ada)).toEqual(['before', 'before']);

    await ada.session.relations.setStance(cy.id, 'blocked');
    await Promise.all([publish(ada, 'after'), publish(cy, 'after')]);
    await eventually(() => sees(bo, ada)).toEqual(['after', 'after']);
    for (const [reader, author] of [
      [ada, cy],
      [cy, ada],
    ]) {
      await reader.restart();
      await reader.synced();
      expect(sees(reader, author)).toEqual([undefined, undefined]);
      expect(reader.blurbs.tables.blurbs.allOf(author.id)[0]).toBeUndefined();
    }
  });

  test('a friend with no device and one with a bad key do not hold up the rest, and the author is told', async () => {
    const { world, ada, bo, cy } = await threeFriends();
    const others = await Promise.all(Array.from({ length: 8 }, (_, index) => world.signUp(`Friend${index}`)));
    for (const other of others) await other.session.relations.setStance(ada.id, 'open');
    for (const other of others) await ada.session.relations.setStance(other.id, 'open');
    const unreached = [bo.id, cy.id].sort();
    unwrap(await bo.client.signOut({ erase: true }));
    await world.db
      .updateTable('devices')
      .set({ publicKey: ada.core.keys.current.publicKey, counter: 2 })
      .where('userId', '=', cy.id)
      .execute();
    await ada.core.deviceLists.refresh(unreached);

    const { slot } = await ada.post('for everyone');
    await eventually(() => others.filter((other) => other.blurbText(ada) === 'for everyone').length).toBe(8);
    expect(cy.blurbText(ada)).toBeUndefined();
    expect([...ada.blurbs.unreachedIds.getState()[slot]].sort()).toEqual(unreached);
  });

  test('list changes on two devices both hold, and a device that is not approved cannot post', async () => {
    const { world, ada, bo, cy } = await threeFriends();
    await editList(ada, 'except', [], [cy]);
    const tablet = await world.approvedDevice(ada);
    for (const device of [ada, tablet]) device.setOnline(false);
    await editList(ada, 'except', [cy], []);
    await editList(tablet, 'except', [cy], [cy, bo]);
    await Promise.all([ada.reconnect(), tablet.reconnect()]);
    for (const device of [ada, tablet])
      await eventually(() => device.blurbs.audiences.named({ kind: 'except' }).ids).toEqual([bo.id]);

    const third = await world.anotherDevice(ada);
    expect(await codeOf(third.blurbs.own.post({ text: 'hi', color: 'paper', audience: ALL }))).toBe(
      'device_unapproved',
    );
  });

  test('adding someone to a list does not give them the blurb that is already live', async () => {
    const { ada, bo, cy } = await threeFriends();
    await ada.post('just for Bo', named('close', bo));
    await editList(ada, 'close', [], [cy]);
    await ada.reconnect();
    await ada.blurbs.reconcile();
    await cy.reconnect();
    expect(cy.blurbText(ada)).toBeUndefined();
  });

  test("latecomers get the blurb and mood: a new friend, a friend's new device with the author away, and the author's once approved", async () => {
    const { world, ada, bo } = await twoFriends();
    unwrap(await ada.blurbs.mood.set({ emoji: '🎉', label: '' }));
    await ada.post('still here');
    const has = (device: Device) => [device.blurbText(ada), device.blurbs.feed.moodOf(ada.id)?.emoji];
    const cy = await world.signUp('Cy Dahl');
    await world.befriend(cy, ada);
    await eventually(() => has(cy)).toEqual(['still here', '🎉']);

    ada.setOnline(false);
    const bosTablet = await world.approvedDevice(bo);
    await eventually(() => has(bosTablet)).toEqual(['still here', '🎉']);
    const adasTablet = await world.anotherDevice(ada);
    await ada.reconnect();
    expect(has(adasTablet)).toEqual([undefined, undefined]);
    await world.approve(ada, adasTablet);
    await eventually(() => has(adasTablet)).toEqual(['still here', '🎉']);
  });
});

describe('ending', () => {
  test('a cleared blurb leaves devices that were offline, and a late older update cannot bring it back', async () => {
    const { world, ada, bo } = await twoFriends();
    const tablet = await world.approvedDevice(ada);
    await ada.post('short-lived');
    await Promise.all([blurbFrom(bo, ada), blurbFrom(tablet, ada)]);
    const old = JSON.parse(bo.traffic.find((text) => text.startsWith('{"type":"blurb.updated"')));
    for (const device of [bo, tablet]) device.setOnline(false);
    await ada.clearBlurb();
    await ada.drained();
    await Promise.all([bo.reconnect(), tablet.reconnect()]);
    expect([bo.blurbText(ada), tablet.blurbText(ada)]).toEqual([undefined, undefined]);

    bo.faults.incoming = (frame) => (frame.type === 'mood.updated' ? [old, frame] : [frame]);
    unwrap(await ada.blurbs.mood.set({ emoji: '🙂', label: '' }));
    await until(() => bo.blurbs.feed.moodOf(ada.id));
    expect(bo.blurbText(ada)).toBeUndefined();
  });

  test("it lasts exactly 24 elapsed hours, offline, whatever the reader's clock says", async () => {
    const { world, ada, bo } = await twoFriends();
    bo.clockErrorMs = 9 * HOUR;
    await bo.restart();
    await bo.synced();
    await ada.post('for a day');
    const { expiresAt } = await blurbFrom(bo, ada);
    expect(Math.abs(expiresAt - world.now() - DAY)).toBeLessThan(MINUTE);
    for (const device of [ada, bo]) device.setOnline(false);
    await bo.restart();
    expect(bo.blurbText(ada)).toBe('for a day');
    bo.clockErrorMs -= 5 * HOUR;

    world.advance(expiresAt - world.now() - MINUTE);
    expect([ada.blurbText(ada), bo.blurbText(ada)]).toEqual(['for a day', 'for a day']);
    world.advance(MINUTE + 5 * SECOND);
    expect([ada.blurbText(ada), bo.blurbText(ada)]).toEqual([undefined, undefined]);
  });

  test('a reply at hour 23 is there at hour 30, pointing at the blurb that has expired', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    await ada.post('anyone for lunch?');
    const blurb = await blurbFrom(bo, ada);
    ada.setOnline(false);
    world.advance(23 * HOUR);
    unwrap(await bo.blurbs.reading.reply(blurb, 'me!'));
    await bo.drained();
    world.advance(7 * HOUR);
    await ada.reconnect();
    expect((await ada.message(chatId, 'me!')).content).toEqual({
      kind: 'text',
      text: 'me!',
      replyTo: { type: 'blurb', authorId: ada.id, blurbId: blurb.id },
    });
    expect(ada.blurbText(ada)).toBeUndefined();
  });

  test("the server never has a word of it, and after expiry no trace is left there or in a device's store", async () => {
    const { world, ada, bo } = await twoFriends();
    for (const { core } of [ada, bo]) await core.settings.set(SEEN_BY_KEY, true);
    const [text, label] = ['marked-blurb-text-41d7', 'marked-mood-text-77be'];
    unwrap(await ada.blurbs.mood.set({ emoji: '🙂', label }));
    await ada.post(text);
    const blurb = await blurbFrom(bo, ada);
    await bo.blurbs.reading.markSeen(blurb);
    await bo.blurbs.reading.react(blurb, '🦄');
    await eventually(() => ada.blurbs.answers.to(blurb)).toMatchObject([{ emoji: '🦄', hasSeen: true }]);
    const outside = [...world.dataFiles(), ...world.serverLog, ...ada.traffic, ...bo.traffic];
    expect([text, label, '"emoji":"🦄"'].filter((each) => holdsTraceOf(each, outside))).toEqual([]);
    expect(holdsTraceOf(blurb.id, world.dataFiles())).toBe(true);
    expect(await storedRecordsOf(bo)).toContain(text);

    world.advance(DAY);
    await world.runJobs();
    expect(holdsTraceOf(blurb.id, world.dataFiles())).toBe(false);
    for (const device of [ada, bo]) {
      await device.core.connection.checkTime();
      await device.blurbs.tables.sweep();
      await eventually(async () => {
        const stored = await storedRecordsOf(device);
        return [text, blurb.id, '🦄'].filter((each) => stored.includes(each));
      }).toEqual([]);
    }
  });

  test('offline the latest post wins, and one that waited 24 hours is dropped back into the draft', async () => {
    const { world, ada, bo } = await twoFriends();
    ada.setOnline(false);
    await queuePost(ada, 'first');
    await queuePost(ada, 'second');
    ada.setOnline(true);
    expect((await blurbFrom(bo, ada)).content.text).toBe('second');
    await ada.drained();

    ada.setOnline(false);
    await queuePost(ada, 'too late');
    world.advance(DAY);
    ada.setOnline(true);
    await ada.drained();
    await bo.reconnect();
    expect([ada.blurbs.drafts.wasDropped.get(), ada.blurbs.drafts.current.get().text, bo.blurbText(ada)]).toEqual([
      true,
      'too late',
      undefined,
    ]);
  });
});

describe('responses', () => {
  test('an edit keeps the deadline and reactions; a new blurb has neither', async () => {
    const { world, ada, bo, cy } = await threeFriends();
    const alerts = [];
    ada.blurbs.alerts.raised.listen((alert) => alerts.push(alert.text));
    await ada.post('teh typo');
    const first = await blurbFrom(bo, ada);
    for (const emoji of ['😂', '❤️']) {
      unwrap(await bo.blurbs.reading.react(first, emoji));
      await bo.drained();
    }
    world.advance(HOUR);
    await rewrite(ada, { text: 'the typo', color: 'sky' });
    await eventually(() => bo.blurbs.feed.blurbOf(ada.id)).toMatchObject({
      id: first.id,
      expiresAt: first.expiresAt,
      content: { edited: true },
    });
    await eventually(() => ada.blurbs.answers.to(first)).toMatchObject([{ userId: bo.id, emoji: '❤️' }]);
    expect(alerts).toEqual(['😂', '❤️']);
    expect(cy.traffic.join()).not.toContain('blurb-response:');

    await ada.post('something new');
    expect(ada.blurbs.feed.blurbOf(ada.id).expiresAt).toBeGreaterThan(first.expiresAt + HOUR - MINUTE);
    expect(await statesOf(world, 'blurb-response')).toEqual([]);
  });

  test.each([
    [true, true, 1],
    [true, false, 0],
    [false, true, 0],
  ])('seen by, with the author at %s and the reader at %s', async (author, reader, count) => {
    const { world, ada, bo } = await twoFriends();
    await ada.core.settings.set(SEEN_BY_KEY, author);
    await bo.core.settings.set(SEEN_BY_KEY, reader);
    await ada.post('look');
    await bo.blurbs.reading.markSeen(await blurbFrom(bo, ada));
    await bo.drained();
    expect(await statesOf(world, 'blurb-response')).toHaveLength(count);
  });

  test('only someone mentioned and in the audience is alerted, once; seen and muted follow the reader', async () => {
    const { world, ada, bo, cy } = await threeFriends();
    const tablet = await world.approvedDevice(bo);
    const alerts = [];
    for (const device of [bo, cy]) device.blurbs.alerts.raised.listen(({ type }) => alerts.push([device.handle, type]));
    await ada.post('Dinner with @BO and @cy, write to x@bo', named('only', bo));
    const blurb = await blurbFrom(bo, ada);
    expect(blurb.content.mentions).toEqual([{ userId: bo.id, handle: 'bo', name: 'Bo Berg' }]);
    unwrap(
      await ada.blurbs.own.edit(blurb.id, { writing: { text: 'Dinner with @bo', color: 'paper' }, audience: ALL }),
    );
    await eventually(() => [bo.blurbText(ada), cy.blurbText(ada)]).toEqual(['Dinner with @bo', 'Dinner with @bo']);
    expect(alerts).toEqual([['bo', 'mention']]);

    await bo.blurbs.reading.markSeen(blurb);
    await eventually(() => tablet.blurbs.feed.isSeen(blurb)).toBe(true);
    await bo.blurbs.reading.setMuted(ada.id, true);
    await eventually(() => tablet.blurbs.feed.authorIds()).toEqual([]);
  });

  test('a repeated post is one request, and reconnecting transfers no blurb bodies', async () => {
    const { ada, bo } = await twoFriends();
    const { slot } = await ada.post('one');
    await ada.reconnect();
    await ada.blurbs.reconcile();
    ada.traffic.length = 0;
    await ada.post('two');
    expect(ada.traffic.filter((text) => text.startsWith('http')).map((url) => new URL(url).pathname)).toEqual([
      `/state/${encodeURIComponent(slot)}`,
    ]);
    await eventually(() => bo.blurbText(ada)).toBe('two');
    bo.traffic.length = 0;
    await bo.reconnect();
    expect(bo.traffic.join()).not.toContain('"body"');
  });
});
