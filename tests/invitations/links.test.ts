import { DAY } from '@eme/protocol/core/time';
import { linkIdOf, readInvitationLink, urlOf } from '@eme/protocol/features/invitations/link';
import { describe, expect, test } from 'vitest';
import { unwrap, type Device } from '../support/device';
import { linesOf, trio } from '../support/groups';
import { codeOf, createWorld, eventually } from '../support/setup';
import { until } from '../support/until';

const follow = (device: Device, url: string) =>
  device.session.invitations.joining.follow(readInvitationLink(url) as never);
const pendingOn = (device: Device) => device.session.invitations.joining.pending.all();
const areFriends = (a: Device, b: Device) =>
  a.session.relations.friendIds.getState().has(b.id) && b.session.relations.friendIds.getState().has(a.id);

test('a link is read as it was written, and one that was cut short is called damaged', () => {
  const ids = { inviterId: 'a'.repeat(32), identity: 'b'.repeat(32), secret: 'c'.repeat(32), groupId: 'd'.repeat(32) };
  const link = { kind: 'group', handle: 'ada', name: 'Åda & Co #1', ...ids, title: '100% = fun' } as const;
  const url = urlOf('https://example.org', link);
  expect(readInvitationLink(` ${url}\n`)).toEqual(link);
  expect(url.split('#')[0]).toBe('https://example.org/?add=ada');
  expect(readInvitationLink(url.slice(0, 120))).toBe('damaged');
  expect(readInvitationLink('eme://?add=@ada')).toEqual({ kind: 'profile', handle: 'ada' });
  expect(readInvitationLink('https://example.org/?reset#code')).toBeUndefined();
});

describe('a friend link', () => {
  async function invited() {
    const world = await createWorld();
    const [ada, bo] = await Promise.all([world.signUp('Ada Lind'), world.signUp('Bo Berg')]);
    const { links } = ada.session.invitations;
    unwrap(await links.makeFriendLink());
    return { world, ada, bo, links, url: links.friendUrl() };
  }

  test("makes friends without a request once its maker's device is online, and the server never sees the secret", async () => {
    const { world, ada, bo, url } = await invited();
    ada.setOnline(false);
    const chatId = unwrap(await follow(bo, url));
    expect([areFriends(ada, bo), pendingOn(bo).length]).toEqual([false, 1]);
    await ada.reconnect();
    await until(() => areFriends(ada, bo));
    await bo.say(chatId, 'thanks for the link');
    await ada.message(chatId, 'thanks for the link');
    expect([ada.chat(chatId).state, pendingOn(bo)]).toEqual(['active', []]);
    const { secret } = readInvitationLink(url) as any;
    expect(world.dataFiles().some((file) => file.includes(secret))).toBe(false);
    expect([...ada.traffic, ...bo.traffic].join()).not.toContain(secret);
  });

  test.each(['withdrawn', 'guessed', 'stretched past 7 days'])(
    'makes no friend when it is %s, and its user is told',
    async (how) => {
      const { world, ada, bo, links, url } = await invited();
      const link = readInvitationLink(url) as any;
      if (how === 'withdrawn') unwrap(await links.withdrawFriendLink());
      else if (how === 'guessed') link.secret = '0'.repeat(32);
      else {
        world.advance(7 * DAY);
        expect([await codeOf(follow(bo, url)), links.friendUrl()]).toEqual(['link_expired', undefined]);
        link.expiresAt += DAY;
      }
      unwrap(await follow(bo, urlOf(world.url, link)));
      await eventually(() => pendingOn(bo)).toMatchObject([{ isRefused: true }]);
      expect(ada.session.relations.stanceTo(bo.id)).toBe('none');
    },
  );

  test('is not shown to whoever has started the account over', async () => {
    const { world, ada, bo, url } = await invited();
    await ada.kill();
    await world.startedOverDevice(ada);
    expect(await codeOf(follow(bo, url))).toBe('link_expired');
    expect(bo.traffic.filter((text) => text.endsWith('/invitations'))).toEqual([]);
  });

  test('does not bring back a former friend when a device that was away reads its use', async () => {
    const { world, ada, bo, url } = await invited();
    const tablet = await world.approvedDevice(ada);
    tablet.setOnline(false);
    unwrap(await follow(bo, url));
    await until(() => areFriends(ada, bo));
    await ada.drained();
    await ada.session.relations.setStance(bo.id, 'none');
    await ada.reconnect();
    await tablet.reconnect();
    await tablet.drained();
    expect(tablet.session.relations.stanceTo(bo.id)).toBe('none');
  });
});

