import { DAY, HOUR } from '@eme/protocol/core/time';
import type { Plan } from '@eme/protocol/features/blurbs/content';

export const BLURB_LIVES = ['day', 'tonight', 'fourHours', 'hour'] as const;
export const MOOD_LIVES = ['hour', 'fourHours', 'tonight', 'day', 'week'] as const;
export type BlurbLife = (typeof BLURB_LIVES)[number];
export type Life = BlurbLife | (typeof MOOD_LIVES)[number];

const LENGTHS_MS = { hour: HOUR, fourHours: 4 * HOUR, day: DAY, week: 7 * DAY };

/** "Tonight" ends at midnight in this device's zone. The day that the clocks go back is still cut at 24 hours. */
export const deadlineOf = (life: Life, from: number) =>
  life === 'tonight' ? Math.min(new Date(from).setHours(24, 0, 0, 0), from + DAY) : from + LENGTHS_MS[life];

/** Whether a blurb that ends at `deadline` takes its plan and the answers away before the plan has started. */
export const endsBeforePlan = (deadline: number, plan?: Plan) => (plan?.startsAt ?? 0) > deadline;
