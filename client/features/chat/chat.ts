import type { Person } from '@eme/protocol/features/people/profile';
import type { Core } from '../../core/core';
import type { People } from '../people/people';
import type { Relations } from '../people/relations';
import { Chats } from './chats';
import { Inbound } from './inbound';
import { Outbound } from './outbound';
import { Receipts } from './receipts';
import { Requests } from './requests';
import { startChat } from './start-chat';
import { TimelineWindow } from './timeline-window';

export function createChat(core: Core, people: People, relations: Relations) {
  const chats = new Chats(core, people, relations);
  const requests = new Requests(core, chats, relations);
  const receipts = new Receipts(core, chats);
  const inbound = new Inbound(core, people, chats, requests, receipts);
  const outbound = new Outbound(core, people, relations, chats, inbound);
  return {
    chats,
    requests,
    receipts,
    outbound,
    start: (others: Person[], title?: string) => startChat(core, people, chats, others, title),
    windowOn: (chatId: string) => new TimelineWindow(core.store, chats.timelines, chatId),
  };
}

export type ChatFeature = ReturnType<typeof createChat>;
