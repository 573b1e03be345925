import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { Button } from '@/components/Button';
import { askToConfirm } from '@/components/confirm';
import { NoticeStrip } from '@/components/NoticeStrip';
import { OptionRow } from '@/components/OptionRow';
import { Gutter, Paragraph } from '@/components/Paragraph';
import { Sheet } from '@/components/Sheet';
import { runAction } from '@/components/toasts';
import { Txt } from '@/components/Txt';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { useErrorTexts } from '@/core/i18n/error-texts';
import { useSession, useStoredValue } from '@/core/session';
import { useNow } from '@/core/use-now';
import { PersonRow } from '@/features/people';
import { useAudienceLine, useBlurbs, useBlurbTimes, useOwnBlurb } from '../hooks/use-blurbs';
import { closeSheet, openSheet } from '../open-sheet';
import { useBlurbTexts } from '../texts';
import { AUDIENCE_ICONS } from './AudienceStep';
import { BlurbFigure } from './BlurbFigure';

function Responses() {
  const t = useBlurbTexts();
  const responses = useBlurbs(({ feed }) =>
    feed.responses().sort((a, b) => Number(b.content.emoji !== null) - Number(a.content.emoji !== null)),
  );
  if (responses.length === 0) return <Paragraph text={t('noResponses')} />;
  return responses.map(({ ownerId, content: { emoji } }) => (
    <PersonRow
      key={ownerId}
      userId={ownerId}
      trailing={
        <Txt size={emoji ? 'heading' : 'small'} color={emoji ? 'text' : 'quiet'}>
          {emoji ?? t('seen')}
        </Txt>
      }
    />
  ));
}

/** The user's live blurb: how it is doing, and the ways to change it. */
export function OwnSheet() {
  const t = useBlurbTexts();
  const common = useCommonTexts();
  const errorText = useErrorTexts();
  const { userId, blurbs } = useSession();
  const { own } = blurbs;
  const { words, waiting, live } = useOwnBlurb();
  const audienceLine = useAudienceLine(own.audience);
  const unreached = useStoredValue(own.publisher.unreachedIds).length;
  const timesOf = useBlurbTimes();
  const now = useNow();
  useEffect(() => void (!words && closeSheet()), [words]);
  if (!words) return null;

  async function clear() {
    closeSheet();
    if (await askToConfirm({ title: t('clearTitle'), message: t('clearHint'), action: t('clear'), danger: true }))
      await runAction(() => own.clear());
  }

  const times = live && timesOf(live, now);
  const hasFailed = waiting?.state === 'failed';
  const status = waiting
    ? [t(hasFailed ? 'failed' : 'waiting')]
    : [times?.age, times?.left, live?.content.edited && t('edited')];
  return (
    <Sheet title={t('yourBlurb')} onClose={closeSheet}>
      <BlurbFigure userId={userId} words={words} isForCloseFriends={live?.content.closeFriends} lines={[status]} />
      {hasFailed && (
        <NoticeStrip
          icon={TriangleAlert}
          text={`${errorText(waiting.reason ?? 'internal')} ${common('retry')}`}
          onPress={() => void runAction(() => own.retry())}
        />
      )}
      {!waiting && unreached > 0 && <NoticeStrip icon={TriangleAlert} text={t('unreached', { count: unreached })} />}
      <Gutter row>
        <Button grow icon={Plus} label={t('newBlurb')} onPress={() => openSheet({ type: 'write', isEdit: false })} />
        <Button
          grow
          look="neutral"
          icon={Pencil}
          label={t('edit')}
          onPress={() => openSheet({ type: 'write', isEdit: true })}
        />
      </Gutter>
      <OptionRow
        icon={AUDIENCE_ICONS[own.audience?.kind ?? 'once']}
        label={t('audience')}
        hint={audienceLine}
        onPress={() => openSheet({ type: 'write', isEdit: true, step: 'audience' })}
      />
      <OptionRow danger icon={Trash} label={t('clear')} onPress={() => void clear()} />
      {live && <Responses />}
    </Sheet>
  );
}
