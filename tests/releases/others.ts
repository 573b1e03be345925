import { htmlOfText } from '@eme/client/core/html-of-text';
import { sourceOfBytes } from '@eme/client/core/files';
import { EMPTY_DRAFT } from '@eme/client/features/mail/draft';
import { DAY, HOUR } from '@eme/protocol/core/time';
import { blurbFrom, named, pictureOf } from '../blurbs/support';
import { unwrap } from '../support/device';
import { until } from '../support/until';
import type { World } from '../support/world';
import { CYS_PHRASE, ELIS_FORMER_PHRASE } from './phrases';

const fileOf = (kind: string, text: string, more = {}): any => ({
  kind,
  source: sourceOfBytes(Buffer.from(text)),
  ...more,
});

/** Eli starts over, which leaves an archive that only the former phrase opens. It takes three days, so it comes first. */
async function startOverWithPhraseLost(world: World, cy, lost) {
  const chatId = await world.befriend(cy, lost);
  await cy.say(chatId, 'before Eli started over');
  await lost.message(chatId, 'before Eli started over');
  unwrap(await lost.session.trust.recovery.confirm(ELIS_FORMER_PHRASE.split(' ')));
  await lost.kill();
  world.devices.splice(world.devices.indexOf(lost), 1);
  const eli = await world.anotherDevice(lost);
  unwrap(await eli.session.trust.startOver.begin(eli.credentials.password, [cy.id]));
  world.advance(3 * DAY + HOUR);
  await world.runJobs();
  await eli.reconnect();
  await eli.admitted();
  for (const device of world.devices) await device.reconnect();
  await until(() => cy.session.trust.verification.statusOf(eli.id) === 'changed');
  return eli;
}

/**
 * Makes every kind of data that came after 0.1.0, among Cy, Dina, Eli and Finn. The devices are then Ada's, Bo's, Cy's phone,
 * Dina's, Eli's, Cy's laptop and Finn's. It gives the last step, which leaves things on their way.
 */
export async function playOthers(world: World) {
  const [cy, dina] = [await world.signUp('cy'), await world.signUp('dina')];
  const eli = await startOverWithPhraseLost(world, cy, await world.signUp('eli'));
  const chatId = await world.befriend(cy, dina);
  const { chat, blurbs, media, polls, mail, invitations, trust } = cy.session;
  await cy.verify(dina);
  unwrap(await trust.recovery.confirm(CYS_PHRASE.split(' ')));
  const laptop = await world.approvedDevice(cy);
  unwrap(await trust.devices.rename(laptop.core.deviceId, 'Laptop'));

  const finn = await world.signUp('finn');
  const group = await cy.startChat([dina, finn], 'Trip');
  await cy.say(group, 'a typo');
  unwrap(await chat.groups.change(group, { type: 'details', title: 'Cabin', description: 'Bring socks' }));
  unwrap(await invitations.links.makeGroupLink(group));
  unwrap(await chat.edits.edit(group, await cy.message(group, 'a typo'), { text: 'edited' }));
  unwrap(await dina.session.chat.pinned.setPinned(group, (await dina.message(group, 'edited')).key, true));
  unwrap(await polls.send(group, { text: 'a poll', choices: ['One', 'Two'], allowsSeveral: false }));
  unwrap(await dina.session.polls.toggle(group, (await dina.message(group, 'a poll')).key, 1));
  unwrap(
    await media.sendAlbum(
      group,
      ['first', 'second'].map((text) => fileOf('photo', text, { mime: 'image/jpeg' })),
      { text: 'an album' },
    ),
  );
  await dina.message(group, 'an album');
  unwrap(
    await media.send(group, fileOf('file', 'a document', { name: 'notes.txt', mime: 'text/plain' }), {
      text: 'a file',
    }),
  );
  unwrap(await chat.forwarding.forward([await cy.message(group, 'edited')], [chatId]));
  await dina.message(chatId, 'edited');
  unwrap(await chat.timers.set(chatId, DAY));
  await until(() => dina.session.chat.timers.durationIn(chatId) === DAY);
  await dina.say(chatId, 'disappearing');
  unwrap(await chat.list.setPinned(group, true));
  unwrap(await chat.list.setArchived(chatId, true));
  unwrap(await invitations.links.makeFriendLink());

  const listId = unwrap(await blurbs.lists.name('Family'));
  const picture = await pictureOf(cy, 'a view');
  await cy.post('a picture', { kind: 'all', ids: [] }, { picture });
  await cy.post('a plan', { ...named('list', dina), id: listId } as any, { plan: { places: 2 } });
  unwrap(await dina.blurbs.reading.answer(await blurbFrom(dina, cy, 'a plan'), 'in'));
  for (const friend of [eli, finn]) await world.befriend(dina, friend);
  await dina.post('a blurb poll', undefined, { poll: { choices: ['Sushi', 'Tacos'] } });
  for (const voter of [cy, eli, finn]) unwrap(await voter.blurbs.reading.vote(await blurbFrom(voter, dina), 1));
  await until(() => blurbs.reading.totalsOf(blurbs.feed.blurbOf(dina.id)));
  unwrap(await blurbs.reading.setFollowed(dina.id, true));

  unwrap(await mail.blocked.set('spam@sender.example', true));
  unwrap(await mail.drafts.edit('draft', EMPTY_DRAFT, { subject: 'a mail draft', html: htmlOfText('Hello') }));

  return async () => {
    for (const device of [cy, dina, laptop]) await device.drained();
    await cy.message(chatId, 'disappearing');
    await until(async () => Object.keys(polls.votesOn(await cy.message(group, 'a poll'))).length > 0);
    await cy.backUp();
    laptop.setOnline(false);
    await dina.say(group, 'waiting for the laptop');
    await cy.message(group, 'waiting for the laptop');
  };
}
