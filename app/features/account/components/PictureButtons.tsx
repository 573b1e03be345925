import Camera from 'lucide-react-native/icons/camera';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/Button';
import { runAction } from '@/components/toasts';
import { useSession } from '@/core/session';
import { pickSquarePicture } from '../pick-picture';
import { useAccountTexts } from '../texts';

export function PictureButtons({ hasPicture }: { hasPicture: boolean }) {
  const t = useAccountTexts();
  const { profile } = useSession();

  async function choose() {
    const jpeg = await pickSquarePicture();
    if (jpeg) await runAction(() => profile.setAvatar(jpeg));
  }

  return (
    <View style={styles.row}>
      <Button look="text" icon={Camera} label={t('choosePicture')} onPress={choose} />
      {hasPicture && (
        <Button look="text" label={t('removePicture')} onPress={() => runAction(() => profile.setAvatar(null))} />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginTop: -theme.space.md },
}));
