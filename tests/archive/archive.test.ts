import { randomBytes } from 'node:crypto';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { DAY, HOUR, MINUTE } from '@eme/protocol/core/time';
import { describe, expect, test } from 'vitest';
import { restoreFrom, takeBackup } from '../hosting/support';
import { unwrap, type Device } from '../support/device';
import { archiveOf, bulkyTexts, seedMessages } from '../support/history';
import { codeOf, eventually, threeFriends, twoFriends } from '../support/setup';
import { holdsTraceOf } from '../support/traces';
import { until } from '../support/until';

const lines = async (device: Device, chatId: string) =>
  (await device.timeline(chatId)).map((item: any) => item.content?.text ?? item.notice ?? item.reason ?? item.type);
const statusOf = (device: Device) => device.session.archive.status.getState();
const idsOf = async (device: Device) => (await archiveOf(device)).segments.map(({ id }) => id);
const isSegmentFetch = (path: string, init: RequestInit) =>
  path.startsWith('/media/') && (init.method ?? 'GET') === 'GET';

async function sayAll(by: Device, to: Device, chatId: string, ...texts: string[]) {
  for (const text of texts) await by.say(chatId, text);
  await to.message(chatId, texts.at(-1));
}

describe('getting history back', () => {
  test('with the phrase and no other device: messages, edits, reactions, votes, deletions, files and group lines', async () => {
    const { world, ada: lost, bo, cy, chatId } = await threeFriends();
    const words = await lost.makePhrase();
    const photo = randomBytes(3000);
    await sayAll(bo, lost, chatId, 'a typo', 'regretted', 'liked');
    unwrap(await bo.session.chat.edits.edit(chatId, await bo.message(chatId, 'a typo'), { text: 'mended' }));
    unwrap(await bo.session.chat.actions.deleteForEveryone(chatId, await bo.message(chatId, 'regretted')));
    unwrap(await lost.session.chat.actions.react(chatId, (await lost.message(chatId, 'liked')).key, '👍'));
    unwrap(await bo.session.polls.send(chatId, { text: 'when?', choices: ['now', 'later'], allowsSeveral: false }));
    unwrap(await lost.session.polls.toggle(chatId, (await lost.message(chatId, 'when?')).key, 1));
    await bo.attach(chatId, photo, {}, { text: 'a photo' });
    const groupId = await lost.startChat([bo, cy], 'Trip');
    await sayAll(lost, bo, groupId, 'before');
    unwrap(await lost.session.chat.groups.change(groupId, { type: 'remove', userId: cy.id }));
    await sayAll(bo, lost, groupId, 'after');
    await Promise.all([bo.drained(), lost.drained()]);
    await lost.reconnect();
    await lost.backUp();
    const groupLines = await lines(lost, groupId);
    await Promise.all([lost, bo, cy].map((device) => device.kill()));

    const found = await world.recoveredDevice(lost, words);
    expect(await lines(found, chatId)).toEqual(['mended', 'deleted', 'liked', 'when?', 'a photo']);
    expect((await found.message(chatId, 'liked')).reactions).toEqual({ [lost.id]: '👍' });
    expect(found.session.polls.votesOn(await found.message(chatId, 'when?'))).toEqual({ [lost.id]: [1] });
    expect(await found.fileOf(await found.message(chatId, 'a photo'))).toEqual(photo);
    expect(await lines(found, groupId)).toEqual(groupLines);
    expect(found.session.chat.groups.store.profileOf(groupId)).toMatchObject({ title: 'Trip' });
    expect(statusOf(found)).toMatchObject({ isBackup: true, progress: 1, wasIncomplete: false });
    expect(holdsTraceOf('"text":"mended"', world.dataFiles())).toBe(false);
  });

  test('a group that the user has left comes back too', async () => {
    const { world, ada, bo, cy } = await threeFriends();
    const groupId = await ada.startChat([bo, cy], 'Old club');
    await sayAll(ada, bo, groupId, 'goodbye');
    unwrap(await ada.session.chat.groups.change(groupId, { type: 'remove', userId: ada.id }));
    await eventually(() => ada.chat(groupId).memberIds).not.toContain(ada.id);
    const tablet = await world.approvedDevice(ada);
    expect([tablet.chat(groupId).title, await tablet.texts(groupId)]).toEqual(['Old club', ['goodbye']]);
  });

  test('the newest comes first and can be answered, and after a kill 8 days later only the rest is fetched', async () => {
    const { world, ada: phone, bo, cy, chatId } = await threeFriends();
    const oldChatId = phone.chatIdWith(cy);
    await sayAll(phone, cy, oldChatId, 'hello');
    const old = bulkyTexts(120);
    await seedMessages(phone, oldChatId, old, { firstSeq: 1000 });
    await sayAll(bo, phone, chatId, 'the newest');
    await phone.backUp();
    const segmentIds = await idsOf(phone);
    expect(segmentIds.length).toBeGreaterThan(2);

    const tablet = await world.anotherDevice(phone);
    const fetchedIds: string[] = [];
    let isSlow = true;
    tablet.faults.http = (path, init, pass) => {
      if (!isSegmentFetch(path, init)) return pass();
      if (isSlow && fetchedIds.length > 0) return Promise.reject(new TypeError('too slow'));
      fetchedIds.push(path.slice('/media/'.length));
      return pass();
    };
    await world.admit(phone, tablet);
    await tablet.message(chatId, 'the newest');
    await sayAll(tablet, bo, chatId, 'an answer');
    await until(() => tablet.session.archive.reading.problem.getState() !== null);
    expect(statusOf(tablet).phase).toBe('restoring');
    expect(statusOf(tablet).progress).toBeGreaterThan(0);
    expect(statusOf(tablet).progress).toBeLessThan(1);

    await Promise.all([tablet.kill(), phone.kill()]);
    world.advance(8 * DAY);
    await world.runJobs();
    isSlow = false;
    await tablet.start();
    await tablet.restored();
    expect((await tablet.texts(oldChatId)).filter((text) => text !== 'hello')).toEqual(old);
    expect(fetchedIds.slice(0, segmentIds.length).sort()).toEqual([...segmentIds].sort());
  });

  test('a device that is removed and approved again gets what it missed in its place, and the changes too', async () => {
    const { world, ada: phone, bo, chatId } = await twoFriends();
    const tablet = await world.approvedDevice(phone);
    await sayAll(bo, tablet, chatId, 'one', 'regretted', 'two');
    await tablet.backUp();
    unwrap(await phone.session.trust.devices.remove(tablet.core.deviceId));
    await until(() => tablet.client.state.getState().status === 'signed-out');
    await sayAll(bo, phone, chatId, 'missed one', 'missed two');
    unwrap(await bo.session.chat.actions.deleteForEveryone(chatId, await bo.message(chatId, 'regretted')));
    unwrap(await bo.session.chat.actions.react(chatId, (await bo.message(chatId, 'one')).key, '👍'));
    await bo.drained();
    await phone.reconnect();

    await tablet.signIn();
    await world.approve(phone, tablet);
    await sayAll(bo, tablet, chatId, 'three');
    expect(await lines(tablet, chatId)).toEqual(['one', 'deleted', 'two', 'missed one', 'missed two', 'three']);
    expect((await tablet.message(chatId, 'one')).reactions).toEqual({ [bo.id]: '👍' });
  });

  test('a gap shows what came after the last backup, also two months later, and only in the chats that went on', async () => {
    const { world, ada: lost, bo, cy, chatId } = await threeFriends();
    const quietChatId = lost.chatIdWith(cy);
    await sayAll(bo, lost, chatId, 'saved');
    await sayAll(cy, lost, quietChatId, 'nothing since');
    const words = await lost.makePhrase();
    const { savedAt } = statusOf(lost);
    await lost.kill();
    await bo.say(chatId, 'never saved');
    for (const days of [31, 31]) {
      world.advance(days * DAY);
      for (const device of [bo, cy]) await device.reconnect();
      await world.runJobs();
    }
    const found = await world.recoveredDevice(lost, words);
    await eventually(() => lines(found, chatId)).toContain('earlier');
    await sayAll(bo, found, chatId, 'welcome back');
    expect([await lines(found, chatId), await lines(found, quietChatId)]).toEqual([
      ['saved', 'earlier', 'welcome back'],
      ['nothing since'],
    ]);
    await found.backUp();
    expect(statusOf(found).restoredFrom).toBe(savedAt);
  });

  test("a former friend's chat, and a blocked one's, come as chats and not as requests", async () => {
    const { world, ada, bo, cy } = await threeFriends();
    for (const [other, stance] of [
      [bo, 'none'],
      [cy, 'blocked'],
    ] as const) {
      await ada.say(ada.chatIdWith(other), 'from before');
      await ada.session.relations.setStance(other.id, stance);
    }
    const tablet = await world.approvedDevice(ada);
    for (const chatId of [bo, cy].map((other) => ada.chatIdWith(other)))
      expect([tablet.chat(chatId).state, await tablet.texts(chatId)]).toEqual(['active', ['from before']]);
  });
});

