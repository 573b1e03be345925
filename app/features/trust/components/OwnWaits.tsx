import { Button } from '@/components/Button';
import { CardSection } from '@/components/CardSection';
import { askToConfirm } from '@/components/confirm';
import { runAction } from '@/components/toasts';
import { Txt } from '@/components/Txt';
import { useSession } from '@/core/session';
import { useRecoveryTexts } from '../recovery-texts';
import { useSignInWords } from '../use-sign-in-words';
import { useTrust } from '../use-trust';
import { PhraseForm } from './PhraseForm';
import { WaitCard } from './WaitCard';

/** While a new phrase replaces an old one: the old one can end at once, or stay in the new one's place. */
export function TwoPhrases() {
  const t = useRecoveryTexts();
  const { recovery } = useSession().trust;
  const { when } = useSignInWords();
  const hasOld = useTrust(() => recovery.hasOldPhrase);
  const dueAt = useTrust(({ devices }) => devices.overview.get().waits.find(({ kind }) => kind === 'phrase')?.dueAt);

  async function keepOld() {
    const question = { title: t('keepOld'), message: t('keepOldHint'), action: t('keepOld'), danger: true };
    if (await askToConfirm(question)) await runAction(() => recovery.keepOldest());
  }

  if (!hasOld) return null;
  return (
    <CardSection padded title={t('twoPhrases')}>
      <Txt>{dueAt ? t('oldEnds', { when: when(dueAt) }) : t('oldStays')}</Txt>
      <PhraseForm label={t('oldPhrase')} action={t('endOld')} onSubmit={(typed) => recovery.removeOld(typed)} />
      <Button look="neutral" label={t('keepOld')} onPress={keepOld} />
    </CardSection>
  );
}

/** Another device has just made the account's first phrase. If that one is stolen, the phrase must go too. */
function NewPhrase() {
  const t = useRecoveryTexts();
  const { recovery } = useSession().trust;
  if (!useTrust(({ devices }) => devices.undoablePhraseId)) return null;
  const undo = async () => {
    const question = { title: t('undoPhrase'), message: t('undoPhraseHint'), action: t('undoPhrase'), danger: true };
    if (await askToConfirm(question)) await runAction(() => recovery.undo());
  };
  return (
    <CardSection padded>
      <Txt>{t('madeElsewhere')}</Txt>
      <Button look="neutral" label={t('undoPhrase')} onPress={undo} />
    </CardSection>
  );
}

/** Whatever is about to change the account, unless the user stops it. */
export function OwnWaits() {
  const { trust } = useSession();
  const waits = useTrust(({ devices }) => devices.overview.get().waits.filter(({ kind }) => kind !== 'phrase'));
  return (
    <>
      {waits.map((wait) => (
        <WaitCard key={wait.id} wait={wait} cancel={(proof) => trust.cancelWait(wait.id, proof)} />
      ))}
      <NewPhrase />
      <TwoPhrases />
    </>
  );
}
