import type { PollContent } from '@eme/protocol/features/polls/content';
import type { AppFeature } from '@/core/feature';
import { defineMessageKind } from '@/features/chat';
import { AttachPoll } from './components/AttachPoll';
import { PollBubble } from './components/PollBubble';
import { NewPoll } from './screens/NewPoll';
import { pollSummaryOf } from './wording';

declare module '@/core/navigation/routes' {
  interface Routes {
    NewPoll: { chatId: string };
  }
}

export const pollsFeature: AppFeature = {
  messageKinds: {
    poll: defineMessageKind<PollContent>({ Bubble: PollBubble, snippet: pollSummaryOf, showsText: false }),
  },
  AttachRow: AttachPoll,
  screens: { NewPoll },
};
