import type { Person } from '@eme/protocol/features/people/profile';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/Button';
import { OptionRow } from '@/components/OptionRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TextField } from '@/components/TextField';
import { runAction, showProblem } from '@/components/toasts';
import { useSession } from '@/core/session';
import { PeoplePicker, useMe } from '@/features/people';
import { useListTexts } from '../list-texts';
import { openChat } from '../open-chat';
import { useChatTexts } from '../texts';

export function NewChatScreen() {
  const t = useChatTexts();
  const { chat } = useSession();
  const listTexts = useListTexts();
  const me = useMe();
  const [chosen, setChosen] = useState<Person[]>([]);
  const [title, setTitle] = useState('');
  const [titleReason, setTitleReason] = useState<string>();

  async function start() {
    const result = await chat.start(chosen, title);
    if (result.ok) return openChat(result.value);
    setTitleReason(result.problem.fields?.title);
    if (!result.problem.fields?.title) showProblem(result.problem, start);
  }

  return (
    <Screen header={<ScreenHeader title={t('newChat')} />}>
      <PeoplePicker chosen={chosen} onChange={setChosen} />
      {chosen.length === 0 && (
        <OptionRow
          icon={NotebookPen}
          label={listTexts('self')}
          onPress={() => runAction(() => chat.start([me]), openChat)}
        />
      )}
      <View style={styles.footer}>
        {chosen.length > 1 && (
          <TextField label={t('groupName')} value={title} onChangeText={setTitle} reason={titleReason} />
        )}
        <Button large label={t('startChat')} disabled={chosen.length === 0} onPress={start} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create((theme, { insets }) => ({
  footer: { gap: theme.space.md, padding: theme.space.lg, paddingBottom: theme.space.lg + insets.bottom },
}));
