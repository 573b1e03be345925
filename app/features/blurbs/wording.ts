// The words that notifications use. The service worker bundles this file, so nothing here may reach a screen.
import type { BlurbAlert } from '@eme/client/features/blurbs/index';
import type { Session } from '@eme/client/session';
import type { Wording } from '@/core/notice-wording';
import { nameOf } from '@/features/chat/wording';
import { lineOf } from './shown-words';
import { useBlurbTexts } from './texts';

export function blurbWording(session: Session, { type, userId, blurbId, text }: BlurbAlert): Wording {
  const [name, t] = [nameOf(session, userId), useBlurbTexts.now];
  const isOwn = type === 'reaction' || type === 'answer';
  const line = lineOf(session.blurbs.feed.blurbOf(isOwn ? session.userId : userId, blurbId)?.content ?? { text });
  const opens = isOwn
    ? ({ screen: 'own-blurb', blurbId } as const)
    : ({ screen: 'blurb', id: userId, blurbId } as const);
  if (type === 'reaction') return { title: name, body: t('reacted', { emoji: text }), opens, personId: userId };
  // A title is cut at one line, so what they did goes in the body.
  if (type === 'answer') return { title: name, body: t('isIn', { text: line }), opens, personId: userId };
  const title = t(type === 'mention' ? 'mentionedYou' : 'posted', { name });
  return { title, body: line, opens, personId: userId };
}
