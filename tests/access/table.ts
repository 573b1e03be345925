import type { ErrorCode } from '@eme/protocol/core/errors';
import { PASSWORD } from '../support/device';
import type { Scene } from './scene';

/** One request by Eve. `input` holds the path's parameters and the query or body alike. */
export interface Try {
  input: Record<string, unknown>;
  /** A refusal's code, or the status of an answer. */
  gets: ErrorCode | number;
  /** Fields that the answer must have. */
  reply?: object;
  /** It needs no token, and must answer the same without one. */
  isPublic?: true;
}

const asEve = (gets: Try['gets'], input = {}, reply?: object): Try => ({ gets, input, reply });
const asAnyone = (gets: Try['gets'], input = {}): Try => ({ gets, input, isPublic: true });
const UNSIGNED = { json: '{}', signature: Buffer.alloc(64).toString('base64') };
const NONE = { items: [] };

/**
 * Every route, in the order tried. To add one, write what Eve gets when she gives Ada's ids wherever the route takes one.
 * The test itself checks that it needs a token, shows nothing of Ada's, and changes nothing of hers.
 */
export const triesIn = (scene: Scene): Record<string, Try | Try[]> => {
  const { ada, bo, eve, deviceId, chatId, groupId, mailId, categoryId, attachmentId, uploadId, bookingId } = scene;
  const mailTo = { to: [eve.mailAddress] };
  return {
    'GET /healthz': asAnyone(200),

    // Accounts
    'GET /auth/options': asAnyone(200),
    'POST /auth/signup': asAnyone('handle_taken', {
      email: 'e@example.org',
      password: PASSWORD,
      handle: 'ada',
      displayName: 'A',
    }),
    'POST /auth/signin': asAnyone('wrong_credentials', { email: 'ada@example.org', password: "not ada's password" }),
    'POST /auth/refresh': asAnyone('unauthorized', { refreshToken: scene.tokens.ada }),
    'POST /auth/forgot': asAnyone('mail_not_set_up', { email: 'ada@example.org' }),
    'POST /auth/reset': asAnyone('link_expired', { code: ada.id, newPassword: PASSWORD }),
    'POST /auth/link': asAnyone('link_expired', { kind: 'reset', code: ada.id }),
    'POST /auth/verify': asAnyone('link_expired', { code: ada.id, password: PASSWORD }),
    'GET /auth/social/start': asAnyone(303, { app: 'web', challenge: '0'.repeat(64) }),
    'GET /auth/social/callback': asAnyone(303, { state: ada.id }),
    'POST /auth/social/finish': asAnyone('link_expired', { code: ada.id, verifier: ada.id }),
    'GET /auth/consents/{id}': asAnyone('link_expired', { id: ada.id }),
    'POST /auth/consents/{id}': asEve('link_expired', { id: ada.id, allow: true }),
    'GET /account': asEve(200, { userId: ada.id }, { email: 'eve@example.org' }),
    'PUT /account/password': asEve('wrong_password', { userId: ada.id, password: PASSWORD, newPassword: PASSWORD }),
    'PUT /account/email': asEve('wrong_password', { userId: ada.id, email: 'new@example.org', password: PASSWORD }),
    'PUT /account/findable': asEve(200, { userId: ada.id, findableByEmail: false }),
    'PUT /account/verification': asEve('link_expired', { code: ada.id }),
    'POST /account/verification': asEve('mail_not_set_up'),
    'POST /account/deletion': asEve('wrong_password', { userId: ada.id, password: PASSWORD }),
    'PATCH /profile': asEve(200, { id: ada.id, displayName: 'Renamed' }, { id: eve.id }),
    'PUT /profile/avatar': asEve(200, { id: ada.id, jpeg: scene.jpeg }, { id: eve.id }),
    'GET /avatars/{id}': [
      asAnyone(200, { id: ada.avatarUrl.split('/').at(-1) }),
      asAnyone('not_found', { id: ada.id }),
    ],

    // Devices, logs and sealed state
    'POST /users/{userId}/device-list': asEve('bad_signature', { userId: ada.id, entries: [scene.forgedEntry] }),
    'POST /devices': asEve('forbidden', {
      name: 'Copy',
      dayKey: scene.dayKey,
      proof: scene.dayKey.signature,
    }),
    'POST /devices/lookup': asEve(200, { userIds: [ada.id] }),
    'GET /devices': asEve(200, { userId: ada.id }, { items: { length: 1 } }),
    'DELETE /devices/{id}': asEve(200, { id: deviceId }),
    'PATCH /devices/{id}': asEve('not_found', { id: deviceId, name: 'Mine now' }),
    'GET /devices/day-keys': asEve(200),
    'POST /devices/recovery': asEve(200, { recoveryId: deviceId }, { senders: [] }),
    'POST /devices/kem-keys': asEve(200, { ids: [scene.dayKey.kemKeyId] }, { keys: { length: 1 } }),
    // Anyone may make a capsule for a key that Ada has, as anyone may write to her.
    'POST /capsules': asEve(200, {
      capsuleSet: ada.id,
      capsules: [{ toId: deviceId, week: 9, capsule: new Uint8Array(1088) }],
    }),
    'POST /capsules/lookup': asEve(200, { names: [scene.capsuleName] }, { capsules: [null] }),
    'PUT /devices/{deviceId}/approval': asEve('not_found', { deviceId, commitment: ada.id, heads: [] }),
    'PUT /devices/{approverId}/answer': asEve('not_found', { approverId: deviceId, commitment: ada.id, nonce: ada.id }),
    'POST /devices/sign-out-reason': asAnyone('bad_signature', { ...scene.dayKey, userId: ada.id }),
    'POST /account/waits/{id}/cancellation': asAnyone('bad_signature', { ...scene.dayKey, userId: ada.id, id: ada.id }),
    'DELETE /account/waits/{id}': asEve('not_found', { id: ada.id }),
    'POST /account/start-over': asEve('wrong_password', { entry: scene.forgedEntry, password: PASSWORD }),
    'GET /logs': asEve(200, {}, { items: [{ logId: eve.id }] }),
    'POST /logs/read': asEve(
      200,
      { cursors: [ada.id, chatId, groupId].map((logId) => ({ logId, after: 0 })) },
      { logs: [] },
    ),
    'POST /logs/synced': asEve(200, { deviceId, until: 0 }),
    'PUT /state/{slot}': asEve(200, { ownerId: ada.id, slot: 'blurb', replaces: 0, envelope: null }),
    'GET /state/digests': asEve(200, { ownerId: ada.id }),
    'POST /state/changes': asEve(
      200,
      { classes: ['blurb'], known: [{ ownerId: ada.id, slot: 'blurb', revision: 1 }] },
      { updates: [{ revision: 2, delivery: null }] },
    ),

    // People
    'GET /users/search': asEve(200, { q: 'ada' }, { items: [ada] }),
    'GET /users/{id}': asEve(200, { id: ada.id }, ada),
    'POST /users/lookup': asEve(200, { userIds: [ada.id] }, { items: [ada] }),
    'GET /users/changed': asEve(200, { since: 0 }, { userIds: [eve.id] }),
    'GET /relations': asEve(200, { userId: ada.id }, NONE),
    'PUT /relations/{userId}': asEve(200, { userId: ada.id, stance: 'none' }, { theyAreOpen: false }),

    // Chat, blurbs and media
    'PUT /conversations/{id}': asEve('invalid', { id: chatId, otherId: bo.id }, { fields: { id: 'mismatch' } }),
    'POST /conversations/lookup': asEve(200, { ids: [chatId, groupId] }, NONE),
    'POST /groups/{id}/accept': asEve('not_found', { id: groupId }),
    'POST /groups/{id}/revisions': asEve('invalid', { id: groupId, revision: UNSIGNED }),
    'POST /groups/lookup': asEve(200, { groups: [{ id: groupId, after: 0 }] }, NONE),
    'PUT /groups/{id}/leaving': asEve('not_found', { id: groupId, revision: UNSIGNED }),
    'POST /invitations': asEve('invalid', { toId: ada.id }),
    'POST /repairs': asEve('invalid', { toId: ada.id }),
    'POST /conversations/earlier': asEve(200, { conversations: [{ id: chatId }] }, NONE),
    'GET /conversations/{id}/receipts': asEve('not_found', { id: groupId }),
    'GET /receipts': asEve(200, {}, NONE),
    'GET /blurbs/coverage': asEve(200, { ownerId: ada.id, slot: 'blurb' }, { readerIds: [] }),
    'GET /archive/kept': asEve(200),
    'POST /media': asEve(201),
    'PATCH /media/{id}': asEve('not_found', { id: scene.mediaId, offset: 1 }),
    'GET /media/{id}': asEve('not_found', { id: scene.mediaId }),
    'GET /storage': asEve(200, { userId: ada.id }),
    'DELETE /media': asEve(200, { ownerId: ada.id, olderThanDays: 0 }),
    'GET /gallery': asEve(200),
    'GET /gallery/{id}': asEve('not_found', { id: scene.mediaId }),

    // Mail
    'GET /mail': [asEve(200, { folder: 'other' }, NONE), asEve(200, { categoryId }, NONE)],
    'POST /mail/lookup': asEve(200, { ids: [mailId] }, NONE),
    'POST /mail/search': asEve(200, { query: 'a' }, NONE),
    'DELETE /mail/trash': asEve(200),
    'GET /mail/blocked': asEve(200),
    'PUT /mail/blocked': asEve(200, { address: 'shop@sender.example', isBlocked: true }),
    'GET /mail/{id}': asEve('not_found', { id: mailId }),
    'PATCH /mail/{id}': asEve('not_found', { id: mailId, folder: 'trash' }),
    'DELETE /mail/{id}': asEve('not_found', { id: mailId }),
    'GET /mail/{id}/attachments/{attachmentId}': asEve('not_found', { id: mailId, attachmentId }),
    'POST /mail/send': [
      asEve('attachment_gone', { ...mailTo, attachments: [{ mailId, attachmentId }] }),
      asEve('attachment_gone', { ...mailTo, attachments: [{ uploadId }] }),
    ],
    'POST /mail/uploads': asEve(201, { filename: 'own.txt' }),
    'DELETE /mail/uploads/{id}': asEve(200, { id: uploadId }),
    'GET /mail/dkim': asAnyone(200),
    'GET /mail/categories': asEve(200),
    'POST /mail/categories': asEve(201, { id: categoryId, name: 'Own' }),
    'PATCH /mail/categories/{id}': asEve('not_found', { id: categoryId, name: 'Renamed' }),
    'DELETE /mail/categories/{id}': asEve('not_found', { id: categoryId }),

    // Meetings and calls
    'GET /booking-page': asEve('not_found', { ownerId: ada.id }),
    'PUT /booking-page': asEve('slug_taken', { ...scene.page, ownerId: ada.id }),
    'GET /booking-page/mail': asEve(200, {}, { mailsGuests: false }),
    'GET /bookings': asEve(200, { ownerId: ada.id }, NONE),
    'POST /bookings/{id}/cancel': asEve('not_found', { id: bookingId }),
    'GET /time-zones': asEve(200, { q: 'oslo' }),
    'GET /book/{slug}/slots': asAnyone(200, { slug: 'ada' }),
    'POST /book/{slug}': asAnyone('slot_taken', {
      slug: 'ada',
      start: scene.start,
      guestName: 'Eve',
      guestEmail: 'eve@example.org',
    }),
    'POST /meeting/read': asAnyone('not_found', { secret: bookingId }),
    'POST /meeting/cancel': asAnyone('not_found', { secret: bookingId }),
    'GET /calls': asEve(200, {}, NONE),

    // Notifications
    'GET /away-mail': asEve(200, { userId: ada.id }, { isOn: false }),
    'PUT /away-mail': asEve('mail_not_set_up', { userId: ada.id, language: 'en', mutes: [] }),
    'PUT /away-mail/muted': asEve(200, { userId: ada.id, mutes: [{ chatId }] }, { isOn: false }),
    'DELETE /away-mail': asEve(200, { userId: ada.id }, { isOn: false }),

    // Last, because it ends Eve's session.
    'POST /auth/signout': asEve(200, { deviceId, retireDevice: true }),
  };
};
