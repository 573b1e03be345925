import { Refusal } from '@eme/protocol/core/errors';
import { fitsPoll, pollContentSchema, voteSchema, type PollContent } from '@eme/protocol/features/polls/content';
import { createQueue } from '../../core/concurrency';
import { attempt } from '../../core/result';
import type { Annotation, ChatFeature, ChatMessage } from '../chat';

/** Polls in chats. A poll is a kind of message, and each member's vote is attached to it. */
export class Polls {
  private readonly votes: Annotation<number[]>;
  /** A second tap must build on the first, also before that is stored. */
  private readonly inTurn = createQueue();

  constructor(
    private readonly userId: string,
    private readonly chat: Pick<ChatFeature, 'kinds' | 'annotations' | 'outbound' | 'findItem'>,
  ) {
    chat.kinds.register(['poll'], {
      schema: pollContentSchema,
      snippet: (content) => ({ ...content, choices: [] }),
      searchText: ({ text, choices }) => [text, ...choices].join('\n'),
    });
    this.votes = chat.annotations.define('vote', voteSchema);
  }

  send(chatId: string, poll: Pick<PollContent, 'text' | 'choices' | 'allowsSeveral'>) {
    return this.chat.outbound.send(chatId, { ...poll, kind: 'poll' }, { keepDraft: true });
  }

  /** By user id. The user's own counts while it is still waiting to go out. */
  votesOn(message: ChatMessage): Record<string, number[]> {
    const { content } = message;
    const unsent = this.votes.unsent(message.key);
    const all = { ...this.votes.of(message), ...(unsent && { [this.userId]: unsent.value ?? [] }) };
    return Object.fromEntries(
      Object.entries(all).filter(([, vote]) => content.kind === 'poll' && fitsPoll(vote, content)),
    );
  }

  isVoteUnsent(key: string) {
    return this.votes.unsent(key) !== undefined;
  }

  /** Votes for a choice, or takes that vote back. In a poll with one choice, it replaces the user's last. */
  toggle(chatId: string, key: string, position: number) {
    return attempt(() =>
      this.inTurn(async () => {
        const message = (await this.chat.findItem(chatId, key))?.item;
        if (message?.type !== 'message' || message.content.kind !== 'poll') throw new Refusal('not_found');
        if (!fitsPoll([position], message.content)) throw new Refusal('invalid');
        const before = this.votesOn(message)[this.userId] ?? [];
        const others = message.content.allowsSeveral ? before.filter((each) => each !== position) : [];
        const vote = before.includes(position) ? others : [...others, position];
        const result = await this.votes.set(chatId, key, vote.length > 0 ? vote : null);
        if (!result.ok) throw new Refusal(result.problem.code, result.problem);
      }),
    );
  }
}
