import type { Circle } from '@eme/client/features/blurbs/index';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { askToConfirm } from '@/components/confirm';
import { Icon } from '@/components/Icon';
import { NoticeStrip } from '@/components/NoticeStrip';
import { OptionRow } from '@/components/OptionRow';
import { Gutter } from '@/components/Paragraph';
import { Sheet } from '@/components/Sheet';
import { runAction } from '@/components/toasts';
import { useErrorTexts } from '@/core/i18n/error-texts';
import { useSession } from '@/core/session';
import { useNow } from '@/core/use-now';
import { AUDIENCE_ICONS, useAudienceLine, useAudienceNames } from '../hooks/use-audience-names';
import { useBlurbTimes, useCircles } from '../hooks/use-blurbs';
import { closeSheet, openSheet } from '../open-sheet';
import { useAudienceTexts } from '../audience-texts';
import { useBlurbTexts } from '../texts';
import { AnswerList } from './AnswerList';
import { AudienceStep } from './AudienceStep';
import { LargeBubble } from './BlurbBubble';
import { Facts } from './BlurbFigure';
import { Chip, Chips } from './Chip';
import { pendingTextKeyOf } from './tiles';

/** Says what friends do not have yet. */
function Status({ circle: { slot, pending } }: { circle: Circle }) {
  const t = useBlurbTexts();
  const errorText = useErrorTexts();
  const { own, unreachedIds } = useSession().blurbs;
  const count = useStore(unreachedIds, (bySlot) => bySlot[slot]?.length ?? 0);
  if (!pending) return count > 0 && <NoticeStrip icon={TriangleAlert} text={t('unreached', { count })} />;
  const status = t(pendingTextKeyOf(pending));
  if (!pending.hasFailed) return <NoticeStrip icon={Clock} text={status} />;
  const text = `${status}. ${errorText(pending.reason ?? 'internal')} ${t('stillTrying')}`;
  return <NoticeStrip icon={TriangleAlert} text={text} onPress={() => void runAction(() => own.retry())} />;
}

function Actions({ circle, onAudience }: { circle: Circle; onAudience: () => void }) {
  const t = useBlurbTexts();
  const audienceTexts = useAudienceTexts();
  const { own } = useSession().blurbs;
  const { blurbId, audience, pending } = circle;
  const audienceLine = useAudienceLine(audience);
  const isClearing = pending?.type === 'clear';

  async function clear() {
    if (await askToConfirm({ title: t('clearTitle'), message: t('clearHint'), action: t('clear'), danger: true }))
      await runAction(() => own.clear(blurbId));
  }

  return (
    <View style={styles.actions}>
      <Gutter row>
        <Button grow look="outline" icon={Plus} label={t('newBlurb')} onPress={() => openSheet({ type: 'write' })} />
        {!isClearing && (
          <Button
            grow
            look="neutral"
            icon={Pencil}
            label={t('edit')}
            onPress={() => (audience ? openSheet({ type: 'write', blurbId }) : onAudience())}
          />
        )}
      </Gutter>
      {!isClearing && (
        <>
          <OptionRow
            icon={AUDIENCE_ICONS[audience?.kind ?? 'only']}
            label={audienceTexts('audience')}
            hint={audienceLine}
            trailing={<Icon of={ChevronRight} color="quiet" />}
            onPress={onAudience}
          />
          <OptionRow danger icon={Trash} label={t('clear')} onPress={() => void clear()} />
        </>
      )}
    </View>
  );
}

/** The user's live blurbs, one at a time: the answers to it, and the ways to change it. */
export function OwnSheet({ blurbId }: { blurbId?: string }) {
  const t = useBlurbTexts();
  const audienceTexts = useAudienceTexts();
  const { own } = useSession().blurbs;
  const nameOf = useAudienceNames();
  const timesOf = useBlurbTimes();
  const now = useNow();
  const circles = useCircles();
  const circle = circles.find((each) => each.blurbId === blurbId) ?? circles[0];
  /** The blurb whose audience is being changed. */
  const [changingId, setChangingId] = useState<string>();
  useEffect(() => void (!circle && closeSheet()), [circle]);
  if (!circle) return null;

  const back = () => setChangingId(undefined);
  if (changingId === circle.blurbId) {
    return (
      <Sheet title={audienceTexts('audience')} onClose={closeSheet} onBack={back}>
        <AudienceStep
          start={circle.audience}
          blurbId={changingId}
          onDone={(audience) => runAction(() => own.edit(changingId, { audience }), back)}
        />
      </Sheet>
    );
  }

  const { live, writing } = circle;
  const times = live && timesOf(live, now);
  return (
    <Sheet
      title={circles.length > 1 ? t('yourBlurbs', { count: circles.length }) : t('yourBlurb')}
      onClose={closeSheet}
    >
      {circles.length > 1 && (
        <Gutter>
          <Chips label={t('yourBlurbs', { count: circles.length })}>
            {circles.map((each) => (
              <Chip
                key={each.blurbId}
                icon={AUDIENCE_ICONS[each.audience?.kind ?? 'only']}
                label={each.audience ? nameOf(each.audience) : audienceTexts('onlySome')}
                chosen={each === circle}
                onPress={() => openSheet({ type: 'own', blurbId: each.blurbId })}
              />
            ))}
          </Chips>
        </Gutter>
      )}
      <View style={styles.bubble}>
        <LargeBubble hasLinks blurb={writing} tallestPicture={120} />
      </View>
      <View style={styles.facts}>
        <Facts
          of={[
            times?.age,
            times?.left,
            live?.content.edited && t('edited'),
            circles.length === 1 && circle.audience && nameOf(circle.audience),
          ]}
        />
      </View>
      <Status circle={circle} />
      {live && <AnswerList key={live.id} blurb={live} />}
      <Actions circle={circle} onAudience={() => setChangingId(circle.blurbId)} />
    </Sheet>
  );
}

const styles = StyleSheet.create((theme) => ({
  bubble: { paddingHorizontal: theme.space.lg, paddingTop: theme.space.sm, paddingBottom: theme.space.lg },
  facts: { paddingHorizontal: theme.space.lg, paddingBottom: theme.space.sm },
  actions: {
    marginTop: theme.space.sm,
    paddingTop: theme.space.sm,
    borderTopWidth: 1,
    borderColor: theme.colors.neutral,
  },
}));
