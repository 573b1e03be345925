import { z } from 'zod';

const recordSchema = z.looseObject({
  /** The server's time of the change, or one more than the counter before. So it keeps rising after a restore. */
  counter: z.number(),
  /** Null records that the key was removed. */
  value: z.json(),
  /** The writer says which value is the narrower, so that a device can settle a tie on a key that it does not know. */
  isNarrow: z.boolean().optional(),
});
export type SettingRecord = z.infer<typeof recordSchema>;
export type SettingValue = SettingRecord['value'];

const copySchema = z.looseObject({
  format: z.literal(2),
  /** Version 0.1.0 removed a key by leaving it out. A key that has no record was absent at this counter. */
  baseline: z.number(),
  records: z.record(z.string(), recordSchema),
});
export type SettingsCopy = z.infer<typeof copySchema>;

/** Version 0.1.0 sealed bare keys and values. */
const bareValuesSchema = z.record(z.string(), z.json()).refine((values) => !('format' in values));

export const sealedSettingsSchema = z.union([copySchema, bareValuesSchema]);

export function copyFrom(sealed: z.infer<typeof sealedSettingsSchema>, revision: number): SettingsCopy {
  if ('format' in sealed) return sealed as SettingsCopy;
  const records = Object.entries(sealed).map(([name, value]) => [name, { counter: revision, value }] as const);
  return { format: 2, baseline: revision, records: Object.fromEntries(records) };
}

/** Every device picks the same one, whichever it held first. */
function winnerOf(a: SettingRecord, b: SettingRecord) {
  if (a.counter !== b.counter) return a.counter > b.counter ? a : b;
  if (!a.isNarrow !== !b.isNarrow) return a.isNarrow ? a : b;
  return JSON.stringify(a.value) <= JSON.stringify(b.value) ? a : b;
}

const namesIn = (a: SettingsCopy, b: SettingsCopy) => new Set([...Object.keys(a.records), ...Object.keys(b.records)]);

/** A record that `own` already has keeps its identity. */
export function mergeCopies(own: SettingsCopy, other: SettingsCopy): SettingsCopy {
  const records: SettingsCopy['records'] = {};
  for (const name of namesIn(own, other)) {
    const [ours, theirs] = [own.records[name], other.records[name]];
    if (ours && theirs) records[name] = winnerOf(ours, theirs);
    else if (ours && ours.counter > other.baseline) records[name] = ours;
    else if (theirs && theirs.counter > own.baseline) records[name] = theirs;
  }
  return { ...own, ...other, baseline: Math.max(own.baseline, other.baseline), records };
}

export function isSameCopy(a: SettingsCopy, b: SettingsCopy) {
  const isSame = (ours?: SettingRecord, theirs?: SettingRecord) =>
    ours === theirs ||
    (ours?.counter === theirs?.counter && JSON.stringify(ours?.value) === JSON.stringify(theirs?.value));
  return a.baseline === b.baseline && [...namesIn(a, b)].every((name) => isSame(a.records[name], b.records[name]));
}
