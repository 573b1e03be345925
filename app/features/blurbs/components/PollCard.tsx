import { positionsIn, type Blurb } from '@eme/client/features/blurbs/index';
import { MIN_VOTES_FOR_TOTALS } from '@eme/protocol/features/blurbs/content';
import { runAction } from '@/components/toasts';
import { Txt } from '@/components/Txt';
import { useSession } from '@/core/session';
import { ChoiceBars } from '@/features/polls';
import { useBlurbs } from '../hooks/use-blurbs';
import { useBlurbTexts } from '../texts';

/** A friend's poll. Its totals are for those who have voted. */
export function PollCard({ blurb, choices, name }: { blurb: Blurb; choices: string[]; name: string }) {
  const t = useBlurbTexts();
  const { reading } = useSession().blurbs;
  const response = useBlurbs(() => reading.responseTo(blurb));
  const totals = useBlurbs(() => reading.totalsOf(blurb));
  const chosen = positionsIn(choices)(response);
  const whyNoTotals = blurb.content.tally?.sealedTotals
    ? t('totalsOnceCounted', { name })
    : t('totalsLater', { count: MIN_VOTES_FOR_TOTALS });
  const note = totals || chosen === undefined ? t('voteNote', { name }) : whyNoTotals;
  return (
    <>
      <ChoiceBars
        choices={choices}
        totals={totals}
        chosen={chosen === undefined ? [] : [chosen]}
        onChoose={(position) => void runAction(() => reading.vote(blurb, position === chosen ? null : position))}
      />
      <Txt role="status" size="caption" color="quiet" centered>
        {response.isWaiting && response.vote !== undefined ? t('answerWaiting') : note}
      </Txt>
    </>
  );
}
