import { randomBytes } from 'node:crypto';
import { timedId } from '@eme/protocol/core/ids';
import { messageKeyOf } from '@eme/protocol/features/chat/content';
import type { Device } from './device';

/** Writes messages straight into a device's timeline, one a second up to `endsAt`, as if they had come long ago. */
export function seedMessages(
  device: Device,
  chatId: string,
  texts: string[],
  { firstSeq = 1, endsAt = 10 ** 12 } = {},
) {
  const messages = texts.map((text, index) => {
    const at = endsAt - (texts.length - index) * 1000;
    const [id, senderId, content] = [timedId(at, randomBytes), device.id, { kind: 'text', text }];
    return {
      type: 'message',
      key: messageKeyOf(senderId, id),
      id,
      senderId,
      seq: firstSeq + index,
      at,
      content,
    } as const;
  });
  return device.core.store.transact((tx) => device.session.chat.mergeHistory(tx, chatId, messages));
}

/** Texts that do not compress, so that a few fill a segment. */
export const bulkyTexts = (count: number, bytes = 6000) =>
  Array.from({ length: count }, (_, index) => `${index} ${randomBytes(bytes).toString('base64')}`);

/** The archive's segments and all their entries, as this device can open them. */
export async function archiveOf(device: Device) {
  const { known, files } = device.session.archive as any;
  await known.fetch();
  const entries = [];
  for (const segment of known.segments) entries.push(...(await files.download(segment)).entries);
  return { segments: known.segments, entries, json: JSON.stringify(entries) };
}
