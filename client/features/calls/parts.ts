import type { Core } from '../../core/core';
import type { ChatFeature } from '../chat/chat';
import type { Relations } from '../people/relations';
import type { Verification } from '../trust/verification';

/** What calls are built on. Each module names the members of `Core` that it uses. */
export interface CallParts<Needs extends keyof Core = never> {
  core: Pick<Core, 'userId' | Needs>;
  chat: Pick<ChatFeature, 'chats' | 'readers' | 'outbound' | 'receipts'>;
  relations: Relations;
  verification: Verification;
}
