import type { z } from 'zod';

/** One private setting. Its name is stored, so it never changes. */
export interface SettingKey<Value> {
  name: string;
  schema: z.ZodType<Value>;
  /** Which of the two lets fewer people in or shows less. It wins when two devices change the key at the same moment. */
  narrower: 'removed' | 'set';
}

/** One setting for each person, chat or other subject. */
export type SettingFamily<Value> = ((id: string) => SettingKey<Value>) & { prefix: string };

type Options = Partial<Pick<SettingKey<unknown>, 'narrower'>>;

export const defineSetting = <Value>(
  name: string,
  schema: z.ZodType<Value>,
  { narrower = 'removed' }: Options = {},
): SettingKey<Value> => ({ name, schema, narrower });

export const defineSettingFamily = <Value>(
  prefix: string,
  schema: z.ZodType<Value>,
  options?: Options,
): SettingFamily<Value> => Object.assign((id: string) => defineSetting(prefix + id, schema, options), { prefix });
