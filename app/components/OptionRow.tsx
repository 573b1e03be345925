import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable, type TouchableProps } from './Touchable';
import { Txt } from './Txt';
import { useBusy } from './use-busy';

interface Content {
  icon?: LucideIcon;
  label: string;
  hint?: string;
  danger?: boolean;
  trailing?: ReactNode;
}

function RowContent({ icon, label, hint, danger, trailing }: Content) {
  return (
    <>
      {icon && <Icon of={icon} color={danger ? 'error' : 'goldText'} />}
      <View style={styles.texts}>
        <Txt weight="medium" color={danger ? 'error' : 'text'}>
          {label}
        </Txt>
        {hint !== undefined && (
          <Txt size="small" color="quiet">
            {hint}
          </Txt>
        )}
      </View>
      {trailing}
    </>
  );
}

type Pressing = Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'> & { onPress: () => unknown };

/** A row of a card, a sheet or the menu. A promise from `onPress` shows a spinner until it settles. */
export function OptionRow({
  onPress,
  role = 'button',
  'aria-checked': checked,
  disabled,
  ...content
}: Content & Pressing) {
  const { busy, press } = useBusy(onPress);
  return (
    <Touchable role={role} aria-checked={checked} disabled={disabled} onPress={press} style={styles.row}>
      <RowContent {...content} trailing={busy ? <Spinner /> : content.trailing} />
    </Touchable>
  );
}

/** A row that only shows something, though its `trailing` may be a button. */
export function DetailRow(content: Content) {
  return (
    <View style={styles.row}>
      <RowContent {...content} />
    </View>
  );
}

export function ChoiceRow({ chosen, ...props }: Content & { chosen: boolean; onPress: () => unknown }) {
  return (
    <OptionRow
      {...props}
      role="radio"
      aria-checked={chosen}
      trailing={chosen && <Icon of={Check} color="goldText" />}
    />
  );
}

export function SwitchRow({
  value,
  onChange,
  ...content
}: Content & { value: boolean; onChange: (on: boolean) => void }) {
  const { colors } = useUnistyles().theme;
  const toggle = (
    <Switch
      aria-label={content.label}
      value={value}
      onValueChange={onChange}
      trackColor={{ false: colors.line, true: colors.gold }}
      thumbColor={colors.onBar}
      // react-native-web's own name for the thumb's colour when on.
      {...{ activeThumbColor: colors.onBar }}
    />
  );
  return <DetailRow {...content} trailing={toggle} />;
}

const styles = StyleSheet.create((theme) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.sm,
  },
  texts: { flex: 1 },
}));
