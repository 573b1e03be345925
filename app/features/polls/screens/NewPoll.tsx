import { isBlank } from '@eme/protocol/core/text';
import { CHAT_POLL_LIMITS, pollContentSchema } from '@eme/protocol/features/polls/content';
import { useEffect, useState } from 'react';
import { Button } from '@/components/Button';
import { CardSection } from '@/components/CardSection';
import { SwitchRow } from '@/components/OptionRow';
import { Screen, ScrollColumn } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TextField } from '@/components/TextField';
import { runAction } from '@/components/toasts';
import { useConfirmLeave } from '@/components/use-confirm-leave';
import { goBack } from '@/core/navigation/navigator';
import { useRouteParams } from '@/core/navigation/routes';
import { useSession } from '@/core/session';
import { EMPTY_CHOICES, PollEditor, writtenChoices } from '../components/PollEditor';
import { usePollTexts } from '../texts';

export function NewPoll() {
  const t = usePollTexts();
  const { polls } = useSession();
  const { chatId } = useRouteParams<'NewPoll'>();
  const [text, setText] = useState('');
  const [fields, setFields] = useState(EMPTY_CHOICES);
  const [allowsSeveral, setAllowsSeveral] = useState(false);
  const [isSent, setSent] = useState(false);
  const poll = { text, choices: writtenChoices(fields), allowsSeveral };
  const issues = pollContentSchema.safeParse({ ...poll, kind: 'poll' }).error?.issues ?? [];
  const isTooLong = !isBlank(text) && issues.some(({ path }) => path[0] === 'text');

  useConfirmLeave(!isSent && (!isBlank(text) || poll.choices.length > 0), t('notSent'));
  // It leaves only once the question about leaving has been switched off.
  useEffect(() => void (isSent && goBack()), [isSent]);

  return (
    <Screen header={<ScreenHeader title={t('newPoll')} />}>
      <ScrollColumn>
        <CardSection padded>
          <TextField
            autoFocus
            label={t('question')}
            value={text}
            reason={isTooLong ? 'too_long' : undefined}
            onChangeText={setText}
          />
          <PollEditor choices={fields} limits={CHAT_POLL_LIMITS} onChange={setFields} />
        </CardSection>
        <CardSection>
          <SwitchRow
            label={t('allowSeveral')}
            hint={t('votesAreOpen')}
            value={allowsSeveral}
            onChange={setAllowsSeveral}
          />
        </CardSection>
        <Button
          large
          label={t('sendPoll')}
          disabled={isSent || issues.length > 0}
          onPress={() =>
            runAction(
              () => polls.send(chatId, poll),
              () => setSent(true),
            )
          }
        />
      </ScrollColumn>
    </Screen>
  );
}
