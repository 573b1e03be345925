import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Banner } from './Banner';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Txt } from './Txt';

interface Props {
  text: string;
  action: string;
  refusal: string;
  onAccept: () => unknown;
  onDecline: () => unknown;
}

/** One line that offers something, and can be turned down. */
export function OfferStrip({ text, action, refusal, onAccept, onDecline }: Props) {
  return (
    <Banner>
      <View style={styles.strip}>
        <Txt size="small" style={styles.text}>
          {text}
        </Txt>
        <Button look="text" label={action} onPress={onAccept} />
        <IconButton icon={X} label={refusal} color="quiet" onPress={onDecline} />
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create((theme) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: theme.space.xs,
    paddingLeft: theme.space.lg,
    backgroundColor: theme.colors.goldWash,
  },
  text: { flex: 1 },
}));
