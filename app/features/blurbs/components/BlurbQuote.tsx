import { QuoteBox } from '@/components/QuoteBox';
import { useSession } from '@/core/session';
import { useNameOf } from '@/features/people';
import { useBlurbOf } from '../hooks/use-blurbs';
import { lineOf } from '../shown-words';
import { useBlurbTexts } from '../texts';

/** In a reply. It shows the blurb for as long as that lives, and keeps nothing of it. */
export function BlurbQuote({ authorId, blurbId }: { authorId: string; blurbId: string }) {
  const t = useBlurbTexts();
  const name = useNameOf(authorId);
  const blurb = useBlurbOf(authorId, blurbId);
  const title = authorId === useSession().userId ? t('yourBlurb') : t('quoteOf', { name });
  return <QuoteBox title={title} text={blurb ? lineOf(blurb.content) : t('expired')} isGone={!blurb} />;
}
