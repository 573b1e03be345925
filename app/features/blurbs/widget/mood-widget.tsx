import type { WidgetMood } from './widget-mood';

/** iOS and Android each have a file of their own. A browser has no home screen. */
export const drawMoodWidget: (mood: WidgetMood) => Promise<void> = () => Promise.resolve();