describe('keeping it current', () => {
  test('it never holds deleted or edited-away text, or a disappearing message, and the old segment leaves the server', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    await sayAll(bo, ada, chatId, 'for everyone', 'for me', 'a typo', 'kept');
    await ada.backUp();
    const [firstId] = await idsOf(ada);
    unwrap(await bo.session.chat.actions.deleteForEveryone(chatId, await bo.message(chatId, 'for everyone')));
    unwrap(await bo.session.chat.edits.edit(chatId, await bo.message(chatId, 'a typo'), { text: 'mended' }));
    unwrap(await ada.session.chat.actions.deleteForMe(chatId, (await ada.message(chatId, 'for me')).key));
    unwrap(await bo.session.chat.timers.set(chatId, HOUR));
    await bo.drained();
    await sayAll(bo, ada, chatId, 'fleeting');
    await ada.backUp();

    const { json } = await archiveOf(ada);
    expect(
      ['for everyone', 'for me', 'a typo', 'fleeting', 'kept', 'mended'].filter((text) => json.includes(text)),
    ).toEqual(['kept', 'mended']);
    await world.runJobs();
    expect(world.blobKeys('media')).toEqual(await idsOf(ada));
    expect(world.blobKeys('media')).not.toContain(firstId);
  });

  test('a deletion that reaches a restoring device before its message still takes the text out of the archive', async () => {
    const { world, ada: lost, bo, chatId } = await twoFriends();
    await sayAll(bo, lost, chatId, 'regretted', 'kept');
    const words = await lost.makePhrase();
    await lost.kill();
    const found = await world.anotherDevice(lost);
    found.faults.http = (path, init, pass) =>
      isSegmentFetch(path, init) ? Promise.reject(new TypeError('slow')) : pass();
    unwrap(await found.session.trust.recovery.restore(words.join(' ')));
    await found.admitted();
    unwrap(await bo.session.chat.actions.deleteForEveryone(chatId, await bo.message(chatId, 'regretted')));
    await bo.drained();
    await found.reconnect();
    found.faults.http = undefined;
    await found.restored();
    await found.backUp();
    expect([await found.texts(chatId), (await archiveOf(found)).json.includes('regretted')]).toEqual([['kept'], false]);
  });

  test('new messages rewrite no full segment, and small segments are joined', async () => {
    const { ada, bo, chatId } = await twoFriends();
    await sayAll(ada, bo, chatId, 'hello');
    await seedMessages(ada, chatId, bulkyTexts(40), { firstSeq: 10, endsAt: Date.now() + MINUTE });
    await ada.backUp();
    const [fullId] = await idsOf(ada);
    const counts = [];
    for (let round = 1; round <= 6; round++) {
      const place = { firstSeq: round * 100, endsAt: Date.now() + round * HOUR };
      await seedMessages(ada, chatId, bulkyTexts(6), place);
      await ada.backUp();
      counts.push((await idsOf(ada)).length);
    }
    const { segments, entries } = await archiveOf(ada);
    expect([counts, segments[0].id, entries.length]).toEqual([[2, 3, 4, 5, 6, 3], fullId, 77]);
    expect(new Set(segments.map(({ key }) => key)).size).toBe(3);
  });

  test('two devices that save at once lose nothing, store each line once, and never bring back what one deleted', async () => {
    const { world, ada: phone, bo, cy, chatId } = await threeFriends();
    const laptop = await world.approvedDevice(phone);
    const groupId = await phone.startChat([bo, cy]);
    await sayAll(phone, laptop, groupId, 'welcome');
    unwrap(await phone.session.chat.groups.change(groupId, { type: 'remove', userId: cy.id }));
    await sayAll(bo, laptop, chatId, 'secret', 'plain');
    await sayAll(bo, phone, groupId, 'bye');
    await laptop.message(groupId, 'bye');
    await laptop.startChat([cy]);
    await seedMessages(laptop, phone.chatIdWith(cy), ['only the laptop had this']);
    unwrap(await phone.session.chat.actions.deleteForMe(chatId, (await phone.message(chatId, 'secret')).key));
    await Promise.all([phone.backUp(), laptop.backUp()]);

    const third = await world.approvedDevice(phone);
    for (const device of [phone, laptop, third]) {
      await eventually(() => device.texts(chatId)).toEqual(['plain']);
      await eventually(() => device.texts(phone.chatIdWith(cy))).toEqual(['only the laptop had this']);
      expect((await lines(device, groupId)).filter((line) => line === 'removed')).toHaveLength(1);
    }
  });

  test('it saves by itself, also what was waiting when the app was closed', async () => {
    const { ada, bo, chatId } = await twoFriends();
    await sayAll(bo, ada, chatId, 'hello');
    await ada.restart();
    await ada.synced();
    await eventually(() => statusOf(ada).phase).toBe('behind');
    await eventually(() => statusOf(ada).phase).toBe('current');
    expect((await archiveOf(ada)).json).toContain('hello');
  });

  test('the index after a removal has no wrap for the removed device', async () => {
    const { world, ada: phone, bo, chatId } = await twoFriends();
    await sayAll(bo, phone, chatId, 'hello');
    const tablet = await world.approvedDevice(phone);
    const revision = async () =>
      (await world.db.selectFrom('states').select('revision').where('slot', '=', 'archive').executeTakeFirst())
        .revision;
    const before = await revision();
    unwrap(await phone.session.trust.devices.remove(tablet.core.deviceId));
    await eventually(revision).toBeGreaterThan(before);
    const wraps = await world.db.selectFrom('stateWraps').select('deviceId').where('slot', '=', 'archive').execute();
    expect(wraps).toEqual([{ deviceId: phone.core.deviceId }]);
  });

  test('a device that was not given the index cannot replace it', async () => {
    const { world, ada: phone, bo, chatId } = await twoFriends();
    await sayAll(bo, phone, chatId, 'hello');
    const tablet = await world.approvedDevice(phone);
    await Promise.all([phone.kill(), tablet.backUp()]);
    const { revision } = await world.db
      .selectFrom('states')
      .select('revision')
      .where('slot', '=', 'archive')
      .executeTakeFirst();
    await world.db
      .deleteFrom('stateWraps')
      .where('slot', '=', 'archive')
      .where('deviceId', '=', tablet.core.deviceId)
      .execute();
    expect(await codeOf(tablet.core.states.erase('archive', revision))).toBe('archive_not_here');
  });

  test('it has a limit of its own: full files do not stop it, and a full archive says so and loses nothing', async () => {
    const { ada, bo, chatId } = await twoFriends({ STORAGE_QUOTA_MB: '0.001', ARCHIVE_QUOTA_MB: '0.05' });
    await sayAll(bo, ada, chatId, 'hello');
    await ada.backUp();
    expect(unwrap(await ada.session.media.storageUse()).usedBytes).toBe(0);
    await seedMessages(ada, chatId, bulkyTexts(20), { firstSeq: 10 });
    expect([await codeOf(ada.session.archive.bringUpToDate()), statusOf(ada).phase]).toEqual([
      'archive_full',
      'behind',
    ]);
    expect((await archiveOf(ada)).json).toContain('hello');
  });
});

