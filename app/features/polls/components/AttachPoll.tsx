import ChartBar from 'lucide-react-native/icons/chart-bar';
import { OptionRow } from '@/components/OptionRow';
import { goTo } from '@/core/navigation/navigator';
import { useOpenChat } from '@/features/chat';
import { usePollTexts } from '../texts';

export function AttachPoll({ choose }: { choose: (run: () => unknown) => () => void }) {
  const { chatId } = useOpenChat();
  return (
    <OptionRow icon={ChartBar} label={usePollTexts()('poll')} onPress={choose(() => goTo('NewPoll', { chatId }))} />
  );
}
