import type { Invitation } from '@eme/protocol/features/mail/model';
import { addDays } from 'date-fns/addDays';
import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';
import { CardSection } from '@/components/CardSection';
import { DetailRow } from '@/components/OptionRow';
import { Paragraph } from '@/components/Paragraph';
import { useDates } from '@/core/i18n/use-dates';
import { useReadingTexts } from '../reading-texts';

/** In this device's zone. A time with no zone is read as it stands. */
function useWhen({ start, end, unknownZone }: Invitation) {
  const { fullDate, time } = useDates();
  if (!start) return undefined;
  const [from, to] = [Number(parseISO(start)), Number(parseISO(end ?? start))];
  if (!start.includes('T')) {
    const last = Number(addDays(to, -1));
    return last > from ? `${fullDate(from)} – ${fullDate(last)}` : fullDate(from);
  }
  const until = isSameDay(from, to) ? `–${time(to)}` : ` – ${fullDate(to)}, ${time(to)}`;
  return `${fullDate(from)}, ${time(from)}${to > from ? until : ''}${unknownZone ? ` (${unknownZone})` : ''}`;
}

/** Most mails repeat the description in their body, so it is shown only where they have none. */
export function InvitationCard({ invitation, hasBody }: { invitation: Invitation; hasBody: boolean }) {
  const t = useReadingTexts();
  const { title, place, organiser, organiserName, description, repeats, isCancelled } = invitation;
  const when = useWhen(invitation);
  return (
    <CardSection title={t('invitation')}>
      {isCancelled && <DetailRow danger icon={CalendarX} label={t('cancelled')} />}
      <DetailRow icon={Calendar} label={title || t('untitled')} />
      {when !== undefined && <DetailRow icon={Clock} label={when} hint={repeats ? t('repeats') : undefined} />}
      {place !== '' && <DetailRow icon={MapPin} label={place} />}
      {organiser !== '' && (
        <DetailRow
          icon={User}
          label={organiserName ? `${organiserName} <${organiser}>` : organiser}
          hint={t('organiser')}
        />
      )}
      {!hasBody && description !== '' && <Paragraph text={description} />}
    </CardSection>
  );
}
