import { passedHeadsSchema } from '@eme/protocol/core/device-list/passed-heads';
import { packEnvelope } from '@eme/protocol/core/envelope/format';
import { instantSchema, sequenceSchema } from '@eme/protocol/core/ids';
import { messageKeySchema } from '@eme/protocol/features/chat/content';
import { groupProfileSchema } from '@eme/protocol/features/chat/groups';
import { KEYS_PER_REQUEST, REPAIR_CLASS, repairEvent, sendRepairEndpoint } from '@eme/protocol/features/chat/repair';
import { isRefusal } from '@eme/protocol/core/errors';
import { z } from 'zod';
import type { Core } from '../../../core/core';
import type { Transaction } from '../../../core/store/transaction';
import type { Chats } from '../chats';
import { markSchema } from '../marks';
import type { Chat, StoredMessage } from '../model';
import type { Readers } from '../readers';
import { storedMessageSchema } from '../stored-items';

const keysSchema = z.array(messageKeySchema).max(KEYS_PER_REQUEST);
const requestSchema = z.object({
  type: z.literal('request'),
  keys: keysSchema,
  /** The places in the log of the reactions, votes and pins that are asked for. */
  markSeqs: z.array(sequenceSchema).max(KEYS_PER_REQUEST),
  wantsProfile: z.boolean(),
});
const answerSchema = z.object({
  type: z.literal('answer'),
  messages: z.array(storedMessageSchema).max(KEYS_PER_REQUEST),
  marks: z
    .array(z.object({ key: messageKeySchema, mark: markSchema, expiresAt: instantSchema.optional() }))
    .max(KEYS_PER_REQUEST),
  deletedKeys: keysSchema,
  /** Between the user's own devices: what is known of the device lists of those who wrote `messages`. */
  heads: passedHeadsSchema.optional(),
  profile: groupProfileSchema.optional(),
});
/** From one of the user's own devices: they have deleted these for themselves. */
const removalSchema = z.object({ type: z.literal('removal'), keys: keysSchema });
const repairSchema = z.discriminatedUnion('type', [requestSchema, answerSchema, removalSchema]);
export type RepairRequest = z.infer<typeof requestSchema>;
export type RepairAnswer = z.infer<typeof answerSchema>;

/** What the sender wrote. What others have attached to a message is theirs to say, so it stays out. */
export function sendersPartOf(message: StoredMessage): StoredMessage {
  const { type, key, id, senderId, seq, at, content, expiresAt, editedAt, editSeq, firstEditSeq } = message;
  return { type, key, id, senderId, seq, at, content, expiresAt, editedAt, editSeq, firstEditSeq };
}

/** One person, as they were when they asked, and perhaps one of their devices. */
export interface Correspondent {
  userId: string;
  identity: string | undefined;
  deviceId?: string;
}

type Listener<Content> = (tx: Transaction, chat: Chat, from: Correspondent, content: Content) => void | Promise<void>;

/** Carries requests and answers between the devices of a conversation's members, through their accounts' own logs. */
export class RepairChannel {
  /** A device that is being restored may not have the chat yet, so who may ask is decided when it answers. */
  onRequest?: (tx: Transaction, chatId: string, from: Correspondent, request: RepairRequest) => void;
  onAnswer?: Listener<RepairAnswer>;
  onRemoval?: Listener<z.infer<typeof removalSchema>>;

  constructor(
    private readonly core: Pick<Core, 'userId' | 'deviceId' | 'api' | 'logs' | 'sealer' | 'deviceLists'>,
    private readonly chats: Chats,
    private readonly readers: Readers,
  ) {
    core.logs.on(repairEvent, {
      prepare: async (entries) => {
        const headers = entries.map(({ data }) => data.header);
        await readers.ensure(headers.map(({ scope }) => scope).filter((id) => chats.table.get(id)));
        await core.sealer.prepareToOpen(entries.map(({ data }) => data));
      },
      apply: async (tx, { data }) => {
        const { scope, senderId: userId } = data.header;
        const chat = chats.table.get(scope, tx);
        const opened = await core.sealer.open(data, { class: REPAIR_CLASS, scope }, repairSchema, tx);
        if (!opened.ok) return;
        const from = { userId, identity: opened.senderIdentity, deviceId: opened.senderDeviceId };
        if (opened.content.type === 'request') return this.onRequest?.(tx, scope, from, opened.content);
        if (!chat || !this.isReader(scope, from)) return;
        if (opened.content.type === 'removal') await this.onRemoval?.(tx, chat, from, opened.content);
        else await this.onAnswer?.(tx, chat, from, opened.content);
      },
    });
  }

  /** Someone whose safety number has changed unanswered is not asked, is not answered, and is not believed. */
  isReader(chatId: string, { userId, identity }: Correspondent) {
    return identity !== undefined && identity === this.readers.readerIdentityIn(chatId, userId);
  }

  /** Refresh the recipient's device list first, because the server does not check these wraps. */
  async send(chatId: string, to: Correspondent, content: z.infer<typeof repairSchema>) {
    const { api, sealer } = this.core;
    const { userId, identity, deviceId } = to;
    // The sealer takes the caller's word for an identity that is named to it.
    if (!this.isReader(chatId, to)) return;
    // The server must not keep a disappearing message for longer because it was sealed again.
    const carried = content.type === 'answer' ? [...content.messages, ...content.marks] : [];
    const deadlines = carried.flatMap(({ expiresAt }) => expiresAt ?? []);
    const expiresAt = deadlines.length > 0 ? Math.min(...deadlines) : undefined;
    const header = { class: REPAIR_CLASS, scope: chatId, id: this.chats.newId(), expiresAt };
    const { envelope } = await sealer.seal({ header, content, userIds: [userId], identities: { [userId]: identity } });
    const wraps = envelope.wraps.filter((wrap) =>
      deviceId ? wrap.deviceId === deviceId : wrap.deviceId !== this.core.deviceId,
    );
    if (wraps.length === 0) return;
    try {
      await api.call(sendRepairEndpoint, { toId: userId, envelope: packEnvelope({ ...envelope, wraps, skips: [] }) });
    } catch (error) {
      // One of the two has left the conversation.
      if (!isRefusal(error, 'not_found')) throw error;
    }
  }
}
