import type { CallRecord } from '@eme/client/features/chat/model';
import { useDates } from '@/core/i18n/use-dates';
import { useSession } from '@/core/session';
import { SystemLine } from '@/features/chat';
import { useNameInCall } from '../hooks/use-names';
import { callLineOf, useCallTexts } from '../texts';

/** Says who called and when, and under that how the call went. A line that 0.1.0 wrote has only the time. */
export function CallLine({ call }: { call: CallRecord }) {
  const t = useCallTexts();
  const { userId } = useSession();
  const name = useNameInCall(call.callerId ?? '');
  const time = useDates().time(call.startedAt ?? call.at);
  const heading = call.callerId ? t(call.callerId === userId ? 'youCalledAt' : 'calledAt', { name, time }) : time;
  return <SystemLine text={`${heading}\n${callLineOf(call)}`} />;
}
