import type { ErrorCode } from '@eme/protocol/core/errors';
import { Linking, Platform, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/Button';
import { Txt } from '@/components/Txt';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { useErrorTexts } from '@/core/i18n/error-texts';

/** Says what went wrong. For a denied permission it leads to Settings, which a web page can only describe. */
export function Trouble({ code }: { code: ErrorCode }) {
  const t = useCommonTexts();
  const errorText = useErrorTexts();
  const isDenied = code === 'microphone_denied' || code === 'camera_denied';
  const isWeb = Platform.OS === 'web';
  return (
    <View role="alert" style={styles.card}>
      <Txt size="small" color="onNotice" centered>
        {isDenied && isWeb ? `${errorText(code)} ${t('siteSettings')}` : errorText(code)}
      </Txt>
      {isDenied && !isWeb && <Button label={t('openSettings')} onPress={() => Linking.openSettings()} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    alignSelf: 'center',
    maxWidth: theme.size.form,
    gap: theme.space.sm,
    margin: theme.space.sm,
    padding: theme.space.md,
    borderRadius: theme.radius.md,
    backgroundColor: theme.colors.notice,
  },
}));
