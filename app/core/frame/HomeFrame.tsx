import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useFeatureParts } from '../feature';
import { TabBar, useActiveTab } from './TabBar';

export function HomeFrame() {
  const tabs = useFeatureParts('tab');
  const Content = (useActiveTab() ?? tabs[0])?.Content;
  return (
    <View style={styles.frame}>
      {Content && <Content />}
      {tabs.length > 1 && <TabBar tabs={tabs} />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
