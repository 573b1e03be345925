import type { Core } from '../../core/core';
import type { ChatFeature } from '../chat';
import type { Relations } from '../people';

/** What calls are built on. Each module names the members of `Core` that it uses. */
export interface CallParts<Needs extends keyof Core = never> {
  core: Pick<Core, 'userId' | 'identities' | 'deviceLists' | Needs>;
  chat: Pick<ChatFeature, 'chats' | 'readers' | 'outbound' | 'receipts'>;
  relations: Relations;
}
