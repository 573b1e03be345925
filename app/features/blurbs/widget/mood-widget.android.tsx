import { FlexWidget, registerWidgetTaskHandler, requestWidgetUpdate, TextWidget } from 'react-native-android-widget';
import { secrets } from '@/core/platform/secrets';
import { widgetMoodOf, type WidgetMood } from './widget-mood';

/** Android asks for the widget again when it is added or resized, which may be while the app is not running. */
const SAVED_MOOD = 'widget-mood';

const layoutOf = ({ emoji, label, ground, ink }: WidgetMood) => (
  <FlexWidget
    clickAction="OPEN_APP"
    accessibilityLabel={`${emoji} ${label}`}
    style={{
      width: 'match_parent',
      height: 'match_parent',
      alignItems: 'center',
      justifyContent: 'center',
      padding: 12,
      borderRadius: 16,
      backgroundColor: ground,
    }}
  >
    <TextWidget text={emoji} style={{ fontSize: 44 }} />
    <TextWidget
      text={label}
      maxLines={3}
      style={{ fontSize: 15, fontWeight: '600', color: ink, textAlign: 'center' }}
    />
  </FlexWidget>
);

registerWidgetTaskHandler(async ({ renderWidget }) => {
  const saved = await secrets.get(SAVED_MOOD);
  renderWidget(layoutOf(saved ? (JSON.parse(saved) as WidgetMood) : widgetMoodOf()));
});

export async function drawMoodWidget(mood: WidgetMood) {
  await secrets.set(SAVED_MOOD, JSON.stringify(mood));
  await requestWidgetUpdate({ widgetName: 'Mood', renderWidget: () => layoutOf(mood) });
}
