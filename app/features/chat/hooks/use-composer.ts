import { isBlank } from '@eme/protocol/core/text';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { showProblem, showToast } from '@/components/toasts';
import { useSession } from '@/core/session';
import { useChatTexts } from '../texts';
import { useOpenChat } from './use-open-chat';
import { useTimelineItem } from './use-timeline-item';

export function useComposer() {
  const t = useChatTexts();
  const { core, chat } = useSession();
  const { drafts, outbound, typing } = chat;
  const { chatId, state, jumps } = useOpenChat();
  const [text, setText] = useState(() => drafts.get(chatId).text);
  const replyKey = useStore(state, (open) => open.replyKey);
  const replied = useTimelineItem(replyKey);
  const cancelReply = () => state.setState({ replyKey: undefined });

  useEffect(() => {
    const saved = drafts.get(chatId);
    if (saved.text !== text || saved.replyKey !== replyKey) drafts.set(chatId, { text, replyKey });
  }, [drafts, chatId, text, replyKey]);

  useEffect(() => {
    const saveNow = () => core.lifetime.background(drafts.save());
    const leaving = AppState.addEventListener('change', saveNow);
    return () => {
      leaving.remove();
      saveNow();
    };
  }, [core, drafts]);

  useEffect(() => {
    if (replied !== undefined && replied?.type !== 'message') state.setState({ replyKey: undefined });
  }, [replied, state]);

  function type(typed: string) {
    setText(typed);
    if (typed.length > text.length) typing.announce(chatId);
  }

  async function send() {
    if (isBlank(text)) return;
    setText('');
    cancelReply();
    const result = await outbound.send(chatId, {
      kind: 'text',
      text,
      replyTo: replyKey ? { type: 'message', key: replyKey } : undefined,
    });
    if (result.ok) return jumps.emit();
    setText((typedSince) => text + typedSince);
    state.setState({ replyKey });
    if (result.problem.fields?.text === 'too_long') showToast({ text: t('tooLong'), isError: true });
    else showProblem(result.problem);
  }

  return { text, type, send, replyKey, cancelReply };
}
