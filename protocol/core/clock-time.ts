/** "9", "930", "9.30", "09:30" and "9:30 am" are all ways to type a time. */
export function normalizeClockTime(text: string) {
  const [, typed, minutes = '00', half] =
    /^(\d{1,2})(?:[:.,]?(\d\d))?\s*(?:([ap])\.?m\.?)?$/.exec(text.trim().toLowerCase()) ?? [];
  if (!typed || (half && Number(typed) > 12)) return text;
  const hours = half ? (Number(typed) % 12) + (half === 'p' ? 12 : 0) : Number(typed);
  return `${String(hours).padStart(2, '0')}:${minutes}`;
}
