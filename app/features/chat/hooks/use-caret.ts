import { useState } from 'react';
import type { TextInputProps } from 'react-native';

type Selection = { start: number; end: number };

/** Typing leaves all that is after the caret as it was, so the texts tell where it is before the input does. */
function caretAfterTyping(before: string, after: string) {
  let kept = 0;
  while (kept < Math.min(before.length, after.length) && before.at(-1 - kept) === after.at(-1 - kept)) kept++;
  return after.length - kept;
}

/** Follows an input's caret, and writes at it. */
export function useCaret(text: string, onChange: (text: string) => void) {
  const [selection, setSelection] = useState<Selection & { isForced?: true }>({ start: Infinity, end: Infinity });
  const [start, end] = [Math.min(selection.start, text.length), Math.min(selection.end, text.length)];
  const inputProps: TextInputProps = {
    value: text,
    selection: selection.isForced && { start, end },
    onSelectionChange: ({ nativeEvent }) => setSelection(nativeEvent.selection),
    onChangeText(typed) {
      const caret = caretAfterTyping(text, typed);
      setSelection({ start: caret, end: caret });
      onChange(typed);
    },
  };
  return {
    inputProps,
    textBefore: text.slice(0, start),
    /** Writes in place of what is selected, and of the `replacing` characters before it. */
    insert: (inserted: string, replacing = 0) => {
      const head = text.slice(0, start - replacing) + inserted;
      setSelection({ start: head.length, end: head.length, isForced: true });
      onChange(head + text.slice(end));
    },
  };
}
