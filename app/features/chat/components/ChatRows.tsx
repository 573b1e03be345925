import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState } from 'react';
import { List } from '@/components/List';
import { isOpen } from '@/core/navigation/navigator';
import { useShortcut } from '@/core/use-shortcut';
import { screenKeyOf } from '../open-chat';
import { ChatMenu } from './chat-actions';
import { ChatRow } from './ChatRow';

const FILL_HEIGHT = { flexGrow: 1 };
/** A chat that moves to the top should be seen there, not scrolled past. */
const FOLLOW_THE_TOP = { disabled: true };

type Props = Pick<FlashListProps<string>, 'ListHeaderComponent' | 'ListEmptyComponent' | 'ListFooterComponent'> & {
  chatIds: string[];
  onOpen: (chatId: string) => void;
  /** Alt with an arrow key opens the chat above or below the open one. */
  hasShortcuts?: boolean;
};

export function ChatRows({ chatIds, onOpen, hasShortcuts, ...parts }: Props) {
  const list = useRef<FlashListRef<string>>(null);
  const [menuId, setMenuId] = useState<string>();
  const renderRow = useCallback(
    ({ item }: { item: string }) => <ChatRow chatId={item} onOpen={onOpen} onMenu={setMenuId} />,
    [onOpen],
  );

  function step(by: number) {
    const index = Math.max(0, chatIds.findIndex((chatId) => isOpen(screenKeyOf(chatId))) + by);
    const chatId = chatIds[index];
    if (!hasShortcuts || !chatId) return;
    onOpen(chatId);
    const { startIndex = 0, endIndex = 0 } = list.current?.computeVisibleIndices() ?? {};
    if (index <= startIndex || index >= endIndex) void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }
  useShortcut('Alt+ArrowUp', () => step(-1));
  useShortcut('Alt+ArrowDown', () => step(1));

  return (
    <>
      <List
        ref={list}
        data={chatIds}
        keyExtractor={(chatId) => chatId}
        renderItem={renderRow}
        contentContainerStyle={FILL_HEIGHT}
        maintainVisibleContentPosition={FOLLOW_THE_TOP}
        {...parts}
      />
      {menuId && <ChatMenu chatId={menuId} close={() => setMenuId(undefined)} />}
    </>
  );
}
