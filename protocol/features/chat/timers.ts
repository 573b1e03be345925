import { z } from 'zod';
import { sequenceSchema } from '../../core/ids';
import { DAY, HOUR } from '../../core/time';
import { contentBaseSchema } from './content';

/** How long after sending a chat's messages can be set to disappear. */
export const TIMER_CHOICES = [HOUR, 8 * HOUR, DAY, 7 * DAY, 28 * DAY] as const;

/** Null is off. */
export const timerDurationSchema = z
  .number()
  .int()
  .min(HOUR)
  .max(28 * DAY)
  .nullable();

/** The message that sets a chat's timer, and announces it. It never disappears itself. */
export const timerContentSchema = contentBaseSchema.extend({
  kind: z.literal('timer'),
  durationMs: timerDurationSchema,
  /** It only repeats, for a group's new members, the timer that was set at this place in the log. */
  repeats: sequenceSchema.optional(),
});
export type TimerContent = z.infer<typeof timerContentSchema>;

declare module './content' {
  interface MessageContents {
    timer: TimerContent;
  }
}
