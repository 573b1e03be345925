import LockOpen from 'lucide-react-native/icons/lock-open';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/Icon';
import { Txt } from '@/components/Txt';
import { useMailTexts } from '../texts';

export function NotEncrypted() {
  return (
    <View style={styles.line}>
      <Icon of={LockOpen} size={14} color="quiet" />
      <Txt size="caption" color="quiet" style={styles.text}>
        {useMailTexts()('notEncrypted')}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
