import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useId, useState, type Ref } from 'react';
import { type TextInput, View, type TextInputProps } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { useReasonText } from '@/core/i18n/field-texts';
import type { ColorRole } from '@/core/theme/themes';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { PrivateInput } from './PrivateInput';
import { Txt } from './Txt';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** With an icon, the label is shown inside the field instead of above it. */
  icon?: LucideIcon;
  hint?: string;
  /** Why the value was refused, as a schema or the server gave it. */
  reason?: string;
  /** The same in words, where it needs more than a reason can say. */
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  icon,
  hint,
  reason,
  error: errorText,
  secureTextEntry,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const t = useCommonTexts();
  const { theme } = useUnistyles();
  const error = useReasonText(reason) ?? errorText;
  const noteId = useId();
  const [isFocused, setFocused] = useState(false);
  const [isRevealed, setRevealed] = useState(false);
  const note = error ?? hint;

  return (
    <View style={styles.field}>
      {!icon && (
        <Txt size="small" weight="medium" aria-hidden>
          {label}
        </Txt>
      )}
      <View style={styles.box(error ? 'error' : isFocused ? 'gold' : 'line', isFocused)}>
        {icon && (
          <View style={styles.icon}>
            <Icon of={icon} color="quiet" />
          </View>
        )}
        <PrivateInput
          aria-label={label}
          aria-invalid={error !== undefined}
          aria-describedby={note && noteId}
          placeholder={icon && label}
          placeholderTextColor={theme.colors.placeholder}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...props}
          style={[styles.input, props.multiline && styles.lines]}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'hidePassword' : 'showPassword')}
            color="quiet"
            onPress={() => setRevealed(!isRevealed)}
          />
        )}
      </View>
      {note !== undefined && (
        <Txt id={noteId} role={error ? 'alert' : undefined} size="small" color={error ? 'error' : 'quiet'}>
          {note}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: { gap: theme.space.xs },
  box: (border: ColorRole, isFocused: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: theme.colors[border],
    borderRadius: theme.radius.sm,
    backgroundColor: theme.colors.card,
    boxShadow: isFocused ? `0 0 0 1px ${theme.colors[border]}` : undefined,
  }),
  icon: { paddingLeft: theme.space.md },
  lines: { paddingVertical: theme.space.md, textAlignVertical: 'top' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: theme.space.md,
    fontSize: theme.type.body.fontSize,
    color: theme.colors.text,
    _web: { outlineStyle: 'none' },
  },
}));
