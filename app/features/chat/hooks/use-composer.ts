import type { Problem } from '@eme/protocol/core/errors';
import { isBlank } from '@eme/protocol/core/text';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { showProblem, showToast } from '@/components/toasts';
import { useFeatureParts } from '@/core/feature';
import { useSession } from '@/core/session';
import type { ComposerAttachments } from '../slots';
import { useChatTexts } from '../texts';
import { useEdit } from './use-edit';
import { useOpenChat } from './use-open-chat';
import { useTimelineItem } from './use-timeline-item';

const useNoAttachments = (): ComposerAttachments => ({ count: 0, isPreparing: false, send: () => Promise.resolve() });

export function useComposer() {
  const t = useChatTexts();
  const { lifetime, chat } = useSession();
  const [useAttachments = useNoAttachments] = useFeatureParts('useComposerAttachments');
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

  useEffect(() => drafts.appended.listen((id) => id === chatId && setText(drafts.get(id).text)), [drafts, chatId]);

  useEffect(() => {
    const saveNow = () => lifetime.background(drafts.save());
    const leaving = AppState.addEventListener('change', saveNow);
    return () => {
      leaving.remove();
      saveNow();
    };
  }, [lifetime, drafts]);

  useEffect(() => {
    if (replied !== undefined && replied?.type !== 'message') state.setState({ replyKey: undefined });
  }, [replied, state]);

  function type(typed: string) {
    setText(typed);
    if (typed.length > text.length) typing.announce(chatId);
  }

  const replyTo = replyKey ? ({ type: 'message', key: replyKey } as const) : undefined;
  const attachments = useAttachments({ chatId, takeReply, onSent: () => jumps.emit(), onRefused: giveBack });
  const canSend = !attachments.isPreparing && (attachments.count > 0 || !isBlank(text));

  function takeReply() {
    cancelReply();
    return replyTo;
  }

  function giveBack(problem: Problem, unsent: string) {
    setText((typedSince) => unsent + typedSince);
    state.setState({ replyKey });
    explain(problem);
  }

  function explain(problem: Problem) {
    if (problem.fields?.text === 'too_long') showToast({ text: t('tooLong'), isError: true });
    else showProblem(problem);
  }

  async function editLast() {
    const message = await chat.edits.lastEditable(chatId);
    if (message) state.setState({ editKey: message.key });
  }

  async function send() {
    if (!canSend) return;
    setText('');
    cancelReply();
    const words = { text, replyTo, mentions: chat.mentionsIn(chatId, text) };
    if (attachments.count > 0) return attachments.send(words);
    const result = await outbound.send(chatId, { kind: 'text', ...words });
    return result.ok ? jumps.emit() : giveBack(result.problem, text);
  }

  const edit = useEdit(explain);
  return {
    text,
    type,
    canSend,
    send,
    attachments,
    replyKey,
    cancelReply,
    edit,
    editLast: () => lifetime.background(editLast()),
  };
}
