import { pack, toBase64 } from '@eme/protocol/core/bytes';
import { groupBy } from '@eme/protocol/core/collections';
import { deliverySchema } from '@eme/protocol/core/envelope/format';
import { messageNewEvent } from '@eme/protocol/features/chat/messages';
import { Signal } from '../../core/concurrency';
import type { Core } from '../../core/core';

/** A notification shows this many of its conversation's latest messages. */
export const LINES_PER_NOTICE = 4;

export interface PushPayload {
  conversationId: string;
  messageId: string;
  /** The envelope, with this device's wrap, packed and in base64. */
  ciphertext: string;
}

export interface PushChannel {
  /** Gives the token that addresses this device. */
  register(deviceId: string): string;
  /** Gives the way to stop. */
  onMessage(callback: (payload: PushPayload) => void): () => void;
}

/** There is no push vendor: payloads are what the device's own connection brings, live or on catching up. */
export class SocketPushChannel implements PushChannel {
  private readonly payloads = new Signal<[PushPayload]>();

  constructor(private readonly core: Pick<Core, 'logs' | 'userId'>) {}

  register(deviceId: string) {
    this.core.logs.applied.listen((entries) => {
      const messages = entries.filter(({ type }) => type === messageNewEvent.type);
      for (const [conversationId, some] of groupBy(messages, ({ logId }) => logId)) {
        for (const { data } of some.slice(-LINES_PER_NOTICE)) {
          const header = deliverySchema.safeParse(data).data?.header;
          if (!header || header.senderId === this.core.userId) continue;
          this.payloads.emit({ conversationId, messageId: header.id, ciphertext: toBase64(pack(data)) });
        }
      }
    });
    return `socket:${deviceId}`;
  }

  onMessage(callback: (payload: PushPayload) => void) {
    return this.payloads.listen(callback);
  }
}
