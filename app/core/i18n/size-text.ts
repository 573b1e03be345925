import i18next from 'i18next';

const UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];

/** In steps of 1,024, as the limits are. */
export function sizeText(bytes: number) {
  const step = Math.min(UNITS.length - 1, Math.floor(Math.log2(Math.max(1, bytes)) / 10));
  return `${(bytes / 1024 ** step).toLocaleString(i18next.language, { maximumFractionDigits: step > 1 ? 1 : 0 })} ${UNITS[step]}`;
}
