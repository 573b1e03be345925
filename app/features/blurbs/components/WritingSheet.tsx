import { BLURB_LIVES, type BlurbDraft } from '@eme/client/features/blurbs/index';
import { BLURB_POLL_LIMITS } from '@eme/protocol/features/blurbs/content';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FilePen from 'lucide-react-native/icons/file-pen';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { askToConfirm } from '@/components/confirm';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { NoticeStrip } from '@/components/NoticeStrip';
import { ChoiceRow, OptionRow } from '@/components/OptionRow';
import { Gutter, Paragraph } from '@/components/Paragraph';
import { Sheet } from '@/components/Sheet';
import { runAction } from '@/components/toasts';
import { Txt } from '@/components/Txt';
import { useErrorTexts } from '@/core/i18n/error-texts';
import { useSession } from '@/core/session';
import { AddFriendRow, InviteFriendsRow } from '@/features/people';
import { ChoiceBars, PollEditor } from '@/features/polls';
import { AUDIENCE_ICONS, useAudienceLine } from '../hooks/use-audience-names';
import { useBlurbWriter, type BlurbWriter } from '../hooks/use-blurb-writer';
import { usePlanWords } from '../hooks/use-plan-words';
import { closeSheet } from '../open-sheet';
import { lineOf } from '../shown-words';
import { useAudienceTexts } from '../audience-texts';
import { useBlurbTexts } from '../texts';
import { useBlurbWritingTexts } from '../writing-texts';
import { AudienceStep } from './AudienceStep';
import { BubbleEditor } from './BubbleEditor';
import { ExtrasRow } from './ExtrasRow';
import { MoodSheet } from './MoodSheet';
import { PictureStep } from './PictureStep';
import { PlanRows, TimeStep } from './plan-editor';

type Step = 'audience' | 'mood' | 'picture' | 'life' | 'when';

function SetAsideDrafts({ writer }: { writer: BlurbWriter }) {
  const t = useBlurbWritingTexts();
  const { drafts } = useSession().blurbs;
  return [...useStore(drafts.setAside.rows)].map(([id, draft]) => (
    <View key={id} style={styles.draft}>
      <View style={styles.grow}>
        <OptionRow icon={FilePen} label={t('earlierDraft')} hint={lineOf(draft)} onPress={() => writer.takeUp(id)} />
      </View>
      <IconButton
        icon={Trash}
        label={t('discardDraft')}
        color="quiet"
        onPress={() => runAction(() => drafts.discard(id))}
      />
    </View>
  ));
}

function WritingForm({ writer, onStep }: { writer: BlurbWriter; onStep: (step: Step) => void }) {
  const t = useBlurbWritingTexts();
  const audienceTexts = useAudienceTexts();
  const blurbTexts = useBlurbTexts();
  const errorText = useErrorTexts();
  const { draft, change, audience, isEdit, hasEnded, hasFriends, replaces, hides, earlyEnd } = writer;
  const words = usePlanWords();
  const audienceLine = useAudienceLine(audience);
  const { plan, poll, life = 'day' } = draft;
  const promise = isEdit ? t('keepsDeadline') : t(`${life}Lasts`);

  async function share() {
    if (writer.needsConfirming()) return onStep('audience');
    const question = { title: t('replaceTitle'), message: t('replaceHint'), action: t('replace') };
    if (!writer.replacesAnswered || (await askToConfirm(question))) await writer.share();
  }

  return (
    <>
      {hasEnded && <NoticeStrip icon={TriangleAlert} text={t('editEnded')} />}
      <BubbleEditor writer={writer} />
      <ExtrasRow writer={writer} onStep={onStep} />
      {plan && (
        <PlanRows
          plan={plan}
          hasTimePassed={writer.hasTimePassed}
          onChange={(changed) => change({ plan: changed })}
          onChooseTime={() => onStep('when')}
        />
      )}
      {earlyEnd && <NoticeStrip icon={Timer} text={blurbTexts('endsBeforePlan', { when: words.endsWhen(earlyEnd) })} />}
      {poll && (
        <Gutter>
          {writer.isAnswered ? (
            <ChoiceBars choices={poll.choices} />
          ) : (
            <PollEditor
              choices={poll.choices}
              limits={BLURB_POLL_LIMITS}
              onChange={(choices) => change({ poll: { choices } })}
            />
          )}
        </Gutter>
      )}
      {poll && writer.isAnswered && <Paragraph text={t('choicesFixed')} />}
      {hasFriends && !isEdit && (
        <OptionRow
          icon={AUDIENCE_ICONS[audience.kind]}
          label={audienceTexts('audience')}
          hint={audienceLine}
          trailing={<Icon of={ChevronRight} color="quiet" />}
          onPress={() => onStep('audience')}
        />
      )}
      {hides && <NoticeStrip icon={TriangleAlert} text={t('hides', { text: lineOf(hides.writing) })} />}
      {!writer.hasRoom && <NoticeStrip icon={TriangleAlert} text={errorText('blurb_limit')} />}
      <Gutter>
        <Button large label={t(isEdit ? 'saveChanges' : 'share')} disabled={!writer.canShare} onPress={share} />
        <Txt size="caption" color="quiet" centered>
          {replaces ? `${t('replaces', { text: lineOf(replaces.writing) })} ${promise}` : promise}
        </Txt>
      </Gutter>
      {!isEdit && !hasEnded && <SetAsideDrafts writer={writer} />}
      {!hasFriends && (
        <>
          <Paragraph text={t('noFriends')} />
          <AddFriendRow before={closeSheet} />
          <InviteFriendsRow before={closeSheet} />
        </>
      )}
    </>
  );
}

