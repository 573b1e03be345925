import { otherMemberIds } from '@eme/client/features/chat/model';
import { matchesPerson } from '@eme/protocol/core/search';
import type { Person } from '@eme/protocol/features/people/profile';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { useSession } from '@/core/session';
import { PersonAvatar } from '@/features/people';
import type { useCaret } from '../hooks/use-caret';
import { useOpenChat } from '../hooks/use-open-chat';
import { useMessageTexts } from '../message-texts';

const MAX_SUGGESTIONS = 4;
const OPEN_MENTION = /(?:^|[\s(])@([^\s@]{0,30})$/u;

/** The members who match the `@name` that is being typed in a group. */
export function useMentionSuggestions({ textBefore, insert }: ReturnType<typeof useCaret>) {
  const { userId, people, chat } = useSession();
  const group = chat.chats.table.get(useOpenChat().chatId);
  const [choice, setChoice] = useState({ at: '', index: 0, isDismissed: false });
  const { index, isDismissed } = choice.at === textBefore ? choice : { index: 0, isDismissed: false };
  const query = OPEN_MENTION.exec(textBefore.slice(-40))?.[1];
  if (group?.type !== 'group' || query === undefined || isDismissed) return undefined;
  const members = otherMemberIds(group, userId)
    .flatMap((id) => people.profiles.get(id) ?? [])
    .filter((person) => matchesPerson(person, query))
    .sort(
      (a, b) => Number(b.handle === query) - Number(a.handle === query) || a.displayName.localeCompare(b.displayName),
    )
    .slice(0, MAX_SUGGESTIONS);
  const active = members[index];
  if (!active) return undefined;

  const pick = ({ handle }: Person) => insert(`${handle} `, query.length);
  const move = (step: number) =>
    setChoice({ at: textBefore, index: (index + step + members.length) % members.length, isDismissed });
  const keys: Partial<Record<string, () => void>> = {
    Enter: () => pick(active),
    Tab: () => pick(active),
    ArrowDown: () => move(1),
    ArrowUp: () => move(-1),
    Escape: () => setChoice({ at: textBefore, index, isDismissed: true }),
  };
  return { members, active, pick, keys };
}

export function MentionSuggestions({
  members,
  active,
  pick,
}: {
  members: Person[];
  active: Person;
  pick: (person: Person) => void;
}) {
  const t = useMessageTexts();
  return (
    <ScrollView role="group" aria-label={t('mention')} keyboardShouldPersistTaps="always" style={styles.list}>
      {members.map((person) => (
        <Touchable
          key={person.id}
          aria-label={`${person.displayName}, @${person.handle}`}
          onPress={() => pick(person)}
          style={[styles.row, person === active && styles.active]}
        >
          <PersonAvatar person={person} size={28} />
          <Txt weight="medium" numberOfLines={1} style={styles.text}>
            {person.displayName}
          </Txt>
          <Txt size="small" color="quiet" numberOfLines={1} style={styles.handle}>
            @{person.handle}
          </Txt>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  list: { flexGrow: 0, maxHeight: MAX_SUGGESTIONS * theme.size.touch, backgroundColor: theme.colors.card },
  row: {
    minHeight: theme.size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    paddingHorizontal: theme.space.lg,
  },
  active: { backgroundColor: theme.colors.goldWash },
  text: { flexShrink: 1 },
  handle: { flexShrink: 0, maxWidth: '40%' },
}));
