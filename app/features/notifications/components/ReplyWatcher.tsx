import { unsentThreadOf } from '@eme/client/features/notifications/answers';
import { useWatchThread } from '@/core/navigation/use-is-watched';

/** An open chat shows its unsent reply itself, so the notification about it goes. */
export function ReplyWatcher({ chatId }: { chatId: string }) {
  useWatchThread(unsentThreadOf(chatId));
  return null;
}
