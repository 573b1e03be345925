import { Refusal } from '@eme/protocol/core/errors';
import { idSchema, instantSchema, randomId } from '@eme/protocol/core/ids';
import { FRIEND_LINK_LIFETIME_MS, linkIdOf, urlOf } from '@eme/protocol/features/invitations/link';
import { z } from 'zod';
import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import { defineSetting, defineSettingFamily } from '../../core/setting-keys';
import type { ChatFeature } from '../chat';
import type { People } from '../people';

// The secrets are in the private settings, so that any of the user's devices can check them.
export const friendLinkKey = defineSetting('friend-link', z.object({ secret: idSchema, expiresAt: instantSchema }));
export const groupLinkKeyOf = defineSettingFamily(
  'group-link/',
  z.object({ secret: idSchema, asksFirst: z.boolean() }),
);

/** The links that the user has made: to their profile, to become their friend, and one for each group. */
export class OwnLinks {
  constructor(
    private readonly core: Pick<Core, 'userId' | 'platform' | 'clock' | 'api' | 'settings' | 'deviceLists'>,
    private readonly people: People,
    private readonly chat: Pick<ChatFeature, 'chats' | 'groups'>,
  ) {
    // Whoever was removed may have the link, and a removed device may have brought back one that was withdrawn.
    chat.groups.store.linksDoubted.listen((tx, groupId) => {
      const link = core.settings.get(groupLinkKeyOf(groupId), tx);
      if (link?.asksFirst === false) core.settings.edit(tx, groupLinkKeyOf(groupId), { ...link, asksFirst: true });
    });
  }

  profileUrl() {
    return urlOf(this.core.api.serverUrl, { kind: 'profile', ...this.profile });
  }

  /** It gives nothing once the link has expired or was withdrawn. */
  friendUrl() {
    const link = this.core.settings.get(friendLinkKey);
    if (!link || link.expiresAt <= this.core.clock.now()) return undefined;
    return urlOf(this.core.api.serverUrl, { kind: 'friend', ...this.inviter, ...link });
  }

  /** The link before it stops working. */
  makeFriendLink() {
    const { settings, platform, clock } = this.core;
    const link = { secret: randomId(platform.random), expiresAt: Math.floor(clock.now()) + FRIEND_LINK_LIFETIME_MS };
    return attempt(() => settings.set(friendLinkKey, link));
  }

  withdrawFriendLink() {
    return attempt(() => this.core.settings.set(friendLinkKey, null));
  }

  /** The user's link to a group, for as long as the group's revision names it. */
  groupLinkOf(groupId: string) {
    const { settings, userId } = this.core;
    const link = settings.get(groupLinkKeyOf(groupId));
    const named = this.chat.groups.store.table.get(groupId)?.revision.links ?? [];
    return link && named.some(({ id, ownerId }) => id === linkIdOf(link.secret) && ownerId === userId)
      ? link
      : undefined;
  }

  groupUrl(groupId: string) {
    const secret = this.groupLinkOf(groupId)?.secret;
    const title = this.chat.chats.table.get(groupId)?.title ?? undefined;
    return secret && urlOf(this.core.api.serverUrl, { kind: 'group', ...this.inviter, secret, groupId, title });
  }

  /** A new link asks before it lets anyone in, until the user says otherwise. */
  makeGroupLink(groupId: string) {
    return attempt(async () => {
      if (this.groupLinkOf(groupId)) return;
      const secret = randomId(this.core.platform.random);
      await this.core.settings.set(groupLinkKeyOf(groupId), { secret, asksFirst: true });
      await this.chat.groups.make(groupId, { type: 'open-link', id: linkIdOf(secret) });
    });
  }

  setAsksFirst(groupId: string, asksFirst: boolean) {
    return attempt(async () => {
      const link = this.groupLinkOf(groupId);
      if (!link) throw new Refusal('link_expired');
      await this.core.settings.set(groupLinkKeyOf(groupId), { ...link, asksFirst });
    });
  }

  /** Any admin can withdraw any admin's link. */
  withdrawGroupLink(groupId: string, id: string) {
    return attempt(async () => {
      const own = this.groupLinkOf(groupId);
      await this.chat.groups.make(groupId, { type: 'withdraw-link', id });
      if (own && linkIdOf(own.secret) === id) await this.core.settings.set(groupLinkKeyOf(groupId), null);
    });
  }

  private get profile() {
    const me = this.people.profiles.get(this.core.userId);
    return { handle: me?.handle ?? '', name: me?.displayName };
  }

  private get inviter() {
    const { userId, deviceLists } = this.core;
    return { ...this.profile, inviterId: userId, identity: deviceLists.identityOf(userId) ?? '' };
  }
}
