import { SECOND } from '@eme/protocol/core/time';
import { Txt } from '@/components/Txt';
import { clockText } from '@/core/i18n/clock-text';
import type { ColorRole } from '@/core/theme/themes';
import { useNow } from '@/core/use-now';

const EVEN_DIGITS = { fontVariant: ['tabular-nums' as const] };

export function CallClock({ since, color = 'onBarQuiet' }: { since: number; color?: ColorRole }) {
  const now = useNow(SECOND);
  return (
    <Txt role="timer" size="small" color={color} centered style={EVEN_DIGITS}>
      {clockText(Math.max(0, now - since))}
    </Txt>
  );
}
