import { coalesce } from '@eme/client/core/concurrency';
import i18next from 'i18next';
import { client } from '@/core/client';
import { drawMoodWidget } from './mood-widget';
import { widgetMoodOf } from './widget-mood';

/** Keeps the home screen's widget on the mood, whichever device set it, and empties it at sign-out. */
export function followMoodInWidget() {
  let drawn: string | undefined;
  const draw = coalesce(async () => {
    if (client.state.getState().status === 'starting') return;
    const mood = widgetMoodOf(client.session?.blurbs.mood.current);
    // iOS rations a widget's reloads.
    if (drawn === JSON.stringify(mood)) return;
    await drawMoodWidget(mood);
    drawn = JSON.stringify(mood);
  });
  const drawSoon = () => void draw();
  i18next.on('languageChanged', drawSoon);
  client.state.subscribe(() => {
    client.session?.blurbs.changed.listen(drawSoon);
    drawSoon();
  });
}
