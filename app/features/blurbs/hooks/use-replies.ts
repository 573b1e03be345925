import { coalesce } from '@eme/client/core/concurrency';
import type { Blurb } from '@eme/client/features/blurbs/index';
import { useEffect, useState } from 'react';
import { useSession } from '@/core/session';

const NONE: Record<string, string> = {};

/** Each friend's latest reply to one of the user's blurbs, by user id. */
export function useReplies(blurb: Blurb) {
  const { blurbs, chat, lifetime } = useSession();
  const [found, setFound] = useState<{ blurbId: string; replies: typeof NONE }>();
  useEffect(() => {
    const load = coalesce(async () => setFound({ blurbId: blurb.id, replies: await blurbs.answers.repliesTo(blurb) }));
    lifetime.background(load());
    return chat.chats.timelines.changed.listen(() => lifetime.background(load()));
  }, [blurb, blurbs, chat, lifetime]);
  return found?.blurbId === blurb.id ? found.replies : NONE;
}
