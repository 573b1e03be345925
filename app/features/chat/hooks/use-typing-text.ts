import type { Chat } from '@eme/client/features/chat/model';
import { useStore } from 'zustand';
import { useSession } from '@/core/session';
import { useNameOf } from '@/features/people';
import { useChatTexts } from '../texts';

export function useTypingText({ id, type }: Chat) {
  const t = useChatTexts();
  const [first, second] = useStore(useSession().chat.typing.typists, (typists) => typists[id]) ?? [];
  const name = useNameOf(first);
  if (!first) return undefined;
  return type === 'direct' ? t('typing') : second ? t('typingSeveral') : t('typingNamed', { name });
}
