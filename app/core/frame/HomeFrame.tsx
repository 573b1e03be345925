import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useFeatureParts } from '../feature';
import { CrashBoundary } from './CrashBoundary';
import { TabBar, useActiveTab } from './TabBar';

export function HomeFrame() {
  const tabs = useFeatureParts('tab');
  const Content = (useActiveTab() ?? tabs[0])?.Content;
  return (
    <View style={styles.frame}>
      <CrashBoundary resetKey={Content}>{Content && <Content />}</CrashBoundary>
      {tabs.length > 1 && <TabBar tabs={tabs} />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
