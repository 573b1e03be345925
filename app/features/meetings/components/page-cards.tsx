import type { BookingPage } from '@eme/protocol/features/meetings/page';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/Button';
import { CardSection } from '@/components/CardSection';
import { copyText } from '@/components/copy-text';
import { OptionRow } from '@/components/OptionRow';
import { Gutter } from '@/components/Paragraph';
import { Txt } from '@/components/Txt';
import { goTo } from '@/core/navigation/navigator';
import { useSession } from '@/core/session';
import { weekSummary, zoneLabel } from '../days';
import { shareLink } from '../share-link';
import { useMeetingTexts } from '../texts';

export const editBookingPage = () => goTo('BookingPage');

export function LinkCard({ page }: { page: BookingPage }) {
  const t = useMeetingTexts();
  const link = useSession().meetings.linkTo(page);
  return (
    <CardSection title={t('bookingLink')}>
      <Gutter>
        <Txt selectable weight="medium">
          {link}
        </Txt>
      </Gutter>
      <Gutter row>
        <Button grow look="outline" icon={Copy} label={t('copyLink')} onPress={() => copyText(link)} />
        {shareLink && <Button grow look="outline" icon={Share2} label={t('share')} onPress={() => shareLink?.(link)} />}
      </Gutter>
    </CardSection>
  );
}

export function HoursCard({ page }: { page: BookingPage }) {
  const t = useMeetingTexts();
  return (
    <CardSection title={t('availability')}>
      <Gutter>
        {page.windows.length === 0 && <Txt color="quiet">{t('noHours')}</Txt>}
        {weekSummary(page.windows).map(({ days, hours }) => (
          <View key={days} style={styles.line}>
            <Txt weight="medium">{days}</Txt>
            <Txt style={styles.hours}>{hours}</Txt>
          </View>
        ))}
      </Gutter>
      <OptionRow
        icon={Pencil}
        label={t('editAvailability')}
        hint={t('summary', { minutes: page.durationMin, zone: zoneLabel(page.timezone) })}
        onPress={editBookingPage}
      />
    </CardSection>
  );
}

const styles = StyleSheet.create((theme) => ({
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: theme.space.lg },
  hours: { fontVariant: ['tabular-nums'] },
}));
