import { wordsIn, type NewPhrase } from '@eme/client/features/trust/index';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { CardSection } from '@/components/CardSection';
import { copyText } from '@/components/copy-text';
import { NoticeStrip } from '@/components/NoticeStrip';
import { TextField } from '@/components/TextField';
import { runAction } from '@/components/toasts';
import { useConfirmLeave } from '@/components/use-confirm-leave';
import { useSession } from '@/core/session';
import { Slot } from '@/core/Slot';
import { StepScreen } from '@/features/account';
import { TwoPhrases } from '../components/OwnWaits';
import { SECRET_WORDS } from '../components/PhraseForm';
import { PhraseWords } from '../components/PhraseWords';
import { useRecoveryTexts } from '../recovery-texts';
import { useTrust } from '../use-trust';

function Overview({ onCreate }: { onCreate: () => void }) {
  const t = useRecoveryTexts();
  const hasPhrase = useTrust(({ recovery }) => recovery.hasPhrase);
  if (!hasPhrase) {
    return (
      <StepScreen title={t('phrase')} icon={KeyRound} heading={t('introTitle')} text={t('introHint')}>
        <Button large label={t('createPhrase')} onPress={onCreate} />
      </StepScreen>
    );
  }
  return (
    <StepScreen title={t('phrase')} icon={ShieldCheck} heading={t('readyTitle')} text={t('readyHint')}>
      <CardSection>
        <Slot name="BackupStatus" />
      </CardSection>
      <TwoPhrases />
      <Button look="neutral" label={t('replacePhrase')} onPress={onCreate} />
    </StepScreen>
  );
}

function WordCheck({
  phrase: { words, askedPositions },
  onBack,
  onDone,
}: {
  phrase: NewPhrase;
  onBack: () => void;
  onDone: () => void;
}) {
  const t = useRecoveryTexts();
  const { recovery } = useSession().trust;
  const [typed, setTyped] = useState<Record<number, string>>({});
  const [wrongPositions, setWrongPositions] = useState<number[]>([]);

  async function finish() {
    const wrong = askedPositions.filter((position) => wordsIn(typed[position] ?? '').join() !== words[position - 1]);
    setWrongPositions(wrong);
    if (wrong.length === 0) await runAction(() => recovery.confirm(words), onDone);
  }

  return (
    <StepScreen title={t('phrase')} icon={KeyRound} heading={t('checkTitle')} text={t('checkHint')}>
      {askedPositions.map((position) => (
        <TextField
          {...SECRET_WORDS}
          key={position}
          label={t('word', { position })}
          value={typed[position] ?? ''}
          error={wrongPositions.includes(position) ? t('notThatWord', { position }) : undefined}
          onChangeText={(text) => setTyped((all) => ({ ...all, [position]: text }))}
        />
      ))}
      <Button large label={t('done')} onPress={finish} />
      <Button look="text" label={t('showAgain')} onPress={onBack} />
    </StepScreen>
  );
}

/** The words live only in this screen's state. Leaving before Done changes nothing. */
export function RecoveryPhrase() {
  const t = useRecoveryTexts();
  const { recovery } = useSession().trust;
  const [phrase, setPhrase] = useState<NewPhrase>();
  const [isChecking, setChecking] = useState(false);
  useConfirmLeave(phrase !== undefined, t('notFinished'));

  function create() {
    setChecking(false);
    setPhrase(recovery.newPhrase());
  }

  if (!phrase) return <Overview onCreate={create} />;
  if (isChecking)
    return <WordCheck phrase={phrase} onBack={() => setChecking(false)} onDone={() => setPhrase(undefined)} />;
  return (
    <StepScreen title={t('phrase')} icon={KeyRound} heading={t('writeTitle')} text={t('writeHint')}>
      <PhraseWords words={phrase.words} />
      <NoticeStrip icon={TriangleAlert} text={t('writeWarning')} />
      <Button large label={t('continue')} onPress={() => setChecking(true)} />
      <Button look="text" label={t('copyWords')} onPress={() => copyText(phrase.words.join(' '))} />
    </StepScreen>
  );
}
