import type { Chat } from '@eme/client/features/chat/model';
import { timerKeyOf } from '@eme/client/features/chat/timers';
import { TIMER_CHOICES, type TimerContent } from '@eme/protocol/features/chat/timers';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { ChoiceRow, OptionRow } from '@/components/OptionRow';
import { Sheet } from '@/components/Sheet';
import { runAction } from '@/components/toasts';
import { Txt } from '@/components/Txt';
import { useSession, useSetting } from '@/core/session';
import { useNameOf } from '@/features/people';
import { defineMessageKind, type BubbleProps } from '../message-kinds';
import { durationText, useMessageTexts } from '../message-texts';
import { useChatTexts } from '../texts';
import { BubbleFrame, BubbleLines } from './Bubble';
import { SystemLine } from './SystemLine';

const snippetOf = ({ durationMs }: TimerContent) =>
  durationMs
    ? useMessageTexts.now('timerIs', { duration: durationText(durationMs) })
    : useMessageTexts.now('timerIsOff');

/** The line that announces a timer. */
export function TimerLine({ senderId, content }: { senderId: string; content: TimerContent }) {
  const t = useMessageTexts();
  const [you, other] = [useChatTexts()('you'), useNameOf(senderId)];
  const name = senderId === useSession().userId ? you : other;
  const change = t(content.durationMs ? 'timerSet' : 'timerCleared', {
    name,
    duration: durationText(content.durationMs),
  });
  return <SystemLine text={content.repeats === undefined ? change : snippetOf(content)} />;
}

/** Only while the change is on its way, when it can wait, fail and be taken back like any message. */
function UnsentTimer(props: BubbleProps<TimerContent>) {
  const t = useMessageTexts();
  return (
    <BubbleFrame status={props.status}>
      <Txt size="small" color="onGold">
        {t('timerChanging', { duration: durationText(props.content.durationMs) })}
      </Txt>
      <BubbleLines {...props} />
    </BubbleFrame>
  );
}

export const timerView = defineMessageKind<TimerContent>({ Bubble: UnsentTimer, snippet: snippetOf, showsText: false });

export const useTimerOf = (chatId: string) => useSetting(timerKeyOf(chatId))?.durationMs ?? null;

export function TimerRow({ chat }: { chat: Chat }) {
  const t = useMessageTexts();
  const {
    outbox,
    chat: { timers, outbound },
  } = useSession();
  const [isOpen, setOpen] = useState(false);
  const current = useTimerOf(chat.id);
  const unsent = useStore(outbox.items.rows, () => timers.unsentIn(chat.id));
  const chosen = unsent ? unsent.durationMs : current;
  const duration = durationText(chosen);
  const close = () => setOpen(false);
  if (chat.state !== 'active' || !outbound.isWritable(chat)) return null;
  return (
    <>
      <OptionRow
        icon={Timer}
        label={t('timer')}
        hint={unsent ? t('timerChanging', { duration }) : duration}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('timer')} onClose={close}>
          <Txt size="small" color="quiet" style={styles.hint}>
            {t('timerHint')}
          </Txt>
          {[null, ...TIMER_CHOICES].map((durationMs) => (
            <ChoiceRow
              key={durationMs}
              label={durationText(durationMs)}
              chosen={durationMs === chosen}
              onPress={() =>
                durationMs === chosen ? close() : runAction(() => timers.set(chat.id, durationMs), close)
              }
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  hint: { paddingHorizontal: theme.space.lg, paddingBottom: theme.space.sm },
}));
