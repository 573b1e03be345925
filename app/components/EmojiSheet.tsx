import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import { EmojiKeyboard, en, no } from 'rn-emoji-keyboard';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { Sheet } from './Sheet';

const FLAT = { container: { borderRadius: 0, shadowOpacity: 0, elevation: 0 } };
/** The keyboard counts its columns from the window's width, so they fit only a card that grows with the window. */
const CARD_SHARE = 0.75;

interface Props {
  onPick: (emoji: string) => void;
  onClose: () => void;
  onBack?: () => void;
}

/** Every emoji, with search. */
export function EmojiSheet({ onPick, ...leaving }: Props) {
  const t = useCommonTexts();
  const { colors } = useUnistyles().theme;
  const { language } = useTranslation().i18n;
  const { width, height } = useWindowDimensions();
  const theme = {
    container: colors.card,
    header: colors.quiet,
    skinTonesContainer: colors.inset,
    category: { icon: colors.quiet, iconActive: colors.onGold, container: colors.inset, containerActive: colors.gold },
    search: { background: colors.inset, text: colors.text, placeholder: colors.placeholder, icon: colors.quiet },
  };
  return (
    <Sheet title={t('chooseEmoji')} cardWidth={width * CARD_SHARE} {...leaving}>
      <View style={{ height: height * 0.55 }}>
        <EmojiKeyboard
          onEmojiSelected={({ emoji }) => onPick(emoji)}
          translation={language === 'nb' ? no : en}
          theme={theme}
          styles={FLAT}
          categoryPosition="bottom"
          enableSearchBar
          disableSafeArea
        />
      </View>
    </Sheet>
  );
}
