import type { Endpoint } from '@eme/protocol/core/contract';
import { isRefusal } from '@eme/protocol/core/errors';
import { refreshEndpoint, refreshStatement, type SessionTokens } from '@eme/protocol/core/session';
import { MINUTE } from '@eme/protocol/core/time';
import type { z } from 'zod';
import { createQueue, Signal } from '../concurrency';
import type { Platform } from '../platform';
import { callEndpoint } from './http';

/** The server, as one signed-in session reaches it. */
export class Api {
  /** The server has ended this session. A network error or a 5xx never counts as that. */
  readonly expired = new Signal();
  /** The server has lost a capsule that an envelope needs. The refusal is passed on once this has finished. */
  onCapsuleMissing?: () => Promise<void>;
  private readonly inTurn = createQueue();
  private refreshedAt = -Infinity;

  constructor(
    private readonly platform: Platform,
    readonly serverUrl: string,
    private tokens: SessionTokens,
    private readonly saveTokens: (tokens: SessionTokens) => Promise<void>,
    /** Signs with this device's identity key, where the session has a device. */
    private readonly sign?: (statement: Uint8Array) => string,
  ) {}

  get sessionId() {
    return this.tokens.sessionId;
  }

  async call<Input extends z.ZodObject, Reply extends z.ZodType>(
    endpoint: Endpoint<Input, Reply>,
    input: z.input<Input>,
  ) {
    const { platform, serverUrl } = this;
    try {
      return await this.authorized((accessToken) =>
        callEndpoint({ platform, serverUrl, accessToken }, endpoint, input),
      );
    } catch (error) {
      if (isRefusal(error, 'capsule_missing')) await this.onCapsuleMissing?.();
      throw error;
    }
  }

  /** Follows `nextCursor` to the end. */
  async listAll<Item>(
    endpoint: Endpoint<z.ZodObject, z.ZodType<{ items: Item[]; nextCursor: string | null }>>,
  ): Promise<Item[]> {
    const items: Item[] = [];
    let after: string | undefined;
    do {
      const page = await this.call(endpoint, { after });
      items.push(...page.items);
      after = page.nextCursor ?? undefined;
    } while (after);
    return items;
  }

  /** A 401 gets one refresh and one more try; a second ends the session. */
  async authorized<Value>(use: (accessToken: string) => Promise<Value>): Promise<Value> {
    const { accessToken } = this.tokens;
    try {
      return await use(accessToken);
    } catch (error) {
      if (!isRefusal(error, 'unauthorized')) throw error;
    }
    try {
      await this.refresh(accessToken);
    } catch (error) {
      if (isRefusal(error, 'unauthorized')) this.expired.emit();
      throw error;
    }
    const { refreshedAt } = this;
    try {
      return await use(this.tokens.accessToken);
    } catch (error) {
      // A device that slept after refreshing wakes with a token that has simply run out again.
      const isFresh = refreshedAt === this.refreshedAt && Math.abs(this.platform.now() - refreshedAt) < MINUTE;
      if (isRefusal(error, 'unauthorized') && isFresh) this.expired.emit();
      throw error;
    }
  }

  private refresh(staleAccessToken: string) {
    return this.inTurn(async () => {
      if (this.tokens.accessToken !== staleAccessToken) return;
      const { platform, serverUrl } = this;
      this.refreshedAt = platform.now();
      const tokens = await callEndpoint({ platform, serverUrl }, refreshEndpoint, {
        refreshToken: this.tokens.refreshToken,
        proof: this.sign?.(refreshStatement(this.tokens.refreshToken)),
      });
      // Saved before they are used, because using them is what ends the old refresh token.
      await this.saveTokens(tokens);
      this.tokens = tokens;
    });
  }
}
