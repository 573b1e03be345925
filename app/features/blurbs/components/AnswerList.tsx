import { isActive, type Answer, type Blurb } from '@eme/client/features/blurbs/index';
import { groupBy } from '@eme/protocol/core/collections';
import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/Button';
import { Gutter, Paragraph } from '@/components/Paragraph';
import { runAction } from '@/components/toasts';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { useSession } from '@/core/session';
import { openChat } from '@/features/chat';
import { PersonAvatar, useNameOf, usePerson } from '@/features/people';
import { ChoiceBars } from '@/features/polls';
import { useBlurbs } from '../hooks/use-blurbs';
import { useReplies } from '../hooks/use-replies';
import { closeSheet } from '../open-sheet';
import { useBlurbTexts } from '../texts';
import { PlanSummary } from './PlanCard';
import { StartGroupButton } from './StartGroupButton';

const ROWS_AT_FIRST = 5;
const ROWS_AT_A_TIME = 50;

type Row = Answer & { reply?: string };

function AnswerRow({ userId, place, choice, emoji, reply }: Row) {
  const t = useBlurbTexts();
  const { chat } = useSession();
  const person = usePerson(userId);
  const name = useNameOf(userId);
  const verdict = place ? t(`${place}Place`) : choice;
  const hasOnlySeen = !verdict && !emoji && reply === undefined;

  function open() {
    if (!person) return;
    closeSheet();
    void runAction(() => chat.start([person]), openChat);
  }

  return (
    <Touchable
      aria-label={[name, verdict, emoji, reply, hasOnlySeen && t('seen')].filter(Boolean).join(', ')}
      style={styles.row}
      onPress={open}
    >
      <PersonAvatar person={person} size={40} />
      <View style={styles.texts}>
        <Txt weight="semibold" numberOfLines={1} style={styles.left}>
          {name}
        </Txt>
        {reply !== undefined && (
          <Txt size="small" color="quiet" numberOfLines={2} style={styles.left}>
            {reply || t('replied')}
          </Txt>
        )}
      </View>
      {emoji && <Txt size="heading">{emoji}</Txt>}
      {verdict && (
        <View style={styles.verdict(place === 'in')}>
          <Txt size="caption" weight="semibold" color={place === 'in' ? 'onGold' : 'text'} numberOfLines={2} centered>
            {verdict}
          </Txt>
        </View>
      )}
      {hasOnlySeen && (
        <Txt size="small" color="quiet">
          {t('seen')}
        </Txt>
      )}
    </Touchable>
  );
}

/** Such as "❤️ 3 · 🔥 1 · 2 replies · Seen by 6". */
function useTotalsLine(rows: Row[]) {
  const t = useBlurbTexts();
  const byEmoji = [
    ...groupBy(
      rows.flatMap(({ emoji }) => emoji ?? []),
      (emoji) => emoji,
    ),
  ].sort((a, b) => b[1].length - a[1].length);
  const replies = rows.filter(({ reply }) => reply !== undefined).length;
  const seen = rows.filter(({ hasSeen }) => hasSeen).length;
  return [
    ...byEmoji.map(([emoji, same]) => `${emoji}\u00a0${same.length}`),
    replies > 0 && t('replyCount', { count: replies }),
    seen > 0 && t('seenCount', { count: seen }),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** All that friends have done with one of the user's blurbs: the totals, then each person. */
export function AnswerList({ blurb }: { blurb: Blurb }) {
  const t = useBlurbTexts();
  const { answers, totals } = useBlurbs(({ answers }) => ({
    answers: answers.to(blurb),
    totals: answers.totalsOf(blurb),
  }));
  const replies = useReplies(blurb);
  const [limit, setLimit] = useState(ROWS_AT_FIRST);
  const { plan, poll } = blurb.content;

  const onlyReplied = Object.keys(replies).filter((id) => !answers.some(({ userId }) => userId === id));
  const isQuiet = (row: Row) => !isActive(row) && row.reply === undefined;
  const rows = [...answers, ...onlyReplied.map((userId): Answer => ({ userId, hasSeen: false }))]
    .map((answer) => ({ ...answer, reply: replies[answer.userId] }))
    .sort((a, b) => Number(isQuiet(a)) - Number(isQuiet(b)));
  const idsAt = (...places: Answer['place'][]) =>
    answers.flatMap(({ userId, place }) => (places.includes(place) ? userId : []));
  const goingIds = idsAt('in', 'waiting');
  const totalsLine = useTotalsLine(rows);

  return (
    <View role="group" aria-label={t('answers')}>
      <Gutter>
        <View style={styles.heading}>
          <Txt role="heading" aria-level={3} weight="semibold">
            {t('answers')}
          </Txt>
          {totalsLine !== '' && (
            <Txt size="small" color="quiet" style={styles.totals}>
              {totalsLine}
            </Txt>
          )}
        </View>
        {plan && (
          <PlanSummary
            blurb={blurb}
            plan={plan}
            goingIds={goingIds}
            goingCount={goingIds.length}
            maybeCount={idsAt('maybe').length}
          >
            {idsAt('in').length > 0 && <StartGroupButton blurb={blurb} />}
          </PlanSummary>
        )}
        {poll && <ChoiceBars choices={poll.choices} totals={totals} />}
      </Gutter>
      {rows.length === 0 && <Paragraph text={t(plan ? 'noPlanAnswers' : poll ? 'noVotes' : 'noResponses')} />}
      {rows.slice(0, limit).map((row) => (
        <AnswerRow key={row.userId} {...row} />
      ))}
      {rows.length > limit && (
        <Button
          look="text"
          label={t('moreAnswers', { count: Math.min(ROWS_AT_A_TIME, rows.length - limit) })}
          onPress={() => setLimit(limit + ROWS_AT_A_TIME)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: theme.space.md,
  },
  totals: { flexShrink: 1 },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: theme.space.md,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 6 * theme.type.body.fontSize },
  left: { textAlign: 'left' },
  verdict: (isIn: boolean) => ({
    maxWidth: 9 * theme.type.caption.fontSize,
    paddingHorizontal: 10,
    paddingVertical: theme.space.xs,
    borderRadius: theme.radius.md,
    backgroundColor: isIn ? theme.colors.gold : theme.colors.neutral,
  }),
}));
