import { format } from 'date-fns/format';

/** A running time, such as 1:05 or 1:02:03. */
export function clockText(ms: number) {
  const time = new Date(2000, 0, 1, 0, 0, Math.round(ms / 1000));
  return format(time, time.getHours() > 0 ? 'H:mm:ss' : 'm:ss');
}
