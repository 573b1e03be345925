import type { PollContent } from '@eme/protocol/features/polls/content';
import { countVotes } from '@eme/protocol/features/polls/poll';
import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { directionOf } from '@/core/i18n/direction';
import { BubbleFrame, BubbleLines, BubbleQuote, type BubbleProps } from '@/features/chat';
import { useNameOf } from '@/features/people';
import { usePollTexts } from '../texts';
import { useVotes } from '../use-votes';
import { ChoiceBars } from './ChoiceBars';

function Name({ userId, isFirst }: { userId: string; isFirst: boolean }) {
  return `${isFirst ? '' : ', '}${useNameOf(userId)}`;
}

function Voters({
  choices,
  votes,
  color,
}: {
  choices: string[];
  votes: Record<string, number[]>;
  color: 'onGold' | 'text';
}) {
  return choices.map((choice, position) => {
    const userIds = Object.keys(votes).filter((userId) => votes[userId]?.includes(position));
    return (
      userIds.length > 0 && (
        <Txt key={position} size="small" color={color}>
          <Txt size="small" weight="semibold" color={color}>{`${choice}: `}</Txt>
          {userIds.map((userId, index) => (
            <Name key={userId} userId={userId} isFirst={index === 0} />
          ))}
        </Txt>
      )
    );
  });
}

export function PollBubble(props: BubbleProps<PollContent>) {
  const t = usePollTexts();
  const { text, choices, allowsSeveral } = props.content;
  const { votes, chosen, isUnsent, toggle } = useVotes(props.messageKey);
  const [showsVoters, setShowsVoters] = useState(false);
  const [color, quiet] = props.status ? (['onGold', 'onGoldQuiet'] as const) : (['text', 'quiet'] as const);
  const count = Object.keys(votes).length;
  return (
    <BubbleFrame status={props.status}>
      <BubbleQuote replyTo={props.content.replyTo} />
      <View style={styles.poll}>
        <View>
          <Txt weight="semibold" color={color} direction={directionOf(text)}>
            {text}
          </Txt>
          <Txt size="caption" color={quiet}>
            {t(isUnsent ? 'voteUnsent' : allowsSeveral ? 'chooseSeveral' : 'chooseOne')}
          </Txt>
        </View>
        <ChoiceBars
          choices={choices}
          totals={countVotes(choices, Object.values(votes))}
          chosen={chosen}
          allowsSeveral={allowsSeveral}
          onChoose={toggle}
        />
        {count > 0 && (
          <Touchable aria-expanded={showsVoters} style={styles.voted} onPress={() => setShowsVoters(!showsVoters)}>
            <Txt size="small" weight="semibold" color={color} style={styles.link}>
              {t('voted', { count })}
            </Txt>
          </Touchable>
        )}
        {showsVoters && <Voters choices={choices} votes={votes} color={color} />}
      </View>
      <BubbleLines {...props} />
    </BubbleFrame>
  );
}

const styles = StyleSheet.create((theme) => ({
  poll: { width: 260, maxWidth: '100%', gap: theme.space.sm },
  voted: { minHeight: theme.size.touch, justifyContent: 'center', marginVertical: -theme.space.xs },
  link: { textDecorationLine: 'underline', textAlign: 'left' },
}));