describe("a group's link", () => {
  async function withLink(asksFirst: boolean) {
    const group = await trio();
    const { links, admissions } = group.ada.session.invitations;
    unwrap(await links.makeGroupLink(group.groupId));
    unwrap(await links.setAsksFirst(group.groupId, asksFirst));
    return {
      ...group,
      links,
      admissions,
      url: links.groupUrl(group.groupId),
      dina: await group.world.signUp('Dina Moe'),
    };
  }

  test("has the admin's device sign a stranger in, with no request for either to answer", async () => {
    const { bo, dina, groupId, url } = await withLink(false);
    unwrap(await follow(dina, url));
    await eventually(() => dina.chat(groupId)).toMatchObject({ state: 'active', title: 'Trip' });
    await dina.say(groupId, 'found you');
    await eventually(() => linesOf(bo, groupId)).toEqual(['created', 'hello', 'added', 'found you']);
    expect([await dina.texts(groupId), pendingOn(dina)]).toEqual([['found you'], []]);
  });

  test('asks first again once someone is removed, so that they cannot walk back in', async () => {
    const { ada, cy, groupId, url, admissions, change } = await withLink(false);
    unwrap(await change(ada, { type: 'remove', userId: cy.id }));
    await until(() => !cy.chat(groupId).memberIds.includes(cy.id));
    unwrap(await follow(cy, url));
    await eventually(() => admissions.waitingIn(groupId)).toMatchObject([{ userId: cy.id }]);
    expect(ada.chat(groupId).memberIds).not.toContain(cy.id);
  });

  test('that asks first waits for the admin, who can say no and then yes', async () => {
    const { ada, dina, groupId, url, admissions } = await withLink(true);
    for (const isWelcome of [false, true]) {
      unwrap(await follow(dina, url));
      await eventually(() => admissions.waitingIn(groupId)).toMatchObject([{ userId: dina.id }]);
      expect(ada.chat(groupId).memberIds).not.toContain(dina.id);
      unwrap(await admissions.answer(admissions.waitingIn(groupId)[0], isWelcome));
      await eventually(() => pendingOn(dina)).toMatchObject(isWelcome ? [] : [{ isRefused: true }]);
    }
    expect([admissions.waitingIn(groupId), ada.chat(groupId).memberIds.includes(dina.id)]).toEqual([[], true]);
  });

  test.each(['withdraws it', 'takes the admin role from its maker'])(
    'admits nobody after another admin %s',
    async (how) => {
      const { ada, bo, dina, groupId, url, change } = await withLink(false);
      unwrap(await change(ada, { type: 'role', userId: bo.id, isAdmin: true }));
      await until(() => bo.chat(groupId).adminIds.length === 2);
      ada.setOnline(false);
      const id = linkIdOf((readInvitationLink(url) as any).secret);
      if (how === 'withdraws it') unwrap(await bo.session.invitations.links.withdrawGroupLink(groupId, id));
      else unwrap(await change(bo, { type: 'role', userId: ada.id, isAdmin: false }));
      unwrap(await follow(dina, url));
      await ada.reconnect();
      await eventually(() => pendingOn(dina)).toMatchObject([{ isRefused: true }]);
      expect([dina.chat(groupId), ada.session.invitations.links.groupUrl(groupId)]).toEqual([undefined, undefined]);
    },
  );
});