describe('when the server loses things', () => {
  test('after a restore from an older backup it is whole again, and what was deleted since stays deleted', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    await sayAll(bo, ada, chatId, 'regretted', 'before');
    await ada.backUp();
    const backup = await takeBackup(world);
    await sayAll(bo, ada, chatId, 'since');
    unwrap(await ada.session.chat.actions.deleteForMe(chatId, (await ada.message(chatId, 'regretted')).key));
    await ada.backUp();
    for (const device of [ada, bo]) device.setOnline(false);
    world.advance(2 * MINUTE);
    await restoreFrom(world, backup);
    await ada.reconnect();
    await ada.backUp();

    expect((await archiveOf(ada)).json).not.toContain('regretted');
    expect(await (await world.approvedDevice(ada)).texts(chatId)).toEqual(['before', 'since']);
  });

  test('a lost segment does not hold up the rest, is said, and is refilled by a device that has its messages', async () => {
    const { world, ada: phone, bo, chatId } = await twoFriends();
    await sayAll(bo, phone, chatId, 'the newest');
    await seedMessages(phone, chatId, bulkyTexts(80), { firstSeq: 10 });
    const words = await phone.makePhrase();
    const [oldestId] = await idsOf(phone);
    phone.setOnline(false);
    rmSync(join(world.dataDir, 'blobs/media', oldestId));

    const found = await world.recoveredDevice(phone, words);
    expect(await found.texts(chatId)).toContain('the newest');
    expect([(await found.texts(chatId)).length < 81, statusOf(found).wasIncomplete]).toEqual([true, true]);
    await found.backUp();
    await phone.reconnect();
    await phone.backUp();
    await eventually(async () => (await found.texts(chatId)).length).toBe(81);
  });
});

