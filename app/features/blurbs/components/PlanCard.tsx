import { endsBeforePlan, type Blurb } from '@eme/client/features/blurbs/index';
import { PLAN_ANSWERS, type Plan, type PlanAnswer } from '@eme/protocol/features/blurbs/content';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import CircleQuestion from 'lucide-react-native/icons/circle-question-mark';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { Icon } from '@/components/Icon';
import { runAction } from '@/components/toasts';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { useSession } from '@/core/session';
import { useTextScale } from '@/core/theme/use-text-scale';
import { useBlurbs } from '../hooks/use-blurbs';
import { usePlanWords } from '../hooks/use-plan-words';
import { shortNameOf } from '../shown-words';
import { useBlurbTexts } from '../texts';
import { Faces, useMeet } from './Faces';

const MAX_FACES = 4;
const MAX_NAMES = 30;

interface SummaryProps {
  blurb: Blurb;
  plan: Plan;
  goingIds: string[];
  goingCount: number;
  maybeCount: number;
  /** Under the count. */
  names?: string;
  children?: ReactNode;
}

/** A plan's time and totals, the same for its author and its readers. */
export function PlanSummary({ blurb, plan, goingIds, goingCount, maybeCount, names, children }: SummaryProps) {
  const t = useBlurbTexts();
  const words = usePlanWords();
  const { ownerId, expiresAt = Infinity } = blurb;
  const isOwn = ownerId === useSession().userId;
  const faceIds = goingIds.slice(0, Math.min(MAX_FACES, plan.places ?? Infinity));
  return (
    <View style={styles.card}>
      {plan.startsAt !== undefined && (
        <View style={styles.line}>
          <Icon of={CalendarClock} color="goldText" />
          <Txt weight="semibold" style={styles.grow}>
            {words.when(plan.startsAt)}
          </Txt>
        </View>
      )}
      <View style={styles.line}>
        {faceIds.length > 0 ? (
          <Faces userIds={faceIds} size={30} ground="inset" />
        ) : (
          <Icon of={Hand} color="goldText" />
        )}
        <View style={styles.grow}>
          <Txt size="small" weight="semibold">
            {words.count(plan, goingCount, maybeCount)}
          </Txt>
          {names ? (
            <Txt size="small" color="quiet">
              {names}
            </Txt>
          ) : null}
        </View>
      </View>
      {endsBeforePlan(expiresAt, plan) && (
        <Txt size="small" color="quiet">
          {t(isOwn ? 'endsBeforePlan' : 'answerBy', { when: words.endsWhen(expiresAt) })}
        </Txt>
      )}
      {children}
    </View>
  );
}

function AnswerButton({ answer, isChosen, onPress }: { answer: PlanAnswer; isChosen: boolean; onPress: () => void }) {
  const t = useBlurbTexts();
  const ink = isChosen ? 'onGold' : 'text';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChosen}
      style={styles.answer(isChosen, answer === 'in', useTextScale())}
      onPress={onPress}
    >
      <Icon of={isChosen ? Check : answer === 'in' ? Hand : CircleQuestion} color={isChosen ? ink : 'goldText'} />
      <Txt weight="semibold" color={ink}>
        {t(answer === 'in' ? 'imIn' : 'maybe')}
      </Txt>
    </Touchable>
  );
}

/** A friend's plan, with the ways to answer it. A place counts only once the author's device has confirmed it. */
export function PlanCard({ blurb, plan, name }: { blurb: Blurb; plan: Plan; name: string }) {
  const t = useBlurbTexts();
  const { userId, people, blurbs } = useSession();
  const { answer, isWaiting } = useBlurbs(({ reading }) => reading.responseTo(blurb));
  const { goingIds = [], goingCount = 0, maybeCount = 0 } = blurb.content.tally ?? {};
  const places = plan.places ?? Infinity;
  const namedIds = goingIds.slice(0, Math.min(places, MAX_NAMES));
  useMeet(namedIds);
  const names = useStore(people.profiles.rows, (profiles) =>
    namedIds
      .flatMap((id) => (id === userId ? t('you') : shortNameOf(profiles.get(id)?.displayName ?? '') || []))
      .join(', '),
  );

  function noteOf() {
    const position = goingIds.indexOf(userId);
    if (isWaiting && answer !== undefined) return t('answerWaiting');
    if (answer === 'maybe') return t('maybeNote', { name });
    if (answer !== 'in') return t(goingCount >= places ? 'inNoteFull' : 'inNote');
    if (position < 0) return t('answerUnconfirmed', { name });
    return position < places ? t('youAreIn') : t('youAreWaiting', { number: position - places + 1 });
  }

  return (
    <PlanSummary {...{ blurb, plan, goingIds, goingCount, maybeCount, names }}>
      <View style={styles.answers}>
        {PLAN_ANSWERS.map((each) => (
          <AnswerButton
            key={each}
            answer={each}
            isChosen={each === answer}
            onPress={() => void runAction(() => blurbs.reading.answer(blurb, each === answer ? null : each))}
          />
        ))}
      </View>
      <Txt role="status" size="caption" color="quiet" centered>
        {noteOf()}
      </Txt>
    </PlanSummary>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    gap: theme.space.md,
    padding: theme.space.md,
    borderRadius: theme.radius.md,
    backgroundColor: theme.colors.inset,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: theme.space.sm },
  grow: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.sm },
  answer: (isChosen: boolean, isMain: boolean, textScale: number) => ({
    flexGrow: 1,
    flexBasis: 100 * textScale,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.space.sm,
    borderRadius: theme.radius.sm,
    borderWidth: 1.5,
    borderColor: isChosen || isMain ? theme.colors.gold : theme.colors.line,
    backgroundColor: isChosen ? theme.colors.gold : theme.colors.card,
  }),
}));
