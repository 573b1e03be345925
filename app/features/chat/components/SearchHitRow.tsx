import type { Chat } from '@eme/client/features/chat/model';
import type { SearchHit } from '@eme/client/features/chat/search';
import { foldForSearch } from '@eme/protocol/core/search';
import { toOneLine } from '@eme/protocol/core/text';
import { ListRow } from '@/components/ListRow';
import { Txt } from '@/components/Txt';
import { useDates } from '@/core/i18n/use-dates';
import { useSession } from '@/core/session';
import { useChat, useChatTitle } from '../hooks/use-chats';
import { ChatAvatar } from './ChatAvatar';

const WORDS_BEFORE = 2;
const WORDS_SHOWN = 24;

/** The text from just before its first matching word, with the matching words in bold. */
function Excerpt({ text, words }: { text: string; words: string[] }) {
  const pieces = toOneLine(text).split(' ');
  const matches = (piece: string) => words.some((word) => foldForSearch(piece).includes(word));
  const from = Math.max(0, pieces.findIndex(matches) - WORDS_BEFORE);
  const shown = pieces.slice(from, from + WORDS_SHOWN).flatMap((piece, index) => [
    matches(piece) ? (
      <Txt key={index} size="small" weight="bold">
        {piece}
      </Txt>
    ) : (
      piece
    ),
    ' ',
  ]);
  return [from > 0 ? '… ' : '', ...shown];
}

interface Props {
  hit: SearchHit;
  words: string[];
  onOpen: (chatId: string, messageKey: string) => void;
}

function LoadedRow({ chat, hit: { message }, words, onOpen }: Props & { chat: Chat }) {
  return (
    <ListRow
      avatar={<ChatAvatar chat={chat} size={44} />}
      title={useChatTitle(chat)}
      richSubtitle={<Excerpt text={useSession().chat.kinds.searchTextOf(message.content)} words={words} />}
      trailing={
        <Txt size="caption" color="quiet">
          {useDates().brief(message.at)}
        </Txt>
      }
      onPress={() => onOpen(chat.id, message.key)}
    />
  );
}

export function SearchHitRow(props: Props) {
  const chat = useChat(props.hit.chatId);
  return chat && <LoadedRow chat={chat} {...props} />;
}