describe('parting and starting over', () => {
  test('erasing says where the history will be left, and first saves what is new', async () => {
    const { world, ada: phone, bo, chatId } = await twoFriends();
    const copy = () => phone.session.archive.copyAfterErasing();
    await sayAll(bo, phone, chatId, 'one');
    const tablet = await world.anotherDevice(phone);
    expect(await copy()).toBe('none');
    await world.approve(phone, tablet);
    await tablet.kill();
    await sayAll(bo, phone, chatId, 'two');
    phone.setOnline(false);
    expect(await copy()).toBe('uncertain');
    await phone.reconnect();
    expect(await copy()).toBe('other-devices');
    await phone.makePhrase();
    expect(await copy()).toBe('backup');

    unwrap(await phone.client.signOut({ erase: true }));
    await tablet.start();
    await eventually(() => tablet.texts(chatId)).toEqual(['one', 'two']);
  });

  async function startOverWithPhraseLost() {
    const { world, ada: lost, bo, chatId } = await twoFriends();
    await sayAll(bo, lost, chatId, 'from before');
    const words = (await lost.makePhrase()).join(' ');
    await lost.kill();
    const fresh = await world.anotherDevice(lost);
    const { startOver } = fresh.session.trust;
    unwrap(await startOver.begin(fresh.credentials.password, startOver.claimedFriendIds()));
    world.advance(3 * DAY + HOUR);
    await world.runJobs();
    await fresh.reconnect();
    await fresh.admitted();
    return { world, fresh, chatId, words, kept: fresh.session.archive.kept };
  }

  test('a phrase that is found 89 days after starting over brings the old chats into the new archive', async () => {
    const { world, fresh, chatId, words, kept } = await startOverWithPhraseLost();
    const newWords = await fresh.makePhrase();
    world.advance(89 * DAY);
    await world.runJobs();
    await fresh.reconnect();
    expect(unwrap(await kept.deadline()) - world.now()).toBeLessThanOrEqual(DAY);
    expect(await codeOf(kept.open(newWords.join(' ')))).toBe('phrase_wrong');
    unwrap(await kept.open(words));
    await fresh.message(chatId, 'from before');
    await fresh.restored();
    await fresh.backUp();
    expect([(await archiveOf(fresh)).json.includes('from before'), unwrap(await kept.deadline())]).toEqual([
      true,
      undefined,
    ]);
  });

  test('after 90 days the old archive has left the server', async () => {
    const { world, fresh, words, kept } = await startOverWithPhraseLost();
    const [oldId] = (await world.db.selectFrom('media').select('id').where('slot', 'like', 'kept%').execute()).map(
      ({ id }) => id,
    );
    expect(world.blobKeys('media')).toContain(oldId);
    world.advance(90 * DAY + HOUR);
    await world.runJobs();
    await fresh.reconnect();
    expect(await codeOf(kept.open(words))).toBe('phrase_wrong');
    expect(world.blobKeys('media')).not.toContain(oldId);
    expect(await world.db.selectFrom('keptArchives').selectAll().execute()).toEqual([]);
  });
});
