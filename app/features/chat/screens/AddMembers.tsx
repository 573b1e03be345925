import type { Person } from '@eme/protocol/features/people/profile';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Gutter } from '@/components/Paragraph';
import { BottomInset, Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { runAction } from '@/components/toasts';
import { goBack } from '@/core/navigation/navigator';
import { useRouteParams } from '@/core/navigation/routes';
import { useSession } from '@/core/session';
import { PeoplePicker } from '@/features/people';
import { useGroupTexts } from '../group-texts';
import { useChat } from '../hooks/use-chats';

export function AddMembers() {
  const t = useGroupTexts();
  const { groups } = useSession().chat;
  const { chatId } = useRouteParams<'AddMembers'>();
  const [chosen, setChosen] = useState<Person[]>([]);
  const add = () =>
    runAction(() => groups.change(chatId, { type: 'add', userIds: chosen.map(({ id }) => id) }), goBack);
  return (
    <Screen header={<ScreenHeader title={t('addMembers')} />}>
      <PeoplePicker chosen={chosen} onChange={setChosen} hiddenIds={useChat(chatId)?.memberIds} />
      <Gutter>
        <Button large label={t('addMembers')} disabled={chosen.length === 0} onPress={add} />
      </Gutter>
      <BottomInset />
    </Screen>
  );
}
