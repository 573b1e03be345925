import { Text, VStack } from '@expo/ui/swift-ui';
import { containerBackground, font, foregroundStyle, multilineTextAlignment } from '@expo/ui/swift-ui/modifiers';
import { createWidget } from 'expo-widgets';
import type { WidgetMood } from './widget-mood';

// The directive turns the function into text that the widget extension runs, so it can use only its props.
function MoodWidget({ emoji, label, ground, ink }: WidgetMood) {
  'widget';
  return (
    <VStack spacing={6} modifiers={[containerBackground(ground, 'widget')]}>
      <Text modifiers={[font({ size: 48 })]}>{emoji}</Text>
      <Text
        modifiers={[font({ size: 15, weight: 'semibold' }), foregroundStyle(ink), multilineTextAlignment('center')]}
      >
        {label}
      </Text>
    </VStack>
  );
}

const widget = createWidget('Mood', MoodWidget);

export const drawMoodWidget = (mood: WidgetMood) => Promise.resolve(widget.updateSnapshot(mood));
