import { randomBytes } from 'node:crypto';
import { scriptKem } from '@eme/client/core/keys/kems';
import { holdKey, readerKeyOf, wholeKeyOf, type DayKey } from '@eme/client/core/keys/make-keys';
import { fromBase64 } from '@eme/protocol/core/bytes';
import { capsuleSourceOf } from '@eme/protocol/core/capsules';
import { deviceIdOf, weekOf } from '@eme/protocol/core/devices';
import { ENVELOPE_VERSION } from '@eme/protocol/core/envelope/header';
import { padJson } from '@eme/protocol/core/envelope/padding';
import { makeCapsule, pairKeyTo } from '@eme/protocol/core/envelope/pair-key';
import { sealEnvelope } from '@eme/protocol/core/envelope/seal';
import { randomId } from '@eme/protocol/core/ids';
import type { Device } from './device';
import type { World } from './world';

/** Seals under a day key whose secrets the test holds, and puts the capsules straight into the server's database. */
export async function sealAs(world: World, dayKey: DayKey, to: Device[], about, content) {
  const senderKey = dayKey.signed;
  const from = { ...senderKey, secret: (await holdKey(crypto.subtle, dayKey)).secret };
  const capsuleSet = randomId(randomBytes);
  const source = capsuleSourceOf(deviceIdOf(senderKey.identityKey), capsuleSet);
  const addressees = [];
  for (const { id: userId, core } of to) {
    const { whole } = core.keys;
    const reader = readerKeyOf(whole);
    const { capsule, secret } = await makeCapsule(scriptKem, fromBase64(whole.kemKey));
    const row = { source, toId: reader.deviceId, week: weekOf(reader.counter), userId, capsule };
    await world.db.insertInto('capsules').values(row).execute();
    addressees.push({ ...reader, pairKey: await pairKeyTo(crypto.subtle, from, reader, secret) });
  }
  const header = { version: ENVELOPE_VERSION, senderKey, capsuleSet, ...about };
  return sealEnvelope(header, padJson(content), { addressees, skips: [] }, randomBytes);
}

/** As a recovery phrase's entry has them. */
export const asRecoveryKey = (dayKey: DayKey) => ({
  publicKey: dayKey.signed.publicKey,
  kemKey: wholeKeyOf(dayKey).kemKey,
});
