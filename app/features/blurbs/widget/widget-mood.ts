import type { Mood } from '@eme/protocol/features/blurbs/content';
import { createThemes } from '@/core/theme/themes';
import { useBlurbTexts } from '../texts';

const { bar, gold } = createThemes(1).light.colors;

/** Everything that the widget draws. It runs apart from the app, so it can look nothing up. */
export const widgetMoodOf = (mood?: Mood) => ({
  emoji: mood?.emoji ?? '💭',
  label: mood ? mood.label : useBlurbTexts.now('noMoodInWidget'),
  ground: bar as `#${string}`,
  ink: gold as `#${string}`,
});

export type WidgetMood = ReturnType<typeof widgetMoodOf>;
