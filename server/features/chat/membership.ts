import type { ConversationState } from '@eme/protocol/features/chat/conversations';
import { isShutOut, type Stance } from '@eme/protocol/features/people/api';
import type { Database } from '../../core/database/database';

/** Whether a member has accepted a conversation. In a group `state` says so, and `stance` is null. */
export interface Membership {
  state: ConversationState;
  stance: Stance | null;
}

/** Each member with their answer. A direct conversation's id is its pair's id, so one join serves both kinds. */
export const memberships = (db: Database) =>
  db
    .selectFrom('members')
    .leftJoin('relations', (join) =>
      join.onRef('relations.pairId', '=', 'members.conversationId').onRef('relations.userId', '=', 'members.userId'),
    )
    .select(['members.conversationId', 'members.userId', 'members.state', 'relations.stance']);

/** Only someone who has accepted may write, and only they are seen to receive and read. */
export const hasAccepted = ({ state, stance }: Membership) => (stance ? stance === 'open' : state === 'active');

export const hasDeclined = ({ state, stance }: Membership) => state === 'declined' || isShutOut(stance);

/** Those who see each other read and type. Until a request is accepted, and after a friendship ends, nobody does. */
export const sharingIn = <Member extends Membership>(members: Member[]) =>
  members.some(({ stance }) => stance !== null) && !members.every(hasAccepted) ? [] : members.filter(hasAccepted);