function WritingStep({
  step,
  writer,
  onDone,
}: {
  step: Exclude<Step, 'mood'>;
  writer: BlurbWriter;
  onDone: () => void;
}) {
  const t = useBlurbWritingTexts();
  const { draft, audience } = writer;
  function finish(part: Partial<BlurbDraft>) {
    writer.change(part);
    onDone();
  }
  switch (step) {
    case 'audience':
      return <AudienceStep start={audience} onDone={(chosen) => finish({ audience: chosen })} />;
    case 'picture':
      return <PictureStep onDone={(picture) => finish({ picture })} />;
    case 'when':
      return (
        <TimeStep
          startsAt={draft.plan?.startsAt}
          onDone={(startsAt) => finish({ plan: { ...draft.plan, startsAt } })}
        />
      );
    case 'life':
      return (
        <View role="radiogroup" aria-label={t('life')}>
          {BLURB_LIVES.map((life) => (
            <ChoiceRow
              key={life}
              label={t(life)}
              chosen={life === (draft.life ?? 'day')}
              onPress={() => finish({ life })}
            />
          ))}
        </View>
      );
  }
}

export function WritingSheet({ blurbId }: { blurbId?: string }) {
  const t = useBlurbWritingTexts();
  const audienceTexts = useAudienceTexts();
  const blurbTexts = useBlurbTexts();
  const writer = useBlurbWriter(blurbId);
  const [step, setStep] = useState<Step>();
  // A sheet that was dragged shut has to be drawn anew if the user then chooses to go on.
  const [openings, setOpenings] = useState(0);
  const back = () => setStep(undefined);
  const stepTitles = {
    audience: audienceTexts('audience'),
    picture: blurbTexts('picture'),
    life: t('life'),
    when: t('when'),
  };

  async function close() {
    const question = {
      title: t('discardTitle'),
      message: t('discardHint'),
      action: t('discard'),
      refusal: t('keepEditing'),
    };
    if (!writer.isUnsaved || (await askToConfirm({ ...question, danger: true }))) closeSheet();
    else setOpenings(openings + 1);
  }

  if (step === 'mood') return <MoodSheet key={openings} onBack={back} onClose={() => void close()} />;
  return (
    <Sheet
      key={openings}
      title={step ? stepTitles[step] : writer.isEdit ? t('editBlurb') : blurbTexts('newBlurb')}
      onClose={() => void close()}
      onBack={step && back}
    >
      {step ? (
        <WritingStep step={step} writer={writer} onDone={back} />
      ) : (
        <WritingForm writer={writer} onStep={setStep} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create((theme) => ({
  draft: { flexDirection: 'row', alignItems: 'center', paddingRight: theme.space.xs },
  grow: { flex: 1 },
}));
