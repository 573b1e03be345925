import type { Attachment } from '@eme/client/features/media/media';
import type { Problem } from '@eme/protocol/core/errors';
import { isBlank } from '@eme/protocol/core/text';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { showProblem, showToast } from '@/components/toasts';
import { useSession } from '@/core/session';
import { useAttachments } from '@/features/media/hooks/use-attachments';
import { useChatTexts } from '../texts';
import { useOpenChat } from './use-open-chat';
import { useTimelineItem } from './use-timeline-item';

export function useComposer() {
  const t = useChatTexts();
  const { core, chat, media } = useSession();
  const attachments = useAttachments();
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

  const replyTo = replyKey ? ({ type: 'message', key: replyKey } as const) : undefined;
  const canSend = attachments.preparing === 0 && (attachments.chosen.length > 0 || !isBlank(text));

  function giveBack(problem: Problem, unsent: string) {
    setText((typedSince) => unsent + typedSince);
    state.setState({ replyKey });
    if (problem.fields?.text === 'too_long') showToast({ text: t('tooLong'), isError: true });
    else showProblem(problem);
  }

  /** For a voice note, a sticker or a GIF, which leave what is typed where it is. */
  async function sendAlone(attachment: Attachment, name = '') {
    cancelReply();
    const result = await media.send(chatId, attachment, { text: name, replyTo });
    if (result.ok) jumps.emit();
    else giveBack(result.problem, '');
  }

  async function send() {
    if (!canSend) return;
    setText('');
    cancelReply();
    if (attachments.chosen.length === 0) {
      const result = await outbound.send(chatId, { kind: 'text', text, replyTo });
      return result.ok ? jumps.emit() : giveBack(result.problem, text);
    }
    await attachments.sendAll(async (attachment, index) => {
      const result = await media.send(chatId, attachment, index === 0 ? { text, replyTo } : {});
      if (result.ok) jumps.emit();
      else giveBack(result.problem, index === 0 ? text : '');
      return result.ok;
    });
  }

  return { text, type, canSend, send, sendAlone, attachments, replyKey, cancelReply };
}
