import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { create } from 'zustand';
import { CountBadge } from '@/components/CountBadge';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import type { HomeTab } from '../feature';

/** Null for the first tab. */
export const useActiveTab = create<HomeTab | null>(() => null);

function TabButton({ tab, isActive }: { tab: HomeTab; isActive: boolean }) {
  const { icon, useLabel, useBadge } = tab;
  const color = isActive ? 'gold' : 'onBarQuiet';
  return (
    <Touchable role="tab" aria-selected={isActive} style={styles.tab} onPress={() => useActiveTab.setState(tab, true)}>
      <Icon of={icon} size={24} color={color} />
      <Txt size="caption" weight="semibold" color={color}>
        {useLabel()}
      </Txt>
      <View style={styles.badge}>
        <CountBadge count={useBadge()} />
      </View>
    </Touchable>
  );
}

export function TabBar({ tabs }: { tabs: HomeTab[] }) {
  const active = useActiveTab() ?? tabs[0];
  return (
    <View role="tablist" style={styles.bar}>
      {tabs.map((tab, index) => (
        <TabButton key={index} tab={tab} isActive={tab === active} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  bar: { flexDirection: 'row', backgroundColor: theme.colors.bar, paddingBottom: runtime.insets.bottom },
  tab: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: 2 },
  badge: { position: 'absolute', top: theme.space.xs, left: '54%' },
}));
