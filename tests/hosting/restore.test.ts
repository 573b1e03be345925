import { refreshStatement } from '@eme/protocol/core/session';
import { randomBytes } from 'node:crypto';
import { statusOf } from '@eme/client/features/chat/model';
import { DAY, HOUR, MINUTE } from '@eme/protocol/core/time';
import { describe, expect, test } from 'vitest';
import { blurbFrom } from '../blurbs/support';
import { unwrap } from '../support/device';
import { addFriend, trio } from '../support/groups';
import { eventually, threeFriends, twoFriends } from '../support/setup';
import { storedRecordsOf } from '../support/traces';
import type { World } from '../support/world';
import { restoreAndReturn, takeBackup } from './support';

/** Long enough for every device to have traded in the refresh token that the backup knows. */
async function timePasses(world: World, ms = HOUR) {
  for (const step of [ms / 2, ms / 2]) {
    world.advance(step);
    for (const device of world.devices) await device.reconnect();
  }
}

describe('after a restore from an older backup', () => {
  test('nobody is signed out, an undelivered message is sent again, and unread counts and receipts stay true', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    const photo = randomBytes(3000);
    await ada.say(chatId, 'before');
    const backup = await takeBackup(world);
    // The day keys are replaced too.
    await timePasses(world, 3 * DAY);
    for (const text of ['one', 'two', 'three']) await ada.say(chatId, text);
    await bo.message(chatId, 'three');
    await bo.session.chat.receipts.markRead(chatId);
    await eventually(() => ada.chat(chatId).theirs.read).toBe(4);
    bo.setOnline(false);
    await ada.say(chatId, 'only the lost server had this');
    await ada.attach(chatId, photo);
    await ada.nthMessage(chatId, 5);

    await restoreAndReturn(world, backup, ada);
    await ada.say(chatId, 'after');
    const lastStatus = async () => statusOf(await ada.message(chatId, 'after'), ada.chat(chatId).theirs);
    expect(await lastStatus()).toBe('sent');
    await bo.reconnect();

    const texts = ['before', 'one', 'two', 'three', 'only the lost server had this', '', 'after'];
    expect([await ada.texts(chatId), await bo.texts(chatId)]).toEqual([texts, texts]);
    expect(await bo.fileOf(await bo.nthMessage(chatId, 5))).toEqual(photo);
    expect(bo.chat(chatId).unread).toBe(3);
    await eventually(lastStatus).toBe('delivered');
    await bo.session.chat.receipts.markRead(chatId);
    await eventually(lastStatus).toBe('read');

    // The same backup a second time, when it is half a year old.
    world.advance(180 * DAY);
    await restoreAndReturn(world, backup, bo, ada);
    await bo.say(chatId, 'again');
    await ada.message(chatId, 'again');
    expect(await ada.texts(chatId)).toEqual([...texts, 'again']);
    expect(ada.chat(chatId).unread).toBe(1);
  });

  test('a member who was away gets the edits, deletions, reactions, votes and pins that the server lost', async () => {
    const { world, ada, bo, cy, groupId } = await trio();
    for (const text of ['to edit', 'to delete']) await ada.say(groupId, text);
    unwrap(await bo.session.polls.send(groupId, { text: 'When?', choices: ['6', '7'], allowsSeveral: false }));
    await cy.message(groupId, 'When?');
    const [hello, poll] = [await bo.message(groupId, 'hello'), await bo.message(groupId, 'When?')];
    world.advance(HOUR);
    const backup = await takeBackup(world);
    cy.setOnline(false);
    unwrap(await ada.session.chat.edits.edit(groupId, await ada.message(groupId, 'to edit'), { text: 'edited' }));
    unwrap(await ada.session.chat.actions.deleteForEveryone(groupId, await ada.message(groupId, 'to delete')));
    unwrap(await bo.session.chat.actions.react(groupId, hello.key, '👍'));
    unwrap(await bo.session.polls.toggle(groupId, poll.key, 1));
    unwrap(await bo.session.chat.pinned.setPinned(groupId, poll.key, true));
    await Promise.all([ada.drained(), bo.drained()]);

    await restoreAndReturn(world, backup, ada, bo, cy);
    expect(await cy.texts(groupId)).toEqual(['hello', 'edited', 'When?']);
    expect((await cy.message(groupId, 'hello')).reactions).toEqual({ [bo.id]: '👍' });
    expect(cy.session.polls.votesOn(await cy.message(groupId, 'When?'))).toEqual({ [bo.id]: [1] });
    expect(cy.session.chat.pinned.keysIn(groupId)).toEqual([poll.key]);
  });

  test('a member who was away gets a reaction that is sent again before its message is', async () => {
    const { world, ada, bo, cy, groupId } = await trio();
    await cy.message(groupId, 'hello');
    world.advance(HOUR);
    const backup = await takeBackup(world);
    cy.setOnline(false);
    await ada.say(groupId, 'lost');
    unwrap(await bo.session.chat.actions.react(groupId, (await bo.message(groupId, 'lost')).key, '👍'));
    await bo.drained();
    ada.setOnline(false);

    await restoreAndReturn(world, backup, bo);
    for (const device of [ada, cy]) await device.reconnect();
    expect((await cy.message(groupId, 'lost')).reactions).toEqual({ [bo.id]: '👍' });
  });

  test('an old refresh token is forgiven once, and only by a restore', async () => {
    const { world, ada } = await twoFriends();
    const heldToken = () => JSON.parse(ada.disk.secrets.get('sign-in')).tokens.refreshToken;
    const refresh = async (refreshToken: string) =>
      (
        await world.request('POST', '/auth/refresh', {
          body: { refreshToken, proof: ada.core.keys.sign(refreshStatement(refreshToken)) },
        })
      ).status;
    const old = heldToken();
    const backup = await takeBackup(world);
    await timePasses(world);
    expect([await refresh(old), await refresh(old.split('.')[0])]).toEqual([401, 401]);
    await restoreAndReturn(world, backup, ada);
    expect([await refresh(old), await refresh(old.split('.')[0])]).toEqual([401, 401]);
  });

  test('the newer blurb and mood come back, and what was cleared stays cleared', async () => {
    const { world, ada, bo, cy } = await threeFriends();
    const tablet = await world.approvedDevice(ada);
    await ada.post('old news');
    await bo.post('soon cleared');
    await eventually(() => cy.blurbText(ada)).toBe('old news');
    const backup = await takeBackup(world);
    await timePasses(world);
    cy.setOnline(false);
    await ada.post('new news');
    unwrap(await ada.blurbs.mood.set({ emoji: '🙂', label: 'Fine' }));
    await bo.clearBlurb();
    await Promise.all([ada.drained(), bo.drained()]);
    await eventually(() => [tablet.blurbText(ada), ada.blurbText(bo)]).toEqual(['new news', undefined]);
    const { id, expiresAt } = ada.blurbs.feed.blurbOf(ada.id);

    await restoreAndReturn(world, backup, bo, tablet, ada, cy);
    for (const reader of [bo, cy, tablet]) {
      await eventually(() => reader.blurbs.tables.moods.allOf(ada.id)[0]?.content.label).toBe('Fine');
      expect(reader.blurbs.tables.blurbs.allOf(ada.id)[0]).toMatchObject({
        id,
        expiresAt,
        content: { text: 'new news' },
      });
    }
    expect(await world.db.selectFrom('states').select('ownerId').where('slot', 'like', 'blurb:%').execute()).toEqual([
      { ownerId: ada.id },
    ]);

    // The device that wrote it never comes back, and another can still post.
    await restoreAndReturn(world, backup, tablet, bo);
    await tablet.post('from the tablet');
    await eventually(() => bo.blurbText(ada)).toBe('from the tablet');
  });

  test.each([
    ['that the backup has', true],
    ['that comes back only after its reader', false],
  ])('a reaction and an answer to a blurb %s are sent again', async (_when, isInBackup) => {
    const { world, ada, bo } = await twoFriends();
    const post = () => ada.post('Swim?', undefined, { plan: {} });
    if (isInBackup) await post();
    const backup = await takeBackup(world);
    await timePasses(world);
    if (!isInBackup) await post();
    const blurb = await blurbFrom(bo, ada);
    unwrap(await bo.blurbs.reading.react(blurb, '🔥'));
    unwrap(await bo.blurbs.reading.answer(blurb, 'in'));
    await bo.drained();

    await restoreAndReturn(world, backup, bo);
    await bo.restart();
    await bo.synced();
    await ada.reconnect();
    await eventually(() => ada.blurbs.answers.to(blurb)).toMatchObject([{ userId: bo.id, place: 'in', emoji: '🔥' }]);
    await eventually(() => bo.blurbs.reading.responseTo(blurb)).toMatchObject({ answer: 'in', isWaiting: false });
  });

  test("a reader's latest vote holds, whichever of their devices comes back first, and so does a reaction taken back meanwhile", async () => {
    const { world, ada, bo } = await twoFriends();
    const tablet = await world.approvedDevice(bo);
    const backup = await takeBackup(world);
    await timePasses(world);
    const blurb = await ada.post('Dinner?', undefined, { poll: { choices: ['Pizza', 'Tacos'] } });
    unwrap(await tablet.blurbs.reading.vote(await blurbFrom(tablet, ada), 0));
    await tablet.drained();
    tablet.setOnline(false);
    world.advance(MINUTE);
    unwrap(await bo.blurbs.reading.vote(await blurbFrom(bo, ada), 1));
    unwrap(await bo.blurbs.reading.react(blurb, '🌮'));
    await bo.drained();
    bo.setOnline(false);
    unwrap(await bo.blurbs.reading.react(blurb, null));

    await restoreAndReturn(world, backup, bo);
    bo.setOnline(false);
    for (const device of [ada, tablet]) await device.reconnect();
    await eventually(() => ada.blurbs.answers.to(blurb)).toMatchObject([{ choice: 'Pizza' }]);
    await bo.reconnect();
    await eventually(() => ada.blurbs.answers.to(blurb)).toMatchObject([{ choice: 'Tacos', emoji: undefined }]);
  });

  test('a reaction to a blurb that never comes back is erased at its deadline', async () => {
    const { world, ada, bo } = await twoFriends();
    const backup = await takeBackup(world);
    await timePasses(world);
    await ada.post('never again');
    unwrap(await bo.blurbs.reading.react(await blurbFrom(bo, ada), '🦄'));
    await bo.drained();
    await restoreAndReturn(world, backup, bo);
    expect(await storedRecordsOf(bo)).toContain('🦄');
    world.advance(DAY);
    await bo.blurbs.tables.sweep();
    expect(await storedRecordsOf(bo)).not.toContain('🦄');
  });

  test('a member who was away gets the messages and the new members that the others had', async () => {
    const { world, ada, bo, cy } = await threeFriends();
    const dag = await addFriend(world, ada, 'Dag Eng');
    const groupId = await ada.startChat([bo, cy], 'Three');
    await ada.say(groupId, 'hello all');
    await cy.message(groupId, 'hello all');
    const backup = await takeBackup(world);
    await timePasses(world);
    cy.setOnline(false);
    await ada.say(groupId, 'while Cy was away');
    unwrap(await ada.session.chat.groups.change(groupId, { type: 'add', userIds: [dag.id] }));
    await ada.drained();
    await bo.message(groupId, 'while Cy was away');

    await restoreAndReturn(world, backup, bo, ada, cy, dag);
    await eventually(() => cy.texts(groupId)).toEqual(['hello all', 'while Cy was away']);
    await eventually(() => cy.chat(groupId).memberIds).toHaveLength(4);
  });

  test('new friendships and chats, blocks and removals from a group all hold', async () => {
    const { world, ada, bo, cy } = await threeFriends();
    const groupId = await ada.startChat([bo, cy], 'Three');
    await ada.say(groupId, 'hello all');
    await cy.message(groupId, 'hello all');
    const backup = await takeBackup(world);
    await timePasses(world);
    const newChatId = await world.befriend(bo, cy);
    await bo.say(newChatId, 'new friends');
    await cy.message(newChatId, 'new friends');
    await ada.session.relations.setStance(cy.id, 'blocked');
    unwrap(await ada.session.chat.groups.change(groupId, { type: 'remove', userId: cy.id }));
    const newGroupId = await ada.startChat([bo], 'Two');
    await ada.say(newGroupId, 'just us');
    await bo.message(newGroupId, 'just us');

    await restoreAndReturn(world, backup, ada, bo, cy);
    await cy.say(newChatId, 'still friends');
    await bo.say(groupId, 'without Cy');
    await bo.say(newGroupId, 'still us');
    await bo.message(newChatId, 'still friends');
    await ada.message(groupId, 'without Cy');
    await ada.message(newGroupId, 'still us');
    await cy.reconnect();
    expect(await cy.texts(groupId)).toEqual(['hello all']);
    expect(bo.chat(newChatId)).toMatchObject({ state: 'active', unread: 1 });
    await eventually(() => [...cy.session.relations.friendIds.getState()]).toEqual([bo.id]);
    const stance = world.db.selectFrom('relations').select('stance').where('userId', '=', ada.id);
    expect(await stance.where('otherId', '=', cy.id).execute()).toEqual([{ stance: 'blocked' }]);
  });
});
